import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@proof/domain/time/localTime';
import { networkAddress } from './networkAddress.js';
import { logOptions } from './requestLog.js';
import { securityHeaders } from './securityHeaders.js';

const LONGEST_SHUTDOWN_MS = 25_000;
const TOKENLESS_REQUESTS_PER_MINUTE = 3000;

/** Options for `Fastify()`. */
export const serverOptions = (config) => ({
  ...logOptions(config.logLevel),
  trustProxy: config.trustProxy,
  // A silent connection is dropped. A slow upload that is still moving has half an hour.
  connectionTimeout: 5 * MINUTE,
  requestTimeout: 30 * MINUTE,
});

function limitRequests(app, config) {
  const hasToken = (request) => Boolean(request.headers.authorization);
  return app.register(rateLimit, {
    timeWindow: MINUTE,
    // Counted apart, so that a stranger on the same network cannot use up a crew's allowance by signing in.
    keyGenerator: (request) => `${hasToken(request)} ${networkAddress(request)}`,
    max: (request) => (hasToken(request) ? config.requestsPerMinute : TOKENLESS_REQUESTS_PER_MINUTE),
    allowList: (request) => request.routeOptions.url === '/health' || Boolean(request.routeOptions.config.webApp),
    addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
  });
}

// Node closes only the connections that are idle when it is told to stop, and would keep the others alive.
function closeConnectionsAsTheyFinish(app) {
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    const deadline = setTimeout(() => app.server.closeAllConnections(), LONGEST_SHUTDOWN_MS).unref();
    app.server.once('close', () => [sweep, deadline].forEach(clearTimeout));
  });
}

/** Call before adding routes. */
export async function harden(app, config) {
  app.addHook('onRequest', securityHeaders(config));
  await limitRequests(app, config);
  closeConnectionsAsTheyFinish(app);
}
