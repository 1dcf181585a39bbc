// Earlier versions of sites and templates. They tell a phone that was out of date from a request that is wrong.
import { RADIUS_M } from '@proof/domain/limits';
import { blankItem } from '@proof/domain/visit/newVisit';
import { attendanceOf } from '@proof/domain/visit/standing';

export const keepRevision = (deps, trx, seq, record) =>
  trx
    .insertInto('setupRevisions')
    .values({
      recordId: record.id,
      replacedIn: seq,
      replacedAt: deps.clock.now().toISOString(),
      body: JSON.stringify(record),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

const revisionsSince = (trx, recordId, seq) =>
  trx.selectFrom('setupRevisions').select('body').where('recordId', '=', recordId).where('replacedIn', '>', seq);

/** Whether a person is or was an owner or a manager. Only the loss of such a role leaves a revision of a user. */
export const hasHeldOffice = async (trx, { isOffice, userId }) =>
  isOffice || Boolean(await revisionsSince(trx, userId, 0).limit(1).executeTakeFirst());

/** The record as it was at a version or, failing that, at an instant. Undefined if it has not changed since. */
export async function revisionOf(trx, visit, recordId, { version, at }) {
  const row = await revisionsSince(trx, recordId, Math.max(version ?? 0, visit.internal.createdIn))
    .$if(!Number.isInteger(version), (since) => since.where('replacedAt', '>', at))
    .orderBy('replacedIn')
    .limit(1)
    .executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** The template that a phone was working from: null for none, undefined when it is the visit's own. */
export async function templateOnPhone(trx, setup, visit, { seen, at }) {
  const isNamed = seen?.templateId !== undefined;
  const former = visit.internal.formerTemplates.find(({ id, until }) =>
    isNamed ? id === seen.templateId : until > at,
  );
  const templateId = former ? former.id : visit.templateId;
  const isOwn = templateId === visit.templateId;
  if (!templateId) return isOwn ? undefined : null;
  const version = seen?.templateId === templateId ? seen.templateVersion : null;
  if (isOwn && version === visit.templateVersion) return undefined;
  const revision = await revisionOf(trx, visit, templateId, { version, at });
  return revision ?? (isOwn && !Number.isInteger(version) ? undefined : setup.template(templateId));
}

/** Items of any version of the visit's templates, for a tick that its frozen checklist has no place for. */
async function otherItems(trx, setup, visit) {
  const templates = [];
  for (const id of [visit.templateId, ...visit.internal.formerTemplates.map((former) => former.id)].filter(Boolean)) {
    const rows = await revisionsSince(trx, id, visit.internal.createdIn).orderBy('replacedIn', 'desc').execute();
    templates.push(await setup.template(id), ...rows.map(({ body }) => JSON.parse(body)));
  }
  return templates.flatMap(({ items }) => items.map(blankItem));
}

/** The site as a phone had it. Undefined when that is the visit's own copy. */
async function siteOnPhone(trx, setup, visit, { seen, at }) {
  // A site that the phone made itself has no version yet, and whatever default radius the phone last heard of.
  if (seen?.siteId && !Number.isInteger(seen.siteVersion)) {
    const made = (await revisionOf(trx, visit, visit.siteId, { version: 0 })) ?? (await setup.site(visit.siteId));
    if (!made.clientId) return { ...made, radiusM: RADIUS_M.max };
  }
  const revision = await revisionOf(trx, visit, visit.siteId, { version: seen?.siteVersion, at });
  // A phone can also be ahead of the site that a colleague's check-in froze.
  return revision ?? (seen?.siteVersion > visit.site.version ? setup.site(visit.siteId) : undefined);
}

/** The `known` that the merge takes: as much of what the phone had as bears on this action. */
export async function knownToPhone(trx, setup, visit, { kind, work }, { user, seen }) {
  const at = attendanceOf(visit, user.id)?.checkIn?.at ?? work.at;
  const known = {};
  if (kind === 'checkIn' || kind === 'checkOut') known.site = await siteOnPhone(trx, setup, visit, { seen, at });
  if (kind === 'tick' || kind === 'checkOut') {
    const template = await templateOnPhone(trx, setup, visit, { seen, at });
    if (template !== undefined) known.checklist = template?.items.map(blankItem) ?? [];
  }
  if (kind === 'tick' && !visit.checklist.some(({ itemId }) => itemId === work.itemId)) {
    known.otherItems = await otherItems(trx, setup, visit);
  }
  return known;
}
