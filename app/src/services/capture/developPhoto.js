import { stampLayout } from '@proof/domain/stamp/stampLayout';
import { paintPhoto } from '../device/painter/paintPhoto';
import { sha256OfBytes } from '../device/sha256';
import { gapBetweenShots } from './shutterFirst';

const STAMP_TRIES = 2;
const RESIZE_TRIES = 2;

async function paintAndKeep({ folder, payload }, { files, easel, stamped }) {
  const layoutFor = stamped ? (size) => stampLayout({ ...payload.stamp, photo: payload, ...size }) : null;
  const { photo, thumbnail, width, height } = await paintPhoto({
    files,
    path: payload.path,
    layoutFor,
    easel,
  });
  const kept = { path: `${folder}/photo.jpg`, thumbnailPath: `${folder}/thumbnail.jpg` };
  await files.keep(photo, kept.path);
  await files.keep(thumbnail, kept.thumbnailPath);
  return { ...kept, width, height };
}

/**
 * One try at turning a draft into a photo that can be sent. Each try is counted on disk before it
 * starts, so a picture that crashes the app cannot do so for ever: two tries with the stamp, two
 * without, and then the original goes as it is. The server stamps whatever arrives unstamped.
 */
export async function developPhoto(draft, { files, fieldWork, easel }) {
  const { id, payload } = draft;
  const tries = payload.tries ?? 0;
  const stamped = tries < STAMP_TRIES;

  let result = { path: payload.path, thumbnailPath: payload.path };
  if (tries < STAMP_TRIES + RESIZE_TRIES) {
    await gapBetweenShots();
    await fieldWork.amendDraft(id, { tries: tries + 1 });
    result = await paintAndKeep(draft, { files, easel, stamped });
  }
  await gapBetweenShots();
  await fieldWork.finishPhoto(id, { ...result, stamped, sha256: await sha256OfBytes(await files.bytes(result.path)) });
}
