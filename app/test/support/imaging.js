// What the fakes of the camera, the manipulator and view-shot share.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Paths } from 'expo-file-system';

export const imagingCache = () => path.join(fileURLToPath(Paths.cache.uri), 'imaging');

export function writeToCache(bytes, extension) {
  const file = path.join(imagingCache(), `${randomUUID()}.${extension}`);
  mkdirSync(imagingCache(), { recursive: true });
  writeFileSync(file, bytes);
  return pathToFileURL(file).href;
}

/** Every slow call of those fakes passes through `around`, where a test can stand in its way. */
export const nativeCalls = { around: (_name, work) => work() };
export const nativeCall = (name, work) => nativeCalls.around(name, work);
