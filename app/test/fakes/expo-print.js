// Stands in for expo-print. Pages are really drawn, by the server's PDF engine, so that tests can read them back.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

const never = new Promise(() => {});
let printing = false;
let nextFault = null;

export const fakePrint = {
  /** `{html, uri, bytes, ...options}` of each PDF made. */
  printed: [],
  /** The URIs opened in the system's preview. */
  previewed: [],
  failOnce: () => (nextFault = () => Promise.reject(new Error('Could not save the PDF'))),
  hangOnce: () => (nextFault = () => never),
};

export function resetFake() {
  printing = false;
  nextFault = null;
  fakePrint.printed.length = 0;
  fakePrint.previewed.length = 0;
}

export async function printToFileAsync({ html, ...options }) {
  const fault = nextFault;
  nextFault = null;
  if (fault) return fault();
  // As on Android, a call made while another runs never answers.
  if (printing) return never;
  printing = true;
  try {
    const file = path.join(await mkdtemp(path.join(tmpdir(), 'proof-print-')), 'printed.pdf');
    const drawing = promisify(execFile)(process.execPath, [path.join(__dirname, '../support/drawPdf.mjs'), file]);
    // As on both phones, a picture that is not inside the page comes out empty.
    drawing.child.stdin.end(JSON.stringify({ ...options, html: html.replace(/ src="(?!data:)[^"]*"/g, '') }));
    await drawing;
    const uri = pathToFileURL(file).href;
    fakePrint.printed.push({ html, uri, bytes: await readFile(file), ...options });
    return { uri };
  } finally {
    printing = false;
  }
}

export async function printAsync({ uri }) {
  fakePrint.previewed.push(uri);
}
