import { fitWithin, PHOTO_EDGE, PHOTO_QUALITY, THUMBNAIL_EDGE, THUMBNAIL_QUALITY } from '@proof/domain/photo/photoSize';
import { createPhotoWorker } from './photoWorker.web';

const worker = createPhotoWorker();

export async function paintPhoto({ files, path, layoutFor }) {
  const picture = await createImageBitmap(await files.blob(path));
  const size = fitWithin(picture, PHOTO_EDGE);
  const [photo, thumbnail] = await worker.paintJpegs({
    picture,
    stamp: layoutFor?.(size),
    outputs: [
      { ...size, quality: PHOTO_QUALITY },
      { ...fitWithin(size, THUMBNAIL_EDGE), quality: THUMBNAIL_QUALITY },
    ],
  });
  return { photo, thumbnail, ...size };
}
