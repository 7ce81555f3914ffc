import { isOneOff, processType, type EventKind, type LogEvent } from '../entries.ts';
import { MINUTE, SECOND } from '../numbers.ts';
import { increase, TALLY_MS, type EventTally, type Mark, type Period } from './Tallies.ts';

/** One kind of failure, with how often, when and where it happened. */
export interface Finding {
  /** This hash holds no log text, so it may appear in a URL. */
  key: string;
  kind: EventKind;
  title: string;
  code: string | undefined;
  /** A warning is a code that is no failure of the app, such as H27 or H80. */
  severity: 'error' | 'warning';
  /** How many times it happened in its latest run. */
  count: number;
  /** The start of its latest run. A calm of 30 minutes ends a run, unless the finding is a crash. */
  firstAt: number;
  lastAt: number;
  /** If false, the lines do not reach back far enough to show that it began at `firstAt`. */
  wasSeenToBegin: boolean;
  /** The release, or else the restart or action, that came shortly before it began. */
  after: Mark | undefined;
  /** The most affected dyno is first. */
  dynos: string[];
  /** A dyno exited because of it. */
  crashed: boolean;
  /** A dyno that it crashed has not come up since. */
  isStillDown: boolean;
  /** It happened in the last 30 minutes, or a dyno is still down. */
  isRecent: boolean;
  /** Its counts for each minute, oldest first. */
  tallies: EventTally[];
  /** Its newest few events, which outlive the list's lines. */
  samples: LogEvent[];
}

export interface FindingContext {
  now: number;
  /** The time of the oldest tallied line. */
  from: number;
  gaps: readonly Period[];
  /** The oldest mark is first. */
  marks: readonly Mark[];
  /** When this dyno crashed, if it has not come up since. */
  crashedAt(dyno: string): number | undefined;
}

const SHORTEST_CALM_MS = 10 * SECOND;
const LONGEST_AFTER_RELEASE_MS = 60 * MINUTE;
const LONGEST_AFTER_RESTART_MS = 5 * MINUTE;
const EXIT_AFTER_EVENT_MS = 2 * MINUTE;

export function findingOf(samples: LogEvent[], tallies: EventTally[], context: FindingContext): Finding {
  const { key, kind, title, cause } = samples.at(-1)!;
  const severity = samples.some((event) => event.severity === 'error') ? 'error' : 'warning';
  const crashed = tallies.some(({ crashes }) => crashes > 0);
  const runStart = tallies.findLastIndex(
    ({ from }, index) => index === 0 || (!crashed && from - tallies[index - 1]!.to > TALLY_MS),
  );
  const run = tallies.slice(runStart);
  const [firstAt, lastAt] = [run[0]!.from, run.at(-1)!.to];

  const byDyno = new Map<string, number>();
  for (const tally of run) tally.dynos.forEach((count, dyno) => increase(byDyno, dyno, count));
  const dynos = [...byDyno].sort((a, b) => b[1] - a[1]).map(([dyno]) => dyno);
  const lastCrash = tallies.findLast(({ crashes }) => crashes > 0)?.to ?? -Infinity;
  const isStillDown = dynos.some(
    (dyno) => (context.crashedAt(dyno) ?? Infinity) - lastCrash < EXIT_AFTER_EVENT_MS,
  );

  // It was seen to begin if a mark came first, or if a calm did that was longer than its usual pauses.
  const unbrokenFrom = Math.max(
    context.from,
    ...context.gaps.flatMap(({ from, to }) => (from < firstAt ? to : [])),
  );
  const after = markBefore(firstAt, context.marks);
  const calmMs = firstAt - unbrokenFrom;
  // A burst shortens the mean pause of a failure that used to be rare, so its first pause counts too.
  const firstPauseMs = run[1] ? run[1].from - run[0]!.to : 0;
  const wasSeenToBegin =
    (after !== undefined && after.at >= unbrokenFrom) ||
    calmMs > Math.max(SHORTEST_CALM_MS, 2 * meanPause(run), 2 * firstPauseMs);

  return {
    ...{ key, kind, title, code: cause.code, severity },
    ...{
      count: countOf(run),
      firstAt,
      lastAt,
      wasSeenToBegin,
      after: wasSeenToBegin ? after : undefined,
    },
    ...{ dynos, crashed, isStillDown, isRecent: isStillDown || context.now - lastAt <= TALLY_MS },
    ...{ tallies, samples },
  };
}

