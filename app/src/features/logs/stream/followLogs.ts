import { isInForeground, onForegroundChange } from '../../../services/foreground';
import type { AppThunk } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { restAfterRateLimit } from '../../requests/runRequest';
import { closedLogs, logsChanged, type LogsState } from '../logsSlice';
import { LogStream } from './LogStream';

export const RECONNECT_KEY = 'logs';

export interface FollowedLogs {
  reconnect(): void;
  /** Ends the stream without waiting for the socket to notice. */
  wentOffline(): void;
  stop(): void;
}

export const selectLogs = ({ logs }: RootState, appName: string): LogsState =>
  logs.appName === appName ? logs : closedLogs;

/** Keeps an app's log in the store, and its socket open while the app is in the foreground. */
export const followLogs =
  (appName: string): AppThunk<FollowedLogs> =>
  (dispatch, getState, api) => {
    const stream = new LogStream(api, appName, (state) => {
      dispatch(logsChanged(state));
      if (state.failure?.kind === 'rate_limited') dispatch(restAfterRateLimit(RECONNECT_KEY));
    });
    const reconnect = (): void =>
      getState().connectivity.reach === 'offline' ? stream.end() : stream.connect();

    if (isInForeground()) reconnect();
    const stopWatching = onForegroundChange((inForeground) =>
      inForeground ? reconnect() : stream.suspend(),
    );

    return {
      reconnect,
      wentOffline: () => stream.end(),
      stop() {
        stopWatching();
        stream.close();
        if (getState().logs.appName === appName) dispatch(logsChanged(closedLogs));
      },
    };
  };
