import { setTimeout as sleep } from 'node:timers/promises';
import {
  CONSOLE_SOCKET_PATH,
  fillPath,
  type ConsoleEnding,
  type ConsoleRequest,
  type ConsoleSession,
} from '@heroku-management/contract';
import { ApiError, errorDetail } from '../errors.ts';
import type { HerokuClient } from '../heroku/client.ts';
import type { DynoTerminal } from '../heroku/console/terminal.ts';
import type { AppRuntime } from '../heroku/shapes.ts';
import { logIfUnexpected } from '../http/answers.ts';
import type { Services } from '../services.ts';
import type { ActiveSession } from '../session/sessions.ts';
import { ConsoleOwners } from './ConsoleOwners.ts';
import { DynoControl, type DynoFacts } from './DynoControl.ts';
import { describeExit, describeLookAlikes, endings, failures } from './endings.ts';
import { Relay, type Attachment } from './Relay.ts';
import { storeConsole, type StoredConsole } from './storedConsoles.ts';
import type { ViewerSocket } from './Viewer.ts';

/** Heroku closes a console after an hour with no traffic. This is a little less, since its clock began first. */
const HEROKU_SILENCE_MS = 59 * 60_000;

type Identity = StoredConsole['identity'] & { command: string };

/** A console, from the request for its dyno until its result is dismissed. */
export class DynoConsole {
  readonly identity: Identity;
  readonly #services: Services;
  readonly #relay: Relay;
  readonly #control: DynoControl;
  readonly #owners = new ConsoleOwners(() => this.#endCompletely(endings.signedOut));
  /** The sessions under which the store holds this console. */
  readonly #storedFor = new Map<string, ActiveSession>();
  readonly #firstStop = Promise.withResolvers<void>();
  readonly #settled = Promise.withResolvers<void>();
  readonly #isRestored: boolean;
  #timeLimit: NodeJS.Timeout | undefined;
  #cleanedUp: Promise<unknown> | undefined;
  #storing: Promise<unknown> = Promise.resolve();
  #result: StoredConsole['result'];
  #isFinal = false;
  #isDismissed = false;

