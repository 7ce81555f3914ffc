import { isOneOff, processType, timeOf, type LogEvent, type LogLine } from '../entries.ts';
import { explainCode } from '../lines/errorCodes.ts';
import { routeOf } from '../lines/routes.ts';
import { DynoOutput } from './DynoOutput.ts';
import { Clarity, type GrowingEvent } from './GrowingEvent.ts';
import { claimLastWords } from './lastWords.ts';
import { EXIT_MS, RecentEvents } from './RecentEvents.ts';

/** Postgres numbers the lines of one report [8-1], [8-2] and so on. */
const DATABASE_LINE =
  /\b(?:(ERROR|FATAL|PANIC)|DETAIL|HINT|CONTEXT|STATEMENT|QUERY): +|\] \[\d+-(?:[2-9]|\d\d+)\]/;
/** These sources are named like dynos in the log, but are Heroku's own. */
const SERVICE = /^(?:$|api$|log|postgres|heroku-)/;

/** Relates what one dyno printed to what the router and the dyno manager said about it. */
export class DynoEvents {
  private readonly name: string;
  private readonly events: RecentEvents;
  private readonly output: DynoOutput;
  /** A command that a person ran may fail while the app is well. */
  private readonly severity: LogEvent['severity'];
  private stoppedAt = -Infinity;
  private exitStatus: string | undefined;
  private databaseError: GrowingEvent | undefined;

  constructor(name: string, onEvent: (event: LogEvent) => void) {
    this.name = name;
    this.events = new RecentEvents(SERVICE.test(name) ? undefined : name, onEvent);
    this.output = new DynoOutput(this.events);
    this.severity = this.events.severity = processType(name) === 'run' ? 'warning' : 'error';
  }

  addOutput(line: LogLine): void {
    this.output.add(line);
    if (this.events.crashNear(line)) this.explainCrash();
  }

  addRouterLine(line: LogLine): void {
    if (line.code) return void this.beginCoded(line, line.code);
    const event = this.events.eventFor(line, 'router');
    const title = line.request ? `${line.request.status} from ${routeOf(line.request)}` : line.text;
    event.reports.add('router');
    event.offerTitle(line, { kind: 'request', title, clarity: Clarity.outcome }, event.kind === 'request');
  }

  addPlatformLine(line: LogLine): void {
    const { text, code, level } = line;
    const status = /^Process exited with status (\d+)/.exec(text)?.[1];
    if (code) this.addCode(line, code);
    else if (this.name.startsWith('postgres')) this.addDatabaseLine(line);
    else if (text.startsWith('Starting process')) this.start();
    else if (text.startsWith('Stopping all processes with SIGTERM')) this.stop(line);
    else if (status) this.addExit(line, status);
    else if (text.endsWith(' to crashed')) this.addCrash(line);
    else if (level === 'error') {
      const event = this.events.begin(line);
      const title = text.replace(/ by user \S+$| -- check your.*/, '');
      event.offerTitle(line, { kind: 'error', title, clarity: Clarity.notice });
      // A failed build leaves the running release alone.
      if (text.startsWith('Build')) event.severity = 'warning';
    }
  }

  private start(): void {
    this.events.clear();
    this.events.severity = this.severity;
    this.output.setOpen(undefined);
    this.output.takeUnclaimed();
    this.exitStatus = undefined;
  }

  /** Many servers complain, and exit with status 1, when Heroku stops them. That is no failure of the app. */
  private stop(line: LogLine): void {
    this.stoppedAt = timeOf(line);
    this.events.severity = 'warning';
  }

  private addExit(line: LogLine, status: string): void {
    const wasStopped = timeOf(line) - this.stoppedAt <= EXIT_MS;
    this.stoppedAt = -Infinity;
    this.exitStatus = wasStopped ? undefined : status;
    if (line.level === 'error' && !wasStopped) this.addCrash(line);
  }

  private addCrash(line: LogLine): void {
    const crash = this.events.mergeIntoCrash(line);
    const type = processType(this.name);
    const outcome = this.exitStatus ? `exited with status ${this.exitStatus}` : 'crashed';
    const title = `${isOneOff(this.name) ? `A ${type} dyno` : type} ${outcome}`;
    crash.offerTitle(line, { kind: 'crash', title, clarity: Clarity.notice }, true);
    crash.crashed = true;
    crash.severity = this.severity;
    this.output.setOpen(crash);
    this.explainCrash();
  }

  private explainCrash(): void {
    const crash = this.events.crash!;
    // A process that Heroku killed, or that simply ended, was not explaining itself.
    const hasFailed = crash.kind !== 'code' && this.exitStatus !== '0' && this.exitStatus !== '137';
    if (hasFailed) claimLastWords(crash, this.output.takeUnclaimed());
  }

  private beginCoded(line: LogLine, code: string): GrowingEvent {
    const event = this.events.begin(line);
    event.severity = line.level === 'error' ? this.severity : 'warning';
    event.offerTitle(line, {
      kind: 'code',
      title: `${code} ${explainCode(code).title}`,
      clarity: Clarity.code,
    });
    return event;
  }

  private addCode(line: LogLine, code: string): void {
    const event = this.beginCoded(line, code);
    if (code !== 'R10' && code !== 'R15') return;
    // Heroku now kills the dyno. If its boot timed out, an error during the boot is the likelier cause.
    const reason = code === 'R10' && this.events.firstReason();
    if (reason) reason.crashed = true;
    event.crashed = true;
    this.events.crash = event;
  }

  private addDatabaseLine(line: LogLine): void {
    const match = DATABASE_LINE.exec(line.text);
    if (match?.[1]) {
      const title = `Postgres: ${line.text.slice(match.index + match[0].length)}`;
      this.databaseError = this.events.begin(line);
      this.databaseError.offerTitle(line, { kind: 'error', title, clarity: Clarity.error });
    } else if (match) this.databaseError?.addContinuations([line]);
    else this.databaseError = undefined;
  }
}
