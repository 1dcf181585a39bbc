import { storedFile } from './storedFile.js';

const EMPTY = { sites: [], templates: [] };

/** The sites and checklist templates that a Quick Check-In needs. In a file, as 10,000 sites outgrow AsyncStorage. */
export function openSetupCopy(parts) {
  const file = storedFile(parts, 'setup');
  const withSites = (known, sites, removedIds) => {
    const replaced = new Set([...removedIds, ...sites.map(({ id }) => id)]);
    return [...known.filter(({ id }) => !replaced.has(id)), ...sites];
  };

  return {
    ...file,
    clear: () => file.update(() => null),
    addSite: (site) => file.update((copy) => ({ ...EMPTY, ...copy, sites: withSites(copy?.sites ?? [], [site], []) })),

    apply: ({ since, full, sites, removedSiteIds, templates }) =>
      file.update((copy) => {
        const sitesChanged = full || sites.length > 0 || removedSiteIds.length > 0;
        if (copy && !sitesChanged && !templates) return copy;
        const known = copy ?? EMPTY;
        return {
          since,
          sites: sitesChanged ? withSites(full ? [] : known.sites, sites, removedSiteIds) : known.sites,
          templates: templates ?? known.templates,
        };
      }),
  };
}
