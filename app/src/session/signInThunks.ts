import type { Credentials } from '@heroku-management/contract';
import { failureOf, RATE_LIMIT_REST_MS, type Failure, type FailureKind } from '../services/api/failure';
import type { PlatformApi } from '../services/api/PlatformApi';
import { rememberBackendUrl } from '../services/backendAddress';
import { issuedBy } from '../services/savedSession';
import { cancelOnBackend, endOnBackend } from './endedSessions';
import { noticeFor, notices, type Notice } from './notices';
import {
  backendAnswered,
  challenged,
  noticeChanged,
  signedOut,
  stepChanged,
  type SignInStep,
} from './sessionSlice';
import { beginSession } from './sessionThunks';
import type { DeviceThunk } from './store';
import { forgetPendingStep, savePendingStep } from './unfinishedSignIn';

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
    dispatch(noticeChanged({ ...noticeFor(failure), clearsWhenBackendAnswers: true }));
  }
};

/** Rejects, and changes nothing, unless the address answers as this backend. */
export const changeBackend =
  (backendUrl: string): DeviceThunk =>
  async (dispatch, _, backends) => {
    const { browserSignIn } = await backends.connect({ backendUrl }).health();
    dispatch(signedOut({ backendUrl, browserSignIn }));
    await rememberBackendUrl(backendUrl).catch(() => dispatch(noticeChanged(notices.addressNotSaved)));
  };

/**
 * Runs a step once the address is known to be this backend, and shows its failure on the card. A second tap sends
 * nothing, and the step rests after a 429.
 */
export const runStep =
  (
    step: SignInStep,
    request: (client: PlatformApi, backendUrl: string) => Promise<void>,
  ): DeviceThunk<Promise<Failure | undefined>> =>
  async (dispatch, getState) => {
    const { steps, backendUrl, browserSignIn, challenge } = getState().session;
    if (steps?.[step]) return undefined;
    const release = (): void => void dispatch(stepChanged({ [step]: undefined }));
    dispatch(stepChanged({ [step]: 'running' }));
    dispatch(noticeChanged(undefined));
    try {
      if (browserSignIn === undefined) await dispatch(askBackend());
      await request(dispatch(openClient()), backendUrl);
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
      runStep('apiKey' in credentials ? 'key' : 'password', async (client, backendUrl) => {
        const answer = await client.signIn({ body: credentials });
        if ('token' in answer) return dispatch(beginSession(issuedBy(backendUrl, answer)));
        const step = { challenge: answer.challenge, email: 'email' in credentials ? credentials.email : '' };
        // If it cannot be saved, the challenge still works for as long as the app runs.
        await dispatch(savePendingStep(step)).catch(() => {});
        dispatch(challenged(step));
      }),
    );

export const abandonChallenge =
  (notice?: Notice): DeviceThunk =>
  (dispatch, getState) => {
    const { backendUrl, challenge = '' } = getState().session;
    dispatch(signedOut({ notice }));
    dispatch(stepChanged({ code: undefined }));
    void dispatch(cancelOnBackend(backendUrl, challenge));
    return forgetPendingStep();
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
      runStep('code', async (client, backendUrl) => {
        const session = issuedBy(backendUrl, await client.submitCode({ body: { challenge, code } }));
        const wasCancelled = getState().session.challenge !== challenge;
        if (wasCancelled) void dispatch(endOnBackend(session));
        else await dispatch(beginSession(session));
      }),
    );
    if (!failure) return undefined;
    if (failure.triesLeft === 0) await dispatch(abandonChallenge(notices.codesUsedUp));
    if (endsChallenge.has(failure.kind)) await dispatch(abandonChallenge(noticeFor(failure)));
    return failure.triesLeft;
  };
