import { eventOf, marksGap, type LogEntry, type LogLine } from '@heroku-management/loglines';

/** This row follows the lines of one failure, and stands for that failure's repeats. */
export interface Repeats {
  kind: 'repeats';
  /** The count and the lines include the first failure, which is shown. */
  count: number;
  lines: LogLine[];
}

export type ListRow = LogEntry | Repeats;

const FEWEST_REPEATS = 3;

/** Wherever one failure comes several times with no other line between, shows it once, with a count. */
export function collapseRepeats(entries: readonly LogEntry[]): ListRow[] {
  const rows: ListRow[] = [];
  for (let start = 0, end = 1; start < entries.length; start = end++) {
    const first = eventOf(entries[start]!);
    if (!first || marksGap(entries[start]!)) {
      rows.push(entries[start]!);
      continue;
    }
    while (end < entries.length && eventOf(entries[end]!)?.key === first.key) end++;
    const lines = entries.slice(start, end) as LogLine[];
    const count = new Set(lines.map(eventOf)).size;
    if (count < FEWEST_REPEATS) rows.push(...lines);
    else rows.push(...lines.filter((line) => eventOf(line) === first), { kind: 'repeats', count, lines });
  }
  return rows;
}
