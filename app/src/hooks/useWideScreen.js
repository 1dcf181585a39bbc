import { useWindowDimensions } from 'react-native';
import { size } from '../core/theme';

export const useWideScreen = () => useWindowDimensions().width >= size.wideScreen;
