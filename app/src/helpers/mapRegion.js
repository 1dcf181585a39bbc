import { METRES_PER_DEGREE, distanceM, radians } from '@proof/domain/geo/distance';
import { RADIUS_M } from '@proof/domain/limits';

const MARGIN = 1.3;

/** A map region centred on the first pin that takes in its radius and every other pin. */
export function regionAround([centre, ...others], radiusM) {
  const reachM = Math.max(radiusM || RADIUS_M.initial, ...others.map((pin) => distanceM(centre, pin)));
  const latitudeDelta = Math.min(90, (2 * MARGIN * reachM) / METRES_PER_DEGREE);
  const longitudeDelta = Math.min(180, latitudeDelta / Math.cos(radians(centre.lat)));
  return { latitude: centre.lat, longitude: centre.lng, latitudeDelta, longitudeDelta };
}
