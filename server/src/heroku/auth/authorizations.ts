import { randomBytes } from 'node:crypto';
import type { ErrorKind, PasswordCredentials } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError, errorDetail } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { HerokuClient, herokuPath } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import type { HerokuTransport } from '../transport.ts';

/** How long Heroku keeps the token of a sign-in by password. */
export const AUTHORIZATION_MS = 30 * 24 * 60 * 60_000;

export const Account = z.object({ id: z.string(), email: z.string() });
export type Account = z.infer<typeof Account>;

/** What lets the backend act for an account. */
export const Grant = z.object({
  account: Account,
  accessToken: z.string(),
  expiresAt: z.string().nullable(),
  /** This is set only where the backend made the authorization, and so may revoke it. */
  authorizationId: z.string().optional(),
  /** Only the browser flow gives this, because its access tokens last eight hours. */
  refreshToken: z.string().optional(),
});
export type Grant = z.infer<typeof Grant>;

export type Tokens = Pick<Grant, 'accessToken' | 'refreshToken' | 'authorizationId'>;

const WireAuthorization = z
  .object({
    id: z.string(),
    user: Account,
    access_token: z.object({ token: z.string(), expires_in: z.number().nullish() }),
  })
  .transform(({ id, user, access_token: { token, expires_in } }): Grant => ({
    account: user,
    accessToken: token,
    expiresAt: expires_in ? new Date(Date.now() + expires_in * 1000).toISOString() : null,
    authorizationId: id,
  }));

const signInKinds = new Map<string, ErrorKind>([
  ['unauthorized', 'wrong_credentials'],
  ['suspended', 'account_locked'],
  ['vaas_enrolled', 'browser_required'],
  ['mfa_required', 'browser_required'],
  ['device_trust_required', 'browser_required'],
]);

/** Heroku publishes no id for a password that it refuses because of single sign-on. */
const MENTIONS_SSO = /(?<![a-z])sso(?![a-z])|single sign.on|federated|identity provider/i;

export const USE_GLOBAL_KEY =
  'Sign in with a key of global scope, such as one from “heroku authorizations:create”.';

export function failSignIn(error: unknown): never {
  const kind = error instanceof HerokuRefusal && signInKinds.get(error.id);
  throw kind ? new ApiError(kind, error.message) : error;
}

export function clientFor(transport: HerokuTransport, authorization?: string): HerokuClient {
  return new HerokuClient(transport, { authorization: () => authorization });
}

/** Names one authorization in Heroku's Dashboard, and differs from every other's description. */
export const newDescription = (): string => `Heroku Management ${randomBytes(6).toString('hex')}`;

/**
 * Heroku has no challenge of its own: a code is sent with the whole request again. A wrong code also gives
 * 'code needed'.
 */
export async function authorizePassword(
  { transport, config }: Services,
  { email, password }: PasswordCredentials,
  description: string,
  code?: string,
): Promise<Grant | 'code needed'> {
  try {
    return await clientFor(
      transport,
      `Basic ${Buffer.from(`${email}:${password}`).toString('base64')}`,
    ).request(
      {
        method: 'POST',
        path: '/oauth/authorizations',
        headers: code === undefined ? {} : { 'heroku-two-factor-code': code },
        body: { scope: ['global'], description, expires_in: AUTHORIZATION_MS / 1000 },
        harmless: true,
      },
      WireAuthorization,
    );
  } catch (error) {
    if (!(error instanceof HerokuRefusal)) throw error;
    if (error.id === 'two_factor' || error.id === 'invalid_two_factor_code') return 'code needed';
    if (error.id === 'password_expired') {
      const resetUrl = `${config.herokuIdUrl}/account/password/reset`;
      throw new ApiError('account_locked', error.message, { resetUrl });
    }
    if (MENTIONS_SSO.test(`${error.id} ${error.message}`))
      throw new ApiError('browser_required', error.message);
    // Heroku's own client takes any other 412 for the challenge.
    if (error.status === 412 && !signInKinds.has(error.id)) return 'code needed';
    failSignIn(error);
  }
}

export async function authorizeKey(transport: HerokuTransport, apiKey: string): Promise<Grant> {
  if (/[^\x20-\x7e]/.test(apiKey)) {
    throw new ApiError('wrong_credentials', 'That key holds a character that no key has. Copy it again.');
  }
  const account = await clientFor(transport, `Bearer ${apiKey}`)
    .get('/account', Account)
    .catch((error: unknown) => {
      if (errorDetail(error).kind === 'forbidden') {
        throw new ApiError(
          'forbidden',
          `This key’s scope does not let it read the account. ${USE_GLOBAL_KEY}`,
        );
      }
      if (!(error instanceof HerokuRefusal && error.unauthorized)) failSignIn(error);
      throw new ApiError(
        'wrong_credentials',
        'Heroku does not know that API key. It may have expired or been revoked.',
      );
    });
  return { account, accessToken: apiKey, expiresAt: null };
}

/** Gives the ids of the account's authorizations that have one of these descriptions. */
export async function findAuthorizations(heroku: HerokuClient, descriptions: string[]): Promise<string[]> {
  const row = z.object({ id: z.string(), description: z.string().catch('') });
  const all = await heroku.list('/oauth/authorizations', row);
  return all.filter(({ description }) => descriptions.includes(description)).map(({ id }) => id);
}

/** Also succeeds where the authorization is already gone. */
export async function revoke(heroku: HerokuClient, authorizationId: string): Promise<void> {
  try {
    await heroku.perform({ method: 'DELETE', path: herokuPath`/oauth/authorizations/${authorizationId}` });
  } catch (error) {
    if (errorDetail(error).kind !== 'not_found') throw error;
  }
}
