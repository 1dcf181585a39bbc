import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useVisitChanges } from '../../../../hooks/office/useVisitChanges';

export default function CancelButton({ ids, onDone, ...button }) {
  const { t } = useTranslation();
  const { cancel, saving } = useVisitChanges();
  return (
    <ActionButton
      kind="secondary"
      icon={faBan}
      label={t('office.change.cancel.action', { count: ids.length })}
      loading={saving}
      onPress={async () => (await cancel(ids)) && onDone?.()}
      {...button}
    />
  );
}
