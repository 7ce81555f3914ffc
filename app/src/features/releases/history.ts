// What an app's releases say about rolling back. Every list here is newest first.
import type { Release } from '@heroku-management/contract';

/** Says why a release cannot be rolled back to, or nothing when it can. */
export function whyNoRollback({ status, current, eligibleForRollback }: Release): string | undefined {
  if (current) return 'it is running now';
  if (status === 'pending') return 'it has not been released yet';
  if (status === 'failed') return 'it failed, so it never ran';
  return status === 'succeeded' && eligibleForRollback ? undefined : 'Heroku does not allow it';
}

/** The releases that ran after this version, and that a rollback to it would undo. */
export const releasesAfter = (version: number, releases: Release[]): Release[] =>
  releases.filter((release) => release.version > version && release.status !== 'failed');

/** The versions that someone rolled back from, each with the version that they went back to. */
export function rolledBackVersions(releases: Release[]): Map<number, number> {
  const succeeded = releases.filter(({ status }) => status === 'succeeded');
  return new Map(
    succeeded.flatMap(({ description }, index) => {
      const target = /^Rollback to v(\d+)/i.exec(description)?.[1];
      const left = succeeded[index + 1];
      return target && left ? [[left.version, Number(target)] as const] : [];
    }),
  );
}
