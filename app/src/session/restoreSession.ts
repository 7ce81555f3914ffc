import { SIGN_IN_STEP_MS } from '@heroku-management/contract';
import { linkOpened } from '../navigation/placeSlice';
import { readBackendUrl } from '../services/backendAddress';
import { showInAddressBar } from '../services/links';
import { readSavedSession } from '../services/savedSession';
import type { DeviceThunk } from './store';
import { finishInBrowser, isBrowserReturn } from './browserThunks';
import { notices } from './notices';
import { dropPending, pendingSignIn } from './pendingSignIn';
import { signedOut } from './sessionSlice';
import { enterSession } from './sessionThunks';

/** The keychain opens a moment after the screen is unlocked. */
const LOCKED_PAUSES_MS = [100, 300, 600];

async function readPatiently(): ReturnType<typeof readSavedSession> {
  let reading = await readSavedSession();
  for (const pauseMs of LOCKED_PAUSES_MS) {
    if (reading.fault !== 'locked') break;
    await new Promise((resolve) => setTimeout(() => resolve(undefined), pauseMs));
    reading = await readSavedSession();
  }
  return reading;
}

/** Goes on from where the app last was: in a session, part of the way into one, or at Sign-in. */
export const restoreSession =
  (launchPath = ''): DeviceThunk =>
  async (dispatch, getState) => {
    const isReturn = isBrowserReturn(launchPath);
    if (isReturn) showInAddressBar('/');
    const { value: saved, fault } = await readPatiently();
    if (saved) return dispatch(enterSession(saved));

    const [backendUrl, { value: pending }] = await Promise.all([readBackendUrl(), pendingSignIn.read()]);
    const notice = fault && (fault === 'locked' ? notices.storeLocked : notices.storeDamaged);

    const step = pending?.backendUrl === backendUrl ? pending.step : undefined;
    if (!pending || !step || ('verifier' in step && !isReturn)) {
      dispatch(signedOut({ backendUrl, notice }));
    } else if ('challenge' in step && Date.now() - pending.startedAt > SIGN_IN_STEP_MS) {
      dispatch(signedOut({ backendUrl, accountEmail: step.email, notice: notices.stepExpired }));
      await dropPending();
    } else {
      if (getState().place.path === '/') dispatch(linkOpened(pending.path));
      showInAddressBar(getState().place.path);
      const asked = 'challenge' in step && { challenge: step.challenge, accountEmail: step.email };
      dispatch(signedOut({ backendUrl, owner: pending.owner, ...asked }));
    }
    await dispatch(finishInBrowser(launchPath));
  };

/** Does nothing once the user has begun to sign in anew. */
export const retryLockedStore = (): DeviceThunk => async (dispatch, getState) => {
  const isWaiting = (): boolean => getState().session.notice?.cause === 'store_locked';
  if (!isWaiting()) return;
  const { value: saved, fault } = await readPatiently();
  if (fault === 'locked' || !isWaiting()) return;
  dispatch(signedOut({ notice: fault && notices.storeDamaged }));
  if (saved) dispatch(enterSession(saved));
};
