import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { press, renderApp } from '../../testing/renderApp';
import { shellNavigation } from '../navigation/goTo';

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

const webView = () => screen.getByTestId('terminal', { includeHiddenElements: true });
const field = () => screen.getByLabelText('Console input');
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
  const typed = () => api.consoleSockets.flatMap(({ sent }) => sent.map(({ data = '' }) => data)).join('');
  return { api, typed };
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a console starts at the measured size, and 1+1 reaches the web view as 2', async () => {
  const { api, typed } = await openConsole();
  expect(await api.listConsoles()).toMatchObject([{ command: 'rails console', cols: 47, rows: 40 }]);
  expect(field().props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    multiline: true,
    submitBehavior: 'submit',
  });
  await fireEvent.changeText(field(), '1+1');
  await fireEvent(field(), 'submitEditing');
  await waitFor(() => expect(drawn()).toContain('=> 2'));
  expect([typed(), field().props.value]).toEqual(['1+1\r', '']);
});

test('the native field’s late events neither bring back sent text nor delete remote text', async () => {
  const { typed } = await openConsole();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const backspace = () => fireEvent(field(), 'keyPress', { nativeEvent: { key: 'Backspace' } });
  await fireEvent.changeText(field(), 'Us');
  await fireEvent.changeText(field(), 'Us\t');
  await fireEvent.changeText(field(), 'Us.');
  expect(field().props.value).toBe('.');

  await fireEvent.changeText(field(), '');
  await backspace();
  expect(typed()).toBe('Us\t');
  now.mockReturnValue(Date.now() + 1000);
  await backspace();
  expect(typed()).toBe('Us\t\x7f');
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
  expect(api.consoleSockets.map(({ open }) => open)).toEqual([false, false, true]);
});

test('only the background lets go of the socket, and coming back takes it up again', async () => {
  const { api } = await openConsole();
  await setAppState('inactive');
  expect(api.consoleSockets[0].open).toBe(true);
  await setAppState('background');
  expect(api.consoleSockets[0].open).toBe(false);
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
  expect(await api.listConsoles()).toEqual([]);
});
