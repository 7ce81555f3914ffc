import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { linkOpened } from '../src/navigation/placeSlice';
import { createDeviceStore } from '../src/session/store';
import { account } from './inMemoryData';
import { InMemoryBackend } from './inMemoryBackend';
import { keychain } from './secureStoreMock';

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  // An empty AsyncStorage would mean a new install, which signs out what the keychain holds.
  await AsyncStorage.setItem('installed', '{"version":1,"value":true}');
});

/** Draws the whole app on the in-memory backend, signed in unless told otherwise. */
export async function renderApp({ path = '/', signedIn = true, api = new InMemoryBackend() } = {}) {
  if (signedIn) {
    const session = api.signIns.begin({ apiKey: account.apiKey });
    const saved = {
      ...session,
      version: 1,
      backendUrl: 'https://backend.example.com',
      createdAt: '2026-03-14T03:00:00Z',
    };
    keychain.set('session', JSON.stringify(saved));
  }
  const store = createDeviceStore(api);
  store.dispatch(linkOpened(path));
  return { api, store, view: await render(<App backends={api} store={store} />) };
}

/** Presses a button once it is there and enabled. */
export async function press(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
