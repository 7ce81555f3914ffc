import { backendAddress } from '@heroku-management/contract';
import Constants from 'expo-constants';
import { storedValue } from './storedValue';

export const canChangeBackend: boolean = true;

export const BackendAddress = backendAddress({ development: __DEV__ });

const chosen = storedValue('backendAddress', 1, BackendAddress);

/** Gives an empty string in a build that has no usable address. The user then enters one at sign-in. */
export async function readBackendUrl(): Promise<string> {
  return (
    (await chosen.read()) ?? BackendAddress.safeParse(Constants.expoConfig?.extra?.backendUrl).data ?? ''
  );
}

export const rememberBackendUrl = (backendUrl: string): Promise<void> => chosen.write(backendUrl);
