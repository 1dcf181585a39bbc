import { defineBackgroundWork } from '../device/offlineStart';
import { loadSession } from '../session/storedSession';
import { openOnDevice } from './openOnDevice';

defineBackgroundWork(async () => {
  const { serverUrl, token, me } = await loadSession();
  if (!token || !me?.user) return;
  const workspace = await openOnDevice({ serverUrl, token, user: me.user, company: me.company });
  try {
    await workspace.outbox.sendNow();
    await workspace.idle();
  } finally {
    await workspace.close();
  }
});
