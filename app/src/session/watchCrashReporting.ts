import type { Backends } from '../services/api/PlatformApi';
import { sendCrashesTo } from '../services/crashReports';
import type { DeviceState, DeviceStore } from './store';

/** The backend to ask for a DSN, while reports are allowed and it can be reached. */
function reportingBackend({ session, preferences, connectivity }: DeviceState): string | undefined {
  const allowed = session.status === 'signedIn' && preferences.analyticsEnabled;
  return allowed && connectivity.reach === 'online' ? session.backendUrl : undefined;
}

/** The backend names the DSN, so that one setting serves the web app and every phone. Returns the way to stop. */
export function watchCrashReporting(store: DeviceStore, backends: Backends): () => void {
  let backend: string | undefined;

  async function follow(): Promise<void> {
    const wanted = reportingBackend(store.getState());
    if (wanted === backend) return;
    backend = wanted;
    const dsn = wanted && (await backends.connect({ backendUrl: wanted }).health()).sentryDsn;
    if (wanted === backend) await sendCrashesTo(dsn);
  }

  // The app works as well without a reporter, and the next change of connection tries again.
  return store.subscribe(() => void follow().catch(() => {}));
}
