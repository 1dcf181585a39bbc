import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { northOf } from '../../domain/test/support/northOf.js';
import { uploadPhoto as sendPhoto } from '../../server/test/support/jpeg.js';
import { drawScene } from './scene.js';

// The server flags bytes that it has seen on another visit, so no two pictures are alike.
const newPicture = () =>
  sharp(drawScene(), { density: 36 })
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .modulate({ hue: randomInt(20) })
    .jpeg()
    .toBuffer();

/** A crew member's work, sent straight to the API, for tests of what other people then see. */
export function fieldSteps(server) {
  const timeOf = (at) => new Date(at ?? server.clock.now()).toISOString();

  const checkIn = (person, visit, { metresAway = 40, reason, at } = {}) =>
    person.put(`/visits/${visit.id}`, {
      checkIn: { ...northOf(visit.site, metresAway), at: timeOf(at), reason, source: 'phone' },
    });

  const uploadPhoto = async (person, visit, { at, ...fields }) =>
    sendPhoto(person, visit.id, {
      takenAt: timeOf(at),
      ...northOf(visit.site, 10),
      bytes: await newPicture(),
      ...fields,
    });

  /** Ticks the required items and checks out with `photos` listed, of which only `uploaded` have been sent. */
  async function checkOut(person, visit, { photos = 2, uploaded = photos, note, at } = {}) {
    const listed = Array.from({ length: photos }, (_, n) => ({ id: randomUUID(), phase: n % 2 ? 'after' : 'before' }));
    for (const photo of listed.slice(0, uploaded)) await uploadPhoto(person, visit, { ...photo, at });
    const required = visit.checklist.filter((item) => item.required);
    return person.put(`/visits/${visit.id}`, {
      checklist: required.map(({ itemId }) => ({ itemId, done: true, at: timeOf(at), note })),
      checkOut: { ...northOf(visit.site, 25), at: timeOf(at), photos: listed, reportFrom: 'server', source: 'phone' },
    });
  }

  async function complete(person, visit, { minutes = 0, at, metresAway, reason, ...leaving } = {}) {
    const arrival = new Date(timeOf(at));
    await checkIn(person, visit, { metresAway, reason, at: arrival });
    return checkOut(person, visit, { ...leaving, at: arrival.getTime() + minutes * 60_000 });
  }

  return { checkIn, uploadPhoto, checkOut, complete };
}
