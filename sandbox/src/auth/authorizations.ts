import { randomUUID } from 'node:crypto';
import { unauthorized } from '../http/errors.ts';
import { newToken, type Account } from './accounts.ts';

export interface AccessToken {
  id: string;
  token: string;
  /** Milliseconds since the epoch, or null for never. */
  expiresAt: number | null;
}

export interface Authorization {
  id: string;
  account: Pick<Account, 'id' | 'email'>;
  /** `apiKey` is the account's Dashboard key, which no client of ours should ever revoke. */
  origin: 'apiKey' | 'password' | 'oauth';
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

/** Every credential that Heroku has issued and not yet revoked. */
export class Authorizations {
  #live: Authorization[] = [];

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

  /** Expires an account's access tokens. Its API key and refresh tokens still work. */
  expire(email: string): void {
    for (const { origin, accessToken } of this.list(email)) {
      if (accessToken && origin !== 'apiKey') accessToken.expiresAt = Date.now() - 1;
    }
  }
}
