import { radians } from '@proof/domain/geo/distance';
import { fold } from '@proof/domain/text/fold';
import { newRecord, sortNameOf } from '../setupRecords.js';

/** A position on the unit sphere. Straight lines between these sort as haversine distances do, and need no SQL maths. */
export const unitVector = ({ lat, lng }) => ({
  x: Math.cos(radians(lat)) * Math.cos(radians(lng)),
  y: Math.cos(radians(lat)) * Math.sin(radians(lng)),
  z: Math.sin(radians(lat)),
});

/** The columns that are worked out from a site's own fields, for sorting and searching. */
export const siteColumns = (site) => ({
  sortName: sortNameOf(site.name),
  searchText: fold(`${site.name} ${site.address}`),
  ...unitVector(site),
});

export function newSiteRow(deps, actor, seq, site) {
  const { name, address = '', clientId = null, lat, lng, radiusM, notes = null, timeZone = null } = site;
  return {
    ...newRecord(deps, actor.companyId, site),
    ...siteColumns({ name, address, lat, lng }),
    clientId,
    address,
    lat,
    lng,
    radiusM: radiusM ?? actor.company.defaultRadiusM,
    notes,
    timeZone,
    selfLocated: Number(clientId === null),
    createdBy: actor.userId,
    version: seq,
  };
}
