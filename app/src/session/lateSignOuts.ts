import * as z from 'zod';
import { failureOf } from '../services/api/failure';
import type { SavedSession } from '../services/savedSession';
import { sha256 } from '../services/sha256';
import { storedSecret } from '../services/storedSecret';
import type { DeviceThunk } from './store';
import { noticeChanged } from './sessionSlice';

/** Keeps the value within the 2 kB that every secure store takes. */
const MAX_OWED = 8;

const Owed = z.object({ backendUrl: z.string(), tokenHash: z.string() });
type Owed = z.infer<typeof Owed>;

/** Sign-outs that their backends have not confirmed. A hash can end its session, and cannot use it. */
const stored = storedSecret('lateSignOuts', z.object({ version: z.literal(1), owed: z.array(Owed) }));

async function change(edit: (owed: Owed[]) => Owed[]): Promise<void> {
  const { value, fault } = await stored.read();
  if (fault === 'locked') throw new Error('The secure store is locked');
  const owed = edit(value?.owed ?? []).slice(-MAX_OWED);
  await (owed.length > 0 ? stored.write({ version: 1, owed }) : stored.clear());
}

/** A debt that stays is only paid twice. */
export const settleSignOut = (tokenHash: string): Promise<void> =>
  change((owed) => owed.filter((entry) => entry.tokenHash !== tokenHash)).catch(() => {});

/** Gives the hash that it is kept under. */
export async function oweSignOut({ backendUrl, token }: SavedSession): Promise<string> {
  const tokenHash = await sha256(token);
  await change((owed) => [...owed, { backendUrl, tokenHash }]);
  return tokenHash;
}

export const sendLateSignOuts = (): DeviceThunk => async (dispatch, getState, backends) => {
  const owed = (await stored.read()).value?.owed ?? [];
  for (const { backendUrl, tokenHash } of owed) {
    const failure = await backends
      .connect({ backendUrl })
      .signOutLate({ body: { tokenHash } })
      .then(() => undefined, failureOf);
    if (failure) continue;
    await settleSignOut(tokenHash);
    const { session } = getState();
    if (session.notice?.cause === 'backend_not_told' && session.backendUrl === backendUrl) {
      dispatch(noticeChanged(undefined));
    }
  }
};
