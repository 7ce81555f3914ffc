import { datePrefix, type LogLevel, type LogLine } from '@heroku-management/loglines';
import type { LogInk } from '../../../theme';
import { displayedText, hitRanges, type Range } from '../filter/search';
import { colourRuns } from './colours';

/** A stretch of a row's text in one style. */
export interface Span {
  text: string;
  ink: LogInk | 'hit';
}

export interface FormatOptions {
  /** These search terms are highlighted, and are never left out. */
  terms: readonly string[];
  /** A narrow row leaves out what every line of its kind repeats, which doubles the lines that a phone shows. */
  narrow: boolean;
  /** A line from any other day shows its date. */
  today: number;
}

export type Formatter = (line: LogLine) => Span[];

/** An ink, and where in the displayed text it ends. */
type InkRun = [end: number, ink: LogInk];

/** A part of the text that the row leaves out, and what it shows instead. */
type Omission = [start: number, end: number, replacement: string];

export function createFormatter(options: FormatOptions): Formatter {
  const formatted = new WeakMap<LogLine, { level: LogLevel; spans: Span[] }>();
  return (line) => {
    // A crash can raise the level of a line that has already been drawn.
    if (formatted.get(line)?.level !== line.level) {
      formatted.set(line, { level: line.level, spans: spansOf(line, options) });
    }
    return formatted.get(line)!.spans;
  };
}

function spansOf(line: LogLine, { terms, narrow, today }: FormatOptions): Span[] {
  const text = displayedText(line);
  const offset = text.length - line.text.length;
  const hits = hitRanges(line, terms);
  const hitsInText = hits.map(([start, end]): Range => [start - offset, end - offset]);
  const omissions = omissionsOf(line, hitsInText, narrow).map(([start, end, replacement]): Omission => [
    start + offset,
    end + offset,
    replacement,
  ]);
  const spans = splitIntoSpans(text, inkRunsOf(line, offset), hits, omissions);
  const date = line.at === undefined ? '' : datePrefix(line.at, today);
  return date ? [{ text: date, ink: 'faint' }, ...spans] : spans;
}

function inkRunsOf({ source, process, level, text, colours }: LogLine, offset: number): InkRun[] {
  const runs: InkRun[] = [];
  if (offset > 0) runs.push([offset - process.length - 1, 'faint'], [offset, source]);
  const plain = level === 'error' ? 'error' : source === 'app' ? 'plain' : source;
  if (colours === undefined) return [...runs, [offset + text.length, plain]];

  // The lengths include Heroku's header, so they are lined up with the text at its end.
  const coloured = colourRuns(colours);
  let end = coloured.reduce((start, { length }) => start - length, offset + text.length);
  for (const { length, ink } of coloured) runs.push([(end += length), ink ?? plain]);
  return runs;
}

function splitIntoSpans(text: string, runs: InkRun[], hits: Range[], omissions: Omission[]): Span[] {
  const spans: Span[] = [];
  const add = (part: string, ink: Span['ink']): void => {
    const last = spans.at(-1);
    if (last?.ink === ink) last.text += part;
    else if (part) spans.push({ text: part, ink });
  };

  let [at, run, hit, omission] = [0, 0, 0, 0];
  while (at < text.length || omission < omissions.length) {
    while (run < runs.length - 1 && runs[run]![0] <= at) run++;
    while (hit < hits.length && hits[hit]![1] <= at) hit++;
    const [runEnd, ink] = runs[run]!;
    const [omittedFrom = Infinity, omittedTo = 0, replacement = ''] = omissions[omission] ?? [];
    if (omittedFrom <= at) {
      add(replacement, replacement.length > 2 ? 'faint' : ink);
      at = Math.max(at, omittedTo);
      omission++;
      continue;
    }
    const [hitStart = Infinity, hitEnd = 0] = hits[hit] ?? [];
    const inHit = hitStart <= at;
    const end = Math.min(
      omittedFrom,
      inHit ? hitEnd : Math.min(hitStart, runEnd > at ? runEnd : text.length),
    );
    add(text.slice(at, end), inHit ? 'hit' : ink);
    at = end;
  }
  return spans;
}

/** A longer line is cut short. */
export const LONGEST_ROW = 600;
const CUT_ROW = 360;
const AROUND_HIT = 100;

const ROUTER_ROUTINE =
  /^at=info |"(?:[^"\\]|\\.)*"?| (?:host|request_id|fwd|connect|bytes|protocol|tls\w*)=(?:"[^"]*"|\S*)| \w+=(?= |$)/g;
const RUBY_LOGGER_STAMP = /^[A-Z], \[[\dT:.-]+ #\d+\] +/;
const REQUEST_TAG = /\[[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\]/;

/** Positions here are in the line's own text, without its time and process. */
function omissionsOf(line: LogLine, hits: Range[], narrow: boolean): Omission[] {
  const excess = excessOf(line.text, hits);
  const shownEnd = excess[0]?.[0] ?? line.text.length;
  const routine = (narrow ? routinePartsOf(line) : []).filter(
    ([start, end]) => end <= shownEnd && !hits.some((hit) => hit[0] < end && hit[1] > start),
  );
  const needsEllipsis = routine.length > 0 && excess.length === 0 && line.source === 'router';
  return needsEllipsis ? [...routine, [shownEnd, shownEnd, '\u00a0…']] : [...routine, ...excess];
}

function routinePartsOf({ source, text }: LogLine): Omission[] {
  const parts: Omission[] = [];
  if (source === 'router') {
    for (const { 0: field, index } of text.matchAll(ROUTER_ROUTINE)) {
      if (!field.startsWith('"')) parts.push([index, index + field.length, '']);
    }
  } else if (source === 'app') {
    const stamp = RUBY_LOGGER_STAMP.exec(text);
    if (stamp) parts.push([0, stamp[0].length, '']);
    const tag = REQUEST_TAG.exec(text);
    if (tag) parts.push([tag.index + 9, tag.index + tag[0].length - 1, '…']);
  }
  return parts;
}

/** A very long line keeps its start, and the text around its first hit. */
function excessOf(text: string, hits: Range[]): Omission[] {
  if (text.length <= LONGEST_ROW) return [];
  const whole = (index: number): number => index - Number(/[\udc00-\udfff]/.test(text.charAt(index)));
  const rest = (start: number): Omission[] =>
    start < text.length ? [[whole(start), text.length, ' … more']] : [];
  const hit = hits.find(([, end]) => end > 0);
  if (!hit || hit[1] <= CUT_ROW) return rest(CUT_ROW);
  const tail = rest(Math.min(hit[1], hit[0] + CUT_ROW) + AROUND_HIT);
  return hit[0] <= 2 * AROUND_HIT ? tail : [[whole(AROUND_HIT), whole(hit[0] - AROUND_HIT), ' … '], ...tail];
}
