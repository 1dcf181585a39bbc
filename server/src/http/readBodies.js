import multipart from '@fastify/multipart';

/** JSON is parsed, multipart is left for the route to stream, and any other body is given as bytes. */
export async function readBodies(app) {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  // Many clients name a type on a request that has no body.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, undefined) : parseJson(request, text, done),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes.length > 0 ? bytes : undefined),
  );
  await app.register(multipart);
}
