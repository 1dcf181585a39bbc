import { Directory, File, Paths } from 'expo-file-system';

/** Writes a file for the system to open, and gives its address. */
export function handOverFile(bytes, fileName) {
  // The system may read it after its call has returned, so each one stays until the next is written.
  const folder = new Directory(Paths.cache, 'handed-over');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.write(bytes);
  return file.uri;
}
