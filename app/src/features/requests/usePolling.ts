import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useInForeground } from '../../services/foreground';
import { useAppDispatch, useAppSelector, type AppThunk } from '../../store/hooks';
import { runRequest } from './runRequest';

// Heroku allows a whole account about 75 calls a minute, so a long wait is polled ever more slowly.
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 10_000;
const SLOWDOWN = 1.15;

/** Loads again and again while something is changing and its screen is in view. */
export function usePolling(key: string, load: AppThunk, isChanging: boolean): void {
  const dispatch = useAppDispatch();
  const online = useAppSelector((state) => state.connectivity.reach === 'online');
  const focused = useIsFocused();
  const active = useInForeground() && focused && online && isChanging;
  const poll = useEffectEvent(() => dispatch(runRequest(key, load)));

  useEffect(() => {
    if (!active) return;
    let timer: ReturnType<typeof setTimeout>;
    let stopped = false;
    function schedule(pauseMs: number): void {
      timer = setTimeout(async () => {
        await poll();
        if (!stopped) schedule(Math.min(LONGEST_PAUSE_MS, pauseMs * SLOWDOWN));
      }, pauseMs);
    }
    schedule(FIRST_PAUSE_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [key, active]);
}
