import { useTranslation } from 'react-i18next';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { useSession } from '../../../../hooks/useSession';

export default function MailNotice() {
  const { t } = useTranslation();
  if (useSession().company.mailLeavesServer !== false) return null;
  return (
    <Notice tone={tones.warning} icon={faEnvelope} title={t('setup.mail.title')} message={t('setup.mail.message')} />
  );
}
