import {
  isFailure,
  isOneOff,
  marksGap,
  processType,
  type LogEntry,
  type LogLine,
  type LogSource,
} from '@heroku-management/loglines';
import { isEmptySearch, matchesSearch, type Search } from './search';

export interface LogFilter {
  source: 'all' | LogSource;
  errorsOnly: boolean;
  /** This is one dyno, such as `web.2`, or every dyno of a type, such as `web`. */
  process: string | undefined;
}

export const NO_FILTER: LogFilter = { source: 'all', errorsOnly: false, process: undefined };

export const sourceNames = { all: 'All', app: 'App', router: 'Router', platform: 'Platform' } as const;

export interface Selection {
  entries: readonly LogEntry[];
  /** How many of the entries match. The rest are gaps. It is absent if there is no filter or search. */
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
      (process === undefined || isOfProcess(line.process, process)) &&
      (!searching || matchesSearch(line, search)),
  );
}

const isOfProcess = (name: string, wanted: string): boolean =>
  name === wanted || (name.startsWith(wanted) && processType(name) === wanted);

/** No filter hides a gap, since the missing lines might have matched. Gaps with no match between show as one. */
export function select(all: readonly LogEntry[], wanted: (line: LogLine) => boolean): Required<Selection> {
  const entries: LogEntry[] = [];
  let matches = 0;
  let afterGap = false;
  for (const entry of all) {
    if (entry.kind === 'line' && wanted(entry)) {
      entries.push(entry);
      matches++;
      afterGap = false;
    } else if (marksGap(entry)) {
      const { id, receivedAt } = entry;
      if (afterGap) entries[entries.length - 1] = { kind: 'gap', id, receivedAt, dropped: undefined };
      else entries.push(entry);
      afterGap = true;
    }
  }
  return { entries, matches };
}

export interface ProcessChoice {
  process: string | undefined;
  label: string;
}

const MOST_ONE_OFFS = 3;

/** Lists web first and one-off dynos last. Each one-off has a new name, so only the newest few are named. */
export function processChoices(entries: readonly LogEntry[], chosen: string | undefined): ProcessChoice[] {
  const newestFirst = entries.flatMap((entry) => (entry.kind === 'line' && entry.process) || []).reverse();
  const names = [...new Set(newestFirst)];
  const { compare } = new Intl.Collator('en', { numeric: true });
  // A name that is its own type, such as `router`, is one of Heroku's services.
  const rank = (type: string): number =>
    type === 'web' ? 0 : isOneOff(type) ? 3 : names.includes(type) ? 2 : 1;
  const types = [...new Set(names.map(processType))].sort((a, b) => rank(a) - rank(b) || compare(a, b));

  const choices: ProcessChoice[] = [{ process: undefined, label: 'Any' }];
  for (const type of types) {
    const dynos = names.filter((name) => processType(name) === type);
    if (dynos.length > 1) choices.push({ process: type, label: `All ${type}` });
    const named = isOneOff(type) ? dynos.slice(0, MOST_ONE_OFFS) : dynos.sort(compare);
    choices.push(...named.map((process) => ({ process, label: process })));
  }
  if (!choices.some(({ process }) => process === chosen)) choices.push({ process: chosen, label: chosen! });
  return choices;
}
