import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { faEyeDropper } from '@fortawesome/free-solid-svg-icons/faEyeDropper';
import { textOn } from '@proof/domain/colour';
import { colour } from '@proof/domain/schemas/fields';
import { validate } from '@proof/domain/schemas/validate';
import GlyphButton from '../../../../components/atoms/GlyphButton';
import TextField from '../../../../components/form/TextField';
import { palette, radius, space } from '../../../../core/theme';
import { layout } from '../../../../styles/layout';
import ColourDialog from './ColourDialog';

const hex = colour();

export default function BrandColourField() {
  const { t } = useTranslation();
  const [{ value }, { initialValue }, { setValue }] = useField('brandColor');
  const [picking, setPicking] = useState(false);
  const shown = validate(hex, value).value ?? initialValue;
  return (
    <View style={styles.row}>
      <GlyphButton
        icon={faEyeDropper}
        label={t('setup.company.pickColour')}
        color={textOn(shown)}
        onPress={() => setPicking(true)}
        style={[styles.swatch, { backgroundColor: shown }]}
      />
      <TextField
        name="brandColor"
        label={t('setup.company.colour')}
        autoCapitalize="characters"
        autoCorrect={false}
        style={layout.fill}
      />
      {picking && <ColourDialog colour={shown} onPick={setValue} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  swatch: { width: 88, height: 56, borderWidth: 1, borderColor: palette.line, borderRadius: radius.control },
});
