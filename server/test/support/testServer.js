import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../src/config.js';
import { createServer } from '../../src/createServer.js';
import { fixedGeocoder } from '../../src/external/geocoder/fixedGeocoder.js';
import { openMailer } from '../../src/external/mail/index.js';
import { memoryMailer } from '../../src/external/mail/memoryMailer.js';
import { caller } from './caller.js';
import { testClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

const recording = (mailer, mail) => ({
  ...mailer,
  async send(message) {
    const result = await mailer.send(message);
    mail.push({ ...message, messageId: result.messageId });
    return result;
  },
});

/**
 * The real server over HTTP, on an empty folder and database of its own. Mail stays in memory unless `smtpUrl` is
 * given, and is listed in `mail` either way. Jobs run when woken or by `runJobs`, and on their periods with `timers`.
 */
export async function startTestServer({ now, smtpUrl, webDir, port = 0, env, timers = false, ...services } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'proof-test-'));
  const database = await createTestDatabase();
  const settings = {
    DATA_DIR: dataDir,
    DATABASE_URL: database.url,
    SMTP_URL: smtpUrl,
    WEB_DIR: webDir,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...env,
  };
  const server = { dataDir, clock: testClock(now), mail: [] };
  let running;

  async function start() {
    const config = readConfig({ ...settings, PORT: String(port) });
    const mailer = recording(services.mailer ?? (config.smtpUrl ? openMailer(config) : memoryMailer()), server.mail);
    const geocoder = 'GEOCODER_URL' in settings ? undefined : fixedGeocoder();
    running = await createServer({ config, clock: server.clock, geocoder, ...services, mailer });
    Object.assign(server, { url: await running.listen(), deps: running.deps, runJobs: running.runJobs });
    port = new URL(server.url).port;
    if (timers) running.startJobs();
  }

  async function stop() {
    await running?.close();
    running = undefined;
  }

  await start();
  return Object.assign(server, {
    anonymous: caller(server),
    start,
    stop,
    async restart() {
      await stop();
      await start();
    },
    async close() {
      await stop();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  });
}
