import { fitWithin, PHOTO_EDGE, PHOTO_QUALITY, THUMBNAIL_EDGE, THUMBNAIL_QUALITY } from '@proof/domain/photo/photoSize';
import { encodeJpeg, withCanvasOf } from '../canvas.web';

function drawStamp(context, { band, ink, lines }) {
  context.fillStyle = band.colour;
  context.fillRect(band.left, band.top, band.width, band.height);
  context.fillStyle = ink;
  context.textBaseline = 'middle';
  for (const { text, left, top, width, height, fontSize, bold } of lines) {
    context.font = `${bold ? 'bold' : 'normal'} ${fontSize}px Roboto, Helvetica, Arial, sans-serif`;
    context.fillText(text, left, top + height / 2, width);
  }
}

export async function paintPhoto({ files, path, layoutFor }) {
  const original = await createImageBitmap(await files.blob(path));
  const size = fitWithin(original, PHOTO_EDGE);
  return withCanvasOf(original, size, async (canvas, context) => {
    original.close();
    if (layoutFor) drawStamp(context, layoutFor(size));
    const photo = await encodeJpeg(canvas, PHOTO_QUALITY);
    const thumbnail = await withCanvasOf(canvas, fitWithin(size, THUMBNAIL_EDGE), (small) =>
      encodeJpeg(small, THUMBNAIL_QUALITY),
    );
    return { photo, thumbnail, ...size };
  });
}
