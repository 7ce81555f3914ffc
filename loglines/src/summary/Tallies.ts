import { processType, timeOf, type LogEvent, type LogLine, type RoutedRequest } from '../entries.ts';
import { MINUTE, SECOND } from '../numbers.ts';
import { routeOf } from '../lines/routes.ts';

/** Tallies cover this long, and on a quiet app also as many lines as the list holds. */
export const TALLY_MS = 30 * MINUTE;
const TALLY_LINES = 5000;

const MOST_PATHS_A_MINUTE = 200;
const MOST_FINDINGS = 200;
const MOST_MARKS = 100;
const SAMPLES = 3;

/** A release, a restart, or something that the user did. `name` reads well after "after" and "since". */
export interface Mark {
  at: number;
  kind: 'release' | 'restart' | 'action';
  name: string;
}

export interface Period {
  from: number;
  to: number;
}

export interface PathTally {
  requests: number;
  failed: number;
  totalMs: number;
}

export interface TrafficTally {
  /** These three have a count for each second of the minute. `served` requests got an answer below 500. */
  requests: number[];
  failed: number[];
  served: number[];
  /** How many of the requests were only counted, so that their times and paths are unknown. */
  skipped: number;
  /** How many requests took each time, which is rounded to two significant digits. */
  serviceTimes: Map<number, number>;
  paths: Map<string, PathTally>;
}

export interface EventTally extends Period {
  count: number;
  crashes: number;
  dynos: Map<string, number>;
}

export interface Minute extends Period {
  start: number;
  lines: number;
  traffic: TrafficTally | undefined;
  events: Map<string, EventTally>;
}

export interface Memory {
  dyno: string;
  at: number;
  usedMb: number;
  quotaMb: number | undefined;
}

/** Counts of requests and failures for each minute. They outlive the lines that they came from. */
export class Tallies {
  private readonly byStart = new Map<number, Minute>();
  /** The newest few events of each finding, by its key. */
  readonly samples = new Map<string, LogEvent[]>();
  readonly marks: Mark[] = [];
  readonly memory = new Map<string, Memory>();
  /** The newest state that each dyno was logged in, other than `starting`. */
  readonly states = new Map<string, { at: number; timestamp: string; state: string }>();
  /** When each process type last wrote a line of its own. */
  readonly lastOutput = new Map<string, number>();

  /** The minutes that have any line, oldest first. */
  get minutes(): Minute[] {
    return [...this.byStart.values()].sort((a, b) => a.start - b.start);
  }

  addLine(line: LogLine): void {
    const at = timeOf(line);
    const minute = this.minuteOf(at);
    minute.lines++;
    if (line.request) addRequest(minute, at, line.request, line.code);
    else if (line.source === 'platform') this.addPlatformLine(line, at);
    else if (at > (this.lastOutput.get(line.process) ?? 0)) this.lastOutput.set(line.process, at);
  }

  /** Counts requests that did not fail, and whose lines a slow link left out. */
  addSkippedRequests(at: number, count: number): void {
    const minute = this.minuteOf(at);
    const traffic = trafficIn(minute);
    traffic.requests[secondIn(minute, at)]! += count;
    traffic.skipped += count;
  }

  addEvent(event: LogEvent): void {
    // Messages that never repeat would use memory without limit. They must not crowd out a crash or a code.
    const limit = event.crashed || event.kind === 'code' ? 2 * MOST_FINDINGS : MOST_FINDINGS;
    if (!this.samples.has(event.key) && this.samples.size >= limit) {
      Object.assign(event, { key: 'other', title: 'Other errors', kind: 'error' });
    }
    countEvent(this.minuteOf(event.at).events, event);
    this.samples.set(event.key, newestSamples([...(this.samples.get(event.key) ?? []), event]));
  }

  /** Forgets the minutes that are both too old and too many lines back. */
  expire(now: number): void {
    let newerLines = 0;
    const keys = new Set<string>();
    for (const minute of this.minutes.reverse()) {
      if (newerLines >= TALLY_LINES && minute.to < now - TALLY_MS) this.byStart.delete(minute.start);
      else for (const key of minute.events.keys()) keys.add(key);
      newerLines += minute.lines;
    }
    for (const key of this.samples.keys()) if (!keys.has(key)) this.samples.delete(key);
    for (const [dyno, { at }] of this.memory) if (at < now - TALLY_MS) this.memory.delete(dyno);
    for (const [dyno, at] of this.lastOutput) if (at < now - TALLY_MS) this.lastOutput.delete(dyno);
    for (const [dyno, { at, state }] of this.states) {
      if (state !== 'crashed' && at < now - TALLY_MS) this.states.delete(dyno);
    }
    this.marks.sort((a, b) => a.at - b.at).splice(0, this.marks.length - MOST_MARKS);
  }

