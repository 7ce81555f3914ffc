import { routes } from '@heroku-management/contract';
import NetInfo from '@react-native-community/netinfo';
import type { Backends } from '../services/api/PlatformApi';
import { isInForeground, onForegroundChange } from '../services/foreground';
import type { DeviceStore } from './store';
import { failureOf } from '../services/api/failure';
import { reachChanged, type Reach } from './connectivitySlice';

const RETRY_MS = 3000;

/**
 * Keeps `connectivity.reach` up to date. NetInfo and failed calls only start a probe of the backend, whose answer
 * decides, so a false "offline" never blocks an action. Returns a function that stops watching.
 */
export function watchConnectivity(store: DeviceStore, backends: Backends): () => void {
  let hasNetwork = true;
  let probing = false;
  /** The backend answered or was changed, or the system suspended the app, while the probe was under way. */
  let isProbeOutdated = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let watchedUrl = '';
  let stopNetInfo = (): void => {};

  function settle(reach: Reach): void {
    clearTimeout(retry);
    if (reach !== 'online' && watchedUrl) retry = setTimeout(probe, RETRY_MS);
    if (reach !== store.getState().connectivity.reach) store.dispatch(reachChanged(reach));
  }

  async function probe(): Promise<void> {
    if (probing || !watchedUrl || !isInForeground()) return;
    probing = true;
    isProbeOutdated = false;
    const failure = await backends
      .connect({ backendUrl: watchedUrl })
      .health()
      .then(() => undefined, failureOf);
    probing = false;
    if (!failure) return;
    if (isProbeOutdated) return probe();
    settle(hasNetwork ? 'backendDown' : 'offline');
  }

  function followBackendAddress(): void {
    const { backendUrl } = store.getState().session;
    if (backendUrl === watchedUrl) return;
    watchedUrl = backendUrl;
    isProbeOutdated = true;
    stopNetInfo();
    if (!backendUrl) return;
    // NetInfo would otherwise ask a third party whether the internet is there.
    NetInfo.configure({
      reachabilityUrl: backendUrl + routes.health.path,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
      reachabilityShouldRun: isInForeground,
      useNativeReachability: false,
    });
    stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      hasNetwork = isConnected !== false;
      const inDoubt =
        !hasNetwork || isInternetReachable === false || store.getState().connectivity.reach !== 'online';
      if (inDoubt) void probe();
    });
  }

  const stops = [
    store.subscribe(followBackendAddress),
    onForegroundChange(() => {
      isProbeOutdated = true;
      void probe();
    }),
    backends.onOutcome(({ connection, failure }) => {
      if (connection.backendUrl !== watchedUrl) return;
      isProbeOutdated ||= !failure;
      if (!failure) settle('online');
      else if (failure.kind === 'unreachable' || failure.kind === 'timeout') void probe();
    }),
  ];

  return () => {
    watchedUrl = '';
    clearTimeout(retry);
    [...stops, stopNetInfo].forEach((stop) => stop());
  };
}
