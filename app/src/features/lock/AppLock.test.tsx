import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { press, renderApp } from '../../../testing/renderApp';
import { getItemAsync, keychain } from '../../../testing/secureStoreMock';
import { enterKey, forgetListeners, restart, seeApps, setAppState } from '../../../testing/signInHelpers';

const LOCKED = 'Heroku Management is locked';
const OFFER = 'Lock this app?';

const deviceSays = (success) => authenticateAsync.mockResolvedValue({ success, error: 'user_cancel' });
const lockSwitch = () => screen.findByRole('switch', { name: 'App lock' });

beforeEach(() => {
  jest.clearAllMocks();
  forgetListeners();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  deviceSays(true);
});

function renderWithLock(options) {
  keychain.set('appLock', '{"version":1}');
  return renderApp(options);
}

/** Leaves the app, and comes back when the two clocks have moved by these numbers of minutes. */
async function beAway(state, dateMinutes, monotonicMinutes) {
  await setAppState(state);
  const clocks = [
    [Date, dateMinutes],
    [performance, monotonicMinutes],
  ].map(([clock, minutes]) => ({ clock, now: clock.now, later: clock.now() + minutes * 60_000 }));
  for (const { clock, later } of clocks) clock.now = () => later;
  await setAppState('active');
  for (const { clock, now } of clocks) clock.now = now;
}

test('the offer turns the lock on, and each launch then asks', async () => {
  const app = await renderApp({ signedIn: false });
  await enterKey();
  await press('Turn on');
  await waitFor(() => expect(enableAppSwitcherProtectionAsync).toHaveBeenCalled());
  await seeApps();

  deviceSays(false);
  await restart(app);
  await press('Unlock');
  await screen.findByText(/did not confirm that it is you/);
  await screen.findByText('blog', { includeHiddenElements: true });
  expect(screen.queryByText('blog')).toBeNull();
  deviceSays(true);
  await press('Unlock');
  expect(await seeApps()).toBeVisible();
});

test('the offer is made once', async () => {
  const app = await renderApp();
  await press('Not now');
  await restart(app);
  await seeApps();
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('a device with no passcode gets no offer, and Settings says why', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderApp({ path: '/settings' });
  await screen.findByText(/Set a passcode/);
  expect(await lockSwitch()).toBeDisabled();
  expect(screen.queryByText(OFFER)).toBeNull();
});

test.each([
  ['four minutes in the background', false, 'background', 4, 4],
  ['an hour beneath Control Centre', false, 'inactive', 60, 60],
  ['five minutes asleep', true, 'background', 5, 0],
  ['a date that was set back', true, 'background', -60, 1],
  ['an hour that the date was changed to hide', true, 'background', 1, 60],
])('after %s the app is locked: %s', async (_, isLocked, ...absence) => {
  await renderWithLock();
  const row = await seeApps();
  deviceSays(false);
  await beAway(...absence);
  expect(screen.queryByText(LOCKED) !== null).toBe(isLocked);
  expect(authenticateAsync).toHaveBeenCalledTimes(isLocked ? 2 : 1);
  expect(screen.getByText('blog', { includeHiddenElements: isLocked })).toBe(row);
});

test('the screens are hidden while the app is away, and a short absence does not unlock it', async () => {
  await renderWithLock();
  const row = await seeApps();
  await setAppState('background');
  expect(row).not.toBeVisible();
  await setAppState('active');
  expect(row).toBeVisible();

  deviceSays(false);
  await beAway('background', 5, 5);
  await beAway('background', 0, 0);
  expect(row).not.toBeVisible();
  // Android's passcode screen is itself a short absence, so asking again here would never end.
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test('the switch in Settings moves only for someone who passes', async () => {
  await renderWithLock({ path: '/settings' });
  const toggle = await lockSwitch();
  deviceSays(false);
  await userEvent.press(toggle);
  await screen.findByText(/the lock stays on/);
  deviceSays(true);
  await userEvent.press(toggle);
  await waitFor(() => expect(toggle).not.toBeChecked());
  await act(async () => {});
  expect(keychain.has('appLock')).toBe(false);
  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalled();
  expect(screen.queryByText(OFFER)).toBeNull();

  deviceSays(false);
  await userEvent.press(toggle);
  await screen.findByText(/the lock stays off/);
});

test('a lock that another tab turned on covers this one when it is next shown', async () => {
  await renderApp();
  await press('Not now');
  deviceSays(false);
  keychain.set('appLock', '{"version":1,"credentialId":"AAAA"}');
  await beAway('background', 0, 0);
  await screen.findByText(LOCKED);
});

test('a lock whose record is damaged stays shut', async () => {
  deviceSays(false);
  keychain.set('appLock', '{"vers');
  await renderApp();
  await screen.findByText(LOCKED);
});

describe('a store that refuses reads, on a device with no lock,', () => {
  const readItem = getItemAsync.getMockImplementation();
  const mend = () => getItemAsync.mockImplementation(readItem);
  beforeEach(() => {
    deviceSays(false);
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    getItemAsync.mockImplementation((key) =>
      key === 'appLock' ? Promise.reject(new Error('Connection lost')) : readItem(key),
    );
  });
  afterEach(mend);

  test('does not lock out someone who has signed in', async () => {
    await renderApp({ signedIn: false });
    await enterKey();
    const row = await seeApps();
    await beAway('background', 60, 60);
    expect(row).toBeVisible();
  });

  test('locks a saved session only until it can be read', async () => {
    await renderApp();
    await screen.findByText(LOCKED);
    await act(async () => {});
    mend();
    await press('Unlock');
    expect(await seeApps()).toBeVisible();
  });
});

test('signing in again ends the old session, leads back to the screen and offers the lock afresh', async () => {
  authenticateAsync.mockRejectedValue(new Error('The authenticator is broken'));
  const app = await renderWithLock({ path: '/settings' });
  await press('Sign in again');
  await press('Sign out');
  await waitFor(() => expect([keychain.has('session'), app.api.signIns.tokens.size]).toEqual([false, 0]));
  expect(keychain.has('appLock')).toBe(true);

  await restart(app);
  await enterKey();
  await press('Not now');
  expect(await lockSwitch()).not.toBeChecked();
});

test('the lock outlives a sign-out, and does not ask someone who has just signed in', async () => {
  await renderWithLock({ path: '/settings' });
  await press('Sign out');
  deviceSays(false);
  await enterKey();
  expect(await seeApps()).toBeVisible();
  expect(keychain.has('appLock')).toBe(true);
});
