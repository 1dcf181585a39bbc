import { dashboardApi } from '../../services/api/dashboard';
import { useCachedQuery } from '../useCachedQuery';

export const useDashboard = (filters) =>
  useCachedQuery(['visits', 'figures', filters], () => dashboardApi.figures(filters));

export const useAttention = () => useCachedQuery(['visits', 'attention'], dashboardApi.attention);
