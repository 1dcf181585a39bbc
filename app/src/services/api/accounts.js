import { bearer } from './createHttp';
import { http } from './http';

// These calls change who the session is, so each names the server and the token that it is meant for.
const over = ({ serverUrl, token }) => ({ baseURL: serverUrl, headers: { Authorization: false, ...bearer(token) } });
const post = async (connection, path, body = {}) => (await http.post(path, body, over(connection))).data;

export const accountsApi = {
  sendCode: (serverUrl, email, language) => post({ serverUrl }, '/auth/start', { email, language }),
  verify: (serverUrl, email, code) => post({ serverUrl }, '/auth/verify', { email, code }),
  me: async (connection) => (await http.get('/me', over(connection))).data,
  signOut: (connection) => post(connection, '/auth/sign-out'),
  switchTo: (connection, companyId) => post(connection, '/auth/switch', { companyId }),
  createCompany: (connection, company) => post(connection, '/companies', company),
  acceptInvite: (connection, id, name) => post(connection, `/invites/${id}/accept`, { name }),
  rename: (name) => http.patch('/me', { name }),
  remove: () => http.delete('/me'),
};
