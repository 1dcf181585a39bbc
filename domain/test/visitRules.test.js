import assert from 'node:assert/strict';
import { test } from 'node:test';
import { missingForCheckOut } from '../src/visit/checkOutGate.js';
import { clientView } from '../src/visit/clientView.js';
import { clockDisagrees } from '../src/visit/flags.js';
import { quickVisit } from '../src/visit/newVisit.js';
import { standingOn, visitInProgress } from '../src/visit/standing.js';
import { minutesOnSite, stateAt } from '../src/visit/state.js';
import { partOfToday, todaysVisits } from '../src/visit/today.js';
import { judgeFix } from '../src/visit/verdict.js';
import { awaitedPhotoIds, withPhoto, withoutPhoto } from '../src/visit/visitPhotos.js';
import {
  ANA,
  BEN,
  COMPANY,
  SITE,
  TEMPLATE,
  at,
  fix,
  plannedVisit,
  tick,
  wholeJob,
  worked,
} from './support/visitFixtures.js';

const photo = (id, rest) => ({ id, phase: 'during', takenAt: at(3), receivedAt: at(4), ...rest });
const started = worked([[ANA, { checkIn: fix(0) }]]);

test('a fix is verified within the radius and with 100 m accuracy or better', () => {
  const cause = (metres, rest) => judgeFix(fix(0, metres, rest), SITE).cause;
  assert.deepEqual(judgeFix(fix(0, 40), SITE), { distanceM: 40, verified: true, cause: null });
  assert.deepEqual([cause(149.99), cause(150.02)], [null, 'too_far']);
  assert.deepEqual(
    [100, 100.1, null, undefined].map((accuracyM) => cause(0, { accuracyM })),
    [null, 'inaccurate', 'inaccurate', 'inaccurate'],
  );
  assert.deepEqual([cause(0, { mocked: true }), cause(0, { lat: null })], ['mocked', 'no_fix']);
});

test('the gate lists required items, their photos, and a before and an after photo', () => {
  const strict = { ...started, checklist: started.checklist.map((item) => ({ ...item, required: true })) };
  assert.deepEqual(missingForCheckOut(strict), [
    { code: 'item', itemId: 'floors', label: 'Floors' },
    { code: 'item_photo', itemId: 'bins', label: 'Bins' },
    { code: 'before_photo' },
    { code: 'after_photo' },
  ]);
  const ticked = worked([[ANA, { checklist: [tick('floors', 1)] }]], started);
  const shot = [photo('a', { phase: 'before' }), photo('b', { phase: 'after', hidden: true })].reduce(
    withPhoto,
    ticked,
  );
  assert.deepEqual(missingForCheckOut(shot), [{ code: 'after_photo' }]);
});

test('an item left without its photo is unticked, but not once the visit is complete', () => {
  const shots = [photo('a', { itemId: 'bins' }), photo('b', { itemId: 'bins' })];
  const ticked = worked([[ANA, { checklist: [tick('bins', 5)] }]], shots.reduce(withPhoto, started));
  const oneLeft = withoutPhoto(ticked, 'a');
  const hide = (visit) => withPhoto(visit, { ...shots[1], hidden: true }).checklist[1];
  assert.equal(oneLeft.checklist[1].done, true);
  assert.deepEqual([hide(oneLeft).done, hide(oneLeft).photoIds], [false, []]);
  assert.equal(hide(worked([[ANA, wholeJob(0, 30)]], oneLeft)).done, true);
});

test('photo progress counts what check-outs listed against what came', () => {
  const visit = withPhoto(worked([[ANA, wholeJob(0, 30)]]), photo('first', { mocked: true }));
  assert.deepEqual([visit.photoProgress, awaitedPhotoIds(visit)], [{ received: 1, expected: 2 }, ['last']]);
  assert.deepEqual(visit.flags, ['mock_location']);
});

test('a visit is missed once four hours have passed with no check-in', () => {
  assert.deepEqual(
    [240, 241].map((minutes) => stateAt(plannedVisit(), at(minutes))),
    ['scheduled', 'missed'],
  );
  assert.equal(stateAt(started, at(5000)), 'in_progress');
  assert.equal(stateAt(plannedVisit({ scheduledAt: null }), at(5000)), 'scheduled');
});

test('time on site is unknown when the clock put the check-out first', () => {
  assert.deepEqual([worked([[ANA, wholeJob(0, 45)]]), worked([[ANA, wholeJob(45, 0)]]), started].map(minutesOnSite), [
    45,
    null,
    null,
  ]);
});

