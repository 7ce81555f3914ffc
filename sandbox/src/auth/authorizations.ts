import { randomUUID } from 'node:crypto';
import { unauthorized } from '../http/errors.ts';
import { newToken, type Account } from './accounts.ts';
import type { ScopeSettings } from './scopes.ts';

export interface AccessToken {
  id: string;
  token: string;
  /** Milliseconds since the epoch, or null for never. */
  expiresAt: number | null;
}

export interface Authorization {
  id: string;
  account: Pick<Account, 'id' | 'email'>;
  /** `apiKey` is the account's Dashboard key, and `cli` a key that the user made. The backend must revoke neither. */
  origin: 'apiKey' | 'cli' | 'password' | 'oauth';
  description: string;
  scope: string[];
  createdAt: string;
  accessToken: AccessToken | null;
  refreshToken: string | null;
}

interface Grant extends Pick<Authorization, 'origin' | 'description'> {
  scope?: string[];
  expiresInSeconds?: number | null;
}

export const secondsLeft = ({ expiresAt }: AccessToken): number | null =>
  expiresAt === null ? null : Math.max(0, Math.round((expiresAt - Date.now()) / 1000));

export const newAccessToken = (expiresInSeconds: number | null, token = newToken()): AccessToken => ({
  id: randomUUID(),
  token,
  expiresAt: expiresInSeconds === null ? null : Date.now() + expiresInSeconds * 1000,
});

/** How Heroku limits what a token may do, where that is not documented. */
export interface AccessSettings extends ScopeSettings {
  /** The teams that bar OAuth clients, each with how its apps then look to a browser sign-in. */
  barringTeams: Record<string, 'missing' | 'refused'>;
}

/** Every credential that Heroku has issued and not yet revoked. */
export class Authorizations {
  readonly settings: AccessSettings = { readCoversReleases: false, readCoversLogs: false, barringTeams: {} };
  #live: Authorization[] = [];

  configure(settings: Partial<AccessSettings>): void {
    Object.assign(this.settings, settings);
  }

  /** Gives a new key, as `heroku authorizations:create --scope` does. */
  createKey(account: Account, scope = ['global']): string {
    return this.grant(account, { origin: 'cli', description: 'Long-lived user authorization', scope })
      .accessToken!.token;
  }

  grant(
    { id, email, apiKey }: Account,
    { origin, description, scope, expiresInSeconds }: Grant,
  ): Authorization {
    const authorization: Authorization = {
      id: randomUUID(),
      account: { id, email },
      origin,
      description,
      scope: scope ?? ['global'],
      createdAt: new Date().toISOString(),
      accessToken: newAccessToken(expiresInSeconds ?? null, origin === 'apiKey' ? apiKey : undefined),
      refreshToken: origin === 'oauth' ? randomUUID() : null,
    };
    this.#live.push(authorization);
    return authorization;
  }

  list(email?: string): Authorization[] {
    return this.#live.filter(({ account }) => !email || account.email === email);
  }

  check(token: string | undefined): Authorization {
    const authorization = this.#live.find(({ accessToken }) => accessToken && accessToken.token === token);
    if (!authorization || (authorization.accessToken?.expiresAt ?? Infinity) <= Date.now())
      throw unauthorized();
    return authorization;
  }

  /** Revokes by an authorization's id, or all of an account's, its API key included. */
  revoke(idOrEmail: string): void {
    this.#live = this.#live.filter(({ id, account }) => id !== idOrEmail && account.email !== idOrEmail);
  }

  /** Expires an account's access tokens. Its keys and refresh tokens still work. */
  expire(email: string): void {
    for (const { origin, accessToken } of this.list(email)) {
      if (accessToken && origin !== 'apiKey' && origin !== 'cli') accessToken.expiresAt = Date.now() - 1;
    }
  }
}
