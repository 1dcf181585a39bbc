const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** A good fix this far north of a site. */
export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng, accuracyM: 15 });
