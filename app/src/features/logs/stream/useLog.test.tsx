import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { InMemoryBackend } from '../../../../testing/inMemoryBackend';
import { renderApp } from '../../../../testing/renderApp';
import { goTo } from '../../../navigation/goTo';
import { reachChanged } from '../../../session/connectivitySlice';

configure({ asyncUtilTimeout: 20_000 });
afterEach(() => jest.useRealTimers());

const show = (name, appName = 'shop') => act(async () => goTo({ name, params: { appName } }));
const reconnect = () => screen.getByRole('button', { name: 'Reconnect' });

async function openLogs() {
  const api = new InMemoryBackend();
  api.logs.emitsLines = false;
  const { store } = await renderApp({ path: '/app/shop/logs', api });
  await screen.findByText('Live');
  const socket = () => api.logs.sockets.at(-1);
  const push = (frame) => act(async () => socket().push(frame));
  const write = (text) => push({ type: 'lines', lines: [text], cursor: text });
  return { logs: api.logs, store, socket, push, write };
}

test('one socket serves all of an app’s screens, and closes when the user leaves the app', async () => {
  const { logs, socket, write } = await openLogs();
  for (const name of ['AppDetail', 'Scale', 'Releases', 'Logs']) {
    await write(`before ${name}`);
    await show(name);
  }
  await screen.findByText('before Logs');
  expect(screen.getAllByText(/^before /)).toHaveLength(4);
  expect(logs.sockets).toHaveLength(1);

  await act(async () => goTo({ name: 'Apps' }));
  expect(socket().open).toBe(false);
  await show('Logs');
  await screen.findByText('Live');
  expect(screen.queryByText(/^before /)).toBeNull();
});

test('the stream leaves the link to a console, and goes on afterwards', async () => {
  const { logs, socket, write } = await openLogs();
  await write('first');
  await show('Console');
  expect(socket().open).toBe(false);
  await show('Logs');
  await screen.findByText('first');
  expect(logs.queries.slice(1)).toEqual([{ after: 'first' }]);
});

test('offline the stream ends, and it goes on by itself when the network is back', async () => {
  const { logs, store, socket, write } = await openLogs();
  await write('first');
  await act(async () => store.dispatch(reachChanged('offline')));
  expect(socket().open).toBe(false);
  expect(reconnect()).toBeDisabled();
  await act(async () => store.dispatch(reachChanged('online')));
  await screen.findByText('Live');
  expect(logs.queries.at(-1)).toEqual({ after: 'first' });
});

test('Reconnect rests for ten seconds after a rate limit', async () => {
  const { logs, socket } = await openLogs();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  await act(async () => socket().end({ kind: 'rate_limited', message: '' }));
  expect(reconnect()).toBeDisabled();
  await act(async () => jest.advanceTimersByTime(10_000));
  await fireEvent.press(reconnect());
  expect(logs.sockets).toHaveLength(2);
});

test.each([
  ['Cedar', true, 'Heroku is down. Reconnect to go on from the last line.'],
  ['Fir', false, 'Heroku is down. Reconnect for new lines. Heroku keeps none that you missed.'],
])('on %s the banner promises what Heroku can give', async (_, history, words) => {
  const { socket, push } = await openLogs();
  await push({ type: 'ready', history });
  await act(async () => socket().end({ kind: 'platform_unavailable', message: 'Heroku is down.' }));
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a quiet stream shows the age of its last line', async () => {
  const { write } = await openLogs();
  await write(`${new Date(Date.now() - 5.5 * 86_400_000).toISOString()} app[web.1]: old`);
  await screen.findByText('Live · last line 5 days ago');
  await write(`${new Date().toISOString()} app[api]: Log session created by user ada@example.com`);
  await screen.findByText(/Log session created/);
  expect(screen.getByText('Live · last line 5 days ago')).toBeOnTheScreen();
  await write(`${new Date().toISOString()} app[web.1]: new`);
  await screen.findByText('Live');
});
