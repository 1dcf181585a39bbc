import { clientsApi } from '../services/api/clients';
import { invitesApi } from '../services/api/invites';
import { membersApi } from '../services/api/members';
import { sitesApi } from '../services/api/sites';
import { teamsApi } from '../services/api/teams';
import { templatesApi } from '../services/api/templates';
import { useCachedPages } from './useCachedPages';
import { useCachedQuery } from './useCachedQuery';

export const useSites = () => useCachedQuery(['sites'], () => sitesApi.all());
export const useClients = () => useCachedQuery(['clients'], () => clientsApi.all());
export const useMembers = () => useCachedQuery(['members'], () => membersApi.all());
export const useTeams = () => useCachedQuery(['teams'], () => teamsApi.all());
export const useTemplates = () => useCachedQuery(['templates'], () => templatesApi.all());
export const useInvites = () => useCachedQuery(['invites'], () => invitesApi.all({ status: 'pending' }));

export const useSite = (id) => useCachedQuery(['site', id], () => sitesApi.get(id));
export const useClientSites = (clientId) =>
  useCachedQuery(['sites', clientId], () => sitesApi.all({ clientId }), { enabled: Boolean(clientId), persist: false });

/** The sites that match, a page at a time. The last results stay on screen while a new search runs. */
export const useSitePages = (filters) =>
  useCachedPages(['sitePages', filters], (cursor) => sitesApi.page({ ...filters, cursor }), {
    persist: !filters.q,
    placeholderData: (previous) => (previous?.pages[0].items.length > 0 ? previous : undefined),
  });
