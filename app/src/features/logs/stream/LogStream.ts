import { START_CURSOR, type LogFrame } from '@heroku-management/contract';
import { LogAnalysis, parseLine, type LogGap, type Mark, type Summary } from '@heroku-management/loglines';
import type { Failure, FailureKind } from '../../../services/api/failure';
import type { FrameSocket, PlatformApi } from '../../../services/api/PlatformApi';
import { emptyBuffer, withEarlier, withGap, withLines, type LogBuffer } from './buffer';

export interface LogState {
  /** Only `live` says that the buffer is current. */
  status: 'connecting' | 'live' | 'behind' | 'reconnecting' | 'ended';
  /** Why the stream ended, where there is a reason. */
  failure: Failure | undefined;
  endedAt: number | undefined;
  /** It is false where Heroku keeps no past lines. */
  history: boolean;
  /** The history before the first line is still on its way. */
  awaitsEarlier: boolean;
  /** Adding this to a time on the device's clock gives one that can be compared with Heroku's stamps. */
  clockOffsetMs: number;
  buffer: LogBuffer;
}

export const unopenedLog: LogState = {
  status: 'connecting',
  failure: undefined,
  endedAt: undefined,
  history: true,
  awaitsEarlier: true,
  clockOffsetMs: 0,
  buffer: emptyBuffer,
};

/** Whether the device can reach the backend, or `suspended` while the stream must leave the link alone. */
export type Conditions = 'online' | 'backendDown' | 'offline' | 'suspended';

/** The wait before each try at reconnecting. Each try spends one of the account's calls, so they run out. */
const RETRY_WAITS_MS = [250, 500, 1000, 1000, 2000, 4000, 8000];

/** A socket that stays open this long starts the waits afresh. */
const STEADY_MS = 5000;

/** These may pass by themselves. The backend has already tried again where the fault is Heroku's. */
const PASSING_FAILURES: FailureKind[] = ['unreachable', 'store_unavailable'];

const BEHIND_MS = 3000;

/** The backend cannot see a backlog inside the phone, so only a new socket clears one that has grown this long. */
const HOPELESSLY_BEHIND_MS = 15_000;

/** A stream that ended with no failure was closed by a backend that is restarting. */
const mayPass = (failure: Failure | undefined): boolean =>
  !failure || PASSING_FAILURES.includes(failure.kind);

/** What has been read of the log, which lets each socket go on from where the last one stopped. */
interface Progress {
  analysis: LogAnalysis;
  nextId: number;
  /** How many lines have arrived or were counted in a gap. */
  linesPassed: number;
  cursor?: string | undefined;
  firstTimestamp?: string | undefined;
}

const noProgress = (): Progress => ({ analysis: new LogAnalysis(), nextId: 0, linesPassed: 0 });

/** Owns one app's log: its socket, its buffer, its tallies and their clean-up. */
export class LogStream {
  state = unopenedLog;
  private progress = noProgress();
  private holders = 0;
  private conditions: Conditions = 'suspended';
  private tries = 0;
  private socket: FrameSocket | undefined;
  /** When the socket's `ready` frame would have come over an empty link, by `performance.now()`. */
  private readyAt = Infinity;
  private reachesHeroku = true;
  private isBehind = false;
  private earlierLines: string[] = [];
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private behindTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly client: Pick<PlatformApi, 'openLogs'>;
  private readonly appId: string;
  private readonly onChange: (state: LogState) => void;

  constructor(client: Pick<PlatformApi, 'openLogs'>, appId: string, onChange: (state: LogState) => void) {
    this.client = client;
    this.appId = appId;
    this.onChange = onChange;
  }

  /** Returns the way to let go. When the last holder does, the socket closes and the log is forgotten. */
  hold(): () => void {
    this.holders++;
    return () => {
      if (--this.holders > 0) return;
      this.setConditions('suspended');
      this.progress = noProgress();
      this.onChange((this.state = unopenedLog));
    };
  }

  /** Opens or closes the socket to suit. A stream starts out suspended. */
  setConditions(conditions: Conditions): void {
    const before = this.conditions;
    if (conditions === before) return;
    this.conditions = conditions;
    if (conditions === 'suspended') {
      this.disconnect();
      // This is what the user sees on coming back.
      this.update({ status: 'connecting', failure: undefined });
    } else if (conditions === 'offline') this.end(undefined);
    else if (before === 'suspended') this.reconnect();
    else if (conditions === 'online' && !this.socket && mayPass(this.state.failure)) this.reconnect();
  }

  readonly reconnect = (): void => {
    this.tries = 0;
    this.update({ status: 'connecting', failure: undefined });
    this.connect();
  };

  /** `marks` are what the log may not show: the current release, and the user's own actions. */
  summarise(marks: readonly Mark[] = []): Summary {
    return this.progress.analysis.summarise({ now: this.now(), live: this.state.status === 'live', marks });
  }

  private now(): number {
    return Date.now() + this.state.clockOffsetMs;
  }

