/** `exclusive(name, work)` runs the works of one name one after another, within this JavaScript engine. */
export function createLocks() {
  const tails = new Map();
  return function exclusive(name, work) {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    const release = () => tails.get(name) === tail && tails.delete(name);
    const tail = result.then(release, release);
    tails.set(name, tail);
    return result;
  };
}
