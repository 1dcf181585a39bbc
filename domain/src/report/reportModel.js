import { formatDistance } from '../geo/distance.js';
import { PHOTO_PHASES } from '../limits.js';
import { MINUTE, formatDuration, localDate, localTime, millis, offsetLabel } from '../time/localTime.js';
import { clientView } from '../visit/clientView.js';
import { timeOnSiteText } from '../visit/timeOnSite.js';
import { reportWords } from './reportWords.js';

const LETTER = { width: 612, height: 792, margin: 36 };
const A4 = { width: 595, height: 842, margin: 36 };
const LETTER_ZONES = /^(America\/(?!Argentina|Sao_Paulo|Lima|Montevideo)|US\/|Canada\/|Pacific\/Honolulu)/;

// Not localeCompare, whose order differs between JavaScript engines.
const inTimeOrder = (timeOf, idOf) => (a, b) => millis(timeOf(a)) - millis(timeOf(b)) || (idOf(a) < idOf(b) ? -1 : 1);

const moment = (instant, offsets) => ({ date: localDate(instant, offsets), time: localTime(instant, offsets) });

const stop = (fix, offsets) => ({
  ...moment(fix.at, offsets),
  verified: fix.verified,
  distance: Number.isFinite(fix.distanceM) ? formatDistance(fix.distanceM) : null,
});

const crewNames = (attendance) =>
  [...attendance]
    .sort(
      inTimeOrder(
        (person) => (person.checkIn ?? person.checkOut)?.at ?? 0,
        (person) => person.name,
      ),
    )
    .map((person) => person.name);

function photoGroups(photos, offsets) {
  const ordered = [...photos].sort(
    inTimeOrder(
      (photo) => photo.takenAt,
      (photo) => photo.id,
    ),
  );
  return PHOTO_PHASES.map((phase) => ({
    phase,
    photos: ordered
      .filter((photo) => photo.phase === phase)
      .map((photo) => ({ id: photo.id, ...moment(photo.takenAt, offsets), caption: photo.caption || null })),
  })).filter((group) => group.photos.length > 0);
}

function photoGap({ flags, photoProgress }) {
  const missing = flags.includes('photos_missing') ? photoProgress.expected - photoProgress.received : 0;
  return missing > 0 ? { missing, all: photoProgress.expected } : null;
}

/**
 * Everything that the report of a completed visit shows. It is read from the client's view alone, so nothing
 * private can reach a PDF or an email. `evidence` and `brand` hold only values that a phone and the server
 * work out alike; see evidenceText.js.
 */
export function reportModel({ visit: fullVisit, company }) {
  const visit = clientView(fullVisit);
  const { site, checkIn, checkOut } = visit;
  const groups = photoGroups(visit.photos, site.offsets);
  return {
    brand: {
      name: company.name,
      colour: company.brandColor,
      logoUrl: company.logoUrl ?? null,
      language: company.language,
    },
    evidence: {
      visitId: visit.id,
      clientName: visit.clientName ?? null,
      site: { name: site.name, address: site.address || null, radius: formatDistance(site.radiusM) },
      offset: [...new Set([checkIn, checkOut].map(({ at }) => offsetLabel(at, site.offsets)))].join(' / '),
      crew: crewNames(visit.attendance),
      checkIn: stop(checkIn, site.offsets),
      checkOut: stop(checkOut, site.offsets),
      // Hashed but not shown. Any change to `evidence` would have every stored report issued anew.
      duration: formatDuration((millis(checkOut.at) - millis(checkIn.at)) / MINUTE),
      checklist: visit.checklist.map(({ label, required, done }) => ({ label, required, done })),
      groups,
      photoGap: photoGap(visit),
      notices: Object.keys(reportWords('en').notices).filter((flag) => visit.flags.includes(flag)),
    },
    timeOnSite: timeOnSiteText(visit) ?? formatDuration(0),
    photoIds: groups.flatMap((group) => group.photos.map((photo) => photo.id)),
    aspects: Object.fromEntries(visit.photos.map(({ id, width, height }) => [id, width / height || 4 / 3])),
    page: LETTER_ZONES.test(site.timeZone) ? LETTER : A4,
  };
}
