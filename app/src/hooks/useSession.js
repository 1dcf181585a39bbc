import { use } from 'react';
import { SessionContext } from '../context/SessionProvider';

/** The session's state, the answer of `/me` and the session's actions, as one object. */
export const useSession = () => use(SessionContext);
