import english from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker } from 'tesseract.js';

/** The text along the bottom of a photo, read from its pixels. */
export async function readStamp(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const top = Math.round(height * 0.7);
  const lettersOnly = await sharp(jpeg)
    .extract({ left: 0, top, width, height: height - top })
    .threshold(170)
    .png()
    .toBuffer();
  const worker = await createWorker(english.code, undefined, { langPath: english.langPath, cacheMethod: 'none' });
  try {
    const { data } = await worker.recognize(await sharp(lettersOnly).negate().toBuffer());
    return data.text;
  } finally {
    await worker.terminate();
  }
}
