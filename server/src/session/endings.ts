import * as z from 'zod';
import { parseJson } from '../json.ts';
import type { Services } from '../services.ts';
import { settleWithin } from '../waiting.ts';

const Ending = z.object({ sessionId: z.string(), reason: z.enum(['signed_out', 'expired']) });

export type EndReason = z.infer<typeof Ending>['reason'];
export type EndListener = (reason: EndReason) => void | Promise<void>;

/** An ending is remembered for longer than any request that began before it can run. */
const REMEMBER_MS = 60_000;

/** Tells whatever holds a session open, such as a socket or a console, that the session has ended. */
export class SessionEndings {
  readonly #services: Services;
  readonly #listeners = new Map<string, Set<EndListener>>();
  readonly #recent = new Map<string, EndReason>();
  readonly #checks: NodeJS.Timeout;

  constructor(services: Services) {
    this.#services = services;
    this.#checks = setInterval(
      () => void this.#checkListenedSessions(),
      services.tuning.sessionCheckMs,
    ).unref();
    services.store.onBroadcast(async (message) => {
      const ending = Ending.safeParse(parseJson(message)).data;
      if (ending) await this.#endHere(ending.sessionId, ending.reason);
    });
  }

  close(): void {
    clearInterval(this.#checks);
  }

  /** Every instance knows this as soon as the ending is announced, although the record may still be in the store. */
  hasEnded(sessionId: string): boolean {
    return this.#recent.has(sessionId);
  }

  listen(sessionId: string, listener: EndListener): () => void {
    const listeners = this.#listeners.get(sessionId) ?? new Set();
    this.#listeners.set(sessionId, listeners.add(listener));
    const reason = this.#recent.get(sessionId);
    if (reason) queueMicrotask(() => void this.#callListeners(sessionId, reason));

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0 && this.#listeners.get(sessionId) === listeners)
        this.#listeners.delete(sessionId);
    };
  }

  /** Settles once the listeners on every instance have had their turn. */
  async announce(sessionId: string, reason: EndReason): Promise<void> {
    const { store, tuning, log } = this.#services;
    await Promise.all([
      this.#endHere(sessionId, reason),
      store
        .broadcast(JSON.stringify({ sessionId, reason }), tuning.hooksMs)
        .catch((error: unknown) => log.warn({ error }, 'other instances were not told that a session ended')),
    ]);
  }

  /** Catches an ending whose broadcast was missed, and counts an open socket as use. A store fault ends nothing. */
  async #checkListenedSessions(): Promise<void> {
    const { store, tuning } = this.#services;
    for (const sessionId of [...this.#listeners.keys()]) {
      const record = await store.renew(sessionId, tuning.sessionIdleMs).catch(() => 'unknown');
      if (record === undefined) void this.#endHere(sessionId, 'expired');
    }
  }

  async #endHere(sessionId: string, reason: EndReason): Promise<void> {
    if (this.#recent.has(sessionId)) return;
    this.#recent.set(sessionId, reason);
    setTimeout(() => this.#recent.delete(sessionId), REMEMBER_MS).unref();
    await this.#callListeners(sessionId, reason);
  }

  async #callListeners(sessionId: string, reason: EndReason): Promise<void> {
    const { log, tuning } = this.#services;
    const listeners = [...(this.#listeners.get(sessionId) ?? [])];
    this.#listeners.delete(sessionId);
    const work = listeners.map((listener) =>
      Promise.try(listener, reason).catch((error: unknown) => log.warn({ error }, 'a session hook failed')),
    );
    await settleWithin(tuning.hooksMs, work);
  }
}
