import type { Session, SignedInDevice } from '@heroku-management/contract';
import { ApiError, sessionExpired } from '../errors.ts';
import type { Account, Grant } from '../heroku/auth/authorizations.ts';
import { hintForRefusal } from '../heroku/auth/refusalHints.ts';
import { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import { newSecret, SealedRecord, type RecordKind } from '../store/sealed.ts';
import { UNKNOWN_DEVICE } from './deviceName.ts';
import { DeviceList, type Device } from './devices.ts';
import { SessionEndings, type EndListener } from './endings.ts';
import { sessionRecord, sha256, type SessionRecord } from './record.ts';
import { Refresher } from './refresher.ts';
import { Revoker } from './revoker.ts';

const TOKEN_SHAPE = /^[\w-]{43}$/;
const BEARER = 'Bearer ';

/** A session as a request sees it. A stream or a console may keep it for as long as it runs. */
export interface ActiveSession {
  /** This is the same for every request of the session, and is not a secret. */
  id: string;
  account: Account;
  /** Gives each call its own deadline. Heroku's `401 unauthorized` ends the session, unless a refresh mends it. */
  heroku: HerokuClient;
  /**
   * Calls the listener once, and returns what removes it. At `signed_out` the credential is revoked only after
   * the listener's promise settles. At `expired` it no longer works.
   */
  onEnd(listener: EndListener): () => void;
  /** A record that only this session's device can open. `name` tells apart several of one kind. */
  sealedRecord<T>(kind: RecordKind<T>, name?: string): SealedRecord<T>;
  /** Counts as use of the device, which an open socket must report since it makes no calls. */
  noteUse(): void;
  signOut(): Promise<void>;
}

const deviceOf = (record: SessionRecord, { authorizationId }: Grant, name: string): Device => ({
  sessionId: record.id,
  name,
  lastUsedAt: Date.now(),
  authorizationId,
});

export class Sessions {
  readonly revoker: Revoker;
  readonly #services: Services;
  readonly #endings: SessionEndings;
  readonly #refresher: Refresher;
  /** For each session whose use was stored a short while ago: whether its device list let it go on. */
  readonly #recentlyUsed = new Map<string, Promise<boolean>>();
  readonly #useListeners: ((session: ActiveSession) => Promise<void>)[] = [];

  constructor(services: Services) {
    this.#services = services;
    this.#endings = new SessionEndings(services);
    this.#refresher = new Refresher(services);
    this.revoker = new Revoker(services);
  }

  async close(): Promise<void> {
    this.#endings.close();
    await Promise.all([this.revoker.close(), this.#refresher.close()]);
  }

  /** The listener is awaited before each signed-in call, socket or late sign-out goes on. It must not reject. */
  onUse(listener: (session: ActiveSession) => Promise<void>): void {
    this.#useListeners.push(listener);
  }

  requireAllowed(email: string): void {
    if (this.#isAllowed(email)) return;
    throw new ApiError(
      'forbidden',
      'This backend does not let that account in. Ask whoever runs it to add you to ALLOWED_ACCOUNTS.',
    );
  }

  /** Turns a grant into a session, or revokes the grant where it cannot. */
  async create(grant: Grant, deviceName: string): Promise<Session> {
    const { store, tuning } = this.#services;
    const { account, authorizationId, expiresAt } = grant;
    const token = newSecret();
    const record = sessionRecord(store, sha256(token));
    try {
      this.requireAllowed(account.email);
      // The record comes first, because a listed device without one counts as signed out.
      await record.add(grant, tuning.sessionIdleMs);
      await this.#devicesOf(account).add(deviceOf(record, grant, deviceName));
    } catch (error) {
      await Promise.all([record.take().catch(() => {}), this.revoker.revokeOwn(account.id, grant)]);
      throw error;
    }
    void this.revoker.revokeOrphans(record.id, account, this.#clientFor(record, grant));
    const tokenKind = authorizationId ? 'oauth' : 'apiKey';
    return { token, accountEmail: account.email, tokenKind, expiresAt, authorizationId };
  }

  async authenticate(token: string | undefined, deviceName = UNKNOWN_DEVICE): Promise<ActiveSession> {
    const { store, tuning } = this.#services;
    if (!token || !TOKEN_SHAPE.test(token)) throw sessionExpired();
    const tokenHash = sha256(token);
    const record = sessionRecord(store, tokenHash);
    const grant = await record.renew(tuning.sessionIdleMs);
    if (!grant || grant.signedOutAt || this.#endings.hasEnded(record.id)) throw sessionExpired();

    if (!this.#isAllowed(grant.account.email) || !(await this.#noteUse(record, grant, deviceName))) {
      await this.signOutByHash(tokenHash);
      throw sessionExpired();
    }
    return this.#open(tokenHash, record, grant);
  }

  /** Does nothing where there is no such session. */
  async signOutByHash(tokenHash: string): Promise<void> {
    const record = sessionRecord(this.#services.store, tokenHash);
    const grant = await record.get();
    if (grant) await (await this.#open(tokenHash, record, grant)).signOut();
  }

  /** The caller comes first, and then the most recently used. */
  async listDevices({ id, account }: ActiveSession): Promise<SignedInDevice[]> {
    const { devices } = await this.#devicesOf(account).read();
    return devices
      .toSorted(
        (a, b) => Number(b.sessionId === id) - Number(a.sessionId === id) || b.lastUsedAt - a.lastUsedAt,
      )
      .map(({ sessionId, name, lastUsedAt }) => ({
        name,
        lastUsedAt: new Date(lastUsedAt).toISOString(),
        current: sessionId === id,
      }));
  }

  /** The caller cannot open the other sessions, so it deletes them and revokes their authorizations itself. */
  async signOutOthers({ id, account, heroku }: ActiveSession): Promise<void> {
    const list = this.#devicesOf(account);
    await list.refuseUnlisted();
    const others = (await list.read()).devices.filter(({ sessionId }) => sessionId !== id);
    await Promise.all(
      others.map(async ({ sessionId }) => {
        // The record stays until its consoles have stopped, since stopping them may take a refresh.
        await this.#endings.announce(sessionId, 'signed_out');
        await this.#services.store.take(sessionId);
      }),
    );
    await this.revoker.revokeOrphans(id, account, heroku);
  }

  /** A device remembers the authorization of its expired session, which a store that was wiped does not. */
  async revokeOrphan({ id, account, heroku }: ActiveSession, authorizationId: string): Promise<void> {
    await this.#devicesOf(account).addOrphans([authorizationId]);
    await this.revoker.revokeOrphans(id, account, heroku);
  }

  #isAllowed(email: string): boolean {
    const address = email.toLowerCase();
    return this.#services.config.allowedAccounts.some(
      (entry) => entry === '*' || entry === address || (entry.startsWith('@') && address.endsWith(entry)),
    );
  }

  #devicesOf(account: Account): DeviceList {
    return new DeviceList(this.#services.store, account.id);
  }

  async #open(tokenHash: string, record: SessionRecord, grant: Grant): Promise<ActiveSession> {
    const session: ActiveSession = {
      id: record.id,
      account: grant.account,
      heroku: this.#clientFor(record, grant),
      onEnd: (listener) => this.#endings.listen(record.id, listener),
      sealedRecord: (kind, name = '') => new SealedRecord(this.#services.store, kind, tokenHash + name),
      noteUse: () => void this.#noteUse(record, grant, UNKNOWN_DEVICE).catch(() => {}),
      signOut: () => this.#signOut(record),
    };
    await Promise.all(this.#useListeners.map((listener) => listener(session)));
    return session;
  }

  /** `deviceName` counts only for a session that is not yet on the list. */
  #noteUse(record: SessionRecord, grant: Grant, deviceName: string): Promise<boolean> {
    let noted = this.#recentlyUsed.get(record.id);
    if (!noted) {
      const forget = (): void => void this.#recentlyUsed.delete(record.id);
      noted = this.#devicesOf(grant.account).noteUse(deviceOf(record, grant, deviceName));
      noted.then(() => setTimeout(forget, this.#services.tuning.lastUsedMs).unref(), forget);
      this.#recentlyUsed.set(record.id, noted);
    }
    return noted;
  }

  /** A second sign-out does nothing while the first is stopping consoles. Later, it finishes what a crash cut short. */
  async #signOut(record: SessionRecord): Promise<void> {
    const workMs = 2 * this.#services.tuning.hooksMs;
    let isUnderWay = false;
    const marked = await record.update((current) => {
      // The distance counts in both directions, because the clock may have been set back.
      isUnderWay = Math.abs(Date.now() - (current.signedOutAt ?? 0)) < workMs;
      return isUnderWay ? current : { ...current, signedOutAt: Date.now() };
    });
    if (!marked || isUnderWay) return;
    await this.#endings.announce(record.id, 'signed_out');

    let grant = marked;
    let isStillUsed = false;
    try {
      // Stopping a console may have refreshed the tokens.
      grant = (await record.take()) ?? marked;
      const { devices } = await this.#devicesOf(grant.account).remove([record.id]);
      // Heroku may give two browser sign-ins one authorization, which then goes with the last of them.
      isStillUsed = devices.some(({ authorizationId }) => authorizationId === grant.authorizationId);
    } finally {
      if (!isStillUsed) await this.revoker.revokeOwn(grant.account.id, grant);
    }
  }

  #clientFor(record: SessionRecord, firstGrant: Grant): HerokuClient {
    let grant = firstGrant;
    const latest = async (): Promise<Grant> => (grant = (await record.get().catch(() => grant)) ?? grant);

    return new HerokuClient(this.#services.transport, {
      // A stream keeps its client for days, while other calls replace the token.
      authorization: async () => BEARER + (grant.refreshToken ? await latest() : grant).accessToken,
      hintFor: (refusal, call) => hintForRefusal(grant, refusal, call),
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
