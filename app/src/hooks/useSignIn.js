import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlOf } from '../helpers/serverUrl';
import { host } from '../services/device/host';
import { useSession } from './useSession';

// An address that has been sent too many codes is refused another, and mailed a long one.
function longCodeInstead(failure) {
  if (!failure.details?.longCode) throw failure;
  return 'long';
}

/** The two steps of signing in. `request` is what was typed in the first, and `sent` the kind of code that is out. */
export function useSignIn() {
  const { language } = useTranslation().i18n;
  const { serverUrl, expiredEmail, sendCode, signIn } = useSession();
  const [request, setRequest] = useState({ server: serverUrl ?? host.defaultServerUrl(), email: expiredEmail ?? '' });
  const [sent, setSent] = useState(null);
  return {
    request,
    sent,
    expired: Boolean(expiredEmail),
    asksForServer: host.asksForServer,
    async send({ server, email }) {
      const kind = await sendCode(serverUrlOf(server), email, language).then(() => 'usual', longCodeInstead);
      setRequest({ server, email: email.trim() });
      setSent(kind);
      return kind;
    },
    verify: ({ code }) => signIn(serverUrlOf(request.server), request.email, code),
    startAgain: () => setSent(null),
  };
}
