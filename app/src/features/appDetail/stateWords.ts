// The words for an app's state, which App Detail shows and a hand-over repeats.
import type { AppDetail } from '@heroku-management/contract';
import { describeAllClear, describeMinute, describeShare, MINUTE, SECOND } from '@heroku-management/loglines';
import { dynoStatesOf, healthOf, type Health } from '../apps/health';
import type { LiveSummary } from '../logs/summary/useLogSummary';

/** What an action was meant to end can still be logged for this long after it. */
const SETTLING_MS = 30 * SECOND;
const WATCHED_MS = 10 * MINUTE;

/** Dynos that are up prove nothing about requests, so only live traffic lets the headline say more. */
export function headlineOf(detail: AppDetail, summary: LiveSummary): Pick<Health, 'label' | 'tone'> {
  const health = healthOf(dynoStatesOf(detail));
  const share = summary.traffic?.recentShare;
  if (health.tone !== 'healthy' || !summary.isLive || share === undefined || detail.maintenance)
    return health;
  if (share === 0) return { label: 'Serving requests', tone: summary.leading ? 'caution' : 'healthy' };
  // The last minute's failures may all be from before the dynos last started.
  const startedAt = Math.max(...health.worst.map(({ updatedAt }) => Date.parse(updatedAt)));
  const lastFailedAt = Math.max(...summary.findings.map(({ lastAt }) => lastAt));
  if (lastFailedAt <= startedAt + SECOND) return health;
  return { label: `${describeShare(share)} of requests failing`, tone: share < 0.1 ? 'caution' : 'danger' };
}

/** Whether the errors have stopped, or what has happened since the user's last action. */
export function describeProgress({ allClear, leading, marks, now, isLive }: LiveSummary): string | undefined {
  if (allClear) return `${describeAllClear(allClear)}.`;
  const action = marks.findLast(({ kind, at }) => kind === 'action' && now - at < WATCHED_MS);
  if (!action || !leading || !isLive) return undefined;
  const goesOn = leading.lastAt > action.at + (leading.isStillDown ? 0 : SETTLING_MS);
  return goesOn ? `Still happening since ${action.name}.` : `Watching since ${action.name}.`;
}

/** What the logs show where they have no finding. */
export function describeLogs(
  { isLive, awaitsEarlier, period, hasGap, traffic, now }: LiveSummary,
  hasEnded: boolean,
): string {
  if (!isLive || awaitsEarlier)
    return hasEnded ? 'The logs cannot be read, so errors would not show here.' : 'Reading the logs.';
  if (!period) return 'No log lines have arrived yet.';
  const since = describeMinute(Math.max(period.from, now - 30 * MINUTE), now);
  const requests = traffic ? '' : ', and no requests';
  return `No errors in the logs since ${since}${requests}.${hasGap ? ' Some lines are missing.' : ''}`;
}
