const listeners = new Set();
let connected = true;
let settings = {};

const state = () => ({ isConnected: connected, type: connected ? 'cellular' : 'none', isInternetReachable: null });

/** With `silently`, the change is missed, as it is while the app is in the background. */
export function setConnected(isConnected, { silently = false } = {}) {
  connected = isConnected;
  if (!silently) listeners.forEach((listener) => listener(state()));
}

export const probesOutsideHost = () => settings.reachabilityShouldRun?.() !== false && !settings.reachabilityUrl;

export function resetFake() {
  connected = true;
}

export default {
  configure(changes) {
    settings = changes;
  },
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
};
