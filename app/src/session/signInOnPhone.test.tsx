import { act, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { account, refuse } from '../../testing/inMemoryData';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { press, renderApp } from '../../testing/renderApp';
import { keychain } from '../../testing/secureStoreMock';
import {
  enterKey,
  enterPassword,
  forgetListeners,
  leaveAndComeBack,
  openLink,
  restart,
  seeApps,
  type,
} from '../../testing/signInHelpers';
import { issuedBy, saveSession } from '../services/savedSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(() => null), clearInitialURL: jest.fn() }));

beforeEach(() => {
  forgetListeners();
  openAuthSessionAsync.mockReset();
});
afterEach(() => jest.restoreAllMocks());

const count = (api, name) => api.calls.filter((call) => call === name).length;

describe('Continue in browser', () => {
  async function openBrowser(result, path = '/') {
    const api = new InMemoryBackend();
    api.signIns.browserSignIn = true;
    openAuthSessionAsync.mockImplementation(async () => result(api.signIns.returnUrl));
    const app = await renderApp({ api, path, signedIn: false });
    await press('Continue in browser');
    await waitFor(() =>
      expect(openAuthSessionAsync).toHaveBeenCalledWith(
        'https://id.example.com/oauth/authorize',
        'heroku-management://sign-in',
      ),
    );
    return app;
  }
  const staysOpen = () => new Promise(() => {});

  test('finishes with the browser’s result, as on iOS, and says why an app may be missing', async () => {
    await openBrowser((url) => ({ type: 'success', url }));
    await seeApps();
    expect([...keychain.keys()]).toEqual(['session']);
    expect(screen.getByText(/Its team may bar OAuth clients.*API key/)).toBeTruthy();
  });

  test('finishes once when Android gives both a result and a link', async () => {
    const closed = Promise.withResolvers();
    const { api } = await openBrowser((url) => closed.promise.then(() => ({ type: 'success', url })));
    const release = api.holdNext('finishBrowserSignIn');
    closed.resolve();
    await openLink(api.signIns.returnUrl);
    release();
    await seeApps();
    expect(count(api, 'finishBrowserSignIn')).toBe(1);
  });

  test('finishes when Android says "dismissed" before it delivers the link', async () => {
    const { api } = await openBrowser(() => ({ type: 'dismiss' }));
    await screen.findByRole('button', { name: 'Continue in browser', disabled: false });
    await openLink(api.signIns.returnUrl);
    await seeApps();
  });

  test('finishes from a cold start, on the screen that it began for', async () => {
    const app = await openBrowser(staysOpen, '/app/shop/releases');
    getLinkingURL.mockReturnValueOnce(app.api.signIns.returnUrl);
    await restart(app);
    await screen.findByText('Deploy 1a2b3c9');
  });

  test('is not spoilt by a link with someone else’s ticket', async () => {
    const { api } = await openBrowser(staysOpen);
    await openLink('heroku-management://sign-in?ticket=other');
    await screen.findByText('That sign-in has expired. Start again.');
    await openLink(api.signIns.returnUrl);
    await seeApps();
  });

  test('says when no browser opens', async () => {
    await openBrowser(() => Promise.reject(new Error('No matching browser activity found')));
    await screen.findByText(/No browser could be opened/);
  });

  test.each([true, false])('takes no ticket that it did not ask for (signed in: %s)', async (signedIn) => {
    const { api } = await renderApp({ signedIn });
    await (signedIn ? seeApps() : screen.findByLabelText('Email'));
    await openLink('heroku-management://sign-in?ticket=ticket');
    await (signedIn ? seeApps() : screen.findByText('That sign-in did not begin here. Start again.'));
    expect(api.calls).not.toContain('finishBrowserSignIn');
  });
});

describe('the code screen', () => {
  async function challenged() {
    const app = await renderApp({ signedIn: false });
    await enterPassword();
    await screen.findByLabelText('Code');
    return app;
  }

  test('asks for the keypad and the system’s autofill, and letters for a recovery code', async () => {
    await challenged();
    expect(screen.getByLabelText('Code').props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      autoCorrect: false,
    });
    await press('Use a recovery code');
    expect(screen.getByLabelText('Recovery code').props).toMatchObject({
      inputMode: 'text',
      autoCorrect: false,
    });
  });

  test('outlasts a visit to the authenticator, even one that kills the app', async () => {
    const app = await challenged();
    await leaveAndComeBack();
    expect(screen.getByLabelText('Code')).toBeTruthy();
    expect([...keychain.values()].join()).not.toContain(account.password);
    await restart(app);
    await type('Code', account.code);
    await seeApps();
    expect(screen.queryByText(/OAuth clients/)).toBeNull();
  });

  test('is not shown again once its challenge has expired', async () => {
    const app = await challenged();
    const pending = JSON.parse(keychain.get('pendingSignIn'));
    keychain.set('pendingSignIn', JSON.stringify({ ...pending, startedAt: pending.startedAt - 11 * 60_000 }));
    await restart(app);
    await screen.findByText('That sign-in has expired. Start again.');
    expect(screen.getByLabelText('Email').props.value).toBe(account.email);
  });

  test('has the backend forget the password on Cancel', async () => {
    const { api } = await challenged();
    await press('Cancel');
    await screen.findByLabelText('Email');
    expect(count(api, 'cancelChallenge')).toBe(1);
  });

  test('signs out the session of a code that was cancelled while it was verified', async () => {
    const { api } = await challenged();
    const release = api.holdNext('submitCode');
    api.failNext('cancelChallenge', 'unreachable');
    await type('Code', account.code);
    await waitFor(() => expect(api.calls).toContain('submitCode'));
    await press('Cancel');
    await screen.findByRole('button', { name: 'Sign in', disabled: false });

    await act(async () => release());
    await waitFor(() => expect(api.calls).toContain('signOut'));
    await waitFor(() => expect(api.signIns.tokens.size).toBe(0));
    expect(keychain.has('session')).toBe(false);
    expect(screen.getByLabelText('Email')).toBeTruthy();
  });

  test('sends a Cancel again that the link lost', async () => {
    const { api } = await challenged();
    api.failNext('cancelChallenge', 'timeout');
    await press('Cancel');
    await waitFor(() => expect([...keychain.keys()]).toEqual(['lateCancels']));
    await leaveAndComeBack();
    await waitFor(() => expect([count(api, 'cancelChallenge'), keychain.size]).toEqual([2, 0]));
  });

  test('sends a Cancel again when the app was closed before its answer', async () => {
    const app = await challenged();
    app.api.holdNext('cancelChallenge');
    await press('Cancel');
    await waitFor(() => expect([...keychain.keys()]).toEqual(['lateCancels']));
    await restart(app);
    await waitFor(() => expect([count(app.api, 'cancelChallenge'), keychain.size]).toEqual([2, 0]));
  });

  test('does not cancel a sign-in that another tab finished, and enters it when next shown', async () => {
    const { api, store } = await challenged();
    await saveSession(issuedBy(store.getState().session.backendUrl, api.signIns.submitCode(account.code)));
    await press('Cancel');
    await leaveAndComeBack();
    await seeApps();
    expect(count(api, 'cancelChallenge')).toBe(0);
  });

  test('stops saying that the backend is out of reach once it is back', async () => {
    const { api, store } = await challenged();
    api.intercept = () => refuse('unreachable', '');
    await type('Code', account.code);
    await screen.findByText(/Can't reach the backend/);
    await waitFor(() => expect(store.getState().connectivity.reach).toBe('backendDown'));
    api.intercept = (_, work) => work();
    await waitFor(() => expect(screen.queryByText(/Can't reach the backend/)).toBeNull());
    await press('Verify');
    await seeApps();
  });

  test('is left when no code can succeed, and kept after a passing fault', async () => {
    const { api } = await challenged();
    api.failNext('submitCode', 'timeout');
    await type('Code', account.code);
    await screen.findByText('No answer came in time.');
    api.failNext('submitCode', 'browser_required', 'MFA');
    await press('Verify');
    await screen.findByRole('button', { name: 'Use an API key' });
  });
});

test('an expired password is not called a locked account, and its reset page opens', async () => {
  const resetUrl = 'https://id.example.com/account/password/reset';
  const { api } = await renderApp({ signedIn: false });
  api.failNext('signIn', 'account_locked', `Expired. See ${resetUrl}`, { resetUrl });
  await enterPassword();
  await press('Reset password');
  expect(screen.getByText('Your password has expired')).toBeTruthy();
  expect(screen.queryByText('Account locked')).toBeNull();
  expect(Linking.openURL).toHaveBeenLastCalledWith(resetUrl);
});

test('a form that is being typed in stays open when the backend turns out to offer the browser', async () => {
  const api = new InMemoryBackend();
  api.signIns.browserSignIn = true;
  api.failNext('health', 'not_this_backend');
  await renderApp({ api, signedIn: false });
  await type('Email', account.email);
  await leaveAndComeBack();
  await screen.findByRole('button', { name: 'Continue in browser' });
  expect(screen.getByLabelText('Email').props.value).toBe(account.email);
});

describe('the backend’s address', () => {
  async function enterAddress(address) {
    await press(/^Change backend/);
    await type('Backend address', address);
    await press('Use this backend');
  }

  test('is tidied, checked and remembered, and what was typed stays', async () => {
    const app = await renderApp({ signedIn: false });
    await type('Email', account.email);
    await enterAddress(' Other.Example.com/ ');
    await screen.findByText('other.example.com');
    expect(screen.getByLabelText('Email').props.value).toBe(account.email);

    const { api } = await restart(app);
    await enterKey();
    await seeApps();
    expect(api.lastConnection.backendUrl).toBe('https://other.example.com');
  });

  test.each([
    ['not_this_backend', /not as a Heroku Management backend/],
    ['unreachable', /Can't reach https:\/\/other.example.com/],
  ])('that is %s is not taken', async (kind, words) => {
    const { api, store } = await renderApp({ signedIn: false });
    api.failNext('health', kind);
    await enterAddress('other.example.com');
    await screen.findByText(words);
    expect(store.getState().session.backendUrl).toBe('https://backend.example.com');
  });

  test('whose certificate is not trusted is named as such, on both forms', async () => {
    const api = new InMemoryBackend();
    const hint = 'This device does not trust its certificate.';
    api.intercept = () => refuse('unreachable', '', { hint });
    await renderApp({ api, signedIn: false });
    await screen.findByText(`Can't reach the backend. ${hint}`);
    await enterAddress('other.example.com');
    await screen.findByText(`Can't reach https://other.example.com. ${hint}`);
  });

  test('gets no password until it has answered as this backend', async () => {
    const api = new InMemoryBackend();
    api.failNext('health', 'not_this_backend');
    await renderApp({ api, signedIn: false });
    await screen.findByText(/not as a Heroku Management backend/);
    api.failNext('health', 'not_this_backend');
    await enterPassword();
    await waitFor(() => expect(count(api, 'health')).toBe(2));
    await screen.findByText(/not as a Heroku Management backend/);
    expect(api.calls).not.toContain('signIn');
  });

  test('must be HTTPS in a release build, also when it was remembered by a development one', async () => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    let inRelease, storage;
    jest.isolateModules(() => {
      inRelease = require('../services/backendAddress');
      storage = require('@react-native-async-storage/async-storage');
    });
    await storage.setItem(
      'backendAddress',
      JSON.stringify({ version: 1, value: 'http://192.168.1.20:8787' }),
    );
    expect(await inRelease.readBackendUrl()).toBe('https://backend.example.com');
    await inRelease.rememberBackendUrl('https://other.example.com');
    expect(await inRelease.readBackendUrl()).toBe('https://other.example.com');
  });
});
