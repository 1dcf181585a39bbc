import { Platform, StyleSheet, View } from 'react-native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { typingSlip } from '@proof/domain/geo/typingSlip';
import { newSite } from '@proof/domain/schemas/site';
import { validate } from '@proof/domain/schemas/validate';
import { offsetAt } from '@proof/domain/time/localTime';
import FieldNote from '../../../../components/atoms/FieldNote';
import TextField from '../../../../components/form/TextField';
import Notice from '../../../../components/molecules/Notice';
import PinMap from '../../../../components/organisms/PinMap';
import { space, tones } from '../../../../core/theme';
import { coordinatePair } from '../../../../helpers/coordinatePair';
import { problemText } from '../../../../helpers/errorText';
import { useNow } from '../../../../hooks/field/useNow';
import { useSession } from '../../../../hooks/useSession';

const pinSchema = newSite.pick(['lat', 'lng', 'radiusM']);

// An iPhone's decimal keypad has no minus sign.
const KEYPAD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric', default: 'default' });

export default function CoordinateFields({ onType }) {
  const { t } = useTranslation();
  const { values } = useFormikContext();
  const { company } = useSession();
  const now = useNow();
  const pin = validate(pinSchema, values).value;
  // The app has the offsets of the company's zone only.
  const inCompanyZone = !values.timeZone || values.timeZone === company.timeZone;
  const slip = pin && inCompanyZone && typingSlip(pin, offsetAt(company.offsets, now));

  // A pair is split when it is pasted, or once it has been typed to the end.
  const field = (name) => ({
    name,
    keyboardType: KEYPAD,
    autoCorrect: false,
    style: styles.field,
    onChangeText: (typed) => onType((!isOneKey(values[name], typed) && coordinatePair(typed)) || { [name]: typed }),
    onBlur: () => coordinatePair(values[name]) && onType(coordinatePair(values[name])),
  });

  return (
    <>
      <View>
        <View style={styles.row}>
          <TextField label={t('setup.place.lat')} {...field('lat')} />
          <TextField label={t('setup.place.lng')} {...field('lng')} />
        </View>
        <FieldNote hint={t('setup.place.coordinatesHint')} />
      </View>
      {slip && <Notice tone={tones.warning} title={t('setup.place.lng')} message={problemText({ code: slip })} />}
      {pin && <PinMap pins={[{ lat: pin.lat, lng: pin.lng, label: values.name }]} radiusM={pin.radiusM} />}
    </>
  );
}

const isOneKey = (before, after) => Math.abs(after.length - before.length) === 1;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: 130 },
});
