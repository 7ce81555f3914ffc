import type { Session } from '@heroku-management/contract';
import { ApiError, sessionExpired } from '../errors.ts';
import { clientFor, revoke, type Account, type Grant } from '../heroku/auth/authorizations.ts';
import { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import { newSecret } from '../store/sealed.ts';
import { isAllowed } from './allowedAccounts.ts';
import { SessionEndings, type EndListener } from './endings.ts';
import { sessionRecord, sha256, type SessionRecord } from './record.ts';
import { Refresher } from './refresher.ts';

const TOKEN_SHAPE = /^[\w-]{43}$/;
const BEARER = 'Bearer ';

/** A session as a request sees it. A stream or a console may keep it for as long as it runs. */
export interface ActiveSession {
  /** The same for every request of the session, and no secret. */
  id: string;
  account: Account;
  /** Gives each call its own deadline. Heroku's `401 unauthorized` ends the session, unless a refresh mends it. */
  heroku: HerokuClient;
  /**
   * Calls the listener once, and returns what removes it. At `signed_out` the credential is revoked only after
   * the listener's promise settles. At `expired` it no longer works.
   */
  onEnd(listener: EndListener): () => void;
  signOut(): Promise<void>;
}

export class Sessions {
  readonly #services: Services;
  readonly #endings: SessionEndings;
  readonly #refresher: Refresher;

  constructor(services: Services) {
    this.#services = services;
    this.#endings = new SessionEndings(services);
    this.#refresher = new Refresher(services);
  }

  async close(): Promise<void> {
    this.#endings.close();
    await this.#refresher.close();
  }

  requireAllowed(email: string): void {
    if (isAllowed(this.#services.config.allowedAccounts, email)) return;
    throw new ApiError(
      'forbidden',
      'This backend does not let that account in. Ask whoever runs it to add you to ALLOWED_ACCOUNTS.',
    );
  }

  /** Turns a grant into a session, or gives the grant back to Heroku where it cannot. */
  async create(grant: Grant): Promise<Session> {
    const { store, tuning } = this.#services;
    const token = newSecret();
    try {
      this.requireAllowed(grant.account.email);
      await sessionRecord(store, sha256(token)).add(grant, tuning.sessionIdleMs);
    } catch (error) {
      await this.discard(grant);
      throw error;
    }
    const tokenKind = grant.authorizationId ? 'oauth' : 'apiKey';
    return { token, accountEmail: grant.account.email, tokenKind, expiresAt: grant.expiresAt };
  }

  /** Revokes what the backend made. A failure is only logged, since no one holds the credential any more. */
  async discard(
    grant: Grant,
    heroku = clientFor(this.#services.transport, BEARER + grant.accessToken),
  ): Promise<void> {
    const { tuning, log } = this.#services;
    await revoke(heroku.withDeadline(tuning.hooksMs), grant.authorizationId).catch((error: unknown) =>
      log.warn({ error }, 'Heroku did not revoke an authorization'),
    );
  }

  async authenticate(token: string | undefined): Promise<ActiveSession> {
    const { config, store, tuning } = this.#services;
    if (!token || !TOKEN_SHAPE.test(token)) throw sessionExpired();
    const record = sessionRecord(store, sha256(token));
    const grant = await record.renew(tuning.sessionIdleMs);
    if (!grant || grant.signedOutAt) throw sessionExpired();

    if (!isAllowed(config.allowedAccounts, grant.account.email)) {
      await this.#signOut(record);
      throw sessionExpired();
    }
    return {
      id: record.id,
      account: grant.account,
      heroku: this.#clientFor(record, grant),
      onEnd: (listener) => this.#endings.listen(record.id, listener),
      signOut: () => this.#signOut(record),
    };
  }

  /** Does nothing where there is no such session. */
  signOutByHash(tokenHash: string): Promise<void> {
    return this.#signOut(sessionRecord(this.#services.store, tokenHash));
  }

  /** A repeat must not revoke while the first still stops consoles, but does finish what a crash cut short. */
  async #signOut(record: SessionRecord): Promise<void> {
    const workMs = 2 * this.#services.tuning.hooksMs;
    let isUnderWay = false;
    const grant = await record.update((current) => {
      isUnderWay = Date.now() - (current.signedOutAt ?? 0) < workMs;
      return isUnderWay ? current : { ...current, signedOutAt: Date.now() };
    });
    if (!grant || isUnderWay) return;
    await this.#endings.announce(record.id, 'signed_out');
    await this.discard(grant, this.#clientFor(record, grant));
    await record.take();
  }

  #clientFor(record: SessionRecord, firstGrant: Grant): HerokuClient {
    let grant = firstGrant;
    const latest = async (): Promise<Grant> => (grant = (await record.get().catch(() => grant)) ?? grant);

    return new HerokuClient(this.#services.transport, {
      // A stream keeps its client for days, while other calls replace the token.
      authorization: async () => BEARER + (grant.refreshToken ? await latest() : grant).accessToken,
      onUnauthorized: async (authorization = '', isLastTry) => {
        const refusedToken = authorization.slice(BEARER.length);
        if (grant.refreshToken && !isLastTry) {
          const next = await this.#refresher.replace(record, refusedToken);
          if (next) return void (grant = next);
        } else if (grant.refreshToken && (await latest()).accessToken !== refusedToken) {
          throw new ApiError(
            'platform_unavailable',
            'Heroku replaced the session’s token meanwhile. Try again.',
          );
        }
        // A record that outlives a store fault holds only a dead credential, and goes at its next use.
        await record.take().catch(() => {});
        void this.#endings.announce(record.id, 'expired');
        throw sessionExpired();
      },
    });
  }
}
