import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusBar } from 'expo-status-bar';
import BrandMark from '../../components/atoms/BrandMark';
import Caption from '../../components/atoms/Caption';
import Page from '../../components/molecules/Page';
import { palette, space } from '../../core/theme';
import { layout } from '../../styles/layout';

/** The centred logo and heading of the screens that come before a company is open. */
export default function AuthPage({ title, message, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.page, { paddingTop: top }]}>
      <StatusBar style="dark" />

      <Page>
        <View style={styles.panel}>
          <View style={styles.heading}>
            <BrandMark size={88} />
            <Text role="heading" aria-level={1} variant="headlineMedium" style={styles.title}>
              {title}
            </Text>
            <Caption variant="bodyLarge" style={layout.centred}>
              {message}
            </Caption>
          </View>
          {children}
        </View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: space.lg, width: '100%', maxWidth: 400, alignSelf: 'center' },
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  title: { marginTop: space.sm, color: palette.navy, fontWeight: '700', textAlign: 'center' },
});
