import { Platform } from 'react-native';

export const Accuracy = { Balanced: 3, High: 4, Highest: 5 };

const BALANCED_ACCURACY_M = 100;
const watches = new Set();
const initial = () => ({ position: null, cached: null, answer: 'precise', given: null, switchedOn: true, asked: 0 });
let state = initial();

function deliver({ options, listener }, { lat, lng, accuracyM = 10, mocked = false, ageS = 0 }) {
  const coarse = state.given === 'approximate' ? 2000 : 0;
  const floor = Math.max(coarse, options.accuracy >= Accuracy.High ? 0 : BALANCED_ACCURACY_M);
  listener({
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM === null ? null : Math.max(accuracyM, floor) },
    timestamp: Date.now() - ageS * 1000,
    ...(Platform.OS === 'android' && { mocked }),
  });
}

/** What a test can do to the phone's receiver. */
export const fakeLocation = {
  /** `{lat, lng, accuracyM?, mocked?, ageS?}`, or null for no signal: the watch then stays silent for ever. */
  moveTo(position) {
    state.position = position;
    if (position) watches.forEach((watch) => deliver(watch, position));
  },
  /** An old position, with `ageS`, that each new watch hands over first. */
  remember: (position) => Object.assign(state, { cached: position }),
  /** 'precise', 'approximate' or 'denied': the answer to the prompt, or a later change in Settings. */
  permit: (answer) => Object.assign(state, { answer, given: state.given && answer }),
  switchOff: () => Object.assign(state, { switchedOn: false }),
  watchCount: () => watches.size,
  timesAsked: () => state.asked,
};

export function resetFake() {
  state = initial();
  watches.clear();
}

export async function getForegroundPermissionsAsync() {
  const granted = state.given !== null && state.given !== 'denied';
  const precise = state.given === 'precise';
  return {
    granted,
    canAskAgain: state.given !== 'denied',
    ...Platform.select({
      ios: { ios: { accuracy: precise ? 'full' : 'reduced' } },
      android: { android: { accuracy: (precise && 'fine') || (granted ? 'coarse' : 'none') } },
    }),
  };
}

export function requestForegroundPermissionsAsync() {
  state.asked += 1;
  state.given = state.answer;
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(options, listener) {
  if (!(await getForegroundPermissionsAsync()).granted) throw new Error('Not authorized to use location services');
  if (!state.switchedOn) throw new Error('Location request failed due to unsatisfied device settings');
  const watch = { options, listener };
  watches.add(watch);
  setTimeout(() => {
    if (watches.has(watch)) [state.cached, state.position].filter(Boolean).forEach((one) => deliver(watch, one));
  });
  return { remove: () => watches.delete(watch) };
}
