import { belongsTo, key, required, zeroAtFirst } from '../columns.js';

// Setup records are marked deleted and kept, because history and work done offline still name them.
const namedRecords = (schema, table) =>
  schema
    .createTable(table)
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('deletedAt', 'text');

async function createTeamLinks(schema, table, column, target) {
  await schema
    .createTable(table)
    .addColumn('teamId', 'text', belongsTo('teams'))
    .addColumn(column, 'text', belongsTo(target))
    .addPrimaryKeyConstraint(`${table}Key`, ['teamId', column])
    .execute();
  await schema.createIndex(`${table}Reversed`).on(table).columns([column, 'teamId']).execute();
}

export async function up({ schema }) {
  await namedRecords(schema, 'clients')
    .addColumn('reportEmails', 'text', required)
    .addColumn('portalEmail', 'text')
    .execute();

  await namedRecords(schema, 'sites')
    .addColumn('clientId', 'text', (column) => column.references('clients.id'))
    .addColumn('address', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('lat', 'real', required)
    .addColumn('lng', 'real', required)
    .addColumn('x', 'real', required)
    .addColumn('y', 'real', required)
    .addColumn('z', 'real', required)
    .addColumn('radiusM', 'integer', required)
    .addColumn('notes', 'text')
    .addColumn('timeZone', 'text')
    .addColumn('selfLocated', 'integer', zeroAtFirst)
    .addColumn('createdBy', 'text', belongsTo('users'))
    .addColumn('version', 'integer', zeroAtFirst)
    .execute();
  await schema.createIndex('sitesByClient').on('sites').columns(['companyId', 'clientId', 'sortName', 'id']).execute();
  await schema.createIndex('sitesByVersion').on('sites').columns(['companyId', 'version']).execute();

  await namedRecords(schema, 'templates')
    .addColumn('items', 'text', required)
    .addColumn('version', 'integer', zeroAtFirst)
    .execute();

  await namedRecords(schema, 'teams').execute();
  await createTeamLinks(schema, 'teamMembers', 'userId', 'users');
  await createTeamLinks(schema, 'teamSites', 'siteId', 'sites');

  for (const table of ['clients', 'sites', 'templates', 'teams']) {
    await schema.createIndex(`${table}ByName`).on(table).columns(['companyId', 'sortName', 'id']).execute();
  }
}
