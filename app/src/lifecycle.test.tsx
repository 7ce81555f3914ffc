import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { press, renderApp } from '../testing/renderApp';
import { forgetListeners, leaveAndComeBack, seeApps } from '../testing/signInHelpers';
import { App } from './App';
import { shellNavigation } from './navigation/goTo';
import { ApiError, failureOfKind } from './services/api/failure';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(() => null), clearInitialURL: jest.fn() }));

beforeEach(forgetListeners);

/** Keeps the next such call waiting. The returned function then fails it. */
function hang(api, name) {
  const { promise, reject } = Promise.withResolvers();
  api.scriptNext(name, () => promise);
  return (kind) => act(async () => reject(new ApiError(failureOfKind(kind))));
}

describe('when Android makes the activity anew and JavaScript lives on', () => {
  async function recreate(link) {
    const { api, store, view } = await renderApp({ path: '/app/shop/releases' });
    await screen.findByText('Deploy 1a2b3c9');
    await view.unmount();
    getLinkingURL.mockReturnValueOnce(link);
    await render(<App backends={api} store={store} />);
    await screen.findByText('Deploy 1a2b3c9');
    return shellNavigation.getCurrentRoute();
  }

  test('the screen stays', async () => {
    expect(await recreate(null)).toMatchObject({ name: 'Releases', params: { appName: 'shop' } });
  });

  test('the link that brought it back is followed', async () => {
    expect(await recreate('heroku-management://app/blog/releases')).toMatchObject({
      params: { appName: 'blog' },
    });
  });
});

describe('a read that an older one is in the way of', () => {
  test('is made once that one has failed, although its screen is gone', async () => {
    const { api } = await renderApp();
    await seeApps();
    const fail = hang(api, 'getApp');
    await press(/^shop,/);
    await act(async () => shellNavigation.goBack());
    await press(/^shop,/);
    await fail('timeout');
    await screen.findByText('Dynos up');
  });

  test('is made after a spell in the background has broken that one', async () => {
    const { api } = await renderApp();
    await seeApps();
    const fail = hang(api, 'getApp');
    await press(/^shop,/);
    await leaveAndComeBack();
    await fail('unreachable');
    await screen.findByText('Dynos up');
  });
});

test.each([
  ['the backend has answered another call', (api) => act(() => api.client.listApps())],
  ['the app has been in the background', leaveAndComeBack],
])('a probe that fails blocks nothing when %s since it began', async (_, meanwhile) => {
  const { api, store } = await renderApp({ path: '/app/shop' });
  await screen.findByText('Dynos up');
  const reaches = new Set();
  store.subscribe(() => reaches.add(store.getState().connectivity.reach));

  const fail = hang(api, 'health');
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  await meanwhile(api);
  await fail('unreachable');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Restart' })).toBeEnabled());
  expect([...reaches]).not.toContain('offline');
});
