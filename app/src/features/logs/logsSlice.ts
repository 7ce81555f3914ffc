import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../services/api/failure';
import { emptyBuffer, type LogBuffer } from './lines/entry';

export interface LogsState {
  /** The one app whose log is open. */
  appName: string | null;
  status: 'connecting' | 'live' | 'ended';
  /** Why the stream ended, where there is a reason. */
  failure: Failure | undefined;
  endedAt?: number;
  /** False where Heroku keeps no past lines. */
  history: boolean;
  buffer: LogBuffer;
}

export const closedLogs: LogsState = {
  appName: null,
  status: 'connecting',
  failure: undefined,
  history: true,
  buffer: emptyBuffer,
};

export const logsSlice = createSlice({
  name: 'logs',
  initialState: closedLogs,
  reducers: { logsChanged: (_, { payload }: PayloadAction<LogsState>) => payload },
});

export const { logsChanged } = logsSlice.actions;
