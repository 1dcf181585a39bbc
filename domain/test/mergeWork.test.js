import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { mergeWork } from '../src/visit/mergeWork.js';
import { seenOf } from '../src/visit/seen.js';
import { withPhoto } from '../src/visit/visitPhotos.js';
import { ANA, BEN, PHOTOS, at, fix, plannedVisit, tick, wholeJob, worked } from './support/visitFixtures.js';

const refuses = (code, steps, visit) => assert.throws(() => worked(steps, visit), { code });
const item = (visit, itemId) => visit.checklist.find((each) => each.itemId === itemId);
const bothIn = worked([
  [ANA, { checkIn: fix(0) }],
  [BEN, { checkIn: fix(5) }],
]);

describe('check-in', () => {
  test('is judged from the position, whatever the phone claims', () => {
    const visit = worked([[ANA, { checkIn: fix(0, 600, { verified: true, distanceM: 1, reason: ' Side gate ' }) }]]);
    assert.equal(visit.state, 'in_progress');
    assert.deepEqual(
      [visit.checkIn.verified, visit.checkIn.distanceM, visit.checkIn.reason],
      [false, 600, 'Side gate'],
    );
    assert.deepEqual(visit.flags, ['check_in_unverified']);
  });

  test('needs a real reason when it is not verified', () => {
    for (const reason of [undefined, 'Gate', '  a     '])
      refuses('reason_required', [[ANA, { checkIn: fix(0, 600, { reason }) }]]);
  });

  test('without a position goes on with a reason', () => {
    const { checkIn } = worked([[ANA, { checkIn: { at: at(0), reason: 'Basement', source: 'browser' } }]]);
    assert.deepEqual(
      [checkIn.lat, checkIn.distanceM, checkIn.verified, checkIn.source],
      [null, null, false, 'browser'],
    );
  });

  test('the earliest stands, and each person keeps their own', () => {
    const visit = worked([
      [BEN, { checkIn: fix(5) }],
      [ANA, { checkIn: fix(0) }],
      [BEN, { checkIn: fix(9) }],
    ]);
    assert.equal(visit.checkIn.at, at(0));
    assert.deepEqual(
      visit.attendance.map(({ name, checkIn }) => [name, checkIn.at]),
      [
        ['Ben', at(5)],
        ['Ana', at(0)],
      ],
    );
  });

  test('comes before any other work', () => {
    refuses('not_checked_in', [[ANA, { checklist: [tick('floors', 1)] }]]);
    refuses('not_checked_in', [[ANA, { checkOut: fix(1, 40, { photos: PHOTOS }) }]]);
    refuses('not_checked_in', [[ANA, { unfinished: { at: at(1), reason: 'Locked gate' } }]]);
  });
});

describe('ticks', () => {
  test('the later change wins in any order of arrival', () => {
    const change = fc.record({
      user: fc.constantFrom(ANA, BEN),
      done: fc.boolean(),
      minute: fc.integer({ min: 6, max: 99 }),
    });
    const property = fc.property(
      fc.uniqueArray(change, { minLength: 1, selector: ({ minute }) => minute }),
      (changes) => {
        const steps = changes.map(({ user, done, minute }) => [
          user,
          { checklist: [tick('floors', minute, { done })] },
        ]);
        const latest = changes.toSorted((first, second) => second.minute - first.minute)[0];
        assert.equal(item(worked(steps, bothIn), 'floors').done, latest.done);
      },
    );
    fc.assert(property, { seed: 7 });
  });

  test('a tick keeps the note unless it brings one', () => {
    const noted = worked(
      [[ANA, { checklist: [tick('floors', 6, { note: 'Wet' }), tick('floors', 7, { done: false })] }]],
      bothIn,
    );
    assert.equal(item(noted, 'floors').note, 'Wet');
    assert.equal(item(worked([[ANA, { checklist: [tick('floors', 8, { note: null })] }]], noted), 'floors').note, null);
  });

  test('an item that needs a photo takes one that is named or already linked', () => {
    refuses('photo_required', [[ANA, { checklist: [tick('bins', 6)] }]], bothIn);
    assert.ok(item(worked([[ANA, { checklist: [tick('bins', 6, { photoIds: ['soon'] })] }]], bothIn), 'bins').done);
    const shot = withPhoto(bothIn, { id: 'shot', itemId: 'bins', phase: 'during', takenAt: at(5) });
    assert.ok(item(worked([[ANA, { checklist: [tick('bins', 6)] }]], shot), 'bins').done);
  });

  test('two phones add up their photos of one item', () => {
    const steps = [
      [ANA, { checklist: [tick('bins', 9, { photoIds: ['a'] })] }],
      [BEN, { checklist: [tick('bins', 7, { photoIds: ['b'] })] }],
    ];
    assert.deepEqual(item(worked(steps, bothIn), 'bins').photoIds.toSorted(), ['a', 'b']);
    assert.deepEqual(item(worked(steps.toReversed(), bothIn), 'bins').photoIds.toSorted(), ['a', 'b']);
  });

  test('a fast clock does not win for ever', () => {
    const ahead = worked([[BEN, { checklist: [tick('floors', 2000)] }, 10]], bothIn);
    assert.deepEqual(ahead.flags, ['clock_mismatch']);
    assert.equal(
      item(worked([[ANA, { checklist: [tick('floors', 20, { done: false })] }, 20]], ahead), 'floors').done,
      false,
    );
  });

  test('a slow clock can change what its phone has seen, and its own earlier tick', () => {
    const ticked = worked([[BEN, { checklist: [tick('floors', 50)] }]], bothIn);
    const untick = { checklist: [tick('floors', 10, { done: false })] };
    assert.equal(item(worked([[ANA, { ...untick, seen: seenOf(bothIn) }]], ticked), 'floors').done, true);
    assert.equal(item(worked([[ANA, { ...untick, seen: seenOf(ticked) }]], ticked), 'floors').done, false);
    const corrected = worked([[BEN, { ...untick, clockRanBackwards: true }]], ticked);
    assert.deepEqual([item(corrected, 'floors').done, corrected.flags], [false, ['clock_mismatch']]);
  });

  test('an unknown item is refused', () => refuses('unknown_item', [[ANA, { checklist: [tick('roof', 6)] }]], bothIn));
});

