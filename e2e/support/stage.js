import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startSmtpListener } from '../../server/test/support/smtpListener.js';
import { startTestServer } from '../../server/test/support/testServer.js';
import { launchBrowser } from './browser.js';
import { moveTo, signIn } from './steps.js';

const WEB_DIR = path.resolve(process.env.WEB_DIR ?? fileURLToPath(new URL('../../app/dist', import.meta.url)));
const PATIENCE_MS = 45_000;

async function openPage(
  stage,
  t,
  { as, path: address = '/app/', width = 360, height = 760, position, ...options } = {},
) {
  const context = await (options.browser ?? stage.browser).newContext({
    baseURL: stage.server.url,
    viewport: { width, height },
    locale: options.language ?? 'en',
    timezoneId: options.timeZone ?? 'UTC',
    permissions: ['camera', 'geolocation'],
    ...options.context,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const errors = [];
  context.on('weberror', (failure) => errors.push(failure.error().stack));
  t.after(async () => {
    await context.close();
    assert.deepEqual(errors, [], 'The page threw errors');
  });

  const page = await context.newPage();
  if (position) await moveTo(page, position);
  await page.goto(address);
  if (as) await signIn(stage, page, as.email);
  return page;
}

/** The real server and a browser. `open(t, options)` gives a page that lasts until `t.after`. */
export async function startStage({ smtp: withSmtp = false, camera, server: serverOptions } = {}) {
  const browser = await launchBrowser({ camera });
  const smtp = withSmtp ? await startSmtpListener() : undefined;
  const server = await startTestServer({ webDir: WEB_DIR, smtpUrl: smtp?.url, ...serverOptions }).catch(
    async (error) => {
      await Promise.all([browser.close(), smtp?.close()]);
      throw error;
    },
  );
  const stage = {
    ...{ browser, smtp, server },
    open: (t, options) => openPage(stage, t, options),
    async close() {
      await browser.close();
      await server.close();
      await smtp?.close();
    },
  };
  return stage;
}

/** One stage for the tests of a file. Its members appear once they start. */
export function stageForTests(options) {
  const stage = {};
  before(async () => Object.assign(stage, await startStage(options)));
  after(() => stage.close?.());
  return stage;
}
