import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import {
  useAccountDispatch,
  useAccountSelector,
  type AccountState,
  type AccountThunk,
} from '../../../account/store';
import type { PlatformApi } from '../../../services/api/PlatformApi';
import { useInForeground } from '../../../services/foreground';
import { useDeviceSelector } from '../../../session/store';
import { useOpenApp } from '../../apps/OpenApp';
import { logChanged } from '../logsSlice';
import { DrawPacer } from './DrawPacer';
import { LogStream, unopenedLog, type LogState } from './LogStream';

/** Each signed-in client's streams, by the app's id. A stream that no one holds is empty. */
const streamsByClient = new WeakMap<PlatformApi, Map<string, LogStream>>();

export const selectLog = ({ logs }: AccountState, appId: string): LogState => logs[appId] ?? unopenedLog;

const streamOf =
  (appId: string): AccountThunk<LogStream> =>
  (dispatch, getState, { client }) => {
    const streams = streamsByClient.get(client) ?? new Map<string, LogStream>();
    const known = streams.get(appId);
    if (known) return known;

    const publish = (): void => void dispatch(logChanged({ appId, log: stream.state }));
    const pacer = new DrawPacer(publish);
    const stream = new LogStream(client, appId, ({ status }) => {
      // Only new lines may wait for their turn to be drawn.
      const isFlowing = status === 'live' || status === 'behind';
      if (isFlowing && status === selectLog(getState(), appId).status) return pacer.request();
      pacer.cancel();
      publish();
    });
    streamsByClient.set(client, streams.set(appId, stream));
    return stream;
  };

/**
 * Gives the open app's stream, which runs for as long as any of that app's screens uses it. It is suspended in the
 * background, and under a console, whose keystrokes would otherwise queue behind log lines on a slow link.
 */
export function useLogStream(): LogStream {
  const stream = useAccountDispatch()(streamOf(useOpenApp().id));
  const reach = useDeviceSelector((state) => state.connectivity.reach);
  const isUnderConsole = useNavigationState(({ routes }) => routes.at(-1)?.name === 'Console');
  const conditions = useInForeground() && !isUnderConsole ? reach : 'suspended';

  // These run before the first paint, so that Heroku is being asked while the screen is drawn.
  useLayoutEffect(() => stream.hold(), [stream]);
  useLayoutEffect(() => stream.setConditions(conditions), [stream, conditions]);
  return stream;
}

/** Follows the open app's log, and draws the caller again when the selected part changes. */
export function useLog<Selected>(select: (log: LogState) => Selected): Selected {
  const { id } = useOpenApp();
  useLogStream();
  return useAccountSelector((state) => select(selectLog(state, id)));
}
