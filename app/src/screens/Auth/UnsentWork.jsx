import { useTranslation } from 'react-i18next';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import ActionButton from '../../components/atoms/ActionButton';
import Notice from '../../components/molecules/Notice';
import { tones } from '../../core/theme';
import { useOutbox } from '../../hooks/useOutbox';

/** A deactivated person's device still hands in what it recorded. */
export default function UnsentWork() {
  const { t } = useTranslation();
  const { unsentCount: count, sending, sendNow } = useOutbox();
  if (count === 0) return null;
  return (
    <Notice
      tone={tones.warning}
      icon={faCloudArrowUp}
      title={t('auth.unsent.title', { count })}
      message={t('auth.unsent.handIn')}
    >
      <ActionButton kind="secondary" label={t('auth.unsent.send')} loading={sending} onPress={() => sendNow()} />
    </Notice>
  );
}
