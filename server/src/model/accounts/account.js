import { refusal } from '../../errors.js';
import { presentCompany } from '../companies/company.js';
import { readUser } from '../people/readUsers.js';
import { deactivateWhere, deactivation, hasOtherActiveUser, revokeInvitesWhere, saveUser } from '../people/users.js';
import { writeSetup } from '../setupRecords.js';
import { setLinks, TEAMS_OF_USER } from '../teams/links.js';
import { forgetCodes } from './codes.js';
import { listCompanies, listPendingInvites, usersOf } from './memberships.js';

export async function describeAccount(deps, actor) {
  const { read } = deps.db;
  const { email } = actor;
  const choices = {
    email,
    invites: await listPendingInvites(read, email),
    companies: await listCompanies(read, email),
  };
  if (!actor.userId) return { user: null, company: null, ...choices };
  if (!actor.active) {
    // Just enough for a phone to find the queue that it still has to hand in.
    const user = { id: actor.userId, name: actor.name, role: actor.role };
    const company = { id: actor.companyId, name: actor.company.name };
    throw refusal('account_deactivated', { details: { user, company, ...choices } });
  }
  return {
    user: await readUser(deps, actor, actor.userId),
    company: presentCompany(deps, actor, actor.company),
    ...choices,
  };
}

// Someone who works alone may go. Someone whose people would be left with no owner may not.
async function requireSuccessor(db, user) {
  if (user.role !== 'owner' || !user.active || (await hasOtherActiveUser(db, user, ['owner']))) return;
  if (await hasOtherActiveUser(db, user, ['manager', 'crew'])) throw refusal('last_owner');
}

/** With no staff left, nobody could end a contact's access or withdraw an invite, so both end now. */
async function closeCompany(trx, companyId, now) {
  await deactivateWhere(trx, { companyId }, now);
  await revokeInvitesWhere(trx, { companyId });
}

/** Removes the email address from every company. Each user's row keeps its name, which finished visits show. */
export async function deleteAccount(deps, { email }) {
  const now = deps.clock.now();
  const users = await usersOf(deps.db.read, email).selectAll('users').execute();
  for (const user of users) await requireSuccessor(deps.db.read, user);

  for (const user of users) {
    await writeSetup(deps, user.companyId, async (trx, seq) => {
      await requireSuccessor(trx, user);
      await setLinks(trx, TEAMS_OF_USER, user.id, []);
      await saveUser(deps, trx, seq, user, { ...deactivation(now), email: null, deletedAt: now.toISOString() });
      await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
      if (!(await hasOtherActiveUser(trx, user, ['owner']))) await closeCompany(trx, user.companyId, now);
    });
  }
  await deps.db.write(async (trx) => {
    await forgetCodes(trx, email);
    for (const table of ['sessions', 'invites']) {
      await trx.deleteFrom(table).where('email', '=', email).execute();
    }
  });
}
