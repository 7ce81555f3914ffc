import { setTimeout as sleep } from 'node:timers/promises';
import type { ConsoleRequest } from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import { getAppRuntime } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import type { ActiveSession } from '../session/sessions.ts';
import { DynoConsole } from './DynoConsole.ts';

/** Every console of this process. All look-ups go through the account, so none can reach another's. */
export class Consoles {
  readonly #services: Services;
  readonly #byAccount = new Map<string, Set<DynoConsole>>();
  #shuttingDown = false;

  constructor(services: Services) {
    this.#services = services;
  }

  async start(
    session: ActiveSession,
    heroku: HerokuClient,
    appReference: string,
    request: ConsoleRequest,
  ): Promise<DynoConsole> {
    const app = await getAppRuntime(heroku, appReference);
    // Nothing is awaited between this check and taking the place, so a double tap gets one dyno.
    if (this.#shuttingDown) throw new ApiError('platform_unavailable', 'The backend is restarting.');
    if (this.#findOpen(session, app.id)) {
      throw new ApiError('conflict', `You already have a console open on ${app.name}.`);
    }
    const started = new DynoConsole(this.#services, session, app, request);
    this.#keep(session.account.id, started);
    await started.start(heroku);
    return started;
  }

  getOpen(session: ActiveSession, appReference: string): DynoConsole {
    const open = this.#findOpen(session, appReference);
    if (!open) throw new ApiError('not_found', 'You have no console open on this app.');
    return open;
  }

  /** Open, or ended within the grace period. */
  getById(session: ActiveSession, id: string): DynoConsole {
    const found = this.#of(session).find((each) => each.id === id);
    if (!found)
      throw new ApiError('not_found', 'This console has ended, and the backend no longer holds it.');
    return found;
  }

  endingWith(session: ActiveSession): DynoConsole[] {
    return this.#of(session).filter((each) => each.endsWith(session));
  }

  async shutDown(): Promise<void> {
    this.#shuttingDown = true;
    const cause = new ApiError('platform_unavailable', 'The backend was shut down, so the dyno was stopped.');
    const all = [...this.#byAccount.values()].flatMap((consoles) => [...consoles]);
    await Promise.all(all.map((each) => each.end(cause).then(() => each.stopped)));
  }

  #of(session: ActiveSession): DynoConsole[] {
    const consoles = [...(this.#byAccount.get(session.account.id) ?? [])];
    for (const each of consoles) each.adoptIfOrphaned(session);
    return consoles;
  }

  #findOpen(session: ActiveSession, appReference: string): DynoConsole | undefined {
    const wanted = appReference.toLowerCase();
    return this.#of(session).find(({ isOpen, app }) => isOpen && (app.id === wanted || app.name === wanted));
  }

  #keep(accountId: string, kept: DynoConsole): void {
    const consoles = this.#byAccount.get(accountId) ?? new Set();
    this.#byAccount.set(accountId, consoles.add(kept));
    void kept.stopped.then(async () => {
      await sleep(this.#services.config.consoleGraceMs, undefined, { ref: false });
      consoles.delete(kept);
      if (consoles.size === 0) this.#byAccount.delete(accountId);
    });
  }
}
