import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';

/** Opens the system's print preview, from which a PDF can be read, saved, shared or printed. */
export async function showPdf(bytes, fileName) {
  // Android reads the file after the call has returned, so each one stays until the next is opened.
  const folder = new Directory(Paths.cache, 'opened-report');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, fileName);
  file.write(bytes);
  await printAsync({ uri: file.uri }).catch((error) => {
    // iOS reports a preview that was closed without printing as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
