import { ApiError } from '../errors.ts';
import type { LinesListener, LogConnection, OpenLog } from '../heroku/logs/logSessions.ts';

/** One connection to Heroku's log. It closes itself if it stalls, and its listener can be changed. */
export class UpstreamConnection {
  readonly history: boolean;
  /** Why Heroku would not send the stream, if it said so only after the connection counted as open. */
  refusal?: ApiError;
  readonly #connection: LogConnection;
  readonly #closer: AbortController;
  readonly #stallMs: number;
  #listener?: LinesListener;
  #ended?: Promise<void>;

  static async open(
    open: OpenLog,
    historyLines: number,
    stallMs: number,
    signal: AbortSignal,
  ): Promise<UpstreamConnection> {
    const closer = new AbortController();
    const connection = await open(historyLines, AbortSignal.any([signal, closer.signal]));
    return new UpstreamConnection(connection, closer, stallMs);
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

  /** Heroku promises no heartbeats, so silence is a stall only once there has been one, and only if it is unusual. */
  async #read(): Promise<void> {
    let stall: NodeJS.Timeout | undefined;
    let stallMs = this.#stallMs;
    let heardAt = performance.now();
    try {
      await this.#connection.read((lines) => {
        if (this.isClosed) return undefined;
        const silenceMs = performance.now() - heardAt;
        heardAt += silenceMs;
        if (lines.length === 0) {
          clearTimeout(stall);
          stallMs = Math.max(stallMs, 2 * silenceMs);
          stall = setTimeout(() => this.close(), stallMs);
        } else stall?.refresh();
        return this.#listener?.(lines);
      });
    } catch (error) {
      // Any other break is mended in the same way as an end.
      if (error instanceof ApiError && !this.isClosed) this.refusal = error;
    } finally {
      clearTimeout(stall);
      this.close();
    }
  }
}
