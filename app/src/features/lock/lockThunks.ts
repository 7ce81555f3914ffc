import * as z from 'zod';
import { onForegroundChange } from '../../services/foreground';
import { storedSecret } from '../../services/storedSecret';
import { isWithin } from '../../services/time';
import { toastFailure } from '../../services/toast';
import { preferencesChanged } from '../../session/preferencesSlice';
import type { DeviceStore, DeviceThunk } from '../../session/store';
import { enrolUser, verifyUser } from './authenticator';
import { appLeft, appReturned, lockTurnedOff, lockTurnedOn, unlocked, type LockPhase } from './lockSlice';

const LOCK_AFTER_MS = 5 * 60_000;

/** The lock is on while this record exists. It belongs to the device, so it outlives a sign-out. */
const storedLock = storedSecret(
  'appLock',
  z.object({ version: z.literal(1), credentialId: z.string().optional() }),
);

/**
 * A record that cannot be read counts as on, so that a storage fault opens no saved session. For someone who has
 * just signed in, a store that refuses all reads changes nothing, since it would make a lock that no one can pass.
 */
export const loadLock =
  (phase: LockPhase): DeviceThunk =>
  async (dispatch) => {
    const { value, fault } = await storedLock.read();
    if (fault === 'locked' && phase === 'open') return void dispatch(unlocked());
    dispatch(value || fault ? lockTurnedOn({ credentialId: value?.credentialId, phase }) : lockTurnedOff());
  };

/** Another tab of the browser may have turned the lock on or off, or an earlier read may have failed. */
const reloadChangedLock = (): DeviceThunk => async (dispatch, getState) => {
  const { value, fault } = await storedLock.read();
  const { isOn, credentialId } = getState().lock;
  const hasChanged = Boolean(value) !== isOn || value?.credentialId !== credentialId;
  if (!fault && hasChanged) await dispatch(loadLock('locked'));
};

export const forgetLock = (): DeviceThunk => async (dispatch) => {
  await storedLock.clear();
  dispatch(lockTurnedOff());
};

/** Says whether the user passed the lock. */
export const unlock = (): DeviceThunk<Promise<boolean>> => async (dispatch, getState) => {
  const isPassed = await verifyUser(getState().lock.credentialId);
  if (isPassed) dispatch(unlocked());
  else await dispatch(reloadChangedLock());
  return isPassed;
};

/** Turning the lock on proves that it can be passed. Turning it off is not open to whoever holds the phone. */
export const switchLock =
  (turnOn: boolean): DeviceThunk =>
  async (dispatch) => {
    dispatch(preferencesChanged({ wasLockOffered: true }));
    const enrolled = turnOn ? await enrolUser() : undefined;
    if (!(turnOn ? enrolled : await dispatch(unlock()))) {
      return toastFailure(
        `This device did not confirm that it is you, so the lock stays ${turnOn ? 'off' : 'on'}.`,
      );
    }
    try {
      if (!enrolled) return await dispatch(forgetLock());
      await storedLock.write({ version: 1, ...enrolled });
      dispatch(lockTurnedOn({ ...enrolled, phase: 'open' }));
    } catch {
      toastFailure('This device could not save that setting.');
    }
  };

/** Locks the app when it comes back from a long spell in the background. Returns a function that stops watching. */
export function watchLock({ dispatch, getState }: DeviceStore): () => void {
  // The date can be set by hand, and the monotonic clock may stand still while the phone sleeps, so both count.
  const readClocks = (): { date: number; monotonic: number } => ({
    date: Date.now(),
    monotonic: performance.now(),
  });
  let leftAt = readClocks();
  return onForegroundChange((inForeground) => {
    if (!inForeground) {
      leftAt = readClocks();
      dispatch(appLeft());
      return;
    }
    const wasAwayLong =
      !isWithin(LOCK_AFTER_MS, leftAt.date) || performance.now() - leftAt.monotonic >= LOCK_AFTER_MS;
    dispatch(appReturned({ wasAwayLong }));
    if (getState().session.status === 'signedIn') void dispatch(reloadChangedLock());
  });
}
