import { sitesApi } from '../../services/api/sites';
import { visitsApi } from '../../services/api/visits';
import { useCachedQuery } from '../useCachedQuery';

const LATEST_SHOWN = 3;

async function loadPortal() {
  const [sites, live, latest] = await Promise.all([
    sitesApi.all(),
    visitsApi.all({ state: 'in_progress' }),
    visitsApi.page({ state: 'completed', limit: LATEST_SHOWN }),
  ]);
  return { sites, live, latest: latest.items };
}

export const usePortal = () => useCachedQuery(['visits', 'portal'], loadPortal);
