import { findIn, madeEarlier } from '../../access/lookup.js';
import { visibleClients, visibleSites } from '../../access/setup.js';
import { refusal } from '../../errors.js';
import { storeInvite, userByEmail } from '../people/invites.js';
import { deactivateWhere, revokeInvitesWhere } from '../people/users.js';
import { insertRow, named, newRecord, readPageByName, updateRow, writeSetup } from '../setupRecords.js';
import { afterClientChange } from '../visits/followSetup.js';

const presentClient = ({ id, companyId, name, reportEmails, portalEmail, createdAt }) => ({
  id,
  companyId,
  name,
  reportEmails: JSON.parse(reportEmails),
  portalEmail,
  createdAt,
});

export const newClientRow = (deps, companyId, { reportEmails = [], portalEmail = null, ...client }) => ({
  ...newRecord(deps, companyId, client),
  reportEmails: JSON.stringify(reportEmails),
  portalEmail,
});

export async function listClients({ db }, actor, query) {
  const { items, next } = await readPageByName(visibleClients(db.read, actor), query);
  return { items: items.map(presentClient), next };
}

export const readClient = async ({ db }, actor, id) => presentClient(await findIn(visibleClients(db.read, actor), id));

/** A new portal address gets an invite, and the one that it replaces loses an invite not yet accepted. */
async function followPortalEmail(deps, trx, actor, { id: clientId, portalEmail: email }, formerEmail) {
  if (email === formerEmail) return;
  if (formerEmail) await revokeInvitesWhere(trx, { clientId, email: formerEmail });
  if (!email) return;
  const contact = await userByEmail(trx, actor.companyId, email);
  if (contact?.active && contact.clientId === clientId) return;
  await storeInvite(deps, trx, actor, { email, role: 'client', clientId }, 'portalEmail');
}

async function saveClient(deps, actor, work) {
  const client = await writeSetup(deps, actor.companyId, work);
  if (client.portalEmail) deps.wake('inviteMail');
  return presentClient(client);
}

export const createClient = (deps, actor, body) =>
  saveClient(deps, actor, async (trx) => {
    const earlier = await madeEarlier(trx, 'clients', visibleClients(trx, actor), body.id);
    if (earlier) return earlier;
    const client = await insertRow(trx, 'clients', newClientRow(deps, actor.companyId, body));
    await followPortalEmail(deps, trx, actor, client, null);
    return client;
  });

export const changeClient = (deps, actor, id, { name, reportEmails, portalEmail }) =>
  saveClient(deps, actor, async (trx, seq) => {
    const before = await findIn(visibleClients(trx, actor), id);
    const columns = { ...named(name), reportEmails: JSON.stringify(reportEmails), portalEmail };
    const after = await updateRow(trx, 'clients', before, columns);
    await followPortalEmail(deps, trx, actor, after, before.portalEmail);
    await afterClientChange(deps, trx, seq, after);
    return after;
  });

/** Its contacts lose the portal with it. */
export const deleteClient = (deps, actor, id) =>
  writeSetup(deps, actor.companyId, async (trx) => {
    const client = await findIn(visibleClients(trx, actor), id);
    if (await visibleSites(trx, actor).select('id').where('clientId', '=', id).limit(1).executeTakeFirst()) {
      throw refusal('client_has_sites');
    }
    const now = deps.clock.now();
    const contacts = { companyId: actor.companyId, clientId: id };
    await updateRow(trx, 'clients', client, { deletedAt: now.toISOString() });
    await deactivateWhere(trx, contacts, now);
    await revokeInvitesWhere(trx, contacts);
    return presentClient(client);
  });
