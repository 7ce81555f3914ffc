import { expect } from 'vitest';
import { startSandbox } from '../../sandbox/src/index.ts';
import { refusal, test } from './fixtures.ts';

const turnOn = (call, options?) =>
  call('PATCH /apps/storefront', { body: { maintenance: true }, ...options });
const write = { method: 'PATCH', path: '/apps/storefront' };

test("an error strikes its method and path N times, by the app's name or id", async ({ sandbox, call }) => {
  const { id } = sandbox.app('storefront');
  sandbox.faults.add({ ...write, times: 2, kind: 'error', status: 402, body: { id: 'delinquent' } });
  expect((await call('GET /apps/storefront')).status).toBe(200);
  expect(await turnOn(call)).toMatchObject(refusal(402, 'delinquent'));
  expect((await call(`PATCH /apps/${id}`)).status).toBe(402);
  expect(sandbox.app('storefront').maintenance).toBe(false);
  expect((await turnOn(call)).status).toBe(200);
  expect(sandbox.journal.list(write).map(({ status }) => status)).toEqual([402, 402, 200]);
});

test.for([false, true])('a reset with afterApplying %s', async (afterApplying, { sandbox, call }) => {
  sandbox.faults.add({ ...write, kind: 'reset', afterApplying });
  await expect(turnOn(call)).rejects.toMatchObject({ cause: { code: 'ECONNRESET' } });
  expect(sandbox.app('storefront').maintenance).toBe(afterApplying);
  expect(sandbox.journal.list()).toMatchObject([{ ...write, body: { maintenance: true } }]);
});

test('a relay lets another sandbox answer', async ({ sandbox, call, onTestFinished }) => {
  const other = await startSandbox();
  onTestFinished(other.close);
  sandbox.faults.add({ ...write, kind: 'relay', to: other.apiUrl });
  const { body } = await turnOn(call, { token: other.accounts.twoFactor.apiKey });
  expect(body).toMatchObject({ id: other.app('storefront').id, maintenance: true });
  expect(sandbox.app('storefront').maintenance).toBe(false);
});

test.for(['html', 'brokenJson'])('%s does not parse', async (kind, { sandbox, call }) => {
  sandbox.faults.add({ path: '/apps/*/dynos', kind });
  await expect(call('GET /apps/storefront/dynos')).rejects.toThrow(SyntaxError);
});

test.for(['hang', 'hangMidBody'])('%s never finishes its answer', async (kind, { sandbox, call }) => {
  sandbox.faults.add({ ...write, kind });
  const givingUp = new AbortController();
  const outcome = turnOn(call, { signal: givingUp.signal }).catch((error) => error.name);
  await expect.poll(() => sandbox.journal.count(write)).toBe(1);
  expect((await call('GET /apps/storefront')).body.maintenance).toBe(false);
  givingUp.abort();
  expect(await outcome).toBe('AbortError');
});

test('unknown fields join the real answer at every depth', async ({ sandbox, call }) => {
  const { body: usual } = await call('GET /apps/storefront');
  sandbox.faults.add({ kind: 'unknownFields' });
  const { body } = await call('GET /apps/storefront');
  expect(body).toMatchObject(usual);
  expect(body.region).toHaveProperty('added_next_year');
});

test.for([false, true])(
  'a hold with afterApplying %s waits for release',
  async (afterApplying, { sandbox, call }) => {
    sandbox.faults.add({ ...write, kind: 'hold', afterApplying });
    const answer = turnOn(call);
    await expect.poll(() => sandbox.faults.held()).toBe(1);
    expect(sandbox.app('storefront').maintenance).toBe(afterApplying);
    sandbox.faults.release();
    expect((await answer).body.maintenance).toBe(true);
  },
);

test('a delayed call goes on when faults are cleared', async ({ sandbox, call }) => {
  sandbox.faults.add({ ...write, kind: 'delay', ms: 3_600_000 });
  const answer = turnOn(call);
  await expect.poll(() => sandbox.journal.count(write)).toBe(1);
  expect(sandbox.app('storefront').maintenance).toBe(false);
  sandbox.faults.clear();
  expect((await answer).status).toBe(200);
});
