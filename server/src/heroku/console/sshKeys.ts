import * as z from 'zod';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';

const COMMENT_PREFIX = 'heroku-management-temporary-';

/** No console waits this long for its dyno, so no backend can still need an older key. */
const ABANDONED_MS = 15 * 60_000;

const WireKey = z.object({ id: z.string(), public_key: z.string(), created_at: z.string().catch('') });

export const keyComment = (consoleId: string): string => COMMENT_PREFIX + consoleId;

export function addKey(heroku: HerokuClient, publicKey: string): Promise<void> {
  return heroku.perform({ method: 'POST', path: '/account/keys', body: { public_key: publicKey } });
}

/**
 * Removes one console's key, and any that an earlier console left behind. Keys are found by their comment,
 * which also works when the answer to adding one was lost.
 */
export async function removeTemporaryKeys(heroku: HerokuClient, consoleId: string): Promise<void> {
  for (const { id, public_key, created_at } of await heroku.list('/account/keys', WireKey)) {
    const comment = public_key.trim().split(' ')[2] ?? '';
    const isAbandoned =
      comment.startsWith(COMMENT_PREFIX) && Date.now() - Date.parse(created_at) > ABANDONED_MS;
    if (comment !== keyComment(consoleId) && !isAbandoned) continue;
    await heroku
      .perform({ method: 'DELETE', path: herokuPath`/account/keys/${id}` })
      .catch((error: unknown) => {
        if (!(error instanceof HerokuRefusal && error.status === 404)) throw error;
      });
  }
}
