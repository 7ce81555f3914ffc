import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  CONSOLE_SOCKET_PATH,
  fillPath,
  type ConsoleRequest,
  type ConsoleSession,
} from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import type { HerokuClient } from '../heroku/client.ts';
import { startOneOffDyno, stopDyno, type OneOffDyno } from '../heroku/console/oneOffDynos.ts';
import { attachToDyno } from '../heroku/console/rendezvous.ts';
import type { AppRuntime } from '../heroku/shapes.ts';
import type { Services } from '../services.ts';
import type { ActiveSession } from '../session/sessions.ts';
import { Keepers } from './Keepers.ts';
import { Relay, type Attachment } from './Relay.ts';
import type { ViewerSocket } from './Viewer.ts';

/** Heroku closes a console after an hour with no traffic. A little less, since its clock began first. */
const HEROKU_SILENCE_MS = 59 * 60_000;

/** Each wait before the dyno is told to stop again, as a multiple of the first. */
const STOP_BACKOFF = [1, 4, 16, 64];

/** A console from the request for its dyno until that dyno is stopped. */
export class DynoConsole {
  readonly id = randomUUID();
  readonly app: AppRuntime;
  readonly #services: Services;
  readonly #request: ConsoleRequest;
  readonly #relay: Relay;
  readonly #keepers: Keepers;
  readonly #startedAt = new Date();
  readonly #ending = new AbortController();
  readonly #firstStop = Promise.withResolvers<void>();
  readonly #lastStop = Promise.withResolvers<void>();
  readonly #timeLimit: NodeJS.Timeout;
  #dyno: Promise<OneOffDyno | undefined> = Promise.resolve(undefined);
  #endedAt: Date | undefined;

  constructor(services: Services, session: ActiveSession, app: AppRuntime, request: ConsoleRequest) {
    const { consoleGraceMs, consoleMaxSeconds } = services.config;
    this.#services = services;
    this.app = app;
    this.#request = request;
    this.#relay = new Relay(
      { graceMs: consoleGraceMs, stallMs: services.tuning.consoleStallMs },
      () =>
        void this.end(
          new ApiError(
            'timeout',
            'The console waited at a prompt with no one attached, so its dyno was stopped.',
          ),
        ),
    );
    this.#keepers = new Keepers(() => this.end().then(() => this.stopped));
    this.#keepers.handTo(session);
    this.#timeLimit = setTimeout(
      () =>
        void this.end(
          new ApiError('timeout', 'The console reached its time limit, so its dyno was stopped.'),
        ),
      consoleMaxSeconds * 1000,
    );
  }

  get isOpen(): boolean {
    return this.#relay.isOpen;
  }

  /** Settles when the console has ended and nothing more will be tried to stop its dyno. */
  get stopped(): Promise<void> {
    return this.#lastStop.promise;
  }

  describe(): ConsoleSession {
    return {
      ...this.#request,
      id: this.id,
      appId: this.app.id,
      appName: this.app.name,
      attachUrl: fillPath(CONSOLE_SOCKET_PATH, { id: this.app.id, consoleId: this.id }),
      status: this.#relay.status,
      busy: this.#relay.busy,
      startedAt: this.#startedAt.toISOString(),
      expiresAt: new Date(
        this.#startedAt.getTime() + this.#services.config.consoleMaxSeconds * 1000,
      ).toISOString(),
      endedAt: this.#endedAt?.toISOString() ?? null,
    };
  }

  /** Resolves when Heroku has agreed to a dyno, which then boots. */
  async start(heroku: HerokuClient): Promise<void> {
    const starting = startOneOffDyno(
      heroku,
      this.app,
      this.#request,
      this.#services.config.consoleMaxSeconds,
    );
    this.#dyno = starting.catch(() => undefined);
    try {
      void this.#connect(await starting);
    } catch (error) {
      await this.end(error);
      throw error;
    }
  }

  /** A console whose sessions have all expired passes to the next one that asks about it. */
  adoptIfOrphaned(session: ActiveSession): void {
    if (this.isOpen && this.#keepers.ownerId === undefined) this.#keepers.handTo(session);
  }

  endsWith(session: ActiveSession): boolean {
    return this.isOpen && this.#keepers.ownerId === session.id;
  }

  attach(session: ActiveSession, socket: ViewerSocket, from: number): Attachment {
    if (this.isOpen) this.#keepers.handTo(session);
    return this.#relay.attach(socket, from);
  }

  endFor(session: ActiveSession): Promise<void> {
    if (this.isOpen) this.#keepers.handTo(session);
    return this.end();
  }

  /** Resolves once Heroku has been told to stop the dyno. If that failed, it is tried again later. */
  end(error?: unknown): Promise<void> {
    if (this.isOpen) {
      this.#endedAt = new Date();
      clearTimeout(this.#timeLimit);
      this.#relay.close(error);
      this.#ending.abort();
      void this.#stopDyno();
    }
    return this.#firstStop.promise;
  }

  async #connect({ attachUrl }: OneOffDyno): Promise<void> {
    const { config, tuning } = this.#services;
    try {
      const terminal = await attachToDyno(attachUrl, {
        apiUrl: config.herokuApiUrl,
        connectMs: tuning.consoleConnectMs,
        bootMs: tuning.consoleBootMs,
        signal: this.#ending.signal,
      });
      if (!this.isOpen) return;
      terminal.once('close', () => void this.end(this.#whyClosed(terminal.readableEnded)));
      this.#relay.connect(terminal);
    } catch (error) {
      await this.end(error);
    }
  }

  #whyClosed(cleanly: boolean): ApiError | undefined {
    if (this.#relay.silentMs >= HEROKU_SILENCE_MS) {
      return new ApiError(
        'timeout',
        'The console closed after an hour with no input or output, which is Heroku’s limit.',
      );
    }
    return cleanly
      ? undefined
      : new ApiError('platform_unavailable', 'The backend’s connection to the dyno broke.');
  }

  /** Hanging up is not enough: a process can ignore that, and go on costing money. */
  async #stopDyno(): Promise<void> {
    const { log, tuning } = this.#services;
    const dyno = await this.#dyno;
    for (let attempt = 0; dyno; attempt++) {
      try {
        await this.#keepers.call((heroku) => stopDyno(heroku, this.app.id, dyno.name));
        break;
      } catch (error) {
        log.warn({ error }, 'Heroku did not stop a console’s dyno');
        this.#firstStop.resolve();
        const backoff = STOP_BACKOFF[attempt];
        if (backoff === undefined) break;
        await sleep(backoff * tuning.consoleStopRetryMs, undefined, { ref: false });
      }
    }
    this.#keepers.release();
    this.#firstStop.resolve();
    this.#lastStop.resolve();
  }
}
