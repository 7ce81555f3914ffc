import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Failure } from '../../services/api/ApiError';
import { useInForeground } from '../../services/foreground';
import { useAppDispatch, useAppSelector, type AppThunk } from '../../store/hooks';
import { runRequest } from './runRequest';

export interface Read {
  loading: boolean;
  /** The user asked for this load, so a pull's spinner belongs on screen. */
  refreshing: boolean;
  rateLimited: boolean;
  failure: Failure | undefined;
  refresh: () => void;
}

/**
 * Loads when a screen comes into view, when the app returns to the foreground and when the backend
 * is back, unless `isWanted` says not to.
 */
export function useRead(key: string, load: AppThunk, isWanted: () => boolean, inView = true): Read {
  const dispatch = useAppDispatch();
  const phase = useAppSelector((state) => state.requests[key]);
  const online = useAppSelector((state) => state.connectivity.reach === 'online');
  const inForeground = useInForeground();
  const [failure, setFailure] = useState<Failure>();
  const [refreshing, setRefreshing] = useState(false);

  const run = (): Promise<void> =>
    dispatch(runRequest(key, load)).then((outcome) => {
      if (outcome.result !== 'skipped') setFailure(outcome.result === 'failed' ? outcome.failure : undefined);
      setRefreshing(false);
    });

  // An older request for the key may fail unheard, or bring what was true before a spell in the background.
  const awaitsTurn = useRef(false);
  const loadIfWanted = useEffectEvent(() => {
    if (!inView || !inForeground || !online) return;
    awaitsTurn.current = phase !== undefined;
    if (!phase && (failure || isWanted())) void run();
  });
  useEffect(() => loadIfWanted(), [key, inView, inForeground, online]);
  useEffect(() => {
    if (!phase && awaitsTurn.current) loadIfWanted();
  }, [phase]);

  return {
    loading: phase === 'running',
    refreshing,
    rateLimited: phase === 'rateLimited',
    failure,
    refresh() {
      setRefreshing(true);
      void run();
    },
  };
}
