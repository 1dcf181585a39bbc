import { RADIUS_M } from '../limits.js';
import { formatted, id, idList, integer, latitude, longitude, paragraph, record, text, timeZone } from './fields.js';
import { LONGEST, MOST } from './lengths.js';
import { nameSearch } from './search.js';

const place = { name: text(LONGEST.name).required(), lat: latitude().required(), lng: longitude().required() };
const address = text(LONGEST.address).required();

const details = record({
  ...place,
  address,
  clientId: id().required(),
  radiusM: integer(RADIUS_M.min, RADIUS_M.max).nullable(),
  notes: paragraph(LONGEST.notes).nullable(),
  timeZone: timeZone().nullable(),
  teamIds: idList(MOST.teams),
});

export const newSite = details.shape({ id: id() });
export const siteChanges = details.partial();
export const siteHere = record(place);
export const geocodeRequest = record({ address });

/** Whether a new site gives no more than a name and a position, as "New site here" does. */
export const isSiteHere = (site) =>
  Object.entries(site).every(([field, value]) => value === undefined || field === 'id' || field in place);

const unlessSiteHere = (field) =>
  field.optional().test({
    name: 'requiredOfFullSite',
    message: { code: 'required' },
    test: (value, { parent }) => value !== undefined || isSiteHere(parent),
  });

export const anyNewSite = newSite.shape({
  address: unlessSiteHere(address),
  clientId: unlessSiteHere(details.fields.clientId),
});

/** `{lat, lng}` from `51.5,-0.12`, or null. */
export function readPosition(typed) {
  const [, lat, lng] = /^([^,]+),([^,]+)$/.exec(typed) ?? [];
  if (!place.lat.isValidSync(lat) || !place.lng.isValidSync(lng)) return null;
  return { lat: place.lat.cast(lat), lng: place.lng.cast(lng) };
}

export const siteFilters = nameSearch.shape({
  clientId: id(),
  teamId: id(),
  near: formatted('not_a_position', (value) => readPosition(value) !== null),
});
