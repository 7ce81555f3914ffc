import { allClearOf, type AllClear } from './allClear.ts';
import { marksGap, timeOf, type LogEntry, type LogEvent } from '../entries.ts';
import { EventGrouper } from '../events/EventGrouper.ts';
import { countOf, findingOf, rankFindings, type Finding, type FindingContext } from './findings.ts';
import { MINUTE, SECOND } from '../numbers.ts';
import {
  countEvent,
  newestSamples,
  stateKey,
  Tallies,
  TALLY_MS,
  type EventTally,
  type Mark,
  type Memory,
  type Period,
} from './Tallies.ts';
import { trafficOf, type Traffic } from './traffic.ts';

export interface Summary {
  now: number;
  /** The times of the oldest and newest tallied lines. It is absent before the first line. */
  period: Period | undefined;
  hasGap: boolean;
  /** The likeliest cause is first, and findings that are not recent are last. */
  findings: Finding[];
  /** The likeliest cause of what is wrong now. */
  leading: Finding | undefined;
  /** How many failures the last 30 minutes had. An older crash counts as one while its dyno is down. */
  errors: number;
  allClear: AllClear | undefined;
  /** It is absent if the router logged no request in the last 30 minutes. */
  traffic: Traffic | undefined;
  /** The fullest dyno is first. */
  memory: Memory[];
  /** The oldest is first. */
  marks: Mark[];
}

export interface SummaryOptions {
  now: number;
  /** The stream is connected and is not behind. Otherwise silence means nothing, and there is no all-clear. */
  live: boolean;
  /** What the log may not show: the current release, and the user's own actions. */
  marks?: readonly Mark[];
}

/** An event can still gain lines, or turn out to be part of another, for this long. */
const UNSETTLED_MS = 2 * MINUTE;
const MOST_UNSETTLED = 500;
const MOST_OPENING_ENTRIES = 1000;
const MOST_GAPS = 100;
const SAME_RESTART_MS = 15 * SECOND;

/** Reads one app's log as it arrives, and sums it up on request. */
export class LogAnalysis {
  private tallies = new Tallies();
  private grouper = this.createGrouper();
  private unsettled: LogEvent[] = [];
  private gaps: Period[] = [];
  /** A break ends at the next line, which is long before the reconnection if Heroku replays its history. */
  private unendedBreak: Period | undefined;
  private newestAt = 0;
  private expiredAt = 0;
  /** The first entries are kept to be read again after the history, since they may begin inside an event. */
  private opening: LogEntry[] | undefined = [];

  /** Takes every line and gap in order. It sets each line's `event`, and may raise the level of recent lines. */
  add(entries: readonly LogEntry[]): void {
    this.opening &&=
      this.opening.length + entries.length > MOST_OPENING_ENTRIES ? undefined : this.opening.concat(entries);
    this.read(entries, this.grouper);
  }

  /** Takes the entries that come before the first one, oldest first. */
  addEarlier(entries: readonly LogEntry[]): void {
    if (!this.opening) {
      const { newestAt } = this;
      this.newestAt = 0;
      this.read(entries, this.createGrouper());
      this.newestAt = newestAt;
      return;
    }
    const all = entries.concat(this.opening);
    for (const entry of all) if (entry.kind === 'line') entry.event = undefined;
    [this.tallies, this.grouper] = [new Tallies(), this.createGrouper()];
    [this.unsettled, this.gaps, this.newestAt, this.opening] = [[], [], 0, undefined];
    this.read(all, this.grouper);
  }

