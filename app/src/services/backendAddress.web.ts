import { backendAddress } from '@heroku-management/contract';
import Constants from 'expo-constants';

/** The page's content security policy lets it reach its own backend only. */
export const canChangeBackend: boolean = false;

export const BackendAddress = backendAddress({ development: __DEV__ });

/** The backend serves the web app, except under Expo's dev server. */
export const readBackendUrl = async (): Promise<string> =>
  (__DEV__ && Constants.expoConfig?.extra?.backendUrl) || location.origin;

export async function rememberBackendUrl(_backendUrl: string): Promise<void> {}
