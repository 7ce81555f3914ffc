import type { LinesListener, LogConnection, OpenLog } from '../heroku/logs/connection.ts';

/** One of the connections that, end to end, make up a phone's stream. */
export class UpstreamConnection {
  readonly history: boolean;
  #connection: LogConnection;
  #closer: AbortController;
  #stallMs: number;
  #listener?: LinesListener;
  #ended?: Promise<void>;

  static async open(
    open: OpenLog,
    historyLines: number,
    stallMs: number,
    signal: AbortSignal,
  ): Promise<UpstreamConnection> {
    const closer = new AbortController();
    return new UpstreamConnection(
      await open(historyLines, AbortSignal.any([signal, closer.signal])),
      closer,
      stallMs,
    );
  }

  constructor(connection: LogConnection, closer: AbortController, stallMs: number) {
    this.history = connection.history;
    this.#connection = connection;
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
      await this.#connection.read((lines) => {
        if (this.isClosed) return undefined;
        stall.refresh();
        return this.#listener?.(lines);
      });
    } catch {
      // A break is mended in the same way as an end.
    } finally {
      clearTimeout(stall);
      this.close();
    }
  }
}
