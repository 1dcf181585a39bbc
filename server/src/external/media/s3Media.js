import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { S3mini } from 's3mini';
import { StartupError } from '../../config.js';

const TIMEOUT_MS = 60_000;
const RETRY_WAITS_MS = [200, 1000, 3000];
const KEYS_PER_PAGE = 1000;

/** An S3 store answers 5xx now and then, and expects a repeat. Any failure beyond that is an outage. */
async function ask(request, waits = RETRY_WAITS_MS) {
  try {
    return await request();
  } catch (cause) {
    if (cause.status >= 500 && waits.length > 0) return setTimeout(waits[0]).then(() => ask(request, waits.slice(1)));
    throw Object.assign(new Error('The object store failed', { cause }), { outage: true });
  }
}

export async function s3Media({ endpoint, bucket, ...credentials }) {
  const client = new S3mini({ ...credentials, endpoint: `${endpoint}/${bucket}`, requestAbortTimeout: TIMEOUT_MS });

  const usable = await client
    .bucketExists()
    .then((exists) => exists || client.createBucket())
    .catch((cause) => {
      throw new StartupError(`The object store at S3_ENDPOINT cannot be used: ${cause.message}`, { cause });
    });
  if (!usable) {
    throw new StartupError(
      'S3_BUCKET can be neither opened nor created with S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }

  async function read(key) {
    const response = await ask(() => client.getObjectResponse(key));
    if (!response) throw Object.assign(new Error(`No file is stored as ${key}`), { code: 'ENOENT' });
    return Buffer.from(await ask(() => response.arrayBuffer()));
  }

  return {
    // Copied, since fetch refuses the shared memory in which an upload arrives.
    put: async (key, bytes) => void (await ask(() => client.putObject(key, Buffer.from(bytes)))),
    read,
    // Read whole, since the client's timeout would otherwise cut off a download to a slow phone.
    stream: async (key) => Readable.from([await read(key)]),
    remove: async (key) => void (await ask(() => client.deleteObject(key))),
    async *keys() {
      let token;
      do {
        const page = await ask(() => client.listObjectsPaged('/', '', KEYS_PER_PAGE, token));
        yield* page.objects.map((object) => object.Key).filter((key) => !key.endsWith('/'));
        token = page.nextContinuationToken;
      } while (token);
    },
    close() {},
  };
}
