import { readdir } from 'node:fs/promises';

/** What each module of a folder exports under one name. Modules that lack it are skipped. */
export async function loadFolder(folderUrl, exportName) {
  const files = (await readdir(folderUrl)).filter((file) => file.endsWith('.js')).sort();
  const modules = await Promise.all(files.map((file) => import(new URL(file, folderUrl))));
  return modules.flatMap((module) => module[exportName] ?? []);
}
