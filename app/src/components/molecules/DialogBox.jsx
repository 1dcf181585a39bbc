import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '../../core/theme';
import { layout } from '../../styles/layout';
import Cluster from '../atoms/Cluster';
import Overlay from './Overlay';

export default function DialogBox({ title, onDismiss, children, notice, actions }) {
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="titleLarge" style={layout.bold}>
          {title}
        </Text>
        {children}
      </ScrollView>
      <View style={styles.foot}>
        {notice}
        <Cluster style={styles.actions}>{actions}</Cluster>
      </View>
    </Overlay>
  );
}

const MARGIN = space.lg + space.xs;

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: MARGIN, paddingBottom: space.sm },
  foot: { gap: space.md, padding: MARGIN, paddingTop: space.lg },
  actions: { justifyContent: 'flex-end' },
});
