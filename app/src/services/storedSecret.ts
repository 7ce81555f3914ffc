import type * as z from 'zod';
import { deleteSecret, isDamage, readSecret, writeSecret } from './secureStore';

export type SecretReading<Value> =
  { value: Value; fault?: undefined } | { value?: undefined; fault?: 'damaged' | 'locked' };

export interface StoredSecret<Value> {
  /** Never rejects, and never deletes: what cannot be read now may be readable later. */
  read(): Promise<SecretReading<Value>>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value in the secure store. Its schema carries its version. */
export function storedSecret<Value>(key: string, schema: z.ZodType<Value>): StoredSecret<Value> {
  function parse(text: string | null): SecretReading<Value> {
    try {
      return text === null ? {} : { value: schema.parse(JSON.parse(text)) };
    } catch {
      return { fault: 'damaged' };
    }
  }
  return {
    read: () =>
      readSecret(key).then(parse, (error: unknown) => ({ fault: isDamage(error) ? 'damaged' : 'locked' })),
    write: (value) => writeSecret(key, JSON.stringify(value)),
    clear: () => deleteSecret(key),
  };
}
