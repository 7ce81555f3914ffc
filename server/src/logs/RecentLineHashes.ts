import { crc32 } from 'node:zlib';
import { HISTORY_LINES } from '../heroku/logs/connection.ts';
import { isTailOverflow } from '../heroku/logs/lineDecoder.ts';
import { NOWHERE, type Place } from './cursor.ts';

const CAPACITY = HISTORY_LINES + 512;
const WIDEST_MARGIN = 32;

/** The hashes of the lines last read from one connection: as many as a later history could hold. 8 kB. */
export class RecentLineHashes {
  #hashes = new Uint32Array(CAPACITY);
  #length = 0;
  #broken = false;

  add(line: string): void {
    // A history has the lines that Heroku skipped here, so no place may reach back across them.
    if (isTailOverflow(line)) {
      this.#broken = true;
      return;
    }
    if (this.#broken) {
      this.#broken = false;
      this.#length = 0;
    } else if (this.#length === CAPACITY) {
      this.#hashes.copyWithin(0, CAPACITY - HISTORY_LINES);
      this.#length = HISTORY_LINES;
    }
    this.#hashes[this.#length++] = crc32(line);
  }

  /**
   * Identical lines are real, so a place spans the fewest last lines that occur nowhere earlier, and a margin
   * against their occurring again later. That is four lines in an ordinary log.
   */
  place(): Place {
    if (this.#length === 0) return NOWHERE;
    const { repeated, toTheStart } = this.#longestRepeatedEnding();
    const unique = repeated + 1;
    const endless = toTheStart && repeated >= Math.min(this.#length / 2, WIDEST_MARGIN);
    const span = endless ? 0 : Math.min(this.#length, unique + Math.min(3 * unique, WIDEST_MARGIN));
    return { span, digest: this.#digest(span), lastLine: this.#hashes[this.#length - 1]! };
  }

  endsOnLastLineOf(place: Place): boolean {
    return this.#length > 0 && this.#hashes[this.#length - 1] === place.lastLine;
  }

  isAt(place: Place): boolean {
    const { span, digest } = place;
    return span > 0 && span <= this.#length && this.endsOnLastLineOf(place) && this.#digest(span) === digest;
  }

  endsWith(lines: readonly string[]): boolean {
    const start = this.#length - lines.length;
    return start >= 0 && lines.every((line, index) => this.#hashes[start + index] === crc32(line));
  }

  /** How many lines have been read since this one last was, itself included. Zero if it is not in the hashes. */
  linesSince(line: string): number {
    const index = this.#hashes.subarray(0, this.#length).lastIndexOf(crc32(line));
    return index < 0 ? 0 : this.#length - index;
  }

  #digest(span: number): number {
    let digest = 0;
    for (let index = this.#length - span; index < this.#length; index++) {
      digest = Math.imul(digest ^ (digest >>> 15), 0x9e3779b1) + this.#hashes[index]!;
    }
    return digest >>> 0;
  }

  #longestRepeatedEnding(): { repeated: number; toTheStart: boolean } {
    const hashes = this.#hashes;
    const last = this.#length - 1;
    let repeated = 0;
    let toTheStart = false;
    for (let end = last - 1; end >= repeated; end--) {
      // Only a longer repeat matters, which keeps a run of identical lines linear.
      if (hashes[end - repeated] !== hashes[last - repeated]) continue;
      let length = 0;
      while (length <= end && hashes[end - length] === hashes[last - length]) length++;
      if (length > repeated) [repeated, toTheStart] = [length, length > end];
    }
    return { repeated, toTheStart };
  }
}
