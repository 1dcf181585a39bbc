import { createContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createSession } from '../services/session/createSession';

export const SessionContext = createContext(null);

function statusOf({ token, me }) {
  if (token === null) return 'signed_out';
  if (!me) return 'loading';
  return me.user && !me.deactivated ? 'signed_in' : 'joining';
}

export default function SessionProvider({ children }) {
  const [session] = useState(createSession);
  const state = useSyncExternalStore(session.subscribe, session.state);
  useEffect(() => session.start(), [session]);

  const value = useMemo(() => {
    const { me, ...rest } = state;
    return { companies: [], invites: [], ...rest, ...me, ...session.actions, status: statusOf(state) };
  }, [session, state]);
  return <SessionContext value={value}>{children}</SessionContext>;
}
