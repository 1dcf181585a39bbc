import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadingState from '../components/molecules/LoadingState';
import { WorkspaceProvider } from '../context/WorkspaceProvider';
import { STAFF } from '../data/roles';
import { useSession } from '../hooks/useSession';
import StartFailure from '../screens/Auth/StartFailure';
import { host } from '../services/device/host';
import AppNavigator from './AppNavigator';
import { deferred } from './deferred';
import { createLinkKeeper } from './linkKeeper';
import { preloadHome } from './screenTable';

const Workshops = deferred(() => import('./Workshops'), null);

/** Opens the workspace of whoever is signed in, and starts the screens afresh when that changes. */
export default function SessionGate() {
  const { language } = useTranslation().i18n;
  const { status, serverUrl, token, user, company, deactivated, startError, takeMe } = useSession();
  const [phoneLinks] = useState(createLinkKeeper);
  const onMe = useCallback((me) => takeMe(me, token), [takeMe, token]);
  useEffect(() => host.declareLanguage(language), [language]);
  useEffect(() => {
    if (status === 'signed_in') preloadHome({ status, user });
  }, [status, user]);

  if (status === 'loading') return startError ? <StartFailure /> : <LoadingState />;
  if (!user) return <AppNavigator key={status} phoneLinks={phoneLinks} />;
  return (
    <WorkspaceProvider key={`${user.id} ${token}`} {...{ serverUrl, token, user, company, deactivated, onMe }}>
      {STAFF.includes(user.role) && <Workshops />}
      <AppNavigator key={`${status} ${user.role}`} phoneLinks={phoneLinks} />
    </WorkspaceProvider>
  );
}
