import type { FastifyInstance, FastifyRequest } from 'fastify';
import { fail, HerokuError, notFound } from '../http/errors.ts';
import { pageOf } from '../http/paging.ts';
import { assertActive, type Account } from './accounts.ts';
import { callerOf, forbidden, type Credentials } from './gate.ts';
import type { OAuth } from './oauth.ts';
import { accountView, authorizationView, tokenView } from './views.ts';

function checkSecondFactor(account: Account, code: string | string[] | undefined): void {
  if (!account.twoFactor) return;
  if (typeof code !== 'string') {
    throw new HerokuError(403, 'two_factor', 'A second authentication factor is required for this request.', {
      headers: { 'Heroku-Two-Factor-Required': 'true' },
    });
  }
  if (!account.acceptsCode(code)) {
    throw new HerokuError(401, 'invalid_two_factor_code', 'Invalid two-factor code.');
  }
}

function identify({ headers }: FastifyRequest, { accounts, authorizations }: Credentials): Account {
  const [scheme, value = ''] = (headers.authorization ?? '').split(' ');
  const [email = '', ...passwordParts] = Buffer.from(value, 'base64').toString().split(':');
  const secret = scheme === 'Basic' ? passwordParts.join(':') : value;

  // A token works in place of the password, and needs no second factor.
  if (scheme !== 'Basic' || authorizations.list().some(({ accessToken }) => accessToken?.token === secret)) {
    const authorization = authorizations.check(secret);
    const account = accounts.get(authorization.account.email);
    assertActive(account);
    if (!authorization.scope.includes('global')) throw forbidden();
    return account;
  }
  const account = accounts.checkPassword(email, secret);
  checkSecondFactor(account, headers['heroku-two-factor-code']);
  return account;
}

/** The calls that give out a token, and so need none. */
export function signInRoutes(api: FastifyInstance, credentials: Credentials, oauth: OAuth): void {
  api.post<{ Body: { description?: string; scope?: string[]; expires_in?: number | null } }>(
    '/oauth/authorizations',
    (request, reply) => {
      const { description = '', scope, expires_in: expiresInSeconds } = request.body;
      const authorization = credentials.authorizations.grant(identify(request, credentials), {
        origin: 'password',
        description,
        scope,
        expiresInSeconds,
      });
      return reply.code(201).send(authorizationView(authorization, { masked: false }));
    },
  );

  api.post<{
    Body: {
      client?: { secret?: string };
      grant?: { type?: string; code?: string };
      refresh_token?: { token?: string };
    };
  }>('/oauth/tokens', ({ body: { client, grant = {}, refresh_token } }, reply) => {
    const authorization = oauth.exchange({
      grantType: grant.type,
      clientSecret: client?.secret,
      code: grant.code,
      refreshToken: refresh_token?.token,
    });
    return reply.code(201).send(tokenView(authorization, grant));
  });
}

export function accountRoutes(api: FastifyInstance, { authorizations, rateLimits }: Credentials): void {
  api.get('/account', (request) => accountView(callerOf(request)));
  api.get('/account/rate-limits', (request) => ({
    remaining: rateLimits.remaining(callerOf(request).email),
  }));

  api.get('/oauth/authorizations', (request, reply) =>
    pageOf(reply, authorizations.list(callerOf(request).email), { id: ({ id }) => id }).map((each) =>
      authorizationView(each),
    ),
  );

  api.delete<{ Params: { id: string } }>('/oauth/authorizations/:id', (request) => {
    const wanted = request.params.id;
    const authorization =
      authorizations
        .list(callerOf(request).email)
        .find(({ id, origin }) => id === wanted || (wanted === '~' && origin === 'apiKey')) ??
      fail(notFound('authorization'));
    authorizations.revoke(authorization.id);
    return authorizationView(authorization);
  });

  api.delete<{ Params: { id: string } }>('/oauth/tokens/:id', (request) => {
    const authorization =
      authorizations
        .list(callerOf(request).email)
        .find(({ accessToken }) => accessToken?.id === request.params.id) ?? fail(notFound('token'));
    const answer = tokenView(authorization, { type: 'authorization_code' });
    authorization.accessToken = null;
    return answer;
  });
}
