import { isInForeground, onForegroundChange } from '../../../services/foreground';
import type { AccountThunk, AccountState } from '../../../account/store';
import { closedLogs, logsChanged, type LogsState } from '../logsSlice';
import { LogStream } from './LogStream';

export interface FollowedLogs {
  reconnect(): void;
  /** Ends the stream without waiting for the socket to notice. */
  wentOffline(): void;
  stop(): void;
}

export const selectLogs = ({ logs }: AccountState, appName: string): LogsState =>
  logs.appName === appName ? logs : closedLogs;

/** Keeps an app's log in the store, and its socket open while the app is in the foreground. */
export const followLogs =
  (appName: string, isOffline: () => boolean): AccountThunk<FollowedLogs> =>
  (dispatch, getState, { client }) => {
    const stream = new LogStream(client, appName, (state) => dispatch(logsChanged(state)));
    const reconnect = (): void => (isOffline() ? stream.end() : stream.connect());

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
