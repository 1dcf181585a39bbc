import { useEffect, useRef } from 'react';
import { runWorkshop } from '../../services/capture/runWorkshop';
import { useWorkspace } from '../useWorkspace';

/** Develops this person's draft photos for as long as it is mounted. Returns the ref to give to the easel. */
export function usePhotoWorkshop() {
  const { files, fieldWork } = useWorkspace();
  const easel = useRef(null);
  useEffect(() => runWorkshop({ files, fieldWork, easel: easel.current }), [files, fieldWork]);
  return easel;
}
