import { useEffect } from 'react';
import { lazyComponent } from '../components/lazyComponent';
import { useDeviceSelector } from '../session/store';
import { placeAt } from './routes';
import { screens } from './screens.web';

/** Sign-in needs none of this script. */
export const SignedInApp = lazyComponent(async () => (await import('./SignedInApp')).SignedInApp);

/** Loads what follows sign-in: at once when a link names a screen, and otherwise when the user begins to sign in. */
export function useSignedInAppLoadedAhead(): void {
  const path = useDeviceSelector(({ session, place }) => (session.status === 'signedIn' ? '/' : place.path));
  useEffect(() => {
    const name = placeAt(path)?.name ?? 'Apps';
    if (name === 'Apps') return;
    void SignedInApp.loadAhead();
    void screens[name].loadAhead();
  }, [path]);

  useEffect(() => {
    document.addEventListener('focusin', SignedInApp.loadAhead, { once: true });
    return () => document.removeEventListener('focusin', SignedInApp.loadAhead);
  }, []);
}
