import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import ssh2 from 'ssh2';
import { describe, expect, onTestFinished } from 'vitest';
import { findOnPath } from '../../scripts/lib/bootstrap.js';
import { test } from '../sandbox/fixtures.ts';
import { runHerokuCli, spawnHerokuCli } from '../support/herokuCli.ts';
import { scratchFolder } from '../support/scratch.ts';

const targetOf = (sandbox) => ({ ...sandbox, apiKey: sandbox.accounts.twoFactor.apiKey });

describe('the official CLI’s one-off dynos against the sandbox', { timeout: 90_000 }, () => {
  test('run:detached', async ({ sandbox }) => {
    const { status, stdout } = await runHerokuCli(targetOf(sandbox), [
      'run:detached',
      '-a',
      'storefront',
      'echo done; exit 3',
    ]);
    const [{ name }] = sandbox.oneOffs.list();
    expect([status, stdout]).toEqual([0, expect.stringContaining(`--dyno ${name}`)]);
    const log = () => sandbox.logs.history('storefront').join('\n');
    await expect.poll(log).toContain(`heroku[${name}]: Process exited with status 3`);
    expect(log()).toContain(`app[${name}]: done`);
  });

  test('keys:add, run over SSH on Fir, and keys:remove', async ({ sandbox, skip }) => {
    skip(!findOnPath('ssh'), 'The CLI needs OpenSSH’s ssh, which is not installed');
    const folder = scratchFolder();
    onTestFinished(folder.remove);
    const sshKeyFile = path.join(folder.path, 'key');
    const pair = ssh2.utils.generateKeyPairSync('rsa', { bits: 2048, comment: 'scratch' });
    writeFileSync(sshKeyFile, pair.private, { mode: 0o600 });
    writeFileSync(`${sshKeyFile}.pub`, pair.public);
    const target = { ...targetOf(sandbox), sshKeyFile };
    expect((await runHerokuCli(target, ['keys:add', `${sshKeyFile}.pub`])).status).toBe(0);

    const cli = spawnHerokuCli(target, ['run', '-a', sandbox.apps.fir, "rails runner 'p gets.to_i * 7'"]);
    onTestFinished(() => void cli.kill('SIGKILL'));
    let output = '';
    cli.stdout.setEncoding('utf8').on('data', (text) => (output += text));
    cli.stdin.write('6\n');
    expect(await once(cli, 'close')).toEqual([0, null]);
    expect(output).toContain('42');
    expect(sandbox.oneOffs.list()).toMatchObject([
      { command: expect.stringMatching(/^launcher /), ending: 'exit' },
    ]);

    expect((await runHerokuCli(target, ['keys:remove', 'scratch'])).status).toBe(0);
    expect(sandbox.oneOffs.keys.of(sandbox.accounts.twoFactor.email)).toEqual([]);
  });
});
