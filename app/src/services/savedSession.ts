import { Session } from '@heroku-management/contract';
import * as z from 'zod';
import { storedSecret, succeeds, type SecretReading } from './storedSecret';
import { storedValue } from './storedValue';

/** The token is stored with the address of the backend that issued it, and goes to no other. */
export const SavedSession = Session.extend({
  version: z.literal(1),
  backendUrl: z.string(),
  createdAt: z.string(),
});
export type SavedSession = z.infer<typeof SavedSession>;

export const issuedBy = (backendUrl: string, session: Session): SavedSession => ({
  ...session,
  version: 1,
  backendUrl,
  createdAt: new Date().toISOString(),
});

/** Names an account on a backend, as the owner of what the device stores for it. */
export const ownerOf = ({
  accountEmail,
  backendUrl,
}: Pick<SavedSession, 'accountEmail' | 'backendUrl'>): string =>
  `${accountEmail.toLowerCase()} ${backendUrl}`;

const stored = storedSecret('session', SavedSession);
/** This is set when the secure store would not delete a session, which must then never be restored. */
const disowned = storedValue('sessionDisowned', 1, z.literal(true));

export async function readSavedSession(): Promise<SecretReading<SavedSession>> {
  const [reading, isDisowned] = await Promise.all([stored.read(), disowned.read()]);
  if (!isDisowned) return reading;
  await forgetSavedSession();
  return {};
}

/** Says whether it was saved. If not, no earlier session is left to come back in its place. */
export async function saveSession(session: SavedSession): Promise<boolean> {
  try {
    await stored.write(session);
    if (await disowned.read()) await disowned.clear();
    return true;
  } catch {
    await forgetSavedSession();
    return false;
  }
}

/** Says whether it is gone from the secure store. */
export async function forgetSavedSession(): Promise<boolean> {
  const isGone = await succeeds(stored.clear());
  await (isGone ? disowned.clear() : disowned.write(true)).catch(() => {});
  return isGone;
}
