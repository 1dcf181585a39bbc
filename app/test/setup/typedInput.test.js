import { coordinatePair } from '../../src/helpers/coordinatePair';
import { serverUrlOf } from '../../src/helpers/serverUrl';

test.each([
  '41.8781, -87.6298',
  '41.8781,-87.6298',
  ' (41.8781 −87.6298) ',
  '41,8781; -87,6298',
  '41,8781, -87,6298',
  '41,8781 -87,6298',
  '41.8781° N, 87.6298° W',
  '41,8781° N, 87,6298° O',
])('the pasted position %j is split in two', (typed) => {
  expect(coordinatePair(typed)).toEqual({ lat: '41.8781', lng: '-87.6298' });
});

test.each(['', '41.8781', '41,8781', '-87,6', '12 Elm Road', '1, 2, 3'])('%j is not a pair of coordinates', (typed) => {
  expect(coordinatePair(typed)).toBeNull();
});

test.each([
  ['proof.example.com', 'https://proof.example.com'],
  [' HTTPS://Proof.Example.com/app/visits/1?x=2 ', 'https://proof.example.com'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['ana@example.com', null],
  ['ftp://example.com', null],
  ['', null],
])('the server address %j is read as %j', (typed, origin) => {
  expect(serverUrlOf(typed)).toBe(origin);
});
