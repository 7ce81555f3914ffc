import { describe, expect } from 'vitest';
import { refusal, test } from './fixtures.ts';

const dynoStates = async (call, app) =>
  Object.fromEntries((await call(`GET /apps/${app}/dynos`)).body.map(({ name, state }) => [name, state]));
const scale = (call, app, ...updates) => call(`PATCH /apps/${app}/formation`, { body: { updates } });
const releaseOf = async (call, app, version) => (await call(`GET /apps/${app}/releases/${version}`)).body;
const rollBack = async (call, app, version) =>
  call(`POST /apps/${app}/releases`, { body: { release: (await releaseOf(call, app, version)).id } });

describe('conventions', () => {
  test('a call needs the versioned Accept header', async ({ call }) => {
    const answer = await call('GET /apps', { headers: { accept: 'application/json' } });
    expect(answer).toMatchObject(refusal(406, 'not_acceptable'));
  });

  test('an unchanged answer is 304 to its ETag', async ({ call }) => {
    const headers = { 'if-none-match': (await call('GET /apps/storefront')).headers.get('etag') };
    expect(await call('GET /apps/storefront', { headers })).toMatchObject({ status: 304, body: '' });
    await call('PATCH /apps/storefront', { body: { maintenance: true } });
    expect((await call('GET /apps/storefront', { headers })).body.maintenance).toBe(true);
  });

  test("calls spend their own account's rate limit", async ({ sandbox, call }) => {
    sandbox.rateLimits.set('oncall@example.com', 1);
    expect((await call('GET /account/rate-limits')).body).toEqual({ remaining: 1 });
    expect((await call('GET /apps')).headers.get('ratelimit-remaining')).toBe('0');
    expect(await call('GET /apps')).toMatchObject(refusal(429, 'rate_limit'));
    expect((await call('GET /apps', { token: sandbox.accounts.noApps.apiKey })).body).toEqual([]);
  });

  test('Next-Range leads through every row once', async ({ sandbox, call }) => {
    sandbox.addReleases('storefront', 110);
    const pages = [];
    for (let range = 'version ..; max=50, order=desc'; range;) {
      pages.push(await call('GET /apps/storefront/releases', { headers: { range } }));
      range = pages.at(-1).headers.get('next-range');
    }
    expect(pages.map(({ status }) => status)).toEqual([206, 206, 200]);
    const versions = pages.flatMap(({ body }) => body.map(({ version }) => version));
    expect(versions).toEqual(Array.from({ length: 120 }, (_, index) => 120 - index));
  });

  test('a page is 200 rows unless asked, and 1,000 at most', async ({ sandbox, call }) => {
    sandbox.addApps(2000);
    expect((await call('GET /apps')).body).toHaveLength(200);
    expect((await call('GET /apps', { headers: { range: 'name ..; max=5000;' } })).body).toHaveLength(1000);
    expect((await call('GET /apps', { headers: { range: 'colour ..' } })).status).toBe(416);
  });

  test('access is by app and account', async ({ sandbox, call }) => {
    const token = sandbox.accounts.colleague.apiKey;
    expect((await call('GET /apps/storefront', { token })).status).toBe(200);
    expect(await call('GET /apps/orders-api', { token })).toMatchObject(refusal(403, 'forbidden'));
    expect((await call('GET /apps/finance-reports/dynos')).status).toBe(200);
    expect(await call('DELETE /apps/finance-reports/dynos')).toMatchObject(refusal(403, 'forbidden'));
    expect(await call('GET /apps/unheard-of')).toMatchObject(
      refusal(404, 'not_found', "Couldn't find that app."),
    );
  });
});

test('a restart passes through starting to up, logs it, and spares one-offs', async ({ sandbox, call }) => {
  const oneOff = sandbox.oneOffs.addRunning('storefront');
  sandbox.logs.clearHistory('storefront');
  expect((await call('DELETE /apps/storefront/dynos')).status).toBe(202);
  expect(await dynoStates(call, 'storefront')).toEqual({
    'web.1': 'starting',
    'worker.1': 'starting',
    [oneOff]: 'up',
  });
  sandbox.finishTransitions();
  expect(await dynoStates(call, 'storefront')).toMatchObject({ 'web.1': 'up', 'worker.1': 'up' });
  expect(
    sandbox.logs.history('storefront').flatMap((line) => line.split(' heroku[web.1]: ').slice(1)),
  ).toEqual([
    'Restarting',
    'State changed from up to starting',
    'Stopping all processes with SIGTERM',
    'Process exited with status 143',
    'Starting process with command `bundle exec puma -C config/puma.rb`',
    'State changed from starting to up',
  ]);
});

