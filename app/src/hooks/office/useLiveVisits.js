import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { MINUTE } from '@proof/domain/time/localTime';
import { watchVisits } from '../../services/live/watchVisits';
import { refreshQueries, retryFailedQueries } from '../../services/workspace/queryClient';
import { useInFront } from '../useInFront';

const POLL_MS = 10_000;
const IDLE_POLL_MS = MINUTE;
const IDLE_AFTER_MS = 2 * MINUTE;

function useIdle() {
  const [idle, setIdle] = useState(false);
  const timer = useRef();
  const restart = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIdle(true), IDLE_AFTER_MS);
  }, []);
  useEffect(() => {
    restart();
    return () => clearTimeout(timer.current);
  }, [restart]);

  function noteActivity() {
    setIdle(false);
    restart();
  }
  return { idle, noteActivity };
}

/**
 * While its screen is in view, reloads what is shown of visits whenever one that matches `filters` changes.
 * Call the function that it returns on any sign of the reader.
 */
export function useLiveVisits(filters) {
  const queryClient = useQueryClient();
  const { idle, noteActivity } = useIdle();
  const inView = [useIsFocused(), useInFront()].every(Boolean);
  const bookmark = useRef({ since: '0' });
  const query = JSON.stringify(filters);

  useEffect(() => {
    if (!inView) return undefined;
    return watchVisits({
      filters: JSON.parse(query),
      bookmark: bookmark.current,
      everyMs: idle ? IDLE_POLL_MS : POLL_MS,
      onAnswer(changed) {
        if (changed) refreshQueries(queryClient, { queryKey: ['visits'] });
        // A change is announced once, and the reload that it set off may have failed.
        else retryFailedQueries(queryClient);
      },
    });
  }, [inView, idle, query, queryClient]);

  return noteActivity;
}
