import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { HerokuRefusal } from '../errors.ts';
import type { HerokuCall, HerokuTransport } from '../transport.ts';
import { Account, clientFor, failSignIn, revoke, type Grant } from './authorizations.ts';

const WireTokens = z.object({
  access_token: z.object({ token: z.string() }),
  refresh_token: z.object({ token: z.string() }).nullish(),
});
const WireFirstTokens = WireTokens.extend({ authorization: z.object({ id: z.string() }) });

export function loginPageUrl(idUrl: string, clientId: string, state: string): string {
  // Heroku does not say that any narrower scope covers consoles, logs and rollbacks.
  const query = new URLSearchParams({ client_id: clientId, response_type: 'code', scope: 'global', state });
  return `${idUrl}/oauth/authorize?${query}`;
}

/** The API's exchange, unlike id.heroku.com's, names the authorization, which sign-out needs to revoke it. */
const tokenCall = (secret: string, fields: object): HerokuCall => ({
  method: 'POST',
  path: '/oauth/tokens',
  body: { client: { secret }, ...fields },
  harmless: true,
});

/** A refusal that asking again cannot change. */
const isFinal = (error: unknown): boolean =>
  error instanceof HerokuRefusal && error.detail.kind !== 'rate_limited' && error.id !== 'suspended';

export async function authorizeCode(
  transport: HerokuTransport,
  secret: string,
  code: string,
): Promise<Grant> {
  const startedAt = Date.now();
  const tokens = await clientFor(transport)
    .request(tokenCall(secret, { grant: { type: 'authorization_code', code } }), WireFirstTokens)
    .catch((error: unknown) => {
      if (!isFinal(error)) failSignIn(error);
      throw new ApiError(
        'refused',
        'Heroku did not confirm this sign-in. Try again, and if it fails again, check HEROKU_OAUTH_SECRET on the backend.',
      );
    });

  const accessToken = tokens.access_token.token;
  const authorizationId = tokens.authorization.id;
  const heroku = clientFor(transport, `Bearer ${accessToken}`);
  const account = await heroku
    .withDeadline(Math.max(0, transport.deadlineMs - (Date.now() - startedAt)))
    .get('/account', Account)
    .catch((error: unknown) => {
      revoke(heroku, authorizationId).catch(() => {});
      failSignIn(error);
    });
  return {
    account,
    accessToken,
    authorizationId,
    refreshToken: tokens.refresh_token?.token,
    expiresAt: null,
  };
}

/** Undefined where Heroku will give no further token. A passing fault is thrown. */
export async function refreshTokens(
  transport: HerokuTransport,
  secret: string,
  refreshToken: string,
): Promise<Pick<Grant, 'accessToken' | 'refreshToken'> | undefined> {
  try {
    const tokens = await clientFor(transport).request(
      tokenCall(secret, { grant: { type: 'refresh_token' }, refresh_token: { token: refreshToken } }),
      WireTokens,
    );
    return {
      accessToken: tokens.access_token.token,
      refreshToken: tokens.refresh_token?.token ?? refreshToken,
    };
  } catch (error) {
    if (isFinal(error)) return undefined;
    throw error;
  }
}
