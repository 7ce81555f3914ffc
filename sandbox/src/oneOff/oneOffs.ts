import { randomBytes } from 'node:crypto';
import { fail } from '../http/errors.ts';
import { LOOPBACK } from '../http/server.ts';
import type { Apps } from '../platform/apps.ts';
import { addDyno, dynoName, isoTime, removeDyno, type App, type Dyno } from '../platform/model.ts';
import type { Runtime, WriteLog } from '../platform/runtime.ts';
import { findSize, tooManyDynos } from '../platform/sizes.ts';
import type { Schedule, Timings } from '../timings.ts';
import { AccountKeys } from './accountKeys.ts';
import { startEchoProgram } from './echoProgram.ts';
import type { Listener } from './listener.ts';
import {
  OneOffDyno,
  type DynoLimits,
  type OneOffRecord,
  type Program,
  type ProgramEvents,
} from './oneOffDyno.ts';
import { startDetachedProgram, startPtyProgram } from './programs.ts';
import { startRendezvous, type RendezvousFault } from './rendezvous.ts';
import { startSshHost, type SshSettings, type SshTarget } from './ssh.ts';

export interface OneOffSettings extends DynoLimits, SshSettings {
  /** `echo` runs a scripted irb in this process, whatever the command. */
  program: 'pty' | 'echo';
  /** The path of the irb to run. The first on PATH unless told. */
  irb: string;
  rendezvousFault: RendezvousFault | null;
  /** For this long a new dyno is not listed, and calls about it answer 404. */
  notFoundMs: number;
  /** For this long a new SSH key is refused. */
  keyDelayMs: number;
}

const defaults: OneOffSettings = {
  program: 'pty',
  irb: 'irb',
  rendezvousFault: null,
  sshFault: null,
  sshSendsExitStatus: true,
  notFoundMs: 0,
  keyDelayMs: 0,
  attachTimeoutMs: 30_000,
  exitTimeoutMs: 1000,
  idleTimeoutMs: 60 * 60_000,
};

export const MAX_TIME_TO_LIVE = 86_400;

export interface OneOffRequest {
  command: string;
  userEmail: string;
  attach?: boolean;
  env?: Record<string, string>;
  size?: string;
  timeToLive?: number;
  /** Runs nothing, and lasts until it is stopped. */
  inert?: boolean;
}

interface Surroundings {
  apps: Apps;
  runtime: Runtime;
  timings: Timings;
  transitions: Schedule;
  log: WriteLog;
  scratchRoot: string;
}

function defaultSize(app: App): string {
  const size = app.formation[0]?.size ?? 'Basic';
  return /^(Standard|Performance)/.test(size) ? 'Standard-1X' : size;
}

/** Every one-off dyno. `dyno` is a name such as `run.1001`, which no two apps share. */
export class OneOffs {
  readonly keys = new AccountKeys();
  readonly #byName = new Map<string, OneOffDyno>();
  readonly #bySecret = new Map<string, OneOffDyno>();
  readonly #sshTargets = new Map<string, SshTarget>();
  readonly #around: Surroundings;
  #settings: OneOffSettings;
  #rendezvous: Listener | undefined;
  #sshHost: Listener | undefined;

  constructor(surroundings: Surroundings, settings: Partial<OneOffSettings> = {}) {
    this.#around = surroundings;
    this.#settings = { ...defaults, ...settings };
  }

  /** Applies to dynos and connections from now on. */
  configure(settings: Partial<OneOffSettings>): void {
    this.#settings = { ...this.#settings, ...settings };
  }

