import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Heroku Management',
  slug: 'heroku-management',
  version,
  scheme: 'heroku-management',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true, requireFullScreen: false },
  web: { output: 'single' },
  extra: { backendUrl: process.env.BACKEND_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
