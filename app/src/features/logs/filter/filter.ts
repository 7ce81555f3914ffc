import { isFailure, marksGap, type LogEntry, type LogLine, type LogSource } from '../lines/entry';
import { isEmptySearch, matchesSearch, type Search } from './search';

export interface LogFilter {
  source: 'all' | LogSource;
  errorsOnly: boolean;
  process: string | undefined;
}

export const sourceNames = { all: 'All', app: 'App', router: 'Router', platform: 'Platform' } as const;

/** A look at one request, one error code or the errors with none, over the filtered list and regardless of it. */
export type Focus = { requestId: string } | { code: string | undefined };

export interface Selection {
  entries: readonly LogEntry[];
  /** How many of them match, the rest being gaps. Absent where nothing was asked of them. */
  matches?: number;
}

export function isFiltering({ source, errorsOnly, process }: LogFilter): boolean {
  return source !== 'all' || errorsOnly || process !== undefined;
}

export function applyFilter(all: readonly LogEntry[], filter: LogFilter, search: Search): Selection {
  const searching = !isEmptySearch(search);
  const { source, errorsOnly, process } = filter;
  if (!searching && !isFiltering(filter)) return { entries: all };
  return select(
    all,
    (line) =>
      (source === 'all' || line.source === source) &&
      (!errorsOnly || isFailure(line.level)) &&
      (process === undefined || line.process === process) &&
      (!searching || matchesSearch(line, search)),
  );
}

export function applyFocus(all: readonly LogEntry[], focus: Focus): Required<Selection> {
  if ('requestId' in focus) return select(all, ({ text }) => text.includes(focus.requestId));
  return select(all, ({ code, level }) => code === focus.code && (code !== undefined || isFailure(level)));
}

export function countLines(entries: readonly LogEntry[]): number {
  return entries.reduce((count, { kind }) => count + Number(kind === 'line'), 0);
}

/** No filter hides a gap, since the missing lines might have matched. Gaps with no match between show as one. */
function select(all: readonly LogEntry[], wanted: (line: LogLine) => boolean): Required<Selection> {
  const entries: LogEntry[] = [];
  let matches = 0;
  let afterGap = false;
  for (const entry of all) {
    if (entry.kind === 'line' && wanted(entry)) {
      entries.push(entry);
      matches++;
      afterGap = false;
    } else if (marksGap(entry)) {
      if (afterGap) entries[entries.length - 1] = { kind: 'gap', id: entry.id, dropped: undefined };
      else entries.push(entry);
      afterGap = true;
    }
  }
  return { entries, matches };
}

export function processesOf(entries: readonly LogEntry[]): string[] {
  const names = new Set<string>();
  for (const entry of entries) if (entry.kind === 'line' && entry.process) names.add(entry.process);
  return [...names].sort(new Intl.Collator('en', { numeric: true }).compare);
}
