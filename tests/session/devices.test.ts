import { describe, expect, onTestFinished, test } from 'vitest';
import { deviceName } from '../../server/src/session/deviceName.ts';
import { ECHO, failedWith, passwordOf, testStack } from '../backend/fixtures.ts';
import { Client } from '../support/client.ts';
import { startRedis } from '../support/redis.ts';
import { DAY_MS, oauthStack, origins, REVOCATIONS, skipAhead } from './fixtures.ts';

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1';
const ANDROID =
  'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';

const devicesOf = async (client) => (await client.get('/session/devices')).body;

test.each([
  [IPHONE, 'Safari on iPhone'],
  [IPHONE.replace('Version/26.0', 'CriOS/140.0'), 'Chrome on iPhone'],
  [ANDROID, 'Chrome on Android'],
  [`${ANDROID} EdgA/140.0`, 'Edge on Android'],
  ['Mozilla/5.0 (X11; Linux x86_64; rv:143.0) Gecko/20100101 Firefox/143.0', 'Firefox on Linux'],
  ['HerokuManagement/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'iOS app'],
  ['okhttp/4.12.0', 'Android app'],
  ['<b>My phone</b>', 'Unknown device'],
  [undefined, 'Unknown device'],
])('the agent %j is named %j', (agent, name) => {
  expect(deviceName({ headers: { 'user-agent': agent } })).toBe(name);
});

describe('the list of devices', () => {
  test('has the caller first, then the most recently used, and no other account’s', async () => {
    const { url, backend, sandbox, signIn } = await testStack({ tuning: { lastUsedMs: 0 } });
    const { apiKey } = sandbox.accounts.twoFactor;
    const signInAs = async (agent) =>
      new Client(
        url,
        (await backend.client.post('/session', { apiKey }, { 'user-agent': agent })).body.token,
      );
    const [phone, , caller] = [await signInAs(IPHONE), await signInAs(ANDROID), await signInAs('curl/8.14')];
    await signIn(sandbox.accounts.colleague);
    await caller.get('/apps');

    skipAhead(3 * DAY_MS);
    await phone.get('/apps');
    skipAhead(DAY_MS);
    const daysAgo = (time) => Math.round((Date.now() - Date.parse(time)) / DAY_MS);
    expect(
      (await devicesOf(caller)).map((each) => [each.name, each.current, daysAgo(each.lastUsedAt)]),
    ).toEqual([
      ['curl', true, 0],
      ['Safari on iPhone', false, 1],
      ['Chrome on Android', false, 4],
    ]);
  });

  test('counts an open socket as use', async () => {
    const { signIn } = await testStack({ tuning: { lastUsedMs: 0, sessionCheckMs: 20 } });
    const [watcher, caller] = [await signIn(), await signIn()];
    await (await watcher.socket(ECHO)).frame('ready');
    const lastUse = async () => Date.parse((await devicesOf(caller))[1].lastUsedAt);
    await expect.poll(lastUse).toBeGreaterThan((await lastUse()) + 100);
  });

  test('drops a device that signed out or idled out', async () => {
    const { signIn } = await testStack();
    const [caller, leaving] = [await signIn(), await signIn(), await signIn()];
    await leaving.delete('/session');
    skipAhead(20 * DAY_MS);
    expect(await devicesOf(caller)).toHaveLength(2);
    skipAhead(20 * DAY_MS);
    expect(await devicesOf(caller)).toMatchObject([{ current: true }]);
  });

  test('loses none of many sign-ins on two instances', async () => {
    const redis = await startRedis();
    onTestFinished(redis.close);
    const { backend, addBackend, sandbox } = await testStack({ env: { REDIS_URL: redis.url } });
    const instances = [backend, await addBackend()];
    const { apiKey } = sandbox.accounts.twoFactor;
    const clients = await Promise.all(
      Array.from({ length: 20 }, (_, n) => instances[n % 2].client.signIn({ apiKey })),
    );
    expect(await devicesOf(clients[0])).toHaveLength(20);
  });
});

describe('signing out the other devices', () => {
  test('ends each kind of session and its sockets, revokes what the backend made, and keeps the keys', async () => {
    const { stack, sandbox, client, logIn, finish } = await oauthStack();
    const account = sandbox.accounts.noTwoFactor;
    const lost = [
      await stack.signIn(account),
      await client.signIn(passwordOf(account)),
      new Client(stack.url, (await finish(await logIn(account.email))).body.token),
    ];
    const socket = await lost[0].socket(ECHO);
    await socket.frame('ready');
    const [caller, colleague] = [await stack.signIn(account), await stack.signIn(sandbox.accounts.colleague)];

    expect((await caller.delete('/session/devices')).status).toBe(204);
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
    expect(origins(sandbox, account)).toEqual(['apiKey']);
    await stack.restartBackend();
    for (const each of lost) expect(await each.get('/apps')).toMatchObject(failedWith('session_expired'));
    expect(await devicesOf(caller)).toMatchObject([{ current: true }]);
    for (const each of [colleague, await stack.signIn(account)])
      expect((await each.get('/apps')).status).toBe(200);
  });

  test('stops a lost phone’s console on another instance, and lets none of its calls in meanwhile', async () => {
    const redis = await startRedis();
    onTestFinished(redis.close);
    const { stack, sandbox, env, account, signInByBrowser } = await oauthStack({
      env: { REDIS_URL: redis.url },
      sandbox: { oneOffs: { program: 'echo' } },
    });
    const lost = (await signInByBrowser()).at((await stack.addBackend({ env })).url);
    await lost.post('/apps/storefront/console', { command: 'irb', cols: 80, rows: 24 });
    await expect.poll(() => sandbox.oneOffs.running()).toMatchObject([{ attached: true }]);
    sandbox.authorizations.expire(account.email);
    sandbox.faults.add({ path: /actions\/stop$/, kind: 'hold' });

    const reply = (await stack.signIn(account)).delete('/session/devices');
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    for (const each of [lost, lost.at(stack.url)]) expect((await each.get('/apps')).status).toBe(401);
    sandbox.faults.release();
    expect((await reply).status).toBe(204);
    expect(sandbox.journal.list({ path: /actions\/stop$/ }).map(({ status }) => status === 401)).toEqual([
      true,
      false,
    ]);
    expect(sandbox.oneOffs.running()).toEqual([]);
    expect(origins(sandbox, account)).toEqual(['apiKey']);
  });

  test('works while Heroku is down, and revokes once it is back', async () => {
    const { backend, sandbox, signIn } = await testStack({ tuning: { revokeRetryMs: 10 } });
    const account = sandbox.accounts.noTwoFactor;
    const [lost, caller] = [await backend.client.signIn(passwordOf(account)), await signIn(account)];
    sandbox.faults.add({ ...REVOCATIONS, kind: 'html', times: Infinity });
    expect((await caller.delete('/session/devices')).status).toBe(204);
    expect((await lost.get('/apps')).status).toBe(401);
    sandbox.faults.clear();
    await expect.poll(() => origins(sandbox, account)).toEqual(['apiKey']);
  });
});
