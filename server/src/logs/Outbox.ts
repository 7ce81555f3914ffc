import type { LogFrame } from '@heroku-management/contract';
import { LineQueue } from './lineQueue.ts';
import { toCursor } from './cursor.ts';
import type { LogTiming } from './timing.ts';
import type { RecentLineHashes } from './RecentLineHashes.ts';

const FRAME_SIZE = 128 * 1024;
const MOST_UNSENT = 256 * 1024;

/** Sends a frame, and calls back once it has left the process. */
export type SendFrame = (frame: LogFrame, sent?: () => void) => void;

/**
 * Batches lines into frames at the pace of the phone. A burst makes Heroku's stream wait, so it loses nothing.
 * A phone that stays behind gets a gap and the newest lines.
 */
export class Outbox {
  #send: SendFrame;
  #timing: LogTiming;
  #queue = new LineQueue();
  #hashes?: RecentLineHashes;
  #unsent = 0;
  #gap?: { dropped?: number };
  #batchTimer?: NodeJS.Timeout;
  #waiter?: { resolve: () => void; timer: NodeJS.Timeout };
  #shedding = false;

  constructor(send: SendFrame, timing: LogTiming) {
    this.#send = send;
    this.#timing = timing;
  }

  /** `hashes` ends with these lines. Where a promise comes back, read no more until it resolves. */
  push(lines: readonly string[], hashes: RecentLineHashes): Promise<void> | undefined {
    if (lines.length === 0) return undefined;
    this.#queue.push(lines);
    this.#hashes = hashes;
    if (this.#shedding) this.#shed(FRAME_SIZE);
    this.#sendIfDue();
    return this.#shedding || this.#queue.size < FRAME_SIZE ? undefined : this.#waitForRoom();
  }

  gap(): void {
    if (this.#shedding) this.#queue.take();
    else if (this.#queue.lines.length > 0) this.flush();
    this.#gap = {};
    if (!this.#shedding) this.flush();
  }

  flush(): void {
    if (this.#gap) this.#send({ type: 'gap', ...this.#gap });
    this.#gap = undefined;
    if (!this.#hashes || this.#queue.lines.length === 0) return;

    const { size } = this.#queue;
    this.#unsent += size;
    this.#send({ type: 'lines', lines: this.#queue.take(), cursor: toCursor(this.#hashes.place()) }, () => {
      this.#unsent -= size;
      this.#sendIfDue();
    });
    clearTimeout(this.#batchTimer);
    this.#batchTimer = setTimeout(() => {
      this.#batchTimer = undefined;
      this.#sendIfDue();
    }, this.#timing.batchMs);
  }

  close(): void {
    this.#queue.take();
    this.#gap = undefined;
    clearTimeout(this.#batchTimer);
    this.#stopWaiting();
  }

  /** The first line after a quiet spell goes at once. */
  #sendIfDue(): void {
    if (this.#unsent >= MOST_UNSENT) return;
    if (!this.#batchTimer || this.#shedding || this.#queue.size >= FRAME_SIZE) this.flush();
    this.#shedding = false;
    this.#stopWaiting();
  }

  #shed(size: number): void {
    const count = this.#queue.trimTo(size);
    if (count === 0) return;
    this.#gap ??= { dropped: 0 };
    if (this.#gap.dropped !== undefined) this.#gap.dropped += count;
  }

  #waitForRoom(): Promise<void> {
    this.#stopWaiting();
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        this.#shedding = true;
        this.#stopWaiting();
      }, this.#timing.patienceMs);
      this.#waiter = { resolve, timer };
    });
  }

  #stopWaiting(): void {
    clearTimeout(this.#waiter?.timer);
    this.#waiter?.resolve();
    this.#waiter = undefined;
  }
}
