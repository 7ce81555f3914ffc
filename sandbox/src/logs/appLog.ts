import type { App } from '../platform/model.ts';
import { encode, type Cut, type LogStream, type WireFormat } from './stream.ts';
import { nextActivity, pastActivity } from './traffic.ts';

export const HISTORY_LINES = 1500;

/** One app's log: what Heroku remembers of it, and who is reading it. */
export class AppLog {
  readonly app: App;
  readonly streams = new Set<LogStream>();
  /** One for each of the next streams to open. */
  readonly plannedCuts: Cut[] = [];
  /** Lines written since the sandbox started, not counting the history that it started with. */
  written = 0;
  #history: string[];
  #unwritten: string[] = [];

  constructor(app: App, historyLines: number) {
    this.app = app;
    this.#history = pastActivity(app, historyLines);
  }

  history(): string[] {
    return this.app.generation === 'fir' ? [] : this.#history.slice(-HISTORY_LINES);
  }

  clearHistory(): void {
    this.#history = [];
  }

  /** Lines are encoded once for each format, however many read them. `encoded` carries that over to a repeat. */
  write(lines: string[], linesPerEvent: number, encoded: Partial<Record<WireFormat, Buffer>> = {}): void {
    for (const line of lines) this.#history.push(line);
    if (this.#history.length > 2 * HISTORY_LINES) this.#history = this.#history.slice(-HISTORY_LINES);

    for (const stream of this.streams) {
      const { format, filter } = stream;
      const wanted = filter ? lines.filter(filter) : lines;
      const toBytes = (): Buffer => encode(format, wanted, this.written, linesPerEvent);
      stream.send(filter ? toBytes() : (encoded[format] ??= toBytes()), wanted.length);
    }
    this.written += lines.length;
  }

  /** Exactly `count` lines. A request that does not fit goes on in the next call. */
  traffic(count: number): string[] {
    while (this.#unwritten.length < count) this.#unwritten.push(...nextActivity(this.app));
    return this.#unwritten.splice(0, count);
  }
}
