import { endsAt, RecentLineHashes, START, type Place } from './cursor.ts';

/** Heroku's longest history is 15 MB, so a stream that needs more than this to reach its end is not following the rules. */
const MOST_HELD_BYTES = 16 * 1024 * 1024;

/** Reads the start of a new connection, looking for the place where the last one stopped. */
export class CursorSearch {
  /** Every line that has been read. */
  readonly lines: string[] = [];
  /** How many of those lines the client already has, as far as is known. */
  seen = 0;
  #found = false;
  #bytes = 0;
  readonly #place: Place;
  readonly #reach: number;
  readonly #hashes = new RecentLineHashes();

  /** If the place is there at all, it is within the first `reach` lines. */
  constructor(place: Place, reach: number) {
    this.#place = place;
    this.#reach = reach;
  }

  get isOver(): boolean {
    return this.#found || this.lines.length >= this.#reach || this.#bytes > MOST_HELD_BYTES;
  }

  /** Whether no line is missing or repeated at the join. A history that is not full still has the log's start. */
  get isExact(): boolean {
    return this.#place === START ? !this.isOver : this.#found;
  }

  read(lines: readonly string[]): void {
    this.#hashes.add(lines);
    const hashes = this.#hashes.all;
    let end = hashes.length - lines.length;
    for (const line of lines) {
      const isLastLine = hashes[end++] === this.#place.lastLine && this.#place !== START && !this.isOver;
      this.lines.push(line);
      this.#bytes += line.length;
      if (!isLastLine) continue;
      this.#found = endsAt(hashes.subarray(0, end), this.#place);
      // If the place is never found, the client is still spared the lines up to the first that equals its last one.
      if (this.#found || this.seen === 0) this.seen = this.lines.length;
    }
  }
}
