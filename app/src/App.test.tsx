import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { InMemoryBackend } from '../testing/inMemoryBackend';
import { refuse } from '../testing/inMemoryData';
import { press, renderApp } from '../testing/renderApp';
import { type } from '../testing/signInHelpers';

test('a restart is asked about by name and sent once, however often it is tapped', async () => {
  const { api } = await renderApp();
  await press(/^shop,/);
  await press('Restart');
  expect(await screen.findByText('Restart shop?')).toBeTruthy();
  expect(api.calls).not.toContain('restart');

  const release = api.holdNext('restart');
  await press('Confirm restart');
  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));
  await act(async () => release());
  expect(await screen.findByText('Starting')).toBeTruthy();
  expect(await screen.findByText('Dynos up')).toBeTruthy();
  expect(api.calls.filter((call) => call === 'restart')).toHaveLength(1);
});

test('on iOS a size is chosen from a list, in two taps', async () => {
  await renderApp({ path: '/app/shop/scale' });
  await press('Size of web dynos: Standard-1X');
  await press('Standard-2X, 1 GB, about $50 a month');
  expect(await screen.findByText('Scales web to 1 × Standard-2X')).toBeTruthy();
});

test('each remedy works in the native app, whose sheets are drawn outside their screen', async () => {
  const { api } = await renderApp({ path: '/app/shop' });
  await press(/^web.1, up/);
  await press('Restart web.1');
  await press('Confirm restart');

  await press(/^Releases/);
  await press(/^v9,/);
  await press('Roll back to v9');
  await screen.findByText('Rollback to v9');
  await press('Back');

  await press('Config vars');
  await press('Reveal RAILS_ENV');
  await screen.findByText('production');
  await press('Add a config var');
  await type('Name', 'POOL=5 ');
  await press('Trim');
  await press('Done');
  await press('Apply');
  await press('Apply and restart');
  await screen.findByText('No changes');
  expect(api.apps.find('shop').config.POOL).toBe('5');

  await press('Back');
  await press('Hand over');
  expect(await screen.findByText(/restarted web.1.*rolled back to v9.*changed POOL/)).toBeTruthy();
});

test('a wrong 404 does not settle a write whose outcome is unknown', async () => {
  const { api } = await renderApp({ path: '/app/shop' });
  await press('Restart');
  api.failNext('restart', 'platform_unavailable', 'The link broke.', { outcome: 'unknown' });
  api.intercept = (name, work) => (name === 'getApp' ? refuse('not_found', 'Gone.') : work());
  await press('Confirm restart');
  expect(await screen.findByText(/no clear answer, and Heroku does not find the app/)).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText('Outcome unknown on shop')).toBeNull();
});

test('a pull refreshes the list', async () => {
  const { api } = await renderApp();
  await screen.findByText('blog');
  api.apps.records.pop();
  await act(async () => screen.getByTestId('app-list').props.refreshControl.props.onRefresh());
  await waitFor(() => expect(screen.queryByText('blog')).toBeNull());
});

test('a link opens its screen while the app runs, and changes nothing', async () => {
  const { api } = await renderApp();
  await screen.findByText('blog');
  const url = 'heroku-management://app/Blog/releases?rollback=9';
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

  expect(await screen.findByText('Deploy 1a2b3c9')).toBeTruthy();
  expect(api.calls).not.toContain('rollback');
});

describe('the cache', () => {
  const owner = 'oncall@example.com https://backend.example.com';
  const app = {
    id: 'a',
    name: 'cached-app',
    region: 'us',
    stack: 'heroku-24',
    webUrl: null,
    maintenance: false,
    releasedAt: null,
    updatedAt: '',
  };
  const store = (cachedFor, cachedAt = Date.now()) =>
    AsyncStorage.setItem(
      'appList',
      JSON.stringify({ version: 1, value: { owner: cachedFor, data: { apps: [app], cachedAt } } }),
    );

  test('in format 1 is shown before the backend answers, and is fetched again when a day old', async () => {
    await store(owner, Date.now() - 25 * 3_600_000);
    const api = new InMemoryBackend();
    const release = api.holdNext('listApps');
    await renderApp({ api });
    expect(await screen.findByText('cached-app')).toBeTruthy();

    await act(async () => release());
    expect(await screen.findByText('shop')).toBeTruthy();
    expect(screen.queryByText('cached-app')).toBeNull();
  });

  test.each([
    ['of another account', () => store('colleague@example.com https://backend.example.com')],
    ['of another backend', () => store('oncall@example.com https://other.example.com')],
    ['that is cut short', () => AsyncStorage.setItem('appList', '{"version":1,"val')],
    ['of the wrong shape', () => AsyncStorage.setItem('appList', '{"version":1,"value":{"data":7}}')],
  ])('%s is dropped', async (_, plant) => {
    await plant();
    const api = new InMemoryBackend();
    api.holdNext('listApps');
    await renderApp({ api });
    expect(await screen.findByText('Loading your apps')).toBeTruthy();
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain('appList');
  });
});

test('a question that is cancelled before it has slid in goes away', async () => {
  const { api } = await renderApp({ path: '/app/shop' });
  await press('Restart');
  await press('Cancel');
  await waitFor(() => expect(screen.queryByText('Restart shop?')).toBeNull());
  expect(api.calls).not.toContain('restart');
});
