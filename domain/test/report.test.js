import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evidenceText } from '../src/report/evidenceText.js';
import { markup } from '../src/report/markup.js';
import { photoRows } from '../src/report/photoRows.js';
import { reportFileName } from '../src/report/reportFileName.js';
import { reportHtml } from '../src/report/reportHtml.js';
import { reportModel } from '../src/report/reportModel.js';
import { reportWords } from '../src/report/reportWords.js';
import { mergeWork } from '../src/visit/mergeWork.js';
import { quickVisit } from '../src/visit/newVisit.js';
import { listPhotos, withPhoto } from '../src/visit/visitPhotos.js';

const user = { id: 'ana', name: 'Ana' };
const company = { id: 'firm', name: 'Firm', brandColor: '#003F75', language: 'en', defaultRadiusM: 150 };
const site = {
  ...{ id: 'site', name: 'Café Münster', lat: 41, lng: -87, timeZone: 'America/Chicago' },
  offsets: [
    { from: '2030-01-01T00:00:00Z', minutes: -360 },
    { from: '2030-03-10T08:00:00Z', minutes: -300 },
  ],
};
const [START, END] = ['2030-03-10T05:30:00.000Z', '2030-03-10T09:00:00.000Z'];
const PHOTOS = [
  { id: 'b', phase: 'before', takenAt: START },
  { id: 'a', phase: 'after', takenAt: END },
];

function nightShift({ now = END, photos = PHOTOS } = {}) {
  const fix = (at) => ({ at, lat: 41.0003, lng: -87, accuracyM: 10 });
  const started = mergeWork(
    quickVisit({ id: 'visit', site, user, company, now }),
    { checkIn: fix(START) },
    { user, now },
  );
  const shot = photos.reduce(withPhoto, started);
  return mergeWork(shot, { checkOut: { ...fix(END), photos: listPhotos(shot) } }, { user, now });
}

const textOf = (visit, brand) => evidenceText(reportModel({ visit, company: { ...company, ...brand } }));

test("a phone's unsent visit and the server's copy give one evidence text", () => {
  const later = '2030-03-11T12:00:00.000Z';
  const received = PHOTOS.map((photo) => ({ ...photo, receivedAt: later, width: 4, height: 3, caption: null }));
  assert.equal(textOf(nightShift({ now: later, photos: received.reverse() })), textOf(nightShift()));
});

test('the evidence text changes with anything that the report shows', () => {
  const visit = nightShift();
  const texts = [
    textOf(visit),
    textOf(visit, { brandColor: '#000000' }),
    textOf(visit, { language: 'es' }),
    textOf(withPhoto(visit, { ...PHOTOS[0], hidden: true })),
    textOf(withPhoto(visit, { ...PHOTOS[0], caption: 'Door' })),
    textOf({ ...visit, flags: ['clock_mismatch'] }),
  ];
  assert.equal(new Set(texts).size, texts.length);
});

test('a night that crosses midnight and a clock change reads true', () => {
  const report = reportModel({ visit: nightShift(), company });
  const html = reportHtml(report, { logo: null, photos: { a: 'a.jpg', b: 'b.jpg' } });
  for (const words of ['March 9, 2030', '>23:30<', '04:00 (Mar 10)', '3 h 30 min', 'UTC-06:00 / UTC-05:00', '33 m']) {
    assert.ok(html.includes(words), words);
  }
  assert.equal(reportFileName(report), 'proof-of-service-cafe-munster-2030-03-09.pdf');
});

test('photos fill rows in order, and a short last row is not stretched', () => {
  const photos = Array.from({ length: 10 }, (_, id) => ({ id }));
  const report = { photoIds: photos.map(({ id }) => id), aspects: photos.map(() => 4 / 3) };
  assert.deepEqual(
    photoRows(report, photos).map(({ cells, spare }) => [cells.map(({ id }) => id).join(''), spare > 0]),
    [
      ['012', false],
      ['345', false],
      ['678', false],
      ['9', true],
    ],
  );
});

test('markup keeps values as text, however they are nested', () => {
  const items = [`<"&'>`].map((text) => markup`<li title="${text}">${text}</li>`);
  const escaped = '&lt;&quot;&amp;&#39;&gt;';
  assert.equal(`${markup`<ul>${items}${null}${false}${0}</ul>`}`, `<ul><li title="${escaped}">${escaped}</li>0</ul>`);
});

test('English and Spanish have the same words', () => {
  const keysOf = (words) =>
    Object.entries(words).map(([key, value]) => [key, typeof value === 'object' && keysOf(value)]);
  assert.deepEqual(keysOf(reportWords('es')), keysOf(reportWords('en')));
});
