const DEGREES_PER_MINUTE = 360 / (24 * 60);
// No clock is much over three hours from the sun. Western China's and summer Alaska's are the farthest.
const FITS_WITHIN_DEGREES = 50;
// Nearer the equator than this, a latitude is too ordinary to be taken for a longitude.
const POLAR_DEGREES = 60;

/**
 * The slip that would explain a position far outside its time zone: `wrong_sign`, `swapped`, or null for none.
 * Near Greenwich and the date line both signs fit, so no slip is seen there.
 */
export function typingSlip({ lat, lng }, offsetMinutes) {
  const awayFromZone = (degrees) => Math.abs(((degrees - offsetMinutes * DEGREES_PER_MINUTE + 900) % 360) - 180);
  const fits = (degrees) => awayFromZone(degrees) <= FITS_WITHIN_DEGREES;
  if (fits(lng)) return null;
  if (Math.abs(lat) > POLAR_DEGREES && Math.abs(lng) < POLAR_DEGREES && fits(lat)) return 'swapped';
  return fits(-lng) ? 'wrong_sign' : null;
}
