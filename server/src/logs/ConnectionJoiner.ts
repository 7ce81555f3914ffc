import type { LogsQuery } from '@heroku-management/contract';
import { HISTORY_LINES } from '../heroku/logs/logSessions.ts';
import { fromCursor, placeAfter, RecentLineHashes, START, type Place } from './cursor.ts';
import { CursorSearch } from './CursorSearch.ts';
import type { Outbox } from './Outbox.ts';
import type { Handover } from './RenewalOverlap.ts';
import type { LogTiming } from './timing.ts';

export const OPENING_LINES = 100;

/** A log that never pauses still has to be shown, so a search ends after this many times the pause that it waits for. */
const LONGEST_SEARCH = 3;

/** Makes one run of lines out of many connections, with a gap wherever it cannot prove a join. */
export class ConnectionJoiner {
  /** How many lines have been passed on. */
  delivered = 0;
  hashes = new RecentLineHashes();
  readonly #outbox: Outbox;
  readonly #timing: LogTiming;
  /** What the client asked for, until that has been answered. */
  #query?: LogsQuery;
  #search?: { search: CursorSearch; pauseMs: number; finish: () => Promise<void> | undefined };
  #pause?: NodeJS.Timeout;
  #limit?: NodeJS.Timeout;
  #historyLimit?: NodeJS.Timeout;
  #readFromConnection = 0;

  constructor(outbox: Outbox, timing: LogTiming, query: LogsQuery) {
    this.#outbox = outbox;
    this.#timing = timing;
    this.#query = query;
  }

  /** Prepares for the socket's first connection. */
  start(history: boolean): void {
    const { after, earlier } = this.#query ?? {};
    if (after === undefined && earlier === undefined) return;
    this.#outbox.beginHistory();
    if (after !== undefined) this.rejoin(history, 0);
    else if (history) this.#openOnWholeHistory();
    else {
      this.#sendEarlier([]);
      this.#outbox.endHistory();
    }
  }

  /** Prepares for a later connection. The old one may have run `ahead` of the new one's history by so many lines. */
  rejoin(history: boolean, ahead: number): void {
    this.suspend();
    this.#readFromConnection = 0;
    const after = this.#query?.after;
    const place = after === undefined ? placeAfter(this.hashes.all) : fromCursor(after);
    // All that follows an empty log is sent as new lines, and nothing can be placed before a gap of unknown size.
    if (place === START || !history) this.#sendEarlier([]);
    if (history) this.#seek(place, HISTORY_LINES + ahead);
    else void this.#join([], 0, false);
  }

  /** Switches to a connection that was read beside the old one. */
  takeOver({ held, seen }: Handover, ahead: number): void {
    this.suspend();
    if (seen === 'seek') this.#seek(placeAfter(this.hashes.all), ahead);
    else if (seen === 'unknown') this.rejoin(false, 0);
    void this.accept(typeof seen === 'number' ? held.slice(seen) : held);
  }

  accept(lines: string[]): Promise<void> | undefined {
    if (lines.length === 0) return undefined;
    this.#readFromConnection += lines.length;
    if (!this.#search) return this.#deliver(lines);

    const { search, pauseMs, finish } = this.#search;
    search.read(lines);
    if (search.isOver) return finish();
    // Nothing marks the end of a history, so one that is not full is known only by the pause after it.
    clearTimeout(this.#pause);
    this.#pause = setTimeout(finish, pauseMs);
    this.#limit ??= setTimeout(finish, LONGEST_SEARCH * pauseMs);
    return undefined;
  }

  /** A search proves nothing once its connection has ended, so the next connection starts it again. */
  suspend(): void {
    [this.#pause, this.#limit, this.#historyLimit].forEach(clearTimeout);
    this.#search = this.#pause = this.#limit = undefined;
  }

  /** The connection has broken, so the client falls behind until another has been joined. */
  interrupt(): void {
    this.suspend();
    this.#outbox.interrupt();
  }

  /** Reads the whole history, and sends its newest lines ahead of the rest. */
  #openOnWholeHistory(): void {
    const search = new CursorSearch(START, HISTORY_LINES);
    const finish = (): Promise<void> | undefined => {
      const earlier = search.lines.slice(0, -OPENING_LINES);
      const wait = this.#join(search.lines, earlier.length, true);
      this.#sendEarlier(earlier);
      return wait;
    };
    this.#search = { search, finish, pauseMs: this.#timing.openingMs };
    // An empty log never sends a line to start the pause.
    this.#pause = setTimeout(finish, this.#timing.settleMs);
  }

  #seek(place: Place, reach: number): void {
    const search = new CursorSearch(place, reach);
    const finish = (): Promise<void> | undefined => {
      const { lines, seen, isExact } = search;
      const wait = this.#join(lines, seen, isExact);
      if (this.#query) this.#sendEarlier(linesBeforeClient(lines.slice(0, seen), this.#query));
      return wait;
    };
    this.#search = { search, finish, pauseMs: this.#timing.settleMs };
    // A log that is still empty sends no line to end the search, and the client is current all the same.
    if (place === START) this.#pause = setTimeout(() => this.#outbox.endHistory(), this.#timing.settleMs);
  }

  #join(lines: string[], seen: number, isExact: boolean): Promise<void> | undefined {
    const hasPaused = !this.#search?.search.isOver;
    this.suspend();
    if (!isExact) this.#outbox.addGap();
    this.hashes = new RecentLineHashes();
    this.hashes.add(lines.slice(0, seen));
    const wait = this.#deliver(lines.slice(seen));
    // The client's place can be found before the rest of the history has been read.
    if (hasPaused) this.#outbox.endHistory();
    else
      this.#historyLimit = setTimeout(
        () => this.#outbox.endHistory(),
        LONGEST_SEARCH * this.#timing.openingMs,
      );
    return wait;
  }

  #sendEarlier(lines: string[]): void {
    if (this.#query?.earlier !== undefined) this.#outbox.addEarlier(lines);
    this.#query = undefined;
  }

  #deliver(lines: string[]): Promise<void> | undefined {
    this.delivered += lines.length;
    this.hashes.add(lines);
    const wait = this.#outbox.addLines(lines, this.hashes.all);
    if (this.#readFromConnection >= HISTORY_LINES) this.#outbox.endHistory();
    return wait;
  }
}

/** Takes a history that ends with the client's last line, and gives the part before the client's first line. */
function linesBeforeClient(history: string[], { earlier = 0, before = '' }: LogsQuery): string[] {
  const expected = history.length - earlier;
  let first: number | undefined;
  history.forEach((line, index) => {
    const isNearer = first === undefined || Math.abs(index - expected) < Math.abs(first - expected);
    if (isNearer && line.startsWith(before)) first = index;
  });
  return history.slice(0, expected > 0 ? (first ?? 0) : 0);
}
