import { CommonActions } from '@react-navigation/native';

// A section is a screen opened from the drawer, with whatever is pushed over it. Earlier sections stay in the
// stack, emptied, so that Back returns to them.
const KEY_PREFIX = 'section-';
let opened = 0;

export const startsSection = (routes, index) => index === 0 || Boolean(routes[index].key?.startsWith(KEY_PREFIX));

export const currentSectionIndex = (routes) => routes.findLastIndex((route, index) => startsSection(routes, index));

/** The action that opens a section and closes every pushed screen. A form with unsaved text asks first. */
export function openSection(name, stack) {
  const routes = stack.routes.filter((route, index) => startsSection(stack.routes, index));
  if (routes.at(-1).name !== name) routes.push({ name, key: `${KEY_PREFIX}${Date.now()}-${(opened += 1)}` });
  return { ...CommonActions.reset({ ...stack, routes, index: routes.length - 1 }), target: stack.key };
}
