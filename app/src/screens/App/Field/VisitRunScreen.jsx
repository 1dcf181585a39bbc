import Loaded from '../../../components/molecules/Loaded';
import { useFieldVisit } from '../../../hooks/field/useFieldVisit';
import VisitStage from './VisitStage';

export default function VisitRunScreen({ route }) {
  const query = useFieldVisit(route.params.id);
  return <Loaded query={query}>{(visit) => <VisitStage visit={visit} />}</Loaded>;
}
