import { folderOf } from '../storage/queue.js';
import { bodyOf, isUnsent } from './items.js';
import { judgeFailure } from './retries.js';

const PHOTO_FIELDS = [
  ...['phase', 'takenAt', 'sha256', 'itemId', 'caption', 'pairedWith', 'source', 'stamped'],
  ...['lat', 'lng', 'accuracyM', 'fixAgeS', 'mocked'],
];

const localFailure = (code) => Object.assign(new Error(code), { code, local: true });

/**
 * Sends one run of items, and takes it off the queue once the server's answer names it. The answer is stored before
 * the items go, so a kill in between only sends them again.
 */
export function createCourier({ api, queue, copies, setup, heldNotice, files, filePart, sha256 }) {
  const finish = ({ id }) => queue.advance(id, () => null);
  const wasStored = (storing) =>
    storing.then(
      () => true,
      () => false,
    );

  async function markSent(item, { held }) {
    if (held) await wasStored(heldNotice.add(item.siteName));
    await queue.advance(item.id, (stored) => ({ ...stored, status: 'sent', held }));
  }

  /** A full phone does not wait for the report before it gives up the photos that the server has. */
  async function clearSentPhotos() {
    for (const item of queue.all().filter((each) => each.kind === 'photo' && !isUnsent(each) && !each.held)) {
      await files.remove(folderOf(item.id));
      await finish(item);
    }
  }

  async function uploadPhoto({ id, visitId, payload }, transfer) {
    const fields = { id, ...Object.fromEntries(PHOTO_FIELDS.map((name) => [name, payload[name]])) };
    try {
      return await api.sendPhoto(visitId, fields, await filePart(files, payload.path, 'image/jpeg'), transfer);
    } catch (failure) {
      if (failure.code !== 'checksum_mismatch') throw failure;
      const damagedHere = (await sha256(await files.bytes(payload.path))) !== fields.sha256;
      throw damagedHere ? localFailure('file_damaged') : failure;
    }
  }

  // A full phone may have cleared a sent photo without being able to write that down.
  const findSentPhoto = ({ id }) =>
    api.photo(id).catch((failure) => {
      throw judgeFailure(failure) === 'refused' ? localFailure('file_missing') : failure;
    });

  /** Gives nothing when there is no PDF that the server will take. */
  async function uploadReport({ visitId, payload: { evidenceHash, path } }, transfer) {
    if (!path || !(await files.exists(path))) return undefined;
    const pdf = await filePart(files, path, 'application/pdf');
    return api.sendReport(visitId, { evidenceHash }, pdf, transfer).catch((failure) => {
      if (judgeFailure(failure) !== 'refused') throw failure;
    });
  }

  async function visitWrite(items, transfer) {
    const askedAt = copies.moment();
    const answer = await api.putVisit(items[0].visitId, bodyOf(items), transfer);
    // Until the copy holds them, the screens need the items themselves.
    const isInCopy = !answer.held && (await wasStored(copies.keep(answer, { origin: 'single', askedAt })));
    for (const item of items) await (isInCopy ? finish(item) : markSent(item, answer));
  }

  const byKind = {
    async site([item], transfer) {
      const answer = await api.addSite(item.payload, transfer);
      // Failing this, the next sync brings it.
      if (!answer.held) await wasStored(setup.addSite(answer));
      await finish(item);
    },

    async photo([item], transfer) {
      // Android reports a missing file as a network error, which would be tried for ever.
      const answer = await ((await files.exists(item.payload.path))
        ? uploadPhoto(item, transfer)
        : findSentPhoto(item));
      await markSent(item, answer);
      if (queue.isUnsaved(item.id)) await clearSentPhotos();
    },

    async photoEdit([item], transfer) {
      const answer = await api.editPhoto(item.payload.photoId, item.payload.changes, transfer);
      await markSent(item, answer);
    },

    async report([item], transfer) {
      if (!(await uploadReport(item, transfer))) await api.askForReport(item.visitId, transfer);
      await finish(item);
    },
  };

  return (items, transfer) => (byKind[items[0].kind] ?? visitWrite)(items, transfer);
}
