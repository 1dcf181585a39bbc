import { Readable } from 'node:stream';
import { S3mini } from 's3mini';
import { StartupError } from '../../config.js';

const TIMEOUT_MS = 60_000;
const KEYS_PER_PAGE = 1000;

// Whatever the store's trouble, the request was sound and is worth repeating.
function outage(cause) {
  throw Object.assign(new Error('The object store failed', { cause }), { outage: true });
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
    const response = await client.getObjectResponse(key).catch(outage);
    if (!response) throw Object.assign(new Error(`No file is stored as ${key}`), { code: 'ENOENT' });
    return Buffer.from(await response.arrayBuffer().catch(outage));
  }

  return {
    put: async (key, bytes) => void (await client.putObject(key, bytes).catch(outage)),
    read,
    // Read whole, since the client's timeout would otherwise cut off a download to a slow phone.
    stream: async (key) => Readable.from([await read(key)]),
    remove: async (key) => void (await client.deleteObject(key).catch(outage)),
    async *keys() {
      let token;
      do {
        const page = await client.listObjectsPaged('/', '', KEYS_PER_PAGE, token).catch(outage);
        yield* page.objects.map((object) => object.Key).filter((key) => !key.endsWith('/'));
        token = page.nextContinuationToken;
      } while (token);
    },
    close() {},
  };
}
