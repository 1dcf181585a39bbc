import { useEffect, useState } from 'react';
import { MINUTE, localDate } from '@proof/domain/time/localTime';
import { useSession } from '../useSession';

/** The date in the company's time zone. It turns over at midnight on a screen that was left open. */
export function useToday() {
  const { offsets } = useSession().company;
  const [today, setToday] = useState(() => localDate(Date.now(), offsets));
  useEffect(() => {
    const timer = setInterval(() => setToday(localDate(Date.now(), offsets)), MINUTE);
    return () => clearInterval(timer);
  }, [offsets]);
  return today;
}
