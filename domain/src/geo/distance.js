const EARTH_RADIUS_M = 6_371_000;

export const radians = (degrees) => (degrees * Math.PI) / 180;

/** Along a meridian. */
export const METRES_PER_DEGREE = EARTH_RADIUS_M * radians(1);

/** Haversine distance in metres between two `{lat, lng}` points. */
export function distanceM(from, to) {
  const halfChord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

export const hasPosition = (point) => Number.isFinite(point?.lat) && Number.isFinite(point?.lng);

export const formatDistance = (metres) =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`;

export const formatPosition = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
