import { millis } from '@proof/domain/time/localTime';
import { clockDisagrees, flagIf } from '@proof/domain/visit/flags';
import { mergeAction } from '@proof/domain/visit/mergeWork';
import { isOpen, stateAt } from '@proof/domain/visit/state';
import { withChecklistOf, withClient, withSite } from './copySetup.js';
import { heardFrom } from './heardFrom.js';
import { knownToPhone, revisionOf, templateOnPhone } from './revisions.js';

/** When it happened by the server's clock, as near as can be told. */
function serverTimeOf(at, { deviceTime, now }) {
  const error = clockDisagrees({ deviceTime, now }) ? millis(deviceTime) - millis(now) : 0;
  return new Date(Math.min(millis(at) - error, millis(now))).toISOString();
}

/** A visit belongs to the client that had the site when the crew arrived, however late that is heard. */
async function clientAt(trx, visit, site, at) {
  if (visit.adHoc && at < site.createdAt) return site.clientId;
  return (await revisionOf(trx, visit, site.id, { at }))?.clientId ?? site.clientId;
}

/** Takes the last copy of the setup. Nothing that is edited later reaches the visit. */
async function freeze(trx, setup, visit, checkIn, context) {
  const at = serverTimeOf(checkIn.at, context);
  const site = await setup.site(visit.siteId);
  const placed = await withSite(setup, visit, site.id, visit.scheduledAt ?? checkIn.at);
  let frozen = await withClient(setup, placed, await clientAt(trx, visit, site, at));
  const template = await templateOnPhone(trx, setup, visit, { seen: context.seen, at });
  if (template !== undefined) frozen = withChecklistOf(frozen, template);
  frozen = flagIf(frozen, 'self_located', !site.clientId);
  return flagIf(frozen, 'synced_late', !context.released && stateAt(visit, context.now) === 'missed');
}

/** A visit loses its site's notes when it closes, and work can open it again. */
async function withNotesBack(setup, visit) {
  if (!isOpen(visit) || visit.site.notes !== undefined) return visit;
  return { ...visit, site: { ...visit.site, notes: (await setup.site(visit.siteId)).notes } };
}

/** Merges one action, judged by what its phone could have known. Throws the domain's WorkRefusal. */
export async function applyAction(trx, setup, visit, action, context) {
  const starts = action.kind === 'checkIn' && !visit.checkIn;
  const ready = starts ? await freeze(trx, setup, visit, action.work, context) : visit;
  const known = await knownToPhone(trx, setup, ready, action, context);
  const merged = mergeAction(ready, action, { ...context, known });
  if (merged === visit) return visit;
  const { user, deviceTime, now } = context;
  return heardFrom(await withNotesBack(setup, merged), { userId: user.id, deviceTime, now });
}
