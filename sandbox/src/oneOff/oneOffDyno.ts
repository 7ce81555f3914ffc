import type { Duplex } from 'node:stream';
import { Schedule } from '../timings.ts';

/** What runs inside a one-off dyno. */
export interface Program {
  write: (input: Buffer) => void;
  signal: (signal: 'SIGHUP' | 'SIGTERM' | 'SIGKILL') => void;
  pause: () => void;
  resume: () => void;
}

export interface ProgramEvents {
  onOutput: (output: Buffer | string) => void;
  onExit: (status: number) => void;
}

/** Whoever is attached to a dyno, over either transport. */
export interface DynoClient {
  stream: Duplex;
  /** Sent when the dyno is up, before any output. */
  greeting?: string;
  onHangUp: (listener: () => void) => void;
  /** Closes the connection once the output has left. There is no status if the program never ran. */
  finish: (exitStatus?: number) => void;
  drop: () => void;
}

export interface DynoLimits {
  /** How long a booted dyno waits for its client (R13). */
  attachTimeoutMs: number;
  /** From SIGTERM to SIGKILL. Heroku allows 30 seconds. */
  exitTimeoutMs: number;
  /** Heroku hangs up after an hour with no traffic. */
  idleTimeoutMs: number;
}

export type Ending = 'exit' | 'stop' | 'hangUp' | 'timeToLive' | 'noClient';

/** What a test can see of a one-off dyno. */
export interface OneOffRecord {
  app: string;
  name: string;
  command: string;
  env: Record<string, string>;
  timeToLive: number;
  size: string;
  userEmail: string;
  attached: boolean;
  /** The last 64 KiB that its client sent. */
  input: string;
  /** The first thing that told it to end. The dyno may still be running. */
  ending: Ending | null;
  running: boolean;
}

interface DynoHost {
  limits: DynoLimits;
  startProgram: (events: ProgramEvents) => Program;
  log: (text: string) => void;
  onUp: () => void;
  onComplete: () => void;
}

const INPUT_KEPT = 64 * 1024;

/** One one-off dyno's life: boot, wait for a client, run, end. */
export class OneOffDyno {
  readonly record: OneOffRecord;
  readonly completed: Promise<void>;
  readonly #complete: () => void;
  readonly #host: DynoHost;
  readonly #timers = new Schedule();
  #booted = false;
  #claimed = false;
  #client: DynoClient | undefined;
  #idleTimer: NodeJS.Timeout | undefined;
  #program: Program | undefined;

  constructor(record: OneOffRecord, host: DynoHost) {
    this.record = record;
    this.#host = host;
    ({ promise: this.completed, resolve: this.#complete } = Promise.withResolvers<void>());
    this.#timers.after(record.timeToLive * 1000, () => this.stop('timeToLive'));
  }

  boot({ awaitClient }: { awaitClient: boolean }): void {
    if (!this.record.running) return;
    this.#booted = true;
    if (this.#client || !awaitClient) return this.#run();
    this.#host.log('Awaiting client');
    this.#timers.after(this.#host.limits.attachTimeoutMs, () => {
      if (this.#program) return;
      this.#host.log('Error R13 (Attach error) -> Failed to attach to process');
      this.stop('noClient');
    });
  }

  /** A dyno takes one client in its life. */
  attach(client: DynoClient): void {
    if (this.#claimed || !this.record.running) return client.drop();
    this.#claimed = true;
    this.#client = client;
    this.record.attached = true;

    const decoder = new TextDecoder();
    this.#idleTimer = setTimeout(client.drop, this.#host.limits.idleTimeoutMs);
    client.onHangUp(() => this.#hangUp());
    client.stream.on('drain', () => this.#program?.resume());
    client.stream.pause().on('data', (input: Buffer) => {
      this.#idleTimer?.refresh();
      this.record.input += decoder.decode(input, { stream: true });
      if (this.record.input.length > 2 * INPUT_KEPT) this.record.input = this.record.input.slice(-INPUT_KEPT);
      if (this.record.running) this.#program?.write(input);
    });
    // Input waits in the socket until there is a program to take it.
    if (this.#booted) this.#run();
  }

  print(output: Buffer | string): void {
    const stream = this.#client?.stream;
    if (!stream?.writable) return;
    this.#idleTimer?.refresh();
    if (!stream.write(output)) this.#program?.pause();
  }

  dropConnection(): void {
    this.#client?.drop();
  }

  stop(ending: Ending, signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): void {
    if (!this.record.running) return;
    this.record.ending ??= ending;
    const program = this.#program;
    if (!program) return this.#finish();
    this.#host.log(`Stopping all processes with ${signal}`);
    program.signal(signal);
    this.#timers.after(this.#host.limits.exitTimeoutMs, () => program.signal('SIGKILL'));
  }

  #run(): void {
    if (this.#client?.greeting) this.print(this.#client.greeting);
    this.#host.log(`Starting process with command \`${this.record.command}\``);
    this.#host.onUp();
    this.#program = this.#host.startProgram({
      onOutput: (output) => this.print(output),
      onExit: (status) => {
        this.#host.log(`Process exited with status ${status}`);
        this.#finish(status);
      },
    });
    this.#client?.stream.resume();
  }

  #hangUp(): void {
    clearTimeout(this.#idleTimer);
    this.#client = undefined;
    this.record.attached = false;
    if (!this.record.running) return;
    if (!this.#program) return this.stop('hangUp');
    this.record.ending ??= 'hangUp';
    this.#host.log('Client connection closed. Sending SIGHUP to all processes');
    this.#program.resume();
    this.#program.signal('SIGHUP');
    this.#timers.after(this.#host.limits.exitTimeoutMs, () =>
      this.#host.log(
        'Error R16 (Detached) -> An attached process is not responding to SIGHUP after its external connection was closed.',
      ),
    );
  }

  #finish(exitStatus?: number): void {
    this.record.ending ??= 'exit';
    this.record.running = false;
    this.#timers.clear();
    this.#client?.finish(exitStatus);
    this.#host.onComplete();
    this.#complete();
  }
}
