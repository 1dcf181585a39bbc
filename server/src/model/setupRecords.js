// What clients, sites, templates, teams and people have in common.
import { randomUUID } from 'node:crypto';
import { fold } from '@proof/domain/text/fold';
import { readPage } from '../db/paging.js';
import { whereWordsOccur } from '../db/search.js';

/** A transaction that changes a company's setup. Raising `setupSeq` drops the cached access of all its people. */
export const writeSetup = ({ db }, companyId, work) =>
  db.writeCompany(companyId, async (trx, seq) => {
    await trx.updateTable('companies').set({ setupSeq: seq }).where('id', '=', companyId).execute();
    return work(trx, seq);
  });

// Folding can make a name many times longer, and PostgreSQL limits the size of an index entry.
export const sortNameOf = (name) => fold(name).slice(0, 600).toWellFormed();

export const named = (name) => (name === undefined ? {} : { name, sortName: sortNameOf(name) });

export const newRecord = ({ clock }, companyId, { id = randomUUID(), name }) => ({
  id,
  companyId,
  ...named(name),
  createdAt: clock.now().toISOString(),
});

export const insertRow = (trx, table, row) =>
  trx.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

/** The row with the changes made. Columns given as undefined are left alone. */
export async function updateRow(trx, table, row, changes) {
  if (Object.values(changes).every((value) => value === undefined)) return row;
  return trx.updateTable(table).set(changes).where('id', '=', row.id).returningAll().executeTakeFirstOrThrow();
}

export const readPageByName = (select, query) =>
  readPage(whereWordsOccur(select.selectAll(), 'sortName', query.q), query, { by: ['sortName', 'id'] });
