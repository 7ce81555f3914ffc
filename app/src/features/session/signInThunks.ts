import type { Credentials } from '@heroku-management/contract';
import { failureOf, type FailureKind } from '../../services/api/ApiError';
import { rememberBackendUrl } from '../../services/backendAddress';
import { toastFailure } from '../../services/toast';
import type { AppThunk } from '../../store/hooks';
import { runRequest, type Outcome } from '../requests/runRequest';
import { noticeFor, notices, type Notice } from './notices';
import { dropPending, keepPending } from './pendingSignIn';
import { backendAnswered, challenged, noticeChanged, signedOut } from './sessionSlice';
import { beginSession, returnToSignIn } from './sessionThunks';

/** Each rests by itself after a 429, so that a limit on passwords blocks no other way in. */
export const SIGN_IN_STEPS = ['password', 'key', 'code', 'browser', 'ticket'] as const;
export type SignInStep = (typeof SIGN_IN_STEPS)[number];

export const requestKey = (step: SignInStep): string => `signIn:${step}`;

const askBackend = (): AppThunk => async (dispatch, _, api) => {
  dispatch(backendAnswered((await api.health()).browserSignIn));
};

/** Learns what the backend offers, and tells of a bad address before anything is typed. */
export const checkBackend = (): AppThunk => async (dispatch, getState) => {
  const failure = await dispatch(askBackend()).then(() => undefined, failureOf);
  if (failure && failure.kind !== 'superseded' && !getState().session.notice) {
    dispatch(
      noticeChanged({
        ...noticeFor(failure),
        passing: true,
      }),
    );
  }
};

/** Rejects, and changes nothing, unless the address answers as this backend. */
export const changeBackend =
  (backendUrl: string): AppThunk =>
  async (dispatch, _, api) => {
    const { browserSignIn } = await api.healthAt(backendUrl);
    api.connect({ backendUrl });
    dispatch(signedOut({ backendUrl, browserSignIn }));
    await rememberBackendUrl(backendUrl).catch(() =>
      toastFailure('This device could not save that address.'),
    );
  };

/** Runs a step once the address is known to be this backend, and shows its failure on the card. */
export const runStep =
  (step: SignInStep, request: AppThunk): AppThunk<Promise<Outcome>> =>
  async (dispatch, getState) => {
    const outcome = await dispatch(
      runRequest(requestKey(step), async () => {
        dispatch(noticeChanged(undefined));
        if (getState().session.browserSignIn === undefined) await dispatch(askBackend());
        await dispatch(request);
      }),
    );
    if (outcome.result === 'failed' && outcome.failure.kind !== 'wrong_code') {
      dispatch(noticeChanged(noticeFor(outcome.failure)));
    }
    return outcome;
  };

export const signIn = (credentials: Credentials): AppThunk<Promise<Outcome>> =>
  runStep('apiKey' in credentials ? 'key' : 'password', async (dispatch, _, api) => {
    const answer = await api.signIn(credentials);
    if ('token' in answer) return dispatch(beginSession(answer));
    const step = { challenge: answer.challenge, email: 'email' in credentials ? credentials.email : '' };
    // Unsaved, the challenge still works for as long as the app runs.
    await dispatch(keepPending(step)).catch(() => {});
    dispatch(challenged(step));
  });

export const abandonChallenge =
  (notice?: Notice): AppThunk =>
  (dispatch) => {
    dispatch(returnToSignIn(notice));
    return dropPending();
  };

/** After these, no code can succeed. */
const endsChallenge = new Set<FailureKind>([
  'too_many_attempts',
  'wrong_credentials',
  'account_locked',
  'browser_required',
  'forbidden',
]);

/** After a wrong code, gives the number of tries that are left. */
export const submitCode =
  (code: string): AppThunk<Promise<number | undefined>> =>
  async (dispatch, getState, api) => {
    const { challenge = '' } = getState().session;
    const outcome = await dispatch(
      runStep('code', async () => dispatch(beginSession(await api.submitCode({ challenge, code })))),
    );
    if (outcome.result !== 'failed') return undefined;
    const { kind, triesLeft } = outcome.failure;
    if (triesLeft === 0) await dispatch(abandonChallenge(notices.codesUsedUp));
    if (endsChallenge.has(kind)) await dispatch(abandonChallenge(noticeFor(outcome.failure)));
    return triesLeft;
  };
