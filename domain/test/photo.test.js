import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupByPhase, pairPhotos } from '../src/photo/arrangePhotos.js';
import { photoRefusal } from '../src/photo/photoRoom.js';
import { fitWithin } from '../src/photo/photoSize.js';

const many = (count, phase, facts) =>
  Array.from({ length: count }, (_, n) => ({ id: `${phase}${n}`, phase, ...facts }));
const item = (itemId, facts) => ({ itemId, required: true, needsPhoto: true, photoIds: [], ...facts });
const refusal = (photos, shot, checklist = []) => photoRefusal({ photos, checklist }, shot);

test('a picture shrinks to its long edge and is never enlarged', () => {
  assert.deepEqual(fitWithin({ width: 3024, height: 4032 }, 2048), { width: 1536, height: 2048 });
  assert.deepEqual(fitWithin({ width: 4000, height: 2250 }, 2048), { width: 2048, height: 1152 });
  assert.deepEqual(fitWithin({ width: 1800, height: 1200 }, 2048), { width: 1800, height: 1200 });
});

test('the last place is kept for the after photo', () => {
  assert.equal(refusal(many(58, 'before'), { phase: 'during' }), null);
  assert.equal(refusal(many(59, 'before'), { phase: 'during' }), 'photo_room_kept');
  assert.equal(refusal(many(59, 'before'), { phase: 'after' }), null);
  assert.equal(refusal([...many(59, 'before'), ...many(1, 'after')], { phase: 'after' }), 'photo_limit');
});

test('places are kept for required items that still lack their photo, and for no others', () => {
  const photos = [...many(58, 'before'), ...many(1, 'after')];
  const settled = [
    item('optional', { required: false }),
    item('plain', { needsPhoto: false }),
    item('linked', { photoIds: ['after0'] }),
  ];
  assert.equal(refusal(photos, { phase: 'during' }, settled), null);
  assert.equal(refusal(photos, { phase: 'during', itemId: 'optional' }, [...settled, item('bins')]), 'photo_room_kept');
  assert.equal(refusal(photos, { phase: 'during', itemId: 'bins' }, [...settled, item('bins')]), null);
});

test('a hidden photo takes no place, and a visit that colleagues overfilled can still be finished', () => {
  assert.equal(refusal(many(60, 'before', { hidden: true }), { phase: 'during' }), null);
  assert.equal(refusal(many(70, 'before'), { phase: 'before' }), 'photo_limit');
  assert.equal(refusal(many(70, 'before'), { phase: 'after' }), null);
});

test('photos group by phase in time order, and each before pairs with the latest after framed on it', () => {
  const at = (minute) => `2026-05-04T10:0${minute}:00Z`;
  const photos = [
    { id: 'retake', phase: 'after', takenAt: at(6), pairedWith: 'lawn' },
    { id: 'blurred', phase: 'after', takenAt: at(7), pairedWith: 'lawn', hidden: true },
    { id: 'mown', phase: 'after', takenAt: at(5), pairedWith: 'lawn' },
    { id: 'orphan', phase: 'after', takenAt: at(8), pairedWith: 'discarded' },
    { id: 'hedge', phase: 'before', takenAt: at(2) },
    { id: 'lawn', phase: 'before', takenAt: at(1) },
  ];
  assert.deepEqual(
    groupByPhase(photos).map((group) => `${group.phase}: ${group.photos.map(({ id }) => id)}`),
    ['before: lawn,hedge', 'after: mown,retake,blurred,orphan'],
  );
  assert.deepEqual(
    pairPhotos(photos).map(({ before, after }) => [before.id, after.id]),
    [['lawn', 'retake']],
  );
});
