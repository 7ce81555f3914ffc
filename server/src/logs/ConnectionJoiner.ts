import { HISTORY_LINES } from '../heroku/logs/connection.ts';
import type { Outbox } from './Outbox.ts';
import type { Handover } from './RenewalOverlap.ts';
import type { Place } from './cursor.ts';
import { CursorSearch, type Join } from './CursorSearch.ts';
import { RecentLineHashes } from './RecentLineHashes.ts';

/** A log that never pauses still has to be shown, so a search ends after this many settling times. */
const LONGEST_SEARCH = 3;

/** Makes one run of lines out of many connections, with a gap wherever it cannot prove a join. */
export class ConnectionJoiner {
  /** How many lines have been passed on. */
  delivered = 0;
  hashes = new RecentLineHashes();
  readonly #outbox: Outbox;
  readonly #settleMs: number;
  /** The cursor's place, until a connection has been joined to it. */
  #start?: Place;
  #resumed = false;
  #search?: CursorSearch;
  #quiet?: NodeJS.Timeout;
  #limit?: NodeJS.Timeout;

  constructor(outbox: Outbox, settleMs: number) {
    this.#outbox = outbox;
    this.#settleMs = settleMs;
  }

  /** For the first connection of a socket that goes on from another. */
  resumeAt(place: Place, history: boolean): void {
    this.#resumed = true;
    this.#start = place;
    this.rejoin(history, 0);
  }

  /** For a new connection. The old one may have run `ahead` of the new one's history by so many lines. */
  rejoin(history: boolean, ahead: number): void {
    this.suspend();
    if (!history) this.#join({ gap: true, lines: [], hashes: new RecentLineHashes() });
    else if (this.#resumed || this.delivered > 0) this.#seek(HISTORY_LINES + ahead);
  }

  /** For a new connection that was read beside the old one. */
  takeOver({ held, seen }: Handover, ahead: number): void {
    this.suspend();
    if (seen === 'seek') this.#seek(ahead);
    else if (seen === 'unknown') this.rejoin(false, 0);
    void this.accept(typeof seen === 'number' ? held.slice(seen) : held);
  }

  accept(lines: string[]): Promise<void> | undefined {
    if (lines.length === 0) return undefined;
    if (!this.#search) {
      for (const line of lines) this.hashes.add(line);
      return this.#deliver(lines);
    }
    const join = this.#search.read(lines);
    if (join) return this.#join(join);
    // Nothing marks the end of a history, so one shorter than the most is known only by the pause after it.
    const search = this.#search;
    const giveUp = (): void => void this.#join(search.giveUp());
    this.#quiet = this.#quiet?.refresh() ?? setTimeout(giveUp, this.#settleMs);
    this.#limit ??= setTimeout(giveUp, LONGEST_SEARCH * this.#settleMs);
    return undefined;
  }

  /** A search that its connection does not outlive proves nothing. The next connection starts it again. */
  suspend(): void {
    clearTimeout(this.#quiet);
    clearTimeout(this.#limit);
    this.#search = this.#quiet = this.#limit = undefined;
  }

  #seek(reach: number): void {
    this.#search = new CursorSearch(this.#start ?? this.hashes.place(), reach);
  }

  #join({ gap, lines, hashes }: Join): Promise<void> | undefined {
    this.suspend();
    this.#start = undefined;
    if (gap) this.#outbox.gap();
    this.hashes = hashes;
    return this.#deliver(lines);
  }

  #deliver(lines: string[]): Promise<void> | undefined {
    this.delivered += lines.length;
    return this.#outbox.push(lines, this.hashes);
  }
}
