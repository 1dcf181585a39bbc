/** Copies `source` to `target` at `from`, and gives where it ends. `copy` would go byte by byte in shared memory. */
export function copyInto(target, from, source) {
  const to = from + source.length;
  if (to > from) target.fill(source, from, to);
  return to;
}
