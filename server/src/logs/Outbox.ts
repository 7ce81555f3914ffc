import { isUtf8 } from 'node:buffer';
import type { LogFrame } from '@heroku-management/contract';
import type { FrameSocket } from '../http/frameSocket.ts';
import { SendWindow } from '../http/SendWindow.ts';
import type { LogTiming } from './timing.ts';
import { UnsentLines } from './UnsentLines.ts';

/** The outboxes in this process share this much, so that memory stays bounded if all of them fall behind. */
const UNSENT_BYTES_IN_ALL = 64 * 1024 * 1024;
let openOutboxes = 0;

/** With this much unsent, Heroku's stream is made to wait, unless the link is full and lines are skipped instead. */
const mostUnsentBytes = (): number => Math.min(4 * 1024 * 1024, UNSENT_BYTES_IN_ALL / openOutboxes);

/** This much is sent without waiting for the rest of its batch. */
const BATCH_BYTES = 512 * 1024;

/** The first 100 lines of a usual log fit in this much, so they need not wait for the link to be measured. */
const OPENING_BYTES = 32 * 1024;

/** A frame costs far more than a line. Batches grow longer when many logs are busy, so that all share this rate. */
const BATCHES_A_SECOND = 800;

/** The outboxes in this process that are gathering a batch. */
const batching = new Set<Outbox>();

export type LogSocket = Pick<FrameSocket<LogFrame>, 'send' | 'sendJson' | 'ping' | 'signal' | 'onClose'>;

/** Sends one socket's lines in frames, as fast as the phone's link takes them. */
export class Outbox {
  readonly #socket: LogSocket;
  readonly #timing: LogTiming;
  readonly #window: SendWindow;
  readonly #unsent = new UnsentLines();
  readonly #readyAt = performance.now();
  readonly #idle: NodeJS.Timeout;
  /** Lines read by this time are Heroku's history. The client is current only once it has all of them. */
  #historyReadAt = -Infinity;
  /** When the backend lost Heroku's stream, if it has not found its place in a new one. */
  #lostAt?: number;
  #earlier?: string[];
  #batchTimer?: NodeJS.Timeout;
  #room?: PromiseWithResolvers<void>;

  /** Sends the `ready` frame, from which every `asOf` is counted. */
  constructor(socket: LogSocket, timing: LogTiming, history: boolean) {
    this.#socket = socket;
    this.#timing = timing;
    socket.send({ type: 'ready', history, now: Date.now() });
    this.#window = new SendWindow(socket, {
      queueMs: timing.linkQueueMs,
      smallestBytes: OPENING_BYTES,
      onRoom: () => this.#sendWhatFits(),
    });
    this.#idle = setTimeout(() => this.#send({ type: 'ping' }), timing.idleMs);
    openOutboxes++;
    socket.onClose(() => {
      openOutboxes--;
      [this.#idle, this.#batchTimer].forEach(clearTimeout);
      batching.delete(this);
      this.#room?.resolve();
    });
  }

  /** `hashes` ends with the hashes of these lines. If a promise comes back, read no more until it resolves. */
  addLines(lines: readonly string[], hashes: Uint32Array): Promise<void> | undefined {
    this.#lostAt = undefined;
    this.#unsent.addLines(lines, hashes);
    this.#sendWhatFits();
    if (this.#unsent.bytes <= mostUnsentBytes() || this.#socket.signal.aborted) return undefined;
    return (this.#room ??= Promise.withResolvers()).promise;
  }

  /** Keeps `asOf` at zero until `endHistory` is called and the lines added by then have been sent. */
  beginHistory(): void {
    this.#historyReadAt = Infinity;
  }

  /** Stops `asOf` until `addLines` or `endHistory` is called, since the log may be growing unseen. */
  interrupt(): void {
    this.#lostAt ??= performance.now();
  }

  endHistory(): void {
    this.#lostAt = undefined;
    if (this.#historyReadAt !== Infinity) return;
    this.#historyReadAt = performance.now();
    if (this.#unsent.oldestReadAt === undefined) this.#send({ type: 'ping' });
  }

  addGap(): void {
    this.#unsent.addGap();
    this.#sendWhatFits();
  }

  /** Earlier history is never skipped, and takes only the room that new lines leave. */
  addEarlier(lines: string[]): void {
    this.#earlier = lines;
    this.#sendWhatFits();
  }

  #sendWhatFits(): void {
    if (this.#socket.signal.aborted) return;
    const [window, unsent] = [this.#window, this.#unsent];
    // Lines are skipped as late as possible, since the link may recover first.
    if (window.isLinkFull && (window.hasRoom || unsent.bytes > mostUnsentBytes())) {
      const deadline = performance.now() - this.#timing.patienceMs - window.roundTripMs;
      const clearableBytes = Math.max(mostUnsentBytes() / 2, 2 * window.size);
      unsent.skipOverdue(deadline, clearableBytes, Math.min(window.size, mostUnsentBytes() / 8));
    }

    // The first line after a quiet spell goes at once, and so does a backlog.
    const isDue = !this.#batchTimer || unsent.bytes >= Math.min(BATCH_BYTES, window.size);
    while (isDue && window.hasRoom && unsent.oldestReadAt !== undefined) {
      this.#send(unsent.takeFrame(window.frameBytes));
      this.#batchTimer ??= this.#startBatch();
    }
    while (this.#earlier && window.hasRoom && unsent.bytes < window.frameBytes)
      this.#sendEarlier(this.#earlier);

    if (unsent.bytes > mostUnsentBytes()) return;
    this.#room?.resolve();
    this.#room = undefined;
  }

  #startBatch(): NodeJS.Timeout {
    const batchMs = Math.max(this.#timing.batchMs, (1000 * batching.add(this).size) / BATCHES_A_SECOND);
    return setTimeout(() => {
      batching.delete(this);
      this.#batchTimer = undefined;
      this.#sendWhatFits();
    }, batchMs);
  }

  #sendEarlier(earlier: string[]): void {
    let bytes = 0;
    const last = earlier.findIndex((line) => (bytes += line.length) >= this.#window.frameBytes);
    const lines = earlier.splice(0, last < 0 ? Infinity : last + 1);
    if (earlier.length === 0) this.#earlier = undefined;
    this.#send({ type: 'earlier', lines, done: earlier.length === 0 });
  }

  #send(frame: LogFrame): void {
    if (frame.type === 'lines' || frame.type === 'ping') {
      const { oldestReadAt = Infinity } = this.#unsent;
      const sinceReadyMs = Math.min(oldestReadAt, this.#lostAt ?? performance.now()) - this.#readyAt;
      frame.asOf = oldestReadAt > this.#historyReadAt ? Math.ceil(sinceReadyMs) : 0;
      this.#idle.refresh();
    }
    // Lines are UTF-8 bytes already, which JSON's escaping leaves alone. A client closes on invalid UTF-8.
    const json = Buffer.from(JSON.stringify(frame), 'latin1');
    this.#socket.sendJson(isUtf8(json) ? json : json.toString());
    this.#window.add(json.length);
  }
}
