import { refusal } from '../../errors.js';

export async function geocode({ geocoder, log }, address) {
  if (!geocoder) throw refusal('geocoder_unavailable');
  const place = await geocoder.locate(address).catch((error) => {
    log.warn({ err: error }, 'The geocoder failed');
    throw refusal('geocoder_unavailable');
  });
  if (!place) throw refusal('address_not_found');
  return place;
}
