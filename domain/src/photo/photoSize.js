export const PHOTO_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;
export const THUMBNAIL_EDGE = 480;
export const THUMBNAIL_QUALITY = 0.7;

/** The size at which the long edge is `edge`. A smaller picture is not enlarged. */
export function fitWithin({ width, height }, edge) {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
