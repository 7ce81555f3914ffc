import { randomUUID } from 'node:crypto';
import ssh2 from 'ssh2';
import { expect, test } from 'vitest';
import { keyComment } from '../../server/src/heroku/console/sshKeys.ts';
import {
  answerCursorQueries,
  ended,
  lastDyno,
  openAtPrompt,
  openConsole,
  outputOf,
  request,
  seen,
  setUp,
  type,
} from './support.ts';

const VAULT = '/apps/customer-vault/console';
const EMAIL = 'oncall@example.com';
const ADD_KEY = { method: 'POST', path: '/account/keys' } as const;

const publicKey = (comment: string) => ssh2.utils.generateKeyPairSync('ecdsa', { bits: 256, comment }).public;

test.for([VAULT, '/apps/search-api/console'])(
  'a real irb runs over SSH at %s, though the dyno and the key are slow to appear',
  async (path) => {
    const { stack, sandbox, oneOffs, client } = await setUp({
      program: 'pty',
      tuning: { consoleRetryMs: 50 },
    });
    oneOffs.configure({ notFoundMs: 300, keyDelayMs: 400 });
    sandbox.setTimings({ oneOffBootMs: 100 });
    const { socket } = await openConsole(client, 'irb', path);
    answerCursorQueries(socket);
    await seen(socket, 'irb(main):001');
    await expect.poll(() => oneOffs.keys.of(EMAIL)).toEqual([]);
    expect(sandbox.journal.count(ADD_KEY)).toBe(1);

    type(socket, 'p ["注文".size, IO.console.winsize]; exit! 3\r');
    expect(await socket.frame('end')).toEqual({ type: 'end' });
    await seen(socket, '[2, [24, 80]]');
    expect((await ended(client, path)).ending).toMatchObject({ exitStatus: 3, dynoState: 'stopped' });
    expect(lastDyno(stack).running).toBe(false);
    expect(stack.backend.output()).not.toMatch(/PRIVATE KEY|ssh-rsa|winsize/);
  },
);

test('a flood over SSH arrives whole, up to its last byte', async () => {
  const { client } = await setUp({ program: 'pty' });
  const { socket } = await openConsole(client, "head -c 5000000 /dev/zero | tr '\\0' x", VAULT);
  socket.ws.on('message', () => socket.send({ type: 'ack', offset: 1e9 }));
  await socket.frame('end');
  expect([outputOf(socket).length, socket.ofType('gap')]).toEqual([5_000_000, []]);
});

test.for([
  [VAULT, false],
  ['/apps/search-api/console', false],
])('%s with allowSshKey %s is refused before any dyno is billed', async ([path, allowSshKey]) => {
  const { sandbox, oneOffs, client } = await setUp();
  const { body } = await client.post(path, { ...request(), allowSshKey });
  expect(body.error).toMatchObject({ kind: 'refused', needs: 'ssh_key' });
  expect([oneOffs.list(), sandbox.journal.count(ADD_KEY)]).toEqual([[], 0]);
});

test('an app that turns out to need SSH gets no key unasked, and its dyno is stopped', async () => {
  const { stack, sandbox, client } = await setUp();
  sandbox.addApp({ name: 'surprise', consoleTransport: 'ssh' });
  const { body } = await client.post('/apps/surprise/console', { ...request(), allowSshKey: false });
  expect((await (await client.socket(body.attachUrl)).frame('end')).error.needs).toBe('ssh_key');
  await expect.poll(() => lastDyno(stack).running).toBe(false);
  expect(sandbox.journal.count(ADD_KEY)).toBe(0);
});

test.for([
  ['a barred address', { sshFault: 'barredAddress' }, /backend’s IP address/],
  ['an untrusted certificate', { sshFault: 'untrustedCertificate' }, /could not be verified/],
  ['a host that is never ready', { sshFault: 'notReady' }, /did not start within/],
  ['a key that never works', { keyDelayMs: Infinity }, /did not accept the temporary SSH key/],
  [
    'a lost answer about the key',
    { ...ADD_KEY, kind: 'reset', afterApplying: true },
    /connection to Heroku broke/,
  ],
  [
    'a refused key',
    { ...ADD_KEY, kind: 'error', status: 403, body: { id: 'forbidden', message: 'Wrong scope.' } },
    /refused the temporary SSH key.*Wrong scope/,
  ],
])('%s is named, and leaves no dyno and no key', async ([, fault, cause]) => {
  const tuning = fault.sshFault === 'notReady' ? { consoleSpaceBootMs: 500 } : {};
  const { sandbox, oneOffs, client } = await setUp({ tuning });
  if (fault.kind) sandbox.faults.add(fault);
  else oneOffs.configure(fault);
  await openConsole(client, 'irb', VAULT);
  expect((await ended(client, VAULT)).ending.message).toMatch(cause);
  expect([oneOffs.running(), oneOffs.keys.of(EMAIL)]).toEqual([[], []]);
});

test('a dropped SSH connection is not taken for an exit, and a missing status is read from the log', async () => {
  const { oneOffs, client } = await setUp({ tuning: { consoleRetryMs: 100 } });
  const { session } = await openAtPrompt(client, 'irb', VAULT);
  oneOffs.dropConnection(session.dyno);
  expect((await ended(client, VAULT)).ending.message).toContain('connection to the dyno broke');

  oneOffs.configure({ sshSendsExitStatus: false });
  type((await openAtPrompt(client, 'irb', VAULT)).socket, 'exit\r');
  expect((await ended(client, VAULT)).ending.exitStatus).toBe(0);
});

test('a key that a killed backend left is removed, with older leftovers and nothing else', async () => {
  const { stack, oneOffs, client } = await setUp();
  const kept = [
    oneOffs.keys.add(EMAIL, publicKey('me@laptop'), 86_400),
    oneOffs.keys.add(EMAIL, publicKey(keyComment(randomUUID())), 60),
  ];
  oneOffs.keys.add(EMAIL, publicKey(keyComment(randomUUID())), 3600);
  oneOffs.configure({ sshFault: 'notReady' });
  const killed = await stack.spawnBackend();
  await openConsole(client.at(killed.url), 'irb', VAULT);
  await expect.poll(() => oneOffs.keys.of(EMAIL)).toHaveLength(4);
  await killed.kill();

  await ended(client, VAULT);
  expect([oneOffs.running(), oneOffs.keys.of(EMAIL)]).toEqual([[], kept]);
});

test('a key whose first removal fails is removed while the console stays open', async () => {
  const { sandbox, oneOffs, client } = await setUp();
  sandbox.faults.add({ method: 'DELETE', path: '/account/keys/*', kind: 'reset', times: 2 });
  await openAtPrompt(client, 'irb', VAULT);
  await expect.poll(() => oneOffs.keys.of(sandbox.accounts.twoFactor.email)).toEqual([]);
  expect(oneOffs.running()).toHaveLength(1);
});
