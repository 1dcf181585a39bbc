// Draws the page given on standard input into the PDF file named on the command line, for the expo-print fake.
import { writeFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import renderPdf from '../../../server/src/external/pdf/renderPdf.js';

const { html, width, height, margins } = await json(process.stdin);
await writeFile(process.argv[2], await renderPdf({ html, images: [], page: { width, height, margin: margins.top } }));
