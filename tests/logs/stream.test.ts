import { afterEach, describe, expect, test } from 'vitest';
import { startStack } from '../support/stack.ts';
import { GAP, lastCursor, numbered, shown } from './reader.ts';

const CEDAR = 'storefront';
const NEW_SESSION = { method: 'POST', path: '/apps/*/log-sessions' };
const refusal = (status, id) => ({ kind: 'error', status, body: { id, message: 'No.' } });
const sessionOptions = () => stack.sandbox.journal.list(NEW_SESSION).map(({ body }) => body);
let stack;
afterEach(() => stack.close());

async function start(timing = {}, settings = {}) {
  stack = await startStack({
    sandbox: { logs: { historyLines: 0, announceSessions: false, ...settings } },
    tuning: { logs: { batchMs: 5, retryMs: 1, ...timing } },
  });
  const client = await stack.signIn();
  const { logs, faults, journal, apps } = stack.sandbox;
  async function open(app = CEDAR, after = undefined, from = client) {
    const socket = await from.socket(`/apps/${app}/logs${after ? `?after=${after}` : ''}`);
    await socket.until(() => socket.frames.length > 0);
    return socket;
  }
  const sessions = () => journal.count({ method: 'GET', path: '/stream/*' });
  return { client, logs, faults, apps, open, sessions };
}

async function expectShown(socket, expected) {
  await socket.until(() => shown(socket.frames).length >= expected.length);
  expect(shown(socket.frames)).toEqual(expected);
}

/** The cursor after a socket has read these lines as they were written. */
async function cursorAfter({ logs, open }, lines, app = CEDAR) {
  const socket = await open(app);
  logs.emit(app, lines);
  await expectShown(socket, lines);
  await socket.close();
  return lastCursor(socket.frames);
}

test.each(['sse', 'plain'])('starts from the last 100 lines and goes on live, in %s', async (cedarFormat) => {
  const { logs, open } = await start({}, { cedarFormat, chunkBytes: 7, linesPerEvent: 3, heartbeatMs: 5 });
  logs.emit(CEDAR, numbered(1, 300));
  const socket = await open();
  logs.emit(CEDAR, ['  no shape, 注文 🚚 ', 'a\rb']);
  await expectShown(socket, [...numbered(201, 100), '  no shape, 注文 🚚 ', 'a\rb']);
  expect(socket.frames[0]).toEqual({ type: 'ready', history: true });
  expect(lastCursor(socket.frames)).toMatch(/^[\d.]+$/);

  await socket.close();
  await expect.poll(() => logs.openStreams()).toBe(0);
});

describe('going on from a cursor', () => {
  test('shows no gap anywhere within the history, on any instance', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 50));
    started.logs.emit(CEDAR, numbered(51, 1496));
    const other = started.client.at((await stack.addBackend()).url);
    await expectShown(await started.open(CEDAR, cursor, other), numbered(51, 1496));
  });

  test('repeats nothing when Heroku’s stream breaks before any new line', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 5));
    started.logs.cutNext(CEDAR, { afterBytes: 5 * `id: 0\ndata: ${numbered(1, 1)}\n\n`.length });
    const socket = await started.open(CEDAR, cursor);
    await expect.poll(started.sessions).toBe(3);
    started.logs.emit(CEDAR, numbered(6, 1));
    await expectShown(socket, numbered(6, 1));
  });

  test('shows a gap past the history', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 50));
    started.logs.emit(CEDAR, numbered(51, 1501));
    await expectShown(await started.open(CEDAR, cursor), [GAP, ...numbered(52, 1500)]);
  });

  test('keeps count inside a run of identical lines', async () => {
    const started = await start();
    const same = (count) => Array(count).fill(numbered(0, 1)[0]);
    const cursor = await cursorAfter(started, [...numbered(1, 5), ...same(700)]);
    started.logs.emit(CEDAR, [...same(300), 'last']);
    await expectShown(await started.open(CEDAR, cursor), [...same(300), 'last']);
  });

  test('shows a gap where a run of identical lines outlasts the history', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, Array(20).fill('same'));
    started.logs.emit(CEDAR, Array(2000).fill('same'));
    await (await started.open(CEDAR, cursor)).frame('gap');
  });

  test('shows a gap for a history that was lost, and for a cursor that is not one', async () => {
    const started = await start({ settleMs: 30 });
    const cursor = await cursorAfter(started, numbered(1, 5));
    started.logs.clearHistory(CEDAR);
    started.logs.emit(CEDAR, numbered(9, 2));
    for (const after of [cursor, 'junk'])
      await expectShown(await started.open(CEDAR, after), [GAP, ...numbered(9, 2)]);
  });

  test('finds its place after Heroku skipped lines for this reader', async () => {
    const { logs, open } = await start();
    const notice =
      '2026-03-14T03:07:52+00:00 heroku[logplex]: L11 (Tail buffer overflow) -> dropped 1 messages';
    const socket = await open();
    logs.emit(CEDAR, numbered(1, 5));
    logs.emitBytes(CEDAR, `data: ${notice}\n\n`);
    logs.emit(CEDAR, numbered(6, 1));
    await socket.until(() => shown(socket.frames).length === 7);
    logs.emit(CEDAR, numbered(7, 1));
    const cursor = socket.frames.at(-1).cursor;
    await expectShown(await open(CEDAR, cursor), numbered(7, 1));
  });
});

