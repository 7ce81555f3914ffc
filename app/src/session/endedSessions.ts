import * as z from 'zod';
import { failureOf } from '../services/api/failure';
import { ownerOf, readSavedSession, type SavedSession } from '../services/savedSession';
import { sha256 } from '../services/sha256';
import { storedSecret, succeeds } from '../services/storedSecret';
import { noticeChanged } from './sessionSlice';
import type { DeviceThunk } from './store';

/** Keeps each list within the 2 kB that every secure store takes. */
const MAX_ENTRIES = 8;

/** A stored list of calls that this device still owes to a backend. Each change says whether it was stored. */
function owedCalls<Entry>(
  key: string,
  entry: z.ZodType<Entry>,
): { read(): Promise<Entry[]> } & Record<'add' | 'remove', (entry: Entry) => Promise<boolean>> {
  const stored = storedSecret(key, z.object({ version: z.literal(1), owed: z.array(entry) }));
  const change = (edit: (owed: Entry[]) => Entry[]): Promise<boolean> =>
    succeeds(
      stored.update((value) => {
        const owed = edit(value?.owed ?? []).slice(-MAX_ENTRIES);
        return owed.length > 0 ? { version: 1, owed } : undefined;
      }),
    );
  const textOf = (each: Entry): string => JSON.stringify(entry.parse(each));
  return {
    read: async () => (await stored.read()).value?.owed ?? [],
    add: (added) => change((owed) => [...owed, added]),
    // If an entry is not removed, its call is sent again, which is harmless.
    remove: (removed) => change((owed) => owed.filter((each) => textOf(each) !== textOf(removed))),
  };
}

/** Sign-outs that their backends have not confirmed. A token's hash can end its session, and cannot use it. */
const lateSignOuts = owedCalls('lateSignOuts', z.object({ backendUrl: z.string(), tokenHash: z.string() }));

/** Cancels that their backends have not confirmed. A code may have made a session from the challenge. */
const lateCancels = owedCalls('lateCancels', z.object({ backendUrl: z.string(), challenge: z.string() }));

/**
 * Authorizations that may still be on Heroku, since a backend whose store was wiped has forgotten them.
 * The owner is hashed so that no email stays on a device that has signed out.
 */
const orphans = owedCalls('orphans', z.object({ ownerHash: z.string(), authorizationId: z.string() }));

async function changeOrphans(change: 'add' | 'remove', session: SavedSession): Promise<void> {
  const { authorizationId } = session;
  if (authorizationId) await orphans[change]({ ownerHash: await sha256(ownerOf(session)), authorizationId });
}

/** Has the session's authorization revoked when its account next signs in on this device. */
export const revokeAtNextSignIn = (session: SavedSession): Promise<void> => changeOrphans('add', session);

export const revokeOrphans =
  (session: SavedSession): DeviceThunk =>
  async (_dispatch, _getState, backends) => {
    for (const orphan of await orphans.read()) {
      if (orphan.ownerHash !== (await sha256(ownerOf(session)))) continue;
      const body = { authorizationId: orphan.authorizationId };
      if (await succeeds(backends.connect(session).revokeOrphan({ body }))) await orphans.remove(orphan);
    }
  };

/** Ends a session on its backend, and says when the backend learns of it. */
export const endOnBackend =
  (session: SavedSession): DeviceThunk<Promise<'now' | 'later' | 'never'>> =>
  async (_dispatch, _getState, backends) => {
    const answer = backends
      .connect(session)
      .signOut()
      .then(() => undefined, failureOf);
    // Both entries are stored before the answer comes, since the app may be closed first.
    const late = { backendUrl: session.backendUrl, tokenHash: await sha256(session.token) };
    const [isStored] = await Promise.all([lateSignOuts.add(late), revokeAtNextSignIn(session)]);

    const failure = await answer;
    if (failure && failure.kind !== 'session_expired') return isStored ? 'later' : 'never';
    if (!failure) await changeOrphans('remove', session);
    await lateSignOuts.remove(late);
    return 'now';
  };

const sendCancel =
  (backendUrl: string, challenge: string): DeviceThunk<Promise<boolean>> =>
  (_dispatch, _getState, backends) =>
    succeeds(backends.connect({ backendUrl }).cancelChallenge({ body: { challenge } }));

/** Has the backend erase the password that waits for a code, and end the session if a code has made one. */
export const cancelOnBackend =
  (backendUrl: string, challenge: string): DeviceThunk =>
  async (dispatch) => {
    // Tabs share a challenge, so a saved session may be the one that another tab made from it.
    if ((await readSavedSession()).value) return;
    // The entry is stored before the answer comes, since the app may be closed first.
    const late = { backendUrl, challenge };
    const [isSent] = await Promise.all([dispatch(sendCancel(backendUrl, challenge)), lateCancels.add(late)]);
    if (isSent) await lateCancels.remove(late);
  };

export const sendLateSignOuts = (): DeviceThunk => async (dispatch, getState, backends) => {
  for (const late of await lateCancels.read()) {
    if (await dispatch(sendCancel(late.backendUrl, late.challenge))) await lateCancels.remove(late);
  }
  for (const late of await lateSignOuts.read()) {
    const { backendUrl, tokenHash } = late;
    if (!(await succeeds(backends.connect({ backendUrl }).signOutLate({ body: { tokenHash } })))) continue;
    await lateSignOuts.remove(late);
    const { session } = getState();
    if (session.notice?.cause === 'backend_not_told' && session.backendUrl === backendUrl) {
      dispatch(noticeChanged(undefined));
    }
  }
};
