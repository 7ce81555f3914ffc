import type { Session } from '@heroku-management/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from './notices';

/** Each rests by itself after a 429, so that a limit on passwords blocks no other way in. */
export type SignInStep = 'password' | 'key' | 'code' | 'browser' | 'ticket';

/** The token is not here: it stays in the secure store and the API client. */
interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  backendUrl: string;
  /** Undefined until the address has answered as this backend. No credential goes to it before. */
  browserSignIn?: boolean | undefined;
  /** Also while signed out, as the email that the form starts with. */
  accountEmail?: string | undefined;
  tokenKind?: Session['tokenKind'] | undefined;
  /** Whose data the device holds: an account on a backend. It outlives an expired session. */
  owner?: string | undefined;
  challenge?: string | undefined;
  notice?: Notice | undefined;
  steps?: Partial<Record<SignInStep, 'running' | 'rateLimited'>>;
}

type SignedIn = Required<Pick<SessionState, 'backendUrl' | 'accountEmail' | 'tokenKind' | 'owner'>>;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', backendUrl: '' } as SessionState,
  reducers: {
    restoring(state) {
      state.status = 'restoring';
    },
    signedIn: ({ browserSignIn, steps }, { payload }: PayloadAction<SignedIn>) => ({
      steps,
      status: 'signedIn',
      browserSignIn,
      ...payload,
    }),
    signedOut: (state, { payload }: PayloadAction<Partial<Omit<SessionState, 'status'>>>) => ({
      ...state,
      status: 'signedOut',
      challenge: undefined,
      notice: undefined,
      ...payload,
    }),
    challenged(state, { payload }: PayloadAction<{ challenge: string; email: string }>) {
      Object.assign(state, {
        challenge: payload.challenge,
        accountEmail: payload.email,
        tokenKind: undefined,
      });
    },
    backendAnswered(state, { payload: browserSignIn }: PayloadAction<boolean>) {
      state.browserSignIn = browserSignIn;
      if (state.notice?.passing) delete state.notice;
    },
    noticeChanged(state, { payload: notice }: PayloadAction<Notice | undefined>) {
      if (state.status === 'signedOut') state.notice = notice;
    },
    stepChanged(state, { payload }: PayloadAction<SessionState['steps']>) {
      state.steps = { ...state.steps, ...payload };
    },
    accountForgotten: ({ status, backendUrl, browserSignIn, challenge, steps }) => ({
      steps,
      status,
      backendUrl,
      browserSignIn,
      challenge,
    }),
  },
});

export const {
  restoring,
  signedIn,
  signedOut,
  challenged,
  backendAnswered,
  noticeChanged,
  stepChanged,
  accountForgotten,
} = sessionSlice.actions;
