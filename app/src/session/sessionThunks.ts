import { clearAccountData } from '../account/storage';
import { forgetLock, loadLock } from '../features/lock/lockThunks';
import { showInAddressBar } from '../services/links';
import {
  forgetSavedSession,
  ownerOf,
  readSavedSession,
  saveSession,
  type SavedSession,
} from '../services/savedSession';
import { succeeds } from '../services/storedSecret';
import { allowToasts, toastFailure } from '../services/toast';
import { endOnBackend, revokeAtNextSignIn, revokeOrphans } from './endedSessions';
import { notices, type Notice } from './notices';
import { preferencesChanged } from './preferencesSlice';
import { accountForgotten, noticeChanged, signedIn, signedOut, type SignInMethod } from './sessionSlice';
import type { DeviceThunk } from './store';
import { forgetPendingStep, interruptedSession } from './unfinishedSignIn';

/** This is kept out of the Redux state, since it holds the token. */
let current: SavedSession | undefined;

export const currentSession = (): SavedSession | undefined => current;

/** Of the two kinds of OAuth session, only the password's has an end date. */
function methodOf({ tokenKind, expiresAt }: SavedSession): SignInMethod {
  if (tokenKind === 'apiKey') return 'key';
  return expiresAt ? 'password' : 'browser';
}

/** Shows the account's screens. A user who has just signed in does not have to pass the app lock as well. */
export const enterSession =
  (session: SavedSession, { isNew = false } = {}): DeviceThunk =>
  async (dispatch, getState) => {
    await dispatch(loadLock(isNew ? 'open' : 'locked'));
    // Two readings of the saved session can overlap, and the screens keep the one that came first.
    if (!isNew && getState().session.status === 'signedIn') return;
    const { backendUrl, accountEmail } = session;
    const owner = ownerOf(session);
    const previousOwner = getState().session.owner;
    if (previousOwner && previousOwner !== owner) {
      dispatch(accountForgotten());
      showInAddressBar('/');
    }
    current = session;
    allowToasts(true);
    dispatch(signedIn({ backendUrl, accountEmail, method: methodOf(session), owner }));
    void dispatch(revokeOrphans(session));
  };

/** A device that cannot save the session still gets to use it: its owner may be in the middle of an incident. */
export const beginSession =
  (session: SavedSession): DeviceThunk =>
  async (dispatch) => {
    if ((await interruptedSession.read()).value?.reason === 'lockNotPassed') {
      // The lock's credential may be gone for good, so the lock is offered afresh.
      await succeeds(dispatch(forgetLock()));
      dispatch(preferencesChanged({ wasLockOffered: false }));
    }
    const [isSaved] = await Promise.all([
      saveSession(session),
      forgetPendingStep(),
      succeeds(interruptedSession.clear()),
    ]);
    await dispatch(enterSession(session, { isNew: true }));
    if (!isSaved)
      toastFailure('This device could not save the session. You will have to sign in again next time.');
  };

const leaveSession =
  (notice?: Notice): DeviceThunk<void> =>
  (dispatch) => {
    current = undefined;
    allowToasts(false);
    dispatch(signedOut({ notice }));
  };

/** Ends the session, and keeps what its account needs to sign in again and come back to the same screen. */
export const interruptSession =
  (reason: 'sessionExpired' | 'lockNotPassed'): DeviceThunk =>
  async (dispatch, getState) => {
    const session = current;
    if (!session || getState().session.status !== 'signedIn') return;
    const { backendUrl, accountEmail } = session;
    const wayBack = { backendUrl, accountEmail, method: methodOf(session), path: getState().place.path };
    dispatch(leaveSession(notices[reason]));
    void (reason === 'sessionExpired' ? revokeAtNextSignIn(session) : dispatch(endOnBackend(session)));

    // Another tab of the browser may have saved a newer session, and this tab or another may have signed out.
    const { value: saved } = await readSavedSession();
    if (saved && saved.token !== session.token) return dispatch(enterSession(saved));
    const hasSignedOut = !saved || !getState().session.owner;
    // The way back is stored before the session is deleted, so that a restart finds at least one of them.
    if (!hasSignedOut) await succeeds(interruptedSession.write({ version: 1, reason, ...wayBack }));
    await forgetSavedSession();
  };

/** The device forgets the account at once. A backend that cannot be told now is told later. */
export const signOut = (): DeviceThunk => async (dispatch, getState) => {
  // There is no session if it expired a moment ago, and the account's data must still be forgotten.
  const ending = current && dispatch(endOnBackend(current));
  dispatch(leaveSession());
  dispatch(accountForgotten());
  showInAddressBar('/');

  const erased = await Promise.all([
    forgetSavedSession(),
    succeeds(interruptedSession.clear()),
    succeeds(clearAccountData()),
  ]);
  if (erased.includes(false)) dispatch(noticeChanged(notices.notErased));

  const backendLearns = (await ending) ?? 'now';
  const { notice } = getState().session;
  if (backendLearns !== 'now' && (!notice || notice.clearsWhenBackendAnswers)) {
    dispatch(noticeChanged(backendLearns === 'later' ? notices.backendNotTold : notices.backendNeverTold));
  }
};
