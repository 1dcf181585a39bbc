import { useEffect, useEffectEvent, useState } from 'react';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faMagnifyingGlassLocation } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassLocation';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import ActionButton from '../../../../components/atoms/ActionButton';
import TextField from '../../../../components/form/TextField';
import SectionCard from '../../../../components/molecules/SectionCard';
import { useAddressLookup } from '../../../../hooks/setup/useAddressLookup';
import CoordinateFields from './CoordinateFields';
import CurrentLocation from './CurrentLocation';
import LookupOutcome from './LookupOutcome';

// Six decimals are about ten centimetres.
const rounded = (degrees) => String(Number(degrees.toFixed(6)));

/** The address and its position, which is looked up, read from the device or typed. */
export default function SitePlaceFields({ geocoding }) {
  const { t } = useTranslation();
  const { values, initialValues, submitCount, setValues } = useFormikContext();
  const [locating, setLocating] = useState(0);
  const change = (changes) => setValues((current) => ({ ...current, ...changes }));
  const place = ({ lat, lng }) => change({ lat: rounded(lat), lng: rounded(lng) });
  const { lookup, lookUp, forget } = useAddressLookup(place);

  const address = values.address.trim();
  const unplaced = values.lat === '' && values.lng === '';
  const leftBehind =
    Boolean(initialValues.address) && address !== initialValues.address && values.lat === initialValues.lat;

  function findAddress() {
    setLocating(0);
    lookUp(address);
  }
  // A position that came from somewhere else is only ever replaced on request.
  const findIfUnplaced = () => geocoding && address && unplaced && !lookup && !locating && lookUp(address);
  const onSubmitted = useEffectEvent(findIfUnplaced);
  useEffect(() => {
    if (submitCount > 0) onSubmitted();
  }, [submitCount]);

  function typeAddress(typed) {
    change({ address: typed, ...(lookup?.match && { lat: '', lng: '' }) });
    forget();
  }
  function typeCoordinates(coordinates) {
    change(coordinates);
    setLocating(0);
    forget();
  }
  function locate() {
    setLocating(locating + 1);
    forget();
  }

  return (
    <SectionCard title={t('setup.place.title')} icon={faMapLocationDot}>
      <TextField
        name="address"
        label={t('setup.place.address')}
        autoCapitalize="words"
        onChangeText={typeAddress}
        onBlur={findIfUnplaced}
      />
      {geocoding && (
        <ActionButton
          kind="secondary"
          icon={faMagnifyingGlassLocation}
          label={t('setup.place.lookUp')}
          disabled={!address}
          loading={Boolean(lookup && !lookup.match && !lookup.error)}
          onPress={findAddress}
        />
      )}
      <ActionButton kind="secondary" icon={faLocationCrosshairs} label={t('setup.place.here')} onPress={locate} />
      {locating > 0 ? (
        <CurrentLocation key={locating} onFix={place} />
      ) : (
        <LookupOutcome {...{ lookup, geocoding, unplaced, leftBehind }} />
      )}
      <CoordinateFields onType={typeCoordinates} />
    </SectionCard>
  );
}
