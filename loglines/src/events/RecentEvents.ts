import { timeOf, type LogEvent, type LogLine } from '../entries.ts';
import { requestIdOf } from '../lines/fields.ts';
import { SECOND } from '../numbers.ts';
import { Clarity, GrowingEvent, type Report } from './GrowingEvent.ts';

/** The lines of one failure are written this close together. Heroku's stamps are read to the second. */
export const TOGETHER_MS = 3 * SECOND;
/** A failing process may take this long to shut down, and Heroku kills one 30 seconds after SIGTERM. */
export const EXIT_MS = 35 * SECOND;
const MOST_EVENTS = 30;

/** One dyno's last few events, to which later reports of the same failure are added. */
export class RecentEvents {
  private events: GrowingEvent[] = [];
  private readonly dyno: string | undefined;
  private readonly onEvent: (event: LogEvent) => void;
  /** New events of the app's own get this severity. */
  severity: LogEvent['severity'] = 'error';
  /** The dyno's crash since it last started. */
  crash: GrowingEvent | undefined;

  constructor(dyno: string | undefined, onEvent: (event: LogEvent) => void) {
    this.dyno = dyno;
    this.onEvent = onEvent;
  }

  begin(line: LogLine): GrowingEvent {
    const event = new GrowingEvent(line, this.dyno);
    if (line.source === 'app') event.severity = this.severity;
    if (!line.code) {
      event.requestId = requestIdOf(line);
      if (this.events.push(event) > MOST_EVENTS) this.events.shift()!.linesBefore = [];
    }
    this.onEvent(event);
    return event;
  }

  clear(): void {
    this.events = [];
    this.crash = undefined;
  }

  /** Heroku's lines and the app's travel apart, so a dyno's last lines can come after the news of its crash. */
  crashNear(line: LogLine): GrowingEvent | undefined {
    return this.crash && timeOf(line) - this.crash.lastAt <= TOGETHER_MS ? this.crash : undefined;
  }

  ofSameRequest(line: LogLine): GrowingEvent | undefined {
    const id = this.events.length > 0 ? requestIdOf(line) : undefined;
    return id ? this.events.findLast(({ requestId }) => requestId === id) : undefined;
  }

  /**
   * A failed request is reported up to three times: by its exception, by the app's access log and by the router.
   * This finds the event that the other reports began, by the request's id or else by time, or begins one.
   */
  eventFor(line: LogLine, report: Report): GrowingEvent {
    const id = requestIdOf(line);
    const mayPair = (event: GrowingEvent): boolean => {
      if (Math.abs(timeOf(line) - event.lastAt) > TOGETHER_MS || event.reports.has(report)) return false;
      if (id && event.requestId) return false;
      if (report === 'repeat') return event.reports.has('outcome');
      return report === 'router' || report === 'outcome' || event.clarity <= Clarity.outcome;
    };
    const event = this.ofSameRequest(line) ?? this.events.find(mayPair) ?? this.begin(line);
    event.requestId ??= id;
    return event;
  }

  /** The first error since the dyno started, if one gave a reason. */
  firstReason(): GrowingEvent | undefined {
    return this.events.find(({ clarity }) => clarity >= Clarity.error);
  }

  /** A crash is one failure, so the errors that the process printed on its way down become one event. */
  mergeIntoCrash(exit: LogLine): GrowingEvent {
    if (this.crash && timeOf(exit) - this.crash.lastAt <= EXIT_MS) return this.crash;
    // A request that was answered did not end the process.
    const own = this.events.filter(({ reports }) => !reports.has('router') && !reports.has('outcome'));
    const first = own.findLastIndex(
      ({ at }, index) => index === 0 || at - own[index - 1]!.lastAt > TOGETHER_MS,
    );
    const isJustBefore = own.length > 0 && timeOf(exit) - own.at(-1)!.lastAt <= EXIT_MS;
    const [crash = this.begin(exit), ...rest] = isJustBefore ? own.slice(first) : [];
    for (const event of rest) crash.absorb(event);
    this.events = [];
    return (this.crash = crash);
  }
}
