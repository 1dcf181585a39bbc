import NetInfo from '@react-native-community/netinfo';

// Left alone, the library probes a Google host. Whether our own server answers is something each sync finds out.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(connected)` when the network comes, goes or changes kind. A hint: it can be wrong either way. */
export function watchConnection(listener) {
  let last;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const current = isConnected === false ? 'none' : type;
    if (current !== last && (last !== undefined || current === 'none')) listener(current !== 'none');
    last = current;
  });
}
