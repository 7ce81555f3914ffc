import { EventEmitter, once } from 'node:events';
import { WebSocket, type ClientOptions } from 'ws';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests look into frames of every shape
export type AnyFrame = { type: string } & Record<string, any>;

export interface FrameClientOptions extends ClientOptions {
  /** Offers the token as a subprotocol, as a browser does, and not in a header. */
  asBrowser?: boolean;
  /** Gets each frame in place of `frames`, for runs too long to keep. */
  onFrame?: (frame: AnyFrame) => void;
}

/** One of the backend's sockets, from the app's side. */
export class FrameClient {
  /** All that has arrived, pings included. */
  readonly frames: AnyFrame[] = [];
  /** For `pause`, `terminate` and the like. */
  readonly ws: WebSocket;
  /** Gives the close code. */
  readonly closed: Promise<number>;
  readonly #changes = new EventEmitter().setMaxListeners(0);

  constructor(
    url: string,
    token: string | undefined,
    { asBrowser, onFrame, ...options }: FrameClientOptions = {},
  ) {
    const headers = token && !asBrowser ? { authorization: `Bearer ${token}` } : undefined;
    const protocols = token && asBrowser ? ['bearer', token] : [];
    this.ws = new WebSocket(url.replace(/^http/, 'ws'), protocols, { headers, ...options });
    this.closed = new Promise((resolve) => this.ws.on('close', resolve));
    this.ws.on('error', () => {}).on('close', () => this.#changes.emit('change'));
    this.ws.on('message', (data) => {
      const frame = JSON.parse(data.toString()) as AnyFrame;
      if (onFrame) onFrame(frame);
      else this.frames.push(frame);
      this.#changes.emit('change');
    });
  }

  ofType(type: string): AnyFrame[] {
    return this.frames.filter((frame) => frame.type === type);
  }

  send(frame: unknown): void {
    this.ws.send(JSON.stringify(frame));
  }

  /** Waits until `check` gives something truthy. Fails if the socket closes first. */
  async until<T>(check: () => T, limitMs = 20_000): Promise<NonNullable<T>> {
    const signal = AbortSignal.timeout(limitMs);
    for (;;) {
      const result = check();
      if (result) return result;
      if (signal.aborted || this.ws.readyState === WebSocket.CLOSED) {
        const last = JSON.stringify(this.frames.slice(-3)).slice(-600);
        throw new Error(
          `The socket ${signal.aborted ? 'timed out' : 'closed'} before ${check}. Last frames: ${last}`,
        );
      }
      await once(this.#changes, 'change', { signal }).catch(() => {});
    }
  }

  /** The first frame of a type, whether it has come or is yet to. */
  frame(type: string, matches: (frame: AnyFrame) => unknown = () => true): Promise<AnyFrame> {
    return this.until(() => this.frames.find((frame) => frame.type === type && matches(frame)));
  }

  close(): Promise<number> {
    this.ws.close();
    return this.closed;
  }
}
