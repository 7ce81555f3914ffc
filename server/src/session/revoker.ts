import type { ErrorKind } from '@heroku-management/contract';
import * as z from 'zod';
import { errorDetail, sessionExpired } from '../errors.ts';
import {
  AUTHORIZATION_MS,
  findAuthorizations,
  revoke,
  type Account,
  type Tokens,
} from '../heroku/auth/authorizations.ts';
import { refreshTokens } from '../heroku/auth/oauth.ts';
import { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import { SealedRecord } from '../store/sealed.ts';
import { settleWithin } from '../waiting.ts';
import { DeviceList } from './devices.ts';

const LONGEST_PAUSE_MS = 60_000;
const MAX_LOST_ANSWERS = 100;

const PASSING_FAULTS: ErrorKind[] = ['timeout', 'platform_unavailable', 'rate_limited', 'store_unavailable'];

const lostAnswersKind = { name: 'lost-answers', schema: z.array(z.string()) };

type Attempt = () => Promise<void>;

/**
 * Revokes the authorizations that this backend made and no longer needs. After a passing fault it tries again until
 * the process ends. What is left then stays on the account's device list, and is revoked at the next sign-in.
 *
 * Each method settles after the first try, or after `hooksMs`, and never rejects.
 */
export class Revoker {
  readonly #services: Services;
  readonly #running = new Set<Promise<void>>();
  readonly #waiting = new Map<Attempt, NodeJS.Timeout>();
  #closed = false;

  constructor(services: Services) {
    this.#services = services;
  }

  /** Revokes an authorization with its own tokens, which no session holds. A pasted key is left alone. */
  async revokeOwn(accountId: string, tokens: Tokens): Promise<void> {
    const { authorizationId } = tokens;
    if (!authorizationId) return;
    const list = new DeviceList(this.#services.store, accountId);
    const heroku = this.#clientFor(tokens);
    // A store fault must not hold up the revocation. An id that stays on the list only costs a call later.
    await this.#keepTrying(async () => {
      await revoke(heroku, authorizationId).catch(async (error: unknown) => {
        await list.addOrphans([authorizationId]).catch(() => {});
        throw error;
      });
      await list.removeOrphan(authorizationId).catch(() => {});
    });
  }

  /** Revokes the account's orphans with the credential of one of its sessions, for as long as that session lives. */
  revokeOrphans(sessionId: string, account: Account, heroku: HerokuClient): Promise<void> {
    const list = new DeviceList(this.#services.store, account.id);
    const lostAnswers = this.#lostAnswers(account.email);
    return this.#keepTrying(async () => {
      if ((await this.#services.store.get(sessionId)) === undefined) return;
      const lost = await lostAnswers.get();
      if (lost?.length) {
        await list.addOrphans(await findAuthorizations(heroku, lost));
        await lostAnswers.update((current) => current.filter((each) => !lost.includes(each)));
      }
      const { orphans } = await list.read();
      await Promise.all(orphans.map((id) => revoke(heroku, id).then(() => list.removeOrphan(id))));
    });
  }

  /** Heroku may have made an authorization whose id never arrived. Its unique description finds it later. */
  async noteLostAnswer(email: string, description: string): Promise<void> {
    await this.#lostAnswers(email)
      .upsert((current = []) => [...current, description].slice(-MAX_LOST_ANSWERS), AUTHORIZATION_MS)
      .catch(() => {});
  }

  /** Gives each waiting revocation a last try, since its credential is about to be forgotten. */
  async close(): Promise<void> {
    this.#closed = true;
    for (const attempt of [...this.#waiting.keys()]) void this.#keepTrying(attempt);
    await settleWithin(this.#services.tuning.hooksMs, this.#running);
  }

  #lostAnswers(email: string): SealedRecord<string[]> {
    return new SealedRecord(this.#services.store, lostAnswersKind, email.toLowerCase());
  }

  #keepTrying(attempt: Attempt, pauseMs = this.#services.tuning.revokeRetryMs): Promise<void> {
    const { log, tuning } = this.#services;
    clearTimeout(this.#waiting.get(attempt));
    this.#waiting.delete(attempt);

    const run: Promise<void> = attempt()
      .catch((error: unknown) => {
        const willRetry = !this.#closed && PASSING_FAULTS.includes(errorDetail(error).kind);
        log.warn({ error, willRetry }, 'an authorization was not revoked');
        if (!willRetry) return;
        const retry = (): void => void this.#keepTrying(attempt, Math.min(2 * pauseMs, LONGEST_PAUSE_MS));
        this.#waiting.set(attempt, setTimeout(retry, pauseMs).unref());
      })
      .finally(() => this.#running.delete(run));
    this.#running.add(run);
    return settleWithin(tuning.hooksMs, [run]);
  }

  /** An access token may expire while Heroku is down, so this client refreshes it, in memory only. */
  #clientFor({ accessToken, refreshToken }: Tokens): HerokuClient {
    const { config, transport } = this.#services;
    return new HerokuClient(transport, {
      authorization: () => `Bearer ${accessToken}`,
      onUnauthorized: async (_authorization, isLastTry) => {
        const canRefresh = refreshToken && config.oauth && !isLastTry;
        const next = canRefresh && (await refreshTokens(transport, config.oauth!.secret, refreshToken!));
        if (!next) throw sessionExpired();
        ({ accessToken, refreshToken } = next);
      },
    });
  }
}