  private minuteOf(at: number): Minute {
    const start = at - (at % MINUTE);
    let minute = this.byStart.get(start);
    if (!minute) {
      minute = { start, from: at, to: at, lines: 0, traffic: undefined, events: new Map() };
      this.byStart.set(start, minute);
    }
    include(minute, at);
    return minute;
  }

  private addPlatformLine({ process, text, timestamp }: LogLine, at: number): void {
    const release = /^Release (v\d+) created/.exec(text)?.[1];
    if (release) this.marks.push({ at, kind: 'release', name: release });
    if (text === 'Restarting' || text === 'Cycling')
      this.marks.push({ at, kind: 'restart', name: 'a restart' });

    const state = /^State changed from \w+ to (\w+)/.exec(text)?.[1];
    if (state && (this.memory.get(process)?.at ?? Infinity) <= at) this.memory.delete(process);
    // Lines can come out of order within a second, so the whole stamps are compared.
    if (state && state !== 'starting' && timestamp >= (this.states.get(stateKey(process))?.timestamp ?? '')) {
      this.states.set(stateKey(process), { at, timestamp, state });
    }

    const memory = memoryOf(text);
    if (memory && at >= (this.memory.get(process)?.at ?? 0))
      this.memory.set(process, { dyno: process, at, ...memory });
  }
}

/** A Fir dyno's replacement has a new name, so its state is kept under its type. */
export const stateKey = (dyno: string): string => (dyno.includes('.') ? dyno : processType(dyno));

export const newestSamples = (events: LogEvent[]): LogEvent[] =>
  events.sort((a, b) => a.at - b.at).slice(-SAMPLES);

export function countEvent(tallies: Map<string, EventTally>, { key, at, dyno, crashed }: LogEvent): void {
  const tally = tallies.get(key) ?? { from: at, to: at, count: 0, crashes: 0, dynos: new Map() };
  tallies.set(key, tally);
  include(tally, at);
  tally.count++;
  if (crashed) tally.crashes++;
  if (dyno) increase(tally.dynos, dyno, 1);
}

export function increase<Key>(counts: Map<Key, number>, key: Key, amount: number): void {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

function include(period: Period, at: number): void {
  if (at < period.from) period.from = at;
  if (at > period.to) period.to = at;
}

function memoryOf(text: string): Pick<Memory, 'usedMb' | 'quotaMb'> | undefined {
  const overQuota = /^Process running mem=(\d+)M\(([\d.]+)%\)/.exec(text);
  if (overQuota) {
    const usedMb = Number(overQuota[1]);
    return { usedMb, quotaMb: (100 * usedMb) / Number(overQuota[2]) };
  }
  const used = /sample#memory_total=([\d.]+)MB/.exec(text)?.[1];
  if (!used) return undefined;
  return {
    usedMb: Number(used),
    quotaMb: Number(/sample#memory_quota=([\d.]+)MB/.exec(text)?.[1]) || undefined,
  };
}

const eachSecond = (): number[] => new Array<number>(60).fill(0);

const secondIn = ({ start }: Minute, at: number): number => Math.floor((at - start) / SECOND);

const trafficIn = (minute: Minute): TrafficTally =>
  (minute.traffic ??= {
    requests: eachSecond(),
    failed: eachSecond(),
    served: eachSecond(),
    skipped: 0,
    serviceTimes: new Map(),
    paths: new Map(),
  });

function addRequest(minute: Minute, at: number, request: RoutedRequest, code: string | undefined): void {
  const { status, serviceMs, dyno } = request;
  const traffic = trafficIn(minute);
  const second = secondIn(minute, at);
  // The maintenance page has status 503, but it is what the user asked for.
  const failed = status >= 500 && code !== 'H80';
  traffic.requests[second]!++;
  if (failed) traffic.failed[second]!++;
  if (!dyno || serviceMs === undefined) return;

  if (status < 500) traffic.served[second]!++;
  // A WebSocket's service time is how long it stayed open.
  if (status === 101) return;
  increase(traffic.serviceTimes, serviceMs < 100 ? serviceMs : Number(serviceMs.toPrecision(2)), 1);
  const route = routeOf(request);
  let tally = traffic.paths.get(route);
  if (!tally) {
    // A crawler's many paths must not take the places of those that fail.
    if (traffic.paths.size >= MOST_PATHS_A_MINUTE * (failed ? 2 : 1)) return;
    traffic.paths.set(route, (tally = { requests: 0, failed: 0, totalMs: 0 }));
  }
  tally.requests++;
  tally.totalMs += serviceMs;
  if (failed) tally.failed++;
}
