import type { Release } from '@heroku-management/contract';
import { useOpenApp } from '../apps/OpenApp';
import { wasMade } from '../changes/changesSlice';
import { useChange, type ChangeControl } from '../changes/useChange';

/** Says why a release cannot be rolled back to, or nothing when it can. */
export function whyNoRollback({ status, current, eligibleForRollback }: Release): string | undefined {
  if (current) return 'It is running now';
  if (status === 'pending') return 'It has not been released yet';
  if (status === 'failed') return 'It failed, so it never ran';
  return status === 'succeeded' && eligibleForRollback ? undefined : 'Heroku does not allow it';
}

/** `releases` are the app's newest, newest first. `rollBackTo` says whether the rollback was made. */
export function useRollback(
  releases: Release[],
): Omit<ChangeControl, 'make'> & { rollBackTo(target: Release): Promise<boolean> } {
  const app = useOpenApp();
  const { make, ...control } = useChange('rollback');

  async function rollBackTo({ id: releaseId, version, description }: Release): Promise<boolean> {
    const change = await make(
      { kind: 'rollback', version, newestVersion: releases[0]?.version ?? version },
      (client, id) => client.rollback({ app: id, body: { releaseId } }),
      {
        title: `Roll ${app.name} back to v${version}?`,
        message: `This makes a new release from v${version} (${description}) and restarts the dynos.`,
        warning: 'Config vars go back too. Database migrations do not.',
        confirmLabel: `Roll back to v${version}`,
      },
    );
    return change !== undefined && wasMade(change);
  }

  return { ...control, rollBackTo };
}
