import { BROWSER_RETURN_PATH } from '@heroku-management/contract';
import { randomUUID } from 'expo-crypto';
import { ApiError } from '../services/api/failure';
import { openLoginPage, returnAddress } from '../services/loginBrowser';
import { issuedBy } from '../services/savedSession';
import { sha256 } from '../services/sha256';
import type { DeviceThunk } from './store';
import { notices } from './notices';
import { savePendingStep, pendingSignIn } from './unfinishedSignIn';
import { noticeChanged } from './sessionSlice';
import { beginSession } from './sessionThunks';
import { runStep } from './signInThunks';

export const isBrowserReturn = (path: string): boolean => path.startsWith(`${BROWSER_RETURN_PATH}?`);

const failWith = (message: string) => (): never => {
  throw new ApiError({ kind: 'internal', message });
};

export const continueInBrowser = (): DeviceThunk => async (dispatch) => {
  await dispatch(
    runStep('browser', async (client) => {
      const verifier = randomUUID() + randomUUID();
      const { url } = await client.startBrowserSignIn({
        body: { verifierHash: await sha256(verifier), returnTo: returnAddress },
      });
      await dispatch(savePendingStep({ verifier })).catch(
        failWith('This device’s secure storage refused to save the sign-in. Try again, or use an API key.'),
      );
      const path = await openLoginPage(url).catch(
        failWith('No browser could be opened. Use an API key instead.'),
      );
      if (path) await dispatch(finishInBrowser(path));
    }),
  );
};

/** Any app or page can open this link, so it acts only while signed out, and only with this device's verifier. */
export const finishInBrowser =
  (path: string): DeviceThunk =>
  async (dispatch, getState) => {
    if (!isBrowserReturn(path) || getState().session.status !== 'signedOut') return;
    const query = new URL(path, 'https://localhost').searchParams;
    const ticket = query.get('ticket');
    if (!ticket) {
      dispatch(
        noticeChanged(query.get('error') === 'denied' ? notices.browserDenied : notices.browserFailed),
      );
      return;
    }
    await dispatch(
      runStep('ticket', async (client) => {
        const { value: pending } = await pendingSignIn.read();
        if (
          !pending ||
          pending.backendUrl !== getState().session.backendUrl ||
          !('verifier' in pending.step)
        ) {
          dispatch(noticeChanged(notices.begunElsewhere));
          return;
        }
        const session = await client.finishBrowserSignIn({
          body: { ticket, verifier: pending.step.verifier },
        });
        await dispatch(beginSession(issuedBy(pending.backendUrl, session)));
      }),
    );
  };
