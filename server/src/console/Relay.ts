import type { Duplex } from 'node:stream';
import type { ConsoleClientFrame, ConsoleStatus } from '@heroku-management/contract';
import { ApiError } from '../errors.ts';
import { Backlog } from './Backlog.ts';
import { PromptWatcher } from './PromptWatcher.ts';
import { Viewer, type ViewerSocket } from './Viewer.ts';

/** Input that a dyno has not read is held in memory, so only this much of it is. */
const MAX_UNREAD_INPUT = 2 * 1024 * 1024;

const TAKEN_OVER = new ApiError('conflict', 'This console was opened on another device or tab.');
const INPUT_UNREAD = new ApiError('too_large', 'The dyno is not reading its input, so no more was sent.');

/** A terminal takes XON as "go on with the output" and hands it to no program, unless that program is in raw mode. */
const XON = '\x11';

export interface RelayTimes {
  /** How long a console waits at a prompt with no socket. */
  graceMs: number;
  /** How long a socket that draws nothing may hold the dyno up. */
  stallMs: number;
  /** How long a job may be silent before a byte is sent to keep Heroku's connection open. */
  keepActiveMs: number;
}

/** What a socket may do once it is attached. All of it is ignored after another socket has taken over. */
export interface Attachment {
  receive(frame: ConsoleClientFrame): void;
  detach(): void;
}

/** Carries a terminal's traffic between one dyno and whichever socket is attached, if any is. */
export class Relay {
  readonly #times: RelayTimes;
  readonly #onAbandoned: () => void;
  readonly #backlog = new Backlog();
  readonly #prompt: PromptWatcher;
  /** A line editor that is told this scrolls for each new row, and so overwrites no output. */
  readonly #cursorAtBottom: string;
  #status: ConsoleStatus = 'connecting';
  #error: unknown;
  #dyno: Duplex | undefined;
  #viewer: Viewer | undefined;
  #replayEnd = 0;
  #reportedBusy: boolean | undefined;
  #lastInputId: string | undefined;
  #lastTrafficAt = Date.now();
  #graceTimer: NodeJS.Timeout | undefined;
  #stallTimer: NodeJS.Timeout | undefined;
  #keepActiveTimer: NodeJS.Timeout | undefined;

  constructor(
    { command, rows }: { command: string; rows: number },
    times: RelayTimes,
    onAbandoned: () => void,
  ) {
    this.#cursorAtBottom = `\x1b[${rows};1R`;
    this.#prompt = new PromptWatcher(command);
    this.#times = times;
    this.#onAbandoned = onAbandoned;
  }

  get status(): ConsoleStatus {
    return this.#status;
  }

  get isOpen(): boolean {
    return this.#status === 'connecting' || this.#status === 'connected';
  }

  get busy(): boolean {
    return this.isOpen && !this.#prompt.atPrompt;
  }

  get silentMs(): number {
    return Date.now() - this.#lastTrafficAt;
  }

