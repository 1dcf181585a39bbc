import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

const startingWith = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** One IndexedDB database of values under string keys, which can also be read by prefix. */
export function browserStore(name) {
  const store = createStore(name, 'values');
  return {
    get: async (key) => (await get(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (keys) => delMany(keys, store),
    keys: (prefix) => store('readonly', (values) => promisifyRequest(values.getAllKeys(startingWith(prefix)))),
    entries: (prefix) =>
      store('readonly', async (values) => {
        const range = startingWith(prefix);
        const [keys, found] = await Promise.all([values.getAllKeys(range), values.getAll(range)].map(promisifyRequest));
        return keys.map((key, index) => [key, found[index]]);
      }),
  };
}
