import { LogController } from 'fastify';

const SLOW_MS = 1000;

// Only the path is logged. Headers and bodies hold tokens and codes, and a query holds what people searched for.
const describe = (request) => ({ method: request.method, path: request.url.split('?')[0], ip: request.ip });

/** One line a request. Quick successes, such as every open portal's poll, show only at the debug level. */
class RequestLog extends LogController {
  incomingRequest() {}

  routeNotFound() {}

  requestCompleted(err, request, reply) {
    const level = err || reply.statusCode >= 400 || reply.elapsedTime > SLOW_MS ? 'info' : 'debug';
    reply.log[level]({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime), err }, 'request');
  }
}

// A log that cannot be written, on a full disk say, must not end the server.
process.stdout.on('error', () => {});

export const logOptions = (level) => ({
  logger: {
    level,
    stream: process.stdout,
    serializers: { req: describe },
    formatters: { level: (label) => ({ level: label }) },
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
  },
  logController: new RequestLog(),
});
