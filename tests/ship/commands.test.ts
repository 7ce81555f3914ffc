import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startSandbox } from '../../sandbox/src/index.ts';
import { root } from '../../scripts/lib/bootstrap.js';
import { planDev } from '../../scripts/lib/devPlan.ts';
import { readConfig } from '../../server/src/index.ts';
import { scratchFolder } from '../support/scratch.ts';
import { sandboxSettings } from '../support/stack.ts';
import { startUntil, userEnv } from './processes.ts';

const scratch = scratchFolder();
const sandbox = await startSandbox();
const env = { ...userEnv, ...sandboxSettings(sandbox, scratch.path), PORT: '0' };
afterAll(async () => {
  await sandbox.close();
  scratch.remove();
});

test.for(['start', 'server', 'sandbox', 'demo'])(
  'SIGTERM to npm alone ends npm run %s',
  { timeout: 300_000 },
  async (task) => {
    const { child, found, closed } = await startUntil(/(http:\/\/127\.0\.0\.1:\d+)\D/, ['npm', 'run', task], {
      cwd: root,
      env,
    });
    await fetch(`${found}/health`);
    child.kill('SIGTERM');
    await closed;
    await expect(fetch(`${found}/health`)).rejects.toThrow('fetch failed');
  },
);

test('npm run dev stays on loopback unless it is told --lan', () => {
  const ports = { backend: '8787', expo: '8081' };
  const onSandbox = { ALLOWED_ACCOUNTS: '*', HEROKU_API_URL: 'http://127.0.0.1:5000' };
  const configFor = (words) => readConfig({ ...planDev(words, ports).backendEnv, ...onSandbox });
  expect(configFor([])).toMatchObject({ host: '127.0.0.1', publicUrl: undefined });
  expect(planDev([], ports).expoArguments).toContain('--localhost');

  expect(configFor(['--lan', '192.0.2.7'])).toMatchObject({
    host: '192.0.2.7',
    publicUrl: 'http://192.0.2.7:8787',
  });
  expect(planDev(['--lan=192.0.2.7'], ports).expoArguments).toContain('--lan');
  expect(planDev(['--lan', 'laptop'], ports)).toContain('IPv4 address');
  expect(planDev(['--tunnel'], ports)).toContain('Usage');
});

test.for(['package-lock.json', 'tests/heroku-cli/package-lock.json'])('%s names no registry', (file) => {
  expect(readFileSync(path.join(root, file), 'utf8')).not.toMatch(/"resolved": "\w+:/);
});
