import { createLocks } from '../storage/locks';

// A page served over plain HTTP has no Web Locks. It has no location or camera either, so it queues no field work.
const exclusive = globalThis.isSecureContext ? (name, work) => navigator.locks.request(name, work) : createLocks();

/** Locks and messages between the tabs that have one workspace open. */
export function joinSiblings(name, onMessage) {
  let channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onMessage(data);
  return {
    exclusive: (lock, work) => exclusive(`${name}/${lock}`, work),
    announce: (message) => channel?.postMessage(message),
    leave() {
      channel?.close();
      channel = null;
    },
  };
}
