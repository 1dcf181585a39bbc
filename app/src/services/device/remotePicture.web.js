import { http } from '../api/http';
import { dataUriOf } from './dataUri.web';

const DOWNLOAD_TIMEOUT_MS = 120_000;

// An <img> cannot send the token. A data: address, unlike an object URL, is freed with whatever holds it.
export async function remotePicture(path) {
  const { data } = await http.get(path, { responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS });
  return { uri: await dataUriOf(data) };
}
