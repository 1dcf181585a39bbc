import { createSignal } from '../signal';
import { bearer, createHttp } from './createHttp';

const failures = createSignal();
let sessionToken = null;

/** Calls the server as whoever is signed in, unless a request brings its own `baseURL` and `Authorization`. */
export const http = createHttp({
  onFailure(failure, request) {
    const ownToken = sessionToken && request?.headers.Authorization === authHeaders().Authorization;
    if (ownToken) failures.emit(failure);
  },
});

// A Wi-Fi sign-in page answers any address with HTML and a 200. That is a failed connection, not data.
http.interceptors.response.use((response) => {
  if (!response.headers['content-type']?.startsWith('text/html')) return response;
  throw Object.assign(new Error('Something other than the server answered'), { network: true });
});

export function connect({ serverUrl, token }) {
  sessionToken = token;
  http.defaults.baseURL = serverUrl;
  http.defaults.headers.common.Authorization = authHeaders().Authorization;
}

/** Tells the listener of each call that fails under the session's own token. Returns the way to stop. */
export const watchFailures = failures.subscribe;

export const serverAddress = (path) => `${http.defaults.baseURL}${path}`;
export const authHeaders = () => bearer(sessionToken);
