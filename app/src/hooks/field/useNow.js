import { useEffect, useState } from 'react';
import { MINUTE } from '@proof/domain/time/localTime';
import { useInFront } from '../useInFront';

/** The time in milliseconds, kept within a minute of the clock while the app is in front. */
export function useNow() {
  const inFront = useInFront();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!inFront) return undefined;
    const age = Math.abs(Date.now() - now);
    const timer = setTimeout(() => setNow(Date.now()), Math.max(0, MINUTE - age));
    return () => clearTimeout(timer);
  }, [inFront, now]);
  return now;
}
