import { counted } from './numbers.ts';

export type LogSource = 'app' | 'router' | 'platform';

/** `trace` continues an error, as a backtrace's frame does. It shows with the errors and is not counted. */
export type LogLevel = 'info' | 'warning' | 'error' | 'trace';

export const isFailure = (level: LogLevel): boolean => level === 'error' || level === 'trace';

export interface LogLine {
  kind: 'line';
  /** Ids rise in the order of the log. */
  id: number;
  receivedAt: number;
  /** Heroku's own stamp. It, `origin` and `process` are empty on a line of unknown shape. */
  timestamp: string;
  /** The stamp, to the second. */
  at: number | undefined;
  /** Heroku's name for the source, which is `app` for add-ons and the API too. */
  origin: string;
  source: LogSource;
  process: string;
  /** The text has no escapes or control characters. */
  text: string;
  /** A coloured line's escapes, with the length of the text between them, from the start of Heroku's stamp. */
  colours: string | undefined;
  /** Later lines can raise the level, as when the dyno crashes just after this one. */
  level: LogLevel;
  /** One of Heroku's H, R or L codes. */
  code: string | undefined;
  request: RoutedRequest | undefined;
  /** The failure that this line is a part of. */
  event: LogEvent | undefined;
}

export interface RoutedRequest {
  method: string;
  path: string;
  status: number;
  serviceMs: number | undefined;
  /** A request that reached no dyno has none. */
  dyno: string | undefined;
}

/** Lines are, or may be, missing here. */
export interface LogGap {
  kind: 'gap';
  id: number;
  receivedAt: number;
  dropped: number | undefined;
  /** How many of the dropped lines were the router's, for requests that did not fail. */
  requests?: number | undefined;
  /** How many of the dropped lines were errors. It is absent where that is unknown. */
  errors?: number | undefined;
}

export type LogEntry = LogLine | LogGap;

/**
 * `exception` has a class, `error` is any other error that a process printed, `code` is one of Heroku's codes,
 * and `crash` and `request` are an exit and a 5xx that no line explains.
 */
export type EventKind = 'exception' | 'error' | 'code' | 'crash' | 'request';

/** One failure with all of its lines, such as an exception, its backtrace and the 500 that it caused. */
export interface LogEvent {
  kind: EventKind;
  /** Events of one finding share this hash. It holds no log text, so it may appear in a URL. */
  key: string;
  title: string;
  /** How well the title says what went wrong, from 0 to 6. */
  clarity: number;
  /** The line that the title comes from. */
  cause: LogLine;
  /** A very long event keeps only its first lines here. */
  lines: LogLine[];
  at: number;
  dyno: string | undefined;
  requestId: string | undefined;
  /** The dyno exited because of it. */
  crashed: boolean;
  /** A warning is no failure of the app: a code such as H27, an unknown route, or a complaint while stopping. */
  severity: 'error' | 'warning';
  /** The event turned out to be part of this other one, and is not counted. */
  mergedInto: LogEvent | undefined;
}

export const timeOf = (line: LogLine): number => line.at ?? line.receivedAt;

/** The failure that an entry is counted under. */
export const eventOf = (entry: LogEntry): LogEvent | undefined =>
  entry.kind === 'line' ? (entry.event?.mergedInto ?? entry.event) : undefined;

const LOSS_CODES = ['L10', 'L11', 'L12', 'L13'];

/** True for a gap, and for Heroku's own notice that it dropped lines. */
export function marksGap(entry: LogEntry): boolean {
  return entry.kind === 'gap' || (entry.code !== undefined && LOSS_CODES.includes(entry.code));
}

export function describeGap(entry: LogEntry): string {
  const dropped =
    entry.kind === 'gap' ? entry.dropped : Number(/\b(\d+) messages/.exec(entry.text)?.[1]) || undefined;
  const lines = dropped === undefined ? 'lines' : counted(dropped, 'line');
  if (entry.kind === 'gap') {
    if (!dropped) return 'Lines may be missing here';
    if (entry.errors === undefined) return `${lines} skipped to catch up`;
    return `${lines} skipped, ${entry.errors > 0 ? `with ${counted(entry.errors, 'error')}` : 'errors kept'}`;
  }
  return entry.code === 'L10' ? `A log drain lost ${lines} (L10)` : `Heroku dropped ${lines} (${entry.code})`;
}

/** The entry as `heroku logs` prints it. */
export function plainText(entry: LogEntry): string {
  if (entry.kind === 'gap') return `--- ${describeGap(entry)} ---`;
  const { timestamp, origin, process, text } = entry;
  return timestamp ? `${timestamp} ${origin}[${process}]: ${text}` : text;
}

/** The type of `web.2` is `web`, and so is that of Fir's `web-5d8c7b9f4-x2k9p`. */
export function processType(process: string): string {
  return process.replace(/\.\d{1,9}$|-[a-z\d]{6,10}-[a-z\d]{5}$/, '');
}

/** One-off dynos run one command and exit. */
export const isOneOff = (process: string): boolean =>
  /^(?:run|scheduler|release|advanced-scheduler)(?:[.-]|$)/.test(process);
