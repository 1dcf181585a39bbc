import { sharp, whenFree } from './sharp.js';

const EDGE = 512;
const MOST_PIXELS = 25e6;
const FORMATS = ['png', 'jpeg', 'webp'];

/** An uploaded logo as a small upright PNG, or null if it is no PNG, JPEG or WebP picture. */
export const normaliseLogo = (bytes) =>
  whenFree(async () => {
    const picture = sharp(bytes, { limitInputPixels: MOST_PIXELS, autoOrient: true });
    if (!FORMATS.includes((await picture.metadata()).format)) return null;
    return picture.resize(EDGE, EDGE, { fit: 'inside', withoutEnlargement: true }).png().toBuffer();
  }).catch(() => null);
