import assert from 'node:assert/strict';
import { test } from 'node:test';
import { indexSites, searchSites, nearestFirst, withinRadius } from '../src/site/sitePicker.js';

const entries = indexSites([
  { name: 'North Plaza', address: '12 Elm Road', lat: 51.5, lng: 0, radiusM: 150 },
  { name: 'Depot', address: '4 Oak Lane', lat: 51.6, lng: 0, radiusM: 150 },
  { name: 'Café Núñez', address: '', lat: 51.503, lng: 0, radiusM: 500 },
]);
const names = (found) => found.map(({ site }) => site.name);

test('acceptance 2: searching "Oak" finds only the site on Oak Lane', () => {
  assert.deepEqual(names(searchSites(entries, 'Oak')), ['Depot']);
});

test('search ignores case, accents, spare spaces and the order of words', () => {
  assert.deepEqual(names(searchSites(entries, '  NUNEZ   cafe ')), ['Café Núñez']);
  assert.deepEqual(names(searchSites(entries, 'elm, north')), ['North Plaza']);
  assert.deepEqual(names(searchSites(entries, 'elm depot')), []);
});

test('sites come nearest first, or by name while there is no position', () => {
  assert.deepEqual(names(nearestFirst(entries, null)), ['Café Núñez', 'Depot', 'North Plaza']);
  assert.deepEqual(names(nearestFirst(entries, { lat: 51.7, lng: 0 })), ['Depot', 'Café Núñez', 'North Plaza']);
});

test('each site counts as "here" by its own radius', () => {
  assert.deepEqual(names(withinRadius(nearestFirst(entries, { lat: 51.5, lng: 0 }))), ['North Plaza', 'Café Núñez']);
  assert.deepEqual(names(withinRadius(nearestFirst(entries, { lat: 51.502, lng: 0 }))), ['Café Núñez']);
  assert.deepEqual(withinRadius(nearestFirst(entries, null)), []);
});
