import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/atoms/ActionButton';
import Notice from '../../../components/molecules/Notice';
import { tones } from '../../../core/theme';

/** Why a second check-in is blocked, with the way to the visit that blocks it. */
export default function BusyElsewhere({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone={tones.warning}
      icon={faPersonWalking}
      title={t('field.busy.title', { site: visit.site.name })}
      message={t('field.busy.message')}
    >
      <ActionButton
        kind="secondary"
        label={t('field.busy.open')}
        onPress={() => navigation.push('VisitRun', { id: visit.id })}
      />
    </Notice>
  );
}
