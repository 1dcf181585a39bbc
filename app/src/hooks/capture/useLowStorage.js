import { useEffect, useState } from 'react';
import { useWorkspace } from '../useWorkspace';

// Room for a whole visit's photos, and for the scratch files of the one being stamped.
const COMFORTABLE_BYTES = 100_000_000;

/** Whether the device is nearly full, checked again whenever the number of photos changes. */
export function useLowStorage(photoCount) {
  const { files } = useWorkspace();
  const [low, setLow] = useState(false);
  useEffect(() => {
    const check = async () => setLow((await files.freeBytes()) < COMFORTABLE_BYTES);
    check();
  }, [files, photoCount]);
  return low;
}
