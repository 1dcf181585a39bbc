import { drawerEntriesFor, isOpenTo } from '../data/drawerEntries';
import { screens as field } from '../screens/App/Field';
import { screens as office } from '../screens/App/Office';
import { screens as outbox } from '../screens/App/Outbox';
import { screens as photos } from '../screens/App/Photos';
import { screens as setup } from '../screens/App/Setup';
import { screens as auth } from '../screens/Auth';
import { deferred } from './deferred';

const loadWithGestures = async (name) => (await import('./gestureScreens')).gestureScreens[name]();

export const StaffDrawer = deferred(() => import('./StaffDrawer'));

const SCREENS = [auth, field, office, outbox, photos, setup].flat().map((screen) => ({
  ...screen,
  component: deferred(screen.usesGestures ? () => loadWithGestures(screen.name) : screen.load),
}));

export const screenNamed = (name) => SCREENS.find((screen) => screen.name === name);

/**
 * What this session can open: its `screens`, the one that is `home`, and the `menu` of its drawer.
 * Whoever is not signed in to a company has one screen, and the public ones.
 */
export function screenPlan({ status, user }) {
  if (status !== 'signed_in') {
    const home = status === 'joining' ? 'Join' : 'SignIn';
    return { home, menu: [], screens: SCREENS.filter(({ name, roles }) => name === home || roles === 'public') };
  }
  const screens = SCREENS.filter((screen) => screen.roles === 'public' || isOpenTo(user, screen));
  const menu = drawerEntriesFor(user);
  return { home: menu[0]?.screen ?? 'Portal', menu, screens };
}

/** Starts loading what this person sees first, while their workspace is still being opened. */
export function preloadHome(session) {
  const { home, menu } = screenPlan(session);
  if (menu.length > 0) StaffDrawer.preload();
  screenNamed(home).component.preload();
}
