import { existsSync } from 'node:fs';
import path from 'node:path';

/** The full path of the first of `names` on PATH or in `otherFolders`. */
export function findProgram(names, otherFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), ...otherFolders];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}
