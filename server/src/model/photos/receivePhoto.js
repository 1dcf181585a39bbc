import { randomBytes, randomUUID } from 'node:crypto';
import { distanceM, hasPosition } from '@proof/domain/geo/distance';
import { acceptsWorkAt } from '@proof/domain/visit/standing';
import { awaitedPhotoIds } from '@proof/domain/visit/visitPhotos';
import { invalid, isRefusal, refusal } from '../../errors.js';
import { inspectJpeg } from '../../external/images/inspectJpeg.js';
import { advanceReport, wakeReports } from '../reports/followVisit.js';
import { visitForWork } from '../visits/findVisit.js';
import { heardFrom } from '../visits/heardFrom.js';
import { holdPhoto } from '../visits/heldWork.js';
import { saveVisit } from '../visits/store.js';
import { joinVisit } from './joinVisit.js';
import { insertPhoto, photoRow, requireRoomFor, sameShotRow } from './photoRows.js';

export const MOST_PHOTO_BYTES = 20 * 1024 * 1024;

const OPTIONAL_FACTS = ['lat', 'lng', 'accuracyM', 'fixAgeS', 'itemId', 'pairedWith', 'caption', 'source'];

async function wholeJpeg(upload, claimedSha256) {
  const { fault, max, ...file } = await inspectJpeg(upload);
  if (claimedSha256 && claimedSha256 !== file.sha256) throw refusal('checksum_mismatch');
  if (fault === 'too_many_pixels') throw refusal('too_large', { problems: { file: { code: fault, max } } });
  if (fault) throw invalid({ file: { code: fault } });
  return file;
}

function describe({ actor, visitId, fields, file, now }) {
  const id = fields.id ?? randomUUID();
  // Each attempt has a name of its own, so one that is turned away can remove its file without harming another's.
  const fileName = `${id}-${randomBytes(4).toString('hex')}.jpg`;
  return {
    id,
    visitId,
    phase: fields.phase,
    takenAt: fields.takenAt,
    ...Object.fromEntries(OPTIONAL_FACTS.map((name) => [name, fields[name] ?? null])),
    mocked: fields.mocked ?? null,
    stamped: fields.stamped ?? true,
    width: file.width,
    height: file.height,
    storagePath: `photos/${actor.companyId}/${now.slice(0, 7)}/${fileName}`,
    sha256: file.sha256,
    receivedAt: now,
    takenBy: actor.userId,
    takenByName: actor.name,
    hidden: false,
    uploadState: 'uploaded',
  };
}

const receipt = ({ id, sha256 }) => ({ id, sha256, held: true });

function answerRepeat(known, photo, { visit, holdCause }) {
  const isSame = ['visitId', 'takenBy', 'sha256'].every((field) => known[field] === photo[field]);
  if (!isSame) throw refusal('id_taken', { message: 'Another photo is already stored under that id' });
  return known.held || holdCause ? receipt(known) : visit.photos.find(({ id }) => id === known.id);
}

async function record(deps, trx, seq, { actor, facts, hasOwnId, deviceTime }) {
  const now = deps.clock.now();
  const { visit, holdCause } = await visitForWork(trx, actor, facts.visitId, now);
  const known = await (hasOwnId ? photoRow(trx, facts.id) : sameShotRow(trx, facts));
  if (known) return { answer: answerRepeat(known, facts, { visit, holdCause }) };

  // A photo that a check-out listed counts whatever its time, since the phone's clock may have changed.
  const isExcused = Boolean(holdCause) || awaitedPhotoIds(visit).includes(facts.id);
  if (!isExcused && !acceptsWorkAt(visit, actor.userId, facts.takenAt)) throw refusal('visit_closed');
  await requireRoomFor(trx, facts, { isExcused });

  const photo = { ...facts, distanceM: hasPosition(facts) ? Math.round(distanceM(facts, visit.site)) : null };
  await insertPhoto(trx, actor.companyId, photo, { held: Boolean(holdCause) });
  if (holdCause) {
    const holding = await holdPhoto(deps, trx, seq, visit, { caller: actor, cause: holdCause, photo });
    // Being held, it may no longer be one that a colleague's report waits for.
    const saved = await saveVisit(deps, trx, seq, holding, await advanceReport(deps, trx, holding));
    return { answer: receipt(photo), isNew: true, visit: saved };
  }
  const heard = heardFrom(await joinVisit(trx, visit, photo), {
    userId: actor.userId,
    at: photo.takenAt,
    deviceTime,
    now,
  });
  const saved = await saveVisit(deps, trx, seq, visit, await advanceReport(deps, trx, heard));
  return { answer: photo, isNew: true, visit: saved };
}

/** Stores an upload, and resolves once both the file and its row are on disk. Gives the photo, or a receipt. */
export async function receivePhoto(deps, { actor, visitId, fields, bytes, deviceTime }) {
  const file = await wholeJpeg(bytes, fields.sha256);
  const facts = describe({ actor, visitId, fields, file, now: deps.clock.now().toISOString() });
  await deps.media.put(facts.storagePath, bytes);

  const upload = { actor, facts, hasOwnId: Boolean(fields.id), deviceTime };
  const { answer, isNew, visit } = await deps.db
    .writeCompany(actor.companyId, (trx, seq) => record(deps, trx, seq, upload))
    .catch(async (error) => {
      // After any other failure the row may have been committed all the same, so the file stays.
      if (isRefusal(error)) await deps.media.remove(facts.storagePath);
      throw error;
    });
  if (!isNew) await deps.media.remove(facts.storagePath);
  if (visit) wakeReports(deps, visit);
  return answer;
}
