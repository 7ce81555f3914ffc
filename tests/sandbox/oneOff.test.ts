import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { attach, refusal, test as base } from './fixtures.ts';

const test = base.extend({
  run: ({ sandbox, call }, use) =>
    use(async (command, { app = 'storefront', ...fields } = {}) => {
      const { body } = await call(`POST /apps/${app}/dynos`, { body: { command, attach: true, ...fields } });
      return Object.assign(attach(sandbox, body.attach_url), { dyno: body });
    }),
});

async function outputOf(starting) {
  const terminal = await starting;
  await terminal.closed;
  return terminal.output.replace(/^rendezvous\r\n/, '');
}

test('rails console is a real irb', async ({ sandbox, run }) => {
  const terminal = await run('bundle exec rails console');
  await expect.poll(() => terminal.output).toMatch(/^rendezvous\r\n[^]*irb\(main\).*> /);
  terminal.socket.write('[6 * 7, $stdin.tty?, "注文".size]\n');
  await expect.poll(() => terminal.output).toContain('[42, true, 2]');
  terminal.socket.write('exit\n');
  await terminal.closed;
  expect(sandbox.oneOffs.list()).toMatchObject([{ running: false, ending: 'exit' }]);
});

test('a dyno gets its size, a clean environment, and a folder that goes with it', async ({ run }) => {
  const output = await outputOf(run('stty size; pwd; env', { env: { COLUMNS: 47, LINES: '19' } }));
  const [size, folder, ...variables] = output.trim().split('\r\n');
  expect(size).toBe('19 47');
  expect(existsSync(folder)).toBe(false);
  expect(
    variables
      .map((line) => line.split('=')[0])
      .sort()
      .join(' '),
  ).toBe('COLUMNS DYNO HOME LANG LINES PATH PWD SHLVL TERM TMPDIR _');
});

test('on cnb the app is only found through launcher, which takes a script only as one argument', async ({
  sandbox,
  run,
}) => {
  const app = sandbox.addApp({ name: 'buildpacks', stack: 'cnb' }).name;
  const command = 'N=2 rails runner "print ENV[%q(N)]"';
  expect(await outputOf(run(command, { app }))).toContain('command not found');
  expect(await outputOf(run(`launcher ${command}`, { app }))).toContain('not found');
  expect(await outputOf(run(`launcher '${command}'`, { app }))).toBe('2');
});

test('the rendezvous line waits for the boot, and a secret works once', async ({ sandbox, run }) => {
  sandbox.setTimings({ oneOffBootMs: Infinity });
  const terminal = await run('echo up');
  await expect.poll(() => sandbox.oneOffs.list()[0].attached).toBe(true);
  expect(await outputOf(attach(sandbox, terminal.dyno.attach_url))).toBe('');
  expect(terminal.output).toBe('');
  sandbox.finishTransitions();
  expect(await outputOf(terminal)).toBe('up\r\n');
});

test('hanging up ends a dyno, unless it ignores SIGHUP and needs a stop', async ({ sandbox, call, run }) => {
  const terminals = [
    await run('echo ready; sleep 600'),
    await run("trap '' HUP TERM; echo ready; sleep 600"),
  ];
  for (const terminal of terminals) {
    await expect.poll(() => terminal.output).toContain('ready');
    terminal.socket.destroy();
  }
  const { name } = terminals[1].dyno;
  await expect.poll(() => sandbox.oneOffs.running()).toMatchObject([{ name, attached: false }]);
  expect((await call(`POST /apps/storefront/dynos/${name}/actions/stop`)).status).toBe(202);
  await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);
});

test('time_to_live ends a dyno', async ({ sandbox, run }) => {
  await outputOf(run('sleep 600', { time_to_live: 1 }));
  expect(sandbox.oneOffs.list()).toMatchObject([{ running: false, ending: 'timeToLive' }]);
});

test('closing the sandbox kills what its dynos run', async ({ sandbox, run }) => {
  const terminal = await run("trap '' HUP TERM; echo pid $$.; sleep 600");
  await expect.poll(() => terminal.output).toMatch(/pid \d+\./);
  await sandbox.close();
  expect(() => process.kill(Number(/pid (\d+)/.exec(terminal.output)[1]), 0)).toThrow('ESRCH');
});

test('Eco runs one at a time', async ({ sandbox, call }) => {
  sandbox.oneOffs.addRunning('storefront-staging');
  expect(await call('POST /apps/storefront-staging/dynos', { body: { command: 'irb' } })).toMatchObject(
    refusal(422, 'cannot_run_above_limit', 'Cannot run more than 1 Eco size dynos.'),
  );
});

test('the echo program adds, and ends on Ctrl-D', async ({ sandbox, run }) => {
  sandbox.oneOffs.configure({ program: 'echo' });
  const terminal = await run('irb');
  terminal.socket.write('1+1\r\x04');
  expect(await outputOf(terminal)).toBe('irb(main):001> 1+1\r\n=> 2\r\nirb(main):001> ');
});

test('an untrusted certificate fails verification', async ({ sandbox, run }) => {
  sandbox.oneOffs.configure({ rendezvousFault: 'untrustedCertificate' });
  const terminal = await run('irb');
  await terminal.closed;
  expect(terminal.error.code).toBe('DEPTH_ZERO_SELF_SIGNED_CERT');
});

test('a slow reader gets all of the output of a program that has exited', async ({ run }) => {
  const terminal = await run("head -c 8000000 /dev/zero | tr '\\0' x");
  terminal.socket.on('data', async () => {
    terminal.socket.pause();
    await sleep(1);
    terminal.socket.resume();
  });
  expect((await outputOf(terminal)).length).toBe(8_000_000);
});
