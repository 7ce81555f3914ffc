import { marksGap, type LogEntry, type LogLine } from '../lines/entry';

/** A release, with its label, or a restart. */
export interface Mark {
  at: number;
  release?: string;
}

export interface CodeSummary {
  code: string;
  count: number;
  /** The most affected first. */
  dynos: string[];
  began: number | undefined;
  /** The lines do not reach back far enough to show it begin. */
  mayBeOlder: boolean;
  /** The release, or else the restart, that came shortly before. */
  after: Mark | undefined;
}

export interface Bucket {
  requests: number;
  failed: number;
}

export interface Summary {
  lines: number;
  span: { from: number; to: number } | undefined;
  hasGap: boolean;
  codes: CodeSummary[];
  /** Errors with no Heroku code, such as exceptions and 500s. */
  otherErrors: number;
  requests: number;
  failed: number;
  p95Ms: number | undefined;
  /** Equal slices of the span, a whole number of seconds each. */
  buckets: Bucket[];
  bucketMs: number;
  marks: Mark[];
}

const MOST_BUCKETS = 40;
const SAME_RESTART_MS = 15_000;
const SHORTEST_CALM_MS = 10_000;
const LONGEST_LINK_MS = 60 * 60_000;

/** `knownRelease` is the app's current release, whose line may be older than the buffer. */
export function summarise(entries: readonly LogEntry[], knownRelease?: Mark): Summary {
  const lines = entries.filter((entry) => entry.kind === 'line');
  const times = lines.flatMap(({ at }) => at ?? []);
  const span = times.length > 0 ? { from: Math.min(...times), to: Math.max(...times) } : undefined;
  const marks = marksOf(lines);
  const requests = lines.flatMap(({ request, at }) => (request ? { ...request, at } : []));
  const serviceTimes = requests.flatMap(({ serviceMs }) => serviceMs ?? []).sort((a, b) => a - b);

  const seconds = span ? (span.to - span.from) / 1000 + 1 : 0;
  const bucketMs = Math.max(1, Math.ceil(seconds / MOST_BUCKETS)) * 1000;
  const length = Math.ceil((seconds * 1000) / bucketMs);
  const buckets = Array.from({ length }, () => ({ requests: 0, failed: 0 }));
  for (const { at, status } of requests) {
    const bucket = span && at !== undefined && buckets[Math.floor((at - span.from) / bucketMs)];
    if (!bucket) continue;
    bucket.requests++;
    if (status >= 500) bucket.failed++;
  }

  const isNews = knownRelease && !marks.some(({ release }) => release === knownRelease.release);
  return {
    lines: lines.length,
    span,
    hasGap: entries.some(marksGap),
    codes: codesOf(entries, isNews ? [...marks, knownRelease].sort(byTime) : marks, span?.from),
    otherErrors: lines.filter(({ level, code }) => level === 'error' && !code).length,
    requests: requests.length,
    failed: requests.filter(({ status }) => status >= 500).length,
    p95Ms: serviceTimes[Math.ceil(serviceTimes.length * 0.95) - 1],
    buckets,
    bucketMs,
    marks,
  };
}

const byTime = (a: Mark, b: Mark): number => a.at - b.at;

function marksOf(lines: LogLine[]): Mark[] {
  const found = lines.flatMap(({ at, source, text }): Mark[] => {
    if (source !== 'platform' || at === undefined) return [];
    const release = /^Release (v\d+) created/.exec(text)?.[1];
    if (release) return [{ at, release }];
    return /^(Restarting|Cycling)$/.test(text) ? [{ at }] : [];
  });
  // Each dyno reports a restart for itself, and a release brings one with it.
  const marks: Mark[] = [];
  for (const mark of found.sort(byTime)) {
    if (mark.release || mark.at - (marks.at(-1)?.at ?? -Infinity) > SAME_RESTART_MS) marks.push(mark);
  }
  return marks;
}

/** The time from which no line is missing, up to this one. */
function unbrokenSince(entries: readonly LogEntry[], line: LogLine): number {
  const earlier = entries.slice(0, entries.indexOf(line));
  const unbroken = [...earlier.slice(earlier.findLastIndex(marksGap) + 1), line];
  return Math.min(...unbroken.flatMap((entry) => (entry.kind === 'line' && entry.at) || []));
}

/** A code was seen to begin if a mark came first, or a calm longer than any between its own lines. */
function wasSeenToBegin(times: number[], since: number, after: Mark | undefined): boolean {
  const pauses = times.slice(1).map((at, index) => at - times[index]!);
  return (
    (after !== undefined && after.at >= since) || times[0]! - since > Math.max(SHORTEST_CALM_MS, ...pauses)
  );
}

function codesOf(entries: readonly LogEntry[], marks: Mark[], from = 0): CodeSummary[] {
  const byCode = new Map<string, LogLine[]>();
  for (const line of entries) {
    if (line.kind === 'line' && line.code)
      (byCode.get(line.code) ?? byCode.set(line.code, []).get(line.code)!).push(line);
  }
  return [...byCode]
    .map(([code, coded]) => {
      const times = coded.flatMap(({ at }) => at ?? []).sort((a, b) => a - b);
      const began = times[0];
      const before = marks.filter(({ at }) => began && at <= began && began - at <= LONGEST_LINK_MS);
      const after = before.findLast(({ release }) => release) ?? before.findLast(({ at }) => at >= from);
      const mayBeOlder = !wasSeenToBegin(times, unbrokenSince(entries, coded[0]!), after);
      return { code, count: coded.length, dynos: dynosOf(coded), began, mayBeOlder, after };
    })
    .sort((a, b) => b.count - a.count);
}

function dynosOf(lines: LogLine[]): string[] {
  const counts = new Map<string, number>();
  for (const { source, request, process, code } of lines) {
    const dyno = source === 'router' ? request?.dyno : code?.startsWith('R') ? process : undefined;
    if (dyno) counts.set(dyno, (counts.get(dyno) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([dyno]) => dyno);
}
