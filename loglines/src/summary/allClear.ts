import { isOneOff, processType } from '../entries.ts';
import {
  countOf,
  meanPause,
  rankFindings,
  shortName,
  type Finding,
  type FindingContext,
} from './findings.ts';
import { MINUTE, SECOND } from '../numbers.ts';
import { stateKey, TALLY_MS, type Mark, type Minute } from './Tallies.ts';
import { countRequests } from './traffic.ts';

/** The main failure has stopped, or if there is no `finding`, nothing has failed since the user's action. */
export interface AllClear {
  finding: Finding | undefined;
  quietMs: number;
  /** The user's action, if the failure stopped soon after it and no line since then is missing. */
  since: Mark | undefined;
}

interface AllClearContext extends FindingContext {
  minutes: readonly Minute[];
  states: ReadonlyMap<string, { at: number; state: string }>;
  /** When each dyno last wrote a line of its own. */
  lastOutput: ReadonlyMap<string, number>;
}

/** A request can run for 30 seconds before the router reports it, so a shorter calm proves nothing. */
const SHORTEST_QUIET_MS = 30 * SECOND;
/** The calm must be this many times as long as the failure's usual pause, in time and in requests. */
const USUAL_PAUSES = 3;
const STOPPED_SOON_MS = 2 * MINUTE;
/** Many apps always fail a few requests. More than this share is still an incident, whatever its cause. */
const MOST_FAILING_SHARE = 0.02;

export function allClearOf(findings: readonly Finding[], context: AllClearContext): AllClear | undefined {
  const { now, marks, gaps, minutes } = context;
  const action = marks.findLast(({ kind, at }) => kind === 'action' && now - at <= TALLY_MS);
  const errors = findings.filter(({ severity }) => severity === 'error');
  const candidates = errors.filter(({ lastAt, crashed }) => (action && crashed) || now - lastAt <= TALLY_MS);
  const [finding] = action
    ? rankFindings(candidates, action.at)
    : [...candidates].sort((a, b) => b.count - a.count);
  if (!finding && !action) return undefined;

  const unbrokenFrom = Math.max(context.from, ...gaps.map(({ to }) => to));
  const quietFrom = Math.max(unbrokenFrom, finding?.lastAt ?? 0, action?.at ?? 0);
  const name = finding && shortName(finding);
  // Good news about one failure would mislead while a dyno is down, or while another failure has taken its place.
  const isReplaced = errors.some(
    (other) =>
      other.isStillDown ||
      (other !== finding &&
        other.lastAt > quietFrom &&
        (other.crashed || other.firstAt >= (action?.at ?? quietFrom) || shortName(other) === name)),
  );
  const run = finding?.tallies.filter(({ from }) => from >= finding.firstAt);
  // Heroku's pauses between restarts of a crashed dyno say nothing about the app.
  const usualPauseMs = run && !finding?.crashed ? meanPause(run) : 0;
  const quietMs = now - quietFrom;
  if (isReplaced || quietMs < Math.max(SHORTEST_QUIET_MS, USUAL_PAUSES * usualPauseMs)) return undefined;

  const calm = { from: quietFrom + 1, to: Infinity };
  // "No 5xx" is false after a single failed request.
  const allowedShare = finding?.kind === 'request' ? 0 : MOST_FAILING_SHARE;
  const isFailing =
    countRequests(minutes, 'failed', calm) > allowedShare * countRequests(minutes, 'requests', calm);
  if (isFailing || mayHaveCrashedDyno(context, quietFrom)) return undefined;

  // Silence is no proof: the process that failed must have done work since.
  const types = finding?.dynos.map(processType) ?? [];
  if (types.length === 0 || types.includes('web')) {
    const during =
      finding && countRequests(minutes, 'requests', { from: finding.firstAt, to: finding.lastAt });
    const needed = run && during && !finding.crashed ? (USUAL_PAUSES * during) / countOf(run) : 1;
    if (countRequests(minutes, 'served', calm) < needed) return undefined;
  } else {
    const hasWorked = [...context.lastOutput].some(
      ([dyno, at]) => at > quietFrom && !isOneOff(dyno) && types.includes(processType(dyno)),
    );
    if (!hasWorked) return undefined;
  }

  const isCredited = action && unbrokenFrom <= action.at && quietFrom - action.at <= STOPPED_SOON_MS;
  return { finding, quietMs, since: isCredited ? action : undefined };
}

/** A gap can hide a crashed dyno coming up, so only a newer line of its own shows that it did. */
function mayHaveCrashedDyno({ states, lastOutput }: AllClearContext, quietFrom: number): boolean {
  const working = [...lastOutput].flatMap(([dyno, at]) => (at > quietFrom ? stateKey(dyno) : []));
  return [...states].some(
    ([dyno, { state }]) => state === 'crashed' && !isOneOff(dyno) && !working.includes(dyno),
  );
}
