import type { AppDetail, Release } from '@heroku-management/contract';
import { MINUTE, SECOND, type Finding, type Summary } from '@heroku-management/loglines';
import { dynoStatesOf, healthOf, isOneOff, isStarting } from '../apps/health';
import { missingConfigVar } from '../config/configEdits';
import { rolledBackVersions, whyNoRollback } from '../releases/history';

export type Suggestion = { label: string } & (
  | { kind: 'rollback'; release: Release }
  | { kind: 'restart'; dyno: string }
  | { kind: 'open'; screen: 'Config' | 'Scale' }
);

/** A few failed requests in a hundred are normal for many apps, and no reason to change production. */
const SERIOUS_SHARE = 0.1;
const STILL_HAPPENING_MS = 2 * MINUTE;
/** The router reports a request that a restart cut off up to this much later. */
const LATE_TIMEOUT_MS = 30 * SECOND;

/**
 * The release to go back to, if the failure began with the current one and that one brought new code. Undoing any
 * other kind of release could bring back a credential that has been replaced.
 */
function releaseBefore(finding: Finding, { currentRelease, recentReleases }: AppDetail): Release | undefined {
  if (!currentRelease || finding.after?.name !== `v${currentRelease.version}`) return undefined;
  if (!/^(Deploy|Promote)/i.test(currentRelease.description)) return undefined;
  const abandoned = rolledBackVersions(recentReleases);
  return recentReleases.find(
    (release) =>
      release.version < currentRelease.version && !whyNoRollback(release) && !abandoned.has(release.version),
  );
}

/** The one action that the evidence supports, if there is one. Nothing is suggested while a change is under way. */
export function suggestionFor(detail: AppDetail, { leading, traffic, now }: Summary): Suggestion | undefined {
  const dynos = detail.dynos.filter((dyno) => !isOneOff(dyno));
  if (!leading || dynos.some(isStarting) || detail.recentReleases[0]?.status === 'pending') return undefined;
  const isDown = leading.crashed && healthOf(dynoStatesOf(detail)).tone === 'danger';
  if (!isDown && now - leading.lastAt > STILL_HAPPENING_MS) return undefined;
  const isSerious = isDown || (!leading.crashed && (traffic?.recentShare ?? 0) >= SERIOUS_SHARE);

  const release = isSerious && releaseBefore(leading, detail);
  if (release) return { kind: 'rollback', release, label: `Roll back to v${release.version}` };
  if (isSerious && missingConfigVar(leading.title))
    return { kind: 'open', screen: 'Config', label: 'Set the config var' };
  if (leading.code === 'H14' && !dynos.some(({ type }) => type === 'web'))
    return { kind: 'open', screen: 'Scale', label: 'Scale web' };

  const dyno = dynos.find(({ name }) => name === leading.dynos[0]);
  if (!dyno || leading.lastAt < Date.parse(dyno.createdAt) + LATE_TIMEOUT_MS) return undefined;
  if (leading.code === 'R14' || leading.code === 'R15')
    return { kind: 'open', screen: 'Scale', label: `Resize ${dyno.type}` };
  const isOnlyOneAffected =
    leading.dynos.length === 1 && dynos.filter(({ type }) => type === dyno.type).length > 1;
  return leading.code === 'H12' && isOnlyOneAffected && leading.count >= 5
    ? { kind: 'restart', dyno: dyno.name, label: `Restart ${dyno.name}` }
    : undefined;
}
