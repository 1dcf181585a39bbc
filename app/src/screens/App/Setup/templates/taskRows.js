let made = 0;

/** A task as the editor holds it. `key` follows it through reordering; the server gives a new one its `id`. */
export const taskRow = ({ id, label = '', required = true, needsPhoto = false }) => ({
  key: id ?? `new-${(made += 1)}`,
  id,
  label,
  required,
  needsPhoto,
});

/** Empty rows at the end are left out, though a checklist needs one task. */
export function templateBody({ name, items }) {
  const lastFilled = items.findLastIndex(({ label }) => label.trim() !== '');
  return { name, items: items.slice(0, Math.max(lastFilled, 0) + 1).map(({ key: _key, ...item }) => item) };
}
