import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type RequestPhase = 'running' | 'rateLimited';

/** What each action is waiting for, under a key such as `restart:shop`. Kept here so that leaving a screen does not re-arm it. */
export const requestsSlice = createSlice({
  name: 'requests',
  initialState: {} as Record<string, RequestPhase>,
  reducers: {
    phaseEntered(state, { payload }: PayloadAction<{ key: string; phase: RequestPhase }>) {
      state[payload.key] = payload.phase;
    },
    requestReleased(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const { phaseEntered, requestReleased } = requestsSlice.actions;
