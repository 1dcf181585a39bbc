/** A phone's storage in memory. It outlives the app, and every write first asks `mayWrite`, which can throw. */
export function memoryDisk() {
  const values = new Map();
  const files = new Map();
  const under = (map, prefix) => [...map].filter(([key]) => key.startsWith(prefix));

  function mount({ mayWrite = () => {}, mayRead = () => {} } = {}) {
    const guarded = (guard, operations) =>
      Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [
          name,
          async (...given) => {
            guard(name, ...given);
            return operation(...given);
          },
        ]),
      );

    const keyValue = {
      ...guarded(mayRead, { get: (key) => values.get(key) ?? null, entries: (prefix) => under(values, prefix) }),
      ...guarded(mayWrite, {
        set: (key, text) => void values.set(key, text),
        remove: (keys) => keys.forEach((key) => values.delete(key)),
      }),
    };

    function openFiles(root) {
      const at = (path) => `${root}/${path}`;
      const inFolder = (path) =>
        under(files, `${at(path)}/`).map(([key, value]) => [key.slice(at(path).length + 1), value]);
      function whole(key) {
        if (!files.has(key)) throw new Error(`No file at ${key}`);
        return files.get(key);
      }
      return {
        ...guarded(mayRead, {
          bytes: (path) => whole(at(path)),
          exists: (path) => files.has(at(path)),
          readText: (path) => files.get(at(path)) ?? null,
          readFolder: inFolder,
          list: (path) => [...new Set(inFolder(path).map(([name]) => name.split('/')[0]))],
        }),
        ...guarded(mayWrite, {
          writeText: (path, text) => void files.set(at(path), text),
          keep(source, path) {
            files.set(at(path), whole(source));
            files.delete(source);
          },
          remove: (path) => [[at(path)], ...under(files, `${at(path)}/`)].forEach(([key]) => files.delete(key)),
        }),
      };
    }

    return { keyValue, openFiles };
  }

  return { values, files, mount };
}

/** All that a phone has stored, as one text to search. */
export const onDisk = ({ disk }) => JSON.stringify([...disk.values, ...disk.files]);
