import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

export const CONSOLE_FONT_SIZES = { min: 8, max: 24 };

/** Each field has its own fallback, so that a new or damaged field does not reset the others. */
export const Preferences = z.object({
  analyticsEnabled: z.boolean().catch(true),
  logSourceFilter: z.enum(['all', 'app', 'router', 'platform']).catch('all'),
  consoleFontSize: z.int().min(CONSOLE_FONT_SIZES.min).max(CONSOLE_FONT_SIZES.max).catch(13),
  /** Null follows the system. */
  colorScheme: z.enum(['light', 'dark']).nullable().catch(null),
  wasLockOffered: z.boolean().catch(false),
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
