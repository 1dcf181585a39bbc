import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnection } from '../device/connection';
import { refreshQueries } from './queryClient';

/** Ties an open workspace to the app's life and to the screens' queries. Returns the way to stop. */
export function runWorkspace(workspace, { queryClient, onMe }) {
  const reactions = {
    me: ({ me }) => onMe(me),
    sent: () => refreshQueries(queryClient),
    scope_narrowed() {
      queryClient.removeQueries({ type: 'inactive' });
      refreshQueries(queryClient);
    },
  };
  const stopEvents = workspace.onEvent((event) => reactions[event.type](event));
  const stopHints = watchConnection(workspace.hintConnected);
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'inactive') return;
    focusManager.setFocused(state === 'active');
    workspace.setInFront(state === 'active');
  });
  workspace.setInFront(true);

  return () => {
    stopEvents();
    stopHints();
    appState.remove();
    queryClient.clear();
    workspace.close();
  };
}
