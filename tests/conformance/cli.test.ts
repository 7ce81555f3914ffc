import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { describe, expect } from 'vitest';
import { test as base } from '../sandbox/fixtures.ts';
import { cliEnvironment, runHerokuCli, spawnHerokuCli } from '../support/herokuCli.ts';

const test = base.extend({
  target: ({ sandbox }, use) => use({ ...sandbox, apiKey: sandbox.accounts.twoFactor.apiKey }),
  heroku: ({ target }, use) =>
    use(async (command) => {
      const { status, stdout, stderr } = await runHerokuCli(target, command.split(' '));
      return { status, output: stdout + stderr };
    }),
  async watch({ target }, use) {
    const started = [];
    await use((command) => {
      const child = spawnHerokuCli(target, command.split(' '), { TERM: 'xterm-256color' });
      const running = { child, output: '', closed: once(child, 'close') };
      child.stdout.setEncoding('utf8').on('data', (text) => (running.output += text));
      started.push(running);
      return running;
    });
    for (const { child } of started) child.kill('SIGKILL');
    await Promise.all(started.map(({ closed }) => closed));
  },
});

const succeeded = (text) => ({ status: 0, output: expect.stringMatching(text) });
const slowly = { timeout: 60_000 };

describe('the official CLI against the sandbox', { timeout: 90_000 }, () => {
  test('auth:whoami', async ({ heroku }) => {
    expect(await heroku('auth:whoami')).toEqual(succeeded(/^oncall@example\.com\n/));
  });

  test('apps follows every page', async ({ sandbox, heroku }) => {
    const added = sandbox.addApps(1100);
    const { status, output } = await heroku('apps --all');
    expect(status).toBe(0);
    expect(output.match(/service-\d+/g).sort()).toEqual(added);
    expect(output).toContain('search-api');
    expect(sandbox.journal.list({ path: '/apps' })[0].status).toBe(206);
  });

  test('ps:restart, then ps', async ({ sandbox, heroku }) => {
    expect(await heroku('ps:restart -a storefront')).toEqual(succeeded(/done/));
    expect(await heroku('ps -a storefront')).toEqual(succeeded(/web\.1: starting[^]*worker\.1: starting/));
    expect(sandbox.logs.history('storefront').join('\n')).toContain('heroku[web.1]: Restarting');
  });

  test('ps:restart and ps:stop of one dyno', async ({ sandbox, heroku }) => {
    const results = await Promise.all([
      heroku('ps:restart --dyno-name web.2 -a orders-api'),
      heroku('ps:stop --dyno-name worker.1 -a orders-api'),
    ]);
    expect(results).toEqual([succeeded(/done/), succeeded(/done/)]);
    const starting = sandbox.app('orders-api').dynos.filter(({ state }) => state === 'starting');
    expect(starting.map(({ name }) => name)).toEqual(['web.2', 'worker.1']);
  });

  test('config:set, then config', async ({ heroku }) => {
    expect(await heroku('config:set POOL=5 -a storefront')).toEqual(succeeded(/v11/));
    expect(await heroku('config -a storefront')).toEqual(succeeded(/RAILS_ENV: +production\n[^]*POOL: +5\n/));
  });

  test('releases:output', async ({ heroku }) => {
    expect(await heroku('releases:output v7 -a storefront')).toEqual(succeeded(/PG::NotNullViolation/));
  });

  test('ps:scale', async ({ sandbox, heroku }) => {
    expect(await heroku('ps:scale web=3:standard-2x -a storefront')).toEqual(
      succeeded(/web at 3:Standard-2X/),
    );
    expect(sandbox.app('storefront').dynos.filter(({ type }) => type === 'web')).toHaveLength(3);
  });

  test('ps:scale past the plan', async ({ heroku }) => {
    expect(await heroku('ps:scale web+1 -a storefront-staging')).toEqual({
      status: 2,
      output: expect.stringContaining('Cannot update to more than 1 Eco size dynos per process type.'),
    });
  });

  test('rollback, then releases', async ({ heroku }) => {
    expect(await heroku('rollback v9 -a storefront')).toEqual(succeeded(/v11/));
    expect(await heroku('releases -a storefront')).toEqual(
      succeeded(/Current: v11[^]*v11 +Rollback to v9[^]*v10 +Deploy/),
    );
  });

  test('maintenance:on', async ({ sandbox, heroku }) => {
    expect(await heroku('maintenance:on -a storefront')).toEqual(succeeded(/done/));
    expect(sandbox.app('storefront').maintenance).toBe(true);
  });

  test.for([
    ['storefront', 100],
    ['search-api', 0],
  ])('logs --tail on %s starts with %i lines', async ([app, historyLines], { sandbox, watch }) => {
    const cli = watch(`logs --tail -a ${app}`);
    await expect.poll(() => sandbox.logs.openStreams(app), slowly).toBe(1);
    const line = sandbox.logs.say(app, 'çağrı 注文 🚚');
    await expect.poll(() => cli.output, slowly).toContain(line);
    const printed = cli.output.split('\n').filter((each) => /^\d{4}-/.test(each));
    expect(printed).toHaveLength(historyLines + 1);
  });

  test('run irb', async ({ sandbox, watch }) => {
    const cli = watch('run irb -a storefront');
    // irb waits for the terminal to say where its cursor is.
    let answered = 0;
    cli.child.stdout.on('data', () => {
      for (; answered < cli.output.split('\x1b[6n').length - 1; answered += 1)
        cli.child.stdin.write('\x1b[1;1R');
    });
    await expect.poll(() => cli.output, slowly).toMatch(/irb\(main\).*> /);
    cli.child.stdin.write('1+1\n');
    await expect.poll(() => stripVTControlCharacters(cli.output), slowly).toMatch(/=> 2[^]*irb\(main\):002/);
    cli.child.stdin.write('exit\n');
    expect(await cli.closed).toEqual([0, null]);
    expect(sandbox.oneOffs.list()).toMatchObject([{ running: false, ending: 'exit' }]);
  });
});

test.for([
  'https://api.example.com',
  'http://127.0.0.1.example.com:80',
  'http://127.0.0.1:1@example.com',
  '127.0.0.1:5000',
  '',
])('the CLI gets no environment for the host "%s"', (apiUrl) => {
  expect(() => cliEnvironment({ apiUrl, caFile: '', apiKey: '' }, '')).toThrow('may only be run against');
});
