import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { App } from './App';
import { watchForUpdates } from './features/updates/watchForUpdates';
import { createHttpPlatformApi } from './services/api/httpPlatformApi';
import { createStore } from './store/createStore';

const api = createHttpPlatformApi(randomUUID);
const store = createStore(api);
watchForUpdates(store);

export function Root(): ReactNode {
  return <App api={api} store={store} />;
}
