import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { Share, StyleSheet } from 'react-native';
import { InMemoryBackend } from '../../testing/inMemoryBackend';
import { press, renderApp } from '../../testing/renderApp';

configure({ asyncUtilTimeout: 20_000 });
afterEach(() => jest.restoreAllMocks());

const SERVED = 'heroku[router]: at=info method=GET path="/" dyno=web.1 service=9ms status=200';
const H12 =
  'heroku[router]: at=error code=H12 method=GET path="/report" dyno=web.1 service=30000ms status=503';
const stamped = (text) => `${new Date(Date.now()).toISOString()} ${text}`;

async function openLogs() {
  const api = new InMemoryBackend();
  api.logs.emitsLines = false;
  await renderApp({ path: '/app/shop/logs', api });
  await screen.findByText('No lines yet');
  const write = (...texts) =>
    act(async () =>
      api.logs.sockets.at(-1).push({ type: 'lines', lines: texts.map(stamped), cursor: 'last' }),
    );
  return { write };
}

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('log-list'), { nativeEvent: { contentOffset: { y } } });

test('a native drag holds the lines until the list is back at its end, and a fling has room to run', async () => {
  const { write } = await openLogs();
  await write(...Array(1000).fill('app[web.1]: first'));
  const list = await screen.findByTestId('log-list');
  expect(screen.getAllByTestId('log-line').length).toBeLessThan(80);
  expect(StyleSheet.flatten(screen.getByTestId('log-rows').props.style).paddingTop).toBeGreaterThan(10_000);

  for (const event of ['touchStart', 'scrollBeginDrag', 'touchCancel']) await fireEvent(list, event);
  await write('app[web.1]: second');
  await screen.findByText('Paused · 1 new');
  await scrollTo(300);
  await fireEvent(list, 'scrollEndDrag');
  expect(screen.getByLabelText('Jump to newest')).toBeOnTheScreen();
  expect(screen.queryByText('second')).toBeNull();

  await scrollTo(0);
  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a paused search says what it misses, and on iOS a part of a line can be selected', async () => {
  const { write } = await openLogs();
  await write(SERVED);
  await screen.findByTestId('log-line');
  await press('Pause');
  await press('Search');
  await fireEvent.changeText(screen.getByLabelText('Search logs'), 'app[web.2]');
  await write('app[web.2]: wanted', SERVED);
  await screen.findByText('Resume to search 2 newer lines.');
  expect(screen.getByText('No lines match')).toBeOnTheScreen();

  await press('Resume');
  await press(/wanted/);
  const whole = await screen.findByDisplayValue(/app\[web.2\]: wanted$/);
  expect(whole.props).toMatchObject({ readOnly: true, multiline: true });
});

test('a line that was drawn as ordinary becomes the error when its dyno exits', async () => {
  const { write } = await openLogs();
  await write('app[web.1]: $PORT must be set');
  await screen.findByText('$PORT must be set');
  await write('heroku[web.1]: Process exited with status 1');
  expect(await screen.findByLabelText(/^Error: .*\$PORT must be set$/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Summary, 1 error')).toBeOnTheScreen();
});

test('the Summary stays live, leads to a restart, gives the all-clear and is shared', async () => {
  const { write } = await openLogs();
  await press(/^Summary/);
  await screen.findByText('No errors in these lines');
  expect(screen.queryByText('5xx')).toBeNull();
  await write(H12, H12, H12);
  expect(await screen.findByTestId('finding')).toHaveTextContent(/^H12 Request timeout.*× 3/);

  await press('Dyno web.1');
  await press('Restart web.1');
  await press('Confirm restart');
  await screen.findByText(/Restarted web.1/);
  await press(/^Summary/);
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 120_000);
  await write(...Array(5).fill(SERVED));
  await screen.findByText('No H12 for 2 min since you restarted web.1');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share the summary');
  expect(share.mock.calls[0][0].message).toMatch(
    /^shop: No H12 for 2 min since I restarted web.1\n- H12 Request timeout × 3\. On web.1.*GET \/report, 3 of 3 failed/s,
  );
});

test('a finding that is newer than a pause opens on its cause, and is followed after Resume', async () => {
  const { write } = await openLogs();
  const failure = ['app[web.1]: TypeError: no', 'app[web.1]:     at run (/app/index.js:3:9)', SERVED];
  await press('Pause');
  await write(...failure);
  await press(/^Summary/);
  await press(/^TypeError: no/);
  expect(await screen.findByRole('button', { selected: true })).toHaveTextContent(/TypeError: no$/);

  await press('Resume');
  await write(...failure);
  await screen.findByText('× 2');
  expect(screen.getAllByTestId('log-line')).toHaveLength(4);
  expect(screen.queryByRole('button', { selected: true })).toBeNull();
});

test('a dyno’s lines show through to its exit, whatever source is remembered', async () => {
  const { write } = await openLogs();
  await write(H12);
  await press('Filter');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Router' }));
  await press('Close');
  await press(/^Summary/);
  await press('Dyno web.1');
  await press('Logs of web.1');
  await screen.findByText('Waiting for lines from web.1');

  await write('app[web.2]: other', 'app[web.1]: own', 'heroku[web.1]: Process exited with status 0');
  await screen.findByText(/Process exited with status 0/);
  expect(screen.getAllByTestId('log-line')).toHaveLength(2);
});
