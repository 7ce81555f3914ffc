import type { Session } from '@heroku-management/contract';
import { failureOf } from '../../services/api/ApiError';
import { showInAddressBar } from '../../services/links';
import {
  forgetSavedSession,
  readSavedSession,
  saveSession,
  type SavedSession,
} from '../../services/savedSession';
import { toastFailure } from '../../services/toast';
import type { AppThunk } from '../../store/hooks';
import { clearAccountData, restoreAccountData } from '../../store/persistence';
import { oweSignOut, settleSignOut } from './lateSignOuts';
import { notices, type Notice } from './notices';
import { dropPending } from './pendingSignIn';
import { accountForgotten, noticeChanged, signedIn, signedOut } from './sessionSlice';

/** Kept out of the Redux state, since it holds the token. */
let current: SavedSession | undefined;

export const enterSession =
  (session: SavedSession): AppThunk =>
  async (dispatch, getState, api) => {
    const { backendUrl, token, accountEmail, tokenKind } = session;
    const owner = `${accountEmail.toLowerCase()} ${backendUrl}`;
    const previousOwner = getState().session.owner;
    if (previousOwner && previousOwner !== owner) {
      dispatch(accountForgotten());
      showInAddressBar('/');
    }
    await dispatch(restoreAccountData(owner));
    current = session;
    api.connect({ backendUrl, token });
    dispatch(signedIn({ backendUrl, accountEmail, tokenKind, owner }));
  };

/** A device that cannot save the session still gets to use it: its owner may be in the middle of an incident. */
export const beginSession =
  (session: Session): AppThunk =>
  async (dispatch, getState) => {
    const { backendUrl } = getState().session;
    const saved: SavedSession = { ...session, version: 1, backendUrl, createdAt: new Date().toISOString() };
    const [isSaved] = await Promise.all([saveSession(saved), dropPending()]);
    await dispatch(enterSession(saved));
    if (!isSaved)
      toastFailure('This device could not save the session. You will have to sign in again next time.');
  };

/** Connecting anew also drops the answer to any call that is still under way. */
export const returnToSignIn =
  (notice?: Notice): AppThunk<void> =>
  (dispatch, getState, api) => {
    current = undefined;
    api.connect({ backendUrl: getState().session.backendUrl });
    dispatch(signedOut({ notice }));
  };

export const expireSession = (): AppThunk => async (dispatch, getState) => {
  if (getState().session.status !== 'signedIn') return;
  const expiredToken = current?.token;
  dispatch(returnToSignIn(notices.sessionExpired));
  // Another tab of the browser may have saved a newer session.
  const { value: saved } = await readSavedSession();
  if (!saved || saved.token === expiredToken) await forgetSavedSession();
};

/** The device forgets at once. A backend that cannot be told now is told later. */
export const signOut = (): AppThunk => async (dispatch, getState, api) => {
  // Undefined when the session expired just before, which leaves the account's data to forget.
  const session = current;
  const telling =
    !session ||
    api.signOut().then(
      () => true,
      (error: unknown) => failureOf(error).kind === 'session_expired',
    );
  dispatch(returnToSignIn());
  dispatch(accountForgotten());
  showInAddressBar('/');

  const [isTokenGone, isCacheGone, tokenHash] = await Promise.all([
    forgetSavedSession(),
    clearAccountData().then(
      () => true,
      () => false,
    ),
    // Noted before the answer comes, since the app may be closed first.
    session && oweSignOut(session).catch(() => undefined),
  ]);
  if (!isTokenGone || !isCacheGone) dispatch(noticeChanged(notices.notErased));

  if (await telling) return tokenHash === undefined ? undefined : settleSignOut(tokenHash);
  const { notice } = getState().session;
  if (!notice || notice.passing) {
    dispatch(noticeChanged(tokenHash ? notices.backendNotTold : notices.backendNeverTold));
  }
};
