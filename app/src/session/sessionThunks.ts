import type { Session } from '@heroku-management/contract';
import { clearAccountData } from '../account/storage';
import { failureOf } from '../services/api/failure';
import { showInAddressBar } from '../services/links';
import {
  forgetSavedSession,
  readSavedSession,
  saveSession,
  type SavedSession,
} from '../services/savedSession';
import { toastFailure } from '../services/toast';
import type { DeviceThunk } from './store';
import { oweSignOut, settleSignOut } from './lateSignOuts';
import { notices, type Notice } from './notices';
import { dropPending } from './pendingSignIn';
import { accountForgotten, noticeChanged, signedIn, signedOut } from './sessionSlice';

/** Kept out of the Redux state, since it holds the token. */
let current: SavedSession | undefined;

export const currentSession = (): SavedSession | undefined => current;

export const enterSession =
  (session: SavedSession): DeviceThunk<void> =>
  (dispatch, getState) => {
    const { backendUrl, accountEmail, tokenKind } = session;
    const owner = `${accountEmail.toLowerCase()} ${backendUrl}`;
    const previousOwner = getState().session.owner;
    if (previousOwner && previousOwner !== owner) {
      dispatch(accountForgotten());
      showInAddressBar('/');
    }
    current = session;
    dispatch(signedIn({ backendUrl, accountEmail, tokenKind, owner }));
  };

/** A device that cannot save the session still gets to use it: its owner may be in the middle of an incident. */
export const beginSession =
  (session: Session): DeviceThunk =>
  async (dispatch, getState) => {
    const { backendUrl } = getState().session;
    const saved: SavedSession = { ...session, version: 1, backendUrl, createdAt: new Date().toISOString() };
    const [isSaved] = await Promise.all([saveSession(saved), dropPending()]);
    dispatch(enterSession(saved));
    if (!isSaved)
      toastFailure('This device could not save the session. You will have to sign in again next time.');
  };

export const returnToSignIn =
  (notice?: Notice): DeviceThunk<void> =>
  (dispatch) => {
    current = undefined;
    dispatch(signedOut({ notice }));
  };

export const expireSession = (): DeviceThunk => async (dispatch, getState) => {
  if (getState().session.status !== 'signedIn') return;
  const expiredToken = current?.token;
  dispatch(returnToSignIn(notices.sessionExpired));
  // Another tab of the browser may have saved a newer session.
  const { value: saved } = await readSavedSession();
  if (!saved || saved.token === expiredToken) await forgetSavedSession();
};

/** The device forgets at once. A backend that cannot be told now is told later. */
export const signOut = (): DeviceThunk => async (dispatch, getState, backends) => {
  // Undefined when the session expired just before, which leaves the account's data to forget.
  const session = current;
  const telling =
    !session ||
    backends
      .connect(session)
      .signOut()
      .then(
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
