import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { stampLayout } from '../src/stamp/stampLayout.js';
import { describePosition, stampText } from '../src/stamp/stampText.js';
import { wrapText } from '../src/stamp/wrapText.js';

const offsets = [
  { from: '2026-01-01T00:00:00Z', minutes: -360 },
  { from: '2026-03-08T08:00:00Z', minutes: -300 },
];
const site = { name: ' North \n Plaza ', lat: 41.8, lng: -87.6, offsets };
const photo = { phase: 'after', takenAt: '2026-03-08T05:04:09.900Z', lat: 41.878114, lng: -87.629798, accuracyM: 14.6 };

test('the stamp gives phase, local time, position and site in either language', () => {
  assert.deepEqual(stampText({ photo, site, language: 'en' }), {
    moment: 'AFTER · 2026-03-07 23:04:09 UTC-06:00',
    position: '41.87811, -87.62980 ±15 m',
    site: 'North Plaza',
  });
  const afterTheChange = { ...photo, takenAt: '2026-03-08T08:00:00Z' };
  assert.equal(
    stampText({ photo: afterTheChange, site, language: 'es' }).moment,
    'DESPUÉS · 2026-03-08 03:00:00 UTC-05:00',
  );
});

test('the stamp owns up to a missing, old or simulated position', () => {
  const say = (facts, language = 'en') => describePosition({ ...photo, ...facts }, language);
  assert.equal(say({ lat: null, lng: null }), 'No GPS');
  assert.equal(say({ lat: undefined, lng: undefined }, 'es'), 'Sin GPS');
  assert.equal(say({ lat: 0, lng: 0, accuracyM: null }), '0.00000, 0.00000');
  assert.equal(say({ fixAgeS: 30 }), '41.87811, -87.62980 ±15 m');
  assert.equal(say({ fixAgeS: 31 }), '41.87811, -87.62980 ±15 m · fix 31 s old');
  assert.equal(say({ fixAgeS: 300, mocked: true }), '41.87811, -87.62980 ±15 m · fix 5 min old · simulated position');
  assert.equal(say({ fixAgeS: 300, accuracyM: 2000 }, 'es'), '41.87811, -87.62980 ±2.0 km · posición de hace 5 min');
});

test('long text breaks at a space, or anywhere in a script without spaces, and then ends in an ellipsis', () => {
  assert.deepEqual(wrapText('Loading Dock East', 8, 2), ['Loading Dock', 'East']);
  assert.deepEqual(wrapText('東京都千代田区丸の内一丁目', 5, 2), ['東京都千代', '田区丸の…']);
  assert.deepEqual(wrapText('🏢🏢🏢', 2.7, 2), ['🏢🏢', '🏢']);
  assert.deepEqual(wrapText('किकिकि', 2, 2), ['किकि', 'कि']);
});

test('whatever the name and size, the lines lie inside a band that leaves most of the picture clear', () => {
  const edge = fc.integer({ min: 240, max: 2048 });
  const worst = { ...photo, lat: -41.87811, lng: -187.6298, accuracyM: 1500, fixAgeS: 3000, mocked: true };
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), edge, edge, (name, width, height) => {
      const { band, lines } = stampLayout({ photo: worst, site: { ...site, name }, language: 'es', width, height });
      assert.equal(band.top + band.height, height);
      assert.ok(band.height < height / 3);
      for (const line of lines) {
        assert.ok(line.top >= band.top && line.top + line.height <= height && line.left + line.width <= width);
        assert.ok(line.text.isWellFormed());
      }
      const text = lines.map((line) => line.text).join(' ');
      assert.ok(text.includes('23:04:09 UTC-06:00') && text.includes('posición simulada'));
    }),
    { seed: 3 },
  );
});
