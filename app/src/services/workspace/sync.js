import { seesWholeCompany } from '../../data/roles.js';
import { isUnsent } from '../outbox/items.js';
import { clearSent } from './clearSent.js';

/** What, if it changes, may have put something out of this person's reach. */
const accessOf = ({ user, company }) =>
  seesWholeCompany(user)
    ? 'everything'
    : JSON.stringify([user.role, user.managesTeamIds, user.siteIds, company.setupVersion]);

/** Brings the device's copy up to date, and removes from it what has left this person's scope. */
export function createSync({ isClosed, forgetScreens, report, ...parts }) {
  const { api, queue, copies, setup, cursors, heldNotice, visitSync, siblings, user } = parts;
  let running = null;
  let queued = null;

  async function watchScope(me) {
    const known = (await cursors.load()) ?? {};
    const access = accessOf(me);
    let narrowed = known.access !== undefined && known.access !== access;
    let page = { since: known.scope ?? 'latest', more: !seesWholeCompany(me.user) };
    while (page.more) {
      page = await api.visitChanges({ since: page.since });
      narrowed ||= Boolean(known.scope) && (page.reset || page.removed.length > 0);
      if (page.reset) page = { since: 'latest', more: true };
    }
    if (narrowed) await forgetScreens();
    const scope = seesWholeCompany(me.user) ? undefined : page.since;
    await cursors.update((now) => (now?.access === access && now.scope === scope ? now : { ...now, access, scope }));
  }

  async function forgetFieldCopy() {
    await visitSync.forgetAll();
    await setup.clear();
  }

  const sentSoFar = () => queue.all().filter((item) => !isUnsent(item));

  async function forgetEverything() {
    await forgetScreens();
    await forgetFieldCopy();
    await cursors.update(() => null);
    await heldNotice.clear();
    await clearSent(sentSoFar(), { queue, copies });
  }

  async function pull() {
    if (isClosed()) return;
    const sent = sentSoFar();
    let me;
    try {
      me = await api.me();
    } catch (error) {
      report.reached(Boolean(error.code) && !error.network);
      if (error.code === 'account_deactivated') await forgetEverything();
      throw error;
    }
    report.reached(true);
    // The token has since been pointed at another company, by accepting an invite in another tab.
    if (me.user?.id !== user.id || isClosed()) return;
    report.me(me);
    await (me.user.role === 'client' ? forgetFieldCopy() : visitSync.pull());
    await watchScope(me);
    await clearSent(sent, { queue, copies });
    if (me.user.role !== 'client') await setup.apply(await api.setupChanges((await setup.load())?.since));
  }

  /** Resolves, and never rejects, once a sync that began after this call has ended. */
  function sync() {
    if (running) {
      queued ??= running.then(() => {
        queued = null;
        return sync();
      });
      return queued;
    }
    running = siblings
      .exclusive('sync', pull)
      .then(
        () => null,
        (error) => error,
      )
      .then((error) => {
        running = null;
        report.synced(error);
      });
    return running;
  }

  return { sync, idle: () => queued ?? running, forgetEverything: () => siblings.exclusive('sync', forgetEverything) };
}
