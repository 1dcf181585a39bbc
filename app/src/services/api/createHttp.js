import axios from 'axios';

const TIMEOUT_MS = 20_000;

/** Every failed call rejects with this shape, whether the server refused it or was never reached. */
function failureOf({ response, message }) {
  const { code, fields, problems, details, message: reason } = response?.data?.error ?? {};
  return Object.assign(new Error(reason ?? message), {
    status: response?.status,
    code,
    fields,
    problems,
    details,
    network: !response,
    retryAfterS: Number(response?.headers['retry-after']) || undefined,
  });
}

export const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

/** An axios instance that speaks the server's conventions. `onFailure` also gets the request that failed. */
export function createHttp({ now = Date.now, onFailure, ...defaults } = {}) {
  // Expo's fetch cannot send a file by its path, so it is left out. Node, under test, has only `http`.
  const instance = axios.create({ timeout: TIMEOUT_MS, adapter: ['xhr', 'http'], ...defaults });
  instance.interceptors.request.use(
    (request) => {
      request.headers.set('X-Device-Time', new Date(now()).toISOString());
      return request;
    },
    null,
    { synchronous: true },
  );
  instance.interceptors.response.use(null, (error) => {
    const failure = failureOf(error);
    onFailure?.(failure, error.config);
    throw failure;
  });
  return instance;
}
