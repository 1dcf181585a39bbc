import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

const PRINT_TIMEOUT_MS = 45_000;
let lastJob = Promise.resolve();

/** Prints HTML to a PDF in the cache and gives its URI. Android ignores `margins` and follows the page's own CSS. */
export function printToFile(html, { width, height, margin }) {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const print = () => pTimeout(printToFileAsync({ html, width, height, margins }), { milliseconds: PRINT_TIMEOUT_MS });
  // Two calls at once hang on Android.
  lastJob = lastJob.then(print, print);
  return lastJob.then(({ uri }) => uri);
}
