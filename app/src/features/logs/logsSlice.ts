import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogState } from './stream/LogStream';

/** What each open app's LogStream last published, by the app's id. It is never stored on the device. */
export const logsSlice = createSlice({
  name: 'logs',
  initialState: {} as Record<string, LogState>,
  reducers: {
    logChanged: (logs, { payload }: PayloadAction<{ appId: string; log: LogState }>) => ({
      ...logs,
      [payload.appId]: payload.log,
    }),
  },
});

export const { logChanged } = logsSlice.actions;
