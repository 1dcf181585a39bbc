import { standingOn } from '@proof/domain/visit/standing';

/** Whether this person has checked in, and can still add to the visit. */
export const isWorkingOn = (visit, user) => standingOn(visit, { userId: user.id, now: Date.now() }) === 'on_site';
