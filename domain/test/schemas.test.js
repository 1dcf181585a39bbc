import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientForm } from '../src/schemas/client.js';
import * as fields from '../src/schemas/fields.js';
import { siteChanges } from '../src/schemas/site.js';
import { validate } from '../src/schemas/validate.js';

function outcomeOf(schema, given) {
  const { value, problems } = validate(fields.record({ field: schema }), { field: given });
  return problems ? `refused: ${Object.values(problems)[0].code}` : value.field;
}

const CASES = {
  text: [
    fields.text(5),
    [
      [' a\0b\n', 'ab'],
      ['e\u0301', 'é'],
      ['a\ud800', 'a\ufffd'],
      ['😀', '😀'],
      [12, 'refused: not_string'],
      [{ toString: 1 }, 'refused: not_string'],
      ['abcdef', 'refused: too_long'],
    ],
  ],
  email: [
    fields.email(),
    [
      [" O'Neil@Example.COM\u200b", "o'neil@example.com"],
      ['a@example.com,b@example.com', 'refused: not_an_email'],
      ['a@example.com\nBcc: b', 'refused: not_an_email'],
      ['', 'refused: required'],
    ],
  ],
  colour: [
    fields.colour(),
    [
      ['003f75', '#003F75'],
      ['#abc', '#AABBCC'],
      ['red', 'refused: not_a_colour'],
    ],
  ],
  decimal: [
    fields.latitude(),
    [
      ['41,5', 41.5],
      [0, 0],
      ['', undefined],
      ['4 1', 'refused: not_number'],
      ['0x10', 'refused: not_number'],
      [[1], 'refused: not_number'],
      [true, 'refused: not_number'],
    ],
  ],
  flag: [
    fields.flag(),
    [
      [false, false],
      ['false', 'refused: not_boolean'],
      [0, 'refused: not_boolean'],
    ],
  ],
  date: [
    fields.date(),
    [
      ['2028-02-29', '2028-02-29'],
      ['2027-02-29', 'refused: not_a_date'],
    ],
  ],
  instant: [
    fields.instant(),
    [
      ['2030-01-01T08:00-06:00', '2030-01-01T14:00:00.000Z'],
      ['2030-01-01T08:00', 'refused: not_an_instant'],
      ['2030-02-30T08:00Z', 'refused: not_an_instant'],
    ],
  ],
  timeOfDay: [
    fields.timeOfDay(),
    [
      ['8:05', '08:05'],
      ['24:00', 'refused: not_a_time'],
    ],
  ],
  timeZone: [
    fields.timeZone(),
    [
      ['europe/madrid', 'Europe/Madrid'],
      ['Asia/Kolkata', 'Asia/Kolkata'],
      ['+02:00', 'refused: not_a_time_zone'],
    ],
  ],
  list: [
    fields.uniqueList(fields.email(), 2),
    [
      [['A@x.io', 'a@x.io'], ['a@x.io']],
      ['["a@x.io"]', 'refused: not_array'],
      [[null], 'refused: required'],
      [['a@x.io', 'b@x.io', 'c@x.io'], 'refused: too_many'],
    ],
  ],
};

for (const [name, [schema, cases]] of Object.entries(CASES)) {
  test(`${name} takes what people type and coerces nothing else`, () => {
    for (const [given, expected] of cases) assert.deepEqual(outcomeOf(schema, given), expected, JSON.stringify(given));
  });
}

test("unknown keys are dropped, those named after an object's own methods included", () => {
  const input = JSON.parse('{"name":"A","constructor":1,"toString":2,"__proto__":{"lat":1},"companyId":"x"}');
  assert.deepEqual(validate(siteChanges, input), { value: { name: 'A' } });
});

test('a change may leave a required field out, but not blank it', () => {
  assert.deepEqual(validate(siteChanges, { notes: ' ' }), { value: { notes: null } });
  assert.deepEqual(validate(siteChanges, { name: '', clientId: null }).problems, {
    name: { code: 'required' },
    clientId: { code: 'required' },
  });
});

test('a problem in a list names its place', () => {
  const { problems } = validate(clientForm, { name: 'A', reportEmails: ['a@example.com', 'b@'] });
  assert.deepEqual(problems, { 'reportEmails[1]': { code: 'not_an_email' } });
});