/** Such as "H12" or "KeyError". Several findings can share it. */
export function shortName({ kind, code, title, crashed }: Finding): string {
  if (code) return code;
  if (kind === 'exception') return title.split(': ')[0]!;
  if (crashed) return 'crash';
  return kind === 'request' ? '5xx' : `“${title.length > 40 ? `${title.slice(0, 40).trimEnd()}…` : title}”`;
}

export const countOf = (tallies: readonly EventTally[]): number =>
  tallies.reduce((sum, { count }) => sum + count, 0);

export const meanPause = (run: readonly EventTally[]): number =>
  (run.at(-1)!.to - run[0]!.from) / Math.max(1, countOf(run) - 1);

function markBefore(began: number, marks: readonly Mark[]): Mark | undefined {
  // Lines are timed to the second, and an action to the millisecond.
  const within = (ms: number): Mark[] => marks.filter(({ at }) => at < began + SECOND && began - at <= ms);
  return (
    within(LONGEST_AFTER_RELEASE_MS).findLast(({ kind }) => kind === 'release') ??
    within(LONGEST_AFTER_RESTART_MS).at(-1)
  );
}

/** A failure this old weighs half as much as one that is happening now. */
const HALF_LIFE_MS = 3 * MINUTE;
const CRASH_WEIGHT = 20;

/**
 * Puts the likeliest cause first, as things stood at the given time. A finding weighs as much as its own recent
 * failures and those that it explains, so one exception at boot comes before the 600 H10s that follow from it.
 */
export function rankFindings(findings: readonly Finding[], at: number): Finding[] {
  const ownWeights = findings.map(({ tallies, dynos, samples }) => {
    // Of two findings that came together, the one that says more is the likelier cause.
    const clarityWeight = Math.min(samples.at(-1)!.clarity + 1, 6) / 6;
    const crashWeight = dynos.every(isOneOff) ? 0 : CRASH_WEIGHT;
    return (
      clarityWeight *
      tallies.reduce(
        (sum, { from, to, count, crashes }) =>
          from > at
            ? sum
            : sum + (count + crashes * crashWeight) * 0.5 ** (Math.max(0, at - to) / HALF_LIFE_MS),
        0,
      )
    );
  });
  const symptoms = findings.flatMap((finding, index) =>
    finding.kind === 'code' || finding.kind === 'request' ? { finding, weight: ownWeights[index]! } : [],
  );
  const ranked = findings.map((finding, index) => ({
    finding,
    weight: symptoms.reduce(
      (sum, symptom) => (explains(finding, symptom.finding) ? sum + symptom.weight : sum),
      ownWeights[index]!,
    ),
    tier:
      Number(finding.isStillDown) + 2 * Number(finding.severity === 'error') + 4 * Number(finding.isRecent),
  }));
  return ranked
    .sort((a, b) => b.tier - a.tier || b.weight - a.weight || a.finding.firstAt - b.finding.firstAt)
    .map(({ finding }) => finding);
}

const NO_DYNO_CODES = ['H10', 'H13', 'H18', 'H19', 'H20', 'H21'];
const SLOW_DYNO_CODES = ['H11', 'H12', 'H13', 'H19'];
const STARVED = /time.?out|timed out|connection|pool|memory|deadlock/i;
const NEAR_MS = 2 * MINUTE;

function explains(cause: Finding, symptom: Finding): boolean {
  if (cause === symptom || cause.kind === 'request' || cause.code?.startsWith('H')) return false;
  if (symptom.code === 'R10') return cause.crashed && cause.kind !== 'code';
  const isOnWeb = cause.dynos.length === 0 || cause.dynos.some((dyno) => processType(dyno) === 'web');
  const overlaps = cause.isStillDown || cause.lastAt >= symptom.lastAt - NEAR_MS;
  if (!isOnWeb || !overlaps) return false;
  if (cause.crashed && NO_DYNO_CODES.includes(symptom.code ?? '')) return true;
  if (SLOW_DYNO_CODES.includes(symptom.code ?? '')) return STARVED.test(cause.title);
  // An exception and the router's 500 are normally one event. They stay apart only if their lines were far apart.
  return symptom.kind === 'request' && cause.kind !== 'code' && 2 * cause.count >= symptom.count;
}
