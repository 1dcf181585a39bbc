import { useTranslation } from 'react-i18next';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import Caption from '../../../../components/atoms/Caption';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { errorText } from '../../../../helpers/errorText';

export default function LookupOutcome({ lookup, geocoding, unplaced, leftBehind }) {
  const { t } = useTranslation();
  if (lookup?.error) return <Notice tone={tones.danger} message={errorText(lookup.error)} />;
  if (lookup?.match) {
    // A geocoder may match the street without the number, so the match is shown in full.
    return (
      <Notice tone={tones.success} icon={faCircleCheck} title={t('setup.place.matched')} message={lookup.match.label}>
        <Caption>{t('setup.place.checkMatch')}</Caption>
      </Notice>
    );
  }
  if (leftBehind) return <Notice tone={tones.warning} message={t('setup.place.leftBehind')} />;
  return !geocoding && unplaced ? <Notice message={t('setup.place.noGeocoder')} /> : null;
}
