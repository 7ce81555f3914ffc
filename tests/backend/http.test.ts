import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { scratchFolder } from '../support/scratch.ts';
import { ECHO, failedWith, testStack } from './fixtures.ts';

/** Sends what `fetch` would correct or forbid. */
function rawStatus(url, options, body?) {
  return new Promise((resolve, reject) => {
    http
      .request(url, { agent: false, ...options }, (response) => resolve(response.resume().statusCode))
      .on('error', reject)
      .end(body);
  });
}

test('health gives the version, and whether the browser can sign in', async () => {
  const stack = await testStack();
  expect((await stack.backend.client.get('/health')).body).toEqual({
    ok: true,
    version: manifest.version,
    browserSignIn: false,
  });
  const withOAuth = await stack.addBackend({ env: { HEROKU_OAUTH_ID: 'id', HEROKU_OAUTH_SECRET: 'secret' } });
  expect((await withOAuth.client.get('/health')).body.browserSignIn).toBe(true);
});

test('a loopback backend answers only to loopback names, and a public one to any', async () => {
  const stack = await testStack();
  const status = (url, host) =>
    rawStatus(`${url}/health`, { headers: { host, 'x-forwarded-host': 'localhost' } });
  for (const host of ['LOCALHOST:1', '127.0.0.1', '[::1]:8787'])
    expect(await status(stack.url, host)).toBe(200);
  for (const host of ['example.com', '127.0.0.1.example.com', 'localhost@example.com'])
    expect(await status(stack.url, host)).toBe(403);
  await expect(stack.backend.client.socket(ECHO, { headers: { host: 'example.com' } })).rejects.toThrow(
    '403',
  );

  const hosted = await stack.addBackend({
    env: { PUBLIC_URL: 'https://ops.example.com', ALLOWED_ACCOUNTS: '*' },
  });
  expect(await status(hosted.url, 'ops.example.com')).toBe(200);
  expect((await hosted.client.get('/health')).headers.get('strict-transport-security')).toMatch(
    /^max-age=\d+$/,
  );
});

