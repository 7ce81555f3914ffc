import { placeAt, type Place } from '../../navigation/routes';
import type { Backends } from '../../services/api/PlatformApi';
import type { DeviceStore } from '../../session/store';
import { isBrowserReturn } from '../../session/browserThunks';
import { MAY_RELOAD, TAKE_OVER } from './messages';

/** A reload brings these screens back as they were. */
const RELOADABLE_SCREENS: (Place['name'] | undefined)[] = ['Apps', 'Settings', 'AppDetail', 'Releases'];

function holdsQuestionOrText(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement>('input:not([type=checkbox]), textarea');
  return document.querySelector('[role=dialog]') !== null || [...fields].some(({ value }) => value !== '');
}

/** Installs the service worker, and moves to a new build when no one is looking and nothing would be lost. */
export function watchForUpdates(store: DeviceStore, backends: Backends): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const cameWithTicket = isBrowserReturn(location.pathname + location.search);
  let registration: ServiceWorkerRegistration | undefined;
  let isControlled = serviceWorker.controller !== null;
  let isOutdated = false;
  let wasTouched = false;

  function mayReload(): boolean {
    const { session, place } = store.getState();
    if (session.status === 'restoring') return false;
    if (session.status === 'signedOut') return !wasTouched && !session.challenge && !cameWithTicket;
    return (
      (!wasTouched || document.visibilityState === 'hidden') &&
      RELOADABLE_SCREENS.includes(placeAt(place.path)?.name) &&
      !backends.isWriting() &&
      !holdsQuestionOrText()
    );
  }

  function updateIfSafe(): void {
    if (!mayReload()) return;
    if (isOutdated) location.reload();
    else registration?.waiting?.postMessage(TAKE_OVER);
  }

  for (const touch of ['pointerdown', 'keydown', 'input']) {
    document.addEventListener(touch, () => (wasTouched = true), { once: true, capture: true });
  }
  document.addEventListener('visibilitychange', () => {
    // An installed app is resumed far more often than it is loaded, and browsers check only on a load.
    if (document.visibilityState === 'visible') registration?.update().catch(() => {});
    updateIfSafe();
  });
  serviceWorker.onmessage = ({ data, ports }) => {
    if (data === MAY_RELOAD) ports[0]?.postMessage(mayReload());
  };
  serviceWorker.oncontrollerchange = () => {
    isOutdated = isControlled;
    isControlled = true;
    updateIfSafe();
  };

  async function register(): Promise<void> {
    const registered = (registration = await serviceWorker.register('/sw.js'));
    const follow = (): void => registered.installing?.addEventListener('statechange', updateIfSafe);
    registered.addEventListener('updatefound', follow);
    follow();
    updateIfSafe();
  }

  const stopWaiting = store.subscribe(() => {
    if (store.getState().session.status === 'restoring') return;
    stopWaiting();
    // Private windows refuse. The app then works as a plain page.
    register().catch(() => {});
  });
}
