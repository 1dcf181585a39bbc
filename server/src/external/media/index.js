import { diskMedia } from './diskMedia.js';
import { s3Media } from './s3Media.js';

/**
 * A media store is `{put(key, bytes), read(key), stream(key), remove(key), keys(), close()}`.
 *
 * `put` resolves once the bytes would survive a power cut. `read` and `stream` reject with the code ENOENT for an
 * unknown key. `keys` is an async iterable. Keys are made by the server, never taken from a request.
 */
export const openMedia = async (config) => (config.s3 ? s3Media(config.s3) : diskMedia(config));
