import { useRef, useState } from 'react';
import { sitesApi } from '../../services/api/sites';

/** `lookup` is `{address}` while it runs, and then has `match` or `error` too. Only the latest one counts. */
export function useAddressLookup(onMatch) {
  const [lookup, setLookup] = useState(null);
  const latest = useRef(null);

  function follow(next) {
    latest.current = next;
    setLookup(next);
  }

  async function lookUp(address) {
    const started = { address };
    follow(started);
    const outcome = await sitesApi.geocode(address).then(
      (match) => ({ match }),
      (error) => ({ error }),
    );
    if (latest.current !== started) return;
    follow({ address, ...outcome });
    if (outcome.match) onMatch(outcome.match);
  }

  return { lookup, lookUp, forget: () => follow(null) };
}
