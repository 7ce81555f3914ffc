import { LineQueue, MOST_HELD } from './lineQueue.ts';
import type { Place } from './place.ts';
import { Trail } from './trail.ts';

/** Where a new connection takes up from the last. */
export interface Join {
  /** Lines may be missing or repeated at the join. */
  gap: boolean;
  /** What follows the join, of the lines read so far. */
  lines: string[];
  /** Everything read so far, on both sides of the join. */
  trail: Trail;
}

/** Reads the start of a new connection, looking for the place where the last one stopped. */
export class Seeker {
  #place: Place;
  #linesLeft: number;
  #trail = new Trail();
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
      this.#trail.add(line);
      if (found || this.#linesLeft-- <= 0) continue;
      found = this.#trail.isAt(this.#place);
      // Should the place not be found, the reader is still spared the lines up to its last one.
      if (found || (!this.#passedLastLine && this.#trail.endsOnLastLineOf(this.#place))) {
        this.#passedLastLine = true;
        this.#held.take();
        unseenFrom = index + 1;
      }
    }
    if (found) return { gap: false, lines: lines.slice(unseenFrom), trail: this.#trail };
    this.#held.push(lines.slice(unseenFrom));
    this.#held.trimTo(MOST_HELD);
    return this.#linesLeft <= 0 ? this.giveUp() : undefined;
  }

  giveUp(): Join {
    return { gap: true, lines: this.#held.take(), trail: this.#trail };
  }
}
