import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { walksToTheEnd } from '../src/external/images/walkJpeg.js';
import { makeJpeg } from './support/jpeg.js';

const END = Buffer.from([0xff, 0xd9]);
const SEED = { seed: 20_480 };

const decodes = (bytes) =>
  sharp(bytes, { failOn: 'warning' })
    .raw()
    .toBuffer()
    .then(
      () => true,
      () => false,
    );

const pictures = fc.record({
  width: fc.integer({ min: 1, max: 200 }),
  height: fc.integer({ min: 1, max: 200 }),
  cell: fc.constantFrom(1, 3, 40),
  quality: fc.constantFrom(5, 50, 80, 100),
  chromaSubsampling: fc.constantFrom('4:2:0', '4:4:4'),
  optimiseCoding: fc.boolean(),
});

/** The same picture twice over, one above the other, with a restart marker between the two. */
async function withRestart(marker) {
  const bytes = await makeJpeg({ width: 32, height: 16, cell: 2 });
  const scanAt = bytes.lastIndexOf(Buffer.from([0xff, 0xda]));
  const header = Buffer.from(bytes.subarray(0, scanAt));
  header.writeUInt16BE(32, header.indexOf(Buffer.from([0xff, 0xc0, 0x00, 0x11])) + 5);
  const everyTwoUnits = Buffer.from([0xff, 0xdd, 0, 4, 0, 2]);
  const data = bytes.subarray(scanAt + 14);
  return Buffer.concat([header, everyTwoUnits, bytes.subarray(scanAt, -2), Buffer.from([0xff, marker]), data]);
}

test('an ordinary JPEG of any size and quality walks to its end', () =>
  fc.assert(
    fc.asyncProperty(pictures, async (options) => walksToTheEnd(await makeJpeg(options))),
    SEED,
  ));

test('so does a grey one, one with restart markers, and one with data after its end', async () => {
  const grey = await sharp(await makeJpeg())
    .toColourspace('b-w')
    .jpeg()
    .toBuffer();
  for (const bytes of [grey, await withRestart(0xd0), Buffer.concat([await makeJpeg(), Buffer.from('trailer')])]) {
    assert.deepEqual([await decodes(bytes), walksToTheEnd(bytes)], [true, true]);
  }
  assert.equal(walksToTheEnd(await withRestart(0xd3)), false);
});

test('no cut passes, even with an end marker put back', async () => {
  const bytes = await makeJpeg({ width: 64, height: 48, cell: 2 });
  for (let length = 0; length < bytes.length - 2; length += 1) {
    const cut = bytes.subarray(0, length);
    assert.deepEqual([walksToTheEnd(cut), walksToTheEnd(Buffer.concat([cut, END]))], [false, false], `at ${length}`);
  }
});

test('damaged picture data passes only if a strict decoder reads it too', () =>
  fc.assert(
    fc.asyncProperty(pictures, fc.nat(), fc.nat(6), fc.uint8Array({ maxLength: 4 }), async (options, at, lost, put) => {
      const bytes = await makeJpeg(options);
      const dataAt = bytes.lastIndexOf(Buffer.from([0xff, 0xda])) + 14;
      const from = dataAt + (at % (bytes.length - dataAt));
      const damaged = Buffer.concat([bytes.subarray(0, from), put, bytes.subarray(from + lost)]);
      return !walksToTheEnd(damaged) || decodes(damaged);
    }),
    { ...SEED, numRuns: 400 },
  ));

test('a damaged header never makes the walk throw', async () => {
  const bytes = await makeJpeg({ width: 32, height: 32 });
  for (let at = 2; at < bytes.length; at += 1) {
    for (const value of [0, 3, 0xff])
      assert.doesNotThrow(() => walksToTheEnd(Buffer.from(bytes).fill(value, at, at + 1)));
  }
});
