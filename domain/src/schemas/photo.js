import { PHOTO_PHASES, REASON_LENGTH } from '../limits.js';
import { choice, decimal, flag, id, instant, latitude, longitude, record, sha256, text, textFlag } from './fields.js';

const CAPTION_LENGTH = 300;
const FAR_TOO_MUCH = 1e10;

const caption = () => text(CAPTION_LENGTH).nullable();
const absent = (value) => value === null || value === undefined;

const togetherWith = (other) => ({
  name: 'together',
  message: { code: 'required' },
  test: (value, { parent }) => !absent(value) || absent(parent[other]),
});

export const photoUpload = record({
  id: id().nullable(),
  phase: choice(PHOTO_PHASES).required(),
  takenAt: instant().required(),
  sha256: sha256().nullable(),
  lat: latitude().nullable().test(togetherWith('lng')),
  lng: longitude().nullable().test(togetherWith('lat')),
  accuracyM: decimal(0, FAR_TOO_MUCH).nullable(),
  fixAgeS: decimal(0, FAR_TOO_MUCH).nullable(),
  mocked: textFlag(),
  source: choice(['phone', 'browser']).nullable(),
  stamped: textFlag(),
  itemId: id().nullable(),
  pairedWith: id().nullable(),
  caption: caption(),
});

export const photoChanges = record({
  caption: caption(),
  hidden: flag(),
  reason: text(REASON_LENGTH.max).nullable(),
});

export const reportUpload = record({ evidenceHash: sha256().nullable() });

export const resendRequest = record({ omitMissingPhotos: flag() });
