import {
  belongsToRequest,
  counted,
  eventOf,
  marksGap,
  type Finding,
  type LogEntry,
  type LogLine,
} from '@heroku-management/loglines';
import type { Repeats } from '../list/repeats';
import { select } from './filter';

/** A focus shows some lines over the filtered list, whatever its filters, until the user closes it. */
export type Focus =
  | { kind: 'finding'; finding: Finding }
  | { kind: 'request'; requestId: string; line: LogLine }
  | { kind: 'context'; line: LogLine }
  | Repeats;

export interface FocusedLines {
  title: string;
  /** It says how much is shown, such as "8 lines" or "40 of 600". */
  amount?: string;
  entries: readonly LogEntry[];
  marked?: LogLine | undefined;
}

export function applyFocus(all: readonly LogEntry[], focus: Focus): FocusedLines {
  switch (focus.kind) {
    case 'finding': {
      const { key, title, count, samples } = focus.finding;
      const kept = withDropped(
        all,
        samples.flatMap(({ lines }) => lines),
      );
      const { entries } = select(kept, (line) => eventOf(line)?.key === key);
      const shown = new Set(entries.map(eventOf).filter((event) => event?.key === key)).size;
      // A long backtrace would push its exception out of view, so the list opens at the newest cause.
      const marked = entries.findLast(
        (entry): entry is LogLine => eventOf(entry)?.cause === entry && !marksGap(entry),
      );
      return { title, amount: shown < count ? `${shown} of ${count}` : `× ${shown}`, entries, marked };
    }
    case 'request': {
      const kept = withDropped(all, linesOfEvent(focus.line));
      const { entries, matches } = select(kept, (line) => belongsToRequest(line, focus.requestId));
      return { title: `Request ${focus.requestId.slice(0, 8)}`, amount: counted(matches, 'line'), entries };
    }
    case 'context':
      return { title: 'In context', entries: withDropped(all, linesOfEvent(focus.line)), marked: focus.line };
    case 'repeats':
      return { title: eventOf(focus.lines[0]!)!.title, amount: `× ${focus.count}`, entries: focus.lines };
  }
}

const linesOfEvent = (line: LogLine): LogLine[] => [line, ...(eventOf(line)?.lines ?? [])];

/** A finding keeps its newest failures after the buffer has dropped them. Those go first, with a gap after them. */
function withDropped(all: readonly LogEntry[], lines: readonly LogLine[]): readonly LogEntry[] {
  const dropped = [...new Set(lines)]
    .filter(({ id }) => id < (all[0]?.id ?? Infinity))
    .sort((a, b) => a.id - b.id);
  const last = dropped.at(-1);
  if (!last) return all;
  return [...dropped, { kind: 'gap', id: last.id, receivedAt: last.receivedAt, dropped: undefined }, ...all];
}