  private connect(): void {
    this.disconnect();
    const { cursor, linesPassed, firstTimestamp } = this.progress;
    this.socket = this.client.openLogs(
      this.appId,
      { after: cursor, ...(this.state.awaitsEarlier && { earlier: linesPassed, before: firstTimestamp }) },
      { onFrame: (frame) => this.receive(frame), onEnd: (failure) => this.retryOrEnd(failure) },
    );
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
    this.readyAt = Infinity;
    this.earlierLines = [];
    clearTimeout(this.retryTimer);
    clearTimeout(this.behindTimer);
  }

  private retryOrEnd(failure: Failure | undefined): void {
    if (performance.now() - this.readyAt >= STEADY_MS) this.tries = 0;
    const waitMs = RETRY_WAITS_MS[this.tries++];
    if (waitMs === undefined || !mayPass(failure)) return this.end(failure);
    this.disconnect();
    this.retryTimer = setTimeout(() => this.connect(), waitMs);
    this.update({ status: 'reconnecting' });
  }

  private end(failure: Failure | undefined): void {
    this.disconnect();
    this.update({ status: 'ended', failure, endedAt: Date.now() });
  }

  private receive(frame: LogFrame): void {
    switch (frame.type) {
      case 'ready':
        this.readyAt = performance.now();
        this.reachesHeroku = true;
        this.isBehind = true;
        return this.update({ history: frame.history, clockOffsetMs: frame.now ? frame.now - Date.now() : 0 });
      case 'link':
        this.reachesHeroku = frame.up;
        return this.setBehind(this.isBehind);
      case 'ping':
        return this.checkLag(frame.asOf);
      case 'lines':
        this.addLines(frame.lines, frame.cursor);
        return this.checkLag(frame.asOf);
      case 'gap':
        return this.addGap(frame);
      case 'earlier':
        return this.addEarlier(frame.lines, frame.done);
    }
  }

  private addLines(texts: string[], cursor: string): void {
    const { progress } = this;
    const now = this.now();
    const lines = texts.map((text) => parseLine(text, progress.nextId++, now));
    progress.cursor = cursor;
    progress.linesPassed += lines.length;
    progress.firstTimestamp ??= lines[0]?.timestamp;
    progress.analysis.add(lines);
    const buffer = withLines(this.state.buffer, lines);
    this.update({ buffer, awaitsEarlier: this.state.awaitsEarlier && !buffer.hasDroppedOldest });
  }

  private addGap({ dropped, errors, requests, cursor }: Extract<LogFrame, { type: 'gap' }>): void {
    const { progress, state } = this;
    const id = progress.nextId++;
    const gap: LogGap = { kind: 'gap', id, receivedAt: this.now(), dropped, errors, requests };
    progress.cursor = cursor ?? progress.cursor;
    progress.linesPassed += dropped ?? 0;
    progress.analysis.add([gap]);
    // After a gap of unknown size, Heroku no longer holds anything from before the first line.
    const awaitsEarlier = state.awaitsEarlier && dropped !== undefined;
    this.update({ buffer: withGap(state.buffer, gap), awaitsEarlier });
  }

  /** The history comes oldest first, so it meets the first line only once it is whole. */
  private addEarlier(texts: string[], done: boolean): void {
    this.earlierLines.push(...texts);
    if (!done || !this.state.awaitsEarlier) return;
    const now = this.now();
    const lines = this.earlierLines
      .splice(0)
      .map((text, index, all) => parseLine(text, index - all.length, now));
    this.progress.analysis.addEarlier(lines);
    this.update({ buffer: withEarlier(this.state.buffer, lines), awaitsEarlier: false });
  }

  /** The buffer now has every line that the backend had read `asOf` milliseconds after it sent `ready`. */
  private checkLag(asOf: number | undefined): void {
    // Until the lines from before this socket have arrived, the log's silence means nothing.
    if (!asOf) return;
    // Without a cursor, the backend could not tell that a log with no line yet has had a break.
    this.progress.cursor ??= START_CURSOR;
    const now = performance.now();
    this.readyAt = Math.min(this.readyAt, now - asOf);
    const lagMs = now - asOf - this.readyAt;
    if (lagMs > HOPELESSLY_BEHIND_MS) return this.retryOrEnd(undefined);
    this.setBehind(lagMs >= BEHIND_MS);
    // The backend speaks more often than this, so silence also means that the stream is behind.
    clearTimeout(this.behindTimer);
    this.behindTimer = setTimeout(() => this.setBehind(true), Math.max(0, BEHIND_MS - lagMs));
  }

  private setBehind(isBehind: boolean): void {
    this.isBehind = isBehind;
    const status = !this.reachesHeroku ? 'reconnecting' : isBehind ? 'behind' : 'live';
    if (status !== this.state.status) this.update({ status });
  }

  private update(changes: Partial<LogState>): void {
    this.onChange((this.state = { ...this.state, ...changes }));
  }
}
