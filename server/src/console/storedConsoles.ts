// What the store keeps of a device's consoles, so that a backend which has restarted can stop their dynos and say
// what happened. It holds no command and no output.
import { ConsoleSession, LONGEST_CONSOLE_SECONDS } from '@heroku-management/contract';
import * as z from 'zod';
import type { ActiveSession } from '../session/sessions.ts';
import { DynoFacts } from './DynoControl.ts';

const StoredConsole = z.object({
  identity: ConsoleSession.pick({
    id: true,
    appId: true,
    appName: true,
    cols: true,
    rows: true,
    startedAt: true,
  }),
  facts: DynoFacts,
  result: z
    .object({ endedAt: z.string(), message: z.string(), failed: z.boolean(), exitStatus: z.int().optional() })
    .optional(),
});
export type StoredConsole = z.infer<typeof StoredConsole>;

const kind = { name: 'consoles', schema: z.array(StoredConsole) };

/** A console may run for a day, and its result is then kept for another. */
const LIFETIME_MS = 2 * LONGEST_CONSOLE_SECONDS * 1000;

export async function readStoredConsoles(session: ActiveSession): Promise<StoredConsole[]> {
  return (await session.sealedRecord(kind).get()) ?? [];
}

/** Replaces the console with that id, or removes it when there is no `stored`. */
export async function storeConsole(
  session: ActiveSession,
  id: string,
  stored?: StoredConsole,
): Promise<void> {
  // Parsing drops every field that the schema does not list, such as the command.
  const kept = stored ? [StoredConsole.parse(stored)] : [];
  await session
    .sealedRecord(kind)
    .upsert((all = []) => [...all.filter(({ identity }) => identity.id !== id), ...kept], LIFETIME_MS);
}
