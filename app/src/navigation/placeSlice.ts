import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountForgotten } from '../session/sessionSlice';
import { placeAt } from './routes';

/** The path of the screen in view. It outlives an expired session, so that signing in again leads back to it. */
export const placeSlice = createSlice({
  name: 'place',
  initialState: { path: '/' },
  reducers: {
    screenShown(state, { payload: path }: PayloadAction<string>) {
      state.path = path;
    },
    /** Keeps a link that arrives before the signed-in screens are there to follow it. */
    linkOpened(state, { payload: path }: PayloadAction<string>) {
      if (placeAt(path)) state.path = path;
    },
  },
  extraReducers: (builder) => builder.addCase(accountForgotten, () => ({ path: '/' })),
});

export const { screenShown, linkOpened } = placeSlice.actions;
