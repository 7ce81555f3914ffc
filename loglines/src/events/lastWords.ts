import { timeOf, type LogLine } from '../entries.ts';
import { readAppLine } from '../lines/appLine.ts';
import { Clarity, type GrowingEvent } from './GrowingEvent.ts';
import { EXIT_MS } from './RecentEvents.ts';

/** A line with one of these words is the likeliest of a process's last lines to give the reason. */
const COMPLAINT =
  /\b(?:not?|never|must|missing|invalid|required?|unknown|unrecognized|unexpected|denied|usage|please|but)\b|n't|fail/i;
const SEARCHED_LINES = 10;
/** With no complaint among them, this many last lines are kept as evidence. */
const KEPT_LINES = 2;

/**
 * Adds to a crash the ordinary lines that its process printed last. If no error names the crash, these lines do,
 * in whatever words and language they are.
 */
export function claimLastWords(crash: GrowingEvent, lines: LogLine[]): void {
  const isNamed = crash.clarity >= Clarity.guess;
  const candidates = lines.flatMap((line) => {
    const { role, stated, message } = readAppLine(line.text);
    const complains = COMPLAINT.test(message);
    const isOwnWords =
      role === 'plain' && /\w\w|[^\0-\x7f]/.test(message) && crash.lastAt - timeOf(line) <= EXIT_MS;
    // A line with a low level is blamed only if it complains and nothing else explains the crash.
    return isOwnWords && (!stated || (complains && !isNamed)) ? { line, stated, message, complains } : [];
  });
  if (!isNamed) {
    const complaints = candidates.slice(-SEARCHED_LINES).filter(({ complains }) => complains);
    const reason = complaints.find(({ stated }) => !stated) ?? complaints[0] ?? candidates.at(-1);
    if (!reason) return;
    reason.line.level = 'error';
    crash.offerTitle(reason.line, { kind: 'error', title: reason.message, clarity: Clarity.guess });
    candidates.splice(0, reason.complains ? candidates.indexOf(reason) : candidates.length - KEPT_LINES);
  }
  crash.addContinuations(candidates.map(({ line }) => line));
}