  summarise({ now, live, marks = [] }: SummaryOptions): Summary {
    const { minutes, states, lastOutput } = this.tallies;
    const period = minutes[0] && { from: minutes[0].from, to: minutes.at(-1)!.to };
    const from = period?.from ?? now;
    const gaps = this.gaps.filter(({ to }) => to >= from);
    const context: FindingContext = {
      ...{ now, from, gaps, marks: mergeMarks(this.tallies.marks, marks) },
      crashedAt(dyno) {
        const { state, at = 0 } = states.get(stateKey(dyno)) ?? {};
        // The dyno may have come up during a gap.
        return state === 'crashed' && !gaps.some(({ to }) => to > at) ? at : undefined;
      },
    };

    const byKey = new Map<string, { samples: LogEvent[]; tallies: EventTally[] }>();
    const entryFor = (key: string): { samples: LogEvent[]; tallies: EventTally[] } => {
      if (!byKey.has(key))
        byKey.set(key, { samples: [...(this.tallies.samples.get(key) ?? [])], tallies: [] });
      return byKey.get(key)!;
    };
    for (const { events } of minutes) events.forEach((tally, key) => entryFor(key).tallies.push(tally));
    for (const event of this.unsettled.filter(isWhole)) {
      const own = new Map<string, EventTally>();
      countEvent(own, event);
      entryFor(event.key).samples.push(event);
      entryFor(event.key).tallies.push(own.get(event.key)!);
    }
    const findings = rankFindings(
      [...byKey.values()].map(({ samples, tallies }) =>
        findingOf(
          newestSamples(samples),
          tallies.sort((a, b) => a.to - b.to),
          context,
        ),
      ),
      now,
    );

    const allClear = live ? allClearOf(findings, { ...context, minutes, states, lastOutput }) : undefined;
    const recent = findings.filter(({ isRecent, severity }) => isRecent && severity === 'error');
    const recentCount = ({ tallies }: Finding): number =>
      Math.max(1, countOf(tallies.filter(({ to }) => now - to <= TALLY_MS)));
    const fullness = ({ usedMb, quotaMb }: Memory): number => usedMb / (quotaMb ?? Infinity);
    return {
      ...{ now, period, hasGap: gaps.length > 0, findings, allClear },
      leading: recent.find(({ lastAt }) => !allClear || lastAt > now - allClear.quietMs),
      errors: recent.reduce((sum, finding) => sum + recentCount(finding), 0),
      traffic: trafficOf(minutes, now),
      memory: [...this.tallies.memory.values()].sort((a, b) => fullness(b) - fullness(a)),
      marks: [...context.marks],
    };
  }

  private createGrouper(): EventGrouper {
    return new EventGrouper((event) => this.unsettled.push(event));
  }

  private read(entries: readonly LogEntry[], grouper: EventGrouper): void {
    for (const entry of entries) {
      if (entry.kind === 'gap') {
        if (entry.errors !== 0) grouper.interrupt();
        if (entry.requests)
          this.tallies.addSkippedRequests(this.newestAt || entry.receivedAt, entry.requests);
        this.addGap(entry.receivedAt);
        this.unendedBreak = entry.dropped === undefined ? this.gaps.at(-1) : undefined;
        continue;
      }
      // Platform lines include those of add-ons, whose stamps can be from inside the break.
      if (this.unendedBreak && entry.source !== 'platform' && timeOf(entry) > this.unendedBreak.from) {
        this.unendedBreak.to = Math.min(this.unendedBreak.to, timeOf(entry));
        this.unendedBreak = undefined;
      }
      // L10 is about a drain, and this stream lost nothing.
      if (marksGap(entry) && entry.code !== 'L10') this.addGap(timeOf(entry));
      this.newestAt = Math.max(this.newestAt, timeOf(entry));
      grouper.add(entry);
      this.tallies.addLine(entry);
    }

    const settled = this.unsettled.findIndex(({ at }) => this.newestAt - at < UNSETTLED_MS);
    const count = Math.max(
      settled < 0 ? this.unsettled.length : settled,
      this.unsettled.length - MOST_UNSETTLED,
    );
    for (const event of this.unsettled.splice(0, count)) if (isWhole(event)) this.tallies.addEvent(event);
    if (this.newestAt - this.expiredAt >= MINUTE) this.tallies.expire((this.expiredAt = this.newestAt));
  }

  private addGap(to: number): void {
    this.gaps.push({ from: Math.min(this.newestAt, to), to });
    if (this.gaps.length > MOST_GAPS)
      this.gaps.splice(0, 2, { from: this.gaps[0]!.from, to: this.gaps[1]!.to });
  }
}

const isWhole = (event: LogEvent): boolean => !event.mergedInto;

/** Each dyno logs a restart for itself, and a release or an action brings restarts with it. These are one mark. */
function mergeMarks(logged: readonly Mark[], given: readonly Mark[]): Mark[] {
  const unlogged = given.filter(
    ({ kind, name }) => kind !== 'release' || !logged.some((mark) => mark.name === name),
  );
  const actions = given.filter(({ kind }) => kind === 'action');
  const marks: Mark[] = [];
  for (const mark of [...unlogged, ...logged].sort((a, b) => a.at - b.at)) {
    const isNear = ({ at }: Mark): boolean => Math.abs(mark.at - at) <= SAME_RESTART_MS;
    if (mark.kind !== 'restart' || ![...marks.slice(-1), ...actions].some(isNear)) marks.push(mark);
  }
  return marks;
}
