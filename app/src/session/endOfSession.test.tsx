import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { account, refuse } from '../../testing/inMemoryData';
import { press, renderApp } from '../../testing/renderApp';
import { keychain } from '../../testing/secureStoreMock';
import {
  asyncStorageText,
  enterKey,
  enterPassword,
  forgetListeners,
  restart,
  seeApps,
  type,
} from '../../testing/signInHelpers';
import { toastFailure } from '../services/toast';

beforeEach(forgetListeners);

const RELEASES = '/app/shop/releases';
const seeReleases = () => screen.findAllByText(/1a2b3c9/);
const seeSignIn = () => screen.findByRole('button', { name: 'Sign in' });

async function enterPasswordAndCode() {
  await enterPassword();
  await type('Code', account.code);
}

async function expire({ api }) {
  api.signIns.tokens.clear();
  await act(() => api.client.listApps().catch(() => {}));
  await screen.findByText('Session expired');
  await waitFor(() => expect(keychain.has('session')).toBe(false));
}

describe('an expired session, after a restart of the app,', () => {
  async function expiredOnReleases() {
    const app = await renderApp({ path: RELEASES, signedIn: false });
    await enterPasswordAndCode();
    await seeReleases();
    await expire(app);
    return restart(app);
  }

  test('keeps its notice, email and screen, and its authorization is revoked once', async () => {
    let app = await expiredOnReleases();
    await screen.findByText('Session expired');
    expect(screen.getByLabelText('Email').props.value).toBe(account.email);

    await enterPassword();
    await screen.findByLabelText('Code');
    app = await restart(app);
    app.api.failNext('revokeOrphan', 'timeout');
    await type('Code', account.code);
    await seeReleases();
    expect(app.api.signIns.revokedOrphans).toEqual([]);

    await restart(app);
    await waitFor(() => expect([...keychain.keys()]).toEqual(['session']));
    expect(app.api.signIns.revokedOrphans).toEqual(['authorization-1']);
  });

  test('gives another account neither its screen nor its authorization', async () => {
    const { api, store } = await expiredOnReleases();
    api.signIns.accountEmail = 'colleague@example.com';
    await enterKey();
    await seeApps();
    expect(store.getState().place.path).toBe('/');
    expect(api.calls).not.toContain('revokeOrphan');
    expect([...keychain.values()].join()).not.toMatch(/oncall@|shop/);
  });
});

test('no toast outlives its session, and one that comes late is dropped', async () => {
  const app = await renderApp();
  await seeApps();
  await act(async () => toastFailure('shop failed'));
  await screen.findByText('shop failed');
  await expire(app);
  expect(screen.queryByText('shop failed')).toBeNull();
  await act(async () => toastFailure('shop failed'));
  expect(screen.queryByText('shop failed')).toBeNull();
});

test('signing out on a stalled link waits for no answer, and is finished at the next start', async () => {
  const app = await renderApp({ path: '/settings' });
  await screen.findByText('This device');
  app.api.intercept = () => new Promise(() => {});
  await press('Sign out');
  await screen.findByRole('tab', { name: 'API key' });
  await waitFor(() => expect([...keychain.keys()]).toEqual(['lateSignOuts']));

  app.api.intercept = (_, work) => work();
  await restart(app);
  await seeSignIn();
  await waitFor(() => expect([keychain.size, app.api.signIns.tokens.size]).toEqual([0, 0]));
});

test('signing out of a backend that has forgotten the session revokes at the next sign-in', async () => {
  const { api } = await renderApp({ path: '/settings', signedIn: false });
  await enterPasswordAndCode();
  api.failNext('signOut', 'session_expired');
  await press('Sign out');
  await enterKey();
  await waitFor(() => expect(api.signIns.revokedOrphans).toEqual(['authorization-1']));
});

describe('on iOS', () => {
  test('deleting the app signs it out, although the keychain stays', async () => {
    const app = await renderApp();
    await waitFor(async () => expect(await asyncStorageText()).toContain('blog'));
    keychain.set('appLock', '{"version":1}');
    await AsyncStorage.clear();
    const reinstalled = await restart(app);
    await seeSignIn();
    await waitFor(() => expect([keychain.size, app.api.signIns.tokens.size]).toEqual([0, 0]));

    app.api.holdNext('listApps');
    await enterKey();
    await screen.findByText('Loading your apps');
    await restart(reinstalled);
    await seeApps();
  });

  test('updating from release 0.1 keeps the session', async () => {
    const owner = `${account.email} https://backend.example.com`;
    await AsyncStorage.clear();
    await AsyncStorage.setItem(
      'appList',
      JSON.stringify({ version: 1, value: { owner, data: { apps: [], cachedAt: 0 } } }),
    );
    await renderApp();
    await seeApps();
  });
});

describe('the signed-in devices', () => {
  async function withLostPhone() {
    const api = new InMemoryBackend();
    api.signIns.begin({ apiKey: account.apiKey });
    await renderApp({ api, path: '/settings' });
    await screen.findByText('Last used 3 h ago');
    return api;
  }
  async function signOutOthers() {
    await press('Sign out other devices');
    await press('Sign them out');
  }
  const seeOnlyThisDevice = () => waitFor(() => expect(screen.queryByText(/^Last used/)).toBeNull());

  test('are listed, and the others are signed out after a question', async () => {
    const api = await withLostPhone();
    await signOutOthers();
    await screen.findByText('The other devices are signed out');
    await seeOnlyThisDevice();
    expect([...api.signIns.tokens]).toEqual([api.signIns.newestToken]);
  });

  test('are counted past the tenth', async () => {
    const api = new InMemoryBackend();
    for (let count = 0; count < 999; count++) api.signIns.begin({ apiKey: account.apiKey });
    await renderApp({ api, path: '/settings' });
    await screen.findByText('990 more, last used 3 h ago or earlier');
  });

  test('are read again after a lost answer, which is not called a success', async () => {
    const api = await withLostPhone();
    api.scriptNext('signOutOtherDevices', (work) => work() ?? refuse('timeout', '', { outcome: 'unknown' }));
    await signOutOthers();
    await screen.findByText(/The other devices may still be signed in/);
    await seeOnlyThisDevice();
  });
});
