import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useWorkspace } from './useWorkspace';

/** `read()` from the workspace, kept current. A screen under another waits until it is back, or each tick would redraw it. */
export function useWorkspaceValue(read) {
  const { subscribe } = useWorkspace();
  const navigation = useContext(NavigationContext);
  const whileOnTop = useCallback(
    (listener) => {
      const stops = [
        subscribe(() => navigation?.isFocused() !== false && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(whileOnTop, read);
}
