import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';
import App from '../../App';
import { fakePicker } from '../fakes/@react-native-community/datetimepicker';

const PRESSABLE = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'togglebutton', 'combobox'];

const isControl = ({ type, props }) =>
  typeof type === 'string' && PRESSABLE.includes(props.role ?? props.accessibilityRole);
const isDisabled = ({ props }) => props['aria-disabled'] ?? props.accessibilityState?.disabled;
const controlAround = (element) => element && (isControl(element) ? element : controlAround(element.parent));

/** The control with this accessible name, or else with this text in it. An open dialog covers all the others. */
export function control(name) {
  const dialog = screen.UNSAFE_queryAllByType('Modal').at(-1);
  const area = dialog ? within(dialog) : screen;
  const matches = [area.queryAllByLabelText(name), area.queryAllByText(name)];
  const controls = new Set(matches.flat().map(controlAround).filter(Boolean));
  const found =
    controls.size > 1 ? screen.UNSAFE_root.findAll((element) => controls.has(element)).at(-1) : [...controls][0];
  if (!found) throw new Error(`No control is named ${name}`);
  return found;
}

/** All the text in view. */
export const screenText = () =>
  screen
    .queryAllByText(/\S/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
    .join(' | ');

const withScreenText = (error) => new Error(`${error.message.split('\n\n<')[0]}\nOn screen: ${screenText()}`);

// Searching a whole app is slow, so the polls leave it time to work in between.
export const until = (check) => waitFor(check, { interval: 100, onTimeout: withScreenText });

export async function press(name) {
  const enabled = await until(() => {
    const found = control(name);
    if (isDisabled(found)) throw new Error(`${name} is disabled`);
    return found;
  });
  fireEvent.press(enabled, { nativeEvent: {}, preventDefault() {}, stopPropagation() {} });
}

export async function fill(label, text) {
  const input = await until(() => {
    const found = screen.queryAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
    if (!found) throw new Error(`No field is labelled ${label}`);
    return found;
  });
  fireEvent.changeText(input, text);
}

export const see = (text) =>
  until(() => {
    const [found] = screen.queryAllByText(text);
    if (!found) throw new Error(`${text} is not shown`);
    return found;
  });

export const gone = (text) =>
  until(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`${text} is still shown`);
  });

export const pullToRefresh = () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

export async function goTo(drawerLabel) {
  await press('Open menu');
  await press(drawerLabel);
}

/** Picks options of a select field or a filter. An array is for a field that takes several. */
export async function choose(label, options) {
  await press(new RegExp(`^${label}(: .*)?$`));
  for (const option of [options].flat()) await press(option);
  if (Array.isArray(options)) await press('Done');
}

/** Sets a date field (`2027-01-06`) or a time field (`08:00`) through the system's picker. */
export async function pick(label, value) {
  await press(new RegExp(`^${label}(: .*)?$`));
  await until(() => expect(fakePicker.isOpen()).toBe(true));
  act(() => fakePicker.choose(new Date(value.includes(':') ? `2001-01-15T${value}:00` : `${value}T12:00:00`)));
  if (Platform.OS === 'ios') await press('Done');
}

export async function signIn(server, email) {
  await fill('Server address', server.url);
  await fill('Email', email);
  await press('Send code');
  await until(() => expect(screen.queryAllByLabelText('Code').length).toBeGreaterThan(0));
  await fill('Code', await server.codeFor(email));
  await until(() => {
    if (screen.queryAllByLabelText('Code').length > 0) throw new Error(`Not signed in`);
  });
}

/** Starts the whole app, and signs `person` in if one is given. */
export async function openApp(server, person) {
  render(<App />);
  if (person) await signIn(server, person.email);
}

/** Closes the app and starts it again on the same storage. */
export async function reopenApp() {
  await screen.unmountAsync();
  render(<App />);
}
