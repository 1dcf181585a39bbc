import { useTranslation } from 'react-i18next';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useOutbox } from '../../../../hooks/useOutbox';

/** What a member of a company loses along with their account. */
export default function DeletionWarnings({ role }) {
  const { t } = useTranslation();
  const { unsentCount: count } = useOutbox();
  return (
    <>
      {role === 'owner' && <Notice tone={tones.warning} message={t('setup.account.deletingOwner')} />}
      {count > 0 && (
        <Notice
          tone={tones.danger}
          title={t('auth.unsent.title', { count })}
          message={t('setup.account.deletingUnsent')}
        />
      )}
    </>
  );
}
