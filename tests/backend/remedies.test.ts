import { describe, expect, test } from 'vitest';
import { routes } from '../../contract/src/index.ts';
import { failedWith, newKey, signedIn } from './fixtures.ts';

const refusal = { kind: 'error', status: 403, body: { id: 'forbidden', message: 'No.' } };

describe('checking apps', () => {
  const check = async (client, apps) => (await client.get(`/checks?apps=${apps.join()}`)).body;

  test('costs one call for each app whose web dynos run', async () => {
    const { sandbox, client } = await signedIn();
    const body = await check(client, sandbox.addApps(25));
    expect(routes.checkApps.answer.parse(body)).toEqual(body);
    expect(body.map(({ dynos }) => dynos[0].state)).toEqual(Array(25).fill('up'));
    expect(sandbox.journal.count()).toBe(25);
  });

  test('gives the release of a crash, the time that web was scaled away, and each failure by itself', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.scale('storefront', { type: 'web', quantity: 0 });
    const [crashed, noWeb, workers, missing] = await check(client, [
      'payment-webhooks',
      'storefront',
      'audit-trail',
      'nowhere',
    ]);
    expect(crashed).toMatchObject({ dynos: [{ state: 'crashed' }], currentRelease: { version: 4 } });
    expect(Date.now() - Date.parse(noWeb.webScaledAt)).toBeLessThan(60_000);
    expect(workers.webScaledAt).toBeUndefined();
    expect(missing).toMatchObject({ appId: 'nowhere', error: { kind: 'not_found' } });
  });

  test('refuses too many apps, and a name that is none', async () => {
    const { sandbox, client } = await signedIn();
    for (const apps of [sandbox.addApps(26).join(), 'storefront,..', ''])
      expect(await client.get(`/checks?apps=${apps}`)).toMatchObject(failedWith('invalid', /up to 25/));
    expect(sandbox.journal.count()).toBe(0);
  });
});

test('stages include those of teams, and survive a team that refuses', async () => {
  const { sandbox, client } = await signedIn();
  const stagesOf = async (...names) => {
    const { body } = await client.get('/stages');
    return names.map((name) => body[sandbox.app(name).id]);
  };
  expect(await stagesOf('storefront-staging', 'checkout', 'checkout-pr-412', 'audit-trail')).toEqual([
    'staging',
    'production',
    'review',
    undefined,
  ]);
  sandbox.faults.add({ path: '/teams/platform/pipeline-couplings', ...refusal });
  expect(await stagesOf('storefront', 'checkout')).toEqual(['production', undefined]);
});

test.each([
  ['read', true],
  ['write', false],
  ['admin', false],
])('a team member with %s access is view-only: %s', async (access, viewOnly) => {
  const { sandbox, client } = await signedIn();
  sandbox.updateApp('finance-reports', { access: { [sandbox.accounts.twoFactor.email]: access } });
  expect((await client.get('/apps/finance-reports/permissions')).body).toEqual({ viewOnly });
  expect((await client.get('/apps/storefront/permissions')).body).toEqual({ viewOnly: false });
});

describe('dynos', () => {
  test.each([
    ['dynos/web.2', ['web.2']],
    ['formation/worker', ['worker.1', 'worker.2']],
  ])('%s restarts by itself', async (target, restarted) => {
    const { sandbox, client } = await signedIn({ sandbox: { timings: { dynoBootMs: Infinity } } });
    expect((await client.post(`/apps/orders-api/${target}/restart`)).status).toBe(204);
    const starting = sandbox.app('orders-api').dynos.filter(({ state }) => state === 'starting');
    expect(starting.map(({ name }) => name)).toEqual(restarted);
  });

  test('a dyno that has gone is not reported as stopped', async () => {
    const { client } = await signedIn();
    expect(await client.post('/apps/storefront/dynos/run.1234/stop')).toMatchObject(failedWith('not_found'));
  });
});

