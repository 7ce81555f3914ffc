import { expect, onTestFinished, test } from 'vitest';
import { BACKLOG_LIMIT } from '../../server/src/console/Backlog.ts';
import { WINDOW } from '../../server/src/console/Viewer.ts';
import { startProxy } from '../support/proxy.ts';
import { lastDyno, offsetOf, openAtPrompt, outputOf, PATH, seen, setUp, type } from './support.ts';

const numbered = (length: number): string =>
  Array.from({ length: length / 8 }, (_, index) => String(index).padStart(7, '0') + '\n').join('');

test('characters that are split across packets arrive whole, and offsets count UTF-16 units', async () => {
  const { stack, oneOffs, client } = await setUp();
  const { socket } = await openAtPrompt(client);
  const before = offsetOf(socket);
  for (const byte of Buffer.from('é日🎉')) {
    oneOffs.print(lastDyno(stack).name, Uint8Array.of(byte));
    await new Promise(setImmediate);
  }
  await seen(socket, 'é日🎉');
  expect(offsetOf(socket) - before).toBe(4);
});

test('a new socket gets what was missed, once, and is told where the replay ends', async () => {
  const { stack, oneOffs, client } = await setUp();
  const { session, socket } = await openAtPrompt(client);
  socket.ws.terminate();
  oneOffs.print(lastDyno(stack).name, 'missed\r\n');
  await expect.poll(async () => (await client.get(PATH)).body.busy).toBe(true);

  const next = await client.socket(`${session.attachUrl}?from=${offsetOf(socket)}`);
  await seen(next, 'missed');
  expect(outputOf(next)).toBe('missed\r\n');
  expect(next.frames[0]).toEqual({ type: 'status', status: 'connected', replayEnd: offsetOf(next) });
  expect(lastDyno(stack).input).toBe('');
});

test('only a cursor query that nobody answered is owed to the next socket', async () => {
  const { stack, oneOffs, client } = await setUp({ program: 'pty' });
  const { body: session } = await client.post(PATH, {
    command: 'stty raw -echo; printf "\\033[6n"; cat >/dev/null',
    cols: 80,
    rows: 24,
  });
  const first = await client.socket(session.attachUrl);
  await first.until(() => outputOf(first).endsWith('\x1b[6n'));

  const second = await client.socket(session.attachUrl);
  expect((await second.frame('status')).awaitsCursor).toBe(true);
  type(second, '\x1b[1;1R');
  await expect.poll(() => lastDyno(stack).input).toBe('\x1b[1;1R');
  expect((await (await client.socket(session.attachUrl)).frame('status')).awaitsCursor).toBeUndefined();
  expect(oneOffs.running()).toHaveLength(1);
});

test('with no socket the dyno is read at full speed, and output older than 1 Mi is a gap', async () => {
  const { stack, oneOffs, client } = await setUp();
  const { session, socket } = await openAtPrompt(client);
  type(socket, 'sleep\r');
  await seen(socket, 'sleep');
  await socket.close();
  const output = `${numbered(3 * BACKLOG_LIMIT)}irb(main):002> `;
  oneOffs.print(lastDyno(stack).name, output);
  await expect.poll(async () => (await client.get(PATH)).body.busy).toBe(false);

  const next = await client.socket(`${session.attachUrl}?from=${offsetOf(socket)}`);
  await next.until(() => offsetOf(next) === offsetOf(socket) + output.length);
  expect(next.frames.slice(0, 3).map((frame) => frame.type)).toEqual(['status', 'gap', 'output']);
  expect(outputOf(next) === output.slice(-BACKLOG_LIMIT)).toBe(true);
});

test('a socket that keeps up loses nothing, and is never sent much more than the window ahead', async () => {
  const { stack, oneOffs, client } = await setUp();
  const { socket } = await openAtPrompt(client);
  const prompt = outputOf(socket);
  const output = numbered(2 * BACKLOG_LIMIT);
  oneOffs.print(lastDyno(stack).name, output);

  for (let acked = 0; acked < prompt.length + output.length;) {
    await socket.until(() => offsetOf(socket) > acked);
    expect(offsetOf(socket) - acked).toBeLessThanOrEqual(WINDOW + 64 * 1024);
    acked = offsetOf(socket);
    socket.send({ type: 'ack', offset: acked });
  }
  expect(outputOf(socket) === prompt + output).toBe(true);
  expect(socket.ofType('gap')).toEqual([]);
});

