import type { LogInk } from '../../../theme';
import { displayedText, hitRanges, type Range } from '../filter/search';
import { ansiRuns } from '../lines/ansi';
import { isFailure, type LogLine } from '../lines/entry';
import { foldsOf, type Fold } from './folds';

/** A stretch of a row in one style. */
export interface Piece {
  text: string;
  ink: LogInk | 'hit';
}

export type Formatter = (line: LogLine) => Piece[];

/** An ink, and where in the displayed text it ends. */
type Run = [end: number, ink: LogInk];

export function createFormatter(terms: readonly string[], narrow: boolean): Formatter {
  const formatted = new WeakMap<LogLine, Piece[]>();
  return (line) => {
    let pieces = formatted.get(line);
    if (!pieces) formatted.set(line, (pieces = piecesOf(line, terms, narrow)));
    return pieces;
  };
}

function piecesOf(line: LogLine, terms: readonly string[], narrow: boolean): Piece[] {
  const text = displayedText(line);
  const offset = text.length - line.text.length;
  const hits = hitRanges(line, terms);
  const hitsInText = hits.map(([start, end]): Range => [start - offset, end - offset]);
  const folds = foldsOf(line, hitsInText, narrow).map(([start, end, standIn]): Fold => [
    start + offset,
    end + offset,
    standIn,
  ]);
  return cut(text, runsOf(line, offset), hits, folds);
}

function runsOf(line: LogLine, offset: number): Run[] {
  const { time, source, level, text, coloured } = line;
  const runs: Run[] =
    offset > 0
      ? [
          [time.length + 1, 'faint'],
          [offset, source],
        ]
      : [];
  const plain = isFailure(level) ? 'error' : source === 'app' ? 'plain' : source;
  if (coloured === undefined) return [...runs, [offset + text.length, plain]];

  let end = offset;
  for (const { text: part, hue, bold } of ansiRuns(coloured)) {
    runs.push([(end += part.length), hue ?? (bold ? 'strong' : plain)]);
  }
  return runs;
}

function cut(text: string, runs: Run[], hits: Range[], folds: Fold[]): Piece[] {
  const pieces: Piece[] = [];
  const add = (part: string, ink: Piece['ink']): void => {
    const last = pieces.at(-1);
    if (last?.ink === ink) last.text += part;
    else if (part) pieces.push({ text: part, ink });
  };

  let [at, run, hit, fold] = [0, 0, 0, 0];
  while (at < text.length || fold < folds.length) {
    while (run < runs.length - 1 && runs[run]![0] <= at) run++;
    while (hit < hits.length && hits[hit]![1] <= at) hit++;
    const [runEnd, ink] = runs[run]!;
    const [foldStart = Infinity, foldEnd = 0, standIn = ''] = folds[fold] ?? [];
    if (foldStart <= at) {
      add(standIn, standIn.length > 2 ? 'faint' : ink);
      at = Math.max(at, foldEnd);
      fold++;
      continue;
    }
    const [hitStart = Infinity, hitEnd = 0] = hits[hit] ?? [];
    const inHit = hitStart <= at;
    const end = Math.min(foldStart, inHit ? hitEnd : Math.min(hitStart, runEnd > at ? runEnd : text.length));
    add(text.slice(at, end), inHit ? 'hit' : ink);
    at = end;
  }
  return pieces;
}
