import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlOf } from '../helpers/serverUrl';
import { host } from '../services/device/host';
import { useSession } from './useSession';

/** The two steps of signing in. `request` is what was typed in the first, and `sent` whether its code is out. */
export function useSignIn() {
  const { language } = useTranslation().i18n;
  const { serverUrl, expiredEmail, sendCode, signIn } = useSession();
  const [request, setRequest] = useState({ server: serverUrl ?? host.defaultServerUrl(), email: expiredEmail ?? '' });
  const [sent, setSent] = useState(false);
  return {
    request,
    sent,
    expired: Boolean(expiredEmail),
    asksForServer: host.asksForServer,
    async send({ server, email }) {
      await sendCode(serverUrlOf(server), email, language);
      setRequest({ server, email: email.trim() });
      setSent(true);
    },
    verify: ({ code }) => signIn(serverUrlOf(request.server), request.email, code),
    startAgain: () => setSent(false),
  };
}
