import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { account, refuse } from '../../testing/inMemoryData';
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
  ['android', 0, 'gets\r\r'],
  ['android', 48, 'gets\r\r'],
  ['android', 300, 'gets\r\r\r'],
  ['ios', 0, 'gets\r\r\r\r'],
])(
  'only a Return that Android reports twice is dropped (%s, keyboard %d high)',
  async (system, height, sent) => {
    jest.spyOn(Keyboard, 'metrics').mockReturnValue(height ? { height } : undefined);
    const { typed } = await openConsole();
    await edit('gets');
    jest.replaceProperty(Platform, 'OS', system);
    for (const timeStamp of [1000, 1010, 1200, 2000]) await submit(timeStamp);
    expect(typed()).toBe(sent);
  },
);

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
  await press('New console');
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

test('going back asks first', async () => {
  const { api } = await openConsole();
  // The hardware button and the swipe both end in this action.
  await act(async () => shellNavigation.goBack());
  await press('End session');
  await waitFor(() => expect(shellNavigation.getCurrentRoute().name).toBe('AppDetail'));
  expect(screen.queryByText(/A console/)).toBeNull();
  expect(await api.client.listAppConsoles({ app: 'shop' })).toEqual([]);
});

async function startWith(command, button, prepare) {
  const { api, view } = await renderApp({ path: '/app/shop/console' });
  await fireEvent.changeText(await screen.findByLabelText('Command'), command);
  await loadPage();
  prepare(api);
  await press(button);
  await press('Start');
  return { api, view };
}

describe('a start whose answer is lost', () => {
  const loseAnswer = (work) => (work(), refuse('unreachable', '', { outcome: 'unknown' }));
  const loseRequest = () => loseAnswer(() => {});

  test('blocks a second start until the backend has said that nothing ran', async () => {
    let answer;
    await startWith('rake backfill', 'Start console', (api) => {
      api.scriptNext('startConsole', loseRequest);
      answer = api.holdNext('settleStart');
    });
    await screen.findByText('The command may have started');
    expect(screen.getByRole('button', { name: /^Start console/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Run detached/ })).toBeDisabled();
    await act(async () => answer());
    await screen.findByText('Nothing ran, so it is safe to try again.');
    expect(screen.getByRole('button', { name: 'Start console' })).toBeEnabled();
  });

  test('is stopped once it is found, if the user had cancelled it', async () => {
    const { promise: held, resolve: release } = Promise.withResolvers();
    const { api } = await startWith('rake backfill', 'Start console', (backend) =>
      backend.scriptNext('startConsole', (work) => held.then(() => loseAnswer(work))),
    );
    await press('Cancel');
    await act(async () => release());
    await waitFor(() => expect(api.calls).toContain('stopConsole'));
    expect(await api.client.listConsoles()).toEqual([]);
  });

  test('is shown and not stopped, if it is found long after the user cancelled it', async () => {
    const { promise: held, resolve: release } = Promise.withResolvers();
    const { api } = await startWith('rake backfill', 'Start console', (backend) =>
      backend.scriptNext('startConsole', (work) => held.then(() => loseAnswer(work))),
    );
    await press('Cancel');
    const { now } = Date;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + 3_600_000);
    await act(async () => release());
    await screen.findByText('Connected');
    expect(api.calls).not.toContain('stopConsole');
  });

  test('is still looked for after the app was closed, and a detached run then opens its log', async () => {
    const { api, view } = await startWith('rake backfill', 'Run detached', (backend) => {
      backend.scriptNext('runDetached', loseAnswer);
      backend.holdNext('settleStart');
    });
    await screen.findByText('The command may have started');
    await view.unmount();

    await renderApp({ api, path: '/app/shop' });
    await screen.findByText('A command may have started');
    await press('Check');
    await waitFor(() => expect(shellNavigation.getCurrentRoute().name).toBe('Logs'));
    expect(api.calls.filter((call) => call === 'runDetached')).toHaveLength(1);
  });

  test('is not called safe to repeat on the word of a later session, which cannot know of it', async () => {
    await startWith('rake backfill', 'Run detached', (api) => {
      api.scriptNext('runDetached', loseRequest);
      api.failNext('settleStart', 'session_expired');
    });
    await enterKey();
    await screen.findByText(/The backend could not find out/);
  });
});

test('stored commands lose their values, and one with a missing value or a prompt is not run blindly', async () => {
  const api = new InMemoryBackend();
  const data = ['TOKEN=planted rake x', 'TOKEN=planted2 rake x'].map((command) => ({
    appId: api.apps.find('shop').id,
    command,
    lastUsedAt: '2026-03-14T03:07:01Z',
  }));
  const owner = `${account.email} https://backend.example.com`;
  await AsyncStorage.setItem('recentCommands', JSON.stringify({ version: 1, value: { owner, data } }));
  await renderApp({ api, path: '/app/shop/console' });
  await screen.findByLabelText('Command');
  await loadPage();
  expect(await asyncStorageText()).not.toContain('planted');

  await press('Run detached');
  await screen.findByText(/waits for input/);
  await press(/^TOKEN=… rake x/);
  await press('Start console');
  await screen.findByText(/^Enter the value of TOKEN/);
});

test('a script that cannot be stored says so, and signing out says that it deletes one that was', async () => {
  await renderApp({ path: '/app/shop/console' });
  await press('Console options');
  await press('New script');
  await fireEvent.changeText(await screen.findByLabelText('Script'), 'Invoice.close_month');
  await press('Save script');
  await press('Save');
  await screen.findByText('Enter a name');
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Month  end ');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await press('Save');
  await screen.findByText(/could not store/);
  await press('Save');
  await screen.findByText('Month end');
  expect(await asyncStorageText()).toContain('close_month');

  await press('Cancel');
  await act(async () => goTo({ name: 'Settings' }));
  await press('Sign out');
  await screen.findByText('Signing out deletes the 1 script saved on this device.');
  await press('Sign out');
  await waitFor(async () => expect(await asyncStorageText()).not.toContain('close_month'));
});
