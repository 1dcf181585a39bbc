import { collection } from './collection';
import { http } from './http';

// Rows without coordinates are looked up one by one, at the geocoder's pace.
const IMPORT_TIMEOUT_MS = 10 * 60_000;

export const sitesApi = {
  ...collection('/sites'),
  geocode: async (address) => (await http.post('/geocode', { address })).data,

  /** Takes the file's bytes. Decoding them here would garble a file that the server should refuse. */
  async importCsv(bytes, { dryRun }) {
    const request = { params: { dryRun }, headers: { 'Content-Type': 'text/csv' }, timeout: IMPORT_TIMEOUT_MS };
    return (await http.post('/sites/import', Uint8Array.from(bytes).buffer, request)).data;
  },
};
