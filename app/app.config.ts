import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { palettes } from './src/theme/palette.ts';
import { withReleaseBuilds } from './withReleaseBuilds.ts';

/** Stores want an identifier of your own, and a higher build number for each upload. */
const APP_ID = process.env.APP_ID || 'app.herokumanagement.mobile';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

const faceIDPermission = 'Face ID unlocks Heroku Management.';

const config: ExpoConfig = {
  name: 'Heroku Management',
  slug: 'heroku-management',
  version,
  scheme: 'heroku-management',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    requireFullScreen: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDisplayName: 'Heroku Mgmt',
      NSLocalNetworkUsageDescription: 'Heroku Management reaches your backend when it is on this network.',
      // Debug and release share this file, and only a debug build talks plain HTTP, to the dev server.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.DEV_BUILD === '1',
      },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
    allowBackup: false,
    // react-native-keyboard-controller expects this mode.
    softwareKeyboardLayoutMode: 'resize',
    // The template and the libraries ask for these, and the app uses none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single' },
  // Code that two lazy screens share would otherwise be part of the first load.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    // Its rules also keep the token and the cache out of a transfer between phones, which allowBackup does not stop.
    ['expo-secure-store', { faceIDPermission }],
    ['expo-local-authentication', { faceIDPermission }],
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash.png', backgroundColor: palettes.dark.page },
      },
    ],
  ],
  extra: { backendUrl: process.env.BACKEND_URL },
};

export default withReleaseBuilds(config);