  constructor(services: Services, session: ActiveSession, identity: Identity, inherited?: DynoFacts) {
    const { config, tuning } = services;
    this.#services = services;
    this.identity = identity;
    this.#isRestored = inherited !== undefined;
    this.#relay = new Relay(
      identity,
      {
        graceMs: config.consoleGraceMs,
        stallMs: tuning.consoleStallMs,
        keepActiveMs: tuning.consoleKeepActiveMs,
      },
      () => void this.#end(failures.idle),
    );
    this.#control = new DynoControl(services, {
      consoleId: identity.id,
      appId: identity.appId,
      owners: this.#owners,
      onFactsChanged: () => this.#factsChanged(),
      inherited,
    });
    this.#owners.handTo(session);
    this.#storedFor.set(session.id, session);
  }

  /** Takes up a console that an earlier process left in the store, and stops its dyno if that may still run. */
  static restore(
    services: Services,
    session: ActiveSession,
    stored: StoredConsole,
    diedBy: string,
  ): DynoConsole {
    const { identity, facts, result } = stored;
    const restored = new DynoConsole(services, session, { ...identity, command: '' }, facts);
    const cause =
      result && (result.failed ? new ApiError('platform_unavailable', result.message) : result.message);
    void restored.#end(cause ?? failures.killed);
    Object.assign(restored.#result!, result ?? { endedAt: diedBy });
    return restored;
  }

  get isOpen(): boolean {
    return this.#relay.isOpen;
  }

  get isDismissed(): boolean {
    return this.#isDismissed;
  }

  /** Resolves when the console has ended and its ending is final. */
  get settled(): Promise<void> {
    return this.#settled.promise;
  }

  describe(): ConsoleSession {
    const { id, appId, startedAt } = this.identity;
    return {
      ...this.identity,
      attachUrl: fillPath(CONSOLE_SOCKET_PATH, { id: appId, consoleId: id }),
      status: this.#relay.status,
      busy: this.#relay.busy,
      expiresAt: new Date(
        Date.parse(startedAt) + this.#services.config.consoleMaxSeconds * 1000,
      ).toISOString(),
      endedAt: this.#result?.endedAt ?? null,
      dyno: this.#control.facts.dyno?.name,
      ending: this.#describeEnding(),
    };
  }

  /** Resolves when Heroku has agreed to a dyno, which then boots. */
  async start(heroku: HerokuClient, app: AppRuntime, request: ConsoleRequest): Promise<void> {
    const limitMs = this.#services.config.consoleMaxSeconds * 1000;
    this.#timeLimit = setTimeout(() => void this.#end(failures.timeLimit), limitMs);
    try {
      const dyno = await this.#control.start(heroku, app, request, this.#owners.current!.account.email);
      if (this.isOpen) void this.#connect(this.#control.attach(app, dyno, request));
      await this.#storing;
    } catch (error) {
      // A refusal is the caller's answer, and leaves no result to keep.
      this.#isDismissed = errorDetail(error).outcome !== 'unknown';
      void this.#end(this.#isDismissed ? error : failures.answerLost);
      throw error;
    }
  }

  /** A console whose sessions have all expired passes to the next one that asks about it. */
  adoptIfOrphaned(session: ActiveSession): void {
    if (!this.#owners.current) this.#handTo(session);
  }

  endsWith(session: ActiveSession): boolean {
    return this.isOpen && this.#owners.current?.id === session.id;
  }

  attach(session: ActiveSession, socket: ViewerSocket, from: number): Attachment {
    this.#handTo(session);
    return this.#relay.attach(socket, from);
  }

  /** Resolves once Heroku has been asked to stop the dyno. It is asked again if an earlier stop failed. */
  stopFor(session: ActiveSession): Promise<void> {
    this.#handTo(session);
    const hasFailed = this.#control.facts.dynoState === 'may_be_running';
    return hasFailed ? this.#control.stopAgain(session.heroku) : this.#end(endings.byUser);
  }

  shutDown(): Promise<void> {
    return this.#endCompletely(failures.shutDown);
  }

  async dismiss(): Promise<void> {
    this.#isDismissed = true;
    await this.#store();
  }

  #describeEnding(): ConsoleEnding | undefined {
    if (!this.#result) return undefined;
    const { message, exitStatus } = this.#result;
    const sentences = [
      message,
      describeLookAlikes(this.#control.lookAlikes),
      this.#isRestored && endings.outputLost,
    ];
    const { dynoState } = this.#control.facts;
    return { message: sentences.filter(Boolean).join(' '), exitStatus, dynoState, final: this.#isFinal };
  }

  #handTo(session: ActiveSession): void {
    if (!this.isOpen) return;
    this.#owners.handTo(session);
    if (this.#storedFor.has(session.id)) return;
    this.#storedFor.set(session.id, session);
    void this.#store();
  }

  async #connect(opening: Promise<DynoTerminal>): Promise<void> {
    try {
      const { stream, closed } = await opening;
      if (!this.isOpen) return;
      this.#relay.connect(stream);
      const { cleanly, exitStatus } = await closed;
      if (!this.isOpen) return;
      if (exitStatus !== undefined) {
        this.#control.noteExit();
        void this.#end(describeExit({ exitStatus }));
        this.#result!.exitStatus = exitStatus;
      } else if (this.#relay.silentMs >= HEROKU_SILENCE_MS) void this.#end(failures.silence);
      else if (cleanly) void this.#end(endings.closed, this.#explainClose());
      else void this.#end(failures.broken);
    } catch (error) {
      if (this.isOpen) logIfUnexpected(this.#services.log, error);
      void this.#end(error);
    }
  }

  async #explainClose(): Promise<void> {
    const exit = await this.#control.readExit();
    const told = exit && { message: describeExit(exit), exitStatus: exit.exitStatus };
    Object.assign(this.#result!, told ?? { message: endings.exitUnknown });
  }

  /** The cause is a sentence for an ordinary ending, and otherwise an error. Resolves after the first try to stop. */
  #end(cause: unknown, explaining?: Promise<void>): Promise<void> {
    if (this.isOpen) {
      const error = typeof cause === 'string' ? undefined : cause;
      const message = error ? errorDetail(error).message : String(cause);
      this.#result = { endedAt: new Date().toISOString(), message, failed: error !== undefined };
      clearTimeout(this.#timeLimit);
      this.#relay.close(error);
      this.#control.hangUp();
      void this.#store();
      this.#cleanedUp = Promise.all([this.#stopDyno(explaining), this.#control.ensureKeyRemoved()]);
      void Promise.all([this.#cleanedUp, explaining]).then(() => this.#settle());
    }
    return this.#firstStop.promise;
  }

  /** Waits for the whole clean-up, because the credential or the process is about to go away. */
  async #endCompletely(cause: unknown): Promise<void> {
    await this.#end(cause);
    await this.#cleanedUp;
    await this.#storing;
  }

  async #stopDyno(explaining?: Promise<void>): Promise<void> {
    // A stop that overtook the command's own exit would appear in the log as its cause.
    if (explaining) await Promise.race([explaining, sleep(2 * this.#services.tuning.consoleRetryMs)]);
    await this.#control.stop(this.#firstStop.resolve);
  }

  #settle(): void {
    this.#isFinal = true;
    this.#owners.release();
    void this.#store();
    this.#settled.resolve();
  }

  #factsChanged(): void {
    // The user may have dismissed the console while its dyno still seemed to be stopping.
    if (this.#control.facts.dynoState === 'may_be_running') this.#isDismissed = false;
    void this.#store();
  }

  /** Writes follow each other, and each stores the state at its own turn. A store that is away ends no console. */
  #store(): Promise<unknown> {
    return (this.#storing = this.#storing
      .then(() => {
        const { identity } = this;
        const isNeeded = !(this.#isDismissed && this.#isFinal);
        const stored = isNeeded ? { identity, facts: this.#control.facts, result: this.#result } : undefined;
        return Promise.all(
          [...this.#storedFor.values()].map((each) => storeConsole(each, identity.id, stored)),
        );
      })
      .catch((error: unknown) => this.#services.log.warn({ error }, 'a console was not stored')));
  }
}
