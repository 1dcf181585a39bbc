import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import ActionButton from '../../../components/atoms/ActionButton';
import Page from '../../../components/molecules/Page';
import SectionCard from '../../../components/molecules/SectionCard';
import VisitBriefing from '../../../components/organisms/VisitBriefing';
import { momentText } from '../../../helpers/visitTimes';
import { useTodaysVisits } from '../../../hooks/field/useTodaysVisits';
import { useConfirm } from '../../../hooks/useConfirm';
import { useWorkspace } from '../../../hooks/useWorkspace';
import BusyElsewhere from './BusyElsewhere';
import PresenceDialog from './PresenceDialog';

export default function ArrivalPage({ visit }) {
  const { t, i18n } = useTranslation();
  const { fieldWork } = useWorkspace();
  const { underWay, later, upcoming } = useTodaysVisits();
  const confirm = useConfirm();
  const [checkingIn, setCheckingIn] = useState(false);

  // A daily schedule lists the same site seven times, and the wrong row is an easy tap.
  const meansNow = () =>
    ![...later, ...upcoming].some(({ id }) => id === visit.id) ||
    confirm({
      title: t('field.arrival.earlyTitle'),
      message: t('field.arrival.early', { moment: momentText(visit.scheduledAt, visit.site.offsets, i18n.language) }),
      confirmLabel: t('field.arrival.startEarly'),
    });

  return (
    <Page
      footer={
        <ActionButton
          icon={faLocationDot}
          label={t('field.checkIn.action')}
          disabled={Boolean(underWay)}
          onPress={async () => setCheckingIn(await meansNow())}
        />
      }
    >
      {underWay && <BusyElsewhere visit={underWay} />}
      <SectionCard icon={faLocationDot} title={t('field.briefing.title')}>
        <VisitBriefing visit={visit} />
      </SectionCard>
      {visit.checklist.length > 0 && (
        <SectionCard icon={faListCheck} title={t('field.checklist.title')}>
          {visit.checklist.map(({ itemId, label }, index) => (
            <Text key={itemId} variant="bodyLarge">{`${index + 1}. ${label}`}</Text>
          ))}
        </SectionCard>
      )}
      {checkingIn && (
        <PresenceDialog
          step="checkIn"
          siteAt={() => visit.site}
          record={(fix) => fieldWork.checkIn(visit.id, fix)}
          onClose={() => setCheckingIn(false)}
        />
      )}
    </Page>
  );
}
