import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { forkSandbox } from '../support/forkSandbox.ts';
import { apiClient } from './fixtures.ts';

/** Runs Node in the checkout, and gives the JSON line that it prints when ready. */
async function start(nodeArguments, env = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.resolve(import.meta.dirname, '../..'),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(() => void child.kill());
  const [line] = await once(createInterface(child.stdout), 'line');
  return { printed: JSON.parse(line), stop: () => child.kill() && exited };
}

test('the sandbox command prints one JSON line, serves a busy app, and cleans up', async () => {
  const { printed, stop } = await start(['scripts/sandbox.ts']);
  const { apiUrl, caFile, apiKey, app } = printed;
  expect(Object.keys(printed)).toEqual(['apiUrl', 'caFile', 'apiKey', 'app']);
  expect(existsSync(caFile)).toBe(true);

  const call = apiClient({ apiUrl, accounts: { twoFactor: { apiKey } } });
  const { body } = await call(`POST /apps/${app}/log-sessions`, { body: { lines: 0, tail: true } });
  const { value } = await (await fetch(body.logplex_url)).body.getReader().read();
  expect(Buffer.from(value).toString()).toMatch(/^\d{4}-\S+ (app|heroku)\[/);

  expect(await stop()).toEqual([0, null]);
  expect(existsSync(caFile)).toBe(false);
});

test('the demo signs in with what it prints, whatever the environment points at', async () => {
  const script = `
    const { runDemoStack, describeAccounts } = await import('./scripts/lib/demoStack.ts');
    const { url, sandbox } = await runDemoStack({});
    console.log(JSON.stringify({ url, text: describeAccounts(sandbox) }));`;
  const { printed, stop } = await start(['-e', script], {
    HEROKU_API_URL: 'nonsense',
    REDIS_URL: 'nonsense',
  });
  const post = async (route, body) => {
    const headers = { 'content-type': 'application/json' };
    return (await fetch(printed.url + route, { method: 'POST', headers, body: JSON.stringify(body) })).json();
  };

  const [, email, password] = /(oncall@\S+) +(\w+)/.exec(printed.text);
  const { challenge } = await post('/session', { email, password });
  const code = await (await fetch(/http\S+oncall\S+/.exec(printed.text)[0])).text();
  expect(await post('/session/2fa', { challenge, code })).toMatchObject({ accountEmail: email });
  expect(await stop()).toEqual([0, null]);
});

test('a forked sandbox has the same controls', async () => {
  const sandbox = await forkSandbox({ timings: { dynoBootMs: Infinity } });
  onTestFinished(() => sandbox.close());
  const call = apiClient(sandbox);

  await sandbox.faults.add({ path: /^\/apps$/, kind: 'error', status: 503, times: Infinity });
  expect((await call('GET /apps')).status).toBe(503);
  await call('DELETE /apps/storefront/dynos');
  expect((await sandbox.app('storefront')).dynos[0].state).toBe('starting');
  expect(await sandbox.journal.count()).toBe(2);
  expect(await sandbox.accounts.twoFactor.currentCode()).toMatch(/^\d{6}$/);
  await expect(sandbox.logs.setRate('unheard-of', 1)).rejects.toThrow('no app unheard-of');

  await sandbox.close();
  expect(existsSync(sandbox.caFile)).toBe(false);
});
