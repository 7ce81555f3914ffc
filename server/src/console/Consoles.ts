import type { ConsoleRequest } from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import { getAppRuntime } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { Services } from '../services.ts';
import type { ActiveSession } from '../session/sessions.ts';
import { DynoConsole } from './DynoConsole.ts';
import { needsSshKey } from './DynoControl.ts';
import { readStoredConsoles } from './storedConsoles.ts';

/** Each ended console can hold 2 MB of output, so an account keeps only this many. */
export const MAX_ENDED_CONSOLES = 20;

/** Every console of this process. All look-ups go through the account, so none can reach another's. */
export class Consoles {
  readonly #services: Services;
  /** Each account's consoles, oldest first, with the timer that will drop an ended one. */
  readonly #byAccount = new Map<string, Map<DynoConsole, NodeJS.Timeout | undefined>>();
  readonly #restoring = new Map<string, Promise<void>>();
  readonly #startedAt = new Date().toISOString();
  #shuttingDown = false;

  constructor(services: Services) {
    this.#services = services;
  }

  async start(
    session: ActiveSession,
    heroku: HerokuClient,
    appReference: string,
    request: ConsoleRequest & { id: string },
  ): Promise<DynoConsole> {
    const app = await getAppRuntime(heroku, appReference);
    // Nothing is awaited between this check and taking the place, so a double tap gets one dyno.
    if (this.#shuttingDown) throw new ApiError('platform_unavailable', 'The backend is restarting.');
    if (this.#findOpen(session, app.id)) {
      throw new ApiError('conflict', `You already have a console open on ${app.name}.`);
    }
    if (app.inPrivateSpace && request.allowSshKey === false) throw needsSshKey();

    const { id, command, cols, rows, fontSize } = request;
    const startedAt = new Date().toISOString();
    const identity = { id, appId: app.id, appName: app.name, command, cols, rows, fontSize, startedAt };
    const started = new DynoConsole(this.#services, session, identity);
    this.#keep(session, started);
    await started.start(heroku, app, request);
    return started;
  }

  /** Takes up, once for each session, the consoles that an earlier process left in the store. */
  restore(session: ActiveSession): Promise<void> {
    const restoring =
      this.#restoring.get(session.id) ??
      readStoredConsoles(session).then(
        (all) => {
          for (const stored of all.filter(({ identity }) => !this.#findById(session, identity.id)))
            this.#keep(session, DynoConsole.restore(this.#services, session, stored, this.#startedAt));
        },
        () => void this.#restoring.delete(session.id),
      );
    this.#restoring.set(session.id, restoring);
    return restoring;
  }

  getOpen(session: ActiveSession, appReference: string): DynoConsole {
    const open = this.#findOpen(session, appReference);
    if (!open) throw new ApiError('not_found', 'You have no console open on this app.');
    return open;
  }

  getById(session: ActiveSession, id: string): DynoConsole {
    const found = this.#findById(session, id);
    if (!found)
      throw new ApiError('not_found', 'This console has ended, and the backend no longer holds it.');
    return found;
  }

  /** The newest comes first. */
  onApp(session: ActiveSession, appReference: string): DynoConsole[] {
    return this.#of(session)
      .filter(
        ({ identity, isDismissed }) =>
          !isDismissed && [identity.appId, identity.appName].includes(appReference),
      )
      .toSorted((a, b) => b.identity.startedAt.localeCompare(a.identity.startedAt));
  }

  endingWith(session: ActiveSession): DynoConsole[] {
    return this.#of(session).filter((each) => each.endsWith(session));
  }

  async dismiss(session: ActiveSession, dismissed: DynoConsole): Promise<void> {
    if (dismissed.isOpen) throw new ApiError('conflict', 'This console is still open. End it first.');
    const storing = dismissed.dismiss();
    this.#prune(session.account.id);
    await storing;
  }

  async shutDown(): Promise<void> {
    this.#shuttingDown = true;
    const all = [...this.#byAccount.values()].flatMap((consoles) => [...consoles.keys()]);
    await Promise.all(all.map((each) => each.shutDown()));
  }

  #of(session: ActiveSession): DynoConsole[] {
    const consoles = [...(this.#byAccount.get(session.account.id)?.keys() ?? [])];
    for (const each of consoles) each.adoptIfOrphaned(session);
    return consoles;
  }

  #findById(session: ActiveSession, id: string): DynoConsole | undefined {
    return this.#of(session).find(({ identity }) => identity.id === id);
  }

  #findOpen(session: ActiveSession, appReference: string): DynoConsole | undefined {
    return this.onApp(session, appReference).find(({ isOpen }) => isOpen);
  }

  #keep(session: ActiveSession, kept: DynoConsole): void {
    const accountId = session.account.id;
    const consoles = this.#byAccount.get(accountId) ?? new Map();
    this.#byAccount.set(accountId, consoles.set(kept, undefined));
    void kept.settled.then(() => {
      const leftMs =
        Date.parse(kept.describe().endedAt!) + this.#services.tuning.consoleResultMs - Date.now();
      consoles.set(kept, setTimeout(() => this.dismiss(session, kept), Math.max(0, leftMs)).unref());
      this.#prune(accountId);
    });
  }

  /** Drops the settled consoles that were dismissed, and the oldest of them beyond the limit. */
  #prune(accountId: string): void {
    const consoles = this.#byAccount.get(accountId);
    if (!consoles) return;
    const settled = [...consoles].flatMap(([each, timer]) => (timer ? [each] : []));
    for (const each of settled.filter(({ isDismissed }) => !isDismissed).slice(0, -MAX_ENDED_CONSOLES))
      void each.dismiss();
    for (const each of settled.filter(({ isDismissed }) => isDismissed)) {
      clearTimeout(consoles.get(each));
      consoles.delete(each);
    }
    if (consoles.size === 0) this.#byAccount.delete(accountId);
  }
}
