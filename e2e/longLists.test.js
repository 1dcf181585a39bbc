import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '@proof/domain/time/localTime';
import { createFirm } from './support/firm.js';
import { stageForTests } from './support/stage.js';
import { press, see } from './support/steps.js';

const stage = stageForTests();
const VISITS = 80;

test('a list under another screen draws no more rows, and comes back where it was left', async (t) => {
  const firm = await createFirm(stage.server);
  const crew = await firm.hire('Casey Crew');
  for (let stop = 1; stop <= VISITS; stop++) {
    await firm.plan({ crew, site: await firm.addSite({ name: `Stop ${stop}.` }), at: Date.now() + stop * HOUR });
  }
  const page = await stage.open(t, { as: crew });
  const rows = page.getByRole('button', { name: /^Stop \d+\./, includeHidden: true });
  const middle = rows.filter({ hasText: 'Stop 30.' });
  await see(page, 'Stop 1.');
  await page.mouse.move(180, 400);
  while (!(await middle.isVisible())) await page.mouse.wheel(0, 200);

  await middle.click();
  await page.getByRole('heading', { name: 'Stop 30.', level: 1 }).waitFor();
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  assert.ok((await rows.count()) < VISITS / 2, `${await rows.count()} rows are drawn`);

  await press(page, 'Back');
  await middle.waitFor();
  const { y } = await middle.boundingBox();
  assert.ok(y > 0 && y < page.viewportSize().height, `The row is at ${y}`);
});
