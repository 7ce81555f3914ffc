import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The list is mounted anew when the layout changes, so what the user has done to it is kept here. */
export const appListSlice = createSlice({
  name: 'appList',
  initialState: { search: '', topRow: 0 },
  reducers: {
    searchChanged: (state, { payload: search }: PayloadAction<string>) => ({ ...state, search, topRow: 0 }),
    listScrolled: (state, { payload: topRow }: PayloadAction<number>) => ({ ...state, topRow }),
  },
});

export const { searchChanged, listScrolled } = appListSlice.actions;
