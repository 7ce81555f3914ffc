import type { LogLine } from '../entries.ts';

/** Metrics and a database's routine lines come from the platform too, but they are not events. */
const ROUTINE = /\bsample#|\bLOG: /;

/**
 * Says whether a line should be kept on a link that is too slow for all of them, once an `EventGrouper` has read
 * it. The answer is undefined for an ordinary line, and is the same for all lines and all repeats of one failure.
 */
export function evidenceKind({ event, level, source, text }: LogLine): string | undefined {
  if (event) return event.key;
  if (level === 'trace') return 'trace';
  return source === 'platform' && !ROUTINE.test(text) ? 'platform' : undefined;
}

/** A request's lines are those that hold its id, and the rest of their events, such as a backtrace with no id. */
export function belongsToRequest(line: LogLine, requestId: string): boolean {
  return line.text.includes(requestId) || line.event?.requestId === requestId;
}
