import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type * as z from 'zod';
import type { Store } from './store.ts';

const FORMAT = 'v1';
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

function derive(secret: string, label: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, 'heroku-management', label, 32));
}

export interface RecordKind<T> {
  name: string;
  schema: z.ZodType<T>;
}

/**
 * A record that only the holder of a secret can find or read. Its place in the store and its key are both
 * derived from the secret, which is never stored. A record that does not open counts as absent.
 */
export class SealedRecord<T> {
  /** The record's key in the store. The secret cannot be worked out from it. */
  readonly id: string;
  readonly #key: Buffer;
  readonly #store: Store;
  readonly #schema: z.ZodType<T>;

  constructor(store: Store, kind: RecordKind<T>, secret: string) {
    this.id = `${kind.name}:${derive(secret, `${kind.name} id`).toString('base64url')}`;
    this.#key = derive(secret, `${kind.name} key`);
    this.#store = store;
    this.#schema = kind.schema;
  }

  add(value: T, ttlMs: number): Promise<boolean> {
    return this.#store.add(this.id, this.#seal(value), ttlMs);
  }

  async get(): Promise<T | undefined> {
    return this.#open(await this.#store.get(this.id));
  }

  async renew(ttlMs: number): Promise<T | undefined> {
    return this.#open(await this.#store.renew(this.id, ttlMs));
  }

  async take(): Promise<T | undefined> {
    return this.#open(await this.#store.take(this.id));
  }

  /** Changes the record without undoing another's change, or bringing back one that was deleted. */
  async update(change: (current: T) => T): Promise<T | undefined> {
    for (;;) {
      const sealed = await this.#store.get(this.id);
      const current = this.#open(sealed);
      if (current === undefined) return undefined;
      const next = change(current);
      if (await this.#store.replace(this.id, sealed!, this.#seal(next))) return next;
    }
  }

  /** Like `update`, but creates the record where there is none, and makes it expire `ttlMs` from now. */
  async upsert(change: (current: T | undefined) => T, ttlMs: number): Promise<T> {
    for (;;) {
      const sealed = await this.#store.renew(this.id, ttlMs);
      const next = change(this.#open(sealed));
      const isSaved =
        sealed === undefined ? this.add(next, ttlMs) : this.#store.replace(this.id, sealed, this.#seal(next));
      if (await isSaved) return next;
    }
  }

  #seal(value: T): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.#key, nonce);
    const parts = [nonce, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
    return `${FORMAT}.${Buffer.concat(parts).toString('base64url')}`;
  }

  #open(sealed: string | undefined): T | undefined {
    if (!sealed?.startsWith(`${FORMAT}.`)) return undefined;
    const bytes = Buffer.from(sealed.slice(FORMAT.length + 1), 'base64url');
    try {
      const nonce = bytes.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(CIPHER, this.#key, nonce, { authTagLength: TAG_BYTES });
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const text = Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
      return this.#schema.parse(JSON.parse(text.toString()));
    } catch {
      return undefined;
    }
  }
}
