import { setTimeout as sleep } from 'node:timers/promises';
import type { Grant } from '../heroku/auth/authorizations.ts';
import { refreshTokens } from '../heroku/auth/oauth.ts';
import type { Services } from '../services.ts';
import { settleWithin } from '../waiting.ts';
import type { SessionRecord } from './record.ts';

const POLL_MS = 40;
const SAVE_MARGIN_MS = 1_000;
const SAVE_RETRY_MS = 500;

interface Refresh {
  answer: Promise<Grant | undefined>;
  /** This settles later than `answer` when the store is down, because the new token must still be saved. */
  finished: Promise<void>;
}

type OnStoreFault = (fault: unknown) => void;

/** Replaces a session's access token once, however many calls and instances find it expired together. */
export class Refresher {
  readonly #services: Services;
  readonly #running = new Map<string, Refresh>();
  #closed = false;

  constructor(services: Services) {
    this.#services = services;
  }

  /** Gives the grant that follows the refused token, or undefined where none does. A passing fault is thrown. */
  replace(record: SessionRecord, refusedToken: string): Promise<Grant | undefined> {
    const key = `${record.id} ${refusedToken}`;
    if (!this.#running.has(key)) {
      const { promise: answer, resolve, reject } = Promise.withResolvers<Grant | undefined>();
      const finished = this.#underLock(record, refusedToken, reject)
        .finally(() => this.#running.delete(key))
        .then(resolve, reject);
      this.#running.set(key, { answer, finished });
    }
    return this.#running.get(key)!.answer;
  }

  async close(): Promise<void> {
    const unfinished = this.#running.values().map(({ finished }) => finished);
    await settleWithin(this.#services.tuning.hooksMs, unfinished);
    this.#closed = true;
  }

  async #underLock(
    record: SessionRecord,
    refusedToken: string,
    onStoreFault: OnStoreFault,
  ): Promise<Grant | undefined> {
    const { config, store, transport, tuning } = this.#services;
    // The lock of an instance that dies runs out by itself.
    const lock = `${record.id}:refresh`;
    while (!(await store.add(lock, 'held', tuning.herokuDeadlineMs + SAVE_MARGIN_MS))) await sleep(POLL_MS);
    try {
      const grant = await record.get();
      if (grant?.accessToken !== refusedToken) return grant;
      if (!grant.refreshToken || !config.oauth) return undefined;
      const tokens = await refreshTokens(transport, config.oauth.secret, grant.refreshToken);
      return tokens && (await this.#save(record, tokens, onStoreFault));
    } finally {
      await store.take(lock).catch(() => {});
    }
  }

  /** Heroku may have retired the old refresh token, so giving up here would sign the user out. */
  async #save(
    record: SessionRecord,
    tokens: Partial<Grant>,
    onStoreFault: OnStoreFault,
  ): Promise<Grant | undefined> {
    for (;;) {
      try {
        return await record.update((current) => ({ ...current, ...tokens }));
      } catch (fault) {
        if (this.#closed) throw fault;
        onStoreFault(fault);
        await sleep(SAVE_RETRY_MS);
      }
    }
  }
}
