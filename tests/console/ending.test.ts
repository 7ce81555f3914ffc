import { expect, onTestFinished, test, vi } from 'vitest';
import { startRedis } from '../support/redis.ts';
import {
  consolesOn,
  CREATE,
  ended,
  lastDyno,
  openAtPrompt,
  openConsole,
  PATH,
  request,
  seen,
  setUp,
  STOP,
  STUBBORN,
  type,
} from './support.ts';

test('an ordinary exit is an end with no error', async () => {
  const { client } = await setUp();
  const { socket } = await openAtPrompt(client);
  type(socket, 'exit\r');
  expect(await socket.frame('end')).toEqual({ type: 'end' });
  expect(socket.ofType('status').at(-1)!.status).toBe('closed');
});

test.each([PATH, '/session'])('DELETE %s stops a dyno that ignores a hang-up', async (path) => {
  const { sandbox, oneOffs, stack } = await setUp({ program: 'pty' });
  const { email, password } = sandbox.accounts.noTwoFactor;
  const client = await stack.backend.client.signIn({ email, password });
  const { socket } = await openAtPrompt(client, STUBBORN);
  expect((await client.delete(path)).status).toBe(204);
  expect(sandbox.journal.count(STOP)).toBe(1);
  await socket.frame('end');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('SIGTERM, sent twice, stops every dyno before the backend exits', async () => {
  const { stack, sandbox, oneOffs, client } = await setUp({ program: 'pty' });
  const backend = await stack.spawnBackend();
  const { socket } = await openAtPrompt(client.at(backend.url), STUBBORN);
  sandbox.faults.add({ ...STOP, kind: 'hold' });
  backend.child.kill('SIGTERM');
  expect((await socket.frame('end')).error.message).toContain('shut down');
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  backend.child.kill('SIGTERM');
  sandbox.faults.release();
  expect(await backend.exited).toBe(0);
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('a console that is ended while Heroku is still asked for its dyno leaves none', async () => {
  const { stack, sandbox, client } = await setUp();
  sandbox.faults.add({ ...CREATE, kind: 'hold' });
  const starting = client.post(PATH, request());
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  const ending = client.delete(PATH);
  await expect.poll(async () => (await client.get(PATH)).status).toBe(404);
  sandbox.faults.release();
  expect([(await starting).body.status, (await ending).status]).toEqual(['closed', 204]);
  expect(lastDyno(stack)).toMatchObject({ running: false, ending: 'stop' });
});

test('while Heroku refuses the stop, the dyno is said to be possibly running, and can be stopped later', async () => {
  const { sandbox, oneOffs, client } = await setUp({ program: 'pty', tuning: { consoleRetryMs: 1 } });
  const { session } = await openAtPrompt(client, STUBBORN);
  const body = { id: 'forbidden', message: 'No.' };
  sandbox.faults.add({ ...STOP, kind: 'error', status: 403, body, times: Infinity });
  const stop = async () => (await client.post(`${session.attachUrl}/stop`)).body.ending;
  expect(await stop()).toMatchObject({ message: 'You ended the session.', dynoState: 'may_be_running' });
  expect((await ended(client)).ending.dynoState).toBe('may_be_running');
  expect(oneOffs.running()).toHaveLength(1);

  sandbox.faults.clear();
  expect((await stop()).dynoState).toBe('stopped');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('a 404 from the stop is final only for a dyno that was attached', async () => {
  const { stack, sandbox, oneOffs, client } = await setUp({ tuning: { consoleRetryMs: 100 } });
  oneOffs.configure({ notFoundMs: Infinity });
  await openAtPrompt(client);
  await client.delete(PATH);
  expect([(await ended(client)).ending.dynoState, sandbox.journal.count(STOP)]).toEqual(['stopped', 1]);

  oneOffs.configure({ rendezvousFault: 'reset' });
  await openConsole(client);
  await expect.poll(() => sandbox.journal.count(STOP)).toBeGreaterThan(1);
  expect((await consolesOn(client))[0].ending).toMatchObject({ dynoState: 'stopping', final: false });
  sandbox.finishTransitions();
  expect((await ended(client)).ending.dynoState).toBe('stopped');
  expect(lastDyno(stack)).toMatchObject({ running: false, ending: 'stop' });
});

test('a stop that Heroku fails is tried again', async () => {
  const { sandbox, oneOffs, client } = await setUp({ program: 'pty' });
  await openAtPrompt(client, STUBBORN);
  sandbox.faults.add({ ...STOP, kind: 'reset', times: 2 });
  expect((await client.delete(PATH)).status).toBe(204);
  await expect.poll(() => oneOffs.running()).toEqual([]);
  expect(sandbox.journal.count(STOP)).toBe(3);
});

test('a dyno whose connection Heroku drops is stopped too', async () => {
  const { stack, oneOffs, client } = await setUp({ program: 'pty' });
  const { socket } = await openAtPrompt(client, STUBBORN);
  oneOffs.dropConnection(lastDyno(stack).name);
  await socket.frame('end');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test.each([
  ['names Heroku’s hour of silence', 60, /hour with no input or output/],
  ['does not blame an hour that had traffic', 30, /^$/],
])('a console that Heroku hangs up on %s', async (_, silentMinutes, cause) => {
  const { stack, oneOffs, client } = await setUp({ program: 'pty' });
  const { socket } = await openAtPrompt(client, STUBBORN);
  onTestFinished(() => void vi.useRealTimers());
  const wait = (minutes) => vi.setSystemTime(Date.now() + minutes * 60_000);
  wait(60);
  oneOffs.print(lastDyno(stack).name, 'still working');
  await seen(socket, 'still working');
  wait(silentMinutes);
  oneOffs.dropConnection(lastDyno(stack).name);
  expect((await socket.frame('end')).error?.message ?? '').toMatch(cause);
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('the time limit ends a watched console, and says so', async () => {
  const { oneOffs, client } = await setUp({ env: { CONSOLE_MAX_SECONDS: '2' } });
  const { session, socket } = await openConsole(client);
  expect(Date.parse(session.expiresAt) - Date.parse(session.startedAt)).toBe(2000);
  expect((await socket.frame('end')).error.message).toContain('time limit');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('grace stops a console left at a prompt, but not a watched one', async () => {
  const { stack, sandbox, oneOffs, client } = await setUp({ env: { CONSOLE_GRACE_SECONDS: '1' } });
  await openAtPrompt(await stack.signIn(sandbox.accounts.colleague));
  const { session, socket } = await openAtPrompt(client);
  await socket.close();
  await expect.poll(() => oneOffs.list().map(({ running }) => running)).toEqual([true, false]);

  expect((await (await client.socket(session.attachUrl)).frame('end')).error.message).toContain(
    'no one attached',
  );
});

test('an expired session only detaches, and the next one reattaches and can stop the dyno', async () => {
  const { stack, sandbox, oneOffs, client: next } = await setUp({ program: 'pty' });
  const { email, password } = sandbox.accounts.noTwoFactor;
  const first = await stack.backend.client.signIn({ email, password });
  const { session, socket } = await openAtPrompt(first, STUBBORN);
  sandbox.authorizations.revoke(email);
  expect((await first.get('/apps')).status).toBe(401);
  expect((await socket.frame('end')).error.kind).toBe('session_expired');
  expect((await next.get(PATH)).status).toBe(404);

  const second = await stack.backend.client.signIn({ email, password });
  expect((await second.get('/consoles')).body).toMatchObject([{ id: session.id, status: 'connected' }]);
  await seen(await second.socket(session.attachUrl), 'irb(main)');
  await second.delete('/session');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('with no credential left, the backend hangs up', async () => {
  const { stack, sandbox } = await setUp({ env: { CONSOLE_GRACE_SECONDS: '1' } });
  const { email, password } = sandbox.accounts.noTwoFactor;
  const client = await stack.backend.client.signIn({ email, password });
  await openAtPrompt(client);
  sandbox.authorizations.revoke(email);
  await client.get('/apps');
  await expect.poll(() => lastDyno(stack)).toMatchObject({ running: false, ending: 'hangUp' });
});

test('signing out on one device leaves alone a console that another has taken over', async () => {
  const { stack, client } = await setUp();
  const { session } = await openAtPrompt(client);
  const tablet = await (await stack.signIn()).socket(session.attachUrl);
  await seen(tablet, 'irb(main)');
  expect((await client.get('/consoles')).body).toEqual([]);
  await client.delete('/session');
  type(tablet, '1+1\r');
  await seen(tablet, '=> 2');
});

test.for(['/apps', '/session'])(
  'after the backend is killed, the device’s next call, to %s, stops the leftover dyno',
  async (path) => {
    const { stack, sandbox, oneOffs, client } = await setUp({ program: 'pty' });
    const colleagues = oneOffs.addRunning('storefront', { command: STUBBORN });
    const killed = await stack.spawnBackend();
    const { session } = await openAtPrompt(client.at(killed.url), STUBBORN);
    await killed.kill();
    expect(sandbox.journal.count(STOP)).toBe(0);

    await client.call(path === '/session' ? 'DELETE' : 'GET', path);
    await expect.poll(() => oneOffs.running()).toMatchObject([{ name: colleagues }]);
    if (path === '/session') return;
    expect(await ended(client)).toMatchObject({
      id: session.id,
      command: '',
      dyno: session.dyno,
      ending: {
        message: expect.stringMatching(/stopped without warning.*output was lost/),
        dynoState: 'stopped',
      },
    });
  },
);

test('with Redis, another instance leaves a live console alone, and stops it once it is asked for consoles', async () => {
  const redis = await startRedis();
  onTestFinished(() => redis.close());
  const { stack, sandbox, oneOffs, client } = await setUp({ program: 'pty', env: { REDIS_URL: redis.url } });
  const killed = await stack.spawnBackend();
  await openAtPrompt(client.at(killed.url), STUBBORN);
  await client.get('/apps/storefront');
  await killed.kill();
  expect(sandbox.journal.count(STOP)).toBe(0);

  expect((await ended(client)).ending.dynoState).toBe('stopped');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});
