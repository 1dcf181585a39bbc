import { localDate } from '../time/localTime.js';

export const blankItem = ({ id, label, required, needsPhoto }) => ({
  itemId: id,
  label,
  required,
  needsPhoto,
  done: false,
  at: null,
  note: null,
  photoIds: [],
});

export const templateFields = (template) => ({
  templateId: template?.id ?? null,
  templateVersion: template?.version ?? null,
  checklist: template?.items.map(blankItem) ?? [],
});

export const siteFields = (site, company) => ({
  siteId: site.id,
  clientId: site.clientId ?? null,
  site: {
    id: site.id,
    version: site.version,
    name: site.name,
    address: site.address ?? null,
    lat: site.lat,
    lng: site.lng,
    radiusM: site.radiusM ?? company.defaultRadiusM,
    timeZone: site.timeZone ?? company.timeZone,
    offsets: site.offsets ?? company.offsets,
  },
});

/** A visit with nothing in it, not even a site. */
export const blankVisit = ({ id, companyId, createdBy, now }) => ({
  id,
  companyId,
  createdBy,
  createdAt: new Date(now).toISOString(),
  updatedAt: new Date(now).toISOString(),
  version: 0,
  state: 'scheduled',
  adHoc: false,
  scheduleId: null,
  scheduledAt: null,
  cancelledAt: null,
  reopenedFromId: null,
  reopenedAsId: null,
  clientName: null,
  ...templateFields(null),
  assignedIds: [],
  teamIds: [],
  crewIds: [],
  crew: [],
  checkIn: null,
  checkOut: null,
  attendance: [],
  photos: [],
  photoProgress: { received: 0, expected: 0 },
  flags: [],
  heldCount: 0,
  reportFrom: null,
  reportStatus: 'none',
  reportError: null,
  reportErrorCode: null,
  reportUrl: null,
});

/** The visit behind a Quick Check-In, before the check-in is merged into it. */
export function quickVisit({ id, site, template, user, company, now }) {
  const place = siteFields(site, company);
  return {
    ...blankVisit({ id, companyId: company.id, createdBy: user.id, now }),
    ...place,
    ...templateFields(template),
    adHoc: true,
    date: localDate(now, place.site.offsets),
    assignedIds: [user.id],
    crewIds: [user.id],
    crew: [{ id: user.id, name: user.name }],
  };
}
