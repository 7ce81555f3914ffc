import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

export interface StoredValue<Value> {
  /** Undefined when nothing is stored, or what is stored is damaged. */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** One versioned JSON value in AsyncStorage. Never a secret: this storage is not encrypted. */
export function storedValue<Value>(
  key: string,
  version: number,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelope = z.object({ version: z.literal(version), value: schema });
  return {
    async read() {
      try {
        const text = await AsyncStorage.getItem(key);
        return text === null ? undefined : (envelope.parse(JSON.parse(text)) as { value: Value }).value;
      } catch {
        return undefined;
      }
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    clear: () => AsyncStorage.removeItem(key),
  };
}