describe('Heroku’s stream', () => {
  test.each([
    ['a busy Cedar app', 'main', 20],
    ['a busy Fir app', 'fir', 20],
    ['a quiet Fir app', 'fir', 0],
  ])('is renewed with no gap on %s', async (_, name, linesEachTime) => {
    const { logs, apps, open, sessions } = await start(
      { renewMs: 60, settleMs: linesEachTime ? 5000 : 200 },
      { heartbeatMs: 10 },
    );
    const socket = await open(apps[name]);
    let written = 0;
    await expect
      .poll(() => {
        logs.emit(apps[name], numbered(written, linesEachTime));
        written += linesEachTime;
        return sessions();
      })
      .toBeGreaterThan(4);
    logs.emit(apps[name], numbered(written, 8));
    await expectShown(socket, numbered(0, written + 8));
    await socket.close();
    await expect.poll(() => logs.openStreams()).toBe(0);
  });

  test.each([
    ['is reset', {}, (logs) => logs.cut(CEDAR, { afterBytes: 70 })],
    ['falls silent', { stallMs: 150 }, (logs) => logs.stall(CEDAR)],
    ['has heartbeats and no lines', { renewMs: 150 }, (logs) => logs.stall(CEDAR, { heartbeats: true })],
  ])('loses nothing when it %s', async (_, timing, spoil) => {
    const { logs, open } = await start(timing, { heartbeatMs: 20 });
    const socket = await open();
    logs.emit(CEDAR, numbered(1, 5));
    await expectShown(socket, numbered(1, 5));
    spoil(logs);
    logs.emit(CEDAR, numbered(6, 5));
    await expectShown(socket, numbered(1, 10));
  });

  test('shows a gap after any break on Fir', async () => {
    const { logs, apps, open } = await start();
    const socket = await open(apps.fir);
    expect(socket.frames).toEqual([{ type: 'ready', history: false }]);
    logs.emit(apps.fir, ['one']);
    await expectShown(socket, ['one']);
    logs.cut(apps.fir);
    await expectShown(socket, ['one', GAP]);
    await expectShown(await open(apps.fir, lastCursor(socket.frames)), [GAP]);
  });

  test('is asked for again while Heroku limits the account’s calls', async () => {
    const { logs, faults, open } = await start();
    const socket = await open();
    logs.emit(CEDAR, numbered(1, 5));
    await expectShown(socket, numbered(1, 5));
    faults.add({ ...NEW_SESSION, ...refusal(429, 'rate_limit'), times: 3 });
    logs.cut(CEDAR);
    logs.emit(CEDAR, numbered(6, 5));
    await expectShown(socket, numbered(1, 10));
  });

  test.each([400, 422])('opens on Fir although Heroku answers %i to Cedar’s options', async (status) => {
    const { logs, faults, apps, open } = await start();
    faults.add({ ...NEW_SESSION, ...refusal(status, 'invalid_params') });
    const socket = await open(apps.fir);
    logs.emit(apps.fir, ['one']);
    await expectShown(socket, ['one']);
    logs.cut(apps.fir);
    await expectShown(socket, ['one', GAP]);
    expect(sessionOptions()).toEqual([{ lines: 100, tail: true }, {}, {}]);
  });

  test('is not asked for without its options on Cedar, which would then not follow', async () => {
    const { faults, open } = await start();
    faults.add({ ...NEW_SESSION, ...refusal(422, 'invalid_params') });
    expect((await (await open()).frame('end')).error.kind).toBe('refused');
    expect(sessionOptions()).toHaveLength(1);
  });

  test('says when it is down and back, and ends if it stays down', async () => {
    const { logs, faults, open } = await start({ outageMs: 10 });
    const socket = await open();
    faults.add({ path: '/stream/*', kind: 'hold' });
    logs.cut(CEDAR);
    await socket.frame('link', ({ up }) => !up);
    await expect.poll(() => faults.held()).toBeTruthy();
    faults.release();
    await socket.frame('link', ({ up }) => up);

    faults.add({
      path: '/stream/*',
      kind: 'error',
      status: 401,
      body: { id: 'unauthorized', message: 'No' },
      times: 99,
    });
    logs.cut(CEDAR);
    expect((await socket.frame('end')).error.kind).toBe('platform_unavailable');
  });

  test('ends with the reason where there is no stream, or no longer a session', async () => {
    const { logs, apps, open } = await start();
    expect((await (await open(apps.noLogStream)).frame('end')).error).toEqual({
      kind: 'refused',
      message: expect.stringContaining('Private Space Logging'),
    });
    const socket = await open();
    stack.sandbox.authorizations.revoke(stack.sandbox.accounts.twoFactor.email);
    logs.cut(CEDAR);
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
  });
});

describe('a burst of 40 MB', () => {
  const burst = numbered(0, 20_000, ' x'.repeat(1000));
  const roomy = { bufferBytes: Infinity };

  test('reaches a phone that keeps up whole', async () => {
    const { logs, open } = await start({ patienceMs: 20_000 }, roomy);
    const socket = await open();
    logs.emit(CEDAR, burst);
    await socket.until(() => socket.frames.at(-1).lines?.at(-1) === burst.at(-1));
    expect(shown(socket.frames).every((line, index) => line === burst[index])).toBe(true);
  });

  test('reaches a phone that does not as a counted gap and the newest lines', async () => {
    const { logs, open } = await start({ patienceMs: 20 }, roomy);
    const socket = await open();
    socket.ws.pause();
    logs.emit(CEDAR, burst);
    // A flood resolves only once the backend has read all that came before it.
    await logs.flood(CEDAR, 1);
    logs.emit(CEDAR, ['last']);
    socket.ws.resume();
    await socket.until(() => socket.frames.at(-1).lines?.at(-1) === 'last');

    let next = 0;
    for (const { lines = [], dropped = 0 } of socket.frames) {
      next += dropped;
      for (const line of lines) if (next++ < burst.length) expect(line === burst[next - 1]).toBe(true);
    }
    expect(next).toBe(burst.length + 2);
    expect(socket.ofType('gap').length).toBeGreaterThan(0);
  });
});
