import helmet from 'helmet';

const NONE = ["'none'"];
const SELF = ["'self'"];
const LOCAL = ["'self'", 'blob:', 'data:'];

// Nothing that the API returns may run as a page, whatever was uploaded.
const API_POLICY = { defaultSrc: NONE, frameAncestors: NONE, sandbox: [] };

// There is no upgrade-insecure-requests, which would break a server tried over plain HTTP on a local network.
const APP_POLICY = {
  defaultSrc: SELF,
  // react-native-web writes its styles at run time.
  styleSrc: [...SELF, "'unsafe-inline'"],
  imgSrc: LOCAL,
  mediaSrc: LOCAL,
  connectSrc: LOCAL,
  objectSrc: NONE,
  baseUri: NONE,
  formAction: SELF,
  frameAncestors: NONE,
};

/** An onRequest hook. Helmet is set up once here; its Fastify plugin would do that again for every request. */
export function securityHeaders(config) {
  const secure = Boolean(config.publicUrl?.startsWith('https:'));
  const headers = (directives, options) =>
    helmet({
      contentSecurityPolicy: { useDefaults: false, directives },
      strictTransportSecurity: secure && { includeSubDomains: false },
      crossOriginOpenerPolicy: secure,
      xFrameOptions: { action: 'deny' },
      ...options,
    });
  const forApp = headers(APP_POLICY);
  // Mail programs show the company's logo, and everything private needs a token.
  const forApi = headers(API_POLICY, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  return (request, reply, done) => (request.routeOptions.config.webApp ? forApp : forApi)(request.raw, reply.raw, done);
}
