import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { localTime } from '@proof/domain/time/localTime';
import { stateAt } from '@proof/domain/visit/state';
import { timeOnSiteText } from '@proof/domain/visit/timeOnSite';
import ActionButton from '../../../components/atoms/ActionButton';
import LabelledRow from '../../../components/molecules/LabelledRow';
import Notice from '../../../components/molecules/Notice';
import Page from '../../../components/molecules/Page';
import SectionCard from '../../../components/molecules/SectionCard';
import { tones } from '../../../core/theme';
import { presenceText } from '../../../helpers/presenceText';
import { useReportWatch } from '../../../hooks/field/useReportWatch';

const OUTCOMES = {
  checked_out: { icon: faCircleCheck, tone: tones.success },
  ended: { icon: faFlag, tone: tones.warning },
  completed: { icon: faCircleCheck, tone: tones.success },
  missed: { icon: faClock, tone: tones.danger },
  cancelled: { icon: faBan, tone: tones.neutral },
};
const REPORT_TONES = { sent: tones.success, failed: tones.warning };

/** A visit that this person can do no more on: how it ended, and where its evidence and report have got to. */
export default function OutcomePage({ visit, standing, attendance, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useReportWatch(visit);
  const outcome = standing === 'closed' ? stateAt(visit, now) : standing;
  const { checkIn, checkOut } = attendance ?? {};
  const timeOnSite = timeOnSiteText({ checkIn, checkOut });
  const fixText = (fix) => `${localTime(fix.at, visit.site.offsets)}\n${presenceText(fix, visit.site)}`;

  return (
    <Page footer={<ActionButton label={t('field.outcome.back')} onPress={() => navigation.popTo('Today')} />}>
      <Notice
        {...OUTCOMES[outcome]}
        title={t(`field.outcome.${outcome}.title`)}
        message={t(`field.outcome.${outcome}.message`)}
      />
      {visit.unsent > 0 && (
        <Notice icon={faCloudArrowUp} message={t('field.outcome.unsent', { count: visit.unsent })} />
      )}
      {!visit.unsent && visit.state === 'completed' && (
        <Notice
          icon={faEnvelope}
          tone={REPORT_TONES[visit.reportStatus]}
          message={t([`field.outcome.report.${visit.reportStatus}`, 'field.outcome.report.pending'])}
        />
      )}
      {checkIn && (
        <SectionCard icon={faClock} title={t('field.outcome.times')}>
          <LabelledRow label={t('field.outcome.checkIn')} value={fixText(checkIn)} />
          {checkOut && <LabelledRow label={t('field.outcome.checkOut')} value={fixText(checkOut)} />}
          {timeOnSite && <LabelledRow label={t('field.outcome.onSite')} value={timeOnSite} />}
        </SectionCard>
      )}
      {!visit.unsent && (
        <ActionButton
          kind="secondary"
          label={t('field.outcome.details')}
          onPress={() => navigation.navigate('VisitDetail', { id: visit.id })}
        />
      )}
    </Page>
  );
}
