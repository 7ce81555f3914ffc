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

export type ViewerSocket = Pick<FrameSocket<ConsoleFrame>, 'send' | 'end' | 'drop'>;

/** One socket's place in a console's output: how much it was sent, and how much it has drawn. */
export class Viewer {
  readonly socket: ViewerSocket;
  readonly #backlog: Backlog;
  #sent: number;
  #acked: number;
  #framesInBatch = 0;
  #batchTimer: NodeJS.Timeout | undefined;

  constructor(socket: ViewerSocket, backlog: Backlog, from: number) {
    this.socket = socket;
    this.#backlog = backlog;
    this.#sent = this.#acked = Math.min(Math.max(from, backlog.start), backlog.end);
  }

  get isBehind(): boolean {
    return this.#backlog.end - this.#acked >= WINDOW;
  }

  /** Whether that was progress. */
  acknowledge(offset: number): boolean {
    const drawn = Math.min(offset, this.#sent);
    if (drawn <= this.#acked) return false;
    this.#acked = drawn;
    return true;
  }

  expectEcho(): void {
    this.#framesInBatch = 0;
  }

  outputArrived(): void {
    this.#batchTimer ??= setTimeout(() => {
      this.#batchTimer = undefined;
      this.#framesInBatch = 0;
      this.flush();
    }, BATCH_MS);
    if (this.#framesInBatch++ < FRAMES_PER_BATCH || this.#backlog.end - this.#sent >= FRAME_LENGTH)
      this.flush();
  }

  flush(): void {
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
  }
}
