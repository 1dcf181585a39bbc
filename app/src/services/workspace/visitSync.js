import { addDaysToDate, DAY, localDate } from '@proof/domain/time/localTime';
import { isUnsent } from '../outbox/items.js';

// One day more at the far end, since a site's date can be ahead of the company's.
const WINDOW_DAYS = { from: -1, to: 8 };
const FROM_THE_START = '0';

const withoutNotes = ({ site: { notes: _, ...site }, ...visit }) => ({ ...visit, site });

/** Keeps the copies of this person's visits in step with the server. */
export function createVisitSync({ api, queue, copies, cursors, siblings, user, company, clock }) {
  const hasUnsent = (id) => queue.lane(id).some(isUnsent);

  /** A visit that left this person's scope goes, unless it has unsent work. Then only its gate codes go. */
  const letGo = (id) =>
    siblings.exclusive('record', () =>
      copies.update(id, (copy) => {
        if (!copy || !hasUnsent(id)) return null;
        return { visit: withoutNotes(copy.visit), origin: copy.origin === 'local' ? 'local' : 'gone' };
      }),
    );

  async function fetchOne(id, openedAt) {
    const askedAt = copies.moment();
    try {
      await copies.keep(await api.visit(id), { origin: 'single', askedAt, openedAt });
    } catch (error) {
      if (error.code === 'not_found' && !copies.changedSince(id, askedAt)) await letGo(id);
      throw error;
    }
  }

  async function followFeed() {
    const today = localDate(clock.now(), company().offsets);
    const [from, to] = [addDaysToDate(today, WINDOW_DAYS.from), addDaysToDate(today, WINDOW_DAYS.to)];
    const stored = copies.damaged() ? null : (await cursors.load())?.visits;
    let page = { since: stored ?? FROM_THE_START, more: true };
    const followed = () => copies.all().flatMap(({ origin, visit }) => (origin === 'feed' ? visit.id : []));
    let left = new Set(stored ? [] : followed());

    while (page.more) {
      const askedAt = copies.moment();
      page = await api.visitChanges({ since: page.since, crewId: user.id, from, to, open: true });
      left = new Set([...left, ...(page.reset ? followed() : page.removed)]);
      for (const visit of page.items) {
        left.delete(visit.id);
        await copies.keep(visit, { origin: 'feed', askedAt });
      }
    }
    for (const id of left)
      await copies.update(id, (copy) => (copy?.origin === 'feed' ? { ...copy, origin: 'gone' } : copy));
    await cursors.update((known) => (known?.visits === page.since ? known : { ...known, visits: page.since }));
    await copies.repaired();
  }

  /** The feed does not cover a visit that a manager opened, nor one that left it with work still on the phone. */
  async function checkTheRest(startedAt) {
    for (const { visit, origin, openedAt } of copies.all().filter((copy) => copy.origin !== 'feed')) {
      // One that the outbox has just brought is about to come through the feed.
      if (origin === 'single' && copies.changedSince(visit.id, startedAt)) continue;
      const isWanted = hasUnsent(visit.id) || clock.now() - openedAt < DAY;
      if (!isWanted) await letGo(visit.id);
      else if (origin !== 'local') {
        await fetchOne(visit.id).catch((error) => {
          if (error.code !== 'not_found') throw error;
        });
      }
    }
  }

  return {
    async pull() {
      const startedAt = copies.moment();
      await followFeed();
      await checkTheRest(startedAt);
    },

    /** Makes sure of a visit that a screen is showing, and keeps it fresh for a day even if it is not this person's own. */
    async open(id) {
      if (!copies.get(id)) await fetchOne(id, clock.now());
    },

    async forgetAll() {
      await cursors.update((known) => (known?.visits ? { ...known, visits: undefined } : known));
      for (const { visit } of copies.all()) await letGo(visit.id);
    },
  };
}
