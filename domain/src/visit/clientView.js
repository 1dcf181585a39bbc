import { pick } from '../pick.js';
import { visiblePhotos } from './visitPhotos.js';

// Each list names what a client may see. A field added to a visit stays private until it is added here.
const VISIT_FIELDS = [
  ...['id', 'companyId', 'siteId', 'clientId', 'clientName', 'adHoc', 'state', 'scheduledAt', 'date'],
  ...['photoProgress', 'reportStatus', 'reportUrl', 'version', 'createdAt', 'updatedAt'],
];
const SITE_FIELDS = ['id', 'name', 'address', 'lat', 'lng', 'radiusM', 'timeZone', 'offsets'];
const FIX_FIELDS = ['at', 'receivedAt', 'lat', 'lng', 'accuracyM', 'distanceM', 'verified'];
const ITEM_FIELDS = ['itemId', 'label', 'required', 'needsPhoto', 'done', 'at', 'photoIds'];
const PHOTO_FIELDS = [
  ...['id', 'visitId', 'phase', 'takenAt', 'lat', 'lng', 'accuracyM', 'fixAgeS', 'distanceM', 'itemId', 'caption'],
  ...['pairedWith', 'stamped', 'width', 'height', 'sha256', 'receivedAt', 'takenByName', 'uploadState'],
];
const FLAGS = [
  ...['check_in_unverified', 'check_out_unverified', 'clock_mismatch', 'mock_location'],
  ...['self_located', 'synced_late', 'photos_missing'],
];

export const CLIENT_VISIBLE_STATES = ['in_progress', 'completed'];

const clientFix = (fix) => (fix ? pick(fix, FIX_FIELDS) : null);

const fixesOf = ({ checkIn, checkOut }) => ({
  checkIn: clientFix(checkIn),
  checkOut: clientFix(checkOut),
});

const clientPhoto = (photo) => pick(photo, PHOTO_FIELDS);

export const isClientFlag = (flag) => FLAGS.includes(flag);

/** All that the portal and the PDF may show of a visit. */
export const clientView = (visit) => ({
  ...pick(visit, VISIT_FIELDS),
  ...fixesOf(visit),
  site: pick(visit.site, SITE_FIELDS),
  crew: visit.crew.map(({ id, name }) => ({ id, name })),
  attendance: visit.attendance.map((entry) => ({ userId: entry.userId, name: entry.name, ...fixesOf(entry) })),
  checklist: visit.checklist.map((item) => pick(item, ITEM_FIELDS)),
  photos: visiblePhotos(visit).map(clientPhoto),
  flags: visit.flags.filter(isClientFlag),
});
