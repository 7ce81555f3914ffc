import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The token is not here: it stays in the secure store and the API client. */
interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  backendUrl: string;
  accountEmail?: string;
  /** Whose data the store holds: an account on a backend. It outlives an expired session. */
  owner?: string;
  challenge?: string;
  /** Why the user is back at Sign-in. */
  notice?: string;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', backendUrl: '' } as SessionState,
  reducers: {
    signedIn: (
      _,
      { payload }: PayloadAction<{ backendUrl: string; accountEmail: string; owner: string }>,
    ) => ({ status: 'signedIn', ...payload }),
    signedOut(state, { payload }: PayloadAction<{ backendUrl: string; notice?: string }>) {
      return { status: 'signedOut', accountEmail: state.accountEmail, owner: state.owner, ...payload };
    },
    challenged(state, { payload: challenge }: PayloadAction<string>) {
      state.challenge = challenge;
    },
    /** The root reducer empties every account's slice on this. */
    accountForgotten: ({ status, backendUrl }) => ({ status, backendUrl }),
  },
});

export const { signedIn, signedOut, challenged, accountForgotten } = sessionSlice.actions;
