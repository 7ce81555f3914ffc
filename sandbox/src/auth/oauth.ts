import { randomUUID } from 'node:crypto';
import { HerokuError, invalidParams, unauthorized } from '../http/errors.ts';
import type { Accounts } from './accounts.ts';
import { newAccessToken, type Authorization, type Authorizations } from './authorizations.ts';

const CODE_LIFETIME_MS = 5 * 60_000;

export interface OAuthSettings {
  /** The client's registered callback. Heroku ignores any that a request names. */
  redirectUri: string;
  accessTokenSeconds: number;
  /** Whether a refresh replaces the refresh token too. */
  rotateRefreshTokens: boolean;
  /** Whether Deny comes back with the request's `state`. Heroku's published login code leaves it out. */
  denyKeepsState: boolean;
}

export interface TokenRequest {
  grantType?: string;
  clientSecret?: string;
  code?: string;
  refreshToken?: string;
}

/** The one registered OAuth client, and the web flow's codes. */
export class OAuth {
  readonly clientId = randomUUID();
  readonly clientSecret = randomUUID();
  readonly #settings: OAuthSettings = {
    redirectUri: '',
    accessTokenSeconds: 8 * 60 * 60,
    rotateRefreshTokens: false,
    denyKeepsState: false,
  };
  readonly #codes = new Map<string, { email: string; scope: string[]; expiresAt: number }>();
  readonly #accounts: Accounts;
  readonly #authorizations: Authorizations;

  constructor(accounts: Accounts, authorizations: Authorizations) {
    this.#accounts = accounts;
    this.#authorizations = authorizations;
  }

  configure(settings: Partial<OAuthSettings>): void {
    Object.assign(this.#settings, settings);
  }

  /** Where the browser goes once `email` has logged in at `authorizeUrl`. */
  approve(authorizeUrl: string, email: string): string {
    const code = randomUUID();
    const scope = (this.#parse(authorizeUrl).get('scope') || 'global').split(' ');
    this.#codes.set(code, { email, scope, expiresAt: Date.now() + CODE_LIFETIME_MS });
    return this.#callback(authorizeUrl, { code }, true);
  }

  /** Where the browser goes when the user declines. */
  deny(authorizeUrl: string): string {
    return this.#callback(authorizeUrl, { error: 'access_denied' }, this.#settings.denyKeepsState);
  }

  exchange({ grantType, clientSecret, code = '', refreshToken }: TokenRequest): Authorization {
    if (clientSecret !== this.clientSecret) throw unauthorized();
    if (grantType === 'authorization_code') return this.#redeem(code);
    if (grantType === 'refresh_token') return this.#refresh(refreshToken);
    throw invalidParams('Invalid grant type.');
  }

  #redeem(code: string): Authorization {
    const grant = this.#codes.get(code);
    this.#codes.delete(code);
    if (!grant || grant.expiresAt < Date.now()) throw unauthorized();
    return this.#authorizations.grant(this.#accounts.get(grant.email), {
      origin: 'oauth',
      description: 'Heroku Management',
      scope: grant.scope,
      expiresInSeconds: this.#settings.accessTokenSeconds,
    });
  }

  #refresh(refreshToken: string | undefined): Authorization {
    const authorization = this.#authorizations.list().find((each) => each.refreshToken === refreshToken);
    if (!refreshToken || !authorization) throw unauthorized();
    authorization.accessToken = newAccessToken(this.#settings.accessTokenSeconds);
    if (this.#settings.rotateRefreshTokens) authorization.refreshToken = randomUUID();
    return authorization;
  }

  #parse(authorizeUrl: string): URLSearchParams {
    const query = new URL(authorizeUrl, 'http://localhost').searchParams;
    if (query.get('client_id') !== this.clientId || !this.#settings.redirectUri) {
      throw new HerokuError(404, 'not_found', "Couldn't find that OAuth client.");
    }
    if (query.get('response_type') !== 'code') throw invalidParams('response_type must be "code".');
    return query;
  }

  #callback(authorizeUrl: string, fields: Record<string, string>, keepsState: boolean): string {
    const state = this.#parse(authorizeUrl).get('state');
    const url = new URL(this.#settings.redirectUri);
    url.search = new URLSearchParams(keepsState && state !== null ? { ...fields, state } : fields).toString();
    return url.href;
  }
}
