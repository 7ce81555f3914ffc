import type * as z from 'zod';
import { deleteSecret, isDamage, readSecret, writeSecret } from './secureStore';

export type SecretReading<Value> =
  { value: Value; fault?: undefined } | { value?: undefined; fault?: 'damaged' | 'locked' };

export interface StoredSecret<Value> {
  /** Never rejects, and never deletes, because what cannot be read now may be readable later. */
  read(): Promise<SecretReading<Value>>;
  write(value: Value): Promise<void>;
  /** Deletes the value if `edit` gives undefined. */
  update(edit: (value: Value | undefined) => Value | undefined): Promise<void>;
  clear(): Promise<void>;
}

/** One JSON value in the secure store. Its schema carries its version. Calls take effect in the order they are made. */
export function storedSecret<Value>(key: string, schema: z.ZodType<Value>): StoredSecret<Value> {
  let lastCall: Promise<unknown> = Promise.resolve();
  const inOrder = <Result>(call: () => Promise<Result>): Promise<Result> =>
    (lastCall = lastCall.then(call, call));

  function parse(text: string | null): SecretReading<Value> {
    try {
      return text === null ? {} : { value: schema.parse(JSON.parse(text)) };
    } catch {
      return { fault: 'damaged' };
    }
  }
  const read = (): Promise<SecretReading<Value>> =>
    readSecret(key).then(parse, (error: unknown) => ({ fault: isDamage(error) ? 'damaged' : 'locked' }));
  const write = (value?: Value): Promise<void> =>
    value === undefined ? deleteSecret(key) : writeSecret(key, JSON.stringify(value));

  return {
    read: () => inOrder(read),
    write: (value) => inOrder(() => write(value)),
    clear: () => inOrder(() => write()),
    update: (edit) =>
      inOrder(async () => {
        const { value, fault } = await read();
        if (fault === 'locked') throw new Error('The secure store is locked');
        await write(edit(value));
      }),
  };
}

/** Says whether a change to storage was made. */
export const succeeds = (change: Promise<unknown>): Promise<boolean> =>
  change.then(
    () => true,
    () => false,
  );
