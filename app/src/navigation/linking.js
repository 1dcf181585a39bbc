import { getStateFromPath } from '@react-navigation/native';
import { host } from '../services/device/host';

// A drawer wraps the stack of screens in a route of its own.
export const PAGES = 'Pages';

/** The navigation state whose stack holds these routes. */
export const stateWith = ({ menu }, routes) =>
  menu.length > 0 ? { routes: [{ name: PAGES, state: { routes } }] } : { routes };

/** Addresses under /app. One that this person cannot open leads home. */
export function linkingFor(plan, { signedIn }) {
  const paths = Object.fromEntries(plan.screens.map(({ name, path }) => [name, path]));
  const flat = { path: 'app', screens: paths };

  // An editor's address continues its list's.
  const listAbove = (name) => plan.menu.find(({ screen }) => `${paths[name]}`.startsWith(`${paths[screen]}/`))?.screen;

  function routesFor(path) {
    const route = getStateFromPath(path, flat)?.routes[0];
    // Sign-in keeps the address that it stands in for, so that the link opens afterwards, even after a reload.
    if (!route) return [{ name: plan.home, path: signedIn ? undefined : path }];
    const topLevel = route.name === plan.home || plan.menu.some(({ screen }) => screen === route.name);
    return topLevel ? [route] : [{ name: listAbove(route.name) ?? plan.home }, route];
  }

  return {
    prefixes: host.linkPrefixes(),
    config: plan.menu.length > 0 ? { path: 'app', screens: { [PAGES]: { screens: paths } } } : flat,
    getStateFromPath: (path) => stateWith(plan, routesFor(path)),
  };
}
