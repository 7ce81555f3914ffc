import { setTimeout as sleep } from 'node:timers/promises';
import type { Grant } from '../heroku/auth/authorizations.ts';
import { refreshTokens } from '../heroku/auth/oauth.ts';
import type { Services } from '../services.ts';
import type { SessionRecord } from './record.ts';

const POLL_MS = 40;
const SAVE_MARGIN_MS = 1_000;

/** Replaces a session's access token once, however many calls and instances find it expired together. */
export class Refresher {
  readonly #services: Services;
  readonly #running = new Map<string, Promise<Grant | undefined>>();

  constructor(services: Services) {
    this.#services = services;
  }

  /** Gives the grant that follows the refused token, or undefined where none does. A passing fault is thrown. */
  replace(record: SessionRecord, refusedToken: string): Promise<Grant | undefined> {
    const key = `${record.id} ${refusedToken}`;
    const running =
      this.#running.get(key) ??
      this.#underLock(record, refusedToken).finally(() => this.#running.delete(key));
    this.#running.set(key, running);
    return running;
  }

  /** For shutdown: a new token that is not saved may be the only one that works. */
  get running(): Iterable<Promise<unknown>> {
    return this.#running.values();
  }

  async #underLock(record: SessionRecord, refusedToken: string): Promise<Grant | undefined> {
    const { config, store, transport, tuning } = this.#services;
    // The lock of an instance that dies runs out by itself.
    const lock = `${record.id}:refresh`;
    while (!(await store.add(lock, 'held', tuning.herokuDeadlineMs + SAVE_MARGIN_MS))) await sleep(POLL_MS);
    try {
      const grant = await record.get();
      if (grant?.accessToken !== refusedToken) return grant;
      if (!grant.refreshToken || !config.oauth) return undefined;
      const tokens = await refreshTokens(transport, config.oauth.secret, grant.refreshToken);
      return tokens && (await record.update((current) => ({ ...current, ...tokens })));
    } finally {
      await store.take(lock).catch(() => {});
    }
  }
}
