import { useCallback, useLayoutEffect, useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { followLogs, type FollowedLogs } from './followLogs';

/** Follows an app's log for as long as the caller is mounted. Returns the way to reconnect. */
export function useLogStream(appName: string): () => void {
  const dispatch = useAppDispatch();
  const offline = useAppSelector((state) => state.connectivity.reach === 'offline');
  const followed = useRef<FollowedLogs>(undefined);

  // Before the first paint, so that Heroku is being asked while the screen is drawn.
  useLayoutEffect(() => {
    followed.current = dispatch(followLogs(appName));
    return followed.current.stop;
  }, [dispatch, appName]);

  useEffect(() => {
    if (offline) followed.current?.wentOffline();
  }, [offline]);

  return useCallback(() => followed.current?.reconnect(), []);
}
