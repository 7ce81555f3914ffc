import Constants from 'expo-constants';

/** The backend serves the web app, except under Expo's dev server. */
export const configuredBackendUrl: string =
  (__DEV__ && Constants.expoConfig?.extra?.backendUrl) || location.origin;
