import type { FrameSocket } from './frameSocket.ts';

const LARGEST_WINDOW = 4 * 1024 * 1024;
const LARGEST_FRAME = 512 * 1024;

/** The window grows at most this many times in one round trip. */
const GROWTH = 4;

/** Less than this is too little to slow a link, and is not worth a ping of its own. */
const BYTES_PER_PING = 4 * 1024;

/** A link that stays full is emptied this often, to learn whether its round trip has changed. */
const REMEASURE_MS = 10_000;

/** Compressing a frame and reading its pong take this many turns of the event loop, which are long in a busy process. */
const OWN_TURNS = 4;

function afterTurns(turns: number, callback: () => void): void {
  setImmediate(() => (turns > 1 ? afterTurns(turns - 1, callback) : callback()));
}

export interface SendWindowOptions {
  /** About this much of the socket's data may queue in the link. */
  queueMs: number;
  /** The window starts at this size, and never shrinks below it. It must be over 4 kB. */
  smallestBytes: number;
  /** Is called whenever there may be room again. */
  onRoom: () => void;
}

/**
 * Limits how much is on its way to the phone. Kernel and proxy buffers hide that from `send`, so it is measured with
 * pings, which every client answers. A ping that takes longer than the link's bare round trip has waited in a queue,
 * and the window is set so that this wait stays near `queueMs`. Sizes are counted before compression.
 */
export class SendWindow {
  /** How many bytes may be on their way. */
  size: number;
  /** How large a frame should be. The first may fill the window, so that an opening screen is drawn at once. */
  frameBytes: number;
  /** Whether the link is what holds the data back, and not a window that has yet to grow. */
  isLinkFull = false;
  roundTripMs = Infinity;
  readonly #socket: Pick<FrameSocket<never>, 'ping'>;
  readonly #options: SendWindowOptions;
  #inFlight = 0;
  #sincePing = 0;
  #isEmptying = false;
  #measuredAt = -Infinity;

  constructor(socket: Pick<FrameSocket<never>, 'ping'>, options: SendWindowOptions) {
    this.#socket = socket;
    this.#options = options;
    this.size = this.frameBytes = options.smallestBytes;
    this.#measureRoundTrip();
  }

  get hasRoom(): boolean {
    return !this.#isEmptying && this.#inFlight < this.size;
  }

  /** Counts a frame that has just been sent. */
  add(frameBytes: number): void {
    this.#sincePing += frameBytes;
    if (this.#sincePing < BYTES_PER_PING) return;
    const [bytes, sentAt] = [this.#sincePing, performance.now()];
    const inFlightThen = (this.#inFlight += bytes);
    this.#sincePing = 0;
    // A busy backend that blamed its own delay on the link would skip lines, which makes it busier still.
    let ownMs = Infinity;
    afterTurns(OWN_TURNS, () => (ownMs = performance.now() - sentAt));
    this.#socket.ping(() => {
      const ms = performance.now() - sentAt;
      this.#inFlight -= bytes;
      this.roundTripMs = Math.min(this.roundTripMs, ms);
      this.#adapt(inFlightThen, Math.max(this.roundTripMs, ms - ownMs));
      this.#options.onRoom();
    });
  }

  /** The link has just cleared so many bytes in so many milliseconds. */
  #adapt(bytes: number, ms: number): void {
    const { queueMs, smallestBytes } = this.#options;
    const waitedMs = ms - this.roundTripMs;
    const factor = waitedMs < queueMs / GROWTH ? GROWTH : (this.roundTripMs + queueMs) / ms;
    this.size = Math.max(smallestBytes, Math.min(bytes * factor, LARGEST_WINDOW));
    this.frameBytes = Math.min(this.size / 4, LARGEST_FRAME);

    // A longer route or a short stall looks like a queue. Only a ping through an empty link can tell them apart.
    const hasQueue = waitedMs > queueMs / 2;
    if (hasQueue && performance.now() - this.#measuredAt > REMEASURE_MS) this.#isEmptying = true;
    if (!this.#isEmptying) this.isLinkFull = hasQueue;
    else if (this.#inFlight === 0) {
      this.#isEmptying = false;
      this.#measuredAt = performance.now();
      this.#measureRoundTrip();
    }
  }

  #measureRoundTrip(): void {
    const sentAt = performance.now();
    this.#socket.ping(() => (this.roundTripMs = performance.now() - sentAt));
  }
}
