import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { failedWith, testProxy, testStack } from './fixtures.ts';

const refusal = (status, id, message = 'Heroku’s words,\n<b>all</b> of them.') => ({
  kind: 'error',
  status,
  body: { id, message },
});
const RESTARTS = { method: 'DELETE', path: '/apps/storefront/dynos' };

describe('when Heroku fails, the call says how and the session goes on', () => {
  test.each([
    ['a reset', { kind: 'reset' }, 'platform_unavailable'],
    ['an HTML 503', { kind: 'html' }, 'platform_unavailable'],
    ['an HTML 200', { kind: 'html', status: 200 }, 'platform_unavailable'],
    ['an HTML 401', { kind: 'html', status: 401 }, 'platform_unavailable'],
    ['an HTML 404', { kind: 'html', status: 404 }, 'platform_unavailable'],
    ['an HTML 429', { kind: 'html', status: 429 }, 'rate_limited'],
    ['broken JSON', { kind: 'brokenJson' }, 'platform_unavailable'],
    ['JSON of another shape', { kind: 'error', status: 200, body: [{ name: 7 }] }, 'platform_unavailable'],
    ['a redirect', { kind: 'error', status: 307, headers: { location: '/apps' } }, 'platform_unavailable'],
    [
      'a list with no end',
      { kind: 'error', status: 206, body: [], headers: { 'next-range': 'id ]1..' }, times: 2 },
      'platform_unavailable',
    ],
    ['a 500 that says unauthorized', refusal(500, 'unauthorized'), 'platform_unavailable'],
    ['a 403 that says unauthorized', refusal(403, 'unauthorized'), 'refused'],
  ])('%s', async (_name, fault, kind) => {
    const { sandbox, signIn } = await testStack();
    const client = await signIn();
    sandbox.faults.add(fault);
    const reply = await client.get('/apps');
    expect(reply).toMatchObject(failedWith(kind));
    expect(reply.body.error).not.toHaveProperty('outcome');
    expect((await client.get('/apps')).status).toBe(200);
  });

  test('each refusal keeps Heroku’s message, however long', async () => {
    const { sandbox, signIn } = await testStack();
    const client = await signIn();
    for (const [fault, kind] of [
      [refusal(401, 'invalid_two_factor_code'), 'refused'],
      [refusal(402, 'delinquent'), 'refused'],
      [refusal(403, 'suspended'), 'refused'],
      [refusal(403, 'two_factor'), 'refused'],
      [refusal(403, 'forbidden'), 'forbidden'],
      [refusal(404, 'not_found'), 'not_found'],
      [refusal(409, 'conflict'), 'conflict'],
      [refusal(422, 'new_next_year', 'A long reason. '.repeat(2000)), 'refused'],
      [refusal(429, 'rate_limit'), 'rate_limited'],
    ]) {
      sandbox.faults.add(fault);
      expect(await client.post('/apps/storefront/restart')).toMatchObject(
        failedWith(kind, fault.body.message),
      );
    }
  });

  test('a lost page fails the list, and does not shorten it', async () => {
    const { sandbox, signIn } = await testStack();
    const client = await signIn();
    sandbox.faults.add({ kind: 'error', status: 206, body: [], headers: { 'next-range': 'id ]1..' } });
    sandbox.faults.add({ kind: 'reset' });
    expect(await client.get('/apps')).toMatchObject(failedWith('platform_unavailable'));
  });
});

test('unknown fields change nothing', async () => {
  const { sandbox, signIn } = await testStack();
  const client = await signIn();
  const paths = ['/apps', ...['', '/sizes', '/releases'].map((rest) => `/apps/storefront${rest}`)];
  const readAll = () => Promise.all(paths.map(async (path) => (await client.get(path)).body));
  const before = await readAll();
  sandbox.faults.add({ kind: 'unknownFields', times: Infinity });
  await signIn();
  expect(await readAll()).toEqual(before);
});

describe('the deadline', () => {
  async function impatient(env?) {
    const stack = await testStack();
    const hurried = await stack.addBackend({ env, tuning: { herokuDeadlineMs: 400 } });
    return { sandbox: stack.sandbox, client: (await stack.signIn()).at(hurried.url) };
  }

  test.each(['hang', 'hangMidBody'])('ends a %s', async (kind) => {
    const { sandbox, client } = await impatient();
    sandbox.faults.add({ kind });
    expect(await client.get('/apps')).toMatchObject(failedWith('timeout'));
  });

  test('covers all the calls of a request together', async () => {
    const { sandbox, client } = await impatient();
    sandbox.addReleases('storefront', 200, { status: 'failed' });
    sandbox.setTimings({ latencyMs: 150 });
    // The releases take the longest, and App Detail can do without them.
    const { body } = await client.get('/apps/storefront');
    expect(body.releasesError ?? body.error).toMatchObject({ kind: 'timeout' });
  });

  test('covers a TLS handshake that never ends', async () => {
    const mute = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
    onTestFinished(() => void mute.close());
    await once(mute, 'listening');
    const { client } = await impatient({ HEROKU_API_URL: `https://127.0.0.1:${mute.address().port}` });
    expect(await client.get('/apps')).toMatchObject(failedWith('timeout'));
  });
});

describe('a write with no clear answer is not sent again, and may have happened', () => {
  test.each([
    ['reset', 'platform_unavailable'],
    ['html', 'platform_unavailable'],
    ['hang', 'timeout'],
  ])('after a %s', async (fault, kind) => {
    const { sandbox, signIn } = await testStack({ tuning: { herokuDeadlineMs: 1500 } });
    const client = await signIn();
    sandbox.faults.add({ ...RESTARTS, kind: fault, afterApplying: true });
    expect(await client.post('/apps/storefront/restart')).toMatchObject(failedWith(kind, /./, 'unknown'));
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
  });

  test('but one that never connected did not happen', async () => {
    const stack = await testStack();
    const closed = await testProxy(stack.sandbox.apiUrl);
    await closed.close();
    const cutOff = await stack.addBackend({ env: { HEROKU_API_URL: closed.url } });
    const { body } = await (await stack.signIn()).at(cutOff.url).post('/apps/storefront/restart');
    expect(body.error).toEqual({
      kind: 'platform_unavailable',
      message: 'The backend cannot connect to Heroku.',
    });
  });
});
