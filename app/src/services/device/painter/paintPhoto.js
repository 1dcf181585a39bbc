import { SaveFormat } from 'expo-image-manipulator';
import pTimeout from 'p-timeout';
import { fitWithin, PHOTO_EDGE, PHOTO_QUALITY, THUMBNAIL_EDGE, THUMBNAIL_QUALITY } from '@proof/domain/photo/photoSize';
import { checkDrawing } from './checkDrawing';
import { inDarkroom } from './darkroom';

const DRAW_TIMEOUT_MS = 20_000;

async function drawStamp({ picture, layout, easel }, darkroom) {
  const { uri } = await picture.saveAsync({ format: SaveFormat.PNG });
  darkroom.discardLater(uri);
  const capture = await pTimeout(easel.draw(uri, layout), { milliseconds: DRAW_TIMEOUT_MS }).finally(easel.clear);
  const captured = await darkroom.open(darkroom.discardLater(capture));

  // Rounding points to pixels can add one row or column. Any other size means that the view was scaled.
  const { width, height } = layout;
  if (![captured.width - width, captured.height - height].every((extra) => extra === 0 || extra === 1)) {
    throw new Error(`The stamp was drawn at ${captured.width} × ${captured.height}`);
  }
  const drawing = await darkroom.crop(captured, { left: 0, top: 0, width, height });
  darkroom.release(captured);
  await checkDrawing({ picture, drawing, layout }, darkroom);
  return drawing;
}

/**
 * Makes the upright, resized photo and its thumbnail from the file at `path`, stamped if `layoutFor(size)`
 * is given. Resolves with `{photo, thumbnail, width, height}`, the first two for `files.keep`.
 */
export const paintPhoto = ({ files, path, layoutFor, easel }) =>
  inDarkroom(async (darkroom) => {
    const original = await darkroom.open(await files.uri(path));
    const size = fitWithin(original, PHOTO_EDGE);
    const picture = await darkroom.shrink(original, size);
    darkroom.release(original);

    const photo = layoutFor ? await drawStamp({ picture, layout: layoutFor(size), easel }, darkroom) : picture;
    const thumbnail = await darkroom.shrink(photo, fitWithin(size, THUMBNAIL_EDGE));
    const encode = async (image, compress) => (await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
    return {
      photo: await encode(photo, PHOTO_QUALITY),
      thumbnail: await encode(thumbnail, THUMBNAIL_QUALITY),
      ...size,
    };
  });
