import * as SecureStore from 'expo-secure-store';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key, options);
export const writeSecret = (key: string, secret: string): Promise<void> =>
  SecureStore.setItemAsync(key, secret, options);
export const deleteSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options);
