import { setImmediate, setTimeout } from 'node:timers/promises';
import { sqliteKysely } from './sqliteKysely.js';

const LONGEST_LOCK_WAIT_MS = 15_000;
const LONGEST_STALL_MS = 20;

/** Retries while another process holds the lock. SQLite's own busy timeout would stall every request meanwhile. */
export async function whenUnlocked(action) {
  const deadline = performance.now() + LONGEST_LOCK_WAIT_MS;
  for (;;) {
    try {
      return action();
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      await setTimeout(1 + Math.random() * 4);
    }
  }
}

/**
 * Runs the waiting writes one after another in a single transaction, so that they share one sync to disk.
 * Each has a savepoint, so a failure undoes only its own work. None is answered before the commit.
 */
export function groupCommit(connection) {
  const [begin, commit, rollback, savepoint, release, undo] = [
    'begin immediate',
    'commit',
    'rollback',
    'savepoint write',
    'release write',
    'rollback to write',
  ].map((sql) => connection.prepare(sql));
  // A full disk makes SQLite drop the whole transaction. A statement after that must not commit by itself.
  function requireTransaction() {
    if (!connection.inTransaction)
      throw Object.assign(new Error('The transaction has ended'), { code: 'SQLITE_ABORT' });
  }
  let busySince = 0;
  // Queries are synchronous, so a write of thousands of rows would otherwise keep every reader waiting.
  async function beforeQuery() {
    if (performance.now() - busySince > LONGEST_STALL_MS) {
      await setImmediate();
      busySince = performance.now();
    }
    requireTransaction();
  }
  const trx = sqliteKysely(connection, { beforeQuery });
  const waiting = [];
  let draining = null;

  async function runInSavepoint({ work, resolve, reject }) {
    savepoint.run();
    try {
      const result = await work(trx);
      requireTransaction();
      release.run();
      return () => resolve(result);
    } catch (error) {
      if (!connection.inTransaction) throw error;
      undo.run();
      release.run();
      return () => reject(error);
    }
  }

  async function runGroup(group) {
    try {
      await whenUnlocked(() => begin.run());
      busySince = performance.now();
      const answers = [];
      for (const write of group) answers.push(await runInSavepoint(write));
      commit.run();
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of group) write.reject(error);
      if (connection.inTransaction) rollback.run();
    }
  }

  async function drain() {
    while (waiting.length > 0) {
      await setImmediate();
      await runGroup(waiting.splice(0));
    }
    draining = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    settled: () => draining,
  };
}
