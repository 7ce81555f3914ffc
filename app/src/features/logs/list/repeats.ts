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
export function collapseRepeats(entries: readonly LogEntry[]): readonly ListRow[] {
  // This runs for every drawn batch of a flood, so entries are copied only up to where something collapses.
  const rows: ListRow[] = [];
  let copied = 0;
  for (let start = 0, end = 1; start < entries.length; start = end++) {
    const entry = entries[start]!;
    if (entry.kind === 'gap' || !entry.event || marksGap(entry)) continue;
    const first = eventOf(entry)!;
    while (end < entries.length && eventOf(entries[end]!)?.key === first.key) end++;
    const lines = entries.slice(start, end) as LogLine[];
    const count = new Set(lines.map(eventOf)).size;
    if (count < FEWEST_REPEATS) continue;
    const shown = lines.filter((line) => eventOf(line) === first);
    rows.push(...entries.slice(copied, start), ...shown, { kind: 'repeats', count, lines });
    copied = end;
  }
  return copied === 0 ? entries : rows.concat(entries.slice(copied));
}
