import { fieldWorkApi } from '../api/fieldWork.js';
import { outboxControls } from '../outbox/controls.js';
import { draftActions } from './draftActions.js';
import { createExchange } from './exchange.js';
import { openStores } from './openStores.js';
import { photoActions } from './photoActions.js';
import { createRecorder } from './recorder.js';
import { createSignal } from '../signal.js';
import { createView } from './view.js';
import { visitActions } from './visitActions.js';
import { createVisitSync } from './visitSync.js';

// A user belongs to one company, so the server and the user are enough to keep everyone's data apart.
const workspaceName = (serverUrl, user) => `${serverUrl.replace(/\W+/g, '-')}_${user.id}`;

/**
 * One person's data and unsent work on this device. It imports nothing of React or the phone: `device` brings storage,
 * files, locks, HTTP and the clock. Nothing is sent until `setInFront(true)`,
 * `outbox.sendNow()` or the first new item.
 */
export async function openWorkspace({ serverUrl, token, user, company, device }) {
  const [changes, events] = [createSignal(), createSignal()];
  const { clock } = device;
  let latestCompany = company;
  let sendSoon;

  function onQueueChange() {
    changes.emit();
    // Later, so that saving an action costs the same whatever is queued.
    sendSoon ??= clock.setTimeout(() => {
      sendSoon = undefined;
      exchange.sender.send();
    }, 0);
  }

  const name = workspaceName(serverUrl, user);
  const stores = await openStores({ name, device, onChange: changes.emit, onQueueChange });
  const { files, screenCache, siblings, setup, cursors } = stores;
  const api = fieldWorkApi(device, { serverUrl, token });
  const parts = { ...device, ...stores, api, user, company: () => latestCompany, onChange: changes.emit };
  const visitSync = createVisitSync(parts);

  const exchange = createExchange(
    { ...parts, visitSync },
    {
      onSent: () => events.emit({ type: 'sent' }),
      onMe(me) {
        latestCompany = me.company;
        events.emit({ type: 'me', me });
      },
      async forgetScreens() {
        await screenCache.clear();
        events.emit({ type: 'scope_narrowed' });
      },
    },
  );
  const view = createView({ ...parts, sender: exchange.sender });
  const acting = { ...parts, view, recorder: createRecorder({ ...parts, view }) };
  const { resumeAddingPhotos, ...photos } = photoActions(acting);
  await resumeAddingPhotos();

  return {
    files,
    screenCache,
    subscribe: changes.subscribe,
    onEvent: events.subscribe,
    fieldWork: { ...visitActions(acting), ...photos, ...draftActions(acting), ...view, subscribe: changes.subscribe },
    outbox: outboxControls({ ...stores, exchange }),

    sync: exchange.sync,
    syncError: () => exchange.status().syncError,
    hasVisitCopy: () => Boolean(cursors.current()?.visits),
    hasSetupCopy: () => Boolean(setup.current()?.since),
    loadSetup: setup.load,
    openVisit: visitSync.open,

    idle: exchange.idle,
    setInFront: exchange.setInFront,
    hintConnected: exchange.hintConnected,
    /** For signing out: stops all traffic and clears everything but unsent work. */
    async leave() {
      screenCache.seal();
      await exchange.close();
      // A disk that fails must not keep someone signed in.
      await exchange.forgetEverything().catch(() => {});
    },
    close: () => exchange.close().then(siblings.leave),
  };
}