describe('check-out', () => {
  const done = worked([[ANA, wholeJob(0, 30)]], bothIn);

  test('the first to arrive completes the visit', () => {
    const visit = worked([[BEN, { checkOut: fix(20, 40, { photos: [{ id: 'extra', phase: 'during' }] }) }]], done);
    assert.deepEqual([visit.state, visit.checkOut.at, visit.attendance[1].checkOut.at], ['completed', at(30), at(20)]);
    assert.deepEqual(visit.photoProgress, { received: 0, expected: 3 });
  });

  test('is judged as a check-in is', () => {
    const leaving = (rest) => [[ANA, { ...wholeJob(0, 30), checkOut: fix(30, 900, { photos: PHOTOS, ...rest }) }]];
    refuses('reason_required', leaving());
    assert.deepEqual(worked(leaving({ reason: 'Forgot until the van' })).flags, ['check_out_unverified']);
  });

  test("is not stopped by a colleague's untick that the phone had not seen", () => {
    const ticked = worked([[ANA, { checklist: [tick('floors', 6)] }]], bothIn);
    const unticked = worked([[BEN, { checklist: [tick('floors', 7, { done: false })] }]], ticked);
    const checkOut = fix(30, 40, { photos: PHOTOS });
    assert.equal(worked([[ANA, { checkOut, seen: seenOf(ticked) }]], unticked).state, 'completed');
    refuses('check_out_incomplete', [[ANA, { checkOut, seen: seenOf(unticked) }]], unticked);
    refuses('check_out_incomplete', [[ANA, { checkOut }]], unticked);
  });

  test('is not stopped by photos that were hidden unknown to the phone', () => {
    const shot = { id: 'last', itemId: 'bins', phase: 'after', takenAt: at(6) };
    const strict = { ...bothIn, checklist: bothIn.checklist.map((each) => ({ ...each, required: true })) };
    const ready = worked([[ANA, { checklist: [tick('floors', 7), tick('bins', 7)] }]], withPhoto(strict, shot));
    const hidden = { ...withPhoto(ready, { ...shot, hidden: true }), version: ready.version + 1 };
    const checkOut = fix(30, 40, { photos: PHOTOS });
    assert.equal(worked([[ANA, { checkOut, seen: seenOf(ready) }]], hidden).state, 'completed');
    refuses('check_out_incomplete', [[ANA, { checkOut, seen: seenOf(hidden) }]], hidden);
  });

  test('a repeat gives the very same visit', () => {
    assert.equal(mergeWork(done, wholeJob(0, 30), { user: ANA, now: at(400) }), done);
  });

  test("afterwards, work from before a person's own check-out only adds", () => {
    const late = [tick('floors', 20, { done: false }), tick('bins', 21, { photoIds: ['bin'], note: 'Full' })];
    const visit = worked([[ANA, { checklist: late }]], done);
    assert.deepEqual(
      visit.checklist.map(({ done: isDone, note }) => [isDone, note]),
      [
        [true, null],
        [true, 'Full'],
      ],
    );
    refuses('visit_closed', [[ANA, { checklist: [tick('bins', 31, { photoIds: ['bin'] })] }]], done);
    refuses('visit_closed', [[ANA, { checkOut: fix(40, 40, { photos: PHOTOS }) }]], done);
    assert.ok(item(worked([[BEN, { checklist: [tick('bins', 45, { photoIds: ['bin'] })] }]], done), 'bins').done);
  });

  test('a colleague who came later is kept if their phone could not have known', () => {
    const alone = worked([[ANA, wholeJob(0, 30), 30]]);
    refuses('visit_closed', [[BEN, { checkIn: fix(40) }, 40]], alone);
    assert.equal(worked([[BEN, wholeJob(40, 60), 90]], alone).attendance.length, 2);
    assert.equal(worked([[BEN, { checkIn: fix(40), seen: seenOf(plannedVisit()) }, 40]], alone).attendance.length, 2);
  });

  test('before its own check-in shows a wrong clock', () => {
    assert.deepEqual(worked([[ANA, wholeJob(30, 10)]]).flags, ['clock_mismatch']);
  });
});

describe('ending without finishing', () => {
  const giveUp = (minutes, reason = 'Locked gate') => ({ unfinished: { at: at(minutes), reason } });

  test('cancels the visit once nobody is left', () => {
    assert.equal(worked([[ANA, giveUp(10)]], bothIn).state, 'in_progress');
    const visit = worked(
      [
        [ANA, giveUp(10)],
        [BEN, giveUp(11)],
      ],
      bothIn,
    );
    assert.deepEqual([visit.state, visit.flags], ['cancelled', ['unfinished']]);
    refuses('reason_required', [[ANA, giveUp(10, 'No')]], bothIn);
    refuses('visit_closed', [[ANA, { checkOut: fix(20, 40, { photos: PHOTOS }) }]], visit);
  });

  test("is overturned by a colleague's complete check-out", () => {
    const visit = worked([
      [ANA, { checkIn: fix(0), ...giveUp(10) }],
      [BEN, wholeJob(5, 40)],
    ]);
    assert.deepEqual([visit.state, visit.flags], ['completed', []]);
  });
});
