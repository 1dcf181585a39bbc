import { authHeaders, serverAddress } from '../api/http';

/** An image source for a picture that needs the token. The image view fetches it and keeps it in memory only. */
export const remotePicture = async (path) => ({ uri: serverAddress(path), headers: authHeaders() });
