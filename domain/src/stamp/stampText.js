import { formatDistance, formatPosition, hasPosition } from '../geo/distance.js';
import { formatDuration, localDate, localTime, offsetLabel } from '../time/localTime.js';

/** A fix older than this no longer says where the phone is now. */
export const FRESH_FIX_S = 30;

const WORDS = {
  en: {
    before: 'BEFORE',
    during: 'DURING',
    after: 'AFTER',
    noFix: 'No GPS',
    mocked: 'simulated position',
    age: (age) => `fix ${age} old`,
  },
  es: {
    before: 'ANTES',
    during: 'DURANTE',
    after: 'DESPUÉS',
    noFix: 'Sin GPS',
    mocked: 'posición simulada',
    age: (age) => `posición de hace ${age}`,
  },
};

const formatAge = (seconds) => (seconds < 120 ? `${Math.round(seconds)} s` : formatDuration(seconds / 60));

/** `2027-01-06 14:05:09 UTC-06:00` */
export const formatMoment = (instant, offsets) =>
  `${localDate(instant, offsets)} ${localTime(instant, offsets, { seconds: true })} ${offsetLabel(instant, offsets)}`;

/** Where the phone was, as far as it knew. The site's own position never stands in for it. */
export function describePosition(photo, language) {
  const words = WORDS[language];
  if (!hasPosition(photo)) return words.noFix;
  const accuracy = Number.isFinite(photo.accuracyM) ? ` ±${formatDistance(photo.accuracyM)}` : '';
  return [
    formatPosition(photo) + accuracy,
    photo.fixAgeS > FRESH_FIX_S && words.age(formatAge(photo.fixAgeS)),
    photo.mocked && words.mocked,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The site has a line of its own, so that a right-to-left name cannot reorder the figures. */
export const stampText = ({ photo, site, language }) => ({
  moment: `${WORDS[language][photo.phase]} · ${formatMoment(photo.takenAt, site.offsets)}`,
  position: describePosition(photo, language),
  site: site.name.normalize('NFC').replace(/\s+/g, ' ').trim(),
});
