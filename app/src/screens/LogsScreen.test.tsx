import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { renderApp } from '../../testing/renderApp';

configure({ asyncUtilTimeout: 20_000 });

async function openLogs() {
  const api = new InMemoryBackend();
  api.logs.emitsLines = false;
  const { store } = await renderApp({ path: '/app/shop/logs', api });
  await screen.findByText('Live');
  const socket = () => api.logs.sockets.at(-1);
  const push = (frame) => act(async () => socket().push(frame));
  const write = (text) => push({ type: 'lines', lines: [text], cursor: text });
  return { api, store, socket, push, write };
}

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('log-list'), { nativeEvent: { contentOffset: { y } } });

test('a native drag holds the lines until the list is back at its end', async () => {
  const { write } = await openLogs();
  await write('first');
  const list = await screen.findByTestId('log-list');
  for (const event of ['touchStart', 'scrollBeginDrag', 'touchCancel']) await fireEvent(list, event);
  await write('second');
  await screen.findByText('Paused · 1 new');
  await scrollTo(300);
  await fireEvent(list, 'scrollEndDrag');
  expect(screen.getByLabelText('Jump to newest')).toBeOnTheScreen();
  expect(screen.queryByText('second')).toBeNull();

  await scrollTo(0);
  expect(await screen.findByText('second')).toBeOnTheScreen();
});
