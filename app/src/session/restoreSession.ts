import { SIGN_IN_STEP_MS } from '@heroku-management/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import * as z from 'zod';
import { forgetLock } from '../features/lock/lockThunks';
import { linkOpened } from '../navigation/placeSlice';
import { readBackendUrl } from '../services/backendAddress';
import { showInAddressBar } from '../services/links';
import { forgetSavedSession, ownerOf, readSavedSession } from '../services/savedSession';
import { succeeds } from '../services/storedSecret';
import { storedValue } from '../services/storedValue';
import { finishInBrowser, isBrowserReturn } from './browserThunks';
import { endOnBackend } from './endedSessions';
import { notices, type Notice } from './notices';
import { signedOut, type SignedOutState } from './sessionSlice';
import { enterSession } from './sessionThunks';
import type { DeviceThunk } from './store';
import { forgetPendingStep, interruptedSession, pendingSignIn } from './unfinishedSignIn';

/** The keychain opens a moment after the screen is unlocked. */
const LOCKED_PAUSES_MS = [100, 300, 600];

async function readSessionWithRetries(): ReturnType<typeof readSavedSession> {
  let reading = await readSavedSession();
  for (const pauseMs of LOCKED_PAUSES_MS) {
    if (reading.fault !== 'locked') break;
    await new Promise((resolve) => setTimeout(() => resolve(undefined), pauseMs));
    reading = await readSavedSession();
  }
  return reading;
}

/** This value only keeps AsyncStorage from being empty. Release 0.1 lacks it, and has its list of apps there. */
const installed = storedValue('installed', 1, z.literal(true));

/** On iOS the keychain outlives a deleted app and AsyncStorage does not, so an empty one means a new install. */
const signOutEarlierInstall = (): DeviceThunk => async (dispatch) => {
  const keys = await AsyncStorage.getAllKeys().catch(() => undefined);
  if (!keys || keys.includes('installed')) return;
  if (keys.length === 0) {
    const { value: saved } = await readSessionWithRetries();
    if (saved) void dispatch(endOnBackend(saved));
    await Promise.all([
      forgetSavedSession(),
      forgetPendingStep(),
      succeeds(interruptedSession.clear()),
      succeeds(dispatch(forgetLock())),
    ]);
  }
  await succeeds(installed.write(true));
};

/** Shows Sign-in or the code screen as the user left it. */
const resumeSignIn =
  (isBackFromBrowser: boolean, storeNotice: Notice | undefined): DeviceThunk =>
  async (dispatch, getState) => {
    const backendUrl = await readBackendUrl();
    const ofThisBackend = <Value extends { backendUrl: string }>({
      value,
    }: {
      value?: Value;
    }): Value | undefined => (value?.backendUrl === backendUrl ? value : undefined);
    const [interrupted, pending] = await Promise.all([
      interruptedSession.read().then((reading) => ofThisBackend(reading)),
      pendingSignIn.read().then((reading) => ofThisBackend(reading)),
    ]);

    let state: SignedOutState = { backendUrl };
    let path = interrupted?.path;
    if (interrupted) {
      const { accountEmail, method, reason } = interrupted;
      state = { ...state, accountEmail, method, owner: ownerOf(interrupted), notice: notices[reason] };
    }

    const codeStep = pending && 'challenge' in pending.step && pending.step;
    if (codeStep) state = { ...state, accountEmail: codeStep.email, method: 'password' };
    if (codeStep && Date.now() - pending.startedAt > SIGN_IN_STEP_MS) {
      state.notice = notices.stepExpired;
      void forgetPendingStep();
    } else if (pending && (codeStep || isBackFromBrowser)) {
      path = pending.path;
      state = {
        ...state,
        owner: pending.owner,
        challenge: codeStep ? codeStep.challenge : undefined,
        notice: undefined,
      };
    }

    if (path) {
      // A link that started the app counts for more than the screen that was left.
      if (getState().place.path === '/') dispatch(linkOpened(path));
      showInAddressBar(getState().place.path);
    }
    dispatch(signedOut({ ...state, notice: storeNotice ?? state.notice }));
  };

/** Goes on from where the app last was: in a session, part of the way into one, or at Sign-in. */
export const restoreSession =
  (launchPath = ''): DeviceThunk =>
  async (dispatch) => {
    const isBackFromBrowser = isBrowserReturn(launchPath);
    if (isBackFromBrowser) showInAddressBar('/');
    if (Platform.OS === 'ios') await dispatch(signOutEarlierInstall());
    const { value: saved, fault } = await readSessionWithRetries();
    if (saved) return dispatch(enterSession(saved));

    const notice = fault && (fault === 'locked' ? notices.storeLocked : notices.storeDamaged);
    await dispatch(resumeSignIn(isBackFromBrowser, notice));
    await dispatch(finishInBrowser(launchPath));
  };

/** Enters a session that another tab has saved, or that a locked store withheld, as a restart of the app would. */
export const rereadSavedSession = (): DeviceThunk => async (dispatch, getState) => {
  const isWaiting = (): boolean => {
    const { status, steps = {} } = getState().session;
    return status === 'signedOut' && !Object.values(steps).includes('running');
  };
  if (!isWaiting()) return;
  const { value: saved, fault } = await readSessionWithRetries();
  if (fault === 'locked' || !isWaiting()) return;
  if (saved) return dispatch(enterSession(saved));
  if (getState().session.notice?.cause === 'store_locked')
    await dispatch(resumeSignIn(false, fault && notices.storeDamaged));
};
