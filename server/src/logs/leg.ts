import type { LogConnection, OpenLog } from '../heroku/logs/connection.ts';

export type LinesListener = (lines: string[]) => Promise<void> | void;

/** One of the connections that, end to end, make up a phone's stream. */
export class Leg {
  readonly history: boolean;
  #batches: LogConnection['batches'];
  #closer: AbortController;
  #stallMs: number;
  #listener?: LinesListener;
  #ended?: Promise<void>;

  static async open(open: OpenLog, historyLines: number, stallMs: number, signal: AbortSignal): Promise<Leg> {
    const closer = new AbortController();
    return new Leg(await open(historyLines, AbortSignal.any([signal, closer.signal])), closer, stallMs);
  }

  constructor({ history, batches }: LogConnection, closer: AbortController, stallMs: number) {
    this.history = history;
    this.#batches = batches;
    this.#closer = closer;
    this.#stallMs = stallMs;
  }

  /** Gives the lines from now on to this listener, and resolves when the connection ends, breaks or stalls. */
  listen(listener: LinesListener): Promise<void> {
    this.#listener = listener;
    return (this.#ended ??= this.#read());
  }

  get isClosed(): boolean {
    return this.#closer.signal.aborted;
  }

  close(): void {
    this.#closer.abort();
  }

  async #read(): Promise<void> {
    const stall = setTimeout(() => this.close(), this.#stallMs);
    try {
      for await (const lines of this.#batches) {
        if (this.isClosed) break;
        const wait = this.#listener?.(lines);
        if (wait) await wait;
        stall.refresh();
      }
    } catch {
      // A break is mended in the same way as an end.
    } finally {
      clearTimeout(stall);
      this.close();
    }
  }
}
