import type { Credentials } from '@heroku-management/contract';
import { failureOf, RATE_LIMIT_REST_MS, type Failure, type FailureKind } from '../services/api/failure';
import type { PlatformApi } from '../services/api/PlatformApi';
import { rememberBackendUrl } from '../services/backendAddress';
import { toastFailure } from '../services/toast';
import type { DeviceThunk } from './store';
import { noticeFor, notices, type Notice } from './notices';
import { dropPending, keepPending } from './pendingSignIn';
import {
  backendAnswered,
  challenged,
  noticeChanged,
  signedOut,
  stepChanged,
  type SignInStep,
} from './sessionSlice';
import { beginSession, returnToSignIn } from './sessionThunks';

/** A client of the chosen backend, with no session. */
const openClient = (): DeviceThunk<PlatformApi> => (_, getState, backends) =>
  backends.connect({ backendUrl: getState().session.backendUrl });

const askBackend = (): DeviceThunk => async (dispatch, getState) => {
  const { backendUrl } = getState().session;
  const { browserSignIn } = await dispatch(openClient()).health();
  if (getState().session.backendUrl === backendUrl) dispatch(backendAnswered(browserSignIn));
};

/** Learns what the backend offers, and tells of a bad address before anything is typed. */
export const checkBackend = (): DeviceThunk => async (dispatch, getState) => {
  const { backendUrl } = getState().session;
  const failure = await dispatch(askBackend()).then(() => undefined, failureOf);
  if (failure && getState().session.backendUrl === backendUrl && !getState().session.notice) {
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
  (backendUrl: string): DeviceThunk =>
  async (dispatch, _, backends) => {
    const { browserSignIn } = await backends.connect({ backendUrl }).health();
    dispatch(signedOut({ backendUrl, browserSignIn }));
    await rememberBackendUrl(backendUrl).catch(() =>
      toastFailure('This device could not save that address.'),
    );
  };

/**
 * Runs a step once the address is known to be this backend, and shows its failure on the card. A second tap sends
 * nothing, and the step rests after a 429.
 */
export const runStep =
  (
    step: SignInStep,
    request: (client: PlatformApi) => Promise<void>,
  ): DeviceThunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const { steps, browserSignIn, challenge } = getState().session;
    if (steps?.[step]) return undefined;
    const release = (): void => void dispatch(stepChanged({ [step]: undefined }));
    dispatch(stepChanged({ [step]: 'running' }));
    dispatch(noticeChanged(undefined));
    try {
      if (browserSignIn === undefined) await dispatch(askBackend());
      await request(dispatch(openClient()));
      release();
      return undefined;
    } catch (error) {
      release();
      const failure = failureOf(error);
      if (failure.kind === 'rate_limited') {
        dispatch(stepChanged({ [step]: 'rateLimited' }));
        setTimeout(release, RATE_LIMIT_REST_MS);
      }
      const wasCancelled = getState().session.challenge !== challenge;
      if (wasCancelled) return undefined;
      if (failure.kind !== 'wrong_code') dispatch(noticeChanged(noticeFor(failure)));
      return failure;
    }
  };

export const signIn =
  (credentials: Credentials): DeviceThunk<Promise<Failure | undefined>> =>
  (dispatch) =>
    dispatch(
      runStep('apiKey' in credentials ? 'key' : 'password', async (client) => {
        const answer = await client.signIn({ body: credentials });
        if ('token' in answer) return dispatch(beginSession(answer));
        const step = { challenge: answer.challenge, email: 'email' in credentials ? credentials.email : '' };
        // Unsaved, the challenge still works for as long as the app runs.
        await dispatch(keepPending(step)).catch(() => {});
        dispatch(challenged(step));
      }),
    );

export const abandonChallenge =
  (notice?: Notice): DeviceThunk =>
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
  (code: string): DeviceThunk<Promise<number | undefined>> =>
  async (dispatch, getState) => {
    const { challenge = '' } = getState().session;
    const failure = await dispatch(
      runStep('code', async (client) => {
        const session = await client.submitCode({ body: { challenge, code } });
        if (getState().session.challenge === challenge) await dispatch(beginSession(session));
      }),
    );
    if (!failure) return undefined;
    if (failure.triesLeft === 0) await dispatch(abandonChallenge(notices.codesUsedUp));
    if (endsChallenge.has(failure.kind)) await dispatch(abandonChallenge(noticeFor(failure)));
    return failure.triesLeft;
  };
