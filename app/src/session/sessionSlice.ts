import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notice } from './notices';

export const SIGN_IN_METHODS = ['browser', 'password', 'key'] as const;
export type SignInMethod = (typeof SIGN_IN_METHODS)[number];

/** Each step rests by itself after a 429, so that a limit on passwords blocks no other way in. */
export type SignInStep = SignInMethod | 'code' | 'ticket';

/** The token is not here: it stays in the secure store and the API client. */
interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  backendUrl: string;
  /** This is undefined until the address has answered as this backend. No credential goes to it before that. */
  browserSignIn?: boolean | undefined;
  /** While signed out, these two are what the sign-in form starts with. */
  accountEmail?: string | undefined;
  method?: SignInMethod | undefined;
  /** Whose data the device holds: an account on a backend. It outlives an expired session. */
  owner?: string | undefined;
  challenge?: string | undefined;
  notice?: Notice | undefined;
  steps?: Partial<Record<SignInStep, 'running' | 'rateLimited'>>;
}

type SignedIn = Required<Pick<SessionState, 'backendUrl' | 'accountEmail' | 'method' | 'owner'>>;
export type SignedOutState = Partial<Omit<SessionState, 'status'>>;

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
    signedOut: (state, { payload }: PayloadAction<SignedOutState>) => ({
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
        method: 'password',
      });
    },
    backendAnswered(state, { payload: browserSignIn }: PayloadAction<boolean>) {
      state.browserSignIn = browserSignIn;
      if (state.notice?.clearsWhenBackendAnswers) delete state.notice;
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
