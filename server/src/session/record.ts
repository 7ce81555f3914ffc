import { hash } from 'node:crypto';
import * as z from 'zod';
import { Grant } from '../heroku/auth/authorizations.ts';
import { SealedRecord, type RecordKind } from '../store/sealed.ts';
import type { Store } from '../store/store.ts';

const StoredSession = Grant.extend({
  /** Lets no request in, while consoles are stopped and the grant is revoked, which may take a refresh. */
  signedOutAt: z.number().optional(),
});
export type StoredSession = z.infer<typeof StoredSession>;
export type SessionRecord = SealedRecord<StoredSession>;

const sessionKind: RecordKind<StoredSession> = { name: 'session', schema: StoredSession };

export const sha256 = (text: string): string => hash('sha256', text);

/** Sealed under the token's hash, so that a device that has forgotten the token can still end the session. */
export const sessionRecord = (store: Store, tokenHash: string): SessionRecord =>
  new SealedRecord(store, sessionKind, tokenHash);
