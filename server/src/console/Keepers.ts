import { ApiError } from '../errors.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { ActiveSession } from '../session/sessions.ts';

/**
 * The live sessions that have used a console, whose credentials can stop its dyno. The last one to use it owns it,
 * so signing out on a phone leaves alone a console that a tablet has taken over.
 */
export class Keepers {
  readonly #onOwnerSignOut: () => Promise<void>;
  #keepers: { session: ActiveSession; stopListening: () => void }[] = [];

  constructor(onOwnerSignOut: () => Promise<void>) {
    this.#onOwnerSignOut = onOwnerSignOut;
  }

  get ownerId(): string | undefined {
    return this.#keepers[0]?.session.id;
  }

  handTo(session: ActiveSession): void {
    this.#remove(session.id);
    const stopListening = session.onEnd(async (reason) => {
      if (reason === 'signed_out' && this.ownerId === session.id) await this.#onOwnerSignOut();
      this.#remove(session.id);
    });
    this.#keepers.unshift({ session, stopListening });
  }

  /** Makes a call with the newest credential that still works, and does nothing where none does. */
  async call(action: (heroku: HerokuClient) => Promise<void>): Promise<void> {
    for (const { session } of [...this.#keepers]) {
      try {
        return await action(session.heroku);
      } catch (error) {
        if (!(error instanceof ApiError && error.detail.kind === 'session_expired')) throw error;
      }
    }
  }

  release(): void {
    for (const { stopListening } of this.#keepers.splice(0)) stopListening();
  }

  #remove(sessionId: string): void {
    this.#keepers.find(({ session }) => session.id === sessionId)?.stopListening();
    this.#keepers = this.#keepers.filter(({ session }) => session.id !== sessionId);
  }
}
