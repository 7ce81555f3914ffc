import { LineQueue, MOST_HELD } from './lineQueue.ts';
import type { Place } from './cursor.ts';
import { RecentLineHashes } from './RecentLineHashes.ts';

/** Where a new connection takes up from the last. */
export interface Join {
  /** Lines may be missing or repeated at the join. */
  gap: boolean;
  /** What follows the join, of the lines read so far. */
  lines: string[];
  /** Everything read so far, on both sides of the join. */
  hashes: RecentLineHashes;
}

/** Reads the start of a new connection, looking for the place where the last one stopped. */
export class CursorSearch {
  #place: Place;
  #linesLeft: number;
  #hashes = new RecentLineHashes();
  #held = new LineQueue();
  #passedLastLine = false;

  /** If the place is there at all, it is within the first `reach` lines. */
  constructor(place: Place, reach: number) {
    this.#place = place;
    this.#linesLeft = reach;
  }

  read(lines: readonly string[]): Join | undefined {
    let unseenFrom = 0;
    let found = false;
    for (const [index, line] of lines.entries()) {
      this.#hashes.add(line);
      if (found || this.#linesLeft-- <= 0) continue;
      found = this.#hashes.isAt(this.#place);
      // Should the place not be found, the reader is still spared the lines up to its last one.
      if (found || (!this.#passedLastLine && this.#hashes.endsOnLastLineOf(this.#place))) {
        this.#passedLastLine = true;
        this.#held.take();
        unseenFrom = index + 1;
      }
    }
    if (found) return { gap: false, lines: lines.slice(unseenFrom), hashes: this.#hashes };
    this.#held.push(lines.slice(unseenFrom));
    this.#held.trimTo(MOST_HELD);
    return this.#linesLeft <= 0 ? this.giveUp() : undefined;
  }

  giveUp(): Join {
    return { gap: true, lines: this.#held.take(), hashes: this.#hashes };
  }
}
