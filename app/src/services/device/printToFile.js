import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';
import { createLocks } from '../storage/locks';

const PRINT_TIMEOUT_MS = 45_000;
const exclusive = createLocks();

/** Prints HTML to a PDF in the cache and gives its URI. Android ignores `margins` and follows the page's own CSS. */
export function printToFile(html, { width, height, margin }) {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Left alone, Android's web view would enlarge the report's text by the phone's own font setting.
  const print = () =>
    pTimeout(printToFileAsync({ html, width, height, margins, textZoom: 100 }), { milliseconds: PRINT_TIMEOUT_MS });
  // Two calls at once hang on Android.
  return exclusive('print', print).then(({ uri }) => uri);
}
