import http from 'node:http';

const agent = new http.Agent({ keepAlive: true, timeout: 4000 });
const refusal = (status, code, headers = {}) => ({
  status,
  headers,
  data: JSON.stringify({ error: { code, message: code } }),
});

// Answers that come without the server having been asked.
const STAND_IN_ANSWERS = {
  unauthorised: refusal(401, 'not_signed_in'),
  rate_limited: refusal(429, 'rate_limited', { 'retry-after': '45' }),
  bad_gateway: { status: 502, headers: {}, data: '<h1>Bad gateway</h1>' },
  sign_in_page: { status: 200, headers: {}, data: '<!doctype html><h1>Welcome to the guest Wi-Fi</h1>' },
  sign_in_json: { status: 200, headers: {}, data: '{"captive":true}' },
  blocked_page: { status: 403, headers: {}, data: '<h1>Accept the terms first</h1>' },
  forbidden: refusal(403, 'forbidden'),
};

export const PASSING_FAULTS = [
  ...['drop_request', 'drop_answer', 'cut', 'damage', 'error_after_commit'],
  ...Object.keys(STAND_IN_ANSWERS).filter((fault) => fault !== 'forbidden'),
];

async function encode({ data, headers }) {
  if (!(data instanceof FormData)) return { headers: headers.toJSON(), body: Buffer.from(data ?? '') };
  const encoded = new Response(data);
  const type = encoded.headers.get('content-type');
  return { headers: { ...headers.toJSON(), 'Content-Type': type }, body: Buffer.from(await encoded.arrayBuffer()) };
}

async function exchange(config, fault) {
  const { headers, body } = await encode(config);
  const url = new URL(config.url, config.baseURL);
  Object.entries(config.params ?? {}).forEach(
    ([name, value]) => value !== undefined && url.searchParams.set(name, value),
  );
  // A byte in the picture itself, before the closing boundary.
  if (fault === 'damage' && config.url.endsWith('/photos')) body[body.length - 80] ^= 0xff;

  return new Promise((resolve, reject) => {
    const options = { method: config.method, agent, signal: config.signal };
    const request = http.request(url, { ...options, headers: { ...headers, 'Content-Length': body.length } });
    request.on('error', reject).on('response', (response) => {
      const answer = (chunks) => ({ status: response.statusCode, headers: response.headers, data: chunks.join('') });
      response.setEncoding('utf8').toArray().then(answer).then(resolve, reject);
    });
    if (fault === 'cut') request.write(body.subarray(0, body.length * 0.9), () => request.destroy(new Error('Cut')));
    else request.end(body);
  });
}

/** An axios adapter over real HTTP. `faultFor(request)` names what goes wrong with each request, if anything. */
export const faultyLink = (faultFor) => async (config) => {
  const fault = await faultFor(config);
  if (fault === 'drop_request') throw new Error('Network Error');
  let response = STAND_IN_ANSWERS[fault] ?? (await exchange(config, fault));
  if (fault === 'drop_answer') throw new Error('Network Error');
  if (fault === 'error_after_commit') response = STAND_IN_ANSWERS.bad_gateway;
  if (response.status >= 300) throw Object.assign(new Error(`Status ${response.status}`), { response, config });
  return response;
};
