import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredSlice } from '../../account/storage';
import { savedScriptsSlice, storedScripts } from './scripts/savedScripts';
import { recentCommandsSlice, storedRecentCommands } from './start/recentCommands';
import { consentsSlice, pendingStartsSlice, storedPendingStarts } from './start/slices';

/** By app id, the console that is being stopped and dismissed. Its screen may be left first, and no other may show it. */
const discardingSlice = createSlice({
  name: 'discardingConsoles',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    discardingChanged: (state, { payload }: PayloadAction<Record<string, string | undefined>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { discardingChanged } = discardingSlice.actions;

/** The console's parts of the account's store, and those of them that the device keeps. */
export const consoleSlices = [
  consentsSlice,
  discardingSlice,
  pendingStartsSlice,
  recentCommandsSlice,
  savedScriptsSlice,
] as const;
export const storedConsoleSlices: StoredSlice[] = [storedPendingStarts, storedRecentCommands, storedScripts];