test('only the origins in CORS_ORIGINS may read answers', async () => {
  const stack = await testStack();
  const dev = await stack.addBackend({ env: { CORS_ORIGINS: 'http://localhost:8081' } });
  const allowed = async ({ client }, origin) =>
    (await client.get('/apps', { origin })).headers.get('access-control-allow-origin');
  expect(await allowed(stack.backend, 'http://localhost:8081')).toBeNull();
  expect(await allowed(dev, 'http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed(dev, 'https://example.com')).toBeNull();
});

test('a body must be JSON of at most 1 MiB, and an empty one may have any label', async () => {
  const { url, signIn, sandbox } = await testStack();
  const client = await signIn();
  const { apiKey } = sandbox.accounts.twoFactor;
  const padded = (bytes) => ({ padding: 'x'.repeat(bytes) });
  expect((await client.post('/apps/storefront/restart', padded(1000 * 1024))).status).toBe(204);
  expect(await client.post('/apps/storefront/restart', padded(1024 * 1024))).toMatchObject(
    failedWith('too_large'),
  );
  expect(await client.post('/session', { apiKey }, { 'content-type': 'text/plain' })).toMatchObject(
    failedWith('invalid', /JSON/),
  );
  expect(
    await rawStatus(
      `${url}/session`,
      { method: 'POST', headers: { 'content-type': 'application/json' } },
      '{',
    ),
  ).toBe(400);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect((await client.post('/apps/storefront/restart', undefined, { 'content-type': type })).status).toBe(
      204,
    );
  }
});

test('each signed-in answer that met Heroku says how many calls are left, failures too', async () => {
  const { sandbox, signIn } = await testStack();
  const client = await signIn();
  sandbox.rateLimits.set(sandbox.accounts.twoFactor.email, 2);
  const seen = [];
  for (const path of ['/apps', '/apps/no-such-app/dynos', '/apps']) {
    const { status, headers } = await client.get(path);
    seen.push([status, headers.get('heroku-calls-left')]);
  }
  expect(seen).toEqual([
    [200, '1'],
    [404, '0'],
    [429, '0'],
  ]);
});

describe('an upload with no session', () => {
  /** Sends the headers and one byte of the body, and gives the answer that comes without the rest. */
  async function unfinishedUpload(url, bytes) {
    const headers = { 'content-type': 'application/json', 'content-length': bytes };
    const request = http.request(url, {
      method: 'POST',
      headers,
      agent: new http.Agent({ keepAlive: true }),
    });
    onTestFinished(() => void request.destroy());
    request.write('{');
    const [response] = await once(request, 'response');
    return {
      status: response.statusCode,
      body: await json(response),
      connection: response.headers.connection,
    };
  }

  test('is refused before its body is read, where the call needs a session', async () => {
    const { url } = await testStack();
    expect(await unfinishedUpload(`${url}/apps/storefront/rollback`, 1024 * 1024)).toMatchObject(
      failedWith('session_expired'),
    );
  });

  test.each(['/session', '/no-such-address'])('to %s must be small and prompt', async (path) => {
    const { url } = await testStack({ tuning: { openBodyMs: 50 } });
    expect(await unfinishedUpload(url + path, 16 * 1024 + 1)).toMatchObject(
      failedWith('too_large', /16 KiB/),
    );
    expect(await unfinishedUpload(url + path, 100)).toMatchObject({
      ...failedWith('timeout', /too long to arrive/),
      connection: 'close',
    });
  });

  test('that has arrived may wait for Heroku for longer', async () => {
    const { sandbox, signIn } = await testStack({ tuning: { openBodyMs: 200 } });
    sandbox.faults.add({ kind: 'delay', ms: 300 });
    expect((await signIn()).token).toBeDefined();
  });
});

describe('rate limits', () => {
  const tuning = { signInCallsPerMinute: 2, callsPerMinute: 2 };
  async function statusesFrom(client, addresses) {
    const statuses = [];
    for (const address of addresses)
      statuses.push((await client.get('/apps', { 'x-forwarded-for': address })).status);
    return statuses;
  }

  test('sign-in and other calls have a limit each, and health has none', async () => {
    const { signIn } = await testStack({ tuning });
    const [client] = [await signIn(), await signIn()];
    await expect(signIn()).rejects.toThrow('rate_limited');
    expect(await statusesFrom(client, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 200]);

    const refused = await client.get('/apps/storefront', { 'x-forwarded-for': '192.0.2.3' });
    expect(refused).toMatchObject(failedWith('rate_limited'));
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await (await client.socket(ECHO)).frame('end')).error.kind).toBe('rate_limited');
    expect((await client.get('/health')).status).toBe(200);
  });

  test('behind a proxy, the address is the one that the proxy saw', async () => {
    const client = await (await testStack({ tuning, env: { TRUST_PROXY: 'on' } })).signIn();
    const claims = ['192.0.2.1', '192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1', '192.0.2.2'];
    expect(await statusesFrom(client, claims)).toEqual([200, 200, 429, 200]);
    expect(await statusesFrom(client, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([
      200, 200, 429,
    ]);
  });
});

describe('the web app', () => {
  const folder = scratchFolder();
  afterAll(folder.remove);
  const webRoot = path.join(folder.path, 'web');
  const bundle = `index-${'0f'.repeat(16)}.js`;
  mkdirSync(webRoot);
  for (const name of ['index.html', 'terminal.html', '.hidden', '../outside.txt'])
    writeFileSync(path.join(webRoot, name), name);
  writeFileSync(path.join(webRoot, bundle), 'void 0;'.repeat(1000));

  test('its own paths get its page, under a strict policy', async () => {
    const { client } = (await testStack({ webRoot })).backend;
    for (const page of ['/', '/app/storefront/logs', '/settings', '/sign-in', '/sign-in/code?x=1']) {
      const { body, headers } = await client.get(page);
      expect(body).toBe('index.html');
      expect(headers.get('cache-control')).toBe('no-cache');
      expect(headers.get('content-security-policy').split(';')).toEqual(
        expect.arrayContaining([
          "default-src 'none'",
          "script-src 'self'",
          "connect-src 'self'",
          "frame-ancestors 'none'",
        ]),
      );
    }
    expect((await client.get('/terminal.html')).headers.get('content-security-policy')).toBe(
      "frame-ancestors 'self'",
    );
  });

  test('a bundle is compressed, and cached for good', async () => {
    const { client } = (await testStack({ webRoot })).backend;
    const { headers } = await client.get(`/${bundle}`, { 'accept-encoding': 'br' });
    expect(headers.get('content-encoding')).toBe('br');
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test('nothing else is served', async () => {
    const { url, backend } = await testStack({ webRoot });
    expect(await backend.client.get('/apps')).toMatchObject(failedWith('session_expired'));
    for (const missing of ['/missing.js', '/apps/storefront/missing', '/.hidden']) {
      expect(await backend.client.get(missing)).toMatchObject(failedWith('not_found'));
    }
    for (const escape of ['/../outside.txt', '/%2e%2e/outside.txt', '/..%2foutside.txt']) {
      expect([400, 404]).toContain(await rawStatus(url, { path: escape }));
    }
  });
});
