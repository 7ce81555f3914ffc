import { afterEach, describe, expect, test } from 'vitest';
import { START_CURSOR } from '../../contract/src/index.ts';
import { testProxy } from '../backend/fixtures.ts';
import { startStack } from '../support/stack.ts';
import { GAP, lastCursor, numbered, shown } from './reader.ts';

const CEDAR = 'storefront';
const NEW_SESSION = { method: 'POST', path: '/apps/*/log-sessions' };
const refusal = (status, id) => ({ kind: 'error', status, body: { id, message: 'No.' } });
const AWKWARD_FIR = { heartbeatMs: Infinity, lateHeaders: true, firSetupMs: 20 };
const sessionOptions = () => stack.sandbox.journal.list(NEW_SESSION).map(({ body }) => body);
let stack;
afterEach(() => stack.close());

async function start(timing = {}, settings = {}, tuning = {}) {
  stack = await startStack({
    sandbox: { logs: { historyLines: 0, announceSessions: false, ...settings } },
    tuning: { ...tuning, logs: { batchMs: 5, retryMs: 1, ...timing } },
  });
  const client = await stack.signIn();
  const { logs, faults, journal, apps } = stack.sandbox;
  async function open(app = CEDAR, query = {}, from = client) {
    const socket = await from.socket(`/apps/${app}/logs?${new URLSearchParams(query)}`);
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
  expect(socket.frames[0]).toEqual({ type: 'ready', history: true, now: expect.any(Number) });
  expect(lastCursor(socket.frames)).toMatch(/^[\d.]+$/);

  await socket.close();
  await expect.poll(() => logs.openStreams()).toBe(0);
});

test('invalid UTF-8 is replaced, also where a line ends inside a character', async () => {
  const { logs, open } = await start({}, { cedarFormat: 'plain' });
  const socket = await open();
  logs.emitBytes(CEDAR, Buffer.from('a\xffb\ncut \xe6\xb3\n\xc3\xa9\n', 'latin1'));
  await expectShown(socket, ['a\ufffdb', 'cut \ufffd', 'é']);
});

describe('going on from a cursor', () => {
  test('shows no gap anywhere within the history, on any instance', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 50));
    started.logs.emit(CEDAR, numbered(51, 1496));
    const other = started.client.at((await stack.addBackend()).url);
    await expectShown(await started.open(CEDAR, { after: cursor }, other), numbered(51, 1496));
  });

  test('repeats nothing when Heroku’s stream breaks before any new line', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 5));
    started.logs.cutNext(CEDAR, { afterBytes: 5 * `id: 0\ndata: ${numbered(1, 1)}\n\n`.length });
    const socket = await started.open(CEDAR, { after: cursor });
    await expect.poll(started.sessions).toBe(3);
    started.logs.emit(CEDAR, numbered(6, 1));
    await expectShown(socket, numbered(6, 1));
  });

  test.each([0, 1495])(
    'says that the client is current only once it has all %i missed lines',
    async (count) => {
      const started = await start({ idleMs: 60_000, openingMs: count > 0 ? 60_000 : 10 });
      const after = await cursorAfter(started, numbered(1, 5));
      const missed = numbered(6, count, ' x'.repeat(50));
      started.logs.emit(CEDAR, missed);
      const socket = await started.open(CEDAR, { after });
      const current = await socket.until(() => socket.frames.find(({ asOf }) => asOf > 0));
      expect(shown(socket.frames.slice(0, socket.frames.indexOf(current) + 1))).toEqual(missed);
    },
  );

  test('shows a gap past the history', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, numbered(1, 50));
    started.logs.emit(CEDAR, numbered(51, 1501));
    await expectShown(await started.open(CEDAR, { after: cursor }), [GAP, ...numbered(52, 1500)]);
  });

  test('keeps count inside a run of identical lines', async () => {
    const started = await start();
    const same = (count) => Array(count).fill(numbered(0, 1)[0]);
    const cursor = await cursorAfter(started, [...numbered(1, 5), ...same(700)]);
    started.logs.emit(CEDAR, [...same(300), 'last']);
    await expectShown(await started.open(CEDAR, { after: cursor }), [...same(300), 'last']);
  });

  test('shows a gap where a run of identical lines outlasts the history', async () => {
    const started = await start();
    const cursor = await cursorAfter(started, Array(20).fill('same'));
    started.logs.emit(CEDAR, Array(2000).fill('same'));
    await (await started.open(CEDAR, { after: cursor })).frame('gap');
  });

  test('shows a gap for a history that was lost, and for a cursor that is not one', async () => {
    const started = await start({ settleMs: 30 });
    const cursor = await cursorAfter(started, numbered(1, 5));
    started.logs.clearHistory(CEDAR);
    started.logs.emit(CEDAR, numbered(9, 2));
    for (const after of [cursor, 'junk'])
      await expectShown(await started.open(CEDAR, { after }), [GAP, ...numbered(9, 2)]);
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
    const cursor = lastCursor(socket.frames);
    await expectShown(await open(CEDAR, { after: cursor }), numbered(7, 1));
  });
});

