import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startRedis } from '../support/redis.ts';
import { ECHO, failedWith, newKey, passwordOf, testProxy, testStack } from './fixtures.ts';

const RESTART = '/apps/storefront/restart';
const RESTARTS = { method: 'DELETE', path: '/apps/storefront/dynos' };

async function onRedis(options = {}) {
  const redis = await startRedis();
  onTestFinished(redis.close);
  return { ...(await testStack({ ...options, env: { REDIS_URL: redis.url } })), redis };
}

async function openConsole(client) {
  const { body } = await client.post(
    '/apps/storefront/console',
    { command: 'irb --planted', cols: 80, rows: 24 },
    newKey(),
  );
  const socket = await client.socket(body.attachUrl);
  await socket.frame('output');
  return socket;
}

const statusOf = (client) => async () => (await client.get('/apps')).status;

describe('two instances', () => {
  test('share a challenge, its five tries, and the rate limit', async () => {
    const { backend, addBackend, sandbox } = await onRedis({ tuning: { signInCallsPerMinute: 7 } });
    const clients = [backend.client, (await addBackend()).client];
    const account = sandbox.accounts.twoFactor;
    const { challenge } = (await backend.client.post('/session', passwordOf(account))).body;
    const kinds = [];
    for (let n = 0; n < 7; n++) {
      kinds.push(
        (await clients[n % 2].post('/session/2fa', { challenge, code: account.wrongCode() })).body.error.kind,
      );
    }
    expect(kinds).toEqual([...Array(5).fill('wrong_code'), 'too_many_attempts', 'rate_limited']);
  });

  test('when one is killed, the session holds and the logs go on from their cursor', async () => {
    const { spawnBackend, url, sandbox } = await onRedis({
      sandbox: { logs: { historyLines: 0, announceSessions: false } },
    });
    const say = (from) =>
      Array.from({ length: 200 }, (_, n) => sandbox.logs.say('storefront', `line ${from + n}`));
    const linesOn = (socket) => socket.ofType('lines').flatMap(({ lines }) => lines);
    const doomed = await spawnBackend();
    const client = await doomed.client.signIn({ apiKey: sandbox.accounts.twoFactor.apiKey });
    const first = await client.socket('/apps/storefront/logs');
    await first.frame('ready');
    const written = say(0);
    await first.until(() => linesOn(first).length === 200);

    await doomed.kill();
    await first.closed;
    written.push(...say(200));
    const { cursor } = first.ofType('lines').at(-1);
    const second = await client.at(url).socket(`/apps/storefront/logs?after=${encodeURIComponent(cursor)}`);
    await second.frame('ready');
    written.push(...say(400));
    await second.until(() => linesOn(second).at(-1) === written.at(-1));
    expect([...linesOn(first), ...linesOn(second)]).toEqual(written);
    expect(second.ofType('gap')).toEqual([]);
  });

  test('signing out on one stops the dyno of a console on the other', async () => {
    const { backend, addBackend, sandbox } = await onRedis({ sandbox: { oneOffs: { program: 'echo' } } });
    const here = await backend.client.signIn(passwordOf(sandbox.accounts.noTwoFactor));
    await openConsole(here.at((await addBackend()).url));
    await here.delete('/session');
    expect(sandbox.journal.list({ path: /actions\/stop$/ })).toMatchObject([{ status: 202 }]);
  });

  test('send a write once between them', async () => {
    const { signIn, addBackend, sandbox } = await onRedis();
    const client = await signIn();
    const key = newKey();
    const both = [client, client.at((await addBackend()).url)];
    expect(await Promise.all(both.map((at) => at.post(RESTART, undefined, key)))).toMatchObject([
      { status: 204 },
      { status: 204 },
    ]);
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
  });

  test('signing out on one runs the other’s hooks before revoking, and ends its sockets', async () => {
    const seen = [];
    const hook = (backend) =>
      backend.route({ method: 'POST', path: '/hook' }, ({ session }) => {
        session.onEnd((reason) =>
          session.heroku.perform({ method: 'GET', path: '/account' }).then(() => void seen.push(reason)),
        );
      });
    const { backend, addBackend, sandbox } = await onRedis({ extraFeatures: [hook] });
    const account = sandbox.accounts.noTwoFactor;
    const here = await backend.client.signIn(passwordOf(account));
    const there = here.at((await addBackend()).url);
    await there.post('/hook');
    const socket = await there.socket(ECHO);
    await socket.frame('ready');

    sandbox.faults.add({ path: '/account', kind: 'delay', ms: 100 });
    await here.delete('/session');
    expect(seen).toEqual(['signed_out']);
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
    expect(sandbox.authorizations.list(account.email)).toHaveLength(1);
  });

  test('one that was cut off during a sign-out ends the sockets when it is back', async () => {
    const { signIn, addBackend, redis } = await onRedis();
    const link = await testProxy(redis.url);
    const other = await addBackend({ env: { REDIS_URL: link.url }, tuning: { sessionCheckMs: 50 } });
    const client = await signIn();
    const socket = await client.at(other.url).socket(ECHO);
    await socket.frame('ready');

    link.refuse();
    await expect.poll(statusOf(client.at(other.url))).toBe(503);
    await client.delete('/session');
    link.restore();
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
  });
});

