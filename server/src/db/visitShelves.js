// A shelf is a list of visits in time order. Each site, client, schedule, person and team owns one of all its visits,
// and one for each of the OWNED_MARKS. A company owns one for every mark. Shelves only make a query short: its
// conditions still decide what it returns.
import { VISIT_FLAGS } from '@proof/domain/visit/flags';

/** States and marks that few of an owner's visits bear, so that finding a page of them would mean reading years. */
export const OWNED_MARKS = ['scheduled', 'in_progress', 'missed', 'cancelled', 'ad_hoc', ...VISIT_FLAGS];

export const markShelfOf = (ownerId, mark) => `${ownerId} ${mark}`;
