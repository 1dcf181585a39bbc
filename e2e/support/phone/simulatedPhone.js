import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createHttp } from '../../../app/src/services/api/createHttp.js';
import { createLocks } from '../../../app/src/services/storage/locks.js';
import { openWorkspace } from '../../../app/src/services/workspace/openWorkspace.js';
import { sha256Of } from '../../../server/test/support/jpeg.js';
import { faultyLink } from './faultyLink.js';
import { memoryDisk } from './memoryDisk.js';
import { virtualClock } from './virtualClock.js';

export class Killed extends Error {}

/** What every device in Node has, whatever its disk, clock and link. */
export const nodeDevice = () => ({
  source: 'phone',
  sha256: sha256Of,
  newId: randomUUID,
  filePart: async (files, path, type) => [new Blob([await files.bytes(path)], { type }), 'upload'],
  joinSiblings: () => ({ exclusive: createLocks(), announce() {}, leave() {} }),
});

/**
 * The app's real workspace on a phone that a test controls: its disk is in memory, its time is the server's plus
 * `skew`, and its link fails as `faultFor` says. `requests` and `writes` list what it has tried.
 */
export async function simulatedPhone(server, person, { disk = memoryDisk(), source = 'phone' } = {}) {
  const phone = { person, disk, skew: 0, offline: false, faultFor: () => {}, requests: [], writes: [] };
  const elapsed = () => server.clock.now().getTime();
  let life;

  async function start() {
    const own = { writesLeft: Infinity, dead: false, clock: virtualClock(phone.now, elapsed) };
    life = own;
    function mayRead() {
      if (own.dead) throw new Killed();
    }
    function mayWrite(...write) {
      own.dead ||= own.writesLeft-- <= 0;
      mayRead();
      phone.writes.push(write);
    }
    const adapter = faultyLink((request) => {
      if (own.dead) return 'drop_request';
      phone.requests.push(request);
      return phone.offline ? 'drop_request' : phone.faultFor(request);
    });
    const http = createHttp({ now: phone.now, adapter });
    const device = { ...nodeDevice(), ...disk.mount({ mayRead, mayWrite }), source, clock: own.clock, http };
    phone.workspace = await openWorkspace({ serverUrl: server.url, ...phone.person, device });
    Object.assign(phone, { work: phone.workspace.fieldWork, outbox: phone.workspace.outbox });
    phone.workspace.setInFront(true);
  }

  Object.assign(phone, {
    now: () => elapsed() + phone.skew,
    isDead: () => life.dead,
    killAfterWrites: (count) => void (life.writesLeft = count),
    fireTimers: () => life.clock.fireDue(),

    /** Kills the app, leaving whatever it had under way, and starts it again. */
    async restart() {
      life.dead = true;
      await start();
    },

    /** Waits until there is nothing to do at the present time. */
    async settle() {
      do {
        if (life.dead) await phone.restart();
        await phone.workspace.idle();
        await nextTurn();
      } while (life.dead || life.clock.fireDue());
    },

    async wait(ms) {
      server.clock.advance(ms);
      await phone.settle();
    },

    async setOffline(offline) {
      phone.offline = offline;
      phone.workspace.hintConnected(!offline);
      await phone.settle();
    },

    async sync() {
      await phone.workspace.sync();
      await phone.settle();
    },
  });

  await start();
  await phone.settle();
  return phone;
}
