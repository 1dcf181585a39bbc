import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { palette } from '../core/theme';
import { useWideScreen } from '../hooks/useWideScreen';
import DrawerMenu from './DrawerMenu';
import { PAGES } from './linking';
import ScreenStack from './ScreenStack';

const Drawer = createDrawerNavigator();

/** The drawer around the one stack of screens. On a wide screen it stays open, beside editors too. */
export default function StaffDrawer({ plan }) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} plan={plan} permanent={wide} />}
      screenOptions={{
        headerShown: false,
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle: styles.drawer,
        overlayColor: palette.scrim,
        overlayAccessibilityLabel: t('common.closeMenu'),
        // The edge swipe belongs to Back.
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name={PAGES}>{() => <ScreenStack plan={plan} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({ drawer: { width: 288, borderTopRightRadius: 0, borderBottomRightRadius: 0 } });
