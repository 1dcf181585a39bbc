import { bearer } from './createHttp.js';

const STALLED_MS = 60_000;
// Progress ends when the system has taken the bytes, which may be long before a slow link has carried them.
const SLOWEST_BYTES_PER_MS = 2;
const FEED_PAGE = 200;

/** Anything that a Wi-Fi sign-in page or a proxy says in the server's place counts as no answer at all. */
function answer({ data }, isOurs) {
  if (data && typeof data === 'object' && isOurs(data)) return data;
  throw Object.assign(new Error('Something other than the server answered'), { code: 'not_answered', network: true });
}

const naming = (id) => (data) => data.id === id;
const isVisitOrReceipt = (id) => (data) => data.id === id && (data.held === true || Array.isArray(data.checklist));

/** The calls of the outbox and the sync. Each names its token, so a change of session never sends another's work. */
export function fieldWorkApi({ http, clock }, { serverUrl, token }) {
  const call = (method, url, { headers, ...config } = {}) =>
    http.request({ method, url, baseURL: serverUrl, headers: { ...bearer(token), ...headers }, ...config });

  let reading = new AbortController();
  const get = (url, params) => call('GET', url, { params, signal: reading.signal });

  async function upload(url, fields, filePart, { signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (value !== null && value !== undefined) form.append(name, String(value));
    }
    form.append('file', ...filePart);

    const stop = new AbortController();
    const abort = () => stop.abort();
    let stall = clock.setTimeout(abort, STALLED_MS);
    let settled = false;
    signal.addEventListener('abort', abort);
    if (signal.aborted) abort();
    try {
      return await call('POST', url, {
        data: form,
        timeout: 0,
        signal: stop.signal,
        headers: { 'Content-Type': 'multipart/form-data' },
        onUploadProgress({ loaded, total }) {
          if (settled) return;
          clock.clearTimeout(stall);
          stall = clock.setTimeout(abort, STALLED_MS + loaded / SLOWEST_BYTES_PER_MS);
          if (total) onProgress(loaded / total);
        },
      });
    } finally {
      settled = true;
      clock.clearTimeout(stall);
    }
  }

  return {
    abandonReads() {
      reading.abort();
      reading = new AbortController();
    },
    me: async () => answer(await get('/me'), (data) => 'user' in data),
    visit: async (id) => answer(await get(`/visits/${id}`), naming(id)),
    photo: async (id) => answer(await get(`/photos/${id}`), naming(id)),
    visitChanges: async (params) =>
      answer(await get('/visits', { ...params, limit: FEED_PAGE }), (data) => data.removed),
    setupChanges: async (since) => answer(await get('/offline-copy', { since }), (data) => data.sites),

    addSite: async (site, { signal }) => answer(await call('POST', '/sites', { data: site, signal }), naming(site.id)),
    putVisit: async (id, body, { signal }) =>
      answer(await call('PUT', `/visits/${id}`, { data: body, signal }), isVisitOrReceipt(id)),
    editPhoto: async (id, changes, { signal }) =>
      answer(await call('PATCH', `/photos/${id}`, { data: changes, signal }), naming(id)),
    sendPhoto: async (visitId, fields, filePart, transfer) =>
      answer(
        await upload(`/visits/${visitId}/photos`, fields, filePart, transfer),
        ({ id, sha256 }) => id === fields.id && sha256 === fields.sha256,
      ),
    sendReport: async (visitId, fields, filePart, transfer) =>
      answer(await upload(`/visits/${visitId}/report`, fields, filePart, transfer), naming(visitId)),
    askForReport: async (visitId, { signal }) =>
      answer(await call('POST', `/visits/${visitId}/report/build`, { data: {}, signal }), naming(visitId)),
  };
}
