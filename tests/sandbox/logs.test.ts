import { get } from 'node:http';
import { expect } from 'vitest';
import { test as base } from './fixtures.ts';

const test = base.extend({
  async read({ sandbox, call }, use) {
    sandbox.logs.configure({ announceSessions: false });
    await use(async (app, { accept = 'text/plain', ...body } = {}) => {
      const session = await call(`POST /apps/${app}/log-sessions`, {
        body: { tail: true, lines: 0, ...body },
      });
      const url = session.body.logplex_url;
      const response = await new Promise((resolve, reject) =>
        get(url, { headers: { accept } }, resolve).on('error', reject),
      );
      const closed = new Promise((resolve) => response.on('close', resolve));
      const stream = { url, response, closed, text: '' };
      response.setEncoding('utf8').on('data', (text) => (stream.text += text));
      return stream;
    });
  },
});

const lineCount = ({ text }) => text.split('\n').length - 1;

test('history is the last 1,500 lines, and a URL works once', async ({ sandbox, read }) => {
  const last = sandbox.logs.say('storefront', 'last');
  const stream = await read('storefront', { lines: 5000, tail: false });
  await stream.closed;
  expect(lineCount(stream)).toBe(1500);
  expect(stream.text.endsWith(`${last}\n`)).toBe(true);
  expect((await fetch(stream.url)).status).toBe(404);
});

test.for([
  ['storefront', 'sse', 'text/event-stream', /^id: \d+\ndata: one\n\nid: \d+\ndata: two\n\n$/],
  ['storefront', 'sse', 'text/plain', /^one\ntwo\n$/],
  ['storefront', 'plain', 'text/event-stream', /^one\ntwo\n$/],
  ['search-api', 'plain', 'text/event-stream', /^id: \d+\ndata: one\n\n/],
  ['search-api', 'sse', 'text/plain', /^onetwo$/],
])('%s, with Cedar on %s, asked for %s', async ([app, cedarFormat, accept, wire], { sandbox, read }) => {
  sandbox.logs.configure({ cedarFormat });
  const stream = await read(app, { accept });
  sandbox.logs.emit(app, ['one', 'two']);
  await expect.poll(() => stream.text).toMatch(wire);
});

test('traffic ties router lines to Rails lines by request id', ({ sandbox }) => {
  const history = sandbox.logs.history('storefront');
  const [, id] = /request_id=(\S+)/.exec(history.find((line) => line.includes('status=200')));
  expect(history.filter((line) => line.includes(`app[web.1]: [${id}]`)).length).toBeGreaterThanOrEqual(3);
  expect(sandbox.logs.history('payment-webhooks').join()).toMatch(/KeyError.*to crashed.*code=H10/);
  expect(sandbox.logs.history('legacy-admin').join()).toContain('code=H80');
});

test('a steady rate and a flood reach every reader whole', async ({ sandbox, read }) => {
  const streams = [await read('storefront'), await read('storefront')];
  sandbox.logs.setRate('storefront', 2000);
  await expect.poll(() => sandbox.logs.written('storefront')).toBeGreaterThan(100);
  sandbox.logs.setRate('storefront', 0);
  const before = sandbox.logs.written('storefront');
  await sandbox.logs.flood('storefront', 20_500);
  await expect.poll(() => streams.map(lineCount)).toEqual([before + 20_500, before + 20_500]);

  streams[0].response.destroy();
  await expect.poll(() => sandbox.logs.openStreams()).toBe(1);
});

test.for([true, false])('a cut falls on its byte (clean: %s)', async (clean, { sandbox, read }) => {
  sandbox.logs.emit('storefront', ['abcdef']);
  sandbox.logs.cutNext('storefront', { afterBytes: 9, clean });
  const stream = await read('storefront', { lines: 1 });
  sandbox.logs.emit('storefront', ['ghijkl']);
  await stream.closed;
  expect([stream.text, stream.response.complete]).toEqual(['abcdef\ngh', clean]);
});

test('a stalled stream can keep its heartbeats, and carries no lines', async ({ sandbox, read }) => {
  sandbox.logs.configure({ heartbeatMs: 5 });
  const stream = await read('storefront');
  sandbox.logs.stall('storefront', { heartbeats: true });
  sandbox.logs.emit('storefront', ['lost']);
  stream.text = '';
  await expect.poll(() => stream.text).toMatch(/^\0{3,}$/);
});

test('a Fir stream can start late, with no headers before its first line and no heartbeat', async ({
  sandbox,
  read,
}) => {
  sandbox.logs.configure({ lateHeaders: true, firSetupMs: 100, heartbeatMs: Infinity });
  let stream;
  void read('search-api').then((opened) => (stream = opened));
  await expect.poll(() => sandbox.journal.count({ path: '/stream/*' })).toBe(1);
  await expect.poll(() => sandbox.logs.openStreams()).toBe(1);
  expect(stream).toBeUndefined();
  sandbox.logs.emit('search-api', ['first']);
  await expect.poll(() => stream?.text).toBe('first');
});

test('a reader that falls behind is told how many lines it lost', async ({ sandbox, read }) => {
  sandbox.logs.configure({ bufferBytes: 1000 });
  const stream = await read('storefront');
  for (const line of ['x'.repeat(200_000), 'lost', 'lost']) sandbox.logs.emit('storefront', [line]);
  await expect
    .poll(() => stream.text.slice(200_000))
    .toMatch(/^\n\S+ heroku\[logplex\]: L11 .* dropped 2 messages/);
});
