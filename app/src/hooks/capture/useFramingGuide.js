import { useCallback, useState } from 'react';
import { pairPhotos, photosOfPhase } from '@proof/domain/photo/arrangePhotos';
import { usePicture } from './usePicture';

const GUIDE_OPACITY = 0.4;

/** The "before" photo, if any, that is laid over the viewfinder while an "after" is framed. */
export function useFramingGuide(visit, phase) {
  const [chosenId, choose] = useState(null);
  const choices = phase === 'after' ? photosOfPhase(visit.photos, 'before') : [];
  const before = choices.find((photo) => photo.id === chosenId);
  const source = usePicture(before, 'thumbnail').data;

  const matchedIds = pairPhotos(visit.photos).map((pair) => pair.before.id);
  const firstUnmatched = choices.find((photo) => !matchedIds.includes(photo.id)) ?? choices[0];
  const toggledId = before ? null : firstUnmatched?.id;
  const toggle = useCallback(() => choose(toggledId), [toggledId]);

  return {
    choices,
    matchedIds,
    before,
    guide: before && source && { source, landscape: before.width > before.height, opacity: GUIDE_OPACITY },
    choose,
    toggle,
  };
}
