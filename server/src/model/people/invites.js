import { randomUUID } from 'node:crypto';
import { checkedGrant, requireMayTouchRole } from '../../access/grants.js';
import { findIn, madeEarlier } from '../../access/lookup.js';
import { visibleInvites } from '../../access/setup.js';
import { fromJson, toJson } from '../../db/json.js';
import { readPage } from '../../db/paging.js';
import { refusal } from '../../errors.js';
import { spendQuota } from '../quotas.js';
import { insertRow, updateRow } from '../setupRecords.js';
import { grantColumns, grantOf } from './grantColumns.js';
import { revokeInvitesWhere } from './users.js';

function presentInvite(row) {
  const { id, companyId, email, status, createdAt } = row;
  return { id, companyId, email, ...grantOf(row), teamIds: fromJson(row.teamIds), status, createdAt };
}

export const userByEmail = (db, companyId, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.and({ companyId, email }))
    .executeTakeFirst();

export async function listInvites({ db }, actor, query) {
  let invites = visibleInvites(db.read, actor).selectAll();
  if (query.status) invites = invites.where('status', '=', query.status);
  const { items, next } = await readPage(invites, query, { by: ['createdAt', 'id'], direction: 'desc' });
  return { items: items.map(presentInvite), next };
}

export const readInvite = async ({ db }, actor, id) => presentInvite(await findIn(visibleInvites(db.read, actor), id));

// Accepting brings a deactivated person back and replaces an earlier invite, so the inviter must be allowed both.
async function makeWayFor(trx, actor, email, field) {
  const { companyId } = actor;
  const user = await userByEmail(trx, companyId, email);
  if (user?.active) throw refusal('already_member', { problems: { [field]: { code: 'already_member' } } });
  if (user && !actor.wholeCompany) throw refusal('forbidden');
  if (user) requireMayTouchRole(actor, user.role);

  const pending = await trx
    .selectFrom('invites')
    .select(['role', 'createdBy'])
    .where((eb) => eb.and({ companyId, email, status: 'pending' }))
    .executeTakeFirst();
  if (!pending) return;
  if (!actor.wholeCompany && pending.createdBy !== actor.userId) throw refusal('already_invited');
  requireMayTouchRole(actor, pending.role);
  await revokeInvitesWhere(trx, { companyId, email });
}

/** Stores an invite for the `inviteMail` job to send. Wake that job once the transaction has committed. */
export async function storeInvite(deps, trx, actor, { id = randomUUID(), email, ...asked }, field = 'email') {
  const grant = await checkedGrant(trx, actor, asked);
  await makeWayFor(trx, actor, email, field);
  await spendQuota(deps, trx, 'invites', actor.companyId, 'mail_quota');
  const now = deps.clock.now().toISOString();
  return insertRow(trx, 'invites', {
    id,
    companyId: actor.companyId,
    email,
    ...grantColumns(grant),
    teamIds: toJson(grant.teamIds),
    status: 'pending',
    mailDueAt: now,
    createdBy: actor.userId,
    createdAt: now,
  });
}

export async function createInvite(deps, actor, body) {
  const invite = await deps.db.writeCompany(
    actor.companyId,
    async (trx) =>
      (await madeEarlier(trx, 'invites', visibleInvites(trx, actor), body.id)) ?? storeInvite(deps, trx, actor, body),
  );
  deps.wake('inviteMail');
  return presentInvite(invite);
}

const changePending = (deps, actor, id, columnsFor) =>
  deps.db.writeCompany(actor.companyId, async (trx) => {
    const invite = await findIn(visibleInvites(trx, actor), id);
    requireMayTouchRole(actor, invite.role);
    if (invite.status === 'accepted') throw refusal('invite_closed');
    return presentInvite(await updateRow(trx, 'invites', invite, await columnsFor(trx, invite)));
  });

export const changeInvite = (deps, actor, id, changes) =>
  changePending(deps, actor, id, async (trx, invite) => {
    if (invite.status !== 'pending') throw refusal('invite_closed');
    const grant = await checkedGrant(trx, actor, changes, presentInvite(invite));
    return { ...grantColumns(grant), teamIds: toJson(grant.teamIds) };
  });

export const revokeInvite = (deps, actor, id) =>
  changePending(deps, actor, id, () => ({ status: 'revoked', mailDueAt: null }));
