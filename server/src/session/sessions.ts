import type { Session } from '@heroku-management/contract';
import { ApiError, sessionExpired } from '../errors.ts';
import { Grant, revoke, type Account } from '../heroku/auth/authorizations.ts';
import { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import { newSecret, SealedRecord, type RecordKind } from '../store/sealed.ts';
import { isAllowed } from './allowedAccounts.ts';
import { SessionEndings, type EndListener } from './endings.ts';

const sessionKind: RecordKind<Grant> = { name: 'session', schema: Grant };
const TOKEN_SHAPE = /^[\w-]{43}$/;

/** A session as a request sees it. A stream or a console may keep it for as long as it runs. */
export interface ActiveSession {
  /** The same for every request of the session, and no secret. */
  id: string;
  account: Account;
  /** Gives each call its own deadline. Heroku's `401 unauthorized` ends the session. */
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

  constructor(services: Services) {
    this.#services = services;
    this.#endings = new SessionEndings(services);
  }

  close(): void {
    this.#endings.close();
  }

  requireAllowed(email: string): void {
    if (isAllowed(this.#services.config.allowedAccounts, email)) return;
    throw new ApiError('forbidden', 'This backend does not let that account in. Ask whoever runs it.');
  }

  /** Turns a grant into a session, or gives the grant back to Heroku where it cannot. */
  async create(grant: Grant): Promise<Session> {
    const { store, tuning } = this.#services;
    const token = newSecret();
    try {
      this.requireAllowed(grant.account.email);
      await new SealedRecord(store, sessionKind, token).add(grant, tuning.sessionIdleMs);
    } catch (error) {
      await this.discard(grant);
      throw error;
    }
    const tokenKind = grant.authorizationId ? 'oauth' : 'apiKey';
    return { token, accountEmail: grant.account.email, tokenKind, expiresAt: grant.expiresAt };
  }

  /** Revokes what the backend made. A failure is only logged, since no one holds the credential any more. */
  async discard(grant: Grant): Promise<void> {
    const { transport, tuning, log } = this.#services;
    await revoke(transport, grant, tuning.hooksMs).catch((error: unknown) =>
      log.warn({ error }, 'Heroku did not revoke an authorization, which lasts until it expires'),
    );
  }

  async authenticate(token: string | undefined): Promise<ActiveSession> {
    const { config, store, transport, tuning } = this.#services;
    if (!token || !TOKEN_SHAPE.test(token)) throw sessionExpired();
    const record = new SealedRecord(store, sessionKind, token);
    const grant = await record.renew(tuning.sessionIdleMs);
    if (!grant) throw sessionExpired();

    const signOut = async (): Promise<void> => {
      const lastGrant = await record.take();
      if (!lastGrant) return;
      await this.#endings.announce(record.id, 'signed_out');
      await this.discard(lastGrant);
    };

    if (!isAllowed(config.allowedAccounts, grant.account.email)) {
      await signOut();
      throw sessionExpired();
    }

    const heroku = new HerokuClient(transport, {
      authorization: () => `Bearer ${grant.accessToken}`,
      onUnauthorized: async () => {
        // A record that outlives a store fault holds only a dead credential, and goes at its next use.
        await record.take().catch(() => {});
        void this.#endings.announce(record.id, 'expired');
        throw sessionExpired();
      },
    });
    const onEnd = (listener: EndListener): (() => void) => this.#endings.listen(record.id, listener);
    return { id: record.id, account: grant.account, heroku, onEnd, signOut };
  }
}
