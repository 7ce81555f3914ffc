import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

const MAX_PER_APP = 10;

const RecentCommand = z.object({ appId: z.string(), command: z.string(), lastUsedAt: z.string() });
export type RecentCommand = z.infer<typeof RecentCommand>;

/** Newest first. These start a dyno; what is typed inside a console is never kept. */
export const RecentCommands = z.array(RecentCommand);

export const recentCommandsSlice = createSlice({
  name: 'recentCommands',
  initialState: [] as RecentCommand[],
  reducers: {
    commandUsed(state, { payload: used }: PayloadAction<RecentCommand>) {
      const earlier = state.filter(({ appId, command }) => appId === used.appId && command !== used.command);
      return [
        used,
        ...earlier.slice(0, MAX_PER_APP - 1),
        ...state.filter(({ appId }) => appId !== used.appId),
      ];
    },
  },
});

export const { commandUsed } = recentCommandsSlice.actions;
