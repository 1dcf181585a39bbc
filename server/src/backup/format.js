// A backup is a folder:
//   manifest.json     the format, the migrations applied, and which snapshot is current. Written last.
//   snapshot-ID/      tables/NAME.jsonl.gz, one row a line, and media.jsonl.gz, each file's key and SHA-256
//   media/KEY         the files, shared by successive backups to this folder
import { hash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { StartupError } from '../config.js';

export const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const FILES_AT_ONCE = 8;
const WRITE_CHUNK = 256 * 1024;

export const tableFile = (folder, snapshot, table) => path.join(folder, snapshot, 'tables', `${table}.jsonl.gz`);
export const mediaIndex = (folder, snapshot) => path.join(folder, snapshot, 'media.jsonl.gz');
export const checksum = (bytes) => hash('sha256', bytes);

/** What a folder holds, leaving out what a freshly mounted disk already has. */
export const contentsOf = async (folder) =>
  existsSync(folder) ? (await readdir(folder)).filter((name) => name !== 'lost+found') : [];

/** The folder's manifest, or null if it has none. */
export async function readManifest(folder) {
  const file = path.join(folder, MANIFEST);
  if (!existsSync(file)) return null;
  const manifest = JSON.parse(await readFile(file, 'utf8'));
  if (manifest.format > FORMAT) throw new StartupError(`${folder} was made by a newer version of Proof Service.`);
  if (!/^snapshot-[\w-]+$/.test(manifest.snapshot)) throw new StartupError(`${folder} is not a Proof Service backup.`);
  return manifest;
}

/** Writes records, one a line, and returns how many there were. */
export async function writeRecords(file, records) {
  let count = 0;
  async function* chunks() {
    let text = '';
    for await (const record of records) {
      count += 1;
      text += `${JSON.stringify(record)}\n`;
      if (text.length < WRITE_CHUNK) continue;
      yield text;
      text = '';
    }
    yield text;
  }
  await mkdir(path.dirname(file), { recursive: true });
  await pipeline(chunks, createGzip(), createWriteStream(file, { flush: true }));
  return count;
}

/** Reads them back. Gzip's own checksum catches damage, and `expected` a file that is whole but wrong. */
export async function* readRecords(file, expected) {
  let count = 0;
  let unfinished = '';
  try {
    // An error in either stream ends the loop below, so the callback has nothing to do.
    for await (const text of connect(createReadStream(file), createGunzip(), () => {}).setEncoding('utf8')) {
      const lines = (unfinished + text).split('\n');
      unfinished = lines.pop();
      count += lines.length;
      yield* lines.map((line) => JSON.parse(line));
    }
  } catch (cause) {
    throw damaged(file, cause.message);
  }
  if (count !== expected) throw damaged(file, `it has ${count} records instead of ${expected}`);
}

export const damaged = (file, why) => new StartupError(`The backup is damaged at ${file}: ${why}.`);
