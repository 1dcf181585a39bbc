import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { loadRoutes } from '../src/http/routeTable.js';
import { signUpOwner } from './support/people.js';
import { scratchFolder } from './support/scratch.js';
import { startTestServer } from './support/testServer.js';
import { firmWithSite, visitUnderway } from './support/underway.js';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
let server;
const get = (url, headers) => server.anonymous.send('GET', url, undefined, { headers });

before(async () => {
  const webDir = path.join(await scratchFolder(), 'web');
  await mkdir(webDir);
  const files = {
    'index.html': 'the page',
    [BUNDLE]: 'code',
    [`${BUNDLE}.br`]: brotliCompressSync('code'),
    '../outside.txt': 'secret',
  };
  for (const [name, content] of Object.entries(files)) await writeFile(path.join(webDir, name), content);
  server = await startTestServer({ webDir });
});
after(() => server.close());

test('the root leads to the app, whose screens all get its page and whose missing files do not', async () => {
  assert.equal((await get('/')).headers.get('location'), '/app');
  for (const url of ['/app', '/app/', '/app/visits/123', '/app/..%2foutside.txt', '/app/%00']) {
    const { body, headers } = await get(url);
    assert.deepEqual([String(body), headers.get('cache-control')], ['the page', 'no-cache'], url);
  }
  assert.equal((await get('/app/gone.js')).status, 404);
  assert.equal((await get(`/app/${'x'.repeat(400)}.js`)).status, 404);
});

test('a bundle is sent compressed and may be cached for good', async () => {
  const { body, headers } = await get(`/app/${BUNDLE}`, { 'accept-encoding': 'br' });
  assert.deepEqual([String(body), headers.get('content-encoding')], ['code', 'br']);
  assert.match(headers.get('cache-control'), /immutable/);
});

test('the app runs only its own scripts, and uploaded files cannot run at all', async () => {
  const page = (await get('/app/')).headers;
  assert.match(page.get('content-security-policy'), /^default-src 'self';.*frame-ancestors 'none'/);
  assert.equal(page.get('strict-transport-security'), null);

  const firm = await firmWithSite(server);
  const photo = await (await visitUnderway(server, firm)).shoot();
  const { headers } = await firm.owner.send('GET', `/photos/${photo.id}/file`);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-security-policy'), /^default-src 'none';.*sandbox/);
});

test('/openapi.json describes every route from its schemas', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  assert.equal(Object.values(paths).flatMap(Object.keys).length, (await loadRoutes()).length);
  const site = paths['/sites/{id}'].patch.requestBody.content['application/json'].schema.properties;
  assert.deepEqual([site.radiusM.minimum, site.radiusM.maximum, site.name.maxLength], [50, 500, 200]);
  const upload = paths['/visits/{id}/photos'].post.requestBody.content['multipart/form-data'].schema;
  assert.deepEqual(upload.required.sort(), ['file', 'phase', 'takenAt']);
  assert.deepEqual(paths['/auth/start'].post.security, []);
});

test('behind a proxy each address has its own allowance, which a forged header does not renew', async (t) => {
  const env = { REQUESTS_PER_MINUTE: '60', TRUST_PROXY: 'true', PUBLIC_URL: 'https://proof.example.com' };
  const proxied = await startTestServer({ env });
  t.after(() => proxied.close());
  const owner = await signUpOwner(proxied);
  const from = (addresses, url = '/me') =>
    owner.send('GET', url, undefined, { headers: { 'x-forwarded-for': addresses } });

  const answers = await Promise.all(Array.from({ length: 61 }, (_, index) => from(`198.51.100.${index}, 192.0.2.1`)));
  const refused = answers.filter(({ status }) => status !== 200);
  assert.deepEqual(
    refused.map(({ status, body }) => [status, body.error.code]),
    [[429, 'rate_limited']],
  );
  assert.ok(refused[0].headers.get('retry-after') > 0);
  assert.equal((await from('192.0.2.2')).status, 200);
  const health = await from('192.0.2.1', '/health');
  assert.deepEqual([health.status, health.headers.get('strict-transport-security')], [200, 'max-age=31536000']);
});
