import { createSlice } from '@reduxjs/toolkit';
import type { StoredSlice } from '../../account/storage';
import { RecentCommands, recentCommandsSlice } from './start/recentCommandsSlice';

/** The notice comes again after each launch and sign-in. */
const costNoticeSlice = createSlice({
  name: 'costNotice',
  initialState: { accepted: false },
  reducers: { costNoticeAccepted: () => ({ accepted: true }) },
});

export const { costNoticeAccepted } = costNoticeSlice.actions;

/** The console's parts of the account's store, and those of them that the device keeps. */
export const consoleSlices = [costNoticeSlice, recentCommandsSlice] as const;
export const storedConsoleSlices: StoredSlice[] = [
  { name: 'recentCommands', version: 1, schema: RecentCommands },
];
