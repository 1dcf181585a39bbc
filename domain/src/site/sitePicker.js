import { distanceM } from '../geo/distance.js';
import { fold, rowsMatching } from '../text/fold.js';

// Three steps, from the costly and rare to the cheap and frequent: a keystroke repeats only the last.

/** Sites in name order, ready to be searched. */
export const indexSites = (sites) =>
  sites
    .map((site) => ({ site, text: fold(`${site.name} ${site.address ?? ''}`) }))
    .sort((first, second) => (first.text < second.text ? -1 : 1));

/** The entries with their `distanceM`, nearest first. Without a position they stay in name order. */
export function nearestFirst(entries, position) {
  if (!position) return entries;
  return entries
    .map(({ site, text }) => ({ site, text, distanceM: distanceM(position, site) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** The entries whose name or address holds every word of the query. */
export const searchSites = (entries, query) => rowsMatching(entries, query, ({ text }) => text);

/** The entries whose radius takes in the position that they were sorted by. */
export const withinRadius = (entries) => entries.filter((entry) => entry.distanceM <= entry.site.radiusM);
