import { useEffect, useState } from 'react';
import LoadingState from '../components/molecules/LoadingState';

/**
 * A component whose code is loaded when it is first drawn, or earlier through `preload`. React.lazy would hold
 * its spinner for 300 ms each time, even on a phone, where the code is already there.
 */
export function deferred(load, placeholder = <LoadingState />) {
  let loaded = null;
  const preload = async () => (loaded = { Component: (await load()).default });

  function Deferred(props) {
    const [outcome, setOutcome] = useState(loaded);
    useEffect(() => {
      if (!outcome) preload().then(setOutcome, (error) => setOutcome({ error }));
    }, [outcome]);

    if (outcome?.error) throw outcome.error;
    return outcome ? <outcome.Component {...props} /> : placeholder;
  }

  // A failure shows when the component is drawn and tries again.
  return Object.assign(Deferred, { preload: () => void preload().catch(() => {}) });
}
