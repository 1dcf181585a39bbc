// Android's limits, on both platforms: 6 MB in all, and a value over 2 MB can be written but never read.
const MOST_BYTES = 6 * 1024 * 1024;
const MOST_VALUE_BYTES = 2 * 1024 * 1024;

const values = new Map();
let usedBytes = 0;

const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value));

function put(key, value) {
  const total = usedBytes - sizeOf(key, values.get(key)) + sizeOf(key, value);
  if (total > MOST_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  usedBytes = total;
  if (value === undefined) values.delete(key);
  else values.set(key, value);
}

function read(key) {
  if (sizeOf('', values.get(key)) > MOST_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
  return values.get(key) ?? null;
}

export const fakeStorage = {
  usedBytes: () => usedBytes,
  entries: () => [...values],
  /** What Android does after it fails to open its database. */
  wipe() {
    values.clear();
    usedBytes = 0;
  },
};

export const resetFake = fakeStorage.wipe;

export default {
  getItem: async (key) => read(key),
  setItem: async (key, value) => put(key, value),
  removeItem: async (key) => put(key, undefined),
  getAllKeys: async () => [...values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys) => keys.forEach((key) => put(key, undefined)),
};
