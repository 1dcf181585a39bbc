import { attendanceOf, standingOn } from '@proof/domain/visit/standing';
import { useSession } from '../useSession';
import { useNow } from './useNow';

/** Where the signed-in person is in a visit, and their own times on it. */
export function useStanding(visit) {
  const userId = useSession().user.id;
  const now = useNow();
  return { standing: standingOn(visit, { userId, now }), attendance: attendanceOf(visit, userId), now };
}
