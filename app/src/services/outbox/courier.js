import { bodyOf } from './items.js';

const PHOTO_FIELDS = [
  ...['phase', 'takenAt', 'sha256', 'itemId', 'caption', 'pairedWith', 'source', 'stamped'],
  ...['lat', 'lng', 'accuracyM', 'fixAgeS', 'mocked'],
];

const localFailure = (code) => Object.assign(new Error(code), { code, local: true });

/**
 * Sends one run of items, and takes it off the queue once the server's answer names it. The answer is stored before
 * the items go, so a kill in between only sends them again.
 */
export function createCourier({ api, queue, copies, setup, files, filePart, sha256 }) {
  // Android reports a missing file as a network error, which would be tried for ever.
  async function partOf({ payload }, type) {
    if (!(await files.exists(payload.path))) throw localFailure('file_missing');
    return filePart(files, payload.path, type);
  }

  const markSent = (item, { held }) => queue.update(item.id, (stored) => ({ ...stored, status: 'sent', held }));

  async function visitWrite(items, transfer) {
    const askedAt = copies.moment();
    const answer = await api.putVisit(items[0].visitId, bodyOf(items), transfer);
    if (!answer.held) await copies.keep(answer, { origin: 'single', askedAt });
    for (const item of items) await (answer.held ? markSent(item, answer) : queue.remove(item.id));
    return answer;
  }

  const byKind = {
    async site([item], transfer) {
      const answer = await api.addSite(item.payload, transfer);
      if (!answer.held) await setup.addSite(answer);
      await queue.remove(item.id);
      return answer;
    },

    async photo([item], transfer) {
      const fields = { id: item.id, ...Object.fromEntries(PHOTO_FIELDS.map((name) => [name, item.payload[name]])) };
      try {
        const answer = await api.sendPhoto(item.visitId, fields, await partOf(item, 'image/jpeg'), transfer);
        await markSent(item, answer);
        return answer;
      } catch (failure) {
        if (failure.code !== 'checksum_mismatch') throw failure;
        const damagedHere = (await sha256(await files.bytes(item.payload.path))) !== fields.sha256;
        throw damagedHere ? localFailure('file_damaged') : failure;
      }
    },

    async photoEdit([item], transfer) {
      const answer = await api.editPhoto(item.payload.photoId, item.payload.changes, transfer);
      await markSent(item, answer);
      return answer;
    },

    async report([item], transfer) {
      const { evidenceHash, path } = item.payload;
      // The server builds a report that never comes, so a lost PDF is no failure.
      const answer = (await files.exists(path))
        ? await api.sendReport(item.visitId, { evidenceHash }, await partOf(item, 'application/pdf'), transfer)
        : {};
      await queue.remove(item.id);
      return answer;
    },
  };

  return (items, transfer) => (byKind[items[0].kind] ?? visitWrite)(items, transfer);
}
