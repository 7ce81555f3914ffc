import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** These catch errors and tidy their stacks. The others collect addresses, console output or taps. */
const KEPT_INTEGRATIONS = new Set(['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe', 'RewriteFrames']);

const OWN_BUNDLE = /(main\.jsbundle|index\.android\.bundle|-[0-9a-f]{32}\.js)$/;

/**
 * Copies only the fields that may be sent. An error's message is left out, because it can quote a log line.
 * Stack frames outside the app are left out too, because Sentry can mistake a line of the message for one.
 */
function withoutUserText({
  event_id,
  timestamp,
  level,
  platform,
  release,
  exception,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type = '', mechanism, stacktrace }) => ({
    type: /^\w*Error$/.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(({ filename = '' }) => OWN_BUNDLE.test(filename))
        .map(({ filename, function: name, lineno, colno }) => ({ filename, function: name, lineno, colno })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    tags: { os: Platform.OS },
    exception: { values },
  };
}

/** `isAllowed` is asked for each report. Returns a function that reports an error that the app caught. */
export function startSentry(dsn: string, isAllowed: () => boolean): (error: unknown) => void {
  init({
    dsn,
    release: `heroku-management@${Constants.expoConfig?.version}`,
    // The native SDK sends its own reports, which would pass neither the filter nor the opt-out.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => KEPT_INTEGRATIONS.has(name)),
    beforeSend: (event) => (isAllowed() ? withoutUserText(event) : null),
  });
  return (error) => void captureException(error);
}
