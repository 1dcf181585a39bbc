import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import Cluster from '../../../../components/atoms/Cluster';
import GlyphButton from '../../../../components/atoms/GlyphButton';
import CheckField from '../../../../components/form/CheckField';
import TextField from '../../../../components/form/TextField';
import { palette, radius, space } from '../../../../core/theme';

function TaskCard({ index, last, autoFocus, onMove }) {
  const { t } = useTranslation();
  const words = (key) => t(`setup.templates.task.${key}`, { number: index + 1 });
  const flag = (name) => (
    <CheckField
      name={`items[${index}].${name}`}
      label={words(name)}
      accessibilityLabel={`${words('label')}: ${words(name)}`}
    />
  );
  return (
    <View style={styles.card}>
      <TextField name={`items[${index}].label`} label={words('label')} autoFocus={autoFocus} />
      <Cluster style={styles.options}>
        {flag('required')}
        {flag('needsPhoto')}
        <View style={styles.buttons}>
          <GlyphButton
            icon={faArrowUp}
            label={words('up')}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <GlyphButton
            icon={faArrowDown}
            label={words('down')}
            disabled={last}
            onPress={() => onMove(index, index + 1)}
          />
          <GlyphButton
            icon={faTrash}
            label={words('remove')}
            disabled={last && index === 0}
            onPress={() => onMove(index)}
          />
        </View>
      </Cluster>
    </View>
  );
}

// Typing in one of fifty tasks must not redraw the other forty-nine.
export default memo(TaskCard);

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.md,
    paddingBottom: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    boxShadow: palette.shadow,
  },
  options: { rowGap: 0 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
