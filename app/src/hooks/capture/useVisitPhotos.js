import { useMemo, useSyncExternalStore } from 'react';
import { groupByPhase } from '@proof/domain/photo/arrangePhotos';
import { isWorkingOn } from '../../helpers/isWorkingOn';
import { useVisit } from '../office/useVisits';
import { useWorkspace } from '../useWorkspace';

function combine({ own, served, working }) {
  if (!own || !served) return own ?? served;
  // While working, the phone knows best. Afterwards the server does, but for photos that it has yet to get.
  const [visit, extras] = working
    ? [own, served.photos.filter((photo) => photo.hidden)]
    : [served, own.photos.filter((photo) => photo.local && photo.uploadState !== 'uploaded')];
  const known = new Set(visit.photos.map((photo) => photo.id));
  const filesOf = (photo) => own.photos.find(({ id }) => id === photo.id)?.local;
  const photos = [...visit.photos, ...extras.filter((photo) => !known.has(photo.id))];
  return { ...visit, photos: photos.map((photo) => ({ ...photo, local: filesOf(photo) })) };
}

/** A query for `{visit, photos, working}`: all the photos that this person may see, in the gallery's order. */
export function useVisitPhotos(visitId) {
  const { user, fieldWork } = useWorkspace();
  const own = useSyncExternalStore(fieldWork.subscribe, () => fieldWork.visit(visitId));
  const query = useVisit(visitId);

  const data = useMemo(() => {
    const working = Boolean(own) && isWorkingOn(own, user);
    const visit = combine({ own, served: query.data, working });
    return visit && { visit, working, photos: groupByPhase(visit.photos).flatMap((group) => group.photos) };
  }, [own, query.data, user]);

  return data ? { data } : query;
}
