import { entryFor } from '../../store/cache';
import { useAppSelector } from '../../store/hooks';
import { usePolling } from '../requests/usePolling';
import { followRelease, isPending } from './releaseThunks';

/** Follows the app's pending release, if it has one, until it is current or failed. */
export function usePendingRelease(appName: string): void {
  const pending = useAppSelector((state) => entryFor(state.releases, appName)?.releases.find(isPending));
  usePolling(
    `follow:${appName}`,
    async (dispatch) => pending && dispatch(followRelease(appName, pending)),
    pending !== undefined,
  );
}
