import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { HerokuRefusal } from '../errors.ts';
import type { HerokuCall, HerokuTransport } from '../transport.ts';
import { Account, clientFor, failSignIn, type Grant, type Tokens } from './authorizations.ts';

const WireTokens = z.object({
  access_token: z.object({ token: z.string() }),
  refresh_token: z.object({ token: z.string() }).nullish(),
});
const WireFirstTokens = WireTokens.extend({
  authorization: z.object({ id: z.string() }),
  user: z.object({ id: z.string() }),
});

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

/** Says whether asking again would get the same refusal. */
const isFinal = (error: unknown): boolean =>
  error instanceof HerokuRefusal && error.detail.kind !== 'rate_limited' && error.id !== 'suspended';

/** Calls `discard` with tokens that Heroku gave, when the sign-in then fails. */
export async function authorizeCode(
  transport: HerokuTransport,
  secret: string,
  code: string,
  discard: (accountId: string, tokens: Tokens) => void,
): Promise<Grant> {
  const startedAt = Date.now();
  const answer = await clientFor(transport)
    .request(tokenCall(secret, { grant: { type: 'authorization_code', code } }), WireFirstTokens)
    .catch((error: unknown) => {
      if (!isFinal(error)) failSignIn(error);
      throw new ApiError(
        'refused',
        'Heroku did not confirm this sign-in. Try again, and if it fails again, check HEROKU_OAUTH_SECRET on the backend.',
      );
    });

  const tokens = {
    accessToken: answer.access_token.token,
    authorizationId: answer.authorization.id,
    refreshToken: answer.refresh_token?.token,
  };
  const account = await clientFor(transport, `Bearer ${tokens.accessToken}`)
    .withDeadline(Math.max(0, transport.deadlineMs - (Date.now() - startedAt)))
    .get('/account', Account)
    .catch((error: unknown) => {
      discard(answer.user.id, tokens);
      failSignIn(error);
    });
  return { ...tokens, account, expiresAt: null };
}

/** Gives undefined when Heroku will issue no further token. A passing fault is thrown. */
export async function refreshTokens(
  transport: HerokuTransport,
  secret: string,
  refreshToken: string,
): Promise<Tokens | undefined> {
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
