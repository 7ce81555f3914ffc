import type { Range } from '../filter/search';
import type { LogLine } from '../lines/entry';

/** A part of a row's text that is left out, with what stands in its place. */
export type Fold = [start: number, end: number, standIn: string];

const LONGEST_ROW = 600;
const CLAMPED_ROW = 360;
const AROUND_HIT = 100;

const ROUTER_ROUTINE =
  /^at=info |"(?:[^"\\]|\\.)*"?| (?:host|request_id|fwd|connect|bytes|protocol|tls\w*)=(?:"[^"]*"|\S*)| \w+=(?= |$)/g;
const RUBY_LOGGER_STAMP = /^[A-Z], \[[\dT:.-]+ #\d+\] +/;
const REQUEST_TAG = /\[[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\]/;

/**
 * A row clamps a very long line. A narrow one also leaves out what repeats on every line of its kind, which
 * doubles the lines that a phone shows. A search hit is never folded away. Positions are in the line's text.
 */
export function foldsOf(line: LogLine, hits: Range[], narrow: boolean): Fold[] {
  const clamps = clampsOf(line.text, hits);
  const shownEnd = clamps[0]?.[0] ?? line.text.length;
  const routine = (narrow ? routineOf(line) : []).filter(
    ([start, end]) => end <= shownEnd && !hits.some((hit) => hit[0] < end && hit[1] > start),
  );
  const untold = routine.length > 0 && clamps.length === 0 && line.source === 'router';
  return [...routine, ...clamps, ...(untold ? [[shownEnd, shownEnd, '\u00a0…'] satisfies Fold] : [])];
}

function routineOf({ source, text }: LogLine): Fold[] {
  const folds: Fold[] = [];
  if (source === 'router') {
    for (const { 0: field, index } of text.matchAll(ROUTER_ROUTINE)) {
      if (!field.startsWith('"')) folds.push([index, index + field.length, '']);
    }
  } else if (source === 'app') {
    const stamp = RUBY_LOGGER_STAMP.exec(text);
    if (stamp) folds.push([0, stamp[0].length, '']);
    const tag = REQUEST_TAG.exec(text);
    if (tag) folds.push([tag.index + 9, tag.index + tag[0].length - 1, '…']);
  }
  return folds;
}

function clampsOf(text: string, hits: Range[]): Fold[] {
  if (text.length <= LONGEST_ROW) return [];
  const whole = (index: number): number => index - Number(/[\udc00-\udfff]/.test(text.charAt(index)));
  const rest = (start: number): Fold[] =>
    start < text.length ? [[whole(start), text.length, ' … more']] : [];
  const hit = hits.find(([, end]) => end > 0);
  if (!hit || hit[1] <= CLAMPED_ROW) return rest(CLAMPED_ROW);
  const tail = rest(Math.min(hit[1], hit[0] + CLAMPED_ROW) + AROUND_HIT);
  return hit[0] <= 2 * AROUND_HIT ? tail : [[whole(AROUND_HIT), whole(hit[0] - AROUND_HIT), ' … '], ...tail];
}
