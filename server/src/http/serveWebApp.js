import fastifyStatic from '@fastify/static';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
// Anything else under /app is one of the app's own screens, such as /app/visits/ID.
const BUILT_FILE = /^(?!.*\.\.)[\w@-][\w@./-]*\.[a-z0-9]+$/;

/** Serves the browser app under /app, from the compressed copies that the build leaves beside each file. */
export async function serveWebApp(app, { webDir }) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false, dotfiles: 'ignore' });

  function sendFile(request, reply) {
    const { '*': asked = '' } = request.params;
    const file = BUILT_FILE.test(asked) ? asked : 'index.html';
    return (
      reply
        .header('cache-control', NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        // Lets the service worker answer for / and /app too, when there is no network.
        .header('service-worker-allowed', '/')
        .header('vary', 'accept-encoding')
        .sendFile(file, webDir)
    );
  }

  app.get('/', (_request, reply) => reply.redirect('/app'));
  for (const url of ['/app', '/app/*']) app.get(url, { config: { webApp: true } }, sendFile);
}
