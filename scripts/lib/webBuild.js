import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { StartupError } from '../../server/src/config.js';
import { APP, ROOT, runExpo } from './run.js';

const SOURCE_FOLDERS = ['app/src', 'app/locales', 'app/assets', 'app/public', 'domain/src'];
const STAMP = '.source-hash';
const WORKER = 'service-worker.js';

async function filesIn(folder, recursive = true) {
  const entries = await readdir(folder, { recursive, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

async function hashSources() {
  const nested = await Promise.all(SOURCE_FOLDERS.map((folder) => filesIn(path.join(ROOT, folder))));
  const files = [...nested.flat(), ...(await filesIn(APP, false)), path.join(ROOT, 'package-lock.json')];
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(path.relative(ROOT, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function exportApp(folder) {
  console.log('Building the browser app. This takes a minute or two the first time.');
  const output = [];
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
    env: { WEB_BASE_PATH: '/app', NODE_ENV: 'production' },
    onOutput: (chunk) => output.push(chunk),
  }).catch((error) => {
    throw new StartupError(`${Buffer.concat(output)}\nThe browser app could not be built: ${error.message}`);
  });
}

/** Lists what the service worker keeps for offline use, and changes the worker so that browsers fetch the new build. */
async function prepareOffline(folder, hash) {
  const names = (await filesIn(folder)).map((file) => path.relative(folder, file).replaceAll(path.sep, '/'));
  const urls = names.filter((name) => ![WORKER, 'metadata.json'].includes(name)).map((name) => `/app/${name}`);
  await writeFile(path.join(folder, 'precache.json'), JSON.stringify(urls));
  await appendFile(path.join(folder, WORKER), `// build ${hash}\n`);
}

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Exports the browser app into `webDir` unless it is up to date. A failed build leaves the former one in place. */
export async function buildWeb(webDir) {
  const hash = await hashSources();
  const stamp = path.join(webDir, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, 'utf8')) === hash) return;
  await mkdir(webDir, { recursive: true });
  if (!existsSync(path.join(webDir, '_expo')) && (await readdir(webDir)).length > 0) {
    throw new StartupError('WEB_DIR must be an empty folder or an earlier build, since a build replaces it.');
  }

  const scratch = await mkdtemp(`${webDir}-`);
  const built = path.join(scratch, 'new');
  try {
    await exportApp(built);
    await prepareOffline(built, hash);
    await Promise.all(
      (await filesIn(built)).filter((file) => /\.(js|css|html|json|svg|ico)$/.test(file)).map(compress),
    );
    await writeFile(path.join(built, STAMP), hash);
    await rename(webDir, path.join(scratch, 'old'));
    await rename(built, webDir);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
