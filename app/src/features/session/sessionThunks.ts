import type { Credentials, Session } from '@heroku-management/contract';
import { failureOfKind } from '../../services/api/ApiError';
import { describeFailure } from '../../services/api/describeFailure';
import { configuredBackendUrl } from '../../services/backendAddress';
import { resetAddressBar } from '../../services/links';
import { SavedSession } from '../../services/savedSession';
import { deleteSecret, readSecret, writeSecret } from '../../services/secureStore';
import type { AppThunk } from '../../store/hooks';
import { clearAccountData, restoreAccountData } from '../../store/persistence';
import { accountForgotten, challenged, signedIn, signedOut } from './sessionSlice';

const SESSION_KEY = 'session';

const enter =
  ({ backendUrl, token, accountEmail }: SavedSession): AppThunk =>
  async (dispatch, getState, api) => {
    const owner = `${accountEmail.toLowerCase()} ${backendUrl}`;
    const previousOwner = getState().session.owner;
    if (previousOwner !== owner) {
      if (previousOwner) dispatch(accountForgotten());
      await dispatch(restoreAccountData(owner));
    }
    api.connect({ backendUrl, token });
    dispatch(signedIn({ backendUrl, accountEmail, owner }));
  };

export const returnToSignIn =
  (notice?: string): AppThunk<void> =>
  (dispatch, getState, api) => {
    const backendUrl = getState().session.backendUrl || configuredBackendUrl;
    api.connect({ backendUrl });
    dispatch(signedOut({ backendUrl, notice }));
  };

export const restoreSession = (): AppThunk => async (dispatch) => {
  const saved = await readSecret(SESSION_KEY)
    .then((text) => SavedSession.parse(JSON.parse(text ?? '')))
    .catch(() => undefined);
  await (saved ? dispatch(enter(saved)) : dispatch(returnToSignIn()));
};

const begin =
  (session: Session): AppThunk =>
  async (dispatch, getState) => {
    const saved: SavedSession = {
      ...session,
      version: 1,
      backendUrl: getState().session.backendUrl,
      createdAt: new Date().toISOString(),
    };
    await writeSecret(SESSION_KEY, JSON.stringify(saved));
    await dispatch(enter(saved));
  };

export const signIn =
  (credentials: Credentials): AppThunk =>
  async (dispatch, _, api) => {
    const answer = await api.signIn(credentials);
    await ('token' in answer ? dispatch(begin(answer)) : dispatch(challenged(answer.challenge)));
  };

export const submitCode =
  (code: string): AppThunk =>
  async (dispatch, getState, api) => {
    await dispatch(begin(await api.submitCode({ challenge: getState().session.challenge ?? '', code })));
  };

export const expireSession = (): AppThunk => async (dispatch, getState) => {
  if (getState().session.status !== 'signedIn') return;
  dispatch(returnToSignIn(describeFailure(failureOfKind('session_expired'))));
  await deleteSecret(SESSION_KEY);
};

/** The device forgets at once, whether or not the backend can be told. */
export const signOut = (): AppThunk => async (dispatch, _, api) => {
  api.signOut().catch(() => {});
  dispatch(returnToSignIn());
  dispatch(accountForgotten());
  resetAddressBar();
  await Promise.all([deleteSecret(SESSION_KEY), clearAccountData()]);
};
