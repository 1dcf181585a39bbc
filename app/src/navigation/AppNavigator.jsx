import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import LoadingState from '../components/molecules/LoadingState';
import { brandedTheme, palette, theme } from '../core/theme';
import { useSession } from '../hooks/useSession';
import { linkingFor, stateWith } from './linking';
import ScreenStack from './ScreenStack';
import { StaffDrawer, screenPlan } from './screenTable';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.navy, background: palette.page, border: palette.line },
};

export default function AppNavigator({ phoneLinks }) {
  const { t } = useTranslation();
  const { status, user, company, startsOver, landing } = useSession();
  const signedIn = status === 'signed_in';
  const plan = useMemo(() => screenPlan({ status, user }), [status, user]);
  const linking = useMemo(
    () => ({ ...linkingFor(plan, { signedIn }), ...phoneLinks({ signedIn }) }),
    [plan, signedIn, phoneLinks],
  );

  const brandColor = signedIn && user.role === 'client' && company.brandColor;
  const look = useMemo(() => (brandColor ? brandedTheme(brandColor) : theme), [brandColor]);
  const owner = signedIn ? company.name : t('common.appName');

  return (
    <ThemeProvider theme={look}>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        linking={linking}
        initialState={startsOver ? stateWith(plan, [landing ?? { name: plan.home }]) : undefined}
        fallback={<LoadingState />}
        documentTitle={{ formatter: (options) => [options?.title, owner].filter(Boolean).join(' · ') }}
      >
        {plan.menu.length > 0 ? <StaffDrawer plan={plan} /> : <ScreenStack plan={plan} />}
      </NavigationContainer>
    </ThemeProvider>
  );
}
