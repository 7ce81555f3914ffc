import { MINUTE, SECOND } from '../numbers.ts';
import { increase, TALLY_MS, type Minute, type PathTally, type Period } from './Tallies.ts';

export interface PathFigures {
  /** The method and the path, with `:id` in place of a record's id. */
  route: string;
  /** It is absent if a slow link left out requests, since their paths are unknown. */
  requests: number | undefined;
  failed: number;
  meanMs: number;
}

export interface Bucket {
  requests: number;
  failed: number;
}

/** What the router's lines say of the last 30 minutes. */
export interface Traffic extends Period {
  requests: number;
  failed: number;
  /** The share of requests that failed in the last minute. It is absent if there were none in that minute. */
  recentShare: number | undefined;
  /** It is absent if no request reached a dyno, or if a slow link left many out. */
  p95Ms: number | undefined;
  /** The three routes with the most failures, or else the slowest answers. */
  worstPaths: PathFigures[];
  /** Equal slices of the period, each a whole number of seconds. */
  buckets: Bucket[];
  bucketMs: number;
}

const MOST_BUCKETS = 40;
const BUCKET_SECONDS = [1, 2, 5, 10, 15, 20, 30, 60];

export function trafficOf(all: readonly Minute[], now: number): Traffic | undefined {
  const minutes = all.filter(({ to }) => to >= now - TALLY_MS);
  if (!minutes.some(({ traffic }) => traffic)) return undefined;
  const start = minutes.length < all.length ? Math.min(minutes[0]!.from, now - TALLY_MS) : minutes[0]!.from;
  const end = Math.max(now, minutes.at(-1)!.to);
  const bucketMs =
    SECOND * (BUCKET_SECONDS.find((seconds) => seconds * SECOND * MOST_BUCKETS > end - start) ?? 60);

  // Buckets start on the clock, so that the bars do not change shape as time passes.
  const from = start - (start % bucketMs);
  const buckets = Array.from({ length: Math.floor((end - from) / bucketMs) + 1 }, () => ({
    requests: 0,
    failed: 0,
  }));
  const total = { requests: 0, failed: 0 };
  for (const { start, traffic } of minutes) {
    traffic?.requests.forEach((requests, second) => {
      if (requests === 0) return;
      for (const sum of [total, buckets[Math.floor((start + second * SECOND - from) / bucketMs)]!]) {
        sum.requests += requests;
        sum.failed += traffic.failed[second]!;
      }
    });
  }

  const skipped = minutes.reduce((sum, { traffic }) => sum + (traffic?.skipped ?? 0), 0);
  const lastMinute = { from: end - MINUTE, to: end };
  const recent = countRequests(minutes, 'requests', lastMinute);
  return {
    ...total,
    from,
    to: end,
    recentShare: recent > 0 ? countRequests(minutes, 'failed', lastMinute) / recent : undefined,
    // A slow link keeps the lines of failed requests, which are no fair sample of the times.
    p95Ms: skipped > total.requests / 20 ? undefined : p95Of(minutes),
    worstPaths: worstPathsOf(minutes, skipped === 0),
    buckets,
    bucketMs,
  };
}

export function countRequests(
  minutes: readonly Minute[],
  which: 'requests' | 'failed' | 'served',
  { from, to }: Period,
): number {
  let sum = 0;
  for (const { start, traffic } of minutes) {
    if (start + MINUTE <= from || start > to) continue;
    traffic?.[which].forEach((count, second) => {
      const at = start + second * SECOND;
      if (at >= from && at <= to) sum += count;
    });
  }
  return sum;
}

function p95Of(minutes: readonly Minute[]): number | undefined {
  const counts = new Map<number, number>();
  for (const { traffic } of minutes)
    traffic?.serviceTimes.forEach((count, ms) => increase(counts, ms, count));
  let rank = Math.ceil(0.95 * [...counts.values()].reduce((sum, count) => sum + count, 0));
  return [...counts].sort(([a], [b]) => a - b).find(([, count]) => (rank -= count) <= 0)?.[0];
}

function worstPathsOf(minutes: readonly Minute[], hasEveryRequest: boolean): PathFigures[] {
  const sums = new Map<string, PathTally>();
  for (const { traffic } of minutes) {
    traffic?.paths.forEach(({ requests, failed, totalMs }, route) => {
      const sum = sums.get(route) ?? { requests: 0, failed: 0, totalMs: 0 };
      sums.set(route, sum);
      sum.requests += requests;
      sum.failed += failed;
      sum.totalMs += totalMs;
    });
  }
  return [...sums]
    .map(([route, { requests, failed, totalMs }]) => ({
      route,
      requests: hasEveryRequest ? requests : undefined,
      failed,
      meanMs: totalMs / requests,
    }))
    .sort((a, b) => b.failed - a.failed || b.meanMs - a.meanMs)
    .slice(0, 3);
}
