import { ConsoleSession } from '@heroku-management/contract';
import { expect, test } from 'vitest';
import {
  consolesOn,
  CREATE,
  lastDyno,
  openAtPrompt,
  openConsole,
  outputOf,
  PATH,
  request,
  seen,
  setUp,
  type,
} from './support.ts';

test('a console is answered while its dyno boots, drops input until then, and hides Heroku’s address', async () => {
  const { stack, sandbox, client } = await setUp();
  sandbox.setTimings({ oneOffBootMs: Infinity });
  const { session, socket } = await openConsole(client, '  rails console ');
  expect(ConsoleSession.parse(session)).toMatchObject({
    command: 'rails console',
    status: 'connecting',
    cols: 80,
    endedAt: null,
  });
  expect(session.attachUrl).toBe(`/apps/${session.appId}/console/${session.id}`);
  expect(await socket.frame('status')).toEqual({ type: 'status', status: 'connecting', replayEnd: 0 });

  type(socket, 'too early\r');
  socket.ws.ping();
  await new Promise((resolve) => socket.ws.once('pong', resolve));
  sandbox.finishTransitions();
  await seen(socket, 'irb(main):001>');
  type(socket, '1+1\r');
  await seen(socket, '=> 2');
  expect(lastDyno(stack)).toMatchObject({
    command: 'rails console',
    input: '1+1\r',
    timeToLive: 86_400,
    env: { COLUMNS: '80', LINES: '24', IRB_USE_AUTOCOMPLETE: 'false', PAGER: 'cat' },
  });
  expect(outputOf(socket)).not.toContain('rendezvous');
  expect(stack.backend.output()).not.toMatch(/1\+1|rendezvous:/);
});

test('a double tap, by name and by id, starts one dyno', async () => {
  const { sandbox, oneOffs, client } = await setUp();
  const paths = [PATH, `/apps/${sandbox.app('storefront').id}/console`, '/apps/StoreFront/console'];
  const answers = await Promise.all(paths.slice(0, 2).map((path) => client.post(path, request())));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(oneOffs.list()).toHaveLength(1);
  for (const path of paths) expect((await client.get(path)).status).toBe(200);
});

test('no other account can see, end or attach to a console, and each may have its own', async () => {
  const { stack, sandbox, client } = await setUp();
  const { session, socket } = await openAtPrompt(client);
  const colleague = await stack.signIn(sandbox.accounts.colleague);

  expect((await colleague.get(PATH)).status).toBe(404);
  expect((await colleague.delete(PATH)).status).toBe(404);
  expect((await colleague.get('/consoles')).body).toEqual([]);
  const intruder = await colleague.socket(session.attachUrl);
  await intruder.closed;
  expect(intruder.frames).toMatchObject([{ type: 'end', error: { kind: 'not_found' } }]);

  await openAtPrompt(colleague);
  type(socket, '1+1\r');
  await seen(socket, '=> 2');
});

test.each([
  [{ command: ' ' }, 'Enter a command'],
  [{ cols: 0 }, 'cols'],
  [{ rows: 0 }, 'rows'],
])('%j is refused before Heroku hears of it', async (change, words) => {
  const { oneOffs, client } = await setUp();
  const { status, body } = await client.post(PATH, { ...request(), ...change });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(words)]);
  expect(oneOffs.list()).toEqual([]);
});

test('the plan’s limit is told verbatim with the dynos that use it, and none of them is stopped', async () => {
  const { sandbox, oneOffs, client } = await setUp();
  const name = oneOffs.addRunning(sandbox.apps.eco, { command: 'rake db:backfill', ageSeconds: 3900 });
  const path = `/apps/${sandbox.apps.eco}/console`;
  expect((await client.post(path, request())).body.error).toEqual({
    kind: 'refused',
    message: `Cannot run more than 1 Eco size dynos.\n\nOne-off dynos running now:\n${name}: rake db:backfill (1 h 5 min)`,
  });
  expect(oneOffs.running()).toHaveLength(1);
  expect((await client.get(path)).status).toBe(404);
});

test('a read-only app is forbidden', async () => {
  const { sandbox, client } = await setUp();
  expect((await client.post(`/apps/${sandbox.apps.readOnly}/console`, request())).status).toBe(403);
});

