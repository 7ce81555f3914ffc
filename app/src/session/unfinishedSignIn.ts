import * as z from 'zod';
import { storedSecret } from '../services/storedSecret';
import { SIGN_IN_METHODS } from './sessionSlice';
import type { DeviceThunk } from './store';

// Signing in often takes a trip to another app or page, during which the system may close this app.
// These two records let the sign-in go on after that.

/** A session that ended although its user did not sign out, with the screen to go back to. */
export const interruptedSession = storedSecret(
  'interruptedSession',
  z.object({
    version: z.literal(1),
    reason: z.enum(['sessionExpired', 'lockNotPassed']),
    backendUrl: z.string(),
    accountEmail: z.string(),
    method: z.enum(SIGN_IN_METHODS),
    path: z.string(),
  }),
);

const Step = z.union([
  z.object({ challenge: z.string(), email: z.string() }),
  z.object({ verifier: z.string() }),
]);

/** A sign-in that waits for a code, or for Heroku's login page. */
export const pendingSignIn = storedSecret(
  'pendingSignIn',
  z.object({
    version: z.literal(1),
    backendUrl: z.string(),
    startedAt: z.number(),
    /** The screen to open afterwards, and whose it is if a session expired on it. */
    path: z.string(),
    owner: z.string().optional(),
    step: Step,
  }),
);

export const savePendingStep =
  (step: z.infer<typeof Step>): DeviceThunk =>
  (_, getState) => {
    const { session, place } = getState();
    const { backendUrl, owner } = session;
    return pendingSignIn.write({
      version: 1,
      backendUrl,
      startedAt: Date.now(),
      path: place.path,
      owner,
      step,
    });
  };

/** A failure is ignored, because the backend refuses the step within minutes. */
export const forgetPendingStep = (): Promise<void> => pendingSignIn.clear().catch(() => {});
