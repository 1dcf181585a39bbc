import { anyNewSite } from '@proof/domain/schemas/site';
import { validate } from '@proof/domain/schemas/validate';
import { itemPhotoIds } from '@proof/domain/visit/checkOutGate';
import { quickVisit } from '@proof/domain/visit/newVisit';
import { WorkRefusal } from '@proof/domain/visit/refusal';
import { standingOn, visitInProgress } from '@proof/domain/visit/standing';
import { listPhotos } from '@proof/domain/visit/visitPhotos';

export function recordTick({ record }, visit, { itemId, ...changes }) {
  const item = visit.checklist.find((each) => each.itemId === itemId);
  if (!item) throw new WorkRefusal('unknown_item');
  const { done = item.done, note, photoIds = itemPhotoIds(visit, item) } = changes;
  const noteOnly = (note !== undefined && changes.done === undefined) || undefined;
  return record(visit, 'checklist', (at) => ({ checklist: [{ itemId, done, note, noteOnly, photoIds, at }] }));
}

/** Arriving, ticking and leaving. Each resolves once it is saved on the device. */
export function visitActions({ recorder, queue, copies, setup, view, user, company, clock, newId, source }) {
  const { current, enqueue, inTurn, onSite, record } = recorder;

  function checkIn(visit, fix, extra) {
    if (visitInProgress(view.visits(), user.id)) throw new WorkRefusal('visit_in_progress');
    return record(visit, 'checkIn', (at) => ({ ...extra, checkIn: { ...fix, at, source } }));
  }

  return {
    checkIn: inTurn(async (visitId, fix) => {
      const visit = current(visitId);
      const standing = standingOn(visit, { userId: user.id, now: clock.now() });
      if (standing === 'on_site') return;
      if (standing !== 'can_check_in') throw new WorkRefusal('visit_closed');
      await checkIn(visit, fix);
    }),

    tick: inTurn(async (visitId, tick) => {
      await recordTick(recorder, onSite(visitId), tick);
    }),

    checkOut: inTurn(async (visitId, fix) => {
      const visit = onSite(visitId);
      const reportFrom = source === 'phone' ? 'device' : 'server';
      await record(visit, 'checkOut', (at) => ({
        checkOut: { ...fix, at, source, photos: listPhotos(visit), reportFrom },
      }));
      // The check-out is saved by now. If this is not, the server builds the report.
      if (reportFrom === 'device')
        await enqueue(visit, { kind: 'report', status: 'draft', payload: {} }).catch(() => {});
    }),

    endUnfinished: inTurn(async (visitId, reason) => {
      await record(onSite(visitId), 'unfinished', (at) => ({ unfinished: { at, reason } }));
    }),

    addSiteHere: inTurn(async ({ name, lat, lng }) => {
      const { value: site, problems } = validate(anyNewSite, { id: newId(), name, lat, lng });
      if (problems) throw new WorkRefusal('invalid', { problems });
      await queue.add({ id: site.id, kind: 'site', siteName: site.name, payload: site }, clock.now());
      return { ...site, address: '' };
    }),

    startQuickVisit: inTurn(async ({ siteId, templateId, fix }) => {
      await setup.load();
      const site = view.sites().find(({ id }) => id === siteId);
      const template = view.templates()?.find(({ id }) => id === templateId);
      if (!site || (templateId && !template)) throw new WorkRefusal('not_found');
      const visit = quickVisit({ id: newId(), site, template, user, company: company(), now: clock.now() });
      await copies.update(visit.id, () => ({ visit, origin: 'local' }));
      await checkIn(visit, fix, { adHoc: true, siteId, templateId: template?.id });
      return visit.id;
    }),
  };
}
