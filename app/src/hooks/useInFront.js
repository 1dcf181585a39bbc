import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while the app is in the background. A system prompt over the app on iOS still counts as in front. */
export const useInFront = () => useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
