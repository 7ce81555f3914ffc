import { afterAll, describe, expect, test } from 'vitest';
import * as z from 'zod';
import { ApiError } from '../../server/src/errors.ts';
import { storeUnavailable } from '../../server/src/store/store.ts';
import { startRedis } from '../support/redis.ts';
import { failedWith, newKey, testProxy, testStack } from './fixtures.ts';

const RESTART = '/apps/storefront/restart';
const RESTARTS = { method: 'DELETE', path: '/apps/*/dynos' };
const redis = await startRedis();
afterAll(redis.close);

describe.each([
  ['SQLite', {}],
  ['Redis', { REDIS_URL: redis.url }],
])('a write with an idempotency key, on %s', (_name, env) => {
  async function signedIn(tuning?) {
    const stack = await testStack({ env, tuning });
    return { ...stack, client: await stack.signIn(), key: newKey() };
  }

  test('reaches Heroku once, however many copies come at once', async () => {
    const { sandbox, client, key } = await signedIn();
    const body = { releaseId: sandbox.app('storefront').releases[8].id };
    sandbox.faults.add({ method: 'POST', kind: 'delay', ms: 100 });
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => client.post('/apps/storefront/rollback', body, key)),
    );
    expect(replies.map((reply) => reply.body.version)).toEqual(Array(10).fill(11));
    expect(sandbox.journal.count({ method: 'POST' })).toBe(1);
  });

  test('reaches Heroku once when its answer is lost on the way to the phone', async () => {
    const { sandbox, client, key, url } = await signedIn();
    const proxy = await testProxy(url);
    proxy.cutNextAnswer();
    await expect(client.at(proxy.url).post(RESTART, undefined, key)).rejects.toThrow();
    expect((await client.post(RESTART, undefined, key)).status).toBe(204);
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
  });

  test('runs to its end when the phone is cut off meanwhile', async () => {
    const { sandbox, client, key, url } = await signedIn();
    const proxy = await testProxy(url);
    sandbox.faults.add({ ...RESTARTS, kind: 'hold' });
    const first = client.at(proxy.url).post(RESTART, undefined, key);
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    proxy.cut();
    await expect(first).rejects.toThrow();

    const again = client.post(RESTART, undefined, key);
    sandbox.faults.release();
    expect((await again).status).toBe(204);
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
  });

  test('gives a repeat the first failure too', async () => {
    const { sandbox, client, key } = await signedIn();
    sandbox.faults.add({ kind: 'reset' });
    const first = await client.post(RESTART, undefined, key);
    expect(await client.post(RESTART, undefined, key)).toMatchObject({ status: 502, body: first.body });
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
  });

  test('is a new write with another key, app, route or session', async () => {
    const { sandbox, client, key, signIn } = await signedIn();
    await client.post(RESTART, undefined, key);
    await client.post(RESTART, undefined, newKey());
    await client.post('/apps/orders-api/restart', undefined, key);
    await (await signIn()).post(RESTART, undefined, key);
    expect(sandbox.journal.count(RESTARTS)).toBe(4);
    expect(
      (await client.patch('/apps/storefront/maintenance', { maintenance: true }, key)).body.maintenance,
    ).toBe(true);
  });

  test('is not sent again after the backend is killed in the middle of it', async () => {
    const { sandbox, client, key, spawnBackend, addBackend } = await signedIn();
    const doomed = await spawnBackend();
    sandbox.faults.add({ ...RESTARTS, kind: 'hang', afterApplying: true });
    const first = client
      .at(doomed.url)
      .post(RESTART, undefined, key)
      .catch(() => 'cut off');
    await expect.poll(() => sandbox.journal.count(RESTARTS)).toBe(1);
    await doomed.kill();
    expect(await first).toBe('cut off');

    const next = await addBackend({ tuning: { herokuDeadlineMs: 1 } });
    expect(await client.at(next.url).post(RESTART, undefined, key)).toMatchObject(
      failedWith('timeout', /never finished/, 'unknown'),
    );
    expect(sandbox.journal.count(RESTARTS)).toBe(1);
    expect((await client.get('/apps')).status).toBe(200);
  });
});

/** Serves `handle` as a write, and gives the way to send it again and again under one key. */
async function writeOf(handle, fields = {}) {
  const route = { method: 'POST', path: '/write', answer: z.unknown(), ...fields };
  const stack = await testStack({ extraFeatures: [(backend) => backend.route(route, handle)] });
  const [client, key] = [await stack.signIn(), newKey()];
  return () => client.call(route.method, route.path, undefined, key);
}

describe('a write with a private answer', () => {
  test('gives the answer once, and tells a repeat only that it was done', async () => {
    const send = await writeOf(() => ({ value: 'planted' }), { privateAnswer: true });
    expect((await send()).body).toEqual({ value: 'planted' });
    expect(await send()).toMatchObject(
      failedWith('conflict', 'Heroku has already made this change.', 'done'),
    );
  });

  test.each([undefined, 'unknown'])(
    'tells a repeat the kind of a failure and the outcome %s',
    async (outcome) => {
      const refuse = () => Promise.reject(new ApiError('refused', 'planted is not valid', { outcome }));
      const send = await writeOf(refuse, { privateAnswer: true });
      expect((await send()).body.error.message).toBe('planted is not valid');
      expect((await send()).body.error).toEqual({
        kind: 'refused',
        message: 'The first try of this call failed.',
        outcome,
      });
    },
  );
});

describe('a fault of the backend’s own', () => {
  const afterRestart =
    (fault) =>
    async ({ heroku }) => {
      await heroku.perform({ method: 'DELETE', path: '/apps/storefront/dynos' });
      throw fault;
    };

  test.each([
    ['internal', new Error('a bug')],
    ['store_unavailable', storeUnavailable()],
  ])('of kind %s leaves the outcome of a write unknown', async (kind, fault) => {
    const send = await writeOf(afterRestart(fault));
    expect(await send()).toMatchObject(failedWith(kind, /./, 'unknown'));
  });

  test.each([
    ['internal', new Error('a bug')],
    ['store_unavailable', storeUnavailable()],
  ])('of kind %s has no outcome while nothing has left', async (kind, fault) => {
    const send = await writeOf(() => Promise.reject(fault));
    expect((await send()).body.error).toEqual({ kind, message: expect.any(String) });
  });
});