describe('a log that was empty before a break', () => {
  test('is current again if it is still empty', async () => {
    const { open } = await start({ settleMs: 20 });
    const socket = await open(CEDAR, { after: START_CURSOR });
    await socket.frame('ping', ({ asOf }) => asOf > 0);
    expect(shown(socket.frames)).toEqual([]);
  });

  test.each([
    [150, numbered(1, 150)],
    [1600, [GAP, ...numbered(101, 1500)]],
  ])('has all %i lines or a gap, whichever link broke', async (count, expected) => {
    const { logs, faults, open } = await start({ settleMs: 300 });
    const socket = await open();
    faults.add({ ...NEW_SESSION, kind: 'hold' });
    logs.cut(CEDAR);
    await expect.poll(() => faults.held()).toBeTruthy();
    logs.emit(CEDAR, numbered(1, count));
    faults.release();
    await expectShown(socket, expected);
    await expectShown(await open(CEDAR, { after: START_CURSOR }), expected);
  });
});

describe('earlier history', () => {
  const untilEarlier = (socket) => socket.frame('earlier', ({ done }) => done);
  const linesIn = (socket, type) => socket.ofType(type).flatMap(({ lines }) => lines);

  test.each([0, 40, 700, 1500])('of %i lines follows the newest 100, for one log session', async (count) => {
    const { logs, open } = await start(count > 0 ? { openingMs: 500 } : { settleMs: 50 });
    const history = numbered(1, count, ' x'.repeat(50));
    logs.emit(CEDAR, history);
    const socket = await open(CEDAR, { earlier: 0 });
    await untilEarlier(socket);
    expect(linesIn(socket, 'lines')).toEqual(history.slice(-100));
    expect(shown(socket.frames)).toEqual(history);
    expect(socket.frames[1].type).toBe(count > 0 ? 'lines' : 'ping');
    expect(sessionOptions()).toEqual([{ lines: 1500, tail: true }]);
  });

  test.each([
    ['an exact count', 100],
    ['a count that Heroku’s history does not bear out', 97],
  ])('ends just before the client’s first line, given %s', async (_, earlier) => {
    const { logs, open } = await start();
    const history = Array.from({ length: 400 }, (_, index) => `stamp-${index}. app[web.1]: the same`);
    logs.emit(CEDAR, history);
    const first = await open();
    await expectShown(first, history.slice(-100));
    const socket = await open(CEDAR, { after: lastCursor(first.frames), earlier, before: 'stamp-300.' });
    await untilEarlier(socket);
    expect(shown(socket.frames)).toEqual(history.slice(0, 300));
  });

  test('is empty on Fir', async () => {
    const { apps, open } = await start();
    expect((await untilEarlier(await open(apps.fir, { earlier: 0 }))).lines).toEqual([]);
  });
});

