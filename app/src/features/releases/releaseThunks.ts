import type { Release } from '@heroku-management/contract';
import { toastFailure, toastSuccess } from '../../services/toast';
import { entryFor } from '../../store/cache';
import type { AppThunk } from '../../store/hooks';
import { countedWrite, expectDynoChange, loadDetail, readLatest } from '../apps/appThunks';
import { runRequest } from '../requests/runRequest';
import type { Write } from '../requests/useWrite';
import { newestReleasesLoaded, olderReleasesLoaded, releaseMade } from './releasesSlice';

export const isPending = ({ status }: Release): boolean => status === 'pending';

export const canRollBackTo = ({ status, current, eligibleForRollback }: Release): boolean =>
  status === 'succeeded' && !current && eligibleForRollback;

export const loadNewestReleases =
  (appName: string): AppThunk =>
  async (dispatch) => {
    const page = await dispatch(readLatest((api) => api.listReleases(appName)));
    dispatch(newestReleasesLoaded({ appName, page, cachedAt: Date.now() }));
  };

export const loadOlderReleases =
  (appName: string, before: number): AppThunk =>
  async (dispatch, _, api) => {
    dispatch(olderReleasesLoaded({ appName, before, page: await api.listReleases(appName, before) }));
  };

/** Looks at a pending release again, and says so when it has gone live or failed. */
export const followRelease =
  (appName: string, { id }: Release): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(loadNewestReleases(appName));
    const release = entryFor(getState().releases, appName)?.releases.find((candidate) => candidate.id === id);
    if (!release || isPending(release)) return;
    if (release.status !== 'succeeded') {
      return toastFailure(
        `v${release.version} of ${appName} ${release.status}. The release before it is still running.`,
      );
    }
    toastSuccess(`v${release.version} of ${appName} is released`);
    dispatch(expectDynoChange(appName));
    await dispatch(runRequest(`detail:${appName}`, loadDetail(appName)));
  };

export const rollBack = (appName: string, target: Release): Write => ({
  reread: loadNewestReleases(appName),
  async send(dispatch) {
    const release = await dispatch(countedWrite((api) => api.rollback(target.appId, target.id)));
    dispatch(releaseMade({ appName, release }));
    if (isPending(release))
      return `Rolling ${appName} back to v${target.version}: v${release.version} is pending`;
    dispatch(expectDynoChange(appName));
    // Someone may have released meanwhile, and that release belongs in the list too.
    void dispatch(runRequest(`releases:${appName}`, loadNewestReleases(appName)));
    return `Rolled ${appName} back to v${target.version}, as v${release.version}`;
  },
});
