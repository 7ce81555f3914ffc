import { InMemoryBackend } from '../../../testing/inMemoryBackend';
import { account } from '../../../testing/inMemoryData';
import { ConsoleController } from './ConsoleController';
import { findOpenConsole } from './openConsoles';

const SIZE = { cols: 47, rows: 40 };
const DROPPED = { kind: 'unreachable', message: '' } as const;
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function setUp() {
  const api = new InMemoryBackend();
  api.signIns.begin({ apiKey: account.apiKey });
  const controller = new ConsoleController(api.client, 'shop');
  const toPage = [];
  const fromPage = (message) =>
    controller.terminal.receive(JSON.stringify(message), (sent) => toPage.push(sent));
  const hide = controller.show();
  fromPage({ type: 'loaded' });
  await settle();
  const socket = () => api.consoles.sockets.at(-1);
  const push = (...frames) => (frames.forEach((frame) => socket().push(frame)), settle());
  const start = () => controller.start('irb', SIZE).then(settle);
  const drop = () => (socket().end(DROPPED), settle());
  return { api, controller, toPage, fromPage, hide, socket, push, start, drop };
}

test('a cancel before Heroku answers ends the console that the answer brings', async () => {
  const { api, controller, start } = await setUp();
  const release = api.holdNext('startConsole');
  const starting = start();
  await settle();
  const ending = controller.end();
  expect(controller.state.phase).toBe('idle');
  release();
  await Promise.all([starting, ending]);
  expect([controller.state.phase, api.consoles.sockets, await api.client.listConsoles()]).toEqual([
    'idle',
    [],
    [],
  ]);
});

test('a start whose answer was lost finds its console, and is not sent again', async () => {
  const { api, controller, start } = await setUp();
  await api.client.startConsole({ app: 'shop', body: { command: 'irb', ...SIZE } });
  api.failNext('startConsole', 'timeout', '', { outcome: 'unknown' });
  await start();
  expect(controller.state).toMatchObject({ phase: 'connected', failure: undefined });
  expect(api.calls.filter((call) => call === 'startConsole')).toHaveLength(2);
});

test('an end that the backend did not hear leaves the console to be reattached', async () => {
  const { api, controller, start } = await setUp();
  await start();
  api.failNext('endConsole', 'unreachable');
  await expect(controller.end()).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
  expect(controller.state.phase).toBe('detached');
  controller.attach();
  await settle();
  expect(controller.state.phase).toBe('connected');
});

test('ending a console that is long gone spares the one that another device has started since', async () => {
  const { api, controller, start, drop } = await setUp();
  await start();
  await drop();
  await api.client.endConsole({ app: 'shop' });
  const other = await api.client.startConsole({ app: 'shop', body: { command: 'rake backfill', ...SIZE } });
  await controller.end();
  expect(await api.client.listConsoles()).toEqual([other]);
});

test('a console that is being ended is not found open by the next screen', async () => {
  const { api, controller, start, hide } = await setUp();
  await start();
  const release = api.holdNext('endConsole');
  void controller.end();
  hide();
  const found = findOpenConsole(api.client, 'shop');
  await settle();
  release();
  expect(await found).toBeUndefined();
});

test('a command sent just before the link dropped counts as running', async () => {
  const { controller, start, drop } = await setUp();
  await start();
  controller.type('backfill!\r');
  await drop();
  expect(controller.state).toMatchObject({ phase: 'detached', busy: true });
});

test('nothing typed without a link is sent later', async () => {
  const { api, controller, start, drop } = await setUp();
  await start();
  await drop();
  expect(controller.type('drop_table\r')).toBe(false);
  controller.attach();
  expect(controller.type('drop_table\r')).toBe(false);
  await settle();
  expect(api.consoles.sockets.flatMap(({ sent }) => sent)).toEqual([]);
});

test('a replay is drawn in silence, and only the query that is still owed is answered, once', async () => {
  const { toPage, fromPage, start, push } = await setUp();
  await start();
  toPage.length = 0;
  await push(
    { type: 'status', status: 'connected', replayEnd: 20, awaitsCursor: true },
    { type: 'gap' },
    { type: 'output', data: 'old\x1b[6n', offset: 16 },
    { type: 'output', data: '\x1b[6n', offset: 20 },
    { type: 'output', data: 'new', offset: 23 },
  );
  fromPage({ type: 'drawn', offset: 20 });
  expect(toPage.map(({ data, replay }) => [data, replay])).toEqual([
    [expect.stringContaining('output is missing'), true],
    ['old\x1b[6n', true],
    ['\x1b[6n', true],
    ['\x1b[6n', false],
    ['new', false],
  ]);
});

test('a terminal that stops drawing stops the acks', async () => {
  const { fromPage, start, push, socket } = await setUp();
  await start();
  await push({ type: 'output', data: 'x'.repeat(1e6), offset: 1e6 });
  expect(socket().sent.at(-1).offset).toBeLessThan(1e5);
  fromPage({ type: 'drawn', offset: 1e6 });
  expect(socket().sent.at(-1)).toEqual({ type: 'ack', offset: 1e6 });
});
