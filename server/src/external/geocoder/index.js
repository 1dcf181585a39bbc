import { nominatimGeocoder } from './nominatimGeocoder.js';

/**
 * A geocoder is `{locate(address)}`. It resolves with `{lat, lng, label}`, or null when nothing matches,
 * and rejects when it cannot say. Without GEOCODER_URL there is none.
 */
export const openGeocoder = ({ geocoderUrl }) => (geocoderUrl ? nominatimGeocoder(geocoderUrl) : null);
