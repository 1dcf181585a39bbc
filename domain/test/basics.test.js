import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contrast, inkOn, textOn } from '../src/colour.js';
import { distanceM, formatDistance, hasPosition } from '../src/geo/distance.js';
import { fold, searchWords } from '../src/text/fold.js';

test('distance is the haversine on a radius of 6,371 km', () => {
  const metres = (from, to) => Math.round(distanceM({ lat: from[0], lng: from[1] }, { lat: to[0], lng: to[1] }));
  assert.equal(metres([0, 0], [1, 0]), 111_195);
  assert.equal(metres([0, 179.9995], [0, -179.9995]), 111);
  assert.equal(metres([40, -3], [-40, 177]), 20_015_087);
});

test('zero is a position, and null is not', () => {
  assert.deepEqual([{ lat: 0, lng: 0 }, { lat: null, lng: 0 }, null].map(hasPosition), [true, false, false]);
});

test('distances are shown in metres, then kilometres', () => {
  assert.deepEqual([40.4, 999.6, 12_340, 250_000].map(formatDistance), ['40 m', '1.0 km', '12.3 km', '250 km']);
});

test('search ignores case, accents and spare spaces', () => {
  assert.equal(fold('  Peñón   STRASSE Straße Łódź O’Neil '), "penon strasse strasse lodz o'neil");
  assert.deepEqual(searchWords(' 4 Oak,Lane '), ['4', 'oak', 'lane']);
});

test('text on any brand colour, and any brand colour as text, is legible', () => {
  assert.equal(Math.round(contrast('#000000', '#FFFFFF')), 21);
  const colour = fc.integer({ min: 0, max: 0xffffff }).map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const property = fc.property(
    colour,
    (brand) => contrast(brand, textOn(brand)) >= 4.5 && contrast(inkOn(brand), '#FFFFFF') >= 4.5,
  );
  fc.assert(property, { seed: 5, numRuns: 500 });
});
