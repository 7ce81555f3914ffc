import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options);
export const writeSecret = (key: string, secret: string): Promise<void> =>
  SecureStore.setItemAsync(key, secret, options);
export const deleteSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options);

/**
 * Whether a failed read will fail for ever, in the words of Android's and iOS's errors. Any other failure may
 * pass, as iOS's "User interaction is not allowed" does once the device is unlocked.
 */
export const isDamage = (error: unknown): boolean => /Could not decrypt|Unable to decode/.test(String(error));

/** Why this device can keep no secret. A phone always can. */
export const secureStoreObstacle: string | undefined = undefined;
