/** Hands a canvas of this size, with `picture` drawn over all of it, to `paint`, and frees its memory afterwards. */
export async function withCanvasOf(picture, { width, height }, paint) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false });
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  try {
    return await paint(canvas, context);
  } finally {
    canvas.width = 0;
  }
}

export const encodeJpeg = (canvas, quality) => canvas.convertToBlob({ type: 'image/jpeg', quality });