  connect(dyno: Duplex): void {
    this.#dyno = dyno;
    this.#status = 'connected';
    this.#lastTrafficAt = Date.now();
    this.#keepActiveTimer = setInterval(() => this.#keepActive(), this.#times.keepActiveMs);
    this.#sendStatus();
    dyno.setEncoding('utf8').on('readable', () => this.#read());
    this.#reconcile();
  }

  attach(socket: ViewerSocket, from: number): Attachment {
    this.#removeViewer((old) => old.end(TAKEN_OVER));
    const viewer = (this.#viewer = new Viewer(socket, this.#backlog, from));
    this.#replayEnd = this.#backlog.end;
    this.#reportedBusy = undefined;
    this.#sendStatus();
    if (from < this.#backlog.start) socket.send({ type: 'gap' });
    if (this.isOpen) viewer.flush();
    else viewer.finish(() => this.#viewer === viewer && this.#removeViewer(() => socket.end(this.#error)));
    this.#reconcile();

    return {
      receive: (frame) => {
        if (this.#viewer !== viewer) return;
        if (frame.type === 'input') this.#input(frame.data, frame.id);
        else if (viewer.acknowledge(frame.offset)) this.#stallTimer?.refresh();
        this.#reconcile();
      },
      detach: () => {
        if (this.#viewer === viewer) this.#removeViewer(() => {});
      },
    };
  }

  /** Hangs up on the dyno. The output stays, for sockets that come later. */
  close(error?: unknown): void {
    this.#status = error ? 'error' : 'closed';
    this.#error = error;
    this.#dyno?.destroy();
    this.#dyno = undefined;
    clearInterval(this.#keepActiveTimer);
    const viewer = this.#viewer;
    viewer?.finish(() => {
      if (this.#viewer !== viewer) return;
      this.#sendStatus();
      this.#removeViewer((socket) => socket.end(error));
    });
    this.#reconcile();
  }

  /** Takes all that has arrived at once. A flood of short lines would otherwise be handled line by line. */
  #read(): void {
    while (this.#dyno && !this.#viewer?.holdsUpDyno) {
      const text = this.#dyno.read() as string | null;
      if (text === null) break;
      this.#output(text);
    }
    this.#reconcile();
  }

  #output(text: string): void {
    this.#noteTraffic();
    this.#backlog.append(text);
    this.#prompt.sawOutput(text);
    this.#viewer?.outputArrived();
    // A background thread can print while the prompt shows, so only a quiet prompt counts.
    this.#graceTimer?.refresh();
  }

  #input(text: string, id: string | undefined): void {
    if (!this.#dyno || text === '') return;
    if (this.#dyno.writableLength > MAX_UNREAD_INPUT)
      return this.#removeViewer((socket) => socket.end(INPUT_UNREAD));
    this.#dyno.write(text);
    this.#noteTraffic();
    this.#prompt.sawInput(text);
    this.#viewer?.typed(text);
    if (id === undefined) return;
    this.#lastInputId = id;
    this.#viewer?.socket.send({ type: 'received', id });
  }

  #noteTraffic(): void {
    this.#lastTrafficAt = Date.now();
    this.#keepActiveTimer?.refresh();
  }

  /** A program that waits for any key would take the byte as its user's answer, which is worse than being closed. */
  #keepActive(): void {
    if (!this.busy || this.#prompt.readsEveryKey) return;
    this.#dyno?.write(XON);
    this.#lastTrafficAt = Date.now();
  }

  #sendStatus(): void {
    const awaitsCursor = this.isOpen && this.#prompt.awaitsCursor;
    this.#viewer?.socket.send({
      type: 'status',
      status: this.#status,
      replayEnd: this.#replayEnd,
      ...(awaitsCursor && { awaitsCursor }),
      ...(this.#prompt.lineInUse && { lineInUse: true }),
      lastInput: this.#lastInputId,
    });
  }

  #removeViewer(closeSocket: (socket: ViewerSocket) => void): void {
    const viewer = this.#viewer;
    this.#viewer = undefined;
    viewer?.release();
    if (viewer) closeSocket(viewer.socket);
    this.#reconcile();
  }

  /** Brings the reading, both timers and the socket's idea of `busy` into line with the present state. */
  #reconcile(): void {
    const behind = this.isOpen && (this.#viewer?.holdsUpDyno ?? false);
    if (this.#stallTimer && !behind) queueMicrotask(() => this.#read());
    this.#stallTimer = keepTimer(this.#stallTimer, behind, this.#times.stallMs, () =>
      this.#removeViewer((socket) => socket.drop()),
    );

    // irb 1.4 asks for the cursor between the statements of a paste, and runs no more of them until it is answered.
    if (this.#dyno && !this.#viewer && this.#prompt.awaitsCursor && this.#prompt.typedAhead)
      this.#input(this.#cursorAtBottom, undefined);

    const unwatched = this.isOpen && !this.#viewer && this.#prompt.atPrompt;
    this.#graceTimer = keepTimer(this.#graceTimer, unwatched, this.#times.graceMs, this.#onAbandoned);

    if (this.#viewer && this.#dyno && this.busy !== this.#reportedBusy) {
      this.#reportedBusy = this.busy;
      this.#viewer.socket.send({ type: 'activity', busy: this.busy });
    }
  }
}

function keepTimer(
  timer: NodeJS.Timeout | undefined,
  wanted: boolean,
  delayMs: number,
  action: () => void,
): NodeJS.Timeout | undefined {
  if (wanted) return timer ?? setTimeout(action, delayMs);
  clearTimeout(timer);
  return undefined;
}
