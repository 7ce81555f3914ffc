import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HerokuError } from '../http/errors.ts';
import { assertActive, type Account, type Accounts } from './accounts.ts';
import type { AccessSettings, Authorizations } from './authorizations.ts';
import type { RateLimits } from './rateLimits.ts';
import { acceptedScopes } from './scopes.ts';

export interface Credentials {
  accounts: Accounts;
  authorizations: Authorizations;
  rateLimits: RateLimits;
}

const callers = new WeakMap<
  FastifyRequest,
  { account: Account; barringTeams: AccessSettings['barringTeams'] }
>();

/** The account whose token a request behind `requireToken` carries. */
export const callerOf = (request: FastifyRequest): Account => callers.get(request)!.account;

/** How an app of this team looks to the request, when the team bars OAuth clients and the token is a client's. */
export const barOn = (request: FastifyRequest, team: string | null): 'missing' | 'refused' | undefined =>
  callers.get(request)!.barringTeams[team ?? ''];

/** Heroku's words for a scope that is too narrow are not known, so these give no clue. */
export const forbidden = (): HerokuError =>
  new HerokuError(403, 'forbidden', 'You do not have access to this resource.');

export const wantsSdkVariant = (request: FastifyRequest): boolean =>
  /version=3\.sdk/.test(request.headers.accept ?? '');

/** What every call of the Platform API shares: the versioned `Accept`, a request id, and ETags. */
export function applyConventions(api: FastifyInstance): void {
  api.addHook('preHandler', async (request, reply) => {
    reply.header('Request-Id', randomUUID());
    if (!/^application\/vnd\.heroku\+json;\s*version=3(\.[\w-]+)?$/.test(request.headers.accept ?? '')) {
      throw new HerokuError(
        406,
        'not_acceptable',
        'Please specify a version along with the API MIME type: `Accept: application/vnd.heroku+json; version=3`.',
      );
    }
  });
  api.addHook('onSend', async (request, reply, payload) => {
    if (request.method !== 'GET' || reply.statusCode >= 300 || typeof payload !== 'string') return payload;
    const etag = `"${createHash('md5').update(payload).digest('hex')}"`;
    reply.header('ETag', etag);
    if (request.headers['if-none-match'] !== etag) return payload;
    reply.code(304);
    return null;
  });
}

/** Routes registered on `api` need a live token with the right scope, and spend its account's rate limit. */
export function requireToken(
  api: FastifyInstance,
  { accounts, authorizations, rateLimits }: Credentials,
): void {
  api.addHook('preHandler', async (request, reply) => {
    const authorization = authorizations.check(
      /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1],
    );
    const account = accounts.get(authorization.account.email);
    assertActive(account);
    if (request.url !== '/account/rate-limits') rateLimits.spend(account.email);
    reply.header('RateLimit-Remaining', rateLimits.remaining(account.email));
    reply.header('Oauth-Scope', authorization.scope.join(' '));
    const accepted = acceptedScopes(request, authorizations.settings);
    reply.header('Oauth-Scope-Accepted', accepted.join(' '));
    if (!authorization.scope.some((scope) => accepted.includes(scope))) throw forbidden();
    const barringTeams = authorization.origin === 'oauth' ? authorizations.settings.barringTeams : {};
    callers.set(request, { account, barringTeams });
  });
}
