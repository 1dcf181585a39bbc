import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { readCameraAccess, requestCameraAccess } from '../../services/device/cameraAccess';
import { openSettings } from '../../services/device/systemSettings';
import { useInFront } from '../useInFront';

/** Read again on each return to the screen, since the answer may have changed in Settings. `ask` prompts at once. */
export function useCameraPermission({ ask = false } = {}) {
  const focused = useIsFocused();
  const inFront = useInFront();
  const [status, setStatus] = useState(null);
  const request = useCallback(
    () => requestCameraAccess().then((answer) => setStatus(answer === 'granted' ? answer : 'denied')),
    [],
  );

  useEffect(() => {
    if (!focused || !inFront) return;
    // A browser that grants one use at a time goes on saying 'unknown', which must not undo an answer.
    readCameraAccess().then((read) => setStatus((known) => (read === 'unknown' ? (known ?? read) : read)));
  }, [focused, inFront]);

  useEffect(() => {
    if (ask && status === 'unknown') request();
  }, [ask, status, request]);

  return { status: status ?? 'unknown', request, openSettings };
}
