import { decode, encode } from './records.js';

const PREFIX = 'screen/';
// Android allows 6 MB in all. This is the share of every person on the phone together; the rest is the outbox's.
const MOST_BYTES = 1_000_000;
const MOST_BYTES_EACH = 250_000;

const sized = (key, text) => ({ text, bytes: new TextEncoder().encode(key + text).length });

/** What the screens last showed, so that they can show it again at once. Losing any of it costs only a wait. */
export async function openScreenCache({ keyValue, name }) {
  const own = `${PREFIX}${name}/`;
  const stored = await keyValue.entries(PREFIX).catch(() => []);
  // Other people's entries come first, then the least recently written: the order in which they give way.
  stored.sort(([a], [b]) => a.startsWith(own) - b.startsWith(own));
  const entries = new Map(stored.map(([key, text]) => [key, sized(key, text)]));

  let sealed = false;

  async function drop(keys) {
    keys.forEach((key) => entries.delete(key));
    await keyValue.remove(keys);
  }

  async function dropStored(prefix) {
    const keys = (await keyValue.entries(prefix)).map(([key]) => key);
    await drop([...new Set([...keys, ...[...entries.keys()].filter((key) => key.startsWith(prefix))])]);
  }

  function overflow() {
    let excess = [...entries.values()].reduce((sum, { bytes }) => sum + bytes, -MOST_BYTES);
    return [...entries].flatMap(([key, { bytes }]) => {
      if (excess <= 0) return [];
      excess -= bytes;
      return [key];
    });
  }

  return {
    read: (id) => decode(entries.get(own + id)?.text)?.data,
    forget: (id) => drop([own + id]),
    clear: () => dropStored(own),
    giveWay: () => dropStored(PREFIX),

    /** Takes no more writes, so that screens still open cannot refill it after a sign-out. */
    seal() {
      sealed = true;
    },

    async write(id, data) {
      if (sealed) return;
      const key = own + id;
      const entry = sized(key, encode({ data }));
      if (entry.bytes > MOST_BYTES_EACH) return drop([key]);
      const unchanged = entries.get(key)?.text === entry.text;
      entries.delete(key);
      entries.set(key, entry);
      if (unchanged) return;
      await Promise.all([drop(overflow()), keyValue.set(key, entry.text)]);
    },
  };
}
