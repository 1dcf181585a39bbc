import { sql } from 'kysely';
import { belongsTo, key, required } from '../columns.js';

// What decides who sees a visit and which filters match it. Lists of ids and marks are text, split by spaces.
const withFacts = (table) =>
  table
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('clientId', 'text')
    .addColumn('scheduleId', 'text')
    .addColumn('state', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('sortAt', 'text', required)
    .addColumn('crewIds', 'text', required)
    .addColumn('teamIds', 'text', required)
    .addColumn('marks', 'text', required)
    .addColumn('factsSeq', 'integer', required);

const index = (schema, name, table, columns) => schema.createIndex(name).on(table).columns(columns);

async function createVisits(schema) {
  await withFacts(schema.createTable('visits').addColumn('id', 'text', key))
    .addColumn('seq', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('quickBy', 'text')
    .addColumn('occurrence', 'text')
    .addColumn('missedAfter', 'text')
    .addColumn('minutesOnSite', 'double precision')
    .execute();
  await index(schema, 'visitsByTime', 'visits', ['companyId', 'sortAt', 'id']).execute();
  await index(schema, 'visitsByChange', 'visits', ['companyId', 'seq', 'id']).execute();
  await index(schema, 'visitsAwaited', 'visits', ['companyId', 'missedAfter'])
    .where(sql.ref('missedAfter'), 'is not', null)
    .execute();
  await index(schema, 'visitsOnePerOccurrence', 'visits', ['occurrence'])
    .unique()
    .where(sql.ref('occurrence'), 'is not', null)
    .execute();

  await schema
    .createTable('visitDocuments')
    .addColumn('id', 'text', (column) => key(column).references('visits.id'))
    .addColumn('body', 'text', required)
    .execute();

  await schema
    .createTable('visitShelves')
    .addColumn('shelf', 'text', required)
    .addColumn('sortAt', 'text', required)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('visitShelvesKey', ['shelf', 'sortAt', 'id'])
    .execute();

  await withFacts(schema.createTable('visitPasts').addColumn('id', 'text', belongsTo('visits')))
    .addColumn('replacedIn', 'integer', required)
    .addPrimaryKeyConstraint('visitPastsKey', ['id', 'factsSeq'])
    .execute();
  await index(schema, 'visitPastsByChange', 'visitPasts', ['companyId', 'replacedIn', 'id']).execute();
}

export async function up({ schema }) {
  await schema
    .createTable('schedules')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('templateId', 'text', (column) => column.references('templates.id'))
    .addColumn('crewIds', 'text', required)
    .addColumn('teamIds', 'text', required)
    .addColumn('startTime', 'text', required)
    .addColumn('repeat', 'text', required)
    .addColumn('weekdays', 'text', required)
    .addColumn('startDate', 'text', required)
    .addColumn('endDate', 'text')
    .addColumn('topUpAt', 'text')
    .addColumn('createdBy', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .execute();
  await index(schema, 'schedulesByAge', 'schedules', ['companyId', 'createdAt', 'id']).execute();
  await index(schema, 'schedulesBySite', 'schedules', ['siteId']).execute();
  await index(schema, 'schedulesDue', 'schedules', ['topUpAt']).execute();

  await createVisits(schema);

  // Every action that a phone handed in, merged or held. Its digest is how a repeat is known.
  await schema
    .createTable('visitWork')
    .addColumn('visitId', 'text', belongsTo('visits'))
    .addColumn('digest', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('userName', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('cause', 'text')
    .addColumn('at', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('body', 'text', required)
    .addColumn('decidedBy', 'text', (column) => column.references('users.id'))
    .addColumn('decidedAt', 'text')
    .addPrimaryKeyConstraint('visitWorkKey', ['visitId', 'digest'])
    .execute();

  // Sites and templates as they were before an edit, which an offline phone may still be working from.
  await schema
    .createTable('setupRevisions')
    .addColumn('recordId', 'text', required)
    .addColumn('replacedIn', 'integer', required)
    .addColumn('replacedAt', 'text', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('setupRevisionsKey', ['recordId', 'replacedIn'])
    .execute();

  // The scopes that `since` cursors refer to.
  await schema
    .createTable('visitScopes')
    .addColumn('id', 'text', key)
    .addColumn('body', 'text', required)
    .addColumn('signingKey', 'text', required)
    .execute();
}
