import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { palette, radius, size, space, tones } from '../../core/theme';
import { layout } from '../../styles/layout';
import Glyph from '../atoms/Glyph';

const draw = (tone, icon, { text1, isVisible }) =>
  isVisible && (
    <View role="alert" aria-live="polite" style={[layout.row, styles.toast, { backgroundColor: tone.strong }]}>
      <Glyph icon={icon} color={palette.white} />
      <Text variant="bodyLarge" style={styles.text}>
        {text1}
      </Text>
    </View>
  );

const KINDS = {
  success: (toast) => draw(tones.success, faCircleCheck, toast),
  error: (toast) => draw(tones.danger, faCircleExclamation, toast),
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast config={KINDS} topOffset={top + size.topBar + space.sm} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A toast never takes a tap from what lies under it.
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: palette.shadow,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, color: palette.white },
});
