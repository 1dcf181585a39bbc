import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { datesOf, horizon } from '../src/schedule/recurrence.js';
import { DAY, formatDate, formatDuration, localDate, localTime, offsetLabel } from '../src/time/localTime.js';
import { instantOf, offsetsAround } from '../src/time/zones.js';

const YEAR = { from: '2028-01-01', to: '2028-12-31' };

test("the horizon is today and the next 59 days, by the site's calendar", () => {
  assert.deepEqual(horizon('2030-01-01T03:00:00Z', 'America/Chicago'), { from: '2029-12-31', to: '2030-02-28' });
  assert.deepEqual(horizon('2030-01-01T03:00:00Z', 'Asia/Tokyo'), { from: '2030-01-01', to: '2030-03-01' });
});

test('each kind of repeat keeps within its first and last day', () => {
  const term = { startDate: '2028-02-27', endDate: '2028-03-02' };
  assert.deepEqual(datesOf({ ...term, repeat: 'none' }, YEAR), ['2028-02-27']);
  assert.equal(datesOf({ ...term, repeat: 'daily' }, YEAR).length, 5);
  assert.deepEqual(datesOf({ ...term, repeat: 'weekly', weekdays: [0, 4] }, YEAR), ['2028-02-27', '2028-03-02']);
});

test("monthly on the 31st falls on a shorter month's last day, and does not drift", () => {
  assert.deepEqual(datesOf({ repeat: 'monthly', startDate: '2027-12-31', endDate: '2028-05-30' }, YEAR), [
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('a time in a clock-change gap moves on by the gap', () => {
  assert.equal(instantOf('2030-03-10', '02:30', 'America/New_York'), '2030-03-10T07:30:00.000Z');
  assert.equal(instantOf('2030-03-31', '02:30', 'Europe/Paris'), '2030-03-31T01:30:00.000Z');
  assert.equal(instantOf('2030-10-06', '02:15', 'Australia/Lord_Howe'), '2030-10-05T15:45:00.000Z');
});

test('a repeated time takes the first', () => {
  assert.equal(instantOf('2030-11-03', '01:30', 'America/New_York'), '2030-11-03T05:30:00.000Z');
  assert.equal(instantOf('2030-10-27', '02:30', 'Europe/Paris'), '2030-10-27T00:30:00.000Z');
  assert.equal(instantOf('2030-04-07', '02:30', 'Australia/Sydney'), '2030-04-06T15:30:00.000Z');
});

test('offsets give the same local time as Intl does, for 30 days either side', () => {
  const zone = fc.constantFrom(
    'America/Chicago',
    'Europe/London',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/St_Johns',
    'Africa/Casablanca',
    'Pacific/Kiritimati',
  );
  const around = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2032, 0) });
  const property = fc.property(
    zone,
    around,
    fc.integer({ min: -30 * DAY, max: 30 * DAY }),
    (timeZone, centre, shift) => {
      const offsets = offsetsAround(timeZone, centre);
      const expected = new Date(centre + shift).toLocaleString('sv-SE', { timeZone });
      assert.equal(
        `${localDate(centre + shift, offsets)} ${localTime(centre + shift, offsets, { seconds: true })}`,
        expected,
      );
    },
  );
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('offsets, dates and durations read as people write them', () => {
  const instant = '2030-01-06T12:00:00Z';
  const label = (timeZone) => offsetLabel(instant, offsetsAround(timeZone, instant));
  assert.deepEqual(['America/St_Johns', 'Asia/Kathmandu', 'UTC'].map(label), ['UTC-03:30', 'UTC+05:45', 'UTC+00:00']);
  assert.deepEqual([formatDate('2030-01-06', 'en'), formatDate('2030-01-06', 'es')], ['Jan 6, 2030', '6 ene 2030']);
  assert.deepEqual([-3, 59.4, 59.6, 125].map(formatDuration), ['0 min', '59 min', '1 h 00 min', '2 h 05 min']);
});
