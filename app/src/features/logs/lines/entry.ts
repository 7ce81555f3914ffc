import { counted } from '../../../services/words';

export type LogSource = 'app' | 'router' | 'platform';

/** `trace` is a frame of a backtrace: it belongs with the errors, but is not counted as one. */
export type LogLevel = 'info' | 'warning' | 'error' | 'trace';

export const isFailure = (level: LogLevel): boolean => level === 'error' || level === 'trace';

export interface LogLine {
  kind: 'line';
  /** Rises with each entry of a buffer. */
  id: number;
  receivedAt: number;
  /** Heroku's own stamp. It, `time`, `origin` and `process` are empty on a line of unknown shape. */
  timestamp: string;
  /** The stamp, to the second. */
  at: number | undefined;
  /** The stamp as a local clock shows it. */
  time: string;
  /** Heroku's name for the source, which is `app` for add-ons and the API too. */
  origin: string;
  source: LogSource;
  process: string;
  /** As displayed: with no escapes or control characters. */
  text: string;
  /** The text with its colour escapes, where it has any. */
  coloured: string | undefined;
  level: LogLevel;
  /** One of Heroku's H, R or L codes. */
  code: string | undefined;
  request: RoutedRequest | undefined;
}

export interface RoutedRequest {
  status: number;
  serviceMs: number | undefined;
  dyno: string | undefined;
}

/** Lines are, or may be, missing here. */
export interface LogGap {
  kind: 'gap';
  id: number;
  dropped: number | undefined;
}

export type LogEntry = LogLine | LogGap;

/**
 * The last 5,000 entries. A buffer is never changed, so a paused view can keep one while the next are made.
 * It is frozen at the top only: that stops Immer from walking its entries, and leaves the array a fast one.
 */
export interface LogBuffer {
  readonly entries: readonly LogEntry[];
  readonly nextId: number;
  /** Every line that has arrived, dropped since or not. */
  readonly received: number;
}

export const emptyBuffer: LogBuffer = Object.freeze({ entries: [], nextId: 0, received: 0 });

const LOSS_CODES = ['L10', 'L11', 'L12', 'L13'];

/** A gap frame, or Heroku's own notice that it dropped lines. */
export function marksGap(entry: LogEntry): boolean {
  return entry.kind === 'gap' || (entry.code !== undefined && LOSS_CODES.includes(entry.code));
}

export function countErrors(entries: readonly LogEntry[]): number {
  return entries.reduce(
    (count, entry) => count + Number(entry.kind === 'line' && entry.level === 'error'),
    0,
  );
}

export function describeGap(entry: LogEntry): string {
  const dropped =
    entry.kind === 'gap' ? entry.dropped : Number(/(\d+) messages/.exec(entry.text)?.[1]) || undefined;
  const lines = dropped === undefined ? 'lines' : counted(dropped, 'line');
  if (entry.kind === 'gap') return dropped ? `${lines} skipped to catch up` : 'Lines may be missing here';
  return entry.code === 'L10' ? `A log drain lost ${lines} (L10)` : `Heroku dropped ${lines} (${entry.code})`;
}
