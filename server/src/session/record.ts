import { hash } from 'node:crypto';
import * as z from 'zod';
import { Grant } from '../heroku/auth/authorizations.ts';
import { SealedRecord, type RecordKind } from '../store/sealed.ts';
import type { Store } from '../store/store.ts';

const StoredSession = Grant.extend({
  /** Once this is set, no request is let in. The record stays because stopping its consoles may need a refresh. */
  signedOutAt: z.number().optional(),
});
export type StoredSession = z.infer<typeof StoredSession>;
export type SessionRecord = SealedRecord<StoredSession>;

const sessionKind: RecordKind<StoredSession> = { name: 'session', schema: StoredSession };

export const sha256 = (text: string): string => hash('sha256', text);

/** The record is sealed under the token's hash, so a device that has forgotten the token can still end it. */
export const sessionRecord = (store: Store, tokenHash: string): SessionRecord =>
  new SealedRecord(store, sessionKind, tokenHash);
