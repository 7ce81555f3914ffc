import { describeFailure, type Failure, type FailureKind } from '../services/api/failure';

/** The one message on the sign-in card. */
export interface Notice {
  tone: 'neutral' | 'caution' | 'danger';
  title?: string | undefined;
  message: string;
  cause?: FailureKind | 'store_locked' | 'backend_not_told';
  clearsWhenBackendAnswers?: boolean;
  /** The page that resets an expired password. */
  resetUrl?: string;
}

export const notices = {
  sessionExpired: {
    tone: 'caution',
    title: 'Session expired',
    message: 'Sign in again to go back to where you were.',
  },
  lockNotPassed: {
    tone: 'neutral',
    title: 'Signed out',
    message: 'Sign in again to go back to where you were.',
  },
  stepExpired: { tone: 'caution', message: 'That sign-in has expired. Start again.' },
  codesUsedUp: { tone: 'danger', message: 'Too many wrong codes. Start again.' },
  browserDenied: {
    tone: 'caution',
    message: 'Sign-in was cancelled on Heroku’s page. Try again and allow access, or use an API key.',
  },
  begunElsewhere: { tone: 'caution', message: 'That sign-in did not begin here. Start again.' },
  browserFailed: { tone: 'danger', message: 'Heroku could not finish that sign-in. Try again.' },
  noNetwork: {
    tone: 'danger',
    title: 'No network',
    message: 'This device is offline. Connect it, and try again.',
  },
  addressNotSaved: { tone: 'caution', message: 'This device could not save that address.' },
  storeDamaged: { tone: 'caution', message: 'The saved session could not be read. Sign in again.' },
  storeLocked: {
    tone: 'caution',
    title: 'Secure storage is locked',
    message: 'Your session is kept. Unlock the device and try again.',
    cause: 'store_locked',
  },
  notErased: {
    tone: 'caution',
    title: 'Signed out, but not all was erased',
    message: 'This device’s storage refused to delete your data. The session will not be used again.',
  },
  backendNotTold: {
    tone: 'neutral',
    title: 'Signed out on this device',
    message: 'The session ends on the backend as soon as this app can reach it.',
    cause: 'backend_not_told',
  },
  backendNeverTold: {
    tone: 'caution',
    title: 'Signed out on this device',
    message: 'The backend could not be told, and keeps the session until it has been idle for 30 days.',
  },
} satisfies Record<string, Notice>;

const titles: Partial<Record<FailureKind, string>> = {
  account_locked: 'Account locked',
  browser_required: 'Heroku needs its own login page',
  forbidden: 'Sign-in not allowed',
  platform_unavailable: 'Sign-in is unavailable',
};

/** Prefers the backend's own words, because the app's fixed words for a failure are about Heroku apps. */
export function noticeFor(failure: Failure): Notice {
  const { kind, message, hint, resetUrl } = failure;
  if (resetUrl) {
    const wayOn = 'Reset it on Heroku’s page, and sign in with the new one.';
    return { tone: 'caution', title: 'Your password has expired', message: wayOn, cause: kind, resetUrl };
  }
  if (kind === 'unreachable') {
    const words = describeFailure({ ...failure, hint: hint ?? 'Check that it is running.' });
    return { tone: 'danger', message: words, cause: kind, clearsWhenBackendAnswers: true };
  }
  const title = kind === 'rate_limited' && message ? describeFailure(failure) : titles[kind];
  return { tone: 'danger', title, message: message || describeFailure(failure), cause: kind };
}

/** Some notices depend on what is known only later: that the network is gone, or that the browser is on offer. */
export function inContext(
  notice: Notice,
  { offline, hasBrowser }: { offline: boolean; hasBrowser: boolean },
): Notice {
  if (notice.cause === 'unreachable' && offline) return notices.noNetwork;
  if (notice.cause !== 'browser_required') return notice;
  const wayOn = hasBrowser
    ? 'Continue in the browser instead.'
    : 'This backend is not set up for that, so use an API key.';
  return {
    ...notice,
    tone: 'neutral',
    message: `This account’s second factor or SSO works only there. ${wayOn}`,
  };
}
