// Set SCREENSHOTS=1 to keep a picture of each screen in e2e/screenshots/every.
import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { describe, test } from 'node:test';
import { northOf } from '../domain/test/support/northOf.js';
import { createBusyFirm } from './support/busyFirm.js';
import { axeFaults, enlargeText, layoutFaults } from './support/inspect.js';
import { screensOf } from './support/screensOf.js';
import { stageForTests } from './support/stage.js';
import { chooseFile, fill, press, screenshot, see } from './support/steps.js';

const require = createRequire(import.meta.url);
const stage = stageForTests();
const SAVE = Boolean(process.env.SCREENSHOTS);
// Tall, so that the lists draw all of their rows.
const HEIGHT = 1500;

/** Matches the control whose words stand under this key, whatever is filled into them or follows a colon. */
function namedBy(key, language) {
  const [file, ...path] = key.split('.');
  const words = path.reduce((group, name) => group[name], require(`../app/locales/${language}/${file}.json`));
  return new RegExp(`^${words.replace(/[()?.]/g, '\\$&').replace(/{{\w+}}/g, '.*')}(: .*)?$`);
}

/** Waits until nothing is loading or moving. It counts drawn frames, which a busy machine cannot skip. */
const settled = (page) =>
  page.evaluate(async () => {
    const isLoading = (spinner) => /^(Loading|Cargando)/.test(spinner.ariaLabel) && spinner.checkVisibility();
    const isPassing = ({ playState, effect }) => playState === 'running' && effect.getTiming().iterations !== Infinity;
    let [before, stillFrames] = ['', 0];
    while (stillFrames < 6) {
      await new Promise(requestAnimationFrame);
      const busy =
        document.body.innerText.trim() === '' ||
        [...document.querySelectorAll('[role=progressbar]')].some(isLoading) ||
        document.getAnimations().some(isPassing);
      stillFrames = !busy && document.body.innerHTML === before ? stillFrames + 1 : 0;
      before = document.body.innerHTML;
    }
  });

async function take(page, step, language) {
  const named = (key) => namedBy(key, language);
  if (typeof step === 'string') return press(page, named(step));
  if (step.text) return fill(page, named(step.key), step.text);
  await chooseFile(page, named(step.key), step.file);
  return see(page, named(step.shows));
}

async function faultsOn(page, entry, { name, language }) {
  const [path, ...steps] = [entry].flat();
  await page.setViewportSize({ width: 1280, height: HEIGHT });
  await page.goto(`/app/${path}`);
  for (const step of steps) await take(page, step, language);
  const faults = [];
  for (const view of [{ width: 1280 }, { width: 360 }, { width: 360, large: true }]) {
    await page.setViewportSize({ width: view.width, height: HEIGHT });
    if (view.large) await enlargeText(page);
    await settled(page);
    const label = `${name}-${view.large ? 'large' : view.width}`;
    const found = [...(await layoutFaults(page)), ...(view.large ? [] : await axeFaults(page))];
    faults.push(...found.map((fault) => `${label}: ${fault}`));
    if (SAVE) await screenshot(page, `every/${label}`);
  }
  const text = await page.locator('body').innerText();
  const [untranslated] = text.match(/\b(auth|common|errors|field|office|outbox|photos|setup)\.[a-z]\w+|\{\{\w+/) ?? [];
  if (untranslated) faults.push(`${name}: untranslated ${untranslated}`);
  if (/could not be loaded|No se pudo cargar/.test(text)) faults.push(`${name}: did not load`);
  if (!page.url().includes(path)) faults.push(`${name}: led to ${page.url()}`);
  return faults;
}

describe('every screen is accessible and fits, at 360 px, at 1280 px and with large text', { concurrency: 2 }, () => {
  let made;
  let turn;
  for (const role of ['owner', 'manager', 'crew', 'client', 'visitor', 'newcomer', 'invited', 'leaver']) {
    // A manager's screens are the owner's with less on them, so the longer language is enough.
    for (const language of role === 'manager' ? ['es'] : ['en', 'es']) {
      test(`${role}, ${language}`, { timeout: 1_200_000 }, async (t) => {
        const firm = await (made ??= createBusyFirm(stage.server));
        const person = role === 'leaver' ? await firm.hire('Lee Leaver') : firm.people[role];
        // One person's second code replaces their first, so sign-ins take turns.
        const opening = Promise.resolve(turn).then(() =>
          stage.open(t, { as: person, language, position: northOf(firm.site, 600) }),
        );
        turn = opening.catch(() => {});
        const page = await opening;
        if (role === 'leaver') await firm.owner.patch(`/users/${person.id}`, { active: false });
        const faults = [];
        for (const [name, entry] of Object.entries(screensOf(firm)[role])) {
          faults.push(...(await faultsOn(page, entry, { name: `${role}-${name}-${language}`, language })));
        }
        assert.deepEqual(faults, []);
      });
    }
  }
});
