import { watchConnectivity } from './watchConnectivity';
import { restoreSession } from './restoreSession';
import { restoring } from './sessionSlice';
import { watchSession } from './watchSession';
import { watchCrashReporting } from './watchCrashReporting';
import { linkOpened } from '../navigation/placeSlice';
import type { Backends } from '../services/api/PlatformApi';
import { onLinkOpened, readLaunchPath } from '../services/links';
import { toastFailure } from '../services/toast';
import type { DeviceStore } from './store';
import { Preferences, preferencesRestored } from './preferencesSlice';
import { storedValue } from '../services/storedValue';

const storedPreferences = storedValue('preferences', 1, Preferences);

/** Restores what the device remembers, and starts all that runs as long as the app. Returns the way to stop it. */
export function startApp(store: DeviceStore, backends: Backends): () => void {
  // Android can make the activity anew while this store lives on. That start may bring a link, as the first can.
  store.dispatch(restoring());
  const stops = [
    savePreferences(store),
    watchConnectivity(store, backends),
    watchCrashReporting(store, backends),
    onLinkOpened((path) => store.dispatch(linkOpened(path))),
    watchSession(store, backends),
  ];
  void restore(store);
  return () => stops.forEach((stop) => stop());
}

async function restore({ dispatch }: DeviceStore): Promise<void> {
  const [launchPath, preferences] = await Promise.all([readLaunchPath(), storedPreferences.read()]);
  if (preferences) dispatch(preferencesRestored(preferences));
  if (launchPath) dispatch(linkOpened(launchPath));
  await dispatch(restoreSession(launchPath));
}

/** Returns the way to stop saving. */
function savePreferences({ getState, subscribe }: DeviceStore): () => void {
  let saved = getState().preferences;
  return subscribe(() => {
    const { preferences, session } = getState();
    if (preferences !== saved && session.status !== 'restoring') {
      storedPreferences
        .write(preferences)
        .catch(() => toastFailure('This device could not save that setting.'));
    }
    saved = preferences;
  });
}
