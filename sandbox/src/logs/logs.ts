import type { ServerResponse } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Apps } from '../platform/apps.ts';
import { AppLog } from './appLog.ts';
import { encode, LogStream, type Cut, type StreamSettings, type WireFormat } from './stream.ts';
import { logLine } from './traffic.ts';

export interface LogSettings extends StreamSettings {
  /** Lines of past traffic that an app's log starts with. */
  historyLines: number;
  /** Whether each new stream writes "Log session created" to the log, as on Heroku. */
  announceSessions: boolean;
  /** How often `setRate` writes. */
  tickMs: number;
  /** A Fir stream misses the lines that are written this soon after it opens. */
  firSetupMs: number;
  /** False answers 403, as a space does to an IP address outside its trusted ranges. */
  trustsReader: boolean;
  /** Serves streams over TLS, with the sandbox's certificate. */
  tls: boolean;
  /** Puts this port in new sessions' addresses, for a proxy in front of the log host. */
  proxyPort?: number;
}

const defaults: LogSettings = {
  cedarFormat: 'sse',
  linesPerEvent: 1,
  chunkBytes: Infinity,
  heartbeatMs: 15_000,
  lateHeaders: false,
  lifetimeMs: 15 * 60_000,
  atLifetime: 'stall',
  bufferBytes: 16 * 1024 * 1024,
  historyLines: 1500,
  announceSessions: true,
  tickMs: 20,
  firSetupMs: 0,
  trustsReader: true,
  tls: false,
};

export interface LogSession {
  app: string;
  lines: number;
  tail: boolean;
  filter?: (line: string) => boolean;
}

const FLOOD_BATCH = 1000;

/** Every app's log. `app` is a name or an id throughout. */
export class Logs {
  readonly #logs = new Map<string, AppLog>();
  readonly #tickers = new Map<AppLog, NodeJS.Timeout>();
  readonly #apps: Apps;
  #settings: LogSettings;

  constructor(apps: Apps, settings: Partial<LogSettings> = {}) {
    this.#apps = apps;
    this.#settings = { ...defaults, ...settings };
  }

  get settings(): Readonly<LogSettings> {
    return this.#settings;
  }

  /** Streams that are already open keep their format and timers. */
  configure(settings: Partial<LogSettings>): void {
    this.#settings = { ...this.#settings, ...settings };
  }

  /** Writes whole lines exactly as given, to the history and to open streams. */
  emit(app: string, lines: string[]): void {
    this.#logOf(app).write(lines, this.#settings.linesPerEvent);
  }

  /** Writes one line stamped with the present time, and returns it. */
  say(app: string, text: string, origin = 'app[web.1]'): string {
    const line = logLine(origin, text);
    this.emit(app, [line]);
    return line;
  }

  /** Puts bytes on open streams with no framing, and leaves the history alone. */
  emitBytes(app: string, bytes: Uint8Array | string): void {
    for (const stream of this.#logOf(app).streams) stream.send(Buffer.from(bytes), 0);
  }

  /** Steady Rails traffic, in lines a second. 0 stops it. */
  setRate(app: string, linesPerSecond: number): void {
    const log = this.#logOf(app);
    clearInterval(this.#tickers.get(log));
    if (linesPerSecond === 0) return;

    const startedAt = performance.now();
    let sent = 0;
    const tick = (): void => {
      const due = Math.floor(((performance.now() - startedAt) / 1000) * linesPerSecond) - sent;
      sent += due;
      // After a long pause, such as a sleeping laptop, at most five seconds are made up.
      const count = Math.min(due, Math.ceil(5 * linesPerSecond));
      if (count > 0) log.write(log.traffic(count), this.#settings.linesPerEvent);
    };
    this.#tickers.set(log, setInterval(tick, this.#settings.tickMs));
  }

  /**
   * Writes `count` lines as fast as the slowest reader takes them. One batch of traffic is repeated,
   * so that making lines is not what a benchmark measures.
   */
  async flood(app: string, count: number): Promise<void> {
    const log = this.#logOf(app);
    const batch = log.traffic(Math.min(count, FLOOD_BATCH));
    const encoded = {};
    for (let left = count; left > 0; left -= FLOOD_BATCH) {
      log.write(batch.slice(0, left), this.#settings.linesPerEvent, left >= batch.length ? encoded : {});
      await Promise.all([nextTurn(), ...[...log.streams].map((stream) => stream.drained())]);
    }
  }

  /** The last 1,500 lines, or none on Fir. */
  history(app: string): string[] {
    return this.#logOf(app).history();
  }

  clearHistory(app: string): void {
    this.#logOf(app).clearHistory();
  }

  written(app: string): number {
    return this.#logOf(app).written;
  }

  /** On one app, or on all. */
  openStreams(app?: string): number {
    const logs = app ? [this.#logOf(app)] : [...this.#logs.values()];
    return logs.reduce((sum, { streams }) => sum + streams.size, 0);
  }

  /** Breaks the streams that are open now. */
  cut(app: string, cut: Cut = {}): void {
    for (const stream of this.#logOf(app).streams) stream.cut(cut);
  }

  /** Breaks the next stream to open, counting from its first byte. Calls queue up. */
  cutNext(app: string, cut: Cut = {}): void {
    this.#logOf(app).plannedCuts.push(cut);
  }

  /** The streams that are open now stay open, and carry no more lines. */
  stall(app: string, { heartbeats = false } = {}): void {
    for (const stream of this.#logOf(app).streams) stream.stall(heartbeats);
  }

  announce(app: string, email: string): void {
    if (this.#settings.announceSessions) this.say(app, `Log session created by user ${email}`, 'app[api]');
  }

  open({ app, lines, tail, filter }: LogSession, acceptsEvents: boolean, response: ServerResponse): void {
    if (response.destroyed) return;
    const log = this.#logOf(app);
    const isFir = log.app.generation === 'fir';
    const sendsEvents = acceptsEvents && (isFir || this.#settings.cedarFormat === 'sse');
    const format: WireFormat = sendsEvents ? 'sse' : isFir ? 'runTogether' : 'plain';

    const stream = new LogStream(response, format, this.#settings, filter);
    const start = (): void => void log.streams.add(stream);
    const { firSetupMs } = this.#settings;
    const settingUp = isFir && firSetupMs > 0 ? setTimeout(start, firSetupMs) : void start();
    response.once('close', () => {
      clearTimeout(settingUp);
      log.streams.delete(stream);
    });
    const cut = log.plannedCuts.shift();
    if (cut) stream.cut(cut);

    const past =
      lines > 0
        ? log
            .history()
            .filter(filter ?? (() => true))
            .slice(-lines)
        : [];
    stream.send(encode(format, past, 0, this.#settings.linesPerEvent), past.length);
    if (!tail && !isFir) stream.end();
  }

  close(): void {
    for (const ticker of this.#tickers.values()) clearInterval(ticker);
  }

  /** Made on first use, so that thousands of apps cost nothing. */
  #logOf(idOrName: string): AppLog {
    const app = this.#apps.get(idOrName);
    if (!this.#logs.has(app.id)) this.#logs.set(app.id, new AppLog(app, this.#settings.historyLines));
    return this.#logs.get(app.id)!;
  }
}
