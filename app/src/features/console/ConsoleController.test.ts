import { InMemoryBackend } from '../../../testing/inMemoryBackend';
import { account } from '../../../testing/inMemoryData';
import { createAccountStore } from '../../account/store';
import { ConsoleController } from './ConsoleController';

const SIZE = { cols: 47, rows: 40 };
const DROPPED = { kind: 'unreachable', message: '' } as const;
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function setUp() {
  const api = new InMemoryBackend();
  api.signIns.begin({ apiKey: account.apiKey });
  const store = createAccountStore({ client: api.client, isOpen: () => true }, {});
  const controller = new ConsoleController(api.client, store.dispatch, api.apps.find('shop').id);
  const toPage = [];
  const fromPage = (message) =>
    controller.terminal.receive(JSON.stringify(message), (sent) => toPage.push(sent));
  const hide = controller.show();
  fromPage({ type: 'loaded' });
  await settle();
  const socket = () => api.consoles.sockets.at(-1);
  const push = (...frames) => (frames.forEach((frame) => socket().push(frame)), settle());
  const start = () => controller.start({ command: 'irb', ...SIZE }).then(settle);
  const drop = () => (socket().end(DROPPED), settle());
  const endElsewhere = () => api.client.endConsole({ app: 'shop' });
  return { endElsewhere, api, controller, toPage, fromPage, hide, socket, push, start, drop };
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
  await settle();
  expect([controller.state.phase, api.consoles.sockets, await api.client.listConsoles()]).toEqual([
    'idle',
    [],
    [],
  ]);
});

test('an end that the backend did not hear leaves the console to be reattached', async () => {
  const { api, controller, start } = await setUp();
  await start();
  api.failNext('stopConsole', 'unreachable');
  await controller.end();
  expect(controller.state.phase).toBe('disconnected');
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

test('a command sent just before the link dropped counts as running', async () => {
  const { controller, start, drop, socket } = await setUp();
  await start();
  socket().onSend = undefined;
  controller.type('backfill!', 'return');
  await drop();
  expect(controller.state).toMatchObject({ phase: 'disconnected', busy: true });
});

test('nothing typed without a link is sent later', async () => {
  const { api, controller, start, drop } = await setUp();
  await start();
  await drop();
  expect(controller.type('drop_table', 'return')).toBe(false);
  controller.attach();
  expect(controller.type('drop_table', 'return')).toBe(false);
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

test.each([
  ['End session at the prompt', ({ controller }) => controller.end(), 0],
  ['exit', ({ controller, endElsewhere }) => (controller.type('exit', 'return'), endElsewhere()), 0],
  ['a job’s own exit', ({ endElsewhere }) => endElsewhere(), 1],
  [
    'End session during a job',
    ({ controller, push }) => push({ type: 'activity', busy: true }).then(() => controller.end()),
    1,
  ],
  ['End session with no link', ({ controller, drop }) => drop().then(() => controller.end()), 1],
])('after %s, leaving keeps the output only if it may be wanted', async (_, end, kept) => {
  const tools = await setUp();
  await tools.start();
  await end(tools);
  await settle();
  expect(tools.controller.state.phase).toBe('ended');
  tools.hide();
  await settle();
  expect(await tools.api.client.listAppConsoles({ app: 'shop' })).toHaveLength(kept);
});

test('only the first list opens a console, so that one started later on another device is not taken over', async () => {
  const { api, controller } = await setUp();
  controller.listed([]);
  controller.listed([await api.client.startConsole({ app: 'shop', body: { command: 'irb', ...SIZE } })]);
  expect([controller.state.phase, api.consoles.sockets]).toEqual(['idle', []]);
});

test('an ended console whose replay is cut short is known to be incomplete, until the rest is loaded', async () => {
  const { api, controller, start, push, drop, endElsewhere, fromPage } = await setUp();
  function copyAll() {
    const copying = controller.readTranscript();
    fromPage({ type: 'transcript', text: 'irb>\n' });
    return copying;
  }
  await start();
  await push({ type: 'status', status: 'closed', replayEnd: 0 });
  await drop();
  expect(controller.state).toMatchObject({ phase: 'ended', hasAllOutput: false, failure: DROPPED });
  expect(await copyAll()).toBe('irb>\n[Later output may be missing here]\n');
  await endElsewhere();
  controller.attach();
  await settle();
  expect(controller.state).toMatchObject({ phase: 'ended', hasAllOutput: true, failure: undefined });
  expect(await copyAll()).toBe('irb>\n');

  await api.client.dismissConsole({ app: 'shop', params: { consoleId: controller.state.session.id } });
  controller.attach();
  await settle();
  expect(await copyAll()).toContain('may be missing');
});

test('an ended console whose socket is refused is not taken for one with no output', async () => {
  const { api, controller, endElsewhere } = await setUp();
  await api.client.startConsole({ app: 'shop', body: { command: 'irb', ...SIZE } });
  await endElsewhere();
  jest.spyOn(api.consoles, 'attach').mockImplementation((_url, _from, listener) => {
    queueMicrotask(() => listener.onEnd({ kind: 'rate_limited', message: '' }));
    return { close() {} };
  });
  controller.listed(await api.client.listAppConsoles({ app: 'shop' }));
  await settle();
  expect(controller.state).toMatchObject({
    phase: 'ended',
    hasAllOutput: false,
    failure: { kind: 'rate_limited' },
  });
});

describe('lines that were sent into a dead link', () => {
  async function sendTwoUnconfirmed() {
    const tools = await setUp();
    const { controller, socket } = tools;
    await tools.start();
    // The first line arrives and its confirmation is lost. The second never arrives.
    socket().push = () => {};
    controller.type('first', 'return');
    socket().onSend = undefined;
    controller.type('second', 'return');
    await tools.drop();
    const fates = () => controller.sentLines.state.lines.map(({ text, fate }) => `${text.trim()} ${fate}`);
    expect(fates()).toEqual(['first unconfirmed', 'second unconfirmed']);
    return { ...tools, fates, reattach: () => (controller.attach(), settle()) };
  }

  test('are settled by the next socket, and a lost one outlasts later lines and sockets', async () => {
    const { controller, fates, reattach } = await sendTwoUnconfirmed();
    await reattach();
    controller.type('third', 'return');
    await reattach();
    expect(fates()).toEqual(['second lost']);
    expect([controller.sentLines.takeDoubted(), fates()]).toEqual(['second', []]);
  });

  test('stay in doubt if another device has typed since', async () => {
    const { api, controller, fates, reattach } = await sendTwoUnconfirmed();
    api.client
      .attachConsole(controller.state.session.attachUrl, 0, { onFrame() {}, onEnd() {} })
      .send({ type: 'input', data: 'x', id: 'tablet-9' });
    await reattach();
    await reattach();
    expect(fates()).toEqual(['first unconfirmed', 'second unconfirmed']);
  });
});
