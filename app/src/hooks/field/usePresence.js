import { useEffect, useRef, useState } from 'react';
import { isValidReason, judgeFix } from '@proof/domain/visit/verdict';
import { useLiveFix } from '../capture/useLiveFix';

const NO_FIX = { lat: null, lng: null, accuracyM: null };

/**
 * One check-in or check-out. It is recorded by itself at the first position that proves presence;
 * any other needs a reason and `submit`. `siteAt(fix)` gives the site to judge by, or null if there can be none.
 */
export function usePresence({ siteAt, record }) {
  const position = useLiveFix();
  const [reason, setReason] = useState('');
  const [{ saving, error, reasonRefused }, setOutcome] = useState({});
  const started = useRef(false);

  const { fix, status } = position;
  const site = siteAt(fix);
  const verdict = site && (fix || status === 'timed_out') ? judgeFix(fix, site) : null;

  async function submit() {
    if (!verdict.verified && !isValidReason(reason)) return setOutcome({ reasonRefused: true });
    started.current = true;
    setOutcome({ saving: true });
    try {
      return await record({ ...(fix ?? NO_FIX), ...(reason.trim() && { reason }) });
    } catch (failure) {
      return setOutcome({ error: failure });
    }
  }

  // Someone who has begun to type is left to finish.
  const proven = Boolean(verdict?.verified) && reason === '';
  useEffect(() => {
    if (proven && !started.current) submit();
  });

  return {
    position,
    site,
    verdict,
    reason,
    setReason,
    reasonRefused: reasonRefused && !isValidReason(reason),
    saving,
    error,
    submit,
  };
}