describe('Heroku’s stream', () => {
  test('leaves the client behind for as long as it is broken', async () => {
    const { logs, faults, open } = await start({ idleMs: 10, settleMs: 20 });
    const socket = await open();
    faults.add({ ...NEW_SESSION, kind: 'hold' });
    logs.cut(CEDAR);
    await expect.poll(() => faults.held()).toBeTruthy();
    const seen = socket.ofType('ping').length;
    const { asOf } = await socket.until(() => socket.ofType('ping')[seen + 5]);
    expect(socket.ofType('ping')[seen + 4].asOf).toBe(asOf);
    faults.release();
    await socket.frame('ping', (ping) => ping.asOf > asOf);
  });

  test.each([
    ['a busy Cedar app', 'main', 20],
    ['a busy Fir app', 'fir', 20],
    ['a quiet Fir app', 'fir', 0],
    ['a busy Fir app that starts late', 'fir', 20, AWKWARD_FIR],
    ['a quiet Fir app with no heartbeats or headers', 'fir', 0, AWKWARD_FIR],
  ])('is renewed with no gap on %s', async (_, name, linesEachTime, settings = { heartbeatMs: 10 }) => {
    const { logs, apps, open, sessions } = await start(
      { renewMs: 60, firSetupMs: 50, ...(linesEachTime ? { settleMs: 5000 } : { overlapMs: 200 }) },
      settings,
    );
    const socket = await open(apps[name]);
    await expect.poll(() => logs.openStreams()).toBeGreaterThan(0);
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
    logs.emitBytes(CEDAR, ':\n\n');
    spoil(logs);
    logs.emit(CEDAR, numbered(6, 5));
    await expectShown(socket, numbered(1, 10));
  });

  test.each(['main', 'fir'])(
    'is left open while it is silent, if it has shown no heartbeat (%s)',
    async (name) => {
      const { logs, apps, open, sessions } = await start(
        { stallMs: 20, idleMs: 200 },
        { heartbeatMs: Infinity },
      );
      const socket = await open(apps[name]);
      logs.emitBytes(apps[name], ': a greeting\n\n');
      await socket.frame('ping');
      logs.emit(apps[name], ['one']);
      await expectShown(socket, ['one']);
      expect(sessions()).toBe(1);
    },
  );

  test('is waited for past the deadline on Fir, and not on Cedar, when no headers come', async () => {
    const settings = { heartbeatMs: Infinity, lateHeaders: true };
    const { logs, apps, open } = await start({ firSetupMs: 10 }, settings, { herokuDeadlineMs: 1000 });
    const socket = await open(apps.fir);
    expect((await (await open()).frame('end')).error.kind).toBe('timeout');
    logs.emit(apps.fir, ['one']);
    await expectShown(socket, ['one']);
  });

  test.each([
    ['at once', 'main', false],
    ['after the stream counted as open', 'fir', true],
  ])('names the backend’s IP address for a 403 that comes %s', async (_, name, isLate) => {
    const { faults, apps, open, sessions } = await start({ firSetupMs: 1 }, { trustsReader: false });
    if (isLate) faults.add({ path: '/stream/*', kind: 'hold' });
    const socket = await open(apps[name]);
    await expect.poll(sessions).toBe(1);
    faults.release();
    expect((await socket.frame('end')).error).toEqual({
      kind: 'refused',
      message: expect.stringMatching(/backend’s IP address.*trusted IP ranges/),
    });
    expect(sessions()).toBe(1);
  });

  test.each([
    { cedarFormat: 'plain', contentType: 'text/html' },
    { cedarFormat: 'sse', contentType: 'text/html' },
    { tls: true },
  ])('is read with %j', async (settings) => {
    const { logs, open } = await start({}, settings);
    logs.emit(CEDAR, numbered(1, 3));
    await expectShown(await open(), numbered(1, 3));
  });

  test('costs one call once the backend knows the app by its id', async () => {
    const { client, open } = await start();
    const { id } = (await client.get('/apps')).body.find(({ name }) => name === CEDAR);
    for (let times = 0; times < 3; times++) await (await open(id)).frame('ready');
    expect(stack.sandbox.journal.count({ method: 'GET', path: `/apps/${CEDAR}` })).toBe(1);
    expect(sessionOptions()).toHaveLength(3);
  });

  test('shows a gap after any break on Fir', async () => {
    const { logs, apps, open } = await start();
    const socket = await open(apps.fir);
    expect(socket.frames).toEqual([{ type: 'ready', history: false, now: expect.any(Number) }]);
    logs.emit(apps.fir, ['one']);
    await expectShown(socket, ['one']);
    logs.cut(apps.fir);
    await expectShown(socket, ['one', GAP]);
    await expectShown(await open(apps.fir, { after: lastCursor(socket.frames) }), [GAP]);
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

test('a burst of 40 MB reaches a phone that keeps up whole', async () => {
  const burst = numbered(0, 20_000, ' x'.repeat(1000));
  const { logs, open } = await start({ linkQueueMs: 20_000 }, { bufferBytes: Infinity });
  const socket = await open();
  logs.emit(CEDAR, burst);
  await socket.until(() => socket.frames.findLast(({ lines }) => lines)?.lines.at(-1) === burst.at(-1));
  expect(shown(socket.frames).every((line, index) => line === burst[index])).toBe(true);
});

test('lines are compressed for a client that offers it', async () => {
  const { client, logs } = await start();
  logs.emit(CEDAR, numbered(1, 100));
  const link = await testProxy(stack.url);
  const socket = await client.at(link.url).socket(`/apps/${CEDAR}/logs`);
  await expectShown(socket, numbered(1, 100));
  expect(link.bytesReceived()).toBeLessThan(numbered(1, 100).join('').length / 4);
});
