import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { account } from '../../testing/inMemoryData';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { press, renderApp } from '../../testing/renderApp';
import { deleteItemAsync, getItemAsync, keychain, setItemAsync } from '../../testing/secureStoreMock';
import {
  asyncStorageText,
  enterKey,
  enterPassword,
  forgetListeners,
  leaveAndComeBack,
  restart,
  seeApps,
  type,
} from '../../testing/signInHelpers';
import { shareText } from '../services/share';
import { currentSession } from './sessionThunks';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// The words of expo-secure-store's own errors.
const IOS_LOCKED =
  "Calling the 'getValueWithKeyAsync' function has failed\n→ Caused by: User interaction is not allowed.";
const IOS_DAMAGED =
  "Calling the 'getValueWithKeyAsync' function has failed\n→ Caused by: Unable to decode the provided data.";
const ANDROID_DAMAGED =
  "Could not decrypt the value for key 'session' under keychain 'key_v1'. Caused by: unknown";

const mends = [];
function breakCall(call, message) {
  const working = call.getMockImplementation();
  call.mockImplementation(() => Promise.reject(new Error(message)));
  const mend = () => call.mockImplementation(working);
  mends.push(mend);
  return mend;
}
afterEach(() => mends.splice(0).forEach((mend) => mend()));
beforeEach(forgetListeners);

test('the token is in the keychain and nowhere else, and outlasts a restart', async () => {
  const app = await renderApp({ signedIn: false });
  await enterPassword();
  await type('Code', account.code);
  await seeApps();

  const [token] = app.api.signIns.tokens;
  expect([...keychain.keys()]).toEqual(['session']);
  expect(JSON.parse(keychain.get('session'))).toMatchObject({
    token,
    backendUrl: 'https://backend.example.com',
  });
  expect(setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
  const elsewhere = (await asyncStorageText()) + JSON.stringify(app.store.getState());
  expect(elsewhere).toContain('blog');
  expect(elsewhere).not.toContain(token);
  expect(elsewhere + keychain.get('session')).not.toContain(account.password);

  await restart(app);
  await seeApps();
});

test.each([
  ['Android cannot decrypt', () => breakCall(getItemAsync, ANDROID_DAMAGED)],
  ['iOS cannot decode', () => breakCall(getItemAsync, IOS_DAMAGED)],
  ['is cut short', () => keychain.set('session', '{"version":1,"tok')],
])('a session that %s leads to Sign-in, which works', async (_, damage) => {
  damage();
  await renderApp({ signedIn: false });
  await screen.findByText('The saved session could not be read. Sign in again.');
  await enterKey();
  await seeApps();
});

describe('a locked keychain', () => {
  test('is tried again without a word', async () => {
    getItemAsync.mockRejectedValueOnce(new Error(IOS_LOCKED));
    await renderApp();
    await seeApps();
  });

  test.each([
    ['the app comes back', leaveAndComeBack],
    ['the user asks', () => press('Try again')],
  ])('keeps its token, which is used when %s', async (_, retry) => {
    const unlock = breakCall(getItemAsync, IOS_LOCKED);
    const { api } = await renderApp();
    await screen.findByText('Secure storage is locked');
    expect(keychain.has('session')).toBe(true);
    unlock();
    await retry();
    await seeApps();
    expect(api.signIns.tokens.size).toBe(1);
  });
});

test('a session that cannot be saved is used for now, says so, and brings no older one back', async () => {
  const unlock = breakCall(getItemAsync, IOS_LOCKED);
  const app = await renderApp();
  await screen.findByText('Secure storage is locked');
  breakCall(setItemAsync, 'No space');
  await enterKey();
  await seeApps();
  await screen.findByText(/could not save the session/);

  unlock();
  await restart(app);
  await screen.findByRole('button', { name: 'Sign in' });
});

describe('signing out', () => {
  test('leaves nothing on the device or the backend', async () => {
    const { api } = await renderApp({ path: '/settings' });
    await waitFor(async () => expect(await asyncStorageText()).toContain('blog'));
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(() => expect([keychain.size, api.signIns.tokens.size]).toEqual([0, 0]));
    expect(await asyncStorageText()).toBe('[]');
    expect(screen.getByLabelText('Email').props.value).toBe('');
  });

  test('of a session that turns out to have expired leaves nothing either', async () => {
    const { api } = await renderApp({ path: '/settings' });
    await waitFor(async () => expect(await asyncStorageText()).toContain('blog'));
    api.failNext('listConsoles', 'session_expired');
    await press('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect([keychain.size, await asyncStorageText()]).toEqual([0, '[]']));
    expect(screen.queryByText('Session expired')).toBeNull();
  });

  test('deletes the file of what was last shared, as the next launch does', async () => {
    const share = async () => {
      await shareText('shop-console.txt', 'irb> User.first');
      const file = new File(shareAsync.mock.lastCall[0]);
      expect(await file.text()).toBe('irb> User.first');
      return file;
    };
    const beforeLaunch = await share();
    await renderApp({ path: '/settings' });
    await screen.findByText('Sign out');
    expect(beforeLaunch.exists).toBe(false);

    const beforeSignOut = await share();
    await press('Sign out');
    await waitFor(() => expect(beforeSignOut.exists).toBe(false));
  });

  test('when the keychain will not delete says so, and the session never comes back', async () => {
    const app = await renderApp({ path: '/settings' });
    const mend = breakCall(deleteItemAsync, 'Could not delete the item from SecureStore');
    await press('Sign out');
    await screen.findByText('Signed out, but not all was erased');

    const second = await restart(app);
    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText('Session expired')).toBeNull();
    mend();
    await enterKey();
    await seeApps();
    await restart(second);
    await seeApps();
  });

  test('offline forgets the token at once, and ends the session at the next start', async () => {
    const api = new InMemoryBackend();
    const app = await renderApp({ path: '/settings', api });
    const [token] = api.signIns.tokens;
    api.failNext('signOut', 'unreachable');
    await press('Sign out');
    await screen.findByText('Signed out on this device');
    expect([...keychain.values()].join()).not.toContain(token);
    expect(api.signIns.tokens.size).toBe(1);

    await restart(app);
    await waitFor(() => expect([keychain.size, api.signIns.tokens.size]).toEqual([0, 0]));
  });
});

test('an expired session gives way to a newer one that another tab saved', async () => {
  const { api } = await renderApp();
  await seeApps();
  const newer = JSON.stringify({ ...JSON.parse(keychain.get('session')), token: 'newer' });
  keychain.set('session', newer);
  api.signIns.tokens.clear();
  api.signIns.tokens.add('newer');
  await act(() => api.client.listApps().catch(() => {}));
  await waitFor(() => expect(currentSession()?.token).toBe('newer'));
  await seeApps();
  expect(keychain.get('session')).toBe(newer);
});
