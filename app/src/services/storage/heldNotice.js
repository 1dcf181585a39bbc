import { storedFile } from './storedFile.js';

const NONE = Object.freeze([]);

/** The names of the sites whose work the server kept for a manager, until the person has read that. */
export function openHeldNotice(parts) {
  const file = storedFile(parts, 'held');
  return {
    ...file,
    siteNames: () => file.current()?.siteNames ?? NONE,
    add: (name) =>
      file.update((notice) =>
        notice?.siteNames.includes(name) ? notice : { siteNames: [...(notice?.siteNames ?? []), name] },
      ),
    clear: () => file.update(() => null),
  };
}
