import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import Loaded from '../../../../components/molecules/Loaded';
import Notice from '../../../../components/molecules/Notice';
import { tones } from '../../../../core/theme';
import { momentText } from '../../../../helpers/visitTimes';
import { useDeliveries } from '../../../../hooks/office/useReport';
import { useSession } from '../../../../hooks/useSession';
import SectionEntry from './SectionEntry';

const LOOKS = {
  sent: { icon: faCircleCheck, tone: tones.success },
  pending: { icon: faClock, tone: tones.warning },
  failed: { icon: faCircleXmark, tone: tones.danger },
};

/** Each time that the report was mailed to a recipient, newest first. */
export default function Deliveries({ visit }) {
  const { t, i18n } = useTranslation();
  const { company } = useSession();
  const describe = ({ status, sentAt, nextTryAt, createdAt }) =>
    t(`office.report.deliveries.${status}`, {
      moment: momentText(sentAt ?? nextTryAt ?? createdAt, visit.site.offsets, i18n.language),
    });
  return (
    <Loaded query={useDeliveries(visit.id)}>
      {(deliveries) => (
        <>
          {deliveries.map((delivery) => (
            <SectionEntry
              key={delivery.id}
              {...LOOKS[delivery.status]}
              title={delivery.to.join(', ')}
              lines={[describe(delivery), delivery.error]}
            />
          ))}
          {deliveries.length > 0 && !company.mailLeavesServer && (
            <Notice tone={tones.warning} message={t('office.report.mailStays')} />
          )}
        </>
      )}
    </Loaded>
  );
}
