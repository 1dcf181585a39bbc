import { t } from 'i18next';
import { formatDistance } from '@proof/domain/geo/distance';

/** `Verified · 40 m from the site (radius 150 m)`, for a recorded check-in or check-out. */
export function presenceText({ verified, distanceM }, site) {
  const where =
    distanceM === null
      ? t('field.verdict.no_fix.title')
      : t('field.presence.distance', { distance: formatDistance(distanceM), radius: formatDistance(site.radiusM) });
  return `${t(verified ? 'field.presence.verified' : 'field.presence.flagged')} · ${where}`;
}
