import type { WebSocket } from '@fastify/websocket';
import type { EndFrame } from '@heroku-management/contract';
import type * as z from 'zod';
import { ApiError, errorDetail, parseInput } from '../errors.ts';
import { parseJson } from '../json.ts';
import type { Services } from '../services.ts';
import { logIfUnexpected } from './answers.ts';

export const MAX_FRAME_BYTES = 1024 * 1024;

/** A WebSocket of JSON frames that keeps itself alive, notices a dead link, and says why it ends. */
export class FrameSocket<Frame extends { type: string }> {
  readonly #socket: WebSocket;
  readonly #services: Pick<Services, 'tuning' | 'log'>;
  readonly #closing = new AbortController();
  readonly #idle: NodeJS.Timeout;
  /** What waits for each numbered ping, oldest first. */
  readonly #pongListeners = new Map<number, () => void>();
  #pings = 0;

  constructor(socket: WebSocket, services: Pick<Services, 'tuning' | 'log'>) {
    this.#socket = socket;
    this.#services = services;
    const { pingIntervalMs, deadLinkMs } = services.tuning;

    this.#idle = setTimeout(() => this.sendJson('{"type":"ping"}'), pingIntervalMs);
    const pings = setInterval(() => this.ping(() => {}), pingIntervalMs);
    const deadLink = setTimeout(() => this.drop(), deadLinkMs);

    socket.on('pong', (data) => {
      if (!this.isOpen) return;
      deadLink.refresh();
      this.#answerPings(Number(data.toString()));
    });
    socket.on('message', (data: Buffer) => {
      if (data.length > MAX_FRAME_BYTES) this.end(new ApiError('too_large', 'A frame is at most 1 MiB.'));
    });
    socket.on('close', () => {
      [this.#idle, pings, deadLink].forEach(clearTimeout);
      this.#closing.abort();
    });
  }

  /** Aborts as soon as nothing more can be sent, whichever side ended it. */
  get signal(): AbortSignal {
    return this.#closing.signal;
  }

  get isOpen(): boolean {
    return !this.#closing.signal.aborted;
  }

  send(frame: Frame): void {
    this.sendJson(JSON.stringify(frame));
  }

  /** Sends a frame that is JSON already. Like `send`, it does nothing on a socket that has ended. */
  sendJson(json: string | Buffer): void {
    if (!this.isOpen) return;
    this.#idle.refresh();
    this.#socket.send(json, { binary: false });
  }

  /** Sends a WebSocket ping, and calls back when its pong shows that all which was sent before it has arrived. */
  ping(onPong: () => void): void {
    if (!this.isOpen) return;
    this.#pongListeners.set(++this.#pings, onPong);
    this.#socket.ping(String(this.#pings));
  }

  /** A frame that the schema refuses, or a listener that throws, ends the socket. */
  onFrame<S extends z.ZodType>(schema: S, listener: (frame: z.output<S>) => void): void {
    this.#socket.on('message', (data: Buffer) => {
      try {
        if (this.isOpen) listener(parseInput(schema, parseJson(data.toString())));
      } catch (error) {
        this.end(error);
      }
    });
  }

  /** The listener is called once, and at once if the socket has ended already. */
  onClose(listener: () => void): void {
    if (this.isOpen) this.signal.addEventListener('abort', () => listener(), { once: true });
    else listener();
  }

  /** Sends the `end` frame, with the error if one is given, and closes. */
  end(error?: unknown): void {
    if (!this.isOpen) return;
    if (error) logIfUnexpected(this.#services.log, error);
    const frame: EndFrame = { type: 'end', error: error ? errorDetail(error) : undefined };
    this.sendJson(JSON.stringify(frame));
    this.#socket.close(1000);
    this.#closing.abort();
  }

  /** Cuts the link without a word, for a peer that is not reading. */
  drop(): void {
    this.#socket.terminate();
    this.#closing.abort();
  }

  /** A client may answer only the latest of several pings, so a pong answers the earlier ones too. */
  #answerPings(latest: number): void {
    if (!this.#pongListeners.has(latest)) return;
    for (const [number, onPong] of this.#pongListeners) {
      if (number > latest) break;
      this.#pongListeners.delete(number);
      onPong();
    }
  }
}
