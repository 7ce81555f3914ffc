import type { ConsoleFrame } from '@heroku-management/contract';
import type { FrameSocket } from '../http/frameSocket.ts';
import type { Backlog } from './Backlog.ts';

/** How far a terminal may fall behind before the dyno has to wait. Any more, and Ctrl-C would feel slow. */
export const WINDOW = 128 * 1024;

/** Small enough that a slow link still delivers a frame every few seconds, and so shows that it is alive. */
const FRAME_LENGTH = 32 * 1024;

/** An echo leaves at once. Only a flood of small writes is gathered, for one screen refresh at most. */
const BATCH_MS = 16;
const FRAMES_PER_BATCH = 16;

/**
 * Megabytes can wait in the network behind a slow terminal, and the prompt that Ctrl-C brings is behind them all.
 * So for a moment after Ctrl-C the dyno is read at full speed, until it falls quiet.
 */
const CTRL_C = '\x03';
const HURRY_MS = 1000;
const QUIET_MS = 25;

/** Where hurrying found more than the first, only the second is sent: the job's last words, and the prompt. */
const MOST_TO_CATCH_UP = 256 * 1024;
const KEPT_AFTER_SKIP = 32 * 1024;

export type ViewerSocket = Pick<FrameSocket<ConsoleFrame>, 'send' | 'end' | 'drop'>;

/** One socket's place in a console's output: how much it was sent, and how much it has drawn. */
export class Viewer {
  readonly socket: ViewerSocket;
  readonly #backlog: Backlog;
  #sent: number;
  #acked: number;
  #framesInBatch = 0;
  #batchTimer: NodeJS.Timeout | undefined;
  #hurryUntil = 0;
  #quietTimer: NodeJS.Timeout | undefined;

  constructor(socket: ViewerSocket, backlog: Backlog, from: number) {
    this.socket = socket;
    this.#backlog = backlog;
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

  /** Whether that was progress. */
  acknowledge(offset: number): boolean {
    const drawn = Math.min(offset, this.#sent);
    if (drawn <= this.#acked) return false;
    this.#acked = drawn;
    return true;
  }

  typed(text: string): void {
    this.#framesInBatch = 0;
    if (text.includes(CTRL_C)) this.#hurryUntil = performance.now() + HURRY_MS;
  }

  outputArrived(): void {
    if (this.#isHurrying && (this.#isBehind || this.#quietTimer)) {
      this.release();
      this.#quietTimer = setTimeout(() => this.flush(), QUIET_MS);
      return;
    }
    this.#batchTimer ??= setTimeout(() => {
      this.#batchTimer = undefined;
      this.#framesInBatch = 0;
      this.flush();
    }, BATCH_MS);
    if (this.#framesInBatch++ < FRAMES_PER_BATCH || this.#backlog.end - this.#sent >= FRAME_LENGTH)
      this.flush();
  }

  flush(): void {
    if (this.#quietTimer) this.#catchUp();
    const text = this.#backlog.since(this.#sent);
    const start = this.#backlog.end - text.length;
    for (let index = 0; index < text.length; index += FRAME_LENGTH) {
      const data = text.slice(index, index + FRAME_LENGTH);
      this.socket.send({ type: 'output', data, offset: start + index + data.length });
    }
    this.#sent = this.#backlog.end;
  }

  release(): void {
    clearTimeout(this.#batchTimer);
    clearTimeout(this.#quietTimer);
    this.#batchTimer = this.#quietTimer = undefined;
  }

  #catchUp(): void {
    this.release();
    if (this.#backlog.end - this.#sent <= MOST_TO_CATCH_UP) return;
    const kept = this.#backlog.since(this.#backlog.end - KEPT_AFTER_SKIP);
    // A line's start is never the middle of an escape sequence or a character.
    this.#sent = this.#acked = this.#backlog.end - kept.length + kept.indexOf('\n') + 1;
    this.socket.send({ type: 'gap' });
  }
}
