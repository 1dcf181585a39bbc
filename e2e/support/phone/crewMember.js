import assert from 'node:assert/strict';
import { itemPhotoIds, missingForCheckOut } from '@proof/domain/visit/checkOutGate';
import { attendanceOf, standingOn } from '@proof/domain/visit/standing';
import { sha256Of } from '../../../server/test/support/jpeg.js';
import { AT_THE_SITE, finishDrafts, pressShutter, uniqueJpeg } from './crewWork.js';
import { Killed } from './simulatedPhone.js';

/**
 * Someone working on a simulated phone, who notes in `ledger` whatever the app told them was saved. An action that a
 * kill interrupted may or may not have happened: after the restart they look, and from then on it counts as saved.
 */
export function crewMember(phone, { siteId, templateId, ownItems }) {
  const userId = phone.person.id;
  const ledger = new Map();
  const standing = (visit) => standingOn(visit, { userId, now: phone.now() });
  const current = () => phone.work.visits().find((visit) => ledger.has(visit.id) && standing(visit) === 'on_site');
  const ownPhotos = (visit) => visit.photos.filter(({ takenBy }) => takenBy === userId);
  const pickFrom = (list, pick) => list[pick % list.length];
  const isShared = (visit) => visit.crewIds.length > 1;

  /** This person's own part of a visit, in a form that can be compared between the phone and the server. */
  function workOn(visit) {
    const { checkIn, checkOut, unfinished } = attendanceOf(visit, userId) ?? {};
    const items = visit.checklist.filter((_, index) => !isShared(visit) || ownItems.includes(index));
    const photos = ownPhotos(visit).filter(({ hidden }) => !hidden);
    return {
      times: [checkIn?.at, checkOut?.at, unfinished?.at],
      ticks: items.map(({ label, done, note }) => [label, done, note]),
      photos: photos.map(({ id, phase, takenAt, caption }) => [id, phase, takenAt, caption ?? null]).sort(),
    };
  }

  const hashes = new Set();
  async function shutter(visit, facts) {
    const bytes = uniqueJpeg();
    hashes.add(sha256Of(bytes));
    const id = await pressShutter(phone, visit.id, facts, bytes);
    assert.ok(phone.work.visit(visit.id).photos.some((photo) => photo.id === id));
  }

  const onSite = {
    photo: (visit, pick) => shutter(visit, { phase: pickFrom(['before', 'during', 'after'], pick) }),
    // Colleagues keep to their own items and never untick, so that each item has one right answer.
    async tick(visit, pick) {
      const item = visit.checklist[isShared(visit) ? pickFrom(ownItems, pick) : pick % visit.checklist.length];
      if (!item || (isShared(visit) && item.done)) return;
      if (item.needsPhoto && !itemPhotoIds(visit, item).length) await shutter(visit, { itemId: item.itemId });
      else
        await phone.work.tick(visit.id, {
          itemId: item.itemId,
          done: !item.done,
          note: pick % 2 ? `Note ${pick}` : undefined,
        });
    },
    async caption(visit, pick) {
      const photo = pickFrom(ownPhotos(visit), pick);
      if (photo) await phone.work.captionPhoto(visit.id, photo.id, `Caption ${pick}`);
    },
    async discard(visit, pick) {
      const photo = pickFrom(ownPhotos(visit), pick);
      if (photo) await phone.work.discardPhoto(visit.id, photo.id);
    },
    giveUp: (visit) => phone.work.endUnfinished(visit.id, 'The gate was locked'),
    async towardsCheckOut(visit) {
      const [missing] = missingForCheckOut(visit);
      if (!missing) return phone.work.checkOut(visit.id, AT_THE_SITE);
      if (missing.code === 'item') return phone.work.tick(visit.id, { itemId: missing.itemId, done: true });
      return shutter(visit, missing.itemId ? { itemId: missing.itemId } : { phase: missing.code.split('_')[0] });
    },
  };

  async function arrive(plannedIds, pick) {
    const planned = plannedIds.map(phone.work.visit).filter((visit) => visit && standing(visit) === 'can_check_in');
    if (planned.length && pick % 4) return phone.work.checkIn(pickFrom(planned, pick).id, AT_THE_SITE);
    const site = pick % 3 ? { id: siteId } : await phone.work.addSiteHere({ name: `Yard ${pick}`, ...AT_THE_SITE });
    return phone.work.startQuickVisit({ siteId: site.id, templateId, fix: AT_THE_SITE });
  }

  /** Nothing that was saved has changed on the phone, whatever the network and the restarts did. */
  function assertStillShown(exceptId) {
    for (const [id, work] of ledger) {
      if (id !== exceptId) assert.deepEqual(workOn(phone.work.visit(id)), work, 'Saved work changed on the phone');
    }
  }

  async function attempt(action, visitId) {
    if (phone.isDead()) await phone.restart();
    assertStillShown();
    const before = visitId && workOn(phone.work.visit(visitId));
    const wasKilled = await action().then(
      () => false,
      (error) => (error instanceof Killed ? true : Promise.reject(error)),
    );
    if (phone.isDead()) await phone.restart();
    assertStillShown(visitId);
    for (const visit of phone.work.visits().filter(({ id }) => id === visitId || !ledger.has(id))) {
      if (attendanceOf(visit, userId) && !known.has(visit.id)) ledger.set(visit.id, workOn(visit));
    }
    // An action changes one photo at most, so a kill cannot cost an earlier one.
    if (wasKilled && before) assert.ok(ledger.get(visitId).photos.length >= before.photos.length - 1);
  }

  // Visits of earlier runs that are still on the phone.
  const known = new Set(phone.work.visits().flatMap((visit) => (attendanceOf(visit, userId) ? visit.id : [])));

  return {
    phone,
    ledger,
    hashes,
    workOn,
    isOnSite: () => Boolean(current()),
    develop: () => attempt(() => finishDrafts(phone)),

    act(name, pick, plannedIds) {
      const visitId = current()?.id;
      return attempt(
        async () => (visitId ? onSite[name](phone.work.visit(visitId), pick) : arrive(plannedIds, pick)),
        visitId,
      );
    },
  };
}
