import pTimeout from 'p-timeout';
import { useCallback, useEffect, useRef, useState } from 'react';

const START_TIMEOUT_MS = 15_000;
const CAPTURE_TIMEOUT_MS = 10_000;

/**
 * The life of the camera's preview: 'starting', 'ready' or 'failed'. A camera can hang after a spell in
 * the background, so it is mounted only while `active`, and anew after any capture that fails.
 */
export function useViewfinder(active) {
  const ref = useRef(null);
  const [mount, setMount] = useState(0);
  const [status, setStatus] = useState('starting');

  const onReady = useCallback(() => setStatus('ready'), []);
  const onFailed = useCallback(() => setStatus('failed'), []);
  const restart = useCallback(() => setMount((count) => count + 1), []);

  useEffect(() => {
    if (!active) return undefined;
    const timer = setTimeout(() => setStatus((now) => (now === 'starting' ? 'failed' : now)), START_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setStatus('starting');
    };
  }, [active, mount]);

  async function takePicture() {
    try {
      return await pTimeout(ref.current.takePicture(), { milliseconds: CAPTURE_TIMEOUT_MS });
    } catch (cause) {
      restart();
      throw Object.assign(new Error('The camera gave no picture', { cause }), { code: 'capture_failed' });
    }
  }

  return { status, mount, viewProps: { ref, onReady, onFailed }, restart, takePicture };
}
