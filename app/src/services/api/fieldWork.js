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

/** The calls of the outbox and the sync, over an axios instance that is bound to one person's token. */
export function fieldWorkApi(http, clock) {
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
      return await http.post(url, form, {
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
    me: async () => answer(await http.get('/me'), (data) => 'user' in data),
    visit: async (id) => answer(await http.get(`/visits/${id}`), naming(id)),
    visitChanges: async (params) =>
      answer(await http.get('/visits', { params: { ...params, limit: FEED_PAGE } }), (data) => data.removed),
    setupChanges: async (since) => answer(await http.get('/offline-copy', { params: { since } }), (data) => data.sites),

    addSite: async (site, { signal }) => answer(await http.post('/sites', site, { signal }), naming(site.id)),
    putVisit: async (id, body, { signal }) =>
      answer(await http.put(`/visits/${id}`, body, { signal }), isVisitOrReceipt(id)),
    editPhoto: async (id, changes, { signal }) =>
      answer(await http.patch(`/photos/${id}`, changes, { signal }), naming(id)),
    sendPhoto: async (visitId, fields, filePart, transfer) =>
      answer(
        await upload(`/visits/${visitId}/photos`, fields, filePart, transfer),
        ({ id, sha256 }) => id === fields.id && sha256 === fields.sha256,
      ),
    sendReport: async (visitId, fields, filePart, transfer) =>
      answer(await upload(`/visits/${visitId}/report`, fields, filePart, transfer), naming(visitId)),
  };
}
