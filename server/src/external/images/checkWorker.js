// Runs in a worker thread; see inspectJpeg.js.
import { createHash } from 'node:crypto';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { walksToTheEnd } from './walkJpeg.js';

export default function check(buffer) {
  const bytes = Buffer.from(buffer);
  const result = { buffer, sha256: createHash('sha256').update(bytes).digest('hex'), whole: walksToTheEnd(bytes) };
  return move({ [transferableSymbol]: [buffer], [valueSymbol]: result });
}
