import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './run.js';

const LOCKFILE = path.join(ROOT, 'package-lock.json');
const COPY = path.join(ROOT, 'packed-lock.json');

// npm leaves package-lock.json out of every archive, so a copy under another name travels in its place.
export function packLockfile() {
  if (existsSync(LOCKFILE)) copyFileSync(LOCKFILE, COPY);
}

export function unpackLockfile() {
  if (!existsSync(LOCKFILE) && existsSync(COPY)) copyFileSync(COPY, LOCKFILE);
}
