import { hash, randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const sha256Of = (content) => hash('sha256', content);

/**
 * A JPEG like no other, of soft random colours. `cell` is the size of its detail in pixels, so a smaller one makes a
 * heavier file. Other options go to the encoder.
 */
export function makeJpeg({ width = 320, height = 240, cell = 40, ...encoding } = {}) {
  const raw = { width: Math.ceil(width / cell), height: Math.ceil(height / cell), channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * 3), { raw })
    .resize(width, height, { fit: 'fill' })
    .jpeg({ quality: 80, ...encoding })
    .toBuffer();
}

export function formWith(fields, bytes, type = 'image/jpeg') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, String(value));
  if (bytes) form.append('file', new Blob([bytes], { type }), 'upload');
  return form;
}

/** The form of an upload. Left out, `bytes` is a fresh picture, `phase` is before, and `takenAt` is now. */
export async function photoForm({ bytes, ...fields } = {}) {
  const file = bytes ?? (await makeJpeg());
  const usual = { id: randomUUID(), phase: 'before', takenAt: new Date().toISOString(), sha256: sha256Of(file) };
  return formWith({ ...usual, ...fields }, file);
}

/** Uploads a photo and gives its record. Throws unless the server takes it. */
export const uploadPhoto = async (person, visitId, fields) =>
  person.post(`/visits/${visitId}/photos`, await photoForm(fields));
