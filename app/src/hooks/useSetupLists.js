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
export const useInvites = () => useCachedQuery(['invites'], () => invitesApi.all());

export const useSite = (id) => useCachedQuery(['site', id], () => sitesApi.get(id));
export const useSitePages = (filters) =>
  useCachedPages(['sitePages', filters], (cursor) => sitesApi.page({ ...filters, cursor }));
