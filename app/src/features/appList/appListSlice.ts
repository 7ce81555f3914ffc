import type { AppDetail, DynoStates } from '@heroku-management/contract';
import { createSlice, isFulfilled, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { appChanged, type Reading } from '../../account/api';
import type { StoredSlice } from '../../account/storage';
import type { Failure } from '../../services/api/failure';
import { dynoStatesOf } from '../apps/health';

/** The last that is known of an app's dynos. */
export interface Check {
  /** When the newest attempt began. */
  askedAt: number;
  found?: DynoStates & { readAt: number };
  failure?: Failure;
  /** This device has changed the app since. */
  isOvertaken?: boolean;
}

const isDetailRead = (action: UnknownAction): action is PayloadAction<Reading<AppDetail>> =>
  isFulfilled(action) &&
  (action.meta.arg as { endpointName?: string } | undefined)?.endpointName === 'getApp';

/** The list is mounted anew when the layout changes, so what the user has done to it is kept here. */
export const appListSlice = createSlice({
  name: 'appList',
  initialState: { search: '', topRow: 0, showsReviewApps: false },
  reducers: {
    searchChanged: (state, { payload: search }: PayloadAction<string>) => ({ ...state, search, topRow: 0 }),
    listScrolled: (state, { payload }: PayloadAction<number>) => void (state.topRow = payload),
    reviewAppsToggled: (state) => void (state.showsReviewApps = !state.showsReviewApps),
  },
});

/** By app id. An app's own screens keep its check current too. */
export const checksSlice = createSlice({
  name: 'checks',
  initialState: {} as Record<string, Check>,
  reducers: {
    checksAsked(checks, { payload: { ids, at } }: PayloadAction<{ ids: string[]; at: number }>) {
      for (const id of ids) checks[id] = { ...checks[id], askedAt: at };
    },
    checksEnded(checks, { payload }: PayloadAction<(Check & { appId: string })[]>) {
      for (const { appId, ...check } of payload) {
        // A newer read or a write has come between, so this answer is out of date.
        if (checks[appId]?.askedAt === check.askedAt)
          checks[appId] = { found: checks[appId].found, ...check };
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appChanged, (checks, { payload: { appId } }) => {
        checks[appId] = { ...checks[appId], askedAt: 0, isOvertaken: true };
      })
      .addMatcher(isDetailRead, (checks, { payload: { value, readAt } }) => {
        checks[value.id] = { askedAt: readAt, found: { ...dynoStatesOf(value), readAt } };
      }),
});

/** The ids of the pinned apps. */
export const pinsSlice = createSlice({
  name: 'pins',
  initialState: [] as string[],
  reducers: {
    pinToggled: (pins, { payload: id }: PayloadAction<string>) =>
      pins.includes(id) ? pins.filter((pinned) => pinned !== id) : [...pins, id],
  },
});

export const storedPins: StoredSlice = { name: 'pins', version: 1, schema: z.array(z.string()) };

export const { searchChanged, listScrolled, reviewAppsToggled } = appListSlice.actions;
export const { checksAsked, checksEnded } = checksSlice.actions;
export const { pinToggled } = pinsSlice.actions;
