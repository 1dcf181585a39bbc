import { remotePicture } from '../../services/device/remotePicture';
import { useCachedQuery } from '../useCachedQuery';
import { useWorkspace } from '../useWorkspace';

const SIZES = {
  thumbnail: { local: 'thumbnailPath' },
  // Swiping through sixty full pictures must not keep them all.
  display: { local: 'path', options: { gcTime: 10_000 } },
};

/**
 * A query for the image source of a photo at 'thumbnail' or 'display' size: the phone's own file if it
 * has one, else the server's. It lives in this person's memory cache and is never written to disk.
 */
export function usePicture(photo, size) {
  const { files } = useWorkspace();
  const localPath = photo?.local?.[SIZES[size].local];
  const load = async () =>
    localPath ? { uri: await files.uri(localPath) } : remotePicture(`/photos/${photo.id}/${size}`);

  return useCachedQuery(['picture', photo?.id, size, localPath], load, {
    enabled: Boolean(photo),
    persist: false,
    staleTime: 'static',
    ...SIZES[size].options,
    // The stamped file replaces the original without a blank moment between them.
    placeholderData: (source, earlier) => (earlier?.queryKey[1] === photo?.id ? source : undefined),
  });
}
