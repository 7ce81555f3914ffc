import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

export interface StoredValue<Value> {
  /** Gives undefined when nothing is stored, or what is stored is damaged. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** For each earlier version, this holds a schema that reads what it stored and gives it in today's shape. */
export type EarlierVersions<Value> = Record<number, z.ZodType<Value>>;

/** One versioned JSON value in AsyncStorage. This storage is not encrypted, so the value is never a secret. */
export function storedValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value>,
  earlier: EarlierVersions<Value> = {},
): StoredValue<Value> {
  const schemas = { ...earlier, [version]: schema };
  const write = (value: Value): Promise<void> =>
    AsyncStorage.setItem(key, JSON.stringify({ version, value }));
  return {
    async read() {
      try {
        const stored = JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
        const value = schemas[stored.version]?.parse(stored.value);
        // A migration may have taken out something that must not stay on the device.
        if (value !== undefined && stored.version !== version) await write(value).catch(() => {});
        return value;
      } catch {
        return undefined;
      }
    },
    write,
    clear: () => AsyncStorage.removeItem(key),
  };
}
