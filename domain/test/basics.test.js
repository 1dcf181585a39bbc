import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { contrast, inkOn, textOn } from '../src/colour.js';
import { distanceM, formatDistance, hasPosition } from '../src/geo/distance.js';
import { typingSlip } from '../src/geo/typingSlip.js';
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

test('a lost sign and swapped coordinates are seen, and no real place in its own zone is taken for one', () => {
  const slip = ([lat, lng, hours]) => typingSlip({ lat, lng }, hours * 60);
  const places = {
    kashgar: [39.47, 75.99, 8],
    nomeInSummer: [64.5, -165.41, -8],
    kiritimati: [1.87, -157.43, 14],
    vigoInSummer: [42.24, -8.72, 2],
    tromso: [69.65, 18.96, 2],
    nuukInSummer: [64.18, -51.72, -1],
    chicagoKeptInUtc: [41.88, -87.63, 0],
  };
  for (const [name, place] of Object.entries(places)) assert.equal(slip(place), null, name);
  const signs = { chicago: [41.88, 87.63, -6], saoPaulo: [-23.55, 46.63, -3], sydney: [-33.87, -151.21, 10] };
  for (const [name, place] of Object.entries(signs)) assert.equal(slip(place), 'wrong_sign', name);
  const swaps = { chicago: [-87.63, 41.88, -6], bogota: [-74.07, 4.71, -5], delhi: [77.21, 28.61, 5.5] };
  for (const [name, place] of Object.entries(swaps)) assert.equal(slip(place), 'swapped', name);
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
