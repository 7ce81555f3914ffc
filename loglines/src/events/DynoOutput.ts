import { isFailure, timeOf, type LogLine } from '../entries.ts';
import { readAppLine, type AppLine } from '../lines/appLine.ts';
import { anyOf } from '../lines/patterns.ts';
import { Clarity, type GrowingEvent, type Naming, type Report } from './GrowingEvent.ts';
import { TOGETHER_MS, type RecentEvents } from './RecentEvents.ts';

/** An event is over once this many ordinary lines have followed it. */
const LONGEST_INTERRUPTION = 30;
const MOST_UNCLAIMED_LINES = 100;

/** These lines continue an error, and mean nothing without one. */
const DETAIL = anyOf(
  /^(?:DETAIL|HINT|CONTEXT|STATEMENT|QUERY|LINE \d+|Detail|Hint|Position|Where|Require stack|Tasks|Description|Action):/,
  /^(?:Did you mean\?|\(See full trace|\(Background on this error|\[(?:SQL|parameters):|note: |Emitted '|\(Use `node|Node\.js v\d)/,
  /^(?:Is the server running|Last message|State: |Request: |Server: |Function: |Args: )/,
  /^(?:\w{1,40}: )?Unhandled promise rejection\. This/,
  // A numbered line of source, the end of a bracket, or an item in a list of files.
  /^(?:>? ?\d{1,5}(?::| ?\||▕)(?: |$)|[)\]}]|: [A-Z]|- \/)/,
);
/** A property of an object that is printed over many lines. */
const PROPERTY = /^(?:[\w$]{1,60}|'[^']{1,200}'|\[Symbol\([^)]{1,60}\)\]): .*[,{[]$/;
const PYTHON_SOURCE = /^\s|^(?:return|raise|import|from|await) | = |\w\(/;
/** These lines name the exception that caused the one before. */
const CAUSED_BY = /^(?:Caused by|\[cause\]|-{2,3}> |\*\* \((?!Mix\)))/;
const NEXT_TRACEBACK = /^(?:During handling|The above exception)/;
/** The line that ends a Python traceback starts with a class's name, which need not hold "Error". */
const PYTHON_EXCEPTION = /^(?:\w{1,60}\.){0,12}(?:[A-Z]\w{1,60}|error|timeout|gaierror)(?:: |$)/;

const UNNAMED: Naming = { kind: 'error', title: 'An error with no message', clarity: Clarity.none };

/** Groups the lines that one dyno's own processes print. */
export class DynoOutput {
  private readonly events: RecentEvents;
  /** The event that the next line may continue. */
  private open: GrowingEvent | undefined;
  /** What the open event's last line leads one to expect next. */
  private expects: 'source' | 'exception' | 'message' | undefined;
  /** Node prints an error's properties in brackets, and this many are still open. */
  private openBrackets = 0;
  /** The ordinary lines since the last error. A later line may show that they were part of a failure. */
  private unclaimed: LogLine[] = [];
  /** No logger or server has written since the open event's last line, so it may all be one message. */
  private isUnbroken = false;

  constructor(events: RecentEvents) {
    this.events = events;
  }

  add(line: LogLine): void {
    if (this.open && this.isOver(this.open, line)) this.setOpen(undefined);
    // Nearly every line is an ordinary one with no error before it, and is not read a second time.
    if (!this.open && !isFailure(line.level)) return this.setAside(line);

    const said = readAppLine(line.text);
    if (said.role === 'frame') this.addFrame(line, said);
    else if (said.role === 'opener') this.addOpener(line, said);
    else if (this.endsTraceback(said)) this.addReport(line, { ...said, role: 'exception' }, true);
    else if (this.isContinuation(line, said)) this.addContinuation(line, said);
    else if (said.role !== 'plain' && said.role !== 'routine') this.addReport(line, said, false);
    else {
      this.isUnbroken &&= isBare(said);
      this.setAside(line);
    }
  }

  /** Returns the ordinary lines since the last error, and forgets them. */
  takeUnclaimed(): LogLine[] {
    return this.unclaimed.splice(0);
  }

  setOpen(event: GrowingEvent | undefined): void {
    this.open = event;
    this.isUnbroken = event !== undefined;
    this.expects = undefined;
    this.openBrackets = 0;
  }

  private isOver(open: GrowingEvent, next: LogLine): boolean {
    const last = this.unclaimed.at(-1);
    const lastAt = last && this.isUnbroken ? timeOf(last) : open.lastAt;
    return timeOf(next) - lastAt > TOGETHER_MS || this.unclaimed.length > LONGEST_INTERRUPTION;
  }

  private setAside(line: LogLine): void {
    if (this.unclaimed.push(line) > MOST_UNCLAIMED_LINES) this.unclaimed.shift();
  }

  private addOpener(line: LogLine, { message }: AppLine): void {
    const { open } = this;
    const isPython = !/\d$|>$/.test(message);
    if (NEXT_TRACEBACK.test(message)) open?.reports.delete('traceback');
    const isAwaited = open && !open.reports.has(isPython ? 'traceback' : 'exception') && this.isUnbroken;
    const event = isAwaited ? open : this.events.eventFor(line, 'exception');
    const between = this.takeUnclaimed();
    if (isAwaited) event.addContinuations(between);
    event.offerTitle(line, UNNAMED);
    this.setOpen(event);
    if (!isPython) this.expects = 'source';
  }

  private addFrame(line: LogLine, { message }: AppLine): void {
    const isPython = message.startsWith('File "');
    const isCaret = /^[~^]/.test(message);
    const isInTraceback = this.expects === 'source' || this.expects === 'exception';
    const between = this.takeUnclaimed();
    let event = this.events.ofSameRequest(line) ?? this.open;
    if (event && event === this.open && this.isUnbroken) event.addContinuations(between);
    // A Python traceback ends with its exception, so one whose start is out of sight is an event all the same.
    if (!event && isPython) {
      event = this.events.begin(line);
      event.addContinuations(
        between.slice(-1).filter((last) => isBare(readAppLine(last.text)) && PYTHON_SOURCE.test(last.text)),
      );
      event.offerTitle(line, UNNAMED);
    }
    if (!isPython && !isCaret && (event?.clarity ?? 0) < Clarity.guess)
      event = this.blameLineBefore(line, between, event);
    event?.add(line);
    this.setOpen(event);
    this.expects = isPython
      ? 'source'
      : isInTraceback && !message.startsWith('at ')
        ? 'exception'
        : undefined;
    if (message.endsWith('{')) this.openBrackets = 1;
  }

  /** Whatever stands just before a backtrace is its error, unless a logger gave it a lower level. */
  private blameLineBefore(
    frame: LogLine,
    before: LogLine[],
    unnamed?: GrowingEvent,
  ): GrowingEvent | undefined {
    const head = before.findLast(({ text }) => text.trim() !== '');
    if (!head || timeOf(frame) - timeOf(head) > TOGETHER_MS) return unnamed;
    const { role, stated, message } = readAppLine(head.text);
    if (role === 'routine' || stated) return unnamed;
    head.level = 'error';
    const event = unnamed ?? this.events.eventFor(head, 'exception');
    event.offerTitle(head, { kind: 'error', title: message, clarity: Clarity.guess });
    return event;
  }

  private endsTraceback({ role, hasPrefix, message }: AppLine): boolean {
    if (!this.open || hasPrefix || role === 'notice' || role === 'routine' || role === 'outcome')
      return false;
    const isInTraceback = this.expects === 'source' || this.expects === 'exception';
    return isInTraceback && (role === 'exception' || PYTHON_EXCEPTION.test(message));
  }

  private isContinuation(line: LogLine, { role, hasPrefix, message }: AppLine): boolean {
    if (!this.open || hasPrefix || message === '' || role === 'routine' || role === 'outcome') return false;
    if (CAUSED_BY.test(message) || !this.isUnbroken) return false;
    if (DETAIL.test(message) || (role === 'plain' && PROPERTY.test(message))) return true;
    if (this.unclaimed.some(({ text }) => text.trim() !== '')) return false;
    if (role === 'notice') return false;
    if (this.expects === 'source' || this.openBrackets > 0) return true;
    return role === 'plain' && (this.expects === 'message' || /^(?:\t| {2})/.test(line.text));
  }

  private addContinuation(line: LogLine, { message }: AppLine): void {
    const open = this.open!;
    line.level = 'trace';
    open.addContinuations([...this.takeUnclaimed(), line]);
    if (this.expects === 'message' && !DETAIL.test(message)) {
      // The line before ended in a colon, and this one gives the reason.
      const isBareClass = open.kind === 'exception' && !open.title.includes(' ');
      if (isBareClass) open.offerTitle(open.cause, { ...open, title: `${open.title}: ${message}` }, true);
      else open.offerTitle(line, { kind: 'error', title: message, clarity: Clarity.guess });
    }
    if (this.expects === 'source' || this.expects === 'exception') this.expects = 'exception';
    else this.expects = message.endsWith(':') && !message.endsWith('):') ? 'message' : undefined;
    if (this.openBrackets > 0)
      this.openBrackets += Number(/[{[]$/.test(message)) - Number(/^[}\]]/.test(message));
  }

  private addReport(line: LogLine, said: AppLine, endsTraceback: boolean): void {
    const { open, events } = this;
    const { role, message } = said;
    const naming = namingOf(line, said);
    // Sidekiq repeats a job's exception as a warning, after the job's own report of it.
    const report = role === 'exception' && said.stated === 'warning' ? 'repeat' : (role as Report);
    const isCause =
      role === 'exception' && (endsTraceback || CAUSED_BY.test(message) || this.expects === 'message');
    // An error line is often followed by a clearer one, as a logger's message is by its exception.
    const addsToOpen =
      open !== undefined &&
      role !== 'outcome' &&
      (isCause ||
        (open.clarity < naming.clarity && open.kind !== 'request') ||
        (role === 'notice' && (open.clarity <= Clarity.notice || this.expects === 'exception')));

    const event =
      (endsTraceback ? open : (events.ofSameRequest(line) ?? events.crashNear(line))) ??
      (addsToOpen && this.isUnbroken ? open : events.eventFor(line, report));
    const wasNamed = event.clarity >= Clarity.guess;
    line.level = 'error';
    event.offerTitle(line, naming, isCause);
    event.reports.add(report);
    if (endsTraceback) event.reports.add('traceback');
    if (event.title.includes('RoutingError: No route matches')) event.severity = 'warning';

    // Another request's outcome may come in the middle of a backtrace.
    if (role === 'outcome' && open && open !== event && open.kind !== 'request') return;
    const before = this.takeUnclaimed();
    if (!wasNamed) event.addLinesBefore(before);
    this.setOpen(event);
    if (message.endsWith(':') && !message.endsWith('):')) this.expects = 'message';
    if (/[{[]$/.test(message)) this.openBrackets = 1;
  }
}

/** A bare line has no time, no level and no known shape, so it may be the rest of the line before it. */
const isBare = ({ role, hasPrefix, stated }: AppLine): boolean => role === 'plain' && !hasPrefix && !stated;

function namingOf({ text }: LogLine, { role, message, title }: AppLine): Naming {
  if (title === '') return UNNAMED;
  if (role === 'exception') return { kind: role, title, clarity: Clarity.exception };
  if (role !== 'outcome')
    return { kind: 'error', title, clarity: role === 'notice' ? Clarity.notice : Clarity.error };
  if (message !== 'fail')
    return { kind: 'request', title: 'A request ended in 5xx', clarity: Clarity.outcome };
  return {
    kind: 'error',
    title: `${/\bclass=(\S+)/.exec(text)?.[1] ?? 'A job'} failed`,
    clarity: Clarity.outcome,
  };
}
