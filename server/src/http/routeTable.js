import { ACCESS_RULES } from '../access/rules.js';
import { loadFolder } from '../loadFolder.js';

export function requireAccessRules(routes) {
  const unruled = routes.find(({ access }) => !Object.hasOwn(ACCESS_RULES, access));
  if (unruled) throw new Error(`${unruled.method} ${unruled.url} declares no access rule`);
  return routes;
}

/** Every route of the API: the `routes` of each file in resources/. */
export const loadRoutes = async () =>
  requireAccessRules(await loadFolder(new URL('../resources/', import.meta.url), 'routes'));
