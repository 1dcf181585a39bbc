import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { isLimited } from '../../../../data/roles';
import { useReportSending } from '../../../../hooks/office/useReport';
import { useSession } from '../../../../hooks/useSession';

/** Sends a report again and, where it failed for want of a client or an address, opens what needs mending. */
export default function ReportFixButtons({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { resend, sending } = useReportSending(visit);
  const cause = visit.reportStatus === 'failed' ? visit.reportErrorCode : null;

  if (cause === 'no_client') {
    const editSite = () => navigation.navigate('SiteEditor', { id: visit.siteId });
    return <ActionButton icon={faPen} label={t('office.attention.chooseClient')} onPress={editSite} />;
  }
  const editClient = () => navigation.navigate('ClientEditor', { id: visit.clientId });
  return (
    <>
      {['no_emails', 'refused'].includes(cause) && !isLimited(user) && (
        <ActionButton icon={faPen} label={t('office.report.editEmails')} onPress={editClient} />
      )}
      <ActionButton
        kind="secondary"
        icon={faPaperPlane}
        label={t('office.report.resend.action')}
        loading={sending}
        onPress={resend}
      />
    </>
  );
}
