import { CommonActions } from '@react-navigation/native';

// A section is a screen opened from the drawer, with whatever is pushed over it. Earlier sections stay in the
// stack, emptied, so that Back returns to them.
const KEY_PREFIX = 'section-';
const MOST_REMEMBERED = 30;
let opened = 0;

const asSection = ({ name, params }) => ({ name, params, key: `${KEY_PREFIX}${Date.now()}-${(opened += 1)}` });

export const startsSection = (routes, index) => index === 0 || Boolean(routes[index].key?.startsWith(KEY_PREFIX));

export const currentSectionIndex = (routes) => routes.findLastIndex((route, index) => startsSection(routes, index));

/** The action that opens a section and closes every pushed screen. A form with unsaved text asks first. */
export function openSection(name, stack) {
  const sections = stack.routes.filter((route, index) => startsSection(stack.routes, index));
  const current = sections.pop();
  // Under a new key the section that is left counts as removed, which is what makes its form ask.
  const top = current.name === name ? [current] : [asSection(current), asSection({ name })];
  const routes = [...sections.slice(-MOST_REMEMBERED), ...top];
  return { ...CommonActions.reset({ ...stack, routes, index: routes.length - 1 }), target: stack.key };
}
