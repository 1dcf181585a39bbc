function encode(body, headers) {
  if (body === undefined || typeof body === 'string' || Buffer.isBuffer(body) || body instanceof FormData) {
    return { body, headers };
  }
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json', ...headers } };
}

/** Calls the API under one token. `send` gives the whole answer; the others give its body, and throw unless it is 2xx. */
export function caller(server, token) {
  async function send(method, path, body, { headers } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const request = { method, redirect: 'manual', ...encode(body, { ...authorization, ...headers }) };
    const response = await fetch(server.url + path, request);
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }

  const succeeding = (method) => async (path, body, options) => {
    const answer = await send(method, path, body, options);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}
