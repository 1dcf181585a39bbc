import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { palette, radius, space } from '../../core/theme';

export default function ShutterButton({ onPress, disabled }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('photos.camera.shutter')}
      disabled={disabled}
      onPress={onPress}
      style={styles.ring}
    >
      {({ pressed }) => <View style={[styles.disc, pressed && styles.pressed, disabled && styles.disabled]} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 80,
    height: 80,
    padding: space.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: palette.white,
  },
  disc: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.white },
  pressed: { transform: [{ scale: 0.88 }] },
  disabled: { backgroundColor: palette.slate },
});
