import { describe, expect, test } from 'vitest';
import { routes } from '../../contract/src/index.ts';
import { failedWith, signedIn } from './fixtures.ts';

const versions = (reply) => reply.body.map((release) => release.version);
const countDown = (from, to) => Array.from({ length: from - to + 1 }, (_, n) => from - n);

describe('the list', () => {
  test('has every app of a large account, by name, in three calls, compressed', async () => {
    const { sandbox, client } = await signedIn();
    const names = [...Object.values(sandbox.apps), ...sandbox.addApps(2000)];
    const { body, headers } = await client.get('/apps', { 'accept-encoding': 'gzip' });
    expect(body.map((app) => app.name)).toEqual(names.sort());
    expect(routes.listApps.answer.parse(body)).toEqual(body);
    expect(sandbox.journal.count()).toBe(3);
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('is empty for an account with no apps', async () => {
    const { stack, sandbox } = await signedIn();
    const client = await stack.signIn(sandbox.accounts.noApps);
    expect((await client.get('/apps')).body).toEqual([]);
  });
});

describe('an app’s detail', () => {
  test('is the same by id and by name, in any letter case', async () => {
    const { sandbox, client } = await signedIn();
    const { id, webUrl } = sandbox.app('storefront');
    const { body } = await client.get(`/apps/${id}`);
    expect(body).toMatchObject({
      id,
      name: 'storefront',
      region: 'us',
      stack: 'heroku-24',
      webUrl,
      maintenance: false,
    });
    expect(body.currentRelease).toMatchObject({
      appId: id,
      version: 10,
      current: true,
      userEmail: 'colleague@example.com',
    });
    expect(body.formation).toContainEqual(
      expect.objectContaining({ appId: id, type: 'web', quantity: 1, size: 'Standard-1X' }),
    );
    expect(body.dynos).toMatchObject([{ name: 'web.1', state: 'up' }, { name: 'worker.1' }]);
    expect((await client.get('/apps/StoreFront')).body).toEqual(body);
  });

  test('fits the contract for every example app', async () => {
    const { sandbox, client } = await signedIn();
    for (const name of Object.values(sandbox.apps)) {
      const { body } = await client.get(`/apps/${name}`);
      expect(routes.getApp.answer.parse(body)).toEqual(body);
    }
  });

  test('asks Heroku for its four parts at once', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.faults.add({ kind: 'hold', times: 4 });
    const reply = client.get('/apps/storefront');
    await expect.poll(() => sandbox.faults.held()).toBe(4);
    sandbox.faults.release();
    expect((await reply).status).toBe(200);
    expect(sandbox.journal.count()).toBe(4);
  });

  test('finds the current release under many failed ones, and null where there is none', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.addReleases('storefront', 70, { status: 'failed' });
    sandbox.addApp({ name: 'blank', releases: 0, formation: [] });
    expect((await client.get('/apps/storefront')).body.currentRelease.version).toBe(10);
    expect((await client.get('/apps/blank')).body).toMatchObject({
      currentRelease: null,
      formation: [],
      dynos: [],
    });
  });

  test('shows a large quantity and an unknown state as they are, with dynos in counting order', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.addApp({ name: 'huge', formation: [{ type: 'web', quantity: 255 }] }).dynos[9].state =
      'provisioning';
    const { body } = await client.get('/apps/huge');
    expect(body.formation[0].quantity).toBe(255);
    expect(body.dynos).toHaveLength(255);
    expect(body.dynos[9]).toMatchObject({ name: 'web.10', state: 'provisioning' });
  });

  test('is given without releases where Heroku refuses those', async () => {
    const { sandbox, client } = await signedIn();
    const body = { id: 'forbidden', message: 'No.' };
    sandbox.faults.add({ path: '/apps/*/releases', kind: 'error', status: 403, body });
    expect((await client.get('/apps/storefront')).body).toMatchObject({
      releasesError: { kind: 'forbidden' },
      dynos: [{ state: 'up' }, { state: 'up' }],
    });
  });

  test('tells a missing app from a forbidden one', async () => {
    const { stack, sandbox } = await signedIn();
    const client = await stack.signIn(sandbox.accounts.colleague);
    expect(await client.get('/apps/nowhere')).toMatchObject(failedWith('not_found'));
    expect(await client.get('/apps/orders-api')).toMatchObject(failedWith('forbidden'));
  });

  test.each(['..%2Faccount', 'storefront%2Fconfig-vars', '~', 'a%3Fb', '%00', '%zz', 'a'.repeat(200)])(
    'the id %s never reaches Heroku',
    async (id) => {
      const { sandbox, client } = await signedIn();
      expect(await client.get(`/apps/${id}`)).toMatchObject(failedWith('invalid'));
      expect(sandbox.journal.count()).toBe(0);
    },
  );
});

