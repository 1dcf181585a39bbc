import { useTranslation } from 'react-i18next';
import { isManager } from '../../data/roles';
import { fileStemOf } from '../../helpers/fileStemOf';
import { photosApi } from '../../services/api/photos';
import { saveFile } from '../../services/device/saveFile';
import { useCachedQuery } from '../useCachedQuery';
import { useSave } from '../useSave';
import { useToast } from '../useToast';
import { useWorkspace } from '../useWorkspace';

/** What this person may do to a photo. An action that is not allowed is missing. */
export function usePhotoChanges({ visit, photo, working }) {
  const { t } = useTranslation();
  const { showDone } = useToast();
  const { user, fieldWork } = useWorkspace();
  const { save, attempt } = useSave();
  const { id, visitId } = photo;
  const received = Boolean(photo.receivedAt);
  const download = received && (() => attempt(saveCopy));

  async function saveCopy() {
    const name = `${fileStemOf(visit)}-${photo.phase}-${id.slice(0, 8)}.jpg`;
    const outcome = await saveFile(await photosApi.file(id), name, 'image/jpeg');
    if (outcome?.savedSilently) showDone(t('common.saved'));
  }

  if (working && photo.takenBy === user.id && !photo.hidden) {
    return {
      download,
      caption: (caption) => fieldWork.captionPhoto(visitId, id, caption),
      discard: () => fieldWork.discardPhoto(visitId, id),
    };
  }
  if (!received || !isManager(user)) return { download };
  return {
    download,
    caption: (caption) => save(() => photosApi.update(id, { caption })),
    setHidden: (hidden, reason) => save(() => photosApi.update(id, { hidden, reason })),
  };
}

export const usePhotoLog = (photoId) =>
  useCachedQuery(['photo-log', photoId], () => photosApi.log(photoId), { persist: false });