  /** All that were ever made, oldest first, on one app or on all. */
  list(app?: string): OneOffRecord[] {
    const name = app && this.#around.apps.get(app).name;
    return [...this.#byName.values()]
      .map(({ record }) => record)
      .filter((record) => !name || record.app === name);
  }

  running(app?: string): OneOffRecord[] {
    return this.list(app).filter(({ running }) => running);
  }

  /** Someone's forgotten console: it is listed and counts against the plan, and runs nothing. */
  addRunning(
    app: string,
    { command = 'rails console', userEmail = 'colleague@example.com', ageSeconds = 0 } = {},
  ): string {
    const dyno = this.create(this.#around.apps.get(app), { command, userEmail, inert: true });
    dyno.createdAt = isoTime(Date.now() - ageSeconds * 1000);
    return dyno.name;
  }

  /** Sends output to the dyno's client, as if its program had printed it. */
  print(dyno: string, output: Uint8Array | string): void {
    this.#get(dyno).print(Buffer.from(output));
  }

  /** Breaks the client's connection from Heroku's side. */
  dropConnection(dyno: string): void {
    this.#get(dyno).dropConnection();
  }

  stop(dyno: string): void {
    this.#get(dyno).stop('stop');
  }

  create(app: App, request: OneOffRequest): Dyno {
    const { runtime, timings, transitions, log, scratchRoot } = this.#around;
    const { command, userEmail, attach = false, env = {}, timeToLive = MAX_TIME_TO_LIVE, inert } = request;
    const { name: size, maxOneOffs } = findSize(app, request.size ?? defaultSize(app));
    const alike = app.dynos.filter((dyno) => dyno.type === 'run' && dyno.size === size);
    if (alike.length >= maxOneOffs) throw tooManyDynos(maxOneOffs, size);

    const settings = this.#settings;
    const name = dynoName(app, 'run', 1001 + this.#byName.size);
    const secret = randomBytes(32).toString('hex');
    const usesSsh = app.consoleTransport === 'ssh';
    const origin = usesSsh
      ? `https://${LOOPBACK}:${this.#sshHost?.port}`
      : `rendezvous://${LOOPBACK}:${this.#rendezvous?.port}`;
    const attachUrl = attach ? `${origin}/${secret}` : null;
    const dyno = addDyno(app, { name, type: 'run', command, size, attachUrl });
    const programRequest = {
      command,
      env: { DYNO: name, ...env },
      needsLauncher: app.stack === 'cnb',
      irb: settings.irb,
      scratchRoot,
    };

    function startProgram(events: ProgramEvents): Program {
      if (inert || settings.program === 'echo') return startEchoProgram(events);
      if (attach) return startPtyProgram(programRequest, events);
      const onOutput = (line: Buffer | string): void => log(app, `app[${name}]`, String(line));
      return startDetachedProgram(programRequest, { ...events, onOutput });
    }

    const state = { attached: false, input: '', ending: null, running: true };
    const oneOff = new OneOffDyno(
      { app: app.name, name, command, env, timeToLive, size, userEmail, ...state },
      {
        limits: settings,
        startProgram,
        log: (text) => log(app, `heroku[${name}]`, text),
        onUp: () => runtime.setState(app, dyno, 'up'),
        onComplete: () => {
          runtime.setState(app, dyno, 'complete');
          removeDyno(app, dyno);
        },
      },
    );
    this.#byName.set(name, oneOff);
    if (usesSsh) {
      const isInForce = ({ createdAt }: { createdAt: number }): boolean =>
        Date.now() - createdAt >= this.#settings.keyDelayMs;
      this.#sshTargets.set(secret, {
        keys: () =>
          this.keys
            .of(userEmail)
            .filter(isInForce)
            .map(({ parsed }) => parsed),
        attach: (client) => oneOff.attach(client),
      });
    } else {
      this.#bySecret.set(secret, oneOff);
    }
    if (settings.notFoundMs > 0) {
      removeDyno(app, dyno);
      transitions.after(settings.notFoundMs, () => oneOff.record.running && app.dynos.push(dyno));
    }
    log(app, 'app[api]', `Starting process with command \`${command}\` by user ${userEmail}`);

    const boot = (): void => oneOff.boot({ awaitClient: attach });
    if (inert) boot();
    else transitions.after(timings.oneOffBootMs, boot);
    return dyno;
  }

  async listen(): Promise<void> {
    this.#rendezvous = await startRendezvous(
      () => this.#settings.rendezvousFault,
      (secret, client) => {
        const oneOff = this.#bySecret.get(secret);
        if (oneOff) oneOff.attach(client);
        else client.drop();
      },
    );
    this.#sshHost = await startSshHost(
      () => this.#settings,
      (secret) => this.#sshTargets.get(secret),
    );
  }

  async close(): Promise<void> {
    const all = [...this.#byName.values()];
    for (const oneOff of all) oneOff.stop('stop', 'SIGKILL');
    this.#rendezvous?.close();
    this.#sshHost?.close();
    await Promise.all(all.map(({ completed }) => completed));
  }

  #get(name: string): OneOffDyno {
    return this.#byName.get(name) ?? fail(new Error(`The sandbox has no one-off dyno ${name}`));
  }
}
