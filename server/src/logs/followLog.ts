import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorKind, LogsQuery } from '@heroku-management/contract';
import { ApiError, errorDetail } from '../errors.ts';
import { HISTORY_LINES, type LinesListener, type OpenLog } from '../heroku/logs/logSessions.ts';
import { ConnectionJoiner, OPENING_LINES } from './ConnectionJoiner.ts';
import { Outbox, type LogSocket } from './Outbox.ts';
import { RenewalOverlap } from './RenewalOverlap.ts';
import type { LogTiming } from './timing.ts';
import { UpstreamConnection } from './UpstreamConnection.ts';

const MOST_FRUITLESS_TRIES = 6;
const PASSING_FAULTS: ErrorKind[] = ['platform_unavailable', 'timeout', 'rate_limited', 'store_unavailable'];

const mayPass = (error: unknown): boolean => PASSING_FAULTS.includes(errorDetail(error).kind);

/** Sends an app's log to a socket until the socket closes, or rejects with why it cannot go on. */
export async function followLog(
  open: OpenLog,
  socket: LogSocket,
  timing: LogTiming,
  query: LogsQuery,
): Promise<void> {
  const historyLines = (query.after ?? query.earlier) === undefined ? OPENING_LINES : HISTORY_LINES;
  try {
    const first = await UpstreamConnection.open(open, historyLines, timing.stallMs, socket.signal);
    const joiner = new ConnectionJoiner(new Outbox(socket, timing, first.history), timing, query);
    joiner.start(first.history);
    socket.onClose(() => joiner.suspend());
    await new LogFollower(open, socket, timing, joiner).follow(first);
  } catch (error) {
    if (!socket.signal.aborted) throw error;
  }
}

/** Replaces the connection to Heroku whenever it breaks or grows old. */
class LogFollower {
  readonly #open: OpenLog;
  readonly #socket: LogSocket;
  readonly #timing: LogTiming;
  readonly #joiner: ConnectionJoiner;
  #overlap?: RenewalOverlap;
  /** The tries since a connection last held for a while. They set the wait before the next one. */
  #tries = 0;
  /** The tries since a connection last held or brought a new line. Too many of them end the stream. */
  #fruitlessTries = 0;

  constructor(open: OpenLog, socket: LogSocket, timing: LogTiming, joiner: ConnectionJoiner) {
    this.#open = open;
    this.#socket = socket;
    this.#timing = timing;
    this.#joiner = joiner;
  }

  async follow(connection: UpstreamConnection): Promise<never> {
    for (;;) connection = await this.#readUntilReplaced(connection);
  }

  async #readUntilReplaced(connection: UpstreamConnection): Promise<UpstreamConnection> {
    const startedAt = performance.now();
    const deliveredBefore = this.#joiner.delivered;
    const ended = connection.listen(this.#onLines);

    const renewalDue = Promise.withResolvers<boolean>();
    const renewal = setTimeout(renewalDue.resolve, this.#timing.renewMs, true);
    const renewing = await Promise.race([renewalDue.promise, ended.then(() => false)]);
    clearTimeout(renewal);
    if (connection.refusal && !mayPass(connection.refusal)) throw connection.refusal;

    const held = renewing || (!connection.refusal && performance.now() - startedAt >= this.#timing.steadyMs);
    if (held) this.#tries = 0;
    if (held || this.#joiner.delivered > deliveredBefore) this.#fruitlessTries = 0;
    if (!renewing) this.#joiner.interrupt();

    return this.#replace(connection, ended);
  }

  /** The old connection, if it still works, is read until the new one can take over. */
  async #replace(old: UpstreamConnection, oldEnded: Promise<void>): Promise<UpstreamConnection> {
    const joiner = this.#joiner;
    const deliveredBefore = joiner.delivered;
    const connection = await this.#reconnect(oldEnded);
    if (connection.history || old.isClosed) {
      old.close();
      joiner.rejoin(connection.history, joiner.delivered - deliveredBefore);
      return connection;
    }

    return new Promise((resolve) => {
      // The switch is one synchronous step, so that no line can arrive in the middle of it.
      const overlap = new RenewalOverlap(joiner.hashes, this.#timing, (handover) => {
        old.close();
        this.#overlap = undefined;
        joiner.takeOver(handover, joiner.delivered - deliveredBefore);
        void connection.listen(this.#onLines);
        resolve(connection);
      });
      this.#overlap = overlap;
      void oldEnded.then(() => overlap.oldEnded());
      void connection.listen((lines) => overlap.newSent(lines)).then(() => overlap.finish());
    });
  }

  readonly #onLines: LinesListener = (lines) => {
    const wait = this.#joiner.accept(lines);
    this.#overlap?.oldSent(lines);
    return wait;
  };

  /** Tells the phone if the log is down for long while it does so. */
  async #reconnect(oldEnded: Promise<void>): Promise<UpstreamConnection> {
    const outage = new AbortController();
    let saidDown = false;
    oldEnded
      .then(() => sleep(this.#timing.outageMs, undefined, { signal: outage.signal }))
      .then(() => {
        saidDown = true;
        this.#socket.send({ type: 'link', up: false });
      }, ignoreAbort);

    try {
      const connection = await this.#openWithRetries();
      if (saidDown) this.#socket.send({ type: 'link', up: true });
      return connection;
    } finally {
      outage.abort();
    }
  }

  async #openWithRetries(): Promise<UpstreamConnection> {
    const { signal } = this.#socket;
    let failure: unknown = new ApiError('platform_unavailable', 'Heroku keeps closing the log stream.');
    while (this.#fruitlessTries++ < MOST_FRUITLESS_TRIES) {
      // Each try spends one of the account's calls, and writes a line in the app's log.
      const waitMs = this.#tries === 0 ? 0 : this.#timing.retryMs * 2 ** Math.min(this.#tries - 1, 4);
      this.#tries++;
      await sleep(waitMs, undefined, { signal });
      try {
        return await UpstreamConnection.open(this.#open, HISTORY_LINES, this.#timing.stallMs, signal);
      } catch (error) {
        if (!mayPass(error)) throw error;
        failure = error;
      }
    }
    throw failure;
  }
}

function ignoreAbort(): void {}
