import Constants from 'expo-constants';

/** Empty in a build that was given no address: the user then enters one at sign-in. */
export const configuredBackendUrl: string = Constants.expoConfig?.extra?.backendUrl ?? '';
