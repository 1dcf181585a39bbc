import { findIn } from '../../access/lookup.js';
import { loadAccess } from '../../access/loadAccess.js';
import { fromJson } from '../../db/json.js';
import { refusal } from '../../errors.js';
import { actAs } from '../accounts/sessions.js';
import { insertRow, named, newRecord, updateRow, writeSetup } from '../setupRecords.js';
import { setTeamsOfUser } from '../teams/links.js';
import { grantColumns, grantOf } from './grantColumns.js';
import { userByEmail } from './invites.js';
import { presentUser } from './readUsers.js';
import { REACTIVATION, saveUser } from './users.js';

const ownInvite = (db, { email }, id) =>
  findIn(db.selectFrom('invites').where('email', '=', email).where('status', '!=', 'revoked'), id);

async function join(deps, trx, seq, invite, name, former) {
  const columns = { ...grantColumns(grantOf(invite)), ...REACTIVATION };
  const user = former
    ? await saveUser(deps, trx, seq, former, { ...named(name), ...columns })
    : await insertRow(trx, 'users', {
        ...newRecord(deps, invite.companyId, { name }),
        email: invite.email,
        ...columns,
      });
  await setTeamsOfUser(deps, trx, seq, user.id, fromJson(invite.teamIds));
  await updateRow(trx, 'invites', invite, { status: 'accepted', mailDueAt: null });
  return user;
}

/** Joins the company. Accepting again gives the same user, but never undoes a deactivation. */
export async function acceptInvite(deps, actor, id, name) {
  const { companyId } = await ownInvite(deps.db.read, actor, id);
  return writeSetup(deps, companyId, async (trx, seq) => {
    const invite = await ownInvite(trx, actor, id);
    const known = await userByEmail(trx, companyId, actor.email);
    const user = invite.status === 'pending' ? await join(deps, trx, seq, invite, name, known) : known;
    if (!user?.active) throw refusal('invite_closed');
    await actAs(trx, actor, user.id, deps.clock.now());
    return presentUser(trx, await loadAccess(trx, user.id), user);
  });
}
