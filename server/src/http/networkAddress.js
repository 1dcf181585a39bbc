import { normalizeIP } from '@fastify/rate-limit';

/** Where a request came from, as limits count it. One IPv6 network is one address. */
export const networkAddress = (request) => normalizeIP(request.ip ?? '');
