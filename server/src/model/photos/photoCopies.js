import { PHOTO_EDGE, PHOTO_QUALITY, THUMBNAIL_EDGE, THUMBNAIL_QUALITY, fitWithin } from '@proof/domain/photo/photoSize';
import { stampLayout } from '@proof/domain/stamp/stampLayout';
import { drawCopy } from '../../external/images/drawCopy.js';

export const COPY_KINDS = {
  small: { edge: 340, quality: 0.6 },
  thumbnail: { edge: THUMBNAIL_EDGE, quality: THUMBNAIL_QUALITY },
  print: { edge: 2 * THUMBNAIL_EDGE, quality: THUMBNAIL_QUALITY },
  display: { edge: PHOTO_EDGE, quality: PHOTO_QUALITY },
};

/** An upright, stamped copy of a photo: a `thumbnail`, a `display` for the full screen, or `small` or `print`. */
export function drawPhotoCopy({ media }, { kind, photo, site, language }) {
  const { edge, quality } = COPY_KINDS[kind];
  const size = fitWithin(photo, edge);
  const stamp = photo.stamped ? null : stampLayout({ photo, site, language, ...size });
  return drawCopy(() => media.read(photo.storagePath), { ...size, quality, stamp });
}

async function drawAndKeep(deps, key, request) {
  const copy = await drawPhotoCopy(deps, request);
  // A full disk is no reason to withhold a copy that can be made again.
  await deps.media.put(key, copy).catch((err) => deps.log.warn({ err, key }, 'A copy of a photo could not be kept'));
  return copy;
}

/** A copy for a screen. It is made when first asked for, so that uploads never wait for one, and then kept. */
export function photoCopy(deps, request) {
  const { kind, photo } = request;
  if (kind === 'display' && photo.stamped) return deps.media.read(photo.storagePath);
  const key = photo.storagePath.replace(/^photos\//, 'copies/').replace(/\.jpg$/, `-${kind}.jpg`);
  return deps.media.read(key).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return drawAndKeep(deps, key, request);
  });
}
