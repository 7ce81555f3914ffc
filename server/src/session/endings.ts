import type { Services } from '../services.ts';
import { settleWithin } from '../waiting.ts';

export type EndReason = 'signed_out' | 'expired';
export type EndListener = (reason: EndReason) => void | Promise<void>;

/** Longer than any request that began before its session ended. */
const REMEMBER_MS = 60_000;

/** Tells whatever holds a session open, such as a socket or a console, that the session has ended. */
export class SessionEndings {
  readonly #services: Services;
  readonly #listeners = new Map<string, Set<EndListener>>();
  readonly #recent = new Map<string, EndReason>();

  constructor(services: Services) {
    this.#services = services;
  }

  listen(sessionId: string, listener: EndListener): () => void {
    const listeners = this.#listeners.get(sessionId) ?? new Set();
    this.#listeners.set(sessionId, listeners.add(listener));
    const reason = this.#recent.get(sessionId);
    if (reason) queueMicrotask(() => void this.#tell(sessionId, reason));

    return () => {
      listeners.delete(listener);
      if (listeners.size === 0 && this.#listeners.get(sessionId) === listeners)
        this.#listeners.delete(sessionId);
    };
  }

  async announce(sessionId: string, reason: EndReason): Promise<void> {
    if (this.#recent.has(sessionId)) return;
    this.#recent.set(sessionId, reason);
    setTimeout(() => this.#recent.delete(sessionId), REMEMBER_MS).unref();
    await this.#tell(sessionId, reason);
  }

  async #tell(sessionId: string, reason: EndReason): Promise<void> {
    const { log, tuning } = this.#services;
    const listeners = [...(this.#listeners.get(sessionId) ?? [])];
    this.#listeners.delete(sessionId);
    const work = listeners.map((listener) =>
      Promise.try(listener, reason).catch((error: unknown) => log.warn({ error }, 'a session hook failed')),
    );
    await settleWithin(tuning.hooksMs, work);
  }
}
