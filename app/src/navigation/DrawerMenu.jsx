import { Fragment, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDrawerStatus } from '@react-navigation/drawer';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import BrandMark from '../components/atoms/BrandMark';
import Caption from '../components/atoms/Caption';
import MenuRow from '../components/molecules/MenuRow';
import { palette, space } from '../core/theme';
import { useLeaving } from '../hooks/useLeaving';
import { useLogoUri } from '../hooks/useLogoUri';
import { useSession } from '../hooks/useSession';
import { layout } from '../styles/layout';
import { screenNamed } from './screenTable';
import { currentSectionIndex, openSection } from './sections';

export default function DrawerMenu({ plan, permanent, state, navigation }) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const { signOut } = useLeaving();
  const { top, bottom } = useSafeAreaInsets();
  const container = use(NavigationContainerRefContext);
  const logoUri = useLogoUri();
  const open = useDrawerStatus() === 'open';

  const routes = state.routes[0].state?.routes;
  const current = routes ? routes[currentSectionIndex(routes)].name : plan.home;

  // A closed drawer only lies off the screen, where the keyboard and screen readers would still reach it.
  const hidden = !permanent && !open;

  return (
    <ScrollView
      role="navigation"
      aria-hidden={hidden}
      style={hidden && styles.hidden}
      contentContainerStyle={[styles.menu, { paddingTop: top, paddingBottom: bottom + space.sm }]}
    >
      {open && !permanent && <StatusBar style="dark" />}
      <View style={[layout.row, styles.identity]}>
        <BrandMark uri={logoUri} size={48} />
        <View style={layout.fill}>
          <Text variant="titleMedium" numberOfLines={2} style={layout.bold}>
            {company.name}
          </Text>
          <Caption numberOfLines={2}>{`${user.name} · ${t(`common.roles.${user.role}`)}`}</Caption>
        </View>
      </View>
      {plan.menu.map(({ screen, icon, group }, index) => (
        <Fragment key={screen}>
          {group !== plan.menu[index - 1]?.group && <View style={styles.rule} />}
          <MenuRow
            icon={icon}
            label={t(screenNamed(screen).titleKey)}
            current={screen === current}
            onPress={() => {
              navigation.closeDrawer();
              container.dispatch(openSection(screen, container.getRootState().routes[0].state));
            }}
          />
        </Fragment>
      ))}
      <MenuRow icon={faRightFromBracket} label={t('auth.signOut')} onPress={signOut} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: space.sm },
  // Only browsers know `visibility`. It changes once the drawer has slid away.
  hidden: { visibility: 'hidden', transitionProperty: 'visibility', transitionDelay: '300ms' },
  identity: { paddingHorizontal: space.sm, paddingVertical: space.md },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: palette.line },
});
