import { Text } from 'react-native-paper';
import { tones } from '../../core/theme';

export default function Caption({ tone = tones.neutral, style, ...rest }) {
  return <Text variant="bodyMedium" style={[{ color: tone.strong }, style]} {...rest} />;
}
