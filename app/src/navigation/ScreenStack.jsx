import { useTranslation } from 'react-i18next';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScreenFrame from './ScreenFrame';
import { startsSection } from './sections';
import TopBar from './TopBar';

const Stack = createNativeStackNavigator();

const frame = ({ route, children }) => <ScreenFrame route={route}>{children}</ScreenFrame>;

/** Every screen of the plan, in one stack, so that any of them can open any other. */
export default function ScreenStack({ plan }) {
  const { t } = useTranslation();

  function optionsFor({ route, navigation }) {
    const { routes = [] } = navigation.getState() ?? {};
    const index = routes.findIndex(({ key }) => key === route.key);
    const topLevel = index < 0 || startsSection(routes, index);
    return {
      header: ({ options }) => <TopBar {...{ options, navigation, topLevel }} hasMenu={plan.menu.length > 0} />,
      ...(topLevel && { animation: 'none', gestureEnabled: false }),
    };
  }

  return (
    <Stack.Navigator initialRouteName={plan.home} screenOptions={optionsFor} screenLayout={frame}>
      {plan.screens.map(({ name, component, titleKey, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: titleKey && t(titleKey), ...options }}
        />
      ))}
    </Stack.Navigator>
  );
}
