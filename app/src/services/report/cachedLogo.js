import { fromByteArray } from 'base64-js';
import { http } from '../api/http';

const LOGO_PATH = 'cache/logo.json';

/** The logo as a data URI, or null unless the phone holds this very version of it. */
export async function cachedLogo(files, logoUrl) {
  const kept = await files
    .readText(LOGO_PATH)
    .then(JSON.parse)
    .catch(() => null);
  return kept?.logoUrl === logoUrl ? kept.dataUri : null;
}

export async function keepLogo(files, logoUrl) {
  if (!logoUrl || (await cachedLogo(files, logoUrl))) return;
  const { data, headers } = await http.get(logoUrl, { responseType: 'arraybuffer' });
  // A Wi-Fi sign-in page answers 200 too.
  if (headers['content-type'] !== 'image/png') return;
  const dataUri = `data:image/png;base64,${fromByteArray(new Uint8Array(data))}`;
  await files.writeText(LOGO_PATH, JSON.stringify({ logoUrl, dataUri }));
}
