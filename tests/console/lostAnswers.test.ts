import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startProxy } from '../support/proxy.ts';
import { consolesOn, CREATE, ended, lastDyno, PATH, request, setUp, STOP } from './support.ts';

const DETACHED = `${PATH}/detached`;
const ANSWER_LOST = { method: 'POST', path: '/apps/*/dynos', kind: 'reset', afterApplying: true } as const;

async function settled(client, id) {
  const settle = async () => (await client.post(`${PATH}/${id}/settle`)).body;
  await expect.poll(async () => (await settle()).outcome).not.toBe('pending');
  return settle();
}

test.for([
  [PATH, request('echo once')],
  [DETACHED, { command: 'echo once' }],
])('a start at %s whose answer the phone lost is found out, and never runs twice', async ([path, body]) => {
  const { stack, oneOffs, client } = await setUp({ program: 'pty' });
  const link = await startProxy(stack.url);
  onTestFinished(() => link.close());
  const id = randomUUID();
  link.cutNextAnswer();
  await expect(client.at(link.url).post(path, { ...body, id })).rejects.toThrow();
  await expect.poll(() => oneOffs.list()).toMatchObject([{ running: false }]);

  await stack.restartBackend();
  expect(await settled(client, id)).toEqual({ outcome: 'started', dyno: lastDyno(stack).name });
  expect((await client.post(path, { ...body, id })).status).toBe(409);
  expect(oneOffs.list()).toHaveLength(1);
});

test('a start that was said not to have happened cannot happen later', async () => {
  const { oneOffs, client } = await setUp();
  const id = randomUUID();
  expect(await settled(client, id)).toEqual({ outcome: 'not_started' });
  expect((await client.post(PATH, { ...request(), id })).status).toBe(409);
  expect(oneOffs.list()).toEqual([]);
});

test('a start is pending while Heroku is asked, and not started once Heroku has refused', async () => {
  const { sandbox, client } = await setUp();
  const id = randomUUID();
  sandbox.faults.add({ ...CREATE, kind: 'hold' });
  const starting = client.post(PATH, { ...request(), id, size: 'Huge' });
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  expect((await client.post(`${PATH}/${id}/settle`)).body).toEqual({ outcome: 'pending' });
  sandbox.faults.release();
  await starting;
  expect(await settled(client, id)).toEqual({ outcome: 'not_started' });
});

test.for(['storefront', 'search-api'])(
  'when Heroku’s answer is lost on %s, the dyno is found and stopped, though it is listed late',
  async (app) => {
    const { stack, sandbox, oneOffs, client } = await setUp({
      program: 'pty',
      tuning: { consoleRetryMs: 100 },
    });
    const colleagues = oneOffs.addRunning(app, { command: 'rake other' });
    oneOffs.configure({ notFoundMs: 50 });
    sandbox.faults.add(ANSWER_LOST);
    const path = `/apps/${app}/console`;
    expect((await client.post(path, request())).body.error.outcome).toBe('unknown');
    expect(await ended(client, path)).toMatchObject({
      dyno: lastDyno(stack).name,
      ending: { message: expect.stringContaining('answer to the start was lost'), dynoState: 'stopped' },
    });
    expect(oneOffs.running()).toMatchObject([{ name: colleagues }]);
  },
);

test.for([
  ['instead of', 'storefront', false, 'may_be_running'],
  ['beside', 'storefront', true, 'may_be_running'],
  ['instead of', 'search-api', false, 'stopped'],
])(
  'a colleague’s dyno with the same command, started %s ours on %s, is never stopped',
  async ([, app, afterApplying, dynoState]) => {
    const { sandbox, oneOffs, client } = await setUp({ tuning: { consoleRetryMs: 1 } });
    const name = oneOffs.addRunning(app, { command: app === 'storefront' ? 'irb' : 'launcher irb' });
    sandbox.faults.add({ ...ANSWER_LOST, afterApplying });
    await client.post(`/apps/${app}/console`, request());
    const { ending } = await ended(client, `/apps/${app}/console`);
    expect([ending.dynoState, ending.message.includes(name)]).toEqual([dynoState, app === 'storefront']);
    expect(sandbox.journal.count(STOP)).toBe(0);
  },
);

test('a detached run outlives the backend and a sign-out, and logs its output and its exit status', async () => {
  const { stack, sandbox, client } = await setUp({ program: 'pty' });
  sandbox.setTimings({ oneOffBootMs: Infinity });
  const command = `rails runner 'puts "backfilled"; exit 3'`;
  const { dyno } = (await client.post(DETACHED, { command, size: 'Standard-2X' })).body;
  expect(await consolesOn(client)).toEqual([]);
  await client.delete('/session');
  await stack.restartBackend();
  sandbox.finishTransitions();

  const log = () => sandbox.logs.history('storefront').join('\n');
  await expect.poll(log).toContain(`heroku[${dyno}]: Process exited with status 3`);
  expect(log()).toContain(`app[${dyno}]: backfilled`);
  expect(lastDyno(stack)).toMatchObject({ command, size: 'Standard-2X', ending: 'exit' });
});

test('a detached run whose answer Heroku lost is found and left running, or stays unknown', async () => {
  const { stack, sandbox, oneOffs, client } = await setUp({ program: 'pty' });
  const [found, lost] = [randomUUID(), randomUUID()];
  sandbox.faults.add(ANSWER_LOST);
  expect((await client.post(DETACHED, { id: found, command: 'sleep 600' })).body.error.outcome).toBe(
    'unknown',
  );
  expect(await settled(client, found)).toEqual({ outcome: 'started', dyno: lastDyno(stack).name });

  sandbox.faults.add({ ...ANSWER_LOST, afterApplying: false });
  await client.post(DETACHED, { id: lost, command: 'sleep 601' });
  expect(await settled(client, lost)).toEqual({ outcome: 'unknown' });
  expect(oneOffs.running()).toHaveLength(1);
});
