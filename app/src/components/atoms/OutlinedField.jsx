import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';
import { palette, size, theme } from '../../core/theme';
import { fieldBox } from '../../styles/fieldBox';
import FieldNote from './FieldNote';

/** Paper's own input cuts its label to one line, which loses words in Spanish and with large text. */
function OutlinedField({ label, error, hint, style, onBlur, ...rest }) {
  const [focused, setFocused] = useState(false);

  function leave(event) {
    setFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <View style={[fieldBox.box, focused && fieldBox.focused, error && fieldBox.invalid]}>
        <Text aria-hidden variant="bodySmall" style={[fieldBox.label, error && fieldBox.invalidLabel]}>
          {label}
        </Text>
        <TextInput
          accessibilityLabel={label}
          aria-invalid={Boolean(error)}
          cursorColor={palette.navy}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          style={[fieldBox.value, styles.input, rest.multiline && styles.paragraph]}
          {...rest}
        />
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

// A long form draws many of these, and changes one at a time.
export default memo(OutlinedField);

// The input reaches up under the label, so that a press there also finds it.
const UNDER_LABEL = 20;

const styles = StyleSheet.create({
  input: {
    minHeight: size.target + 4,
    marginTop: -UNDER_LABEL,
    paddingTop: UNDER_LABEL,
    color: palette.ink,
    fontSize: theme.fonts.bodyLarge.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  paragraph: { minHeight: 104, marginTop: 0, paddingTop: 2, textAlignVertical: 'top' },
});
