import { describe, expect, onTestFinished, test } from 'vitest';
import { ECHO, failedWith } from '../backend/fixtures.ts';
import { startRedis } from '../support/redis.ts';
import { oauthStack, origins } from './fixtures.ts';

const UNAUTHORIZED = {
  kind: 'error',
  status: 401,
  body: { id: 'unauthorized', message: 'Invalid credentials.' },
};

/** Refresh tokens rotate here, so a second refresh with the same one would end the session. */
async function signedIn(options?) {
  const world = await oauthStack(options);
  world.sandbox.oauth.configure({ rotateRefreshTokens: true });
  const expire = () => world.sandbox.authorizations.expire(world.account.email);
  return { ...world, expire, session: await world.signInByBrowser() };
}

async function onRedis(tuning = {}) {
  const redis = await startRedis();
  onTestFinished(redis.close);
  return { ...(await signedIn({ env: { REDIS_URL: redis.url }, tuning })), redis };
}

test('twenty calls on two instances refresh an expired token once', async () => {
  const { stack, sandbox, env, session, expire, refreshes } = await onRedis();
  const sessions = [session, session.at((await stack.addBackend({ env })).url)];

  for (const round of [1, 2]) {
    expire();
    sandbox.journal.clear();
    sandbox.faults.add({ path: '/oauth/tokens', kind: 'hold' });
    const replies = Promise.all(Array.from({ length: 20 }, (_, n) => sessions[n % 2].get('/apps')));
    await expect.poll(() => sandbox.journal.count({ path: '/apps' })).toBe(20);
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    sandbox.faults.release();
    expect(
      (await replies).map(({ status }) => status),
      `round ${round}`,
    ).toEqual(Array(20).fill(200));
    expect(refreshes()).toBe(1);
  }
});

test('a write that meets an expired token is carried out once', async () => {
  const { sandbox, session, expire } = await signedIn();
  expire();
  expect((await session.post('/apps/storefront/restart')).status).toBe(204);
  expect(sandbox.journal.list({ method: 'DELETE' }).map(({ status }) => status)).toEqual([401, 202]);
});

test.each([
  ['is down', { kind: 'html' }, 'platform_unavailable'],
  [
    'limits calls',
    { kind: 'error', status: 429, body: { id: 'rate_limit', message: 'Wait' } },
    'rate_limited',
  ],
  ['hangs', { kind: 'hang' }, 'timeout'],
])('the session outlasts a refresh while Heroku %s', async (_, fault, kind) => {
  const tuning = fault.kind === 'hang' ? { herokuDeadlineMs: 2000 } : {};
  const { sandbox, session, expire } = await signedIn({ tuning });
  expire();
  sandbox.faults.add({ path: '/oauth/tokens', ...fault });
  expect(await session.get('/apps')).toMatchObject(failedWith(kind));
  await expect.poll(async () => (await session.get('/apps')).status).toBe(200);
});

describe('when the store goes away', () => {
  test('in the middle of a refresh, the new token is saved once it is back', async () => {
    const { sandbox, session, expire, refreshes, redis } = await onRedis({ herokuDeadlineMs: 2000 });
    expire();
    sandbox.faults.add({ path: '/oauth/tokens', kind: 'hold' });
    const reply = session.get('/apps');
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    await redis.stop();
    sandbox.faults.release();
    expect(await reply).toMatchObject(failedWith('store_unavailable'));

    await redis.start();
    await expect.poll(async () => (await session.get('/apps')).status).toBe(200);
    expect(refreshes()).toBe(1);
  });

  test('a log stream that needs a refresh waits for it, and loses nothing', async () => {
    const { sandbox, session, expire, redis } = await onRedis({ logs: { outageMs: 50 } });
    const socket = await session.socket('/apps/storefront/logs');
    await socket.frame('lines');
    await redis.stop();
    expire();
    sandbox.logs.cut('storefront', { clean: true });
    sandbox.logs.say('storefront', 'while the store was away');
    await socket.frame('link', ({ up }) => !up);

    await redis.start();
    await socket.frame('lines', ({ lines }) => lines.join().includes('while the store was away'));
    expect([...socket.ofType('gap'), ...socket.ofType('end')]).toEqual([]);
  });
});

describe('the session ends after one try at a refresh', () => {
  test('when the authorization was revoked', async () => {
    const { sandbox, account, session, refreshes } = await signedIn();
    sandbox.authorizations.revoke(account.email);
    expect(await session.get('/apps')).toMatchObject(failedWith('session_expired'));
    expect(await session.get('/apps')).toMatchObject(failedWith('session_expired'));
    expect(refreshes()).toBe(1);
  });

  test('when Heroku refuses the new token too', async () => {
    const { sandbox, session, refreshes } = await signedIn();
    sandbox.faults.add({ path: '/apps', times: 2, ...UNAUTHORIZED });
    expect(await session.get('/apps')).toMatchObject(failedWith('session_expired'));
    expect(refreshes()).toBe(1);
  });
});

test('an open socket goes on after a token that it never saw has expired too', async () => {
  const { session, expire, refreshes } = await signedIn();
  const socket = await session.socket(ECHO);
  await socket.frame('ready');
  expire();
  await session.get('/apps');
  expire();
  socket.send({ type: 'askHeroku' });
  await socket.frame('answered');
  expect(refreshes()).toBe(2);
});

test('a log stream renews itself past a refresh', async () => {
  const { sandbox, session, expire, refreshes } = await signedIn();
  const socket = await session.socket('/apps/storefront/logs');
  await socket.frame('lines');
  expire();
  sandbox.logs.cut('storefront', { clean: true });
  sandbox.logs.say('storefront', 'after the refresh');
  await expect.poll(() => JSON.stringify(socket.frames.at(-1))).toContain('after the refresh');
  expect(refreshes()).toBe(1);
});

test('a console goes on past a refresh, and can still be ended', async () => {
  const { sandbox, session, expire } = await signedIn({ sandbox: { oneOffs: { program: 'echo' } } });
  const { body } = await session.post('/apps/storefront/console', { command: 'irb', cols: 80, rows: 24 });
  const socket = await session.socket(body.attachUrl);
  await socket.frame('output');
  expire();
  await session.get('/apps');
  socket.send({ type: 'input', data: 'still here\r' });
  await expect.poll(() => socket.frames.map(({ data }) => data ?? '').join('')).toContain('still here');

  expire();
  expect((await session.delete('/apps/storefront/console')).status).toBe(204);
  expect((await socket.frame('end')).error).toBeUndefined();
  expect(sandbox.oneOffs.running()).toEqual([]);
});

test('sign-out with an expired token still stops the console and revokes', async () => {
  const { sandbox, account, session, expire } = await signedIn({ sandbox: { oneOffs: { program: 'echo' } } });
  await session.post('/apps/storefront/console', { command: 'irb', cols: 80, rows: 24 });
  await expect.poll(() => sandbox.oneOffs.running()).toMatchObject([{ attached: true }]);
  expire();
  expect((await session.delete('/session')).status).toBe(204);
  const stops = sandbox.journal.list({ path: /actions\/stop$/ });
  expect(stops.map(({ status }) => status === 401)).toEqual([true, false]);
  expect(sandbox.oneOffs.running()).toEqual([]);
  expect(origins(sandbox, account)).toEqual(['apiKey']);
});
