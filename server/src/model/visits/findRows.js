// Finds visits in time order by walking the shortest shelves that must hold them all, so that the cost of a page
// does not grow with the years of history.
import { addDaysToDate } from '@proof/domain/time/localTime';
import { expressionBuilder } from 'kysely';
import { OWNED_MARKS, markShelfOf } from '../../db/visitShelves.js';
import { matching } from './matching.js';
import { loadVisits } from './store.js';

const eb = expressionBuilder();
const MOST_OWNERS = 24;
const WHOLE_COMPANY = null;
const MARK_OF_FIGURE = { adHocCompleted: 'ad_hoc', missed: 'missed', flaggedCheckIns: 'check_in_unverified' };

/** Enough to page by, and to tell whether a cached copy is current. */
export const ROW = ['visits.id', 'visits.sortAt', 'visits.version'];

/** Ids whose shelves, between them, hold every visit of the view. The narrowest that will do. */
function ownersFor({ scope, filters }) {
  const one = (id) => id && [id];
  return [
    one(filters.scheduleId),
    one(filters.siteId),
    one(scope.kind === 'crew' ? scope.userId : filters.crewId),
    scope.kind === 'client' && scope.siteIds,
    one(scope.clientId ?? filters.clientId),
    one(filters.teamId),
    scope.kind === 'teams' && [scope.userId, ...scope.teamIds, ...scope.siteIds],
  ].find((ids) => ids?.length > 0 && ids.length <= MOST_OWNERS);
}

/** Marks of which every visit of the view bears one. */
function marksFor({ mark, flag, figure, state }) {
  const single = mark ?? flag ?? MARK_OF_FIGURE[figure];
  if (single) return [single];
  return state && !state.includes('completed') ? [...new Set(state.split(','))] : undefined;
}

function shelvesFor(view) {
  const [owners, marks] = [ownersFor(view), marksFor(view.filters)];
  const shelvesOf = (ids) => ids.flatMap((id) => marks.map((mark) => markShelfOf(id, mark)));
  if (!marks) return owners ?? [WHOLE_COMPANY];
  if (owners && marks.every((mark) => OWNED_MARKS.includes(mark))) return shelvesOf(owners);
  return shelvesOf([view.scope.companyId]);
}

/** Bounds on `sortAt` that hold these dates in every time zone. */
export const withinInstants = ({ from, to }, table) =>
  eb.and(
    [
      from && eb(`${table}.sortAt`, '>=', addDaysToDate(from, -1)),
      to && eb(`${table}.sortAt`, '<', addDaysToDate(to, 2)),
    ].filter(Boolean),
  );

/** Given a join, PostgreSQL may read every visit first. With subqueries both databases must start from the shelf. */
function onShelf(db, shelf, condition) {
  const version = eb.selectFrom('visits').select('visits.version').whereRef('visits.id', '=', 'visitShelves.id');
  return db
    .selectFrom('visitShelves')
    .select(['visitShelves.id', 'visitShelves.sortAt', version.as('version')])
    .where('shelf', '=', shelf)
    .where(version.where(condition), 'is not', null);
}

function walk(db, shelf, dates, condition, { after, direction, limit }) {
  const table = shelf === WHOLE_COMPANY ? 'visits' : 'visitShelves';
  const order = [`${table}.sortAt`, `${table}.id`];
  const source =
    shelf === WHOLE_COMPANY ? db.selectFrom('visits').select(ROW).where(condition) : onShelf(db, shelf, condition);
  return source
    .where(withinInstants(dates, table))
    .$if(Boolean(after), (rest) =>
      rest.where(eb(eb.refTuple(...order), direction === 'asc' ? '>' : '<', eb.tuple(...after))),
    )
    .orderBy(order[0], direction)
    .orderBy(order[1], direction)
    .limit(limit)
    .execute();
}

export const placeOf = (row) => [row.sortAt, row.id];

/** Up to `limit` rows of a view (`{scope, filters}`), from the place `after`. `also` is a further condition. */
export async function findRows(db, view, { after, direction = 'asc', limit, also = eb.and([]) }) {
  const condition = eb.and([matching(view, 'visits'), also]);
  const page = { after, direction, limit };
  const walks = shelvesFor(view).map((shelf) => walk(db, shelf, view.filters, condition, page));
  if (view.filters.open) walks.push(walk(db, markShelfOf(view.scope.companyId, 'underway'), {}, condition, page));
  if (walks.length === 1) return walks[0];

  const rows = [...new Map((await Promise.all(walks)).flat().map((row) => [row.id, row])).values()];
  rows.sort((first, second) => (first.sortAt + first.id < second.sortAt + second.id ? -1 : 1));
  return (direction === 'asc' ? rows : rows.reverse()).slice(0, limit);
}

/** Every visit of a company that passes the filters, oldest first. For the server's own use: it checks no access. */
export async function* eachVisit(db, companyId, filters) {
  const view = { scope: { kind: 'company', companyId }, filters };
  const limit = 200;
  for (let after, more = true; more;) {
    const rows = await findRows(db, view, { after, limit });
    yield* await loadVisits(
      db,
      rows.map(({ id }) => id),
    );
    more = rows.length === limit;
    after = more && placeOf(rows.at(-1));
  }
}
