import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DrawerActions, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faBars } from '@fortawesome/free-solid-svg-icons/faBars';
import { faCircleUser } from '@fortawesome/free-solid-svg-icons/faCircleUser';
import BrandMark from '../components/atoms/BrandMark';
import GlyphButton from '../components/atoms/GlyphButton';
import { palette, size, space } from '../core/theme';
import { useLogoUri } from '../hooks/useLogoUri';
import { useSession } from '../hooks/useSession';
import { useWideScreen } from '../hooks/useWideScreen';
import { layout } from '../styles/layout';
import { ConnectionStrip } from './ConnectionStrip';

export default function TopBar({ options, navigation, topLevel, hasMenu }) {
  const { t } = useTranslation();
  const { status, company } = useSession();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const focused = useIsFocused();
  const wide = useWideScreen();
  const logoUri = useLogoUri();
  const portalHome = topLevel && !hasMenu && status === 'signed_in';

  const button = (icon, label, onPress) => <GlyphButton {...{ icon, label, onPress }} color={palette.white} />;
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <View role="banner">
      {focused && <StatusBar style="light" />}
      <View style={{ paddingTop: top, backgroundColor: colors.primary }}>
        <View style={[styles.bar, !hasMenu && layout.column]}>
          {!topLevel && button(faArrowLeft, t('common.back'), () => navigation.goBack())}
          {topLevel && hasMenu && !wide && button(faBars, t('common.openMenu'), openMenu)}
          {portalHome && logoUri && (
            <View style={styles.logo}>
              <BrandMark uri={logoUri} size={40} maxWidth={wide ? 160 : 100} />
            </View>
          )}
          <Text
            role="heading"
            aria-level={1}
            variant="titleLarge"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {portalHome ? company.name : options.title}
          </Text>

          {portalHome && button(faCircleUser, t('setup.account.title'), () => navigation.navigate('Account'))}
        </View>
      </View>
      {colors.brand && <View style={[styles.brandLine, { backgroundColor: colors.brand }]} />}
      {hasMenu && focused && <ConnectionStrip />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.topBar, paddingHorizontal: space.xs },
  brandLine: { height: space.xs },
  logo: { marginLeft: space.md },
  title: {
    flex: 1,
    marginHorizontal: space.md,
    marginVertical: space.xs,
    color: palette.white,
    fontSize: 20,
    lineHeight: 24,
    fontWeight: '700',
  },
});
