import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useStanding } from '../../../hooks/field/useStanding';
import ArrivalPage from './ArrivalPage';
import OutcomePage from './OutcomePage';
import WorkTabs from './WorkTabs';

const STAGES = { can_check_in: ArrivalPage, on_site: WorkTabs };

/** The part of a visit that this person is at: arriving, working, or done with it. */
export default function VisitStage({ visit }) {
  const navigation = useNavigation();
  const { standing, attendance, now } = useStanding(visit);
  const title = visit.site.name;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const Stage = STAGES[standing] ?? OutcomePage;
  return <Stage visit={visit} standing={standing} attendance={attendance} now={now} />;
}
