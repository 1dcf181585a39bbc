import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../../components/atoms/ActionButton';
import { useScheduleChanges } from '../../../../hooks/office/useSchedules';
import { useConfirm } from '../../../../hooks/useConfirm';

export default function EndScheduleButton({ schedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { endSchedule, saving } = useScheduleChanges(schedule.id);

  async function end() {
    const agreed = await confirm({
      title: t('office.schedule.end.question'),
      message: t('office.schedule.end.consequence'),
      confirmLabel: t('office.schedule.end.confirm'),
      danger: true,
    });
    // The visit that led here may have gone with the schedule, so this does not go back to it.
    if (agreed && (await endSchedule(t('office.schedule.end.done')))) navigation.popTo('Schedule', {}, { merge: true });
  }

  return <ActionButton kind="danger" label={t('office.schedule.end.action')} loading={saving} onPress={end} />;
}
