import { useMemo } from 'react';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import zones from '@vvo/tzdb/raw-time-zones.json';
import SelectField from '../../../../components/form/SelectField';

const readable = (name) => name.replaceAll('_', ' ');

// A phone's JavaScript engine cannot list its zones. People search by the name or city that they know.
const OPTIONS = zones
  .map(({ name, alternativeName, countryName, mainCities }) => ({
    value: name,
    label: readable(name),
    detail: `${alternativeName} · ${countryName}: ${mainCities.join(', ')}`,
  }))
  .sort((first, second) => (first.value < second.value ? -1 : 1));

export default function TimeZoneField(props) {
  const { t } = useTranslation();
  const [, { initialValue: stored }] = useField('timeZone');
  const options = useMemo(
    () =>
      !stored || OPTIONS.some(({ value }) => value === stored)
        ? OPTIONS
        : [{ value: stored, label: readable(stored) }, ...OPTIONS],
    [stored],
  );
  return <SelectField name="timeZone" label={t('setup.timeZone')} options={options} {...props} />;
}
