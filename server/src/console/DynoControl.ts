import { NEEDS_SSH_KEY, type ConsoleEnding, type ConsoleRequest } from '@heroku-management/contract';
import * as z from 'zod';
import { ApiError, errorDetail } from '../errors.ts';
import { listDynos } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import { readExit, type DynoExit } from '../heroku/console/dynoLog.ts';
import {
  findLostDyno,
  startOneOffDyno,
  stopDyno,
  type LostStart,
  type OneOffDyno,
} from '../heroku/console/oneOffDynos.ts';
import { attachByRendezvous } from '../heroku/console/rendezvous.ts';
import { removeTemporaryKeys } from '../heroku/console/sshKeys.ts';
import type { DynoTerminal } from '../heroku/console/terminal.ts';
import type { AppRuntime } from '../heroku/shapes.ts';
import type { Services } from '../services.ts';
import type { ConsoleOwners } from './ConsoleOwners.ts';
import { keepTrying, LOOK_BACKOFF, STOP_BACKOFF } from './retries.ts';

export const needsSshKey = (): ApiError =>
  new ApiError(
    'refused',
    'This app’s consoles need SSH, and so a temporary key on your Heroku account, which you have not allowed.',
    { needs: NEEDS_SSH_KEY },
  );

/** All that is needed to clean up after a console, also for another process. */
export const DynoFacts = z.object({
  dyno: z.object({ id: z.string(), name: z.string() }).optional(),
  dynoState: z.enum(['stopping', 'stopped', 'may_be_running']),
  wasAttached: z.boolean(),
  mayHaveSshKey: z.boolean(),
});
export type DynoFacts = z.infer<typeof DynoFacts>;

export interface DynoControlSetup {
  consoleId: string;
  appId: string;
  owners: ConsoleOwners;
  onFactsChanged(): void;
  /** Given for a dyno that an earlier process started. */
  inherited?: DynoFacts;
}

/** Everything that one console asks of Heroku: it starts the dyno, attaches to it, and leaves nothing behind. */
export class DynoControl {
  readonly facts: DynoFacts;
  /** Dynos that look like the one whose start went unanswered, but may be a colleague's. */
  lookAlikes: string[] = [];
  readonly #services: Services;
  readonly #setup: DynoControlSetup;
  readonly #hangUp = new AbortController();
  #starting: Promise<unknown> = Promise.resolve();
  #attaching: Promise<unknown> = Promise.resolve();
  #lostStart: LostStart | undefined;

  constructor(services: Services, setup: DynoControlSetup) {
    this.#services = services;
    this.#setup = setup;
    this.facts = setup.inherited ?? { dynoState: 'stopping', wasAttached: false, mayHaveSshKey: false };
  }

  start(heroku: HerokuClient, app: AppRuntime, given: ConsoleRequest, email: string): Promise<OneOffDyno> {
    const request = { ...given, id: this.#setup.consoleId };
    const sentAt = Date.now();
    const starting = startOneOffDyno(heroku, app, request, this.#services.config.consoleMaxSeconds);
    this.#starting = starting.then(
      ({ id, name }) => this.#learn({ dyno: { id, name } }),
      (error: unknown) => {
        if (errorDetail(error).outcome !== 'unknown') return;
        this.#lostStart = { app, request, email, sentAt, lostAt: Date.now() };
      },
    );
    return starting;
  }

  async attach(app: AppRuntime, dyno: OneOffDyno, request: ConsoleRequest): Promise<DynoTerminal> {
    const opening = this.#openTerminal(app, dyno, request);
    this.#attaching = opening
      .then(() => {
        this.#learn({ wasAttached: true });
        void this.ensureKeyRemoved();
      })
      .catch(() => {});
    return opening;
  }

  hangUp(): void {
    this.#hangUp.abort();
  }

  /** Hanging up is not enough, because a process can ignore that and go on costing money. */
  async stop(onAsked: () => void): Promise<void> {
    const { owners, inherited } = this.#setup;
    await this.#starting;
    if (this.#lostStart) await this.#findLostDyno(this.#lostStart);
    await this.#keepTrying(STOP_BACKOFF, async () => {
      await this.#askToStop((action) => owners.call(action), { isLate: !!inherited });
      onAsked();
      return this.facts.dynoState === 'stopped' || !this.facts.dyno || !owners.current;
    });
    this.#acceptAsGone();
  }

  async stopAgain(heroku: HerokuClient): Promise<void> {
    await this.#askToStop((action) => action(heroku), { isLate: true });
    this.#acceptAsGone();
  }

