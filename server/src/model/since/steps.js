// The queries that take a device from one view to another. A view is `{scope, filters, seq}`: what a person could
// read at one change number. Each step gives rows, and the `place` of a row from which to go on.
import { expressionBuilder } from 'kysely';
import { ROW, findRows, placeOf } from '../visits/findRows.js';
import { matching } from '../visits/matching.js';

const eb = expressionBuilder();

const factsAt = (view, table, alias, id) =>
  eb
    .selectFrom(`${table} as ${alias}`)
    .select(`${alias}.id`)
    .whereRef(`${alias}.id`, '=', id)
    .where(`${alias}.factsSeq`, '<=', view.seq)
    .where(matching(view, alias));

const outside = (view, id) =>
  eb.and([
    eb.not(eb.exists(factsAt(view, 'visits', 'present', id))),
    eb.not(eb.exists(factsAt(view, 'visitPasts', 'earlier', id).where('earlier.replacedIn', '>', view.seq))),
  ]);

const inOrder = (select, columns, after, limit) =>
  select
    .$if(Boolean(after), (rest) => rest.where(eb(eb.refTuple(...columns), '>', eb.tuple(...after))))
    .orderBy(columns[0])
    .orderBy(columns[1])
    .limit(limit)
    .execute();

export const STEPS = {
  /** Visits that stayed as they were while the scope or the filters moved off them. */
  leftBehind: {
    removes: true,
    placeOf,
    find: (db, { from, to }, after, limit) =>
      findRows(db, from, {
        after,
        limit,
        also: eb.and([eb('visits.factsSeq', '<=', from.seq), outside(to, 'visits.id')]),
      }),
  },

  /** Visits that changed out of the view. */
  departed: {
    removes: true,
    placeOf: (row) => [row.replacedIn, row.id],
    find: (db, { from, to }, after, limit) =>
      inOrder(
        db
          .selectFrom('visitPasts')
          .select(['id', 'replacedIn'])
          .where('replacedIn', '>', from.seq)
          .where('factsSeq', '<=', from.seq)
          .where(matching(from, 'visitPasts'))
          .where(outside(to, 'visitPasts.id')),
        ['replacedIn', 'id'],
        after,
        limit,
      ),
  },

  // In the last two, a visit whose facts are newer than `to` waits for the next pass. So a device never holds more
  // than the view `to`, which is all that the next pass looks at for removals.
  everything: {
    placeOf,
    find: (db, { to }, after, limit) =>
      findRows(db, to, { after, limit, direction: 'desc', also: eb('visits.factsSeq', '<=', to.seq) }),
  },

  changed: {
    placeOf: (row) => [row.seq, row.id],
    find: (db, { from, to }, after, limit) =>
      inOrder(
        db
          .selectFrom('visits')
          .select([...ROW, 'seq'])
          .where('seq', '>', from.seq)
          .where('factsSeq', '<=', to.seq)
          .where(matching(to, 'visits')),
        ['seq', 'id'],
        after,
        limit,
      ),
  },
};
