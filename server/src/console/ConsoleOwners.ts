import { ApiError } from '../errors.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { ActiveSession } from '../session/sessions.ts';

/**
 * The live sessions that have used a console, whose credentials can stop its dyno. The last one to use it is its
 * current owner, so signing out on a phone leaves alone a console that a tablet has taken over.
 */
export class ConsoleOwners {
  readonly #onOwnerSignOut: () => Promise<void>;
  #owners: { session: ActiveSession; stopListening: () => void }[] = [];

  constructor(onOwnerSignOut: () => Promise<void>) {
    this.#onOwnerSignOut = onOwnerSignOut;
  }

  get current(): ActiveSession | undefined {
    return this.#owners[0]?.session;
  }

  handTo(session: ActiveSession): void {
    this.#remove(session.id);
    const stopListening = session.onEnd(async (reason) => {
      if (reason === 'signed_out' && this.current?.id === session.id) await this.#onOwnerSignOut();
      this.#remove(session.id);
    });
    this.#owners.unshift({ session, stopListening });
  }

  /** Makes a call with the newest credential that still works, and rejects where none does. */
  async call<T>(action: (heroku: HerokuClient) => Promise<T>): Promise<T> {
    for (const { session } of [...this.#owners]) {
      try {
        return await action(session.heroku);
      } catch (error) {
        if (!(error instanceof ApiError && error.detail.kind === 'session_expired')) throw error;
      }
    }
    throw new ApiError('forbidden', 'No device that used this console is signed in any more.');
  }

  release(): void {
    for (const { stopListening } of this.#owners.splice(0)) stopListening();
  }

  #remove(sessionId: string): void {
    this.#owners.find(({ session }) => session.id === sessionId)?.stopListening();
    this.#owners = this.#owners.filter(({ session }) => session.id !== sessionId);
  }
}
