import { sql } from 'kysely';
import { belongsTo, key, required, zeroAtFirst } from '../columns.js';

const role = (column) => column.notNull().check(sql`role in ('owner', 'manager', 'crew', 'client')`);

export async function up({ schema }) {
  await schema
    .createTable('companies')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('brandColor', 'text', required)
    .addColumn('defaultRadiusM', 'integer', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('crewSeeAllSites', 'integer', required)
    .addColumn('logoKey', 'text')
    .addColumn('seq', 'integer', zeroAtFirst)
    .addColumn('setupSeq', 'integer', zeroAtFirst)
    .addColumn('restoredAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('email', 'text')
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('role', 'text', role)
    .addColumn('clientId', 'text')
    .addColumn('managesTeamIds', 'text')
    .addColumn('siteIds', 'text')
    .addColumn('active', 'integer', required)
    .addColumn('deactivatedAt', 'text')
    .addColumn('deletedAt', 'text')
    .addColumn('chosenAt', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('usersOneInEachCompany', ['email', 'companyId'])
    .execute();
  await schema.createIndex('usersByName').on('users').columns(['companyId', 'sortName', 'id']).execute();

  await schema
    .createTable('invites')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', role)
    .addColumn('clientId', 'text')
    .addColumn('teamIds', 'text', required)
    .addColumn('managesTeamIds', 'text')
    .addColumn('siteIds', 'text')
    .addColumn('status', 'text', required)
    .addColumn('mailDueAt', 'text')
    .addColumn('createdBy', 'text', belongsTo('users'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('invitesByCompany').on('invites').columns(['companyId', 'createdAt', 'id']).execute();
  await schema.createIndex('invitesByEmail').on('invites').column('email').execute();
  await schema.createIndex('invitesToMail').on('invites').column('mailDueAt').execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id'))
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await schema.createIndex('sessionsByEmail').on('sessions').column('email').execute();

  await schema
    .createTable('signInCodes')
    .addColumn('email', 'text', key)
    .addColumn('salt', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('tries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();

  await schema
    .createTable('quotas')
    .addColumn('name', 'text', key)
    .addColumn('spent', 'integer', required)
    .addColumn('resetsAt', 'text', required)
    .execute();
}
