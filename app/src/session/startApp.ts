import { watchLock } from '../features/lock/lockThunks';
import { linkOpened } from '../navigation/placeSlice';
import type { Backends } from '../services/api/PlatformApi';
import { sendCrashesTo } from '../services/crashReports';
import { onLinkOpened, readLaunchPath } from '../services/links';
import { storedValue } from '../services/storedValue';
import { toastFailure } from '../services/toast';
import { Preferences, preferencesRestored } from './preferencesSlice';
import { restoreSession } from './restoreSession';
import { restoring } from './sessionSlice';
import type { DeviceStore } from './store';
import { watchConnectivity } from './watchConnectivity';
import { watchSession } from './watchSession';

const storedPreferences = storedValue('preferences', 1, Preferences);

/** Restores what the device remembers, and starts the watchers. It returns a function that stops them, as each does. */
export function startApp(store: DeviceStore, backends: Backends): () => void {
  // Android can make the activity anew while this store lives on. That start may bring a link, as the first can.
  store.dispatch(restoring());
  const stops = [
    watchPreferences(store),
    watchConnectivity(store, backends),
    watchCrashReporting(store, backends),
    onLinkOpened((path) => store.dispatch(linkOpened(path))),
    watchSession(store, backends),
    watchLock(store),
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

/** Saves the preferences whenever they change. */
function watchPreferences({ getState, subscribe }: DeviceStore): () => void {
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

/** Turns crash reports on and off. The backend names the DSN, so that one setting serves every device. */
function watchCrashReporting({ getState, subscribe }: DeviceStore, backends: Backends): () => void {
  let askedUrl: string | undefined;

  async function follow(): Promise<void> {
    const { session, preferences, connectivity } = getState();
    const isAllowed = session.status === 'signedIn' && preferences.analyticsEnabled;
    const backendUrl = isAllowed && connectivity.reach === 'online' ? session.backendUrl : undefined;
    if (backendUrl === askedUrl) return;
    askedUrl = backendUrl;
    const dsn = backendUrl && (await backends.connect({ backendUrl }).health()).sentryDsn;
    if (backendUrl === askedUrl) await sendCrashesTo(dsn);
  }

  // The app works as well without a reporter, and the next change of connection tries again.
  return subscribe(() => void follow().catch(() => {}));
}
