import * as z from 'zod';
import { storedSecret } from '../services/storedSecret';
import type { DeviceThunk } from './store';

const Step = z.union([
  z.object({ challenge: z.string(), email: z.string() }),
  z.object({ verifier: z.string() }),
]);

/** A sign-in that waits for another app or page, during which the system may end this one. */
export const pendingSignIn = storedSecret(
  'pendingSignIn',
  z.object({
    version: z.literal(1),
    backendUrl: z.string(),
    startedAt: z.number(),
    /** The screen to go back to, and whose it is if a session expired on it. */
    path: z.string(),
    owner: z.string().optional(),
    step: Step,
  }),
);

export const keepPending =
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

/** One that stays behind is useless within minutes. */
export const dropPending = (): Promise<void> => pendingSignIn.clear().catch(() => {});
