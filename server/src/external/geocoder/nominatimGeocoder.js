import { latitude, longitude } from '@proof/domain/schemas/fields';

const [LATITUDE, LONGITUDE] = [latitude().required(), longitude().required()];

export function nominatimGeocoder(baseUrl, { timeoutMs = 8000 } = {}) {
  return {
    async locate(address) {
      const search = new URLSearchParams({ q: address, format: 'jsonv2', limit: '1' });
      const response = await fetch(`${baseUrl}/search?${search}`, {
        headers: { accept: 'application/json', 'user-agent': 'Proof Service' },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);
      const [place] = JSON.parse(text);
      if (place === undefined) return null;
      // Nominatim gives its numbers as text. It may match a street without the house, which the label shows.
      return {
        lat: LATITUDE.validateSync(place.lat),
        lng: LONGITUDE.validateSync(place.lon),
        label: place.display_name,
      };
    },
  };
}
