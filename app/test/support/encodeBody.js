import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';

const BOUNDARY = 'phone-form-boundary';

async function encodePart({ headers, string, uri, type }) {
  if (uri && !type && Platform.OS === 'android') throw new Error('Binary FormData part needs a content-type header.');
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = uri ? await readFile(fileURLToPath(uri)) : string;
  return [`--${BOUNDARY}\r\n${head.join('')}\r\n`, content, '\r\n'];
}

/** A request's bytes, as React Native's network layer makes them: a `{uri}` part is read from its file. */
export async function encodeBody(body) {
  if (!(body instanceof FormData)) return { bytes: Buffer.from(body ?? ''), headers: {} };
  const parts = await Promise.all(body.getParts().map(encodePart));
  return {
    bytes: Buffer.concat([...parts.flat(), `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece))),
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
  };
}
