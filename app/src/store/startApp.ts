import { watchConnectivity } from '../features/connectivity/watchConnectivity';
import { restoreSession } from '../features/session/restoreSession';
import { restoring } from '../features/session/sessionSlice';
import { watchSession } from '../features/session/watchSession';
import { watchCrashReporting } from '../features/settings/watchCrashReporting';
import { linkOpened } from '../navigation/placeSlice';
import type { PlatformApi } from '../services/api/PlatformApi';
import { onLinkOpened, readLaunchPath } from '../services/links';
import { toastFailure } from '../services/toast';
import type { AppStore } from './createStore';
import { restorePreferences, saveChanges } from './persistence';

/** Restores what the device remembers, and starts all that runs as long as the app. Returns the way to stop it. */
export function startApp(store: AppStore, api: PlatformApi): () => void {
  // Android can make the activity anew while this store lives on. That start may bring a link, as the first can.
  store.dispatch(restoring());
  const stops = [
    saveChanges(store, () => toastFailure('This device could not save that setting.')),
    watchConnectivity(store, api),
    watchCrashReporting(store, api),
    onLinkOpened((path) => store.dispatch(linkOpened(path))),
    watchSession(store, api),
  ];
  void restore(store);
  return () => stops.forEach((stop) => stop());
}

async function restore({ dispatch }: AppStore): Promise<void> {
  const [launchPath] = await Promise.all([readLaunchPath(), dispatch(restorePreferences())]);
  if (launchPath) dispatch(linkOpened(launchPath));
  await dispatch(restoreSession(launchPath));
}
