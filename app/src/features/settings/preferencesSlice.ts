import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

/** Each field falls back by itself, so that a new or damaged one costs no other. */
export const Preferences = z.object({
  analyticsEnabled: z.boolean().catch(true),
  logSourceFilter: z.enum(['all', 'app', 'router', 'platform']).catch('all'),
  /** Null follows the system. */
  colorScheme: z.enum(['light', 'dark']).nullable().catch(null),
});
export type Preferences = z.infer<typeof Preferences>;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: Preferences.parse({}),
  reducers: {
    preferencesRestored: (_, { payload }: PayloadAction<Preferences>) => payload,
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesRestored, preferencesChanged } = preferencesSlice.actions;
