import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { S3mini } from 's3mini';
import { freePort } from '../../../scripts/lib/freePort.js';
import { eventually } from './eventually.js';
import { scratchFolder } from './scratch.js';

/** SeaweedFS on loopback, from the `weed` on PATH. `settings(bucket)` gives the S3_* settings that reach it. */
export async function startSeaweed() {
  const folder = await scratchFolder();
  const [accessKey, secretKey] = ['proof', randomUUID()];
  const identity = {
    name: 'proof',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const options = { dir: '.', ip: '127.0.0.1', 'ip.bind': '127.0.0.1', 's3.config': 's3.json', 's3.port.iceberg': 0 };
  Object.assign(options, { 'master.telemetry': false, 'master.volumeSizeLimitMB': 16, 'volume.max': 100 });
  Object.assign(options, {
    'volume.minFreeSpace': '10MiB',
    'filer.localSocket': 'filer.sock',
    's3.localSocket': 's3.sock',
  });
  for (const part of ['master', 'volume', 'filer', 's3']) {
    Object.assign(options, { [`${part}.port`]: await freePort(), [`${part}.port.grpc`]: await freePort() });
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const endpoint = `http://127.0.0.1:${options['s3.port']}`;
  const probe = new S3mini({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    endpoint: `${endpoint}/probe`,
    region: 'us-east-1',
  });

  let weed;
  async function start() {
    weed = spawn('weed', ['-logtostderr', 'server', '-s3', ...flags], { cwd: folder, stdio: 'ignore' });
    await once(weed, 'spawn');
    const takesFiles = () => probe.createBucket().then(() => probe.putObject('ready', 'yes'));
    await eventually(() => takesFiles().catch(() => false), 120_000);
  }
  await start();

  return {
    settings: (bucket) => ({
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    }),
    start,
    stop: () => weed.kill('SIGKILL') && once(weed, 'close'),
  };
}
