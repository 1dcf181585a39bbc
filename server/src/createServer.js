import compress from '@fastify/compress';
import Fastify from 'fastify';
import { systemClock } from './clock.js';
import { localAddress } from './config.js';
import { openDatabase } from './db/openDatabase.js';
import { refusal } from './errors.js';
import { openGeocoder } from './external/geocoder/index.js';
import { openMailer } from './external/mail/index.js';
import { openMedia } from './external/media/index.js';
import { openRenderer } from './external/pdf/index.js';
import { addRoutes } from './http/addRoutes.js';
import { answerError } from './http/answerError.js';
import { harden, serverOptions } from './http/hardening.js';
import { serveOpenApi } from './http/openApi.js';
import { readBodies } from './http/readBodies.js';
import { loadRoutes } from './http/routeTable.js';
import { serveWebApp } from './http/serveWebApp.js';
import { jobRunner, loadJobs } from './jobs/runner.js';

const MOST_JSON_BYTES = 1024 * 1024;

/**
 * Builds the server. The clock and each outside service can be passed in, which tests and the demo do.
 * `acceptAnyCode` is the demo's stand-in for sign-in, and no setting reaches it.
 */
export async function createServer({ config, clock = systemClock, acceptAnyCode = false, onSignInCode, ...given }) {
  const routes = await loadRoutes();
  const app = Fastify({ bodyLimit: MOST_JSON_BYTES, frameworkErrors: answerError, ...serverOptions(config) });
  const deps = {
    config,
    clock,
    acceptAnyCode,
    onSignInCode,
    log: app.log,
    db: await openDatabase(config),
    media: given.media ?? (await openMedia(config)),
    mailer: given.mailer ?? openMailer(config),
    geocoder: given.geocoder ?? openGeocoder(config),
    renderer: given.renderer ?? openRenderer(),
    wake: (name) => jobs.wake(name),
  };
  const jobs = jobRunner(await loadJobs(), deps);

  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(refusal('not_found'), request, reply));
  await harden(app, config);
  serveOpenApi(app, routes);
  await readBodies(app);
  await serveWebApp(app, config);
  // Only for the routes that ask for it, with `options.compress`.
  await app.register(compress, { global: false });
  addRoutes(app, deps, routes);

  return {
    app,
    deps,
    runJobs: jobs.runAll,
    startJobs: jobs.start,
    /** Resolves with the address on this machine. */
    async listen() {
      await app.listen({ host: config.host, port: config.port });
      const url = localAddress(config.host, app.server.address().port);
      config.publicUrl ??= url;
      return url;
    },
    /** Lets the requests and jobs in flight finish first. */
    async close() {
      await app.close();
      await jobs.stop();
      await Promise.all([deps.renderer.close(), deps.mailer.close(), deps.media.close()]);
      await deps.db.close();
    },
  };
}
