import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { TLSSocket } from 'node:tls';
import { renderSVG } from 'uqr';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { certificate } from '../../sandbox/src/oneOff/certificate.ts';
import { HEROKU_HOST, throughHerokuRouter } from '../support/herokuRouter.ts';
import { startRedis } from '../support/redis.ts';
import { scratchFolder } from '../support/scratch.ts';
import { failedWith, testStack } from './fixtures.ts';

const { path: webRoot, remove } = scratchFolder();
afterAll(remove);

describe("behind Heroku's router", () => {
  const onHeroku = (env = {}, tuning = {}) =>
    testStack({
      webRoot,
      tuning,
      env: { HEROKU_ROUTER: 'on', HOST: '127.0.0.1', ALLOWED_ACCOUNTS: '@example.com', ...env },
    });

  test('the first page shows the address that the router gave, whatever a caller claims', async () => {
    const { url } = await onHeroku();
    const client = await throughHerokuRouter(url, { host: `${HEROKU_HOST.toUpperCase()}:443` });
    const { body, headers } = await client.get('/install', { 'x-forwarded-host': 'other.herokuapp.com' });

    expect(body).toContain(renderSVG(`https://${HEROKU_HOST}`, { border: 3 }));
    expect(body).toContain(`href="https://${HEROKU_HOST}"`);
    expect(body).toMatch(/Add to Home Screen.*signs everyone out/s);
    expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
  });

  test.for([
    'manage.example.com',
    'localhost',
    `${HEROKU_HOST}.example.com`,
    `${HEROKU_HOST}:443@example.com`,
    'example.com/.herokuapp.com',
  ])('the host %s is refused until PUBLIC_URL is set', async (host) => {
    const client = await throughHerokuRouter((await onHeroku()).url, { host });
    expect(await client.get('/install')).toMatchObject(failedWith('forbidden', /Set PUBLIC_URL/));
  });

  test('PUBLIC_URL is the address wherever it is set', async () => {
    const { url } = await onHeroku({ PUBLIC_URL: 'https://manage.example.com' });
    const client = await throughHerokuRouter(url, { protocol: 'http' });
    expect((await client.get('/')).headers.get('location')).toBe('https://manage.example.com/');
  });

  test('plain HTTP is redirected, and a sign-in over it is refused', async () => {
    const { url, sandbox } = await onHeroku();
    const client = await throughHerokuRouter(url, { protocol: 'http' });
    const { status, headers } = await client.get('/app/storefront/logs?q=1', {
      'x-forwarded-proto': 'https',
    });
    expect([status, headers.get('location')]).toEqual([
      308,
      `https://${HEROKU_HOST}/app/storefront/logs?q=1`,
    ]);

    const signIn = await client.post('/session', { apiKey: sandbox.accounts.twoFactor.apiKey });
    expect(signIn).toMatchObject(failedWith('forbidden', /Use https:/));
    await expect(client.socket('/apps/storefront/logs')).rejects.toThrow('308');
  });

  test('each caller has a rate limit of its own, and cannot claim another', async () => {
    const { url, backend } = await onHeroku({}, { signInCallsPerMinute: 1 });
    const [first, second] = await Promise.all(
      ['192.0.2.1', '192.0.2.2'].map((callerAddress) => throughHerokuRouter(url, { callerAddress })),
    );
    const statusOf = async (client, headers?) => (await client.post('/session', {}, headers)).status;
    expect(await statusOf(first)).toBe(400);
    expect(await statusOf(first, { 'x-forwarded-for': '192.0.2.99' })).toBe(429);
    expect(await statusOf(second)).toBe(400);
    expect(backend.output()).not.toContain('TRUST_PROXY');
  });
});

test('on loopback, the install page says that a phone needs HTTPS', async () => {
  const { body } = await (await testStack({ webRoot })).backend.client.get('/install');
  expect(body).toContain('PUBLIC_URL');
  expect(body).not.toMatch(/<svg|signs everyone out/);
});

describe('the warning about a shared rate limit', () => {
  const countWarnings = (backend) => backend.output().split('share one rate limit').length - 1;

  test.for([
    [{}, 1],
    [{ TRUST_PROXY: '192.0.2.50' }, 1],
    [{ TRUST_PROXY: 'on' }, 0],
    [{ TRUST_PROXY: 'loopback' }, 0],
  ])('with %j, forwarded requests bring it %i times', async ([env, times]) => {
    const { backend } = await testStack({ env });
    await backend.client.get('/health');
    expect(countWarnings(backend)).toBe(0);
    for (const caller of ['127.0.0.1', '192.0.2.1'])
      await backend.client.get('/health', { 'x-forwarded-for': caller });
    expect(countWarnings(backend)).toBe(times);
  });

  test('an HTTPS address without TRUST_PROXY brings it at the start', async () => {
    const env = { PUBLIC_URL: 'https://manage.example.com', ALLOWED_ACCOUNTS: '*' };
    expect(countWarnings((await testStack({ env })).backend)).toBe(1);
  });
});

test('a Redis with a self-signed certificate needs the setting, and then keeps sessions without a disk', async () => {
  const redis = await startRedis();
  onTestFinished(redis.close);
  const secureContext = (await certificate('stranger')).context;
  const withTls = createServer((socket) => {
    const caller = new TLSSocket(socket, { isServer: true, secureContext });
    pipeline(caller, connect(Number(new URL(redis.url).port), '127.0.0.1'), caller, () => {});
  });
  await once(withTls.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void withTls.close());
  const REDIS_URL = `rediss://127.0.0.1:${withTls.address().port}`;

  await expect(testStack({ env: { REDIS_URL } })).rejects.toThrow(
    /self-signed.*REDIS_VERIFY_CERTIFICATE=off/,
  );

  const stack = await testStack({ env: { REDIS_URL, REDIS_VERIFY_CERTIFICATE: 'off' } });
  const client = await stack.signIn();
  await stack.restartBackend({ env: { DATA_DIR: webRoot } });
  expect((await client.get('/apps')).status).toBe(200);
});
