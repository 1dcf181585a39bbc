import { withoutBlankEnd } from '../../../../helpers/withoutBlankEnd';

let made = 0;

/** A task as the editor holds it. `key` follows it through reordering; the server gives a new one its `id`. */
export const taskRow = ({ id, label = '', required = true, needsPhoto = false }) => ({
  key: id ?? `new-${(made += 1)}`,
  id,
  label,
  required,
  needsPhoto,
});

export const templateBody = ({ name, items }) => ({
  name,
  items: withoutBlankEnd(items, ({ label }) => label).map(({ key: _key, ...item }) => item),
});
