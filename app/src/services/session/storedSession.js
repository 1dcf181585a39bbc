import { host } from '../device/host';
import { keyValue } from '../device/keyValue';
import { vault } from '../device/vault';

const VERSION = 1;
const ME_KEY = 'session/me';

// The profile is stored apart from its token. This ties the two, so that nobody's work is sent as somebody else's.
const markOf = (token) => token.slice(-6);

/** `{serverUrl, token, me}`, the last two null where they are not known. Throws while the keychain is locked. */
export async function loadSession() {
  const [secret, profile] = await Promise.all([vault.read(), keyValue.get(ME_KEY)]);
  const { serverUrl = host.defaultServerUrl(), token = null } = JSON.parse(secret ?? '{}');
  const { mark, me } = JSON.parse(profile ?? '{}');
  return { serverUrl, token, me: token && mark === markOf(token) ? me : null };
}

/** The token is stored with its server's address, so that it is never sent to another. */
export const storeConnection = ({ serverUrl, token }) =>
  vault.write(JSON.stringify({ version: VERSION, serverUrl, token }));

export const storeProfile = ({ token, me }) =>
  token
    ? keyValue.set(ME_KEY, JSON.stringify({ version: VERSION, mark: markOf(token), me }))
    : keyValue.remove([ME_KEY]);
