import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { deleteSharedText } from '../services/share';
import { storedValue, type EarlierVersions } from '../services/storedValue';

const KEY_PREFIX = 'account.';

/** Release 0.1 stored these four under their bare names. */
const UNPREFIXED_NAMES = ['appList', 'appDetails', 'releases', 'recentCommands'];

/** The format of one value that belongs to an account. */
export interface StoredFormat<Data = unknown> {
  name: string;
  version: number;
  schema: z.ZodType<Data>;
  earlier?: EarlierVersions<Data>;
}

/** A slice of the account's store that the device keeps whole. Its `name` is the slice's. */
export type StoredSlice = StoredFormat;

/** Each value is stored with its owner, an account on a backend. Reading deletes a value that is damaged or another's. */
export function accountValue<Data>(
  owner: string,
  { name, version, schema, earlier = {} }: StoredFormat<Data>,
): { read(): Promise<Data | undefined>; write(data: Data): Promise<void> } {
  const owned = (data: z.ZodType<Data>): z.ZodType<{ owner: string; data: Data }> =>
    z.object({ owner: z.literal(owner), data });
  const earlierOwned = Object.entries(earlier).map(([number, data]) => [number, owned(data)]);
  const stored = storedValue(KEY_PREFIX + name, version, owned(schema), Object.fromEntries(earlierOwned));
  return {
    write: (data) => stored.write({ owner, data }),
    async read() {
      const found = await stored.read();
      if (!found) await stored.clear().catch(() => {});
      return found?.data;
    },
  };
}

export async function prefixOldKeys(): Promise<void> {
  for (const [name, text] of await AsyncStorage.multiGet(UNPREFIXED_NAMES)) {
    if (text === null) continue;
    await AsyncStorage.setItem(KEY_PREFIX + name, text);
    await AsyncStorage.removeItem(name);
  }
}

export async function clearAccountData(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) || UNPREFIXED_NAMES.includes(key));
  await Promise.all([deleteSharedText(), ...accountKeys.map((key) => AsyncStorage.removeItem(key))]);
}
