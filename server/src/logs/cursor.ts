// Heroku's lines have no ids, so a place in a log is known by the hashes of the lines that lead up to it.
import { crc32 } from 'node:zlib';
import { START_CURSOR } from '@heroku-management/contract';
import { isTailOverflow } from '../heroku/logs/lineDecoder.ts';
import { HISTORY_LINES } from '../heroku/logs/logSessions.ts';

const WIDEST_MARGIN = 32;
const SPARE_HASHES = 1024;

/** Stands for Heroku's notice that it skipped lines. A history has those lines, so no place reaches back across it. */
const SKIP_NOTICE = 0;

export interface Place {
  /** How many lines the digest covers. It is zero where the lines repeat so much that no number would do. */
  span: number;
  digest: number;
  lastLine: number;
}

/** The place before the first line of a log that was empty. */
export const START: Place = { span: 0, digest: 0, lastLine: 0 };

export const hashOf = (line: string): number => (isTailOverflow(line) ? SKIP_NOTICE : crc32(line));

/** The hashes of the lines last read from one connection, which are as many as a later history could hold. */
export class RecentLineHashes {
  #hashes = new Uint32Array(0);
  #length = 0;

  /** The oldest is first. An array that this returns is never changed afterwards. */
  get all(): Uint32Array {
    return this.#hashes.subarray(0, this.#length);
  }

  add(lines: readonly string[]): void {
    if (this.#length + lines.length > this.#hashes.length) {
      const kept = this.all.subarray(-HISTORY_LINES);
      this.#hashes = new Uint32Array(kept.length + lines.length + SPARE_HASHES);
      this.#hashes.set(kept);
      this.#length = kept.length;
    }
    for (const line of lines) this.#hashes[this.#length++] = hashOf(line);
  }
}

/**
 * Gives the place after the last of these lines. Identical lines are real, so the place spans the fewest last lines
 * that occur nowhere earlier, and a margin against their occurring again later. That is four lines in an ordinary log.
 */
export function placeAfter(all: Uint32Array): Place {
  const upToLast = all.subarray(0, all.findLastIndex((hash) => hash !== SKIP_NOTICE) + 1);
  const recent = upToLast.subarray(-HISTORY_LINES);
  const hashes = recent.subarray(recent.lastIndexOf(SKIP_NOTICE) + 1);
  if (hashes.length === 0) return START;

  const { repeated, toTheStart } = longestRepeatedEnding(hashes);
  const unique = repeated + 1;
  const endless = toTheStart && repeated >= Math.min(hashes.length / 2, WIDEST_MARGIN);
  const span = endless ? 0 : Math.min(hashes.length, unique + Math.min(3 * unique, WIDEST_MARGIN));
  return { span, digest: digestOf(hashes, span), lastLine: hashes.at(-1)! };
}

export function endsAt(hashes: Uint32Array, { span, digest }: Place): boolean {
  return span > 0 && span <= hashes.length && digestOf(hashes, span) === digest;
}

export function toCursor(place: Place): string {
  return place === START ? START_CURSOR : `1.${place.span}.${place.digest}.${place.lastLine}`;
}

/** Anything that is not a cursor gives a place that is never found, so going on from it shows a gap. */
export function fromCursor(cursor: string): Place {
  if (cursor === START_CURSOR) return START;
  const [, span = 0, digest = 0, lastLine = -1] = /^1\.(\d{1,4})\.(\d{1,10})\.(\d{1,10})$/.exec(cursor) ?? [];
  return { span: Number(span), digest: Number(digest), lastLine: Number(lastLine) };
}

function digestOf(hashes: Uint32Array, span: number): number {
  let digest = 0;
  for (let index = hashes.length - span; index < hashes.length; index++) {
    digest = Math.imul(digest ^ (digest >>> 15), 0x9e3779b1) + hashes[index]!;
  }
  return digest >>> 0;
}

function longestRepeatedEnding(hashes: Uint32Array): { repeated: number; toTheStart: boolean } {
  const last = hashes.length - 1;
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
