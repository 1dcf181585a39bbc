import { visitsApi } from '../../services/api/visits';
import { useCachedPages } from '../useCachedPages';
import { useCachedQuery } from '../useCachedQuery';

export const useVisitPages = (filters) =>
  useCachedPages(['visits', 'list', filters], (cursor) => visitsApi.page({ ...filters, cursor }));

export const useVisit = (id) => useCachedQuery(['visits', 'one', id], () => visitsApi.get(id));

export const useHeldWork = (id) => useCachedQuery(['visits', 'held', id], () => visitsApi.heldWork(id));
