import type { ConsoleFrame } from '@heroku-management/contract';
import type { FrameSocket } from '../http/frameSocket.ts';
import { SendWindow } from '../http/SendWindow.ts';
import type { Backlog } from './Backlog.ts';

/** How far a terminal may fall behind before the dyno has to wait. Any more, and Ctrl-C would feel slow. */
export const WINDOW = 128 * 1024;

/** How long output may queue in the network. The prompt that Ctrl-C brings has to wait behind it. */
const QUEUE_MS = 250;
const SMALLEST_IN_FLIGHT = 16 * 1024;

const FRAME_LENGTH = 32 * 1024;

/** An echo leaves at once. Only a flood of small writes is gathered, for one screen refresh at most. */
const BATCH_MS = 16;
const FRAMES_PER_BATCH = 16;

/**
 * Megabytes can wait between the dyno and the backend while a terminal is slow, and the prompt that Ctrl-C brings is behind them all.
 * So after Ctrl-C the dyno is read at full speed until the next Return, and output is held until it falls quiet.
 * A job may ignore Ctrl-C, so both have a limit.
 */
const CTRL_C = '\x03';
const HURRY_MS = 5000;
const LONGEST_HOLD_MS = 1000;
const QUIET_MS = 25;

/** If hurrying finds more than the first amount, only the job's last words and the prompt are sent. */
const MOST_TO_CATCH_UP = 256 * 1024;
const KEPT_AFTER_SKIP = 32 * 1024;

export type ViewerSocket = Pick<
  FrameSocket<ConsoleFrame>,
  'isOpen' | 'send' | 'sendJson' | 'ping' | 'end' | 'drop'
>;

/** One socket's place in a console's output: how much it was sent, and how much it has drawn. */
export class Viewer {
  readonly socket: ViewerSocket;
  readonly #backlog: Backlog;
  readonly #link: SendWindow;
  #onAllSent: (() => void) | undefined;
  #sent: number;
  #acked: number;
  #framesInBatch = 0;
  #batchTimer: NodeJS.Timeout | undefined;
  #hurryUntil = 0;
  #heldSince = 0;
  #quietTimer: NodeJS.Timeout | undefined;

  constructor(socket: ViewerSocket, backlog: Backlog, from: number) {
    this.socket = socket;
    this.#backlog = backlog;
    this.#link = new SendWindow(socket, {
      queueMs: QUEUE_MS,
      smallestBytes: SMALLEST_IN_FLIGHT,
      onRoom: () => this.#quietTimer || this.flush(),
    });
    this.#sent = this.#acked = Math.min(Math.max(from, backlog.start), backlog.end);
  }

  get holdsUpDyno(): boolean {
    return this.#isBehind && !this.#isHurrying;
  }

  get #isBehind(): boolean {
    return this.#backlog.end - this.#acked >= WINDOW;
  }

  get #isHurrying(): boolean {
    return performance.now() < this.#hurryUntil;
  }

  /** Returns whether the terminal has made progress. */
  acknowledge(offset: number): boolean {
    const drawn = Math.min(offset, this.#sent);
    if (drawn <= this.#acked) return false;
    this.#acked = drawn;
    return true;
  }

  typed(text: string): void {
    this.#framesInBatch = 0;
    if (text.includes('\r')) this.#hurryUntil = 0;
    if (!text.includes(CTRL_C)) return;
    this.#hurryUntil = performance.now() + HURRY_MS;
    if (this.#isBehind || !this.#link.hasRoom) this.#waitForQuiet();
  }

  outputArrived(): void {
    if (this.#isHurrying && (this.#isBehind || !this.#link.hasRoom || this.#quietTimer))
      return this.#waitForQuiet();
    this.#batchTimer ??= setTimeout(() => {
      this.#batchTimer = undefined;
      this.#framesInBatch = 0;
      this.flush();
    }, BATCH_MS);
    if (this.#framesInBatch++ < FRAMES_PER_BATCH || this.#backlog.end - this.#sent >= FRAME_LENGTH)
      this.flush();
  }

  /** Sends as much as the link has room for. */
  flush(): void {
    // What is left after a skip holds the prompt, so it does not wait for room.
    const isUrgent = this.#quietTimer !== undefined && this.#skipAhead();
    while (this.#sent < this.#backlog.end && (isUrgent || this.#link.hasRoom) && this.socket.isOpen) {
      if (this.#sent < this.#backlog.start) this.#skipTo(this.#backlog.start);
      const data = this.#backlog.read(this.#sent, Math.min(FRAME_LENGTH, Math.floor(this.#link.frameBytes)));
      this.#sent += data.length;
      const json = JSON.stringify({ type: 'output', data, offset: this.#sent } satisfies ConsoleFrame);
      this.socket.sendJson(json);
      this.#link.add(Buffer.byteLength(json));
    }
    if (this.#sent === this.#backlog.end) this.#onAllSent?.();
  }

  /** Calls back once the rest of the output has left. No more may be added to the backlog. */
  finish(onAllSent: () => void): void {
    this.#onAllSent = onAllSent;
    this.flush();
  }

  release(): void {
    clearTimeout(this.#batchTimer);
    clearTimeout(this.#quietTimer);
    this.#batchTimer = this.#quietTimer = undefined;
  }

  #waitForQuiet(): void {
    if (!this.#quietTimer) this.#heldSince = performance.now();
    if (performance.now() - this.#heldSince > LONGEST_HOLD_MS) return this.flush();
    this.release();
    this.#quietTimer = setTimeout(() => this.flush(), QUIET_MS);
  }

  /** Returns whether anything was skipped. On a slow link less is caught up, and less is kept. */
  #skipAhead(): boolean {
    this.release();
    if (this.#backlog.end - this.#sent <= Math.min(MOST_TO_CATCH_UP, this.#link.size / 2)) return false;
    const keptFrom = this.#backlog.end - Math.min(KEPT_AFTER_SKIP, Math.floor(this.#link.size / 4));
    // A line's start is never the middle of an escape sequence or a character.
    this.#skipTo(keptFrom + this.#backlog.read(keptFrom).indexOf('\n') + 1);
    return true;
  }

  #skipTo(offset: number): void {
    this.#sent = this.#acked = offset;
    this.socket.send({ type: 'gap' });
  }
}
