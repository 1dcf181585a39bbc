import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import ErrorState from '../components/molecules/ErrorState';
import LoadingState from '../components/molecules/LoadingState';
import { prepareOfflineStart } from '../services/device/offlineStart';
import { openOnDevice } from '../services/workspace/openOnDevice';
import { createQueryClient } from '../services/workspace/queryClient';
import { runWorkspace } from '../services/workspace/runWorkspace';
import { WorkspaceContext } from './WorkspaceContext';

/** One person's local data, outbox and queries. The children never see those of the person before. */
export function WorkspaceProvider({ serverUrl, token, user, company, deactivated, onMe, children }) {
  const [tries, setTries] = useState(0);
  const [opened, setOpened] = useState(null);
  const identity = [serverUrl, token, user.id, tries].join();
  const { workspace, queryClient, error } = opened?.identity === identity ? opened : {};
  const open = useEffectEvent(() => openOnDevice({ serverUrl, token, user, company }));
  const tellOfMe = useEffectEvent((me) => onMe?.(me));

  useEffect(() => {
    const running = open().then(
      (fresh) => {
        const client = createQueryClient(fresh.screenCache);
        setOpened({ identity, workspace: fresh, queryClient: client });
        return runWorkspace(fresh, { queryClient: client, onMe: (me) => tellOfMe(me) });
      },
      (failure) => setOpened({ identity, error: failure }),
    );
    return () => void running.then((stop) => stop?.());
  }, [identity]);

  useEffect(() => {
    // The sync meets the same refusal, and clears the device.
    if (deactivated) workspace?.sync();
  }, [deactivated, workspace]);

  const doesFieldWork = user.role !== 'client';
  useEffect(() => {
    // The system may say no. The app then still works whenever it is open.
    if (doesFieldWork) prepareOfflineStart().catch(() => {});
  }, [doesFieldWork]);

  const value = useMemo(() => ({ ...workspace, user, company }), [workspace, user, company]);
  if (error) return <ErrorState error={error} onRetry={() => setTries(tries + 1)} />;
  if (!workspace) return <LoadingState />;
  return (
    <WorkspaceContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
