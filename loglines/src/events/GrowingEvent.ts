import { isFailure, timeOf, type EventKind, type LogEvent, type LogLine } from '../entries.ts';

/** How well a line says what went wrong. An event takes its title from the best of its lines. */
export const Clarity = { none: 0, outcome: 1, notice: 2, guess: 3, error: 4, exception: 5, code: 6 } as const;

/** The ways in which one failure is reported. A `repeat` is an exception that is logged again as a warning. */
export type Report = 'exception' | 'error' | 'notice' | 'traceback' | 'repeat' | 'outcome' | 'router';

export interface Naming {
  kind: EventKind;
  title: string;
  clarity: number;
}

const LONGEST_TITLE = 200;
/** An event outlives the list as a finding's sample, so it keeps only this much of its text. */
const MOST_LINES = 200;
const MOST_LINES_BEFORE = 10;
const MOST_CHARACTERS = 24_000;

/** An event with what is needed to decide whether another line belongs to it. */
export class GrowingEvent implements LogEvent {
  kind!: EventKind;
  key!: string;
  title!: string;
  cause!: LogLine;
  severity: LogEvent['severity'] = 'error';
  lines: LogLine[] = [];
  at: number;
  dyno: string | undefined;
  requestId: string | undefined;
  crashed = false;
  mergedInto: LogEvent | undefined;

  clarity = -1;
  lastAt: number;
  /** The ordinary lines just before its reason. If the dyno then crashes, they may be part of why. */
  linesBefore: LogLine[] = [];
  /** A second report of a kind that it has, such as a second router line, belongs to another failure. */
  readonly reports = new Set<Report>();
  private characters = 0;

  constructor(line: LogLine, dyno: string | undefined) {
    this.at = this.lastAt = timeOf(line);
    this.dyno = dyno;
  }

  add(line: LogLine): void {
    if (line.event === this) return;
    line.event = this;
    this.lastAt = Math.max(this.lastAt, timeOf(line));
    this.characters += line.text.length;
    if (this.lines.length < MOST_LINES && this.characters <= MOST_CHARACTERS) this.lines.push(line);
  }

  /** Adds lines that looked ordinary by themselves. */
  addContinuations(lines: readonly LogLine[]): void {
    for (const line of lines) {
      if (line.text.trim() === '') continue;
      if (!isFailure(line.level)) line.level = 'trace';
      this.add(line);
    }
  }

  addLinesBefore(lines: readonly LogLine[]): void {
    this.linesBefore = this.linesBefore.concat(lines).slice(-MOST_LINES_BEFORE);
  }

  /** Takes this title if it is clearer than the present one, or as clear and `replacesEqual`. */
  offerTitle(line: LogLine, { kind, title, clarity }: Naming, replacesEqual = false): void {
    this.add(line);
    if (clarity < this.clarity || (clarity === this.clarity && !replacesEqual)) return;
    // The cause of a long backtrace may come after the lines that were kept.
    if (!this.lines.includes(line) && this.lines.length < 2 * MOST_LINES) this.lines.push(line);
    this.title =
      title.length > LONGEST_TITLE
        ? `${title.slice(0, LONGEST_TITLE).replace(/[\ud800-\udbff]$/, '')}…`
        : title;
    this.kind = kind;
    this.cause = line;
    this.clarity = clarity;
    this.key = keyOf(kind === 'code' || kind === 'request' ? title : withoutValues(this.title));
  }

  absorb(other: GrowingEvent): void {
    other.mergedInto = this;
    if (this.clarity < Clarity.guess) this.addLinesBefore(other.linesBefore);
    for (const line of other.lines) this.add(line);
    this.offerTitle(other.cause, other);
  }
}

/** Ids, numbers, addresses and paths differ between repeats of one failure. */
const withoutValues = (title: string): string =>
  title.replace(/[\w@./%+-]+/g, (word) => (/[\d@]|^\//.test(word) && !/^[A-Z]\w+$/.test(word) ? '#' : word));

/** The FNV-1a hash. */
function keyOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}
