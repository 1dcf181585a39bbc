import { openHeldNotice } from '../storage/heldNotice.js';
import { openQueue } from '../storage/queue.js';
import { openScreenCache } from '../storage/screenCache.js';
import { openSetupCopy } from '../storage/setupCopy.js';
import { storedFile } from '../storage/storedFile.js';
import { openVisitCopies } from '../storage/visitCopies.js';

/** Everything that is stored for one person in one company on one server, kept in step with their other tabs. */
export async function openStores({ name, device, onChange, onQueueChange }) {
  const { keyValue } = device;
  const files = device.openFiles(`workspaces/${name}`);
  // A message that comes while the stores are being read waits for them. One that cannot be followed is made up for
  // by the sender, which reads each item again before it goes.
  const siblings = device.joinSiblings(name, (message) =>
    opening.then((stores) => follow(stores, message)).catch(() => {}),
  );
  const shared = { keyValue, files, siblings, name, onChange };

  function follow({ queue, copies, setup, cursors, heldNotice }, { item, visit, file }) {
    if (item) return queue.reload(item);
    if (visit) return copies.reload(visit);
    return [setup, cursors, heldNotice].find(({ path }) => path === file).reload();
  }

  async function open() {
    const cursors = storedFile(shared, 'cursors');
    const heldNotice = openHeldNotice(shared);
    const makeRoom = () => screenCache.giveWay();
    const [screenCache, queue, copies] = await Promise.all([
      openScreenCache(shared),
      openQueue({ ...shared, makeRoom, onChange: onQueueChange }),
      openVisitCopies(shared),
      cursors.load(),
      heldNotice.load(),
    ]);
    return { files, siblings, screenCache, queue, copies, cursors, heldNotice, setup: openSetupCopy(shared) };
  }

  const opening = open();
  return opening;
}
