import { storeDueMisses } from '../visits/missed.js';
import { serialiseList } from '../visits/serialisedViews.js';
import { isSame } from '../visits/store.js';
import { readCursor, writeCursor } from './cursor.js';
import { currentScope, storedScope } from './scopeStore.js';
import { STEPS } from './steps.js';

const MOST_REMOVED = 2000;

const sameReach = (first, second) => first.scopeId === second.scopeId && isSame(first.filters, second.filters);

function stepsBetween(from, to) {
  if (!from) return ['everything'];
  if (from.incomplete || !sameReach(from, to)) return ['leftBehind', 'departed', 'everything'];
  return from.seq === to.seq ? [] : ['departed', 'changed'];
}

async function startOf(db, actor, since, present) {
  if (since === 'latest') return { from: present };
  if (since === '0') return {};
  const position = await readCursor(db, actor, since);
  // A cursor from beyond the present was given before the database was rolled back.
  return position && (position.to ?? position.from).seq <= present.seq ? position : { reset: true };
}

/** Goes on with a pass until a page is full. Gives the page, and the `position` to store in the next cursor. */
async function advance(db, { from, to, step, after }, present, limit) {
  const withScope = async (view) => view && { ...view, scope: (await storedScope(db, view.scopeId)).scope };
  const steps = stepsBetween(from, to);
  const page = { rows: [], removed: [] };
  for (const name of steps.slice(step ? steps.indexOf(step) : 0)) {
    const { find, placeOf, removes } = STEPS[name];
    // Access can change in the middle of a pass, and only the present one may be read by.
    if (!removes && !sameReach(to, present)) return { ...page, position: { from: { ...to, incomplete: true } } };
    const size = removes ? MOST_REMOVED : limit;
    const views = { from: await withScope(from), to: await withScope(to) };
    const found = await find(db.read, views, name === step ? after : undefined, size + 1);
    const rows = found.slice(0, size);
    if (removes) page.removed.push(...rows.map(({ id }) => id));
    else page.rows = rows;
    if (found.length > size) return { ...page, position: { from, to, step: name, after: placeOf(rows.at(-1)) } };
  }
  return { ...page, position: { from: to } };
}

/** What changed for this person since a cursor, as JSON. */
export async function visitsSince(deps, actor, { since, limit, ...given }) {
  const { db } = deps;
  const scope = await currentScope(db, actor);
  const filters = Object.fromEntries(Object.entries({ ...given, cursor: undefined, order: undefined }).sort());
  const present = { scopeId: scope.id, filters, seq: await storeDueMisses(deps, actor) };
  const { reset, ...start } = await startOf(db, actor, since, present);
  const { rows, removed, position } = await advance(db, { to: present, ...start }, present, limit);
  return serialiseList(db, actor, rows, {
    removed: [...new Set(removed)],
    since: writeCursor(actor, scope, position),
    more: Boolean(position.to) || !isSame(position.from, present),
    reset,
  });
}