test('a clock mismatch is a wrong clock, not time spent offline', () => {
  const now = at(600);
  assert.equal(clockDisagrees({ at: at(0), deviceTime: at(610), now }), false);
  assert.equal(clockDisagrees({ at: at(0), deviceTime: at(589), now }), true);
  assert.equal(clockDisagrees({ at: at(611), now }), true);
});

test("a person's standing can differ from the visit's state", () => {
  const standing = (visit, user, minutes = 60) => standingOn(visit, { userId: user.id, now: at(minutes) });
  const finished = worked([[BEN, wholeJob(5, 30)]], started);
  assert.deepEqual([standing(started, ANA), standing(started, BEN)], ['on_site', 'can_check_in']);
  assert.deepEqual([standing(finished, ANA), standing(finished, BEN)], ['on_site', 'checked_out']);
  assert.equal(standing(plannedVisit(), ANA, 241), 'closed');
  assert.equal(standing({ ...started, state: 'cancelled', cancelledAt: at(9) }, ANA), 'closed');
  assert.equal(visitInProgress([finished, started], ANA.id), started);
  assert.equal(visitInProgress([started], BEN.id), undefined);
});

test('Today reaches over midnight for a night shift', () => {
  const due = (id, scheduledAt, rest) => plannedVisit({ id, scheduledAt, date: scheduledAt.slice(0, 10), ...rest });
  const visits = [
    due('tomorrow noon', '2030-03-06T12:00:00Z'),
    due('tonight', '2030-03-05T23:00:00Z'),
    due('small hours', '2030-03-06T02:00:00Z'),
    due('last night', '2030-03-04T23:00:00Z'),
    due("a colleague's", '2030-03-05T10:00:00Z', { crewIds: [BEN.id] }),
    { ...started, id: 'still open' },
    due('missed yesterday', '2030-03-04T09:00:00Z'),
  ];
  const idsAt = (now) => todaysVisits(visits, { now, userId: ANA.id }).map(({ id }) => id);
  assert.deepEqual(idsAt('2030-03-05T01:00:00Z'), ['still open', 'last night', 'tonight']);
  assert.deepEqual(idsAt('2030-03-05T22:00:00Z'), ['still open', 'tonight', 'small hours']);
});

test("after midnight, Today keeps this shift's work and sets the next night's apart", () => {
  const finished = { ...worked([[ANA, wholeJob(5, 30)]]), scheduledAt: '2030-03-04T20:00:00Z' };
  const due = (scheduledAt) => plannedVisit({ scheduledAt, date: scheduledAt.slice(0, 10) });
  const visits = [finished, due('2030-03-04T22:00:00Z'), due('2030-03-05T22:00:00Z')];
  const person = { now: '2030-03-05T01:00:00Z', userId: ANA.id };
  assert.deepEqual(
    todaysVisits(visits, person).map((visit) => partOfToday(visit, person)),
    ['over', 'due', 'later'],
  );
});

test('a Quick Check-In starts from a site that has only a name and a position', () => {
  const site = { id: 'new', name: 'Kiosk', lat: SITE.lat, lng: SITE.lng };
  const blank = quickVisit({ id: 'quick', site, template: TEMPLATE, user: ANA, company: COMPANY, now: at(0) });
  const visit = worked([[ANA, { checkIn: fix(0) }]], blank);
  assert.deepEqual(
    [visit.adHoc, visit.state, visit.checkIn.verified, visit.checklist.length],
    [true, 'in_progress', true, 2],
  );
});

test("a client's view holds no private text, hidden photo or unknown field", () => {
  const visit = worked(
    [
      [
        ANA,
        { checkIn: fix(0, 600, { reason: 'SECRET reason' }), checklist: [tick('floors', 1, { note: 'SECRET note' })] },
      ],
      [BEN, { checkIn: fix(2), unfinished: { at: at(3), reason: 'SECRET ending' } }],
    ],
    plannedVisit({
      site: { ...plannedVisit().site, notes: 'SECRET code' },
      reportError: 'SECRET',
      added: 'SECRET',
      flags: ['held'],
    }),
  );
  const view = clientView(
    [photo('shown', { storagePath: 'SECRET' }), photo('SECRET', { hidden: true })].reduce(withPhoto, visit),
  );
  assert.doesNotMatch(JSON.stringify(view), /SECRET/);
  assert.deepEqual([view.flags, view.photos.length, view.checklist[0].done], [['check_in_unverified'], 1, true]);
});
