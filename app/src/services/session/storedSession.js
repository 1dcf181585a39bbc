import { openFiles } from '../device/files';
import { host } from '../device/host';
import { keyValue } from '../device/keyValue';
import { vault } from '../device/vault';

const VERSION = 1;
// Without the profile the outbox cannot be found offline, so it too is kept under a key and in a file.
const ME_KEY = 'session/me';
const ME_FILE = 'me';
const files = openFiles('session');

// The profile is stored apart from its token. This ties the two, so that nobody's work is sent as somebody else's.
const markOf = (token) => token.slice(-6);

const readProfile = (reading) => reading.then(JSON.parse).catch(() => null);

/** `{serverUrl, token, me}`, the last two null where they are not known. Throws while the keychain is locked. */
export async function loadSession() {
  const [secret, ...profiles] = await Promise.all([
    vault.read(),
    readProfile(files.readText(ME_FILE)),
    readProfile(keyValue.get(ME_KEY)),
  ]);
  const { serverUrl = host.defaultServerUrl(), token = null } = JSON.parse(secret ?? '{}');
  const own = token && profiles.find((profile) => profile?.mark === markOf(token));
  return { serverUrl, token, me: own?.me ?? null };
}

/** The token is stored with its server's address, so that it is never sent to another. */
export const storeConnection = ({ serverUrl, token }) =>
  vault.write(JSON.stringify({ version: VERSION, serverUrl, token }));

/** Never fails: a full phone must still be able to sign in, and send what fills it. */
export function storeProfile({ token, me }) {
  if (!token) return Promise.allSettled([files.remove(ME_FILE), keyValue.remove([ME_KEY])]);
  const text = JSON.stringify({ version: VERSION, mark: markOf(token), me });
  return Promise.allSettled([files.writeText(ME_FILE, text), keyValue.set(ME_KEY, text)]);
}
