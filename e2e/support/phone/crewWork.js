// What a crew member and the app's photo and report workshops do, on anything with `work`, `workspace` and `disk`.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { sha256Of } from '../../../server/test/support/jpeg.js';
import { PLAZA } from '../../../server/test/support/records.js';

export const AT_THE_SITE = { ...PLAZA, accuracyM: 12 };

const TINY = await sharp({ create: { width: 32, height: 24, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

/** The same picture under other bytes, by way of a JPEG comment. */
export function uniqueJpeg(picture = TINY) {
  const comment = Buffer.from(randomUUID());
  return Buffer.concat([
    picture.subarray(0, 2),
    Buffer.from([0xff, 0xfe, 0, comment.length + 2]),
    comment,
    picture.subarray(2),
  ]);
}

function inCache({ disk }, bytes) {
  const uri = `cache/${randomUUID()}`;
  disk.files.set(uri, bytes);
  return uri;
}

export function pressShutter(phone, visitId, facts, bytes = uniqueJpeg()) {
  const takenAt = new Date(phone.now()).toISOString();
  return phone.work.addPhoto(visitId, { phase: 'during', takenAt, ...AT_THE_SITE, ...facts }, inCache(phone, bytes));
}

/** Stamping is left out, so the finished photo has the bytes of the original. */
export async function finishDrafts(phone) {
  const { files, fieldWork } = phone.workspace;
  for (const { id, folder, payload } of fieldWork.drafts('photo')) {
    const bytes = await files.bytes(payload.path);
    const path = `${folder}/photo.jpg`;
    await files.keep(inCache(phone, bytes), path);
    await fieldWork.finishPhoto(id, { path, thumbnailPath: path, sha256: sha256Of(bytes), stamped: true });
  }
  for (const { id, folder } of fieldWork.drafts('report')) {
    const path = `${folder}/report.pdf`;
    await files.keep(inCache(phone, PDF), path);
    await fieldWork.finishReport(id, { path });
  }
}

export async function shoot(phone, visitId, facts, bytes) {
  const id = await pressShutter(phone, visitId, facts, bytes);
  await finishDrafts(phone);
  return id;
}

/** Ticks what is required, takes a before and an after, and checks out. Gives the photos' ids. */
export async function finishVisit(phone, visitId) {
  const photoIds = [await shoot(phone, visitId, { phase: 'before' })];
  for (const { itemId, required, done, needsPhoto } of phone.work.visit(visitId).checklist) {
    if (!required || done) continue;
    if (needsPhoto) photoIds.push(await shoot(phone, visitId, { itemId }));
    await phone.work.tick(visitId, { itemId, done: true });
  }
  photoIds.push(await shoot(phone, visitId, { phase: 'after' }));
  await phone.work.checkOut(visitId, AT_THE_SITE);
  await finishDrafts(phone);
  return photoIds;
}

export async function wholeVisit(phone, visitId, fix = AT_THE_SITE) {
  await phone.work.checkIn(visitId, fix);
  return finishVisit(phone, visitId);
}
