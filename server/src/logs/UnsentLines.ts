import type { LogFrame } from '@heroku-management/contract';
import {
  EventGrouper,
  evidenceKind,
  parseLine,
  type LogEvent,
  type LogLine,
} from '@heroku-management/loglines';
import { placeAfter, toCursor } from './cursor.ts';

/** The newest lines are never skipped, so that a burst is followed by its own last lines. */
const NEWEST_BYTES = 16 * 1024;

/** A kind of error that has not been kept for this long is rare, and is kept even among too many others. */
const RARE_AFTER_MS = 2_000;

/** Rare errors may wait until they are this many times the room for errors. That bounds a flood of distinct ones. */
const ROOM_FOR_RARE = 3;

interface Line {
  type: 'line';
  /** The line's UTF-8, one byte to a character. */
  text: string;
  readAt: number;
  /** The first `end` of these hashes lead up to this line, and give its cursor. */
  hashes: Uint32Array;
  end: number;
  /** A line is parsed only if the link is too slow for every line. */
  parsed: LogLine | undefined;
}

interface Gap {
  type: 'gap';
  readAt: number;
  skipped?: { dropped: number; errors: number; requests: number; last: Line };
}

const cursorAfter = ({ hashes, end }: Line): string => toCursor(placeAfter(hashes.subarray(0, end)));

/** The lines and gaps that wait for room in the link, in order. It chooses which lines to skip when there are too many. */
export class UnsentLines {
  bytes = 0;
  #items: (Line | Gap)[] = [];
  /** These may hold the start of an error whose backtrace still waits. */
  #lastTaken: Line[] = [];
  readonly #grouper = new EventGrouper();
  readonly #isEventKept = new WeakMap<LogEvent, boolean>();
  readonly #keptAtByKind = new Map<string, number>();

  /** When the oldest of them was read from Heroku. It is undefined if nothing waits. */
  get oldestReadAt(): number | undefined {
    return this.#items[0]?.readAt;
  }

  /** `hashes` ends with the hashes of these lines. */
  addLines(lines: readonly string[], hashes: Uint32Array): void {
    const readAt = performance.now();
    let end = hashes.length - lines.length;
    for (const text of lines) {
      this.#items.push({ type: 'line', text, readAt, hashes, end: ++end, parsed: undefined });
      this.bytes += text.length;
    }
  }

  addGap(): void {
    this.#items.push({ type: 'gap', readAt: performance.now() });
  }

  /** Removes the first gap, or about `mostBytes` of the first lines, and gives their frame. */
  takeFrame(mostBytes: number): Extract<LogFrame, { type: 'lines' | 'gap' }> {
    const items = this.#items;
    if (items[0]?.type === 'gap') {
      const { last, ...counts } = (items.shift() as Gap).skipped ?? {};
      return { type: 'gap', ...counts, cursor: last && cursorAfter(last) };
    }
    const taken: Line[] = [];
    const bytesLeft = this.bytes - mostBytes;
    for (const item of items) {
      if (item.type === 'gap' || this.bytes <= bytesLeft) break;
      taken.push(item);
      this.bytes -= item.text.length;
    }
    items.splice(0, taken.length);
    this.#lastTaken = items.length > 0 ? taken : [];
    return { type: 'lines', lines: taken.map(({ text }) => text), cursor: cursorAfter(taken.at(-1)!) };
  }

  /**
   * Replaces ordinary lines with counted gaps, if they were read before `deadline` or have more than `mostBytes` after
   * them. Errors and platform events stay. Past `errorBytes` of those, only rare ones stay.
   */
  skipOverdue(deadline: number, mostBytes: number, errorBytes: number): void {
    const items = this.#items;
    let overdue = 0;
    for (let newer = this.bytes; newer > NEWEST_BYTES; overdue++) {
      const item = items[overdue]!;
      if (item.readAt >= deadline && newer <= mostBytes) break;
      if (item.type === 'line') newer -= item.text.length;
      // The last line is always sent, however long it is.
      if (newer === 0) break;
    }
    if (overdue === 0) return;

    // Newer lines can show that an overdue one matters, as when a dyno crashes just after it.
    for (const item of [...this.#lastTaken, ...items]) {
      if (item.type === 'line' && !item.parsed) {
        item.parsed = parseLine(Buffer.from(item.text, 'latin1').toString(), 0, Date.now());
        this.#grouper.add(item.parsed);
      }
    }
    for (const [kind, keptAt] of this.#keptAtByKind) {
      if (keptAt < deadline - RARE_AFTER_MS) this.#keptAtByKind.delete(kind);
    }

    const left: (Line | Gap)[] = [];
    let keptBytes = 0;
    for (const item of items.slice(0, overdue)) {
      if (item.type === 'line' && !this.#isKept(item, keptBytes / errorBytes)) this.#skip(item, left);
      else {
        left.push(item);
        if (item.type === 'line') keptBytes += item.text.length;
      }
    }
    this.#items = left.concat(items.slice(overdue));
  }

  /** `roomUsed` is the share of the room for errors that older lines have taken. An event is kept or skipped whole. */
  #isKept({ parsed, readAt }: Line, roomUsed: number): boolean {
    const kind = evidenceKind(parsed!);
    if (kind === undefined || roomUsed > ROOM_FOR_RARE) return false;
    const { event } = parsed!;
    const isKept = (event && this.#isEventKept.get(event)) ?? (roomUsed < 1 || !this.#keptAtByKind.has(kind));
    if (event) this.#isEventKept.set(event, isKept);
    if (isKept) this.#keptAtByKind.set(kind, readAt);
    return isKept;
  }

  /** Counts the line in the gap at the end of `items`, and adds that gap if there is none. */
  #skip(line: Line, items: (Line | Gap)[]): void {
    const last = items.at(-1);
    let skipped = last?.type === 'gap' ? last.skipped : undefined;
    if (!skipped) {
      skipped = { dropped: 0, errors: 0, requests: 0, last: line };
      items.push({ type: 'gap', readAt: line.readAt, skipped });
    }
    const { level, request } = line.parsed!;
    skipped.last = line;
    skipped.dropped++;
    if (level === 'error') skipped.errors++;
    else if (request) skipped.requests++;
    this.bytes -= line.text.length;
  }
}