describe('when the store goes away', () => {
  test('calls fail clearly, nothing is sent or ended, and all is well when it is back', async () => {
    const { signIn, sandbox, redis, backend, addBackend } = await onRedis({ tuning: { sessionCheckMs: 20 } });
    const client = await signIn();
    const socket = await client.socket(ECHO);
    await socket.frame('ready');

    await redis.stop();
    const key = newKey();
    expect(await client.post(RESTART, undefined, key)).toMatchObject(failedWith('store_unavailable'));
    expect((await (await client.socket(ECHO)).frame('end')).error.kind).toBe('store_unavailable');
    expect((await backend.client.get('/health')).status).toBe(200);
    expect(sandbox.journal.count(RESTARTS)).toBe(0);

    await redis.start();
    await expect.poll(statusOf(client)).toBe(200);
    expect((await client.post(RESTART, undefined, key)).status).toBe(204);
    socket.send({ type: 'echo' });
    await socket.frame('echo');

    await client.at((await addBackend()).url).delete('/session');
    await socket.frame('end');
  });

  test('in the middle of a write, the write still gets its answer', async () => {
    const { signIn, sandbox, redis } = await onRedis();
    const client = await signIn();
    sandbox.faults.add({ ...RESTARTS, kind: 'hold' });
    const reply = client.post(RESTART, undefined, newKey());
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    await redis.stop();
    sandbox.faults.release();
    expect((await reply).status).toBe(204);
  });

  test('in the middle of a sign-in, no authorization is left on Heroku', async () => {
    const { backend, sandbox, redis } = await onRedis();
    const account = sandbox.accounts.noTwoFactor;
    sandbox.faults.add({ kind: 'hold' });
    const reply = backend.client.post('/session', passwordOf(account));
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    await redis.stop();
    sandbox.faults.release();
    expect(await reply).toMatchObject(failedWith('store_unavailable'));
    expect(sandbox.authorizations.list(account.email)).toHaveLength(1);
  });

  test('without a word, calls give up, and a new connection is made', async () => {
    const { signIn, addBackend, redis } = await onRedis();
    const link = await testProxy(redis.url);
    const client = (await signIn()).at((await addBackend({ env: { REDIS_URL: link.url } })).url);
    link.blackhole();
    link.restore();
    expect(await client.get('/apps')).toMatchObject(failedWith('store_unavailable'));
    await expect.poll(statusOf(client)).toBe(200);
  });

  test('as when another program locks the SQLite file, no one is signed out', async () => {
    const { signIn, dataDir } = await testStack();
    const client = await signIn();
    const other = new DatabaseSync(path.join(dataDir, 'store.sqlite'));
    other.exec('BEGIN IMMEDIATE');
    expect(await client.get('/apps')).toMatchObject(failedWith('store_unavailable'));
    other.close();
    expect((await client.get('/apps')).status).toBe(200);
  });
});

test('Redis never sees a secret, an answer or a console’s text', async () => {
  const { signIn, sandbox, redis } = await onRedis({ sandbox: { oneOffs: { program: 'echo' } } });
  const client = await signIn();
  const socket = await openConsole(client);
  socket.send({ type: 'input', data: 'planted\r' });
  await socket.frame('output', ({ data }) => data.includes('planted'));
  await redis.stop();
  const folder = path.join(redis.folder, 'appendonlydir');
  const commands = readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'latin1'))
    .join();
  expect(commands).toContain('heroku-management:1:write:');
  const { apiKey, email } = sandbox.accounts.twoFactor;
  for (const secret of [apiKey, email, client.token, 'storefront', 'planted'])
    expect(commands).not.toContain(secret);
});