test('a socket that draws nothing is dropped, whatever it claims, and the dyno goes on', async () => {
  const { stack, oneOffs, client } = await setUp({ tuning: { consoleStallMs: 200 } });
  const { session, socket } = await openAtPrompt(client);
  socket.send({ type: 'ack', offset: 1e12 });
  type(socket, 'sleep\r');
  await seen(socket, 'sleep');
  oneOffs.print(lastDyno(stack).name, `${numbered(BACKLOG_LIMIT / 2)}irb(main):002> `);
  await socket.closed;
  expect(socket.ofType('end')).toEqual([]);
  expect(offsetOf(socket)).toBeLessThan(2 * WINDOW);

  await expect.poll(async () => (await client.get(PATH)).body.busy).toBe(false);
  await seen(await client.socket(`${session.attachUrl}?from=${offsetOf(socket)}`), 'irb(main):002>');
});

test('Ctrl-C skips a flood that a slow terminal has not drawn, says so, and keeps its end', async () => {
  const { stack, oneOffs, client } = await setUp();
  const { socket } = await openAtPrompt(client);
  const flood = numbered(2 * BACKLOG_LIMIT);
  oneOffs.print(lastDyno(stack).name, flood);
  await socket.until(() => offsetOf(socket) >= WINDOW);
  type(socket, '\x03');
  socket.ws.on('message', () => socket.send({ type: 'ack', offset: offsetOf(socket) }));

  await seen(socket, `${flood.slice(-8000)}^C\r\nirb(main):001> `);
  expect(outputOf(socket).length).toBeLessThan(flood.length);
  const afterGap = socket.frames.slice(socket.frames.findIndex((frame) => frame.type === 'gap'));
  expect(afterGap.find((frame) => frame.type === 'output')!.data).toMatch(/^\d{7}\n/);
  expect(offsetOf(socket)).toBe(flood.length + 'irb(main):001> ^C\r\nirb(main):001> '.length);
});

test('on a slow link little is left in the network when Ctrl-C comes, and little is sent after it', async () => {
  const { stack, oneOffs, client } = await setUp();
  const link = await startProxy(stack.url);
  onTestFinished(() => link.close());
  const { socket } = await openAtPrompt(client.at(link.url));
  socket.ws.on('message', () => socket.send({ type: 'ack', offset: offsetOf(socket) }));
  link.limit(800);
  oneOffs.print(lastDyno(stack).name, numbered(BACKLOG_LIMIT));
  await socket.until(() => offsetOf(socket) > 80_000);
  const before = outputOf(socket).length;
  type(socket, '\x03');
  await seen(socket, '^C\r\nirb(main):001> ');
  expect(outputOf(socket).length - before).toBeLessThan(WINDOW / 2);
});

test('input with an id is confirmed, and a later socket learns which was the last to arrive', async () => {
  const { client } = await setUp();
  const { session, socket } = await openAtPrompt(client);
  socket.send({ type: 'input', data: '1+1\r', id: 'first' });
  expect(await socket.frame('received')).toEqual({ type: 'received', id: 'first' });

  socket.ws.pause();
  const next = await client.socket(session.attachUrl);
  expect((await next.frame('status')).lastInput).toBe('first');
  // What the old link delivers late must not run, because the user has been told that it did not arrive.
  socket.send({ type: 'input', data: '20+20\r', id: 'late' });
  socket.ws.resume();
  await socket.closed;
  type(next, '2+2\r');
  await seen(next, '=> 4');
  expect(outputOf(next)).not.toContain('20+20');
});

test('a new socket takes over, and the old one is ended', async () => {
  const { stack, client } = await setUp();
  const { session, socket } = await openAtPrompt(client);
  const tablet = await (await stack.signIn()).socket(session.attachUrl);
  expect((await socket.frame('end')).error.kind).toBe('conflict');
  await seen(tablet, 'irb(main)');
  type(tablet, '1+1\r');
  await seen(tablet, '=> 2');
});

test('the socket hears when a command runs, and a half-typed line is none', async () => {
  const { client } = await setUp();
  const { socket } = await openAtPrompt(client);
  const isBusy = async () => (await client.get('/consoles')).body[0].busy;
  type(socket, 'sleep');
  await seen(socket, 'sleep');
  expect(await isBusy()).toBe(false);
  type(socket, '\r');
  await socket.until(() => socket.ofType('activity').at(-1)!.busy);
  expect(await isBusy()).toBe(true);
  type(socket, '\x03');
  await socket.until(() => !socket.ofType('activity').at(-1)!.busy);
});

test('a frame outside the contract ends its socket and not the console', async () => {
  const { client } = await setUp();
  const { socket } = await openAtPrompt(client);
  socket.send({ type: 'input', data: 5 });
  expect((await socket.frame('end')).error.kind).toBe('invalid');
  expect((await client.get(PATH)).body.status).toBe('connected');
});