describe('scaling', () => {
  test('starts and stops dynos', async ({ call }) => {
    await scale(call, 'storefront', { type: 'web', quantity: 2 }, { type: 'worker', quantity: 0 });
    expect(await dynoStates(call, 'storefront')).toEqual({ 'web.1': 'up', 'web.2': 'starting' });
    const { body } = await scale(call, 'storefront', { type: 'web', dyno_size: { name: 'standard-2x' } });
    expect(body).toMatchObject([{ quantity: 2, size: 'Standard-2X' }]);
    expect(await dynoStates(call, 'storefront')).toEqual({ 'web.1': 'starting', 'web.2': 'starting' });
  });

  const one = (type) => ({ type, quantity: 1 });
  test.for([
    ['storefront-staging', [{ type: 'web', quantity: 2 }], 'Cannot update to more than 1 Eco size dynos'],
    ['storefront-staging', [one('worker'), one('clock')], 'Cannot run more than 2 Eco size dynos.'],
    ['storefront', [{ type: 'web', size: 'Basic' }], 'in the same app: Basic and Standard-1X'],
    ['storefront', [{ type: 'web', quantity: 100 }], 'Cannot run more than 100 Standard-1X size dynos.'],
    ['storefront', [{ type: 'web', quantity: 11, size: 'Performance-M' }], 'more than 10 Performance-M'],
    ['storefront', [{ type: 'web', size: 'dyno-2c-1gb' }], 'No such size as dyno-2c-1gb'],
    ['storefront', [{ type: 'web', quantity: 3 }, one('mail')], "Couldn't find that process type (mail)."],
    ['storefront', [{ type: 'web', quantity: 1.5 }], 'whole number'],
  ])('%s refuses %j whole', async ([app, updates, message], { sandbox, call }) => {
    const before = structuredClone(sandbox.app(app));
    expect((await scale(call, app, ...updates)).body.message).toContain(message);
    expect(sandbox.app(app)).toEqual(before);
  });
});

describe('rollback', () => {
  test('makes a new current release', async ({ call }) => {
    expect(await rollBack(call, 'storefront', 9)).toMatchObject({
      status: 201,
      body: {
        version: 11,
        description: 'Rollback to v9',
        current: true,
        user: { email: 'oncall@example.com' },
      },
    });
    expect((await releaseOf(call, 'storefront', 10)).current).toBe(false);
    expect((await rollBack(call, 'storefront', 7)).status).toBe(422);
  });

  test('mends the crashing app, which a restart does not', async ({ sandbox, call }) => {
    await call('DELETE /apps/payment-webhooks/dynos');
    sandbox.finishTransitions();
    expect(await dynoStates(call, 'payment-webhooks')).toEqual({ 'web.1': 'crashed' });
    await rollBack(call, 'payment-webhooks', 3);
    sandbox.finishTransitions();
    expect(await dynoStates(call, 'payment-webhooks')).toEqual({ 'web.1': 'up' });
  });

  test.for([
    ['succeeds', { status: 'succeeded', current: true }],
    ['fails', { status: 'failed', current: false, eligible_for_rollback: false }],
  ])('is pending until the release phase %s', async ([releasePhase, outcome], { sandbox, call }) => {
    sandbox.updateApp('orders-api', { releasePhase });
    expect((await rollBack(call, 'orders-api', 63)).body).toMatchObject({
      status: 'pending',
      current: false,
    });
    sandbox.finishTransitions();
    expect(await releaseOf(call, 'orders-api', 65)).toMatchObject(outcome);
    expect((await releaseOf(call, 'orders-api', 64)).current).toBe(!outcome.current);
  });
});
