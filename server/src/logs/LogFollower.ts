import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorKind } from '@heroku-management/contract';
import { ApiError, errorDetail } from '../errors.ts';
import { HISTORY_LINES, type LinesListener, type OpenLog } from '../heroku/logs/connection.ts';
import { UpstreamConnection } from './UpstreamConnection.ts';
import { Outbox, type SendFrame } from './Outbox.ts';
import { RenewalOverlap } from './RenewalOverlap.ts';
import { fromCursor } from './cursor.ts';
import { ConnectionJoiner } from './ConnectionJoiner.ts';
import type { LogTiming } from './timing.ts';

const OPENING_LINES = 100;
const MOST_FRUITLESS_TRIES = 6;
const PASSING_FAULTS: ErrorKind[] = ['platform_unavailable', 'timeout', 'rate_limited', 'store_unavailable'];

/** Follows one app's log for one socket, over as many connections to Heroku as that takes. */
export class LogFollower {
  readonly #open: OpenLog;
  readonly #send: SendFrame;
  readonly #timing: LogTiming;
  readonly #signal: AbortSignal;
  readonly #outbox: Outbox;
  readonly #joiner: ConnectionJoiner;
  #overlap?: RenewalOverlap;
  /** Tries since a connection last held for a while. They set the wait before the next. */
  #tries = 0;
  /** Tries since a connection last held or brought a new line. Too many end the stream. */
  #fruitlessTries = 0;

  constructor(open: OpenLog, send: SendFrame, timing: LogTiming, signal: AbortSignal) {
    this.#open = open;
    this.#send = send;
    this.#timing = timing;
    this.#signal = signal;
    this.#outbox = new Outbox(send, timing);
    this.#joiner = new ConnectionJoiner(this.#outbox, timing.settleMs);
  }

  /** Runs until the signal aborts, or rejects with why it cannot go on. */
  async follow(after: string | undefined): Promise<void> {
    try {
      let connection = await this.#openConnection(after === undefined ? OPENING_LINES : HISTORY_LINES);
      this.#send({ type: 'ready', history: connection.history });
      if (after !== undefined) this.#joiner.resumeAt(fromCursor(after), connection.history);
      for (;;) connection = await this.#readUntilReplaced(connection);
    } catch (error) {
      if (this.#signal.aborted) return;
      this.#outbox.flush();
      throw error;
    } finally {
      this.#joiner.suspend();
      this.#outbox.close();
    }
  }

  async #readUntilReplaced(connection: UpstreamConnection): Promise<UpstreamConnection> {
    const startedAt = performance.now();
    const deliveredBefore = this.#joiner.delivered;
    const ended = connection.listen(this.#onLines);

    const renewalDue = Promise.withResolvers<boolean>();
    const renewal = setTimeout(renewalDue.resolve, this.#timing.renewMs, true);
    const renewing = await Promise.race([renewalDue.promise, ended.then(() => false)]);
    clearTimeout(renewal);

    const held = renewing || performance.now() - startedAt >= this.#timing.steadyMs;
    if (held) this.#tries = 0;
    if (held || this.#joiner.delivered > deliveredBefore) this.#fruitlessTries = 0;
    if (!renewing) this.#joiner.suspend();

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

  async #reconnect(oldEnded: Promise<void>): Promise<UpstreamConnection> {
    const outage = new AbortController();
    let saidDown = false;
    oldEnded
      .then(() => sleep(this.#timing.outageMs, undefined, { signal: outage.signal }))
      .then(() => {
        saidDown = true;
        this.#send({ type: 'link', up: false });
      }, ignoreAbort);

    try {
      const connection = await this.#openWithRetries();
      if (saidDown) this.#send({ type: 'link', up: true });
      return connection;
    } finally {
      outage.abort();
    }
  }

  async #openWithRetries(): Promise<UpstreamConnection> {
    let failure: unknown = new ApiError('platform_unavailable', 'Heroku keeps closing the log stream.');
    while (this.#fruitlessTries++ < MOST_FRUITLESS_TRIES) {
      // Each try spends one of the account's calls, and writes a line in the app's log.
      const waitMs = this.#tries === 0 ? 0 : this.#timing.retryMs * 2 ** Math.min(this.#tries - 1, 4);
      this.#tries++;
      await sleep(waitMs, undefined, { signal: this.#signal });
      try {
        return await this.#openConnection(HISTORY_LINES);
      } catch (error) {
        if (!PASSING_FAULTS.includes(errorDetail(error).kind)) throw error;
        failure = error;
      }
    }
    throw failure;
  }

  #openConnection(historyLines: number): Promise<UpstreamConnection> {
    return UpstreamConnection.open(this.#open, historyLines, this.#timing.stallMs, this.#signal);
  }
}

function ignoreAbort(): void {}
