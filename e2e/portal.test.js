import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '@proof/domain/time/localTime';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { control, gone, press, see, signIn } from './support/steps.js';

const stage = stageForTests();

async function firmWithContact() {
  const firm = await createFirm(stage.server);
  const ana = await firm.hire('Ana Ruiz');
  return { firm, ana, contact: await firm.hire('Carla Client', { role: 'client', clientId: firm.client.id }) };
}

test('acceptance 11: a client sees their own visit go live, and nothing of another client’s', async (t) => {
  const { firm, ana, contact } = await firmWithContact();
  await firm.owner.patch('/company', { brandColor: '#7A1F5C' });
  const ben = await firm.hire('Ben Cole');
  const depot = await firm.addSite({ name: 'Depot', clientId: (await firm.addClient({ name: 'Other Client' })).id });
  const foreign = await firm.checkIn(ben, await firm.plan({ crew: ben, site: depot }));

  const page = await stage.open(t, { as: contact, path: '/app/portal' });
  await see(page, 'Nobody is on site right now.');
  const colour = await control(page, 'Find a visit').evaluate((button) => getComputedStyle(button).backgroundColor);
  assert.equal(colour, 'rgb(122, 31, 92)');
  await firm.checkIn(ana, await firm.plan({ crew: ana }), { metresAway: 600, reason: 'Gate code is 4321' });
  await see(page, 'In progress');
  await gone(page, 'Depot');
  await press(page, 'In progress');
  await see(page, 'Ana Ruiz checked in');
  await gone(page, /4321/);

  await page.goto(`/app/visits/${foreign.id}`);
  await see(page, 'This could not be loaded');
  await gone(page, 'Depot');
});

test('the portal polls every 10 seconds, once a minute when idle, and not while hidden', async (t) => {
  const { contact } = await firmWithContact();
  const page = await stage.open(t);
  await page.clock.install();
  await page.addInitScript(() => {
    const { open } = XMLHttpRequest.prototype;
    window.polls = { started: 0, waiting: 0 };
    XMLHttpRequest.prototype.open = function (method, url, ...rest) {
      // The app also asks with `since` whether access has changed, but names no dates when it does.
      if (url.includes('since=') && url.includes('from=')) {
        window.polls.started += 1;
        window.polls.waiting += 1;
        this.addEventListener('loadend', () => (window.polls.waiting -= 1));
      }
      return open.call(this, method, url, ...rest);
    };
  });
  await page.reload();
  await signIn(stage, page, contact.email);
  await see(page, 'Your sites');
  await page.clock.pauseAt(Date.now() + MINUTE);

  async function pollsOver(seconds) {
    const answered = async () => {
      while (await page.evaluate(() => window.polls.waiting > 0));
      return page.evaluate(() => window.polls.started);
    };
    const before = await answered();
    for (let passed = 0; passed < seconds; passed += 5) {
      await page.clock.runFor(5000);
      await answered();
    }
    return (await answered()) - before;
  }
  const setHidden = (hidden) =>
    page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );

  await page.mouse.move(100, 300);
  await pollsOver(10);
  assert.equal(await pollsOver(60), 6);
  await pollsOver(70);
  assert.equal(await pollsOver(120), 2);
  await page.mouse.move(120, 320);
  await pollsOver(10);
  assert.equal(await pollsOver(30), 3);
  await setHidden(true);
  await pollsOver(5);
  assert.equal(await pollsOver(120), 0);
  await setHidden(false);
  assert.ok((await pollsOver(70)) > 0);
});
