import { http } from './http';

export const dashboardApi = {
  figures: async (params) => (await http.get('/dashboard', { params })).data,
  attention: async () => (await http.get('/attention')).data.items,
};
