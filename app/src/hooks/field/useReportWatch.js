import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInFront } from '../useInFront';
import { useWorkspace } from '../useWorkspace';

const FIRST_LOOK_MS = 1500;

/** Syncs, less and less often, while someone is looking at a visit whose report is about to go out. */
export function useReportWatch({ state, unsent, reportStatus }) {
  const { sync } = useWorkspace();
  const focused = useIsFocused();
  const inFront = useInFront();
  const waiting = focused && inFront && state === 'completed' && !unsent && !['sent', 'failed'].includes(reportStatus);

  useEffect(() => {
    if (!waiting) return undefined;
    let timer;
    function lookAfter(ms) {
      timer = setTimeout(() => {
        sync();
        lookAfter(ms * 2);
      }, ms);
    }
    lookAfter(FIRST_LOOK_MS);
    return () => clearTimeout(timer);
  }, [waiting, sync]);
}
