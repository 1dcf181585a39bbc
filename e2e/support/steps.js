import { fileURLToPath } from 'node:url';
import { lastCodeFor } from '../../server/test/support/people.js';

const WIDE_SCREEN = 1024;
const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));
const PRESSABLE = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'];

// Screens lower in the stack stay in the page, hidden; a dialog comes after what it covers.
const shown = (locator) => locator.filter({ visible: true });
const text = (page, words) => shown(page.getByText(words, { exact: true }));

/** The control with this accessible name, or else with this text in it. */
export function control(page, name) {
  const anyOf = (options) => PRESSABLE.map((role) => page.getByRole(role, options)).reduce((all, one) => all.or(one));
  const holdingText = anyOf().filter({ has: page.getByText(name, { exact: true }) });
  return shown(anyOf({ name, exact: true }).or(holdingText)).last();
}

export const press = (page, name) => control(page, name).click();

export const fill = (page, label, value) =>
  shown(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')))
    .last()
    .fill(value);

export async function chooseFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}

async function failWithScreen(page, cause) {
  const typed = await shown(page.locator('input, textarea')).evaluateAll((inputs) => inputs.map(({ value }) => value));
  const onScreen = (await page.locator('body').innerText()).replace(/\n+/g, ' | ');
  throw new Error(`${cause.message}\nOn screen: ${onScreen}\nTyped: ${typed.join(' | ')}`, { cause });
}

export const see = (page, words) =>
  text(page, words)
    .first()
    .waitFor()
    .catch((error) => failWithScreen(page, error));

export const gone = (page, words) => text(page, words).first().waitFor({ state: 'detached' });

export const moveTo = (page, { lat, lng, accuracyM = 15 }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });

export const screenshot = (page, name) =>
  page.screenshot({ path: `${SCREENSHOTS}${name}.png`, animations: 'disabled' });

/** Opens a drawer entry. A wide window has no menu button, since its drawer stays open. */
export async function goTo(page, label) {
  const entry = page.getByRole('navigation').getByText(label, { exact: true });
  if (page.viewportSize().width < WIDE_SCREEN) await press(page, /^(Open menu|Abrir (el )?menú)$/);
  await entry.click();
}

/** Picks options of a select field or a filter. An array is for a field that takes several. */
export async function choose(page, label, options) {
  await press(page, new RegExp(`^${label}(: .*)?$`));
  for (const option of [options].flat())
    await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
  if (Array.isArray(options)) await press(page, /^(Done|Listo)$/);
}

export async function signIn(stage, page, email) {
  await fill(page, /^(Email|Correo.*)$/, email);
  await press(page, /^(Send code|Enviar.*)$/);
  const code = page.getByRole('textbox', { name: /^(Code|Código)$/ });
  await code.waitFor();
  await code.fill(lastCodeFor(stage.server, email));
  await code.waitFor({ state: 'detached' });
}
