// Runs in a worker thread; see inspectJpeg.js.
import { hash } from 'node:crypto';
import { walksToTheEnd } from './walkJpeg.js';

export default function check({ buffer, byteOffset, length }) {
  const bytes = Buffer.from(buffer, byteOffset, length);
  return { sha256: hash('sha256', bytes), whole: walksToTheEnd(bytes) };
}
