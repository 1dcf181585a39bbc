import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { palette, radius, size, space } from '../../core/theme';
import Glyph from '../atoms/Glyph';
import GlyphButton from '../atoms/GlyphButton';

export default function SearchBox({ label, value, onChangeText, ...rest }) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...rest}
      />
      <View style={styles.lens}>
        <Glyph icon={faMagnifyingGlass} size={16} />
      </View>
      {value !== '' && (
        <GlyphButton
          icon={faXmark}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: size.target,
    paddingLeft: 44,
    paddingRight: size.target,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
    color: palette.ink,
    fontSize: 16,
  },
  lens: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
