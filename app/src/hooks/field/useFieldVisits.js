import { useLocalCopy } from './useLocalCopy';
import { useWorkspace } from '../useWorkspace';

/** This person's open visits and those from yesterday to a week on, with their unsent work applied. */
export function useFieldVisits() {
  const { fieldWork, hasVisitCopy } = useWorkspace();
  return useLocalCopy(fieldWork.visits, () => hasVisitCopy() || fieldWork.visits().length > 0);
}