describe('config vars', () => {
  const path = '/apps/storefront/config-vars';

  test('are listed without their values, with their add-ons where those can be read', async () => {
    const { sandbox, client } = await signedIn();
    expect((await client.get(path)).body).toEqual([
      { name: 'DATABASE_URL', addon: 'postgresql-curved-48213' },
      { name: 'LANG' },
      { name: 'RAILS_ENV' },
      { name: 'RAILS_MAX_THREADS' },
      { name: 'REDIS_URL', addon: 'redis-shallow-70452' },
      { name: 'SECRET_KEY_BASE' },
    ]);
    sandbox.faults.add({ path: '/apps/*/addon-attachments', kind: 'html', status: 503 });
    expect((await client.get(path)).body).toContainEqual({ name: 'REDIS_URL', addon: null });
  });

  test('change together in one release, exactly as given', async () => {
    const { sandbox, client } = await signedIn();
    const value = ' {"a": \'ü\'}\r\n“b” $HOME\n';
    const updates = [
      { name: 'JSON', value },
      { name: 'EMPTY', value: '' },
      { name: 'LANG', value: null },
    ];
    expect((await client.patch(path, { updates })).status).toBe(204);
    expect(sandbox.journal.list().map(({ body }) => body)).toEqual([{ JSON: value, EMPTY: '', LANG: null }]);
    expect(sandbox.app('storefront').releases).toHaveLength(11);
    expect((await client.get(`${path}/value?name=JSON`)).body).toEqual({ value });
    expect((await client.get(`${path}/value?name=EMPTY`)).body).toEqual({ value: '' });
    for (const name of ['LANG', 'constructor'])
      expect(await client.get(`${path}/value?name=${name}`)).toMatchObject(failedWith('not_found'));
  });

  test('refuse a name twice, a name with a space, and a value past the limit', async () => {
    const { sandbox, client } = await signedIn();
    const one = { name: 'A', value: '1' };
    for (const updates of [[one, one], [{ ...one, name: 'A B' }], [{ ...one, value: 'x'.repeat(65_537) }]])
      expect(await client.patch(path, { updates })).toMatchObject(failedWith('invalid', /^updates/));
    expect(sandbox.journal.count()).toBe(0);
  });

  test('a refusal that quotes a value is not kept for a repeat of the call', async () => {
    const { sandbox, client } = await signedIn();
    const body = { id: 'invalid_params', message: 'hunter2 is not allowed.' };
    sandbox.faults.add({ method: 'PATCH', kind: 'error', status: 422, body });
    const key = newKey();
    const send = () => client.patch(path, { updates: [{ name: 'A', value: 'hunter2' }] }, key);
    expect(await send()).toMatchObject(failedWith('refused', body.message));
    expect(await send()).toMatchObject(failedWith('refused', 'The first try of this call failed.'));
  });
});

describe('releases', () => {
  test('a rollback’s preview names the config vars that it changes, and then they change', async () => {
    const { sandbox, client } = await signedIn();
    const before = sandbox.app('storefront').config;
    sandbox.deploy('storefront', { sets: { NEW: '1', LANG: null, DATABASE_URL: 'postgres://other' } });
    expect((await client.get('/apps/storefront/releases/9/config-changes')).body).toEqual([
      { name: 'DATABASE_URL', addon: 'postgresql-curved-48213', change: 'changed' },
      { name: 'LANG', change: 'added' },
      { name: 'NEW', change: 'removed' },
    ]);
    await client.post('/apps/storefront/rollback', { releaseId: sandbox.app('storefront').releases[8].id });
    expect(sandbox.app('storefront').config).toEqual(before);
  });

  test.each(['storefront', 'search-api'])(
    'the commit of %s gives its subject and nothing else',
    async (app) => {
      const { sandbox, client } = await signedIn();
      sandbox.deploy(app, { subject: 'Fix the <b>totals</b>' });
      const [{ artifact }] = (await client.get(`/apps/${app}/releases`)).body;
      const read = async () => (await client.get(`/apps/${app}/commits/${artifact}`)).body;
      expect(await read()).toEqual({ subject: 'Fix the <b>totals</b>' });
      sandbox.faults.add(refusal);
      expect(await read()).toEqual({ subject: null });
    },
  );

  test('a failed release gives the end of its output, which is read without the token', async () => {
    const { sandbox, client } = await signedIn();
    const read = async (version) => (await client.get(`/apps/storefront/releases/${version}/output`)).body;
    expect(await read(7)).toEqual({
      text: expect.stringContaining('\nbin/rails aborted!\nPG::'),
      isCut: false,
    });
    expect(sandbox.journal.list().at(-1).headers.authorization).toBeUndefined();
    expect(await read(9)).toEqual({ text: null, isCut: false });

    sandbox.addReleases('storefront', 1, { status: 'failed', output: `${'é'.repeat(500_000)}the cause` });
    expect(await read(11)).toEqual({ text: 'the cause'.padStart(32_768, 'é'), isCut: true });
  });
});
