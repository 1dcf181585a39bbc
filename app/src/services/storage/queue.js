import { decode, encode } from './records.js';

const NO_ITEMS = Object.freeze([]);

export const folderOf = (id) => `work/${id}`;
const fileOf = (id) => `queue/${id}`;
/** A lane holds one visit's items, or the single item of a new site. */
const laneIdOf = (item) => item.visitId ?? item.id;

// Stands for a record that cannot be read, which is shown as failed and left on disk until someone discards it.
const unreadable = (id) => ({ id, kind: 'unreadable', status: 'failed', order: 0, error: { code: 'unreadable' } });

const resolve = (id, inFile, inKey) =>
  decode(inFile) ?? decode(inKey) ?? (typeof (inFile ?? inKey) === 'string' ? unreadable(id) : undefined);

/**
 * The outbox's items, each under a key and in a file: Android can wipe the keys, and a power cut can tear a file. Items
 * and lanes are immutable, so whatever is worked out from a lane can be remembered by its identity.
 */
export async function openQueue({ keyValue, files, siblings, name, makeRoom, onChange }) {
  const prefix = `outbox/${name}/`;
  const items = new Map();
  const lanes = new Map();
  // Changes that the disk had no room for: id → the `item` as it should be, and the stored revision that it is `over`.
  const unsaved = new Map();
  let lastOrder = 0;

  function place(id, item) {
    const known = items.get(id);
    if (known) {
      const rest = lanes.get(laneIdOf(known)).filter((other) => other !== known);
      if (rest.length || (item && laneIdOf(item) === laneIdOf(known))) lanes.set(laneIdOf(known), rest);
      else lanes.delete(laneIdOf(known));
      items.delete(id);
    }
    if (item) {
      const lane = [...(lanes.get(laneIdOf(item)) ?? []), item].sort((a, b) => a.order - b.order);
      lanes.set(laneIdOf(item), lane);
      items.set(id, item);
      lastOrder = Math.max(lastOrder, item.order);
    }
  }

  async function read(id) {
    const inFile = await files.readText(fileOf(id));
    return decode(inFile) ?? resolve(id, inFile, await keyValue.get(prefix + id).catch(() => null));
  }

  // The file is written first and removed last, so it has the last word wherever a kill falls.
  async function write(item) {
    const text = encode(item);
    const setKey = () => keyValue.set(prefix + item.id, text);
    await files.writeText(fileOf(item.id), text);
    // The item is saved by now, even if there is no room for its key.
    await setKey()
      .catch(() => makeRoom().then(setKey))
      .catch(() => {});
  }

  async function erase(id) {
    await keyValue.remove([prefix + id]);
    await files.remove(fileOf(id));
    await files.remove(folderOf(id));
  }

  async function save(id, item) {
    await (item ? write(item) : erase(id));
    unsaved.delete(id);
    siblings.announce({ item: id });
  }

  const updater = (store) => (id, change) =>
    siblings.exclusive(`item/${id}`, async () => {
      const onDisk = await read(id);
      const overtaken = unsaved.get(id)?.over !== onDisk?.revision && unsaved.delete(id);
      const stored = unsaved.has(id) ? unsaved.get(id).item : onDisk;
      const changed = stored && change(stored);
      const item = changed && changed !== stored ? { ...changed, revision: stored.revision + 1 } : changed;
      if (item !== stored) await store(id, item, onDisk);
      const known = items.get(id);
      if (overtaken || known?.revision !== item?.revision || known?.kind !== item?.kind) {
        place(id, item);
        onChange();
      }
      return items.get(id);
    });

  /** `change(item)` sees what is stored now. It returns the new item, null to remove it, or the same to leave it. */
  const update = updater(save);
  /** The same for a step that can safely be taken again after a restart. On a full disk it is kept in memory. */
  const advance = updater((id, item, onDisk) =>
    save(id, item).catch(() => unsaved.set(id, { item, over: onDisk.revision })),
  );

  async function add(fields, now) {
    lastOrder = Math.max(now, lastOrder + 1);
    const item = { status: 'pending', attempts: 0, ...fields, recordedAt: now, order: lastOrder, revision: 0 };
    await write(item);
    place(item.id, item);
    siblings.announce({ item: item.id });
    onChange();
    return item;
  }

  // An item's record is written before its folder and removed before it, so listing in this order is safe.
  const folders = await files.list('work');
  const [filed, keyed] = await Promise.all([files.readFolder('queue'), keyValue.entries(prefix).catch(() => [])]);
  const inFiles = new Map(filed);
  const inKeys = new Map(keyed.map(([key, text]) => [key.slice(prefix.length), text]));
  [...new Set([...inFiles.keys(), ...inKeys.keys()])]
    .map((id) => resolve(id, inFiles.get(id), inKeys.get(id)))
    .filter(Boolean)
    .sort((a, b) => a.order - b.order)
    .forEach((item) => place(item.id, item));
  await Promise.all(folders.filter((id) => !items.has(id)).map((id) => files.remove(folderOf(id))));

  return {
    add,
    update,
    advance,
    isUnsaved: (id) => unsaved.has(id),
    remove: (id) => update(id, () => null),
    reload: (id) => update(id, (item) => item),
    get: (id) => items.get(id),
    all: () => [...items.values()],
    lane: (id) => lanes.get(id) ?? NO_ITEMS,
    lanes: () => [...lanes.values()],
  };
}
