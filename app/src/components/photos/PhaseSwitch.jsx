import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PHOTO_PHASES } from '@proof/domain/limits';
import { palette, radius, size, space } from '../../core/theme';

function PhaseSwitch({ phase, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('photos.camera.phase')} style={styles.track}>
      {PHOTO_PHASES.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === phase}
          onPress={() => onChange(option)}
          style={({ pressed }) => [styles.option, pressed && styles.pressed, option === phase && styles.chosen]}
        >
          <Text
            variant="titleSmall"
            maxFontSizeMultiplier={1.4}
            style={[styles.label, option === phase && styles.chosenLabel]}
          >
            {t(`photos.phases.${option}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export default memo(PhaseSwitch);

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: palette.ink },
  option: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pressed: { backgroundColor: palette.slate },
  chosen: { backgroundColor: palette.white },
  label: { color: palette.white, fontWeight: 'bold' },
  chosenLabel: { color: palette.black },
});
