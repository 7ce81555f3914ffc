import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { press, renderApp } from '../../testing/renderApp';
import { asyncStorageText, enterKey } from '../../testing/signInHelpers';
import { goTo, shellNavigation } from '../navigation/goTo';

const mockToPage = [];
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockToPage.push(JSON.parse(text)) }));
      return createElement('WebView', { testID: 'terminal', ...props });
    },
  };
});

// React Native's own mock lacks it.
TextInput.prototype.setSelection = () => {};

const webView = () => screen.getByTestId('terminal', { includeHiddenElements: true });
const field = () => screen.getByLabelText('Console input');
const later = () => performance.now() + 1000;
const edit = (text, timeStamp = later()) =>
  fireEvent(field(), 'change', { timeStamp, nativeEvent: { text } });
const submit = (timeStamp) => fireEvent(field(), 'submitEditing', { timeStamp });
const drawn = () => mockToPage.map(({ data = '' }) => data).join('');
const fromPage = (message) =>
  act(async () => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

async function loadPage() {
  mockToPage.length = 0;
  await fromPage({ type: 'loaded' });
  await fromPage({ type: 'measured', size: { cols: 47, rows: 40 } });
}

async function openConsole() {
  const { api } = await renderApp({ path: '/app/shop/console' });
  expect(await screen.findByRole('button', { name: 'Start console' })).toBeDisabled();
  await loadPage();
  await press('Start console');
  expect(api.calls).not.toContain('startConsole');
  await press('Start');
  await screen.findByText('Connected');
  const typed = () => api.consoles.sockets.flatMap(({ sent }) => sent.map(({ data = '' }) => data)).join('');
  return { api, typed };
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

afterEach(() => jest.restoreAllMocks());

test('a console starts at the measured size, and 1+1 reaches the web view as 2', async () => {
  const { api, typed } = await openConsole();
  expect(await api.client.listConsoles()).toMatchObject([{ command: 'rails console', cols: 47, rows: 40 }]);
  expect(field().props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    multiline: true,
    submitBehavior: 'submit',
  });
  await edit('1+1');
  await submit(later());
  await waitFor(() => expect(drawn()).toContain('=> 2'));
  expect([typed(), field().props.value]).toEqual(['1+1\r', '']);
});

test('the command is remembered, and what is typed inside the console is not', async () => {
  await openConsole();
  await edit('planted');
  await submit(later());
  await waitFor(() => expect(drawn()).toContain('planted'));
  await waitFor(async () => expect(await asyncStorageText()).toContain('rails console'));
  expect(await asyncStorageText()).not.toContain('planted');
});

describe('the native field, which refuses a text from JavaScript that its own edit has crossed', () => {
  test('brings back no text that was sent, however late JavaScript hears of the edit', async () => {
    const { typed } = await openConsole();
    const timeStamp = performance.now();
    await edit('Us');
    await edit('Us\t');
    jest.spyOn(performance, 'now').mockReturnValue(timeStamp + 5000);
    await edit('Us\t.', timeStamp);
    await edit('Us\t.fi', timeStamp);
    expect([typed(), field().props.value]).toEqual(['Us\t', '.fi']);
  });

  test('loses neither a straightened quote nor a symbol from the key row', async () => {
    await openConsole();
    await edit('p ');
    await edit('p “');
    await edit('p “a', 0);
    await fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
    await press('_');
    await edit('p “ab', 0);
    expect(field().props.value).toBe('p "a_b');
  });

  test('takes the same line again as new text, once it has been emptied', async () => {
    await openConsole();
    await edit('1+1');
    await submit(later());
    await edit('1+12');
    expect(field().props.value).toBe('1+12');
  });
});

test('a Backspace deletes remote text only when the field was empty before it', async () => {
  const { typed } = await openConsole();
  const backspace = (timeStamp) =>
    fireEvent(field(), 'keyPress', { timeStamp, nativeEvent: { key: 'Backspace' } });
  await edit('x');
  await edit('');
  await backspace(0);

  // Android reports a keyboard that drops its half-made word, because the field was emptied, as a Backspace.
  await edit('Us');
  const emptiedAt = later();
  jest.spyOn(performance, 'now').mockReturnValue(emptiedAt);
  await press('Tab');
  await backspace(emptiedAt + 20);
  expect(typed()).toBe('Us\t');

  jest.spyOn(performance, 'now').mockReturnValue(emptiedAt + 1000);
  await backspace(emptiedAt + 1000);
  await backspace(emptiedAt + 1050);
  expect(typed()).toBe('Us\t\x7f\x7f');
});

test.each([
  ['android', 'gets\r\r'],
  ['ios', 'gets\r\r\r'],
])('only Android reports a hardware Return again as it comes up (%s)', async (system, sent) => {
  const { typed } = await openConsole();
  await edit('gets');
  jest.replaceProperty(Platform, 'OS', system);
  for (const timeStamp of [1000, 1090, 2000]) await submit(timeStamp);
  expect(typed()).toBe(sent);
});

test('no dyno starts for a screen that was left while its cost notice showed', async () => {
  const { api } = await renderApp({ path: '/app/shop/console' });
  await screen.findByRole('button', { name: 'Start console' });
  await loadPage();
  await press('Start console');
  const start = await screen.findByRole('button', { name: 'Start', disabled: false });
  await act(async () => goTo({ name: 'Settings' }));
  await fireEvent.press(start);
  await act(async () => {});
  expect(api.calls).not.toContain('startConsole');
});

test('the cost notice comes again after each sign-in, also of the same account', async () => {
  const { api } = await openConsole();
  await act(() => api.client.endConsole({ app: 'shop' }));
  api.failNext('listApps', 'session_expired');
  await act(() => api.client.listApps().catch(() => {}));
  await enterKey();
  await screen.findByRole('button', { name: 'Start console' });
  await loadPage();
  await press('Start console');
  await screen.findByText('A console may cost money');
});

test('a sign-out that the backend will hear of later asks first, since a command may still be running', async () => {
  const { api } = await openConsole();
  await act(async () => goTo({ name: 'Settings' }));
  await press('Leave it running');
  api.failNext('listConsoles', 'unreachable');
  await press('Sign out');
  await screen.findByText(/whether a command is still running/);
  expect(api.calls).not.toContain('signOut');
});

test('the web view holds the whole page, may load nothing else, and is replaced when the system kills it', async () => {
  const { api } = await openConsole();
  const { source, originWhitelist, onShouldStartLoadWithRequest: mayLoad } = webView().props;
  expect(source.html).toContain("default-src 'none'");
  expect(originWhitelist).toEqual(['*']);
  expect(['about:blank', 'https://example.com', 'tel:1'].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
    false,
  ]);

  for (const event of ['onContentProcessDidTerminate', 'onRenderProcessGone']) {
    const killed = webView();
    await act(async () => killed.props[event]());
    expect(webView()).not.toBe(killed);
    await loadPage();
    await waitFor(() => expect(mockToPage.at(-1)).toMatchObject({ data: 'irb> ', replay: true }));
    expect(mockToPage.map(({ type }) => type)).toEqual(['look', 'open', 'write']);
  }
  expect(api.consoles.sockets.map(({ open }) => open)).toEqual([false, false, true]);
});

test('only the background lets go of the socket, and coming back takes it up again', async () => {
  const { api } = await openConsole();
  await setAppState('inactive');
  expect(api.consoles.sockets[0].open).toBe(true);
  await setAppState('background');
  expect(api.consoles.sockets[0].open).toBe(false);
  await setAppState('active');
  await screen.findByText('Connected');
  expect(drawn()).toBe('irb> ');
});

test('the screen ends above the keyboard, and going back asks first', async () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }));
  const { api } = await openConsole();
  const paddings = [];
  for (let view = field(); view; view = view.parent)
    paddings.push(StyleSheet.flatten(view.props.style)?.paddingBottom);
  expect(paddings).toContain(336);

  // The hardware button and the swipe both end in this action.
  await act(async () => shellNavigation.goBack());
  await press('End session');
  await waitFor(() => expect(shellNavigation.getCurrentRoute().name).toBe('AppDetail'));
  expect(await api.client.listConsoles()).toEqual([]);
});
