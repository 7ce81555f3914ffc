import { hashOf, placeAfter, type RecentLineHashes } from './cursor.ts';
import type { LogTiming } from './timing.ts';

const MOST_HELD_BYTES = 2 * 1024 * 1024;

export interface Handover {
  /** What the new connection has sent so far. */
  held: string[];
  /** How many of those the client already has, `seek` to search for the place, or `unknown` if there is no telling. */
  seen: number | 'seek' | 'unknown';
}

/**
 * Renews a stream that has no history. The old and the new connection are both read until their lines show
 * where they meet, or until a quiet log shows that there was nothing to miss.
 */
export class RenewalOverlap {
  #onDone?: (handover: Handover) => void;
  readonly #oldHashes: RecentLineHashes;
  readonly #timing: LogTiming;
  readonly #held: string[] = [];
  #heldBytes = 0;
  #oldHasEnded = false;
  #oldLastLineAt = -Infinity;
  #settle?: NodeJS.Timeout;
  readonly #limit: NodeJS.Timeout;

  /** The old connection's hashes go on growing while the two overlap. */
  constructor(oldHashes: RecentLineHashes, timing: LogTiming, onDone: (handover: Handover) => void) {
    this.#oldHashes = oldHashes;
    this.#timing = timing;
    this.#onDone = onDone;
    this.#limit = setTimeout(() => this.finish(), timing.overlapMs);
  }

  oldSent(lines: readonly string[]): void {
    if (lines.length === 0) return;
    this.#oldLastLineAt = performance.now();
    this.#settle?.refresh();
    this.#check();
  }

  newSent(lines: readonly string[]): void {
    for (const line of lines) {
      this.#held.push(line);
      this.#heldBytes += line.length;
    }
    if (this.#heldBytes > MOST_HELD_BYTES) this.finish();
    else this.#check();
  }

  oldEnded(): void {
    this.#oldHasEnded = true;
    this.#finishOnceSettled();
  }

  finish(): void {
    const held = this.#held.map(hashOf);
    const old = this.#oldHashes.all;
    const oldEndsWith = (count: number): boolean =>
      held[count - 1] === old.at(-1) &&
      held.slice(0, count).every((hash, index) => old[old.length - count + index] === hash);
    const seen = held.findLastIndex((_, index) => oldEndsWith(index + 1)) + 1;

    // A line that the new connection has not sent in half of the overlap was written before that one started.
    const oldIsQuiet = performance.now() - this.#oldLastLineAt >= this.#timing.overlapMs / 2;
    const nothingToMiss = held.length === 0 && oldIsQuiet && !this.#oldHasEnded;
    this.#handOver(seen > 0 || nothingToMiss ? seen : 'unknown');
  }

  /** The old connection's place can be searched for once all the lines that it spans have come after the new one's first. */
  #check(): void {
    if (this.#held[0] === undefined) return;
    const old = this.#oldHashes.all;
    const first = old.lastIndexOf(hashOf(this.#held[0]));
    const { span } = placeAfter(old);
    if (first >= 0 && span > 0 && old.length - first >= span) this.#handOver('seek');
    else this.#finishOnceSettled();
  }

  #finishOnceSettled(): void {
    if (this.#onDone) this.#settle ??= setTimeout(() => this.finish(), this.#timing.settleMs);
  }

  #handOver(seen: Handover['seen']): void {
    clearTimeout(this.#settle);
    clearTimeout(this.#limit);
    const onDone = this.#onDone;
    this.#onDone = undefined;
    onDone?.({ held: this.#held.splice(0), seen });
  }
}
