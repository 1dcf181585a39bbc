import { decode, encode } from './records.js';

const FOLDER = 'visits';

/**
 * The server's last word on each visit that this person may work, one file each. A copy is `{visit, origin}`, where
 * origin is `feed` (the sync follows it), `single` (fetched by itself), `local` (a Quick Check-In that the server has
 * not had yet) or `gone` (out of the feed, and kept only for its unsent work).
 */
export async function openVisitCopies({ files, siblings, onChange }) {
  const stored = (await files.readFolder(FOLDER)).map(([id, text]) => [id, decode(text)]);
  const copies = new Map(stored.filter(([, copy]) => copy));
  const arrivals = new Map();
  let arrived = 0;
  let damaged = copies.size < stored.length;

  function place(id, copy) {
    if (copy) copies.set(id, copy);
    else copies.delete(id);
    arrived += 1;
    arrivals.set(id, arrived);
    onChange();
  }

  /** `change(copy)` returns the new copy, or null to remove it. */
  const update = (id, change) =>
    siblings.exclusive(`visit/${id}`, async () => {
      const known = copies.get(id) ?? null;
      const copy = change(known);
      if (JSON.stringify(copy) === JSON.stringify(known)) return;
      await (copy ? files.writeText(`${FOLDER}/${id}`, encode(copy)) : files.remove(`${FOLDER}/${id}`));
      place(id, copy);
      siblings.announce({ visit: id });
    });

  const changedSince = (id, moment) => arrivals.get(id) > moment;

  return {
    update,
    changedSince,
    get: (id) => copies.get(id),
    all: () => [...copies.values()],
    /** Whether a copy could not be read, so that the next sync must fetch them all. */
    damaged: () => damaged,
    async repaired() {
      const unread = stored.filter(([id, copy]) => damaged && !copy && !copies.has(id));
      await Promise.all(unread.map(([id]) => files.remove(`${FOLDER}/${id}`)));
      damaged = false;
    },
    /** Take this before a request, and give it to `keep` with the answer. */
    moment: () => arrived,

    // Answers can overtake each other, so an older version gives way to one that came while it was on its way.
    // Asked for afterwards it is the truth, as after the server is restored from a backup.
    keep: (visit, { origin, askedAt, openedAt }) =>
      update(visit.id, (known) => ({
        visit: known?.visit.version > visit.version && changedSince(visit.id, askedAt) ? known.visit : visit,
        origin: known?.origin === 'feed' ? 'feed' : origin,
        openedAt: openedAt ?? known?.openedAt,
      })),

    reload: (id) =>
      siblings.exclusive(`visit/${id}`, async () => place(id, decode(await files.readText(`${FOLDER}/${id}`)))),
  };
}
