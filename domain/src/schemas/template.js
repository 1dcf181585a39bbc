import { MOST_CHECKLIST_ITEMS } from '../limits.js';
import { flag, id, list, record, text } from './fields.js';
import { LONGEST } from './lengths.js';

const item = record({
  id: id(),
  label: text(LONGEST.label).required(),
  required: flag().default(false),
  needsPhoto: flag().default(false),
});

function hasDistinctIds(items = []) {
  const ids = items.map((each) => each?.id).filter(Boolean);
  return new Set(ids).size === ids.length;
}

const details = record({
  name: text(LONGEST.name).required(),
  items: list(item, MOST_CHECKLIST_ITEMS)
    .required()
    .test({ name: 'distinct', message: { code: 'repeated' }, skipAbsent: true, test: hasDistinctIds }),
});

export const newTemplate = details.shape({ id: id() });
export const templateChanges = details.partial();
