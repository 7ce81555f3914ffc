import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { refuse } from '../../testing/inMemoryData';
import { press, renderApp } from '../../testing/renderApp';
import { restart } from '../../testing/signInHelpers';
import storage from '../../testing/storageOfRelease0.1.json';

test('all that release 0.1 stored on a device opens, also at the second launch, with Heroku down', async () => {
  await AsyncStorage.multiSet(Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)]));
  const api = new InMemoryBackend();
  api.intercept = (name, work) =>
    name === 'health'
      ? work()
      : refuse(name === 'getConsole' ? 'not_found' : 'platform_unavailable', 'Down.');
  const firstLaunch = await renderApp({ api });
  await screen.findByText('storefront');

  const { store } = await restart(firstLaunch);
  await press(/^storefront-staging,.* 1 dyno/);
  expect(store.getState().preferences.colorScheme).toBe('dark');
  expect(await screen.findByText('web 1 × Eco')).toBeTruthy();
  await press(/^Releases, v3/);
  expect(await screen.findByTestId('release-v1')).toBeTruthy();
  await press('Back');
  await press('Console');
  expect(await screen.findByText('TOKEN=… irb')).toBeTruthy();
});
