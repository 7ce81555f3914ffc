import type { ServerResponse } from 'node:http';
import { logLine } from './traffic.ts';

/** `runTogether` is what Fir sends a client that did not ask for server-sent events. */
export type WireFormat = 'sse' | 'plain' | 'runTogether';

export function encode(format: WireFormat, lines: string[], firstId: number, linesPerEvent = 1): Buffer {
  if (format === 'runTogether') return Buffer.from(lines.join(''));
  if (format === 'plain') return Buffer.from(lines.map((line) => `${line}\n`).join(''));
  let events = '';
  for (let index = 0; index < lines.length; index += linesPerEvent) {
    events += `id: ${firstId + index}\ndata: ${lines.slice(index, index + linesPerEvent).join('\ndata: ')}\n\n`;
  }
  return Buffer.from(events);
}

export interface StreamSettings {
  /** Heroku's sources disagree on whether Cedar honours `Accept: text/event-stream`. `plain` ignores it. */
  cedarFormat: 'sse' | 'plain';
  linesPerEvent: number;
  /** Splits each write into HTTP chunks of at most this size. */
  chunkBytes: number;
  /** `Infinity` sends no heartbeats, which no source promises. */
  heartbeatMs: number;
  /** Replaces the format's own content type. Open-source Logplex sends `text/html`. */
  contentType?: string;
  /** Holds the response's headers back until its first byte, as Fir may. */
  lateHeaders: boolean;
  lifetimeMs: number;
  /** `stall` stops the lines and keeps the heartbeats, as Heroku has been seen to do. */
  atLifetime: 'stall' | 'end';
  /** A reader this far behind loses lines, and is told so with an L11. */
  bufferBytes: number;
}

export interface Cut {
  /** How many more bytes of the body get through. */
  afterBytes?: number;
  /** Ends the response properly, rather than dropping the connection. */
  clean?: boolean;
}

/** One reader of an app's log. */
export class LogStream {
  readonly format: WireFormat;
  readonly filter: ((line: string) => boolean) | undefined;
  readonly #response: ServerResponse;
  readonly #settings: StreamSettings;
  #state: 'flowing' | 'heartbeatsOnly' | 'silent' = 'flowing';
  #cut: Required<Cut> | undefined;
  #dropped = { count: 0, since: '' };

  constructor(
    response: ServerResponse,
    format: WireFormat,
    settings: StreamSettings,
    filter?: LogStream['filter'],
  ) {
    this.format = format;
    this.filter = filter;
    this.#response = response;
    this.#settings = settings;
    const ownType = format === 'sse' ? 'text/event-stream' : 'text/plain; charset=utf-8';
    response.writeHead(200, { 'content-type': settings.contentType ?? ownType, 'cache-control': 'no-cache' });
    if (!settings.lateHeaders) response.flushHeaders();

    const beat = (): void => {
      if (this.#state !== 'silent') this.#write(Buffer.from(format === 'sse' ? ':\n\n' : '\0'));
    };
    const beating = settings.heartbeatMs < Infinity ? setInterval(beat, settings.heartbeatMs) : undefined;
    const lifetime = setTimeout(() => {
      if (settings.atLifetime === 'end') this.end();
      else if (this.#state === 'flowing') this.stall(true);
    }, settings.lifetimeMs);
    response.on('drain', () => this.#reportDropped());
    response.once('close', () => {
      clearInterval(beating);
      clearTimeout(lifetime);
    });
  }

  /** `bytes` holds `lineCount` lines in this stream's format. */
  send(bytes: Buffer, lineCount: number): void {
    if (this.#state !== 'flowing') return;
    if (this.#dropped.count === 0 && this.#response.writableLength <= this.#settings.bufferBytes) {
      return this.#write(bytes);
    }
    if (this.#dropped.count === 0) this.#dropped.since = new Date().toISOString().replace(/\..*/, '+00:00');
    this.#dropped.count += lineCount;
    if (!this.#response.writableNeedDrain) this.#reportDropped();
  }

  /** Resolves once the reader has caught up or gone. */
  async drained(): Promise<void> {
    const response = this.#response;
    if (!response.writableNeedDrain) return;
    await new Promise<void>((resolve) => {
      const done = (): void => {
        response.off('drain', done).off('close', done);
        resolve();
      };
      response.on('drain', done).on('close', done);
    });
  }

  stall(heartbeats: boolean): void {
    this.#state = heartbeats ? 'heartbeatsOnly' : 'silent';
  }

  cut({ afterBytes = 0, clean = false }: Cut): void {
    this.#cut = { afterBytes, clean };
    if (afterBytes === 0) this.#hangUp();
  }

  end(): void {
    this.#state = 'silent';
    this.#response.end();
  }

  #reportDropped(): void {
    const { count, since } = this.#dropped;
    if (count === 0 || this.#state !== 'flowing') return;
    this.#dropped.count = 0;
    const text = `L11 (Tail buffer overflow) -> This tail session dropped ${count} messages since ${since}`;
    this.#write(encode(this.format, [logLine('heroku[logplex]', text)], 0));
  }

  #write(bytes: Buffer): void {
    const allowed = this.#cut ? bytes.subarray(0, this.#cut.afterBytes) : bytes;
    const { chunkBytes } = this.#settings;
    for (let start = 0; start < allowed.length; start += chunkBytes) {
      this.#response.write(allowed.subarray(start, start + chunkBytes));
    }
    if (this.#cut && (this.#cut.afterBytes -= allowed.length) === 0) this.#hangUp();
  }

  #hangUp(): void {
    this.#state = 'silent';
    if (this.#cut?.clean) this.end();
    // What was written before the cut still has to arrive.
    else setImmediate(() => this.#response.socket?.destroySoon());
  }
}
