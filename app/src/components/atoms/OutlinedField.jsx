import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { palette, radius } from '../../core/theme';
import FieldNote from './FieldNote';

function OutlinedField({ label, error, hint, style, ...rest }) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        placeholderTextColor={palette.muted}
        outlineStyle={styles.outline}
        style={styles.input}
        contentStyle={rest.multiline && styles.paragraph}
        {...rest}
      />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

// A long form draws many of these, and changes one at a time.
export default memo(OutlinedField);

const styles = StyleSheet.create({
  input: { backgroundColor: palette.white },
  outline: { borderRadius: radius.control },
  paragraph: { minHeight: 88 },
});
