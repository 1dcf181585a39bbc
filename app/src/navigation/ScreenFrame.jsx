import { View } from 'react-native';
import { useNavigationState } from '@react-navigation/native';
import { layout } from '../styles/layout';
import ScreenBoundary from './ScreenBoundary';
import { currentSectionIndex } from './sections';

export default function ScreenFrame({ route, children }) {
  const leftBehind = useNavigationState(({ routes }) =>
    routes.slice(0, currentSectionIndex(routes)).some(({ key }) => key === route.key),
  );
  if (leftBehind) return null;
  return (
    <View role="main" style={layout.page}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}