  async ensureKeyRemoved(): Promise<void> {
    await this.#attaching;
    await this.#keepTrying(STOP_BACKOFF, () => this.#removeKey().then(() => true));
  }

  /** A rendezvous connection just closes, so only the app's log tells how the command ended. */
  async readExit(): Promise<DynoExit | undefined> {
    const { owners, appId } = this.#setup;
    const exit = await this.#keepTrying(LOOK_BACKOFF, () =>
      owners.call((heroku) =>
        readExit(heroku, this.#services.config.herokuApiUrl, appId, this.facts.dyno!.name),
      ),
    );
    if (exit) this.noteExit();
    return exit;
  }

  /** A dyno whose command has exited needs no stopping. */
  noteExit(): void {
    this.#learn({ dynoState: 'stopped' });
  }

  async #openTerminal(app: AppRuntime, dyno: OneOffDyno, request: ConsoleRequest): Promise<DynoTerminal> {
    const { config, tuning } = this.#services;
    const options = {
      apiUrl: config.herokuApiUrl,
      connectMs: tuning.consoleConnectMs,
      bootMs: app.inPrivateSpace ? tuning.consoleSpaceBootMs : tuning.consoleBootMs,
      signal: this.#hangUp.signal,
    };
    if (!/^https?:/i.test(dyno.attachUrl)) return attachByRendezvous(dyno.attachUrl, options);

    if (!request.allowSshKey) throw needsSshKey();
    this.#learn({ mayHaveSshKey: true });
    // Most backends never need the SSH library, which is slow to load.
    const { attachBySsh } = await import('../heroku/console/ssh.ts');
    const { consoleId, owners } = this.#setup;
    const { cols, rows } = request;
    return owners.call((heroku) =>
      attachBySsh(heroku, app.id, dyno, {
        ...options,
        consoleId,
        cols,
        rows,
        retryMs: tuning.consoleRetryMs,
      }),
    );
  }

  /** A late stop first checks that the name has not passed to another dyno. */
  async #askToStop(call: ConsoleOwners['call'], { isLate }: { isLate: boolean }): Promise<void> {
    const { appId } = this.#setup;
    const { dyno, dynoState, wasAttached } = this.facts;
    if (!dyno || dynoState === 'stopped') return;
    let state: ConsoleEnding['dynoState'] = 'may_be_running';
    try {
      const wasFound = await call(async (heroku) => {
        if (isLate && !(await listDynos(heroku, appId)).some(({ id }) => id === dyno.id)) return false;
        return stopDyno(heroku, appId, dyno.name);
      });
      // Heroku may not know a new dyno yet, so a 404 is final only for one that was attached.
      state = wasFound || wasAttached ? 'stopped' : 'stopping';
    } catch (error) {
      this.#services.log.warn({ error }, 'Heroku did not stop a console’s dyno');
    }
    // The log may have shown the exit meanwhile.
    if (this.facts.dynoState !== 'stopped') this.#learn({ dynoState: state });
  }

  /** After the last try, a dyno that Heroku still does not know is gone, or never existed. */
  #acceptAsGone(): void {
    if (this.facts.dynoState === 'stopping') this.#learn({ dynoState: 'stopped' });
  }

  async #findLostDyno(lost: LostStart): Promise<void> {
    let hasLooked = false;
    const own = await this.#keepTrying(LOOK_BACKOFF, async () => {
      const { herokuApiUrl } = this.#services.config;
      const found = await this.#setup.owners.call((heroku) => findLostDyno(heroku, herokuApiUrl, lost));
      this.lookAlikes = found.similar;
      hasLooked = true;
      return found.own;
    });
    if (own) this.#learn({ dyno: { id: own.id, name: own.name } });
    else if (!hasLooked || this.lookAlikes.length > 0) this.#learn({ dynoState: 'may_be_running' });
  }

  async #removeKey(): Promise<void> {
    if (!this.facts.mayHaveSshKey) return;
    await this.#setup.owners.call((heroku) => removeTemporaryKeys(heroku, this.#setup.consoleId));
    this.#learn({ mayHaveSshKey: false });
  }

  #keepTrying<T>(backoff: number[], attempt: () => Promise<T>): Promise<T | undefined> {
    return keepTrying(backoff, this.#services.tuning.consoleRetryMs, attempt);
  }

  #learn(facts: Partial<DynoFacts>): void {
    Object.assign(this.facts, facts);
    this.#setup.onFactsChanged();
  }
}
