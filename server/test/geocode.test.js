import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';
import { nominatimGeocoder } from '../src/external/geocoder/nominatimGeocoder.js';
import { signUpOwner } from './support/people.js';
import { refused } from './support/refused.js';
import { startTestServer } from './support/testServer.js';

// Answers by query, in the shape of Nominatim's /search with format=jsonv2.
const ANSWERS = {
  'Calle Peñón 5 & 7': [200, '[{"place_id":1,"lat":"40.4168","lon":"-3.7038","display_name":"Calle Peñón, Madrid"}]'],
  nowhere: [200, '[]'],
  overloaded: [503, '{"error":{"code":503,"message":"Query took too long"}}'],
  'login page': [200, '<html>Sign in</html>'],
  'no position': [200, '[{"place_id":2,"lat":"","display_name":"Somewhere"}]'],
};

const nominatim = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const isSearch = pathname === '/nominatim/search' && searchParams.get('format') === 'jsonv2';
  const [status, body] = isSearch ? (ANSWERS[searchParams.get('q')] ?? []) : [404, ''];
  if (status) response.writeHead(status).end(body);
});

let baseUrl, server, owner;
before(async () => {
  await once(nominatim.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${nominatim.address().port}/nominatim`;
  server = await startTestServer({ env: { GEOCODER_URL: `${baseUrl}/` } });
  owner = await signUpOwner(server);
});
after(async () => {
  await server.close();
  nominatim.close().closeAllConnections();
});

const locate = (person, address) => person.send('POST', '/geocode', { address });

test('an address gives numbers and what it matched', async () => {
  const { body } = await locate(owner, ' Calle Peñón 5 & 7 ');
  assert.deepEqual(body, { lat: 40.4168, lng: -3.7038, label: 'Calle Peñón, Madrid' });
});

test('no match is 404, and any answer that is not a result is 503', async () => {
  await refused(locate(owner, 'nowhere'), 404, 'address_not_found');
  for (const address of ['overloaded', 'login page', 'no position']) {
    await refused(locate(owner, address), 503, 'geocoder_unavailable');
  }
});

test('a geocoder that never answers times out', async () => {
  await assert.rejects(nominatimGeocoder(baseUrl, { timeoutMs: 50 }).locate('silence'), { name: 'TimeoutError' });
});

test('without GEOCODER_URL the company says so, and a lookup is 503', async (t) => {
  const bare = await startTestServer({ env: { GEOCODER_URL: '' } });
  t.after(bare.close);
  const alone = await signUpOwner(bare);
  assert.deepEqual([owner.company.geocoding, alone.company.geocoding], [true, false]);
  await refused(locate(alone, '12 Elm Road'), 503, 'geocoder_unavailable');
});