describe('scaling', () => {
  const path = '/apps/storefront/formation';

  test('sends only the changed fields, and answers with the whole formation', async () => {
    const { sandbox, client } = await signedIn();
    const { body } = await client.patch(path, { updates: [{ type: 'web', quantity: 3 }] });
    expect(Object.fromEntries(body.map(({ type, quantity }) => [type, quantity]))).toEqual({
      web: 3,
      worker: 1,
    });
    await client.patch(path, {
      updates: [
        { type: 'web', size: 'Standard-2X' },
        { type: 'worker', quantity: 0 },
      ],
    });
    expect(sandbox.journal.list({ method: 'PATCH' }).map((request) => request.body.updates)).toEqual([
      [{ type: 'web', quantity: 3 }],
      [
        { type: 'web', dyno_size: { name: 'Standard-2X' } },
        { type: 'worker', quantity: 0 },
      ],
    ]);
  });

  test('passes a plan limit on verbatim', async () => {
    const { client } = await signedIn();
    expect(
      await client.patch('/apps/storefront-staging/formation', { updates: [{ type: 'web', quantity: 2 }] }),
    ).toMatchObject(failedWith('refused', 'Cannot update to more than 1 Eco size dynos per process type.'));
  });

  test('refuses what the contract does not allow, and names the field', async () => {
    const { sandbox, client } = await signedIn();
    const web = { type: 'web', quantity: 1 };
    for (const updates of [
      [],
      [web, web],
      [{ type: 'web' }],
      [{ ...web, quantity: 101 }],
      [{ ...web, quantity: '2' }],
    ]) {
      expect(await client.patch(path, { updates })).toMatchObject(failedWith('invalid', /^updates/));
    }
    expect(sandbox.journal.count()).toBe(0);
  });

  test('says that the change was made when only the read after it fails', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.rateLimits.set(sandbox.accounts.twoFactor.email, 1);
    sandbox.faults.add({ method: 'GET', kind: 'html', status: 429 });
    expect(await client.patch(path, { updates: [{ type: 'web', quantity: 2 }] })).toMatchObject(
      failedWith('platform_unavailable', /made the change/),
    );
  });

  test.each([
    ['storefront', 'Standard-2X', 50],
    ['storefront', 'Performance-L', 500],
    ['storefront', 'Eco', 0],
    ['customer-vault', 'Private-M', 540],
  ])('on %s, %s is estimated at $%i a month', async (app, name, dollarsAMonth) => {
    const { client } = await signedIn();
    const { body } = await client.get(`/apps/${app}/sizes`);
    expect(body).toContainEqual(expect.objectContaining({ name, dollarsAMonth }));
  });

  test.each(['storefront', 'search-api'])(
    'the sizes of %s survive the loss of Heroku’s prototype endpoint',
    async (app) => {
      const { sandbox, client } = await signedIn();
      const { body } = await client.get(`/apps/${app}/sizes`);
      expect(body.map(({ name }) => name.toLowerCase())).toContain(
        sandbox.app(app).formation[0].size.toLowerCase(),
      );
      sandbox.faults.add({
        path: '/apps/*/available-dyno-sizes',
        kind: 'error',
        status: 410,
        body: { id: 'gone', message: 'Gone.' },
      });
      expect((await client.get(`/apps/${app}/sizes`)).body).toEqual(body);
      expect(sandbox.journal.count({ path: '/dyno-sizes' })).toBe(1);
    },
  );
});

test('a restart takes the dynos through starting to up', async () => {
  const { sandbox, client } = await signedIn({ sandbox: { timings: { dynoBootMs: Infinity } } });
  const states = async () => (await client.get('/apps/storefront/dynos')).body.map(({ state }) => state);
  expect(await client.post('/apps/storefront/restart')).toMatchObject({ status: 204, body: '' });
  expect(await states()).toEqual(['starting', 'starting']);
  sandbox.finishTransitions();
  expect(await states()).toEqual(['up', 'up']);
  expect(await client.post('/apps/finance-reports/restart')).toMatchObject(failedWith('forbidden'));
});

test.each([true, false])('maintenance is set to %s', async (maintenance) => {
  const { sandbox, client } = await signedIn();
  sandbox.updateApp('storefront', { maintenance: !maintenance });
  expect((await client.patch('/apps/storefront/maintenance', { maintenance })).body).toMatchObject({
    name: 'storefront',
    maintenance,
  });
  expect(sandbox.app('storefront').maintenance).toBe(maintenance);
});

describe('releases', () => {
  test('come newest first, a page at a time, down to the first', async () => {
    const { sandbox, client } = await signedIn();
    sandbox.addReleases('storefront', 1100);
    const page = async (query) => versions(await client.get(`/apps/storefront/releases${query}`));
    expect(await page('')).toEqual(countDown(1110, 1061));
    expect(await page('?before=1061')).toEqual(countDown(1060, 1011));
    expect(sandbox.journal.count()).toBe(2);
    expect(await page('?before=130')).toEqual(countDown(129, 80));
    expect(await page('?before=4')).toEqual([3, 2, 1]);
    expect(await page('?before=1')).toEqual([]);
    expect(await client.get('/apps/storefront/releases?before=v9')).toMatchObject(
      failedWith('invalid', /^before/),
    );
  });

  test.each([
    ['takes a range that begins after a version', false, 1],
    ['refuses such a range', true, 17],
  ])('a page deep in 30,000 is right where Heroku %s', async (_, refuses, calls) => {
    const { sandbox, client } = await signedIn();
    sandbox.addReleases('storefront', 29_990);
    const body = { id: 'bad_request', message: 'Invalid `Range` header.' };
    if (refuses) sandbox.faults.add({ kind: 'error', status: 400, body });
    expect(versions(await client.get('/apps/storefront/releases?before=15000'))).toEqual(
      countDown(14_999, 14_950),
    );
    expect(sandbox.journal.count()).toBe(calls);
  });

  test('a rollback makes a new current release, and only to an eligible one', async () => {
    const { client } = await signedIn();
    const { body } = await client.get('/apps/storefront/releases');
    const rollBack = ({ id }) => client.post('/apps/storefront/rollback', { releaseId: id });
    expect((await rollBack(body[1])).body).toMatchObject({
      version: 11,
      description: 'Rollback to v9',
      current: true,
    });
    expect(body.at(-1).eligibleForRollback).toBe(false);
    expect(await rollBack(body.at(-1))).toMatchObject(failedWith('refused'));
  });
});