test('a release that is still arriving is waited for twice, and no other failure is sent again', async () => {
  const { sandbox, client } = await setUp();
  const notReady = {
    ...CREATE,
    kind: 'error',
    status: 409,
    body: { id: 'conflict', message: 'Not ready.' },
  } as const;
  sandbox.faults.add({ ...notReady, times: 3 });
  expect((await client.post(PATH, request())).body.error).toEqual({ kind: 'refused', message: 'Not ready.' });
  sandbox.faults.add({ ...CREATE, kind: 'reset' });
  expect((await client.post(PATH, request())).status).toBe(502);
  expect(sandbox.journal.count(CREATE)).toBe(4);

  sandbox.faults.add({ ...notReady, times: 2 });
  expect((await client.post(PATH, request())).status).toBe(200);
});

test.each([
  [`POOL=2 rails runner 'print "pool " + ENV["POOL"]'`, 'pool 2'],
  [`rails runner 'print 1' && rails runner "print '\\$HOME'" # it's a comment`, '1$HOME'],
  ["launcher rails runner 'print 3'", '3'],
])('`%s` prints the same behind the launcher as on Cedar', async (command, printed) => {
  const { sandbox, client } = await setUp({ program: 'pty' });
  sandbox.addApp({ name: 'buildpacks', stack: 'cnb' });
  const { session, socket } = await openConsole(client, command, '/apps/buildpacks/console');
  await socket.frame('end');
  expect([session.command, outputOf(socket)]).toEqual([command, printed]);
});

test('the dyno gets the size that was asked for, and Heroku’s refusal of one is told', async () => {
  const { stack, client } = await setUp();
  expect((await client.post(PATH, { ...request(), size: 'Huge' })).body.error.message).toContain(
    'No such size',
  );
  expect(await consolesOn(client)).toEqual([]);
  await client.post(PATH, { ...request(), size: 'Performance-M' });
  expect(lastDyno(stack).size).toBe('Performance-M');
});

test.each([
  ['reset', /cannot reach 127\.0\.0\.1 on port \d+/],
  ['silent', /cannot reach 127\.0\.0\.1 on port \d+/],
  ['untrustedCertificate', /certificate of 127\.0\.0\.1 could not be verified/],
] as const)(
  'a rendezvous that is %s names its cause, and the dyno is stopped',
  async (rendezvousFault, cause) => {
    const { stack, oneOffs, client } = await setUp({
      tuning: rendezvousFault === 'silent' ? { consoleConnectMs: 100 } : {},
    });
    oneOffs.configure({ rendezvousFault });
    const { socket } = await openConsole(client);
    expect((await socket.frame('end')).error.message).toMatch(cause);
    expect(socket.ofType('status').at(-1)!.status).toBe('error');
    await expect.poll(() => lastDyno(stack)).toMatchObject({ running: false, ending: 'stop' });
  },
);

test('a dyno that never boots is given up', async () => {
  const { sandbox, oneOffs, client } = await setUp({ tuning: { consoleBootMs: 50 } });
  sandbox.setTimings({ oneOffBootMs: Infinity });
  const { socket } = await openConsole(client);
  expect((await socket.frame('end')).error.message).toContain('did not start');
  await expect.poll(() => oneOffs.running()).toEqual([]);
});

test('a dyno in a Private Space gets longer to boot', async () => {
  const { sandbox, client } = await setUp({ tuning: { consoleBootMs: 1 } });
  sandbox.addApp({ name: 'in-a-space', space: { name: 'space', shield: false } });
  sandbox.setTimings({ oneOffBootMs: 200 });
  const { socket } = await openAtPrompt(client, 'irb', '/apps/in-a-space/console');
  expect(socket.ofType('end')).toEqual([]);
});

test('a command that exits at once keeps its output for a late socket, and blocks no new console', async () => {
  const { client } = await setUp({ program: 'pty' });
  const { body: session } = await client.post(PATH, request('rails consoel'));
  await expect.poll(async () => (await client.get(PATH)).status).toBe(404);
  expect((await client.post(PATH, request('cat'))).status).toBe(200);

  const socket = await client.socket(session.attachUrl);
  expect(await socket.frame('end')).toEqual({ type: 'end' });
  expect(outputOf(socket)).toBe('Unrecognized command "consoel"\r\n');
  expect(socket.frames[0]).toMatchObject({ status: 'closed' });
});
