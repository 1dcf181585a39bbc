import { OFFICE_ROLES } from '@proof/domain/roles';
import { checkedGrant, requireMayTouchRole } from '../../access/grants.js';
import { findIn } from '../../access/lookup.js';
import { visibleUsers } from '../../access/setup.js';
import { refusal } from '../../errors.js';
import { named, updateRow, writeSetup } from '../setupRecords.js';
import { linksOf, setTeamsOfUser, TEAMS_OF_USER } from '../teams/links.js';
import { afterUserChange } from '../visits/followSetup.js';
import { keepRevision } from '../visits/revisions.js';
import { grantColumns, grantOf } from './grantColumns.js';
import { presentUser } from './readUsers.js';

export const deactivation = (now) => ({ active: 0, deactivatedAt: now.toISOString() });
export const REACTIVATION = { active: 1, deactivatedAt: null };

export const hasOtherActiveUser = async (db, user, roles) =>
  (await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ companyId: user.companyId, active: 1 }))
    .where('role', 'in', roles)
    .where('id', '!=', user.id)
    .executeTakeFirst()) !== undefined;

export async function saveUser(deps, trx, seq, before, columns) {
  const after = await updateRow(trx, 'users', before, columns);
  if (OFFICE_ROLES.includes(before.role) && !OFFICE_ROLES.includes(after.role)) {
    await keepRevision(deps, trx, seq, { id: before.id, role: before.role });
  }
  await afterUserChange(deps, trx, seq, { before, after });
  return after;
}

/** Deactivates the users whose columns equal these. */
export const deactivateWhere = (trx, columns, now) =>
  trx
    .updateTable('users')
    .set(deactivation(now))
    .where((eb) => eb.and({ ...columns, active: 1 }))
    .execute();

/** Withdraws the pending invites whose columns equal these. */
export const revokeInvitesWhere = (trx, columns) =>
  trx
    .updateTable('invites')
    .set({ status: 'revoked', mailDueAt: null })
    .where((eb) => eb.and({ ...columns, status: 'pending' }))
    .execute();

const isActiveOwner = ({ role, active }) => role === 'owner' && active === 1;

const mayHaveLostReach = (before, after) =>
  !isActiveOwner(after) && ['active', 'role', 'managesTeamIds'].some((column) => before[column] !== after[column]);

/** An open invite must not be a way back to access that has just been taken away. */
async function revokeWaysBack(trx, before, after) {
  const { id, companyId, email } = after;
  if (after.active !== before.active) await revokeInvitesWhere(trx, { companyId, email });
  if (!mayHaveLostReach(before, after)) return;
  for (const role of OFFICE_ROLES) await revokeInvitesWhere(trx, { companyId, createdBy: id, role });
}

export const changeUser = (deps, actor, id, changes) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await findIn(visibleUsers(trx, actor), id);
    requireMayTouchRole(actor, before.role);
    const current = { ...grantOf(before), teamIds: await linksOf(trx, TEAMS_OF_USER, id) };
    const grant = await checkedGrant(trx, actor, changes, current);
    const columns = { ...named(changes.name), ...grantColumns(grant) };
    if (changes.active === true) Object.assign(columns, REACTIVATION);
    if (changes.active === false && before.active) Object.assign(columns, deactivation(deps.clock.now()));

    const stepsDown = isActiveOwner(before) && !isActiveOwner({ ...before, ...columns });
    if (stepsDown && !(await hasOtherActiveUser(trx, before, ['owner']))) throw refusal('last_owner');

    const after = await saveUser(deps, trx, seq, before, columns);
    await setTeamsOfUser(deps, trx, seq, id, grant.teamIds);
    await revokeWaysBack(trx, before, after);
    return presentUser(trx, actor, after);
  });

export const renameSelf = (deps, actor, name) =>
  writeSetup(deps, actor.companyId, async (trx, seq) => {
    const before = await findIn(visibleUsers(trx, actor), actor.userId);
    return presentUser(trx, actor, await saveUser(deps, trx, seq, before, named(name)));
  });
