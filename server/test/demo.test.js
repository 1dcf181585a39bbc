import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { addDaysToDate } from '@proof/domain/time/localTime';
import { startDemo } from '../src/demo/startDemo.js';
import { caller } from './support/caller.js';
import { personWith } from './support/people.js';

let demo;
before(async () => (demo = await startDemo({ port: 0, timeZone: 'America/Chicago', onMail() {} })));
after(() => demo.close());

async function signInWithAnyCode(email) {
  const { token } = await caller(demo).post('/auth/verify', { email, code: '123456' });
  return personWith(demo, token, email);
}

test('the demo listens on loopback, with a sign-in for each role', async () => {
  assert.equal(new URL(demo.url).hostname, '127.0.0.1');
  for (const role of ['owner', 'manager', 'crew', 'client']) {
    assert.equal((await signInWithAnyCode(`${role}@example.com`)).user.role, role);
  }
});

test('its week has finished visits with photos and reports, a miss, a flag and a visit under way', async () => {
  const owner = await signInWithAnyCode('owner@example.com');
  const today = new Date().toISOString().slice(0, 10);
  const figures = await owner.get(`/dashboard?from=${addDaysToDate(today, -8)}&to=${today}`);
  assert.ok(figures.completed >= 15);
  assert.deepEqual([figures.missed, figures.flaggedCheckIns], [1, 1]);

  const { items } = await owner.get('/visits?state=completed');
  assert.deepEqual([...new Set(items.map((visit) => `${visit.reportStatus} ${visit.photos.length}`))], ['sent 3']);
  assert.deepEqual(
    items.flatMap((visit) => visit.flags),
    ['check_in_unverified'],
  );
  assert.equal((await owner.get(`/visits/${items[0].id}/report`)).toString('latin1', 0, 5), '%PDF-');

  const contact = await signInWithAnyCode('client@example.com');
  assert.equal((await contact.get('/visits?state=in_progress')).items.length, 1);
});
