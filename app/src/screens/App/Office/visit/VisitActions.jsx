import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { attendanceOf, isOnSite } from '@proof/domain/visit/standing';
import { canReopen, isOpen } from '@proof/domain/visit/state';
import ActionButton from '../../../../components/atoms/ActionButton';
import Cluster from '../../../../components/atoms/Cluster';
import { isManager } from '../../../../data/roles';
import { useSession } from '../../../../hooks/useSession';
import CancelButton from '../shared/CancelButton';
import MoveButton from '../shared/MoveButton';
import ReassignButton from '../shared/ReassignButton';
import ReopenButton from '../shared/ReopenButton';
import StandInButton from '../shared/StandInButton';

export default function VisitActions({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  if (user.role === 'client') return null;

  const link = (key, icon, screen, id) =>
    id && (
      <ActionButton
        key={key}
        kind="secondary"
        icon={icon}
        label={t(`office.visit.${key}`)}
        onPress={() => navigation.push(screen, { id })}
      />
    );
  const open = isOpen(visit);
  const unstarted = visit.state === 'scheduled';
  const managing = [
    canReopen(visit) && <ReopenButton key="reopen" visit={visit} />,
    open && <ReassignButton key="reassign" visit={visit} />,
    unstarted && visit.crewIds.length > 0 && <StandInButton key="standIn" visit={visit} />,
    unstarted && <MoveButton key="move" ids={[visit.id]} fromDate={visit.date} />,
    open && <CancelButton key="cancel" ids={[visit.id]} />,
    unstarted && link('editSchedule', faRepeat, 'ScheduleEditor', visit.scheduleId),
    link('openReopened', faArrowRight, 'VisitDetail', visit.reopenedAsId),
    link('openOriginal', faArrowRight, 'VisitDetail', visit.reopenedFromId),
  ];
  const canWork = open || (!visit.cancelledAt && isOnSite(attendanceOf(visit, user.id)));
  const actions = [
    canWork && link('work', faPersonWalking, 'VisitRun', visit.id),
    ...(isManager(user) ? managing : []),
  ].filter(Boolean);
  return (
    actions.length > 0 && (
      <Cluster>
        {actions.map((action) => (
          <View key={action.key} style={styles.action}>
            {action}
          </View>
        ))}
      </Cluster>
    )
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
