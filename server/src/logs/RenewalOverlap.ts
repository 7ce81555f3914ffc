import { LineQueue, MOST_HELD } from './lineQueue.ts';
import type { LogTiming } from './timing.ts';
import type { RecentLineHashes } from './RecentLineHashes.ts';

export interface Handover {
  /** What the new connection has sent so far. */
  held: string[];
  /** How many of those the reader already has: `seek` to search for the place, `unknown` if there is no telling. */
  seen: number | 'seek' | 'unknown';
}

/**
 * Renews a stream that has no history. The old and the new connection are both read until their lines show
 * where they meet, or until a quiet log shows that there was nothing to miss.
 */
export class RenewalOverlap {
  #onDone?: (handover: Handover) => void;
  #hashes: RecentLineHashes;
  #timing: LogTiming;
  #held = new LineQueue();
  #oldIsAlive = false;
  #oldLastLineAt = -Infinity;
  #settle?: NodeJS.Timeout;
  #limit: NodeJS.Timeout;

  /** `hashes` is the old connection's, and goes on growing. */
  constructor(hashes: RecentLineHashes, timing: LogTiming, onDone: (handover: Handover) => void) {
    this.#hashes = hashes;
    this.#timing = timing;
    this.#onDone = onDone;
    // The next renewal waits for this one. By this time a connection that works has shown it.
    this.#limit = setTimeout(() => this.finish(), timing.stallMs);
  }

  oldSent(lines: readonly string[]): void {
    this.#oldIsAlive = true;
    if (lines.length > 0) {
      this.#oldLastLineAt = performance.now();
      this.#settle?.refresh();
    }
    this.#check();
  }

  newSent(lines: readonly string[]): void {
    if (lines.length === 0) return;
    if (this.#held.lines.length === 0) this.#settle?.refresh();
    this.#held.push(lines);
    if (this.#held.size > MOST_HELD) this.finish();
    else this.#check();
  }

  oldEnded(): void {
    if (!this.#onDone) return;
    clearTimeout(this.#settle);
    this.#settle = setTimeout(() => this.finish(), this.#timing.settleMs);
  }

  finish(): void {
    if (!this.#onDone) return;
    const held = this.#held.lines;
    const seen = held.findLastIndex((_, index) => this.#isOldEnding(held, index + 1)) + 1;
    const nothingToMiss = held.length === 0 && this.#oldIsAlive && this.#oldIsQuiet;
    this.#resolve({ held, seen: seen > 0 || nothingToMiss ? seen : 'unknown' });
  }

  /** A line that the new connection has not sent in all this time was written before it opened. */
  get #oldIsQuiet(): boolean {
    return performance.now() - this.#oldLastLineAt >= this.#timing.stallMs / 2;
  }

  #resolve(handover: Handover): void {
    clearTimeout(this.#settle);
    clearTimeout(this.#limit);
    const onDone = this.#onDone;
    this.#onDone = undefined;
    this.#held = new LineQueue();
    onDone?.(handover);
  }

  #isOldEnding(held: string[], count: number): boolean {
    return this.#hashes.linesSince(held[count - 1]!) === 1 && this.#hashes.endsWith(held.slice(0, count));
  }

  #check(): void {
    const held = this.#held.lines;
    const { span } = this.#hashes.place();
    if (held[0] !== undefined && span > 0 && this.#hashes.linesSince(held[0]) >= span) {
      this.#resolve({ held, seen: 'seek' });
      return;
    }
    this.#settle ??= setTimeout(() => {
      // Lines that only the old one has sent may still be on their way through the new one.
      if (this.#oldIsQuiet || this.#held.lines.length > 0) this.finish();
    }, this.#timing.settleMs);
  }
}
