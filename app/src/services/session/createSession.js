import { accountsApi } from '../api/accounts';
import { connect, watchFailures } from '../api/http';
import { vault } from '../device/vault';
import { createSignal } from '../signal';
import { restoreLanguage } from './language';
import { loadSession, storeConnection, storeProfile } from './storedSession';

// For work that nobody waits on. An unused token expires.
const ignore = () => {};

async function fetchMe(connection) {
  try {
    return await accountsApi.me(connection);
  } catch (error) {
    if (error.code !== 'account_deactivated') throw error;
    return { ...error.details, deactivated: true };
  }
}

/**
 * Who is signed in, as `{serverUrl, token, me}`. `startsOver` says that the person left on purpose, so the
 * next screen is `landing` or home, and not the link that was open.
 * `startError` is why the stored session could not be opened.
 */
export function createSession() {
  const changed = createSignal();
  let state = {};

  function publish(changes) {
    state = { ...state, ...changes };
    connect(state);
    changed.emit();
  }

  async function enter({ serverUrl, token }, flags) {
    const next = { serverUrl, token, me: await fetchMe({ serverUrl, token }) };
    await storeProfile(next);
    await storeConnection(next);
    publish({ ...next, startsOver: false, landing: null, expiredEmail: null, ...flags });
  }

  async function leave(flags) {
    publish({ token: null, me: null, landing: null, startError: null, ...flags });
    await Promise.all([storeConnection(state), storeProfile(state)]);
  }

  function takeMe(me, token) {
    if (token !== state.token || JSON.stringify(me) === JSON.stringify(state.me)) return;
    publish({ me });
    storeProfile(state);
  }

  async function refresh() {
    const { token } = state;
    if (token) takeMe(await fetchMe(state), token);
  }

  async function restore() {
    try {
      const [stored] = await Promise.all([loadSession(), restoreLanguage()]);
      publish({ ...stored, startError: null });
      await refresh();
    } catch (error) {
      // With a stored profile the app works offline. A failed read is not a sign-out.
      if (!state.me && state.token !== null) publish({ startError: error });
    }
  }

  function onFailure({ status, code, details }) {
    // A Wi-Fi sign-in page or a proxy can answer 401 too, but not with the server's code.
    if (status === 401 && code) leave({ startsOver: false, expiredEmail: state.me?.email }).catch(ignore);
    if (code === 'account_deactivated') takeMe({ ...details, deactivated: true }, state.token);
  }

  const tokenFor = async (companyId) => ({ ...state, ...(await accountsApi.switchTo(state, companyId)) });

  async function moveTo(connection, landing) {
    const former = state;
    await enter(connection, { startsOver: Boolean(former.me.user || landing), landing });
    if (former.token !== connection.token) accountsApi.signOut(former).catch(ignore);
  }

  // Joining makes a token act as another user. The open company's outbox is still using its own, so take a new one.
  async function join(call, landing) {
    const { user, company, deactivated } = state.me;
    const connection = user && !deactivated ? await tokenFor(company.id) : state;
    await call(connection);
    await moveTo(connection, landing);
  }

  return {
    state: () => state,
    subscribe: changed.subscribe,

    /** Opens the stored session and follows it. Returns the way to stop. */
    start() {
      const stops = [watchFailures(onFailure), vault.watch(restore)];
      restore();
      return () => stops.forEach((stop) => stop());
    },

    actions: {
      restore,
      takeMe,
      refresh,
      sendCode: accountsApi.sendCode,
      signIn: async (serverUrl, email, code) =>
        enter({ serverUrl, ...(await accountsApi.verify(serverUrl, email, code)) }),
      switchCompany: async (companyId) => moveTo(await tokenFor(companyId)),
      createCompany: (company, landing) =>
        join((connection) => accountsApi.createCompany(connection, company), landing),
      acceptInvite: (id, name) => join((connection) => accountsApi.acceptInvite(connection, id, name)),

      /** Works offline too. */
      async signOut() {
        const former = state;
        await leave({ startsOver: true, expiredEmail: null });
        if (former.token) accountsApi.signOut(former).catch(ignore);
      },
    },
  };
}
