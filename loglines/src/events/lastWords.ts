import { timeOf, type LogLine } from '../entries.ts';
import { readAppLine, type AppLine } from '../lines/appLine.ts';
import { Clarity, type GrowingEvent } from './GrowingEvent.ts';
import { EXIT_MS } from './RecentEvents.ts';

/** A line with one of these words is the likeliest of a process's last lines to give the reason. */
const COMPLAINT =
  /\b(?:not?|never|must|missing|invalid|required?|unknown|unrecognized|unexpected|denied|usage|please|but)\b|n't|fail/i;
const SEARCHED_LINES = 10;

interface Candidate extends AppLine {
  line: LogLine;
  complains: boolean;
}

/**
 * Adds to a crash the ordinary lines that its process printed last. If no error names the crash, these lines do,
 * in whatever words and language they are.
 */
export function claimLastWords(crash: GrowingEvent, lines: LogLine[]): void {
  const [before, after] = [candidatesOf(crash.linesBefore.splice(0), crash), candidatesOf(lines, crash)];
  const all = [...before, ...after];
  let first = all.findIndex((other, index) => index >= before.length || (other.complains && !other.stated));
  if (crash.clarity < Clarity.guess) {
    // A line that a logger gave a low level is blamed only if it complains.
    const complaints = all.slice(-SEARCHED_LINES).filter(({ complains }) => complains);
    const reason =
      complaints.find(({ stated }) => !stated) ?? complaints[0] ?? all.findLast(({ stated }) => !stated);
    if (!reason) return;
    reason.line.level = 'error';
    // A line that does not complain may be no more than the last one, and the title claims only that.
    const title = reason.complains ? reason.message : `${crash.title}, after “${reason.message}”`;
    crash.offerTitle(reason.line, { kind: 'error', title, clarity: Clarity.guess });
    // Earlier lines belong to it only if they were written in the same instant, as one message's lines are.
    const instant = instantOf(reason.line);
    first = all.findIndex(
      (other) => other === reason || (!other.hasPrefix && instantOf(other.line) === instant),
    );
  }
  if (first >= 0)
    crash.addContinuations(all.slice(first).flatMap(({ line, stated }) => (stated ? [] : line)));
}

function candidatesOf(lines: LogLine[], crash: GrowingEvent): Candidate[] {
  return lines
    .map((line) => ({ line, ...readAppLine(line.text), complains: COMPLAINT.test(line.text) }))
    .filter(
      ({ line, role, message }) =>
        role === 'plain' && message !== '' && crash.lastAt - timeOf(line) <= EXIT_MS,
    );
}

/** Heroku's stamp, to the hundredth of a second. */
const instantOf = ({ timestamp }: LogLine): string => timestamp.slice(0, '2026-03-14T03:07:01.13'.length);
