import { isId } from '@proof/domain/schemas/fields';
import { authenticator } from '../access/authenticate.js';
import { ACCESS_RULES } from '../access/rules.js';
import { refusal } from '../errors.js';
import { checked } from './checked.js';

function readParams(given) {
  const params = {};
  for (const [name, value] of Object.entries(given)) {
    const namesRecord = name === 'id' || name.endsWith('Id');
    params[name] = namesRecord ? value.toLowerCase() : value;
    if (namesRecord ? !isId(params[name]) : value.includes('\0')) throw refusal('not_found');
  }
  return params;
}

// A filter that a form left blank is no filter.
const withoutBlanks = (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

function readBody(schema, body) {
  if (Buffer.isBuffer(body)) throw refusal('invalid', { message: 'Send JSON, with Content-Type: application/json' });
  return checked(schema, body ?? {});
}

/** Gives each entry of the route table to Fastify. The caller is checked before any of the body is read. */
export function addRoutes(app, deps, routes) {
  const authenticate = authenticator(deps);
  app.decorateRequest('actor', null);

  for (const route of routes) {
    app.route({
      ...route.options,
      method: route.method,
      url: route.url,
      config: { ...route.options?.config, route },
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        if (route.access === 'public') return;
        request.actor = await authenticate(request.headers.authorization);
        ACCESS_RULES[route.access](request.actor, deps.clock.now());
      },
      async handler(request, reply) {
        const params = readParams(request.params);
        const query = route.query && checked(route.query, withoutBlanks(request.query));
        const body = route.body ? readBody(route.body, request.body) : request.body;
        if (route.status) reply.code(route.status);
        const answer = await route.handler({ deps, actor: request.actor, params, query, body, request, reply });
        // Work that was kept aside for a manager gets a receipt in place of the record.
        if (route.access === 'handIn' && answer.held) reply.code(202);
        return answer === undefined ? reply.code(204).send() : answer;
      },
    });
  }
}
