import { createLocks } from '../storage/locks';

const exclusive = createLocks();
const members = new Set();

/**
 * Locks and messages between the open copies of one workspace. On a phone these are the screens' copy and the
 * background task's, which share one JavaScript engine.
 */
export function joinSiblings(name, onMessage) {
  const self = { name, onMessage };
  members.add(self);
  return {
    exclusive: (lock, work) => exclusive(`${name}/${lock}`, work),
    announce: (message) =>
      members.forEach((other) => other !== self && other.name === name && other.onMessage(message)),
    leave: () => members.delete(self),
  };
}
