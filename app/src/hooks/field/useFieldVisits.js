import { useLocalCopy } from './useLocalCopy';
import { useWorkspace } from '../useWorkspace';

/** This person's open visits and those from yesterday to a week on, with their unsent work applied. */
export function useFieldVisits() {
  const { fieldWork, hasVisitCopy, syncError } = useWorkspace();
  // The first sync brings visits in no order, so half of it could read as a day with no work.
  const isWorthShowing = (visit) => visit.unsent > 0 || Boolean(syncError());
  return useLocalCopy(fieldWork.visits, () => hasVisitCopy() || fieldWork.visits().some(isWorthShowing));
}
