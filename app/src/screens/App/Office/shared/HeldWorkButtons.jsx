import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';

export default function HeldWorkButtons({ visit }) {
  const { t } = useTranslation();
  const { release, dismiss, saving } = useVisitChanges();
  return (
    <>
      <ActionButton
        icon={faCheck}
        label={t('office.held.release.action')}
        disabled={saving}
        onPress={() => release(visit.id)}
      />
      <ActionButton
        kind="secondary"
        icon={faXmark}
        label={t('office.held.dismiss.action')}
        disabled={saving}
        onPress={() => dismiss(visit.id)}
      />
    </>
  );
}
