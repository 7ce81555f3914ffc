import { useCallback, useLayoutEffect, useEffect, useRef } from 'react';
import { useAccountDispatch } from '../../../account/store';
import { useDeviceDispatch, useDeviceSelector } from '../../../session/store';
import { followLogs, type FollowedLogs } from './followLogs';

/** Follows an app's log for as long as the caller is mounted. Returns the way to reconnect. */
export function useLogStream(appName: string): () => void {
  const dispatch = useAccountDispatch();
  const dispatchOnDevice = useDeviceDispatch();
  const offline = useDeviceSelector((state) => state.connectivity.reach === 'offline');
  const followed = useRef<FollowedLogs>(undefined);

  // Before the first paint, so that Heroku is being asked while the screen is drawn.
  useLayoutEffect(() => {
    const isOffline = (): boolean =>
      dispatchOnDevice((_, getState) => getState().connectivity.reach === 'offline');
    followed.current = dispatch(followLogs(appName, isOffline));
    return followed.current.stop;
  }, [dispatch, dispatchOnDevice, appName]);

  useEffect(() => {
    if (offline) followed.current?.wentOffline();
  }, [offline]);

  return useCallback(() => followed.current?.reconnect(), []);
}
