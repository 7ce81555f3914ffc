import type { AllClear } from './allClear.ts';
import { shortName, type Finding } from './findings.ts';
import type { Summary } from './LogAnalysis.ts';
import { describeDuration, describeMinute, describeShare, describeTime } from '../numbers.ts';

/** Such as "web.1 and web.2", or "web.2 and 3 more". It is empty if the finding is on no dyno. */
export function describeDynos({ dynos }: Finding): string {
  return dynos.length > 2 ? `${dynos[0]} and ${dynos.length - 1} more` : dynos.join(' and ');
}

/** Such as "began 8 s after v4", or "since before 15:21" if the log does not show it begin. */
export function describeOnset({ firstAt, wasSeenToBegin, after, count }: Finding, now: number): string {
  if (after) return `${count > 1 ? 'began ' : ''}${describeDuration(firstAt - after.at)} after ${after.name}`;
  if (count === 1) return `at ${describeTime(firstAt, now)}`;
  return wasSeenToBegin
    ? `began at ${describeTime(firstAt, now)}`
    : `since before ${describeMinute(firstAt, now)}`;
}

/** Such as "22% of requests failing, H12 on web.2". It is absent if no request failed in the last minute. */
export function describeImpact({ traffic, findings, now }: Summary): string | undefined {
  if (!traffic?.recentShare) return undefined;
  const share = `${describeShare(traffic.recentShare)} of requests failing`;
  const coded = findings.find(
    ({ code, severity, lastAt }) => code?.startsWith('H') && severity === 'error' && now - lastAt <= 60_000,
  );
  if (!coded) return share;
  return coded.dynos.length > 0
    ? `${share}, ${coded.code} on ${describeDynos(coded)}`
    : `${share}, ${coded.code}`;
}

/** Such as "No H12 for 2 min since you restarted web.2". */
export function describeAllClear({ finding, quietMs, since }: AllClear): string {
  const quiet = `No ${finding ? shortName(finding) : 'errors'} for ${describeDuration(quietMs)}`;
  return since ? `${quiet} since ${since.name}` : quiet;
}
