import { printAsync } from 'expo-print';
import { handOverFile } from './handOverFile';

/** Opens the system's print preview, from which a PDF can be read, saved, shared or printed. */
export async function showPdf(bytes, fileName) {
  await printAsync({ uri: handOverFile(bytes, fileName) }).catch((error) => {
    // iOS reports a preview that was closed without printing as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
