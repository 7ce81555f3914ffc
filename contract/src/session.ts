import * as z from 'zod';
import { unwrapped } from './pasted.ts';
import type { Route } from './route.ts';

export const MAX_CODE_TRIES = 5;

/** How long a sign-in may wait for its code, or for Heroku's login page. */
export const SIGN_IN_STEP_MS = 10 * 60_000;

/** Heroku sends the browser to this path on the backend. It is the OAuth client's registered callback. */
export const BROWSER_CALLBACK_PATH = '/session/browser/callback';
/** The backend then sends the browser to this path of the web app, or to the link, with `?ticket=` or `?error=`. */
export const BROWSER_RETURN_PATH = '/sign-in';
export const BROWSER_RETURN_LINK = `heroku-management:/${BROWSER_RETURN_PATH}`;

const Email = z
  .string()
  .max(320, { error: 'That email is too long', abort: true })
  .overwrite((text) =>
    unwrapped(text)
      .toLowerCase()
      .replace(/^mailto:/, ''),
  )
  .min(1, { error: 'Enter your email', abort: true })
  // In Basic authentication, a colon would move part of the email into the password.
  .regex(/^[^@:]+@[^@:]+$/, 'Enter an email address, such as name@example.com');

/** What stands before a key in the CLI's output, a header or an environment file. */
const KEY_LABEL = /^(?:Token:|(?:Authorization:)?Bearer|(?:export)?HEROKU_API_KEY=)/i;
const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Heroku changes the shape of its keys, so none is refused for it. */
const ApiKey = z
  .string()
  .max(4096, { error: 'That is too long to be an API key', abort: true })
  .overwrite((text) =>
    unwrapped(unwrapped(text).replace(KEY_LABEL, ''))
      .replace(/^hrku-/i, 'HRKU-')
      .replace(UUID, (uuid) => uuid.toLowerCase()),
  )
  .min(1, 'Enter your API key');

export const PasswordCredentials = z.strictObject({
  email: Email,
  password: z.string().min(1, 'Enter your password').max(1024, 'That password is too long'),
});
export type PasswordCredentials = z.infer<typeof PasswordCredentials>;

export const KeyCredentials = z.strictObject({ apiKey: ApiKey });
export type KeyCredentials = z.infer<typeof KeyCredentials>;

export const Credentials = z.union([PasswordCredentials, KeyCredentials]);
export type Credentials = z.infer<typeof Credentials>;

export const CODE_DIGITS = 6;

export const tidyCode = (text: string): string => unwrapped(text).replace(/^(\d{3})-(\d{3})$/, '$1$2');

/** Six digits, or a recovery code, whose form Heroku does not publish. */
export const Code = z
  .string()
  .max(128, { error: 'That is too long to be a code', abort: true })
  .overwrite(tidyCode)
  .regex(/^(?:\d{6}|[\x21-\x7e]{8,})$/, 'Enter all 6 digits, or a whole recovery code');

const Challenge = z.strictObject({ challenge: z.string().max(256) });

export const CodeAnswer = Challenge.extend({ code: Code });
export type CodeAnswer = z.infer<typeof CodeAnswer>;

const Sha256 = z.string().regex(/^[\da-f]{64}$/, 'Must be a SHA-256 hash in lower-case hex');

/** The verifier stays on the device that begins, and only that device can finish. */
export const BrowserStart = z.strictObject({ verifierHash: Sha256, returnTo: z.string().max(2048) });
export type BrowserStart = z.infer<typeof BrowserStart>;

export const LoginPage = z.object({ url: z.string().regex(/^https?:\/\//) });
export type LoginPage = z.infer<typeof LoginPage>;

export const BrowserFinish = z.strictObject({
  ticket: z.string().max(256),
  verifier: z.string().min(32).max(256),
});
export type BrowserFinish = z.infer<typeof BrowserFinish>;

/** A token's hash ends its session and does nothing else, so a device that signs out offline can keep it. */
export const LateSignOut = z.strictObject({ tokenHash: Sha256 });
export type LateSignOut = z.infer<typeof LateSignOut>;

export const Session = z.object({
  token: z.string(),
  accountEmail: z.string(),
  tokenKind: z.enum(['oauth', 'apiKey']),
  expiresAt: z.string().nullable(),
  /** The authorization that the backend made on Heroku. The device hands it to `revokeOrphan` after an expiry. */
  authorizationId: z.string().optional(),
});
export type Session = z.infer<typeof Session>;

export const SignedInDevice = z.object({
  /** Such as "Safari on iPhone". */
  name: z.string(),
  /** This can be up to a minute before the real last use. */
  lastUsedAt: z.string(),
  /** Whether this is the device that asks. */
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof SignedInDevice>;

export const TwoFactorChallenge = z.object({ twoFactorRequired: z.literal(true), challenge: z.string() });
export type TwoFactorChallenge = z.infer<typeof TwoFactorChallenge>;

export const Health = z.object({
  ok: z.boolean(),
  version: z.string(),
  browserSignIn: z.boolean(),
  /** Where the app sends crash reports, if anywhere. */
  sentryDsn: z.string().optional(),
});
export type Health = z.infer<typeof Health>;

export const sessionRoutes = {
  health: { method: 'GET', path: '/health', open: true, answer: Health },
  signIn: {
    method: 'POST',
    path: '/session',
    open: true,
    body: Credentials,
    answer: z.union([Session, TwoFactorChallenge]),
  },
  submitCode: { method: 'POST', path: '/session/2fa', open: true, body: CodeAnswer, answer: Session },
  cancelChallenge: { method: 'POST', path: '/session/2fa/cancel', open: true, body: Challenge },
  startBrowserSignIn: {
    method: 'POST',
    path: '/session/browser',
    open: true,
    body: BrowserStart,
    answer: LoginPage,
  },
  finishBrowserSignIn: {
    method: 'POST',
    path: '/session/browser/finish',
    open: true,
    body: BrowserFinish,
    answer: Session,
  },
  signOut: { method: 'DELETE', path: '/session' },
  signOutLate: { method: 'POST', path: '/session/end', open: true, body: LateSignOut },
  listDevices: { method: 'GET', path: '/session/devices', answer: z.array(SignedInDevice) },
  signOutOtherDevices: { method: 'DELETE', path: '/session/devices' },
  revokeOrphan: {
    method: 'POST',
    path: '/session/orphans',
    // Only an id is taken, because Heroku reads `~` in its place as the account's own API key.
    body: z.strictObject({ authorizationId: z.guid() }),
  },
} as const satisfies Record<string, Route>;
