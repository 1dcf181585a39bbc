import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { followPosition } from '../../services/capture/followPosition';
import { openSettings } from '../../services/device/systemSettings';
import { useInFront } from '../useInFront';

const START = { status: 'asking', approximate: false, latest: null };

/**
 * The phone's position, read only while the calling screen is focused and the app is in front.
 * `fix` is null unless it is fresh; `latest` is the last position seen, however old, with its time.
 */
export function useLiveFix({ enabled = true } = {}) {
  const focused = useIsFocused();
  const inFront = useInFront();
  const [{ status, approximate, latest }, setState] = useState(START);
  const [attempt, setAttempt] = useState(0);
  const askedAtAttempt = useRef(null);
  const watching = enabled && focused && inFront;

  useEffect(() => {
    if (!watching) return undefined;
    // Android's prompt sends the app to the background, so asking on each return would never end.
    const ask = askedAtAttempt.current !== attempt;
    askedAtAttempt.current = attempt;
    const report = (change) => setState((state) => ({ ...state, ...change }));
    const stop = followPosition({ ask, insist: attempt > 0, report });
    return () => {
      stop();
      setState((state) => ({ ...state, status: START.status }));
    };
  }, [watching, attempt]);

  const fix = useMemo(() => {
    if (status !== 'found') return null;
    const { lat, lng, accuracyM, mocked } = latest;
    return { lat, lng, accuracyM, mocked };
  }, [status, latest]);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  return { status, fix, latest, approximate, openSettings, retry };
}
