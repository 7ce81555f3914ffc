import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { App } from './App';
import { watchForUpdates } from './features/updates/watchForUpdates';
import { createHttpBackends } from './services/api/httpBackends';
import { createDeviceStore } from './session/store';

const backends = createHttpBackends(randomUUID);
const store = createDeviceStore(backends);
watchForUpdates(store, backends);

export function Root(): ReactNode {
  return <App backends={backends} store={store} />;
}
