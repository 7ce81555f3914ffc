import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import tls from 'node:tls';
import { BROWSER_CALLBACK_PATH } from '../../contract/src/index.ts';
import { startSandbox, type Sandbox } from '../../sandbox/src/index.ts';
import { ConfigError, readConfig, startBackend } from '../../server/src/index.ts';
import { stopWith } from './bootstrap.js';
import { closeOnSignal } from './signals.ts';

export interface DemoOptions {
  /** Backend settings, laid over the environment's. Those that would lead away from the sandbox are ignored. */
  env?: Record<string, string>;
  webRoot?: string;
}

/** Runs the real backend on a busy sandbox until a signal comes, and leaves nothing behind. */
export async function runDemoStack({
  env,
  webRoot,
}: DemoOptions): Promise<{ url: string; sandbox: Sandbox }> {
  const sandbox = await startSandbox({
    liveTraffic: true,
    timings: { dynoBootMs: 4000, releasePhaseMs: 5000, oneOffBootMs: 1500 },
  });
  tls.setDefaultCACertificates([...tls.getCACertificates(), sandbox.ca]);
  const dataDir = mkdtempSync(path.join(tmpdir(), 'heroku-management-demo-'));
  async function cleanUp(): Promise<void> {
    await sandbox.close();
    rmSync(dataDir, { recursive: true, force: true });
  }

  try {
    const config = readConfig({
      LOG_LEVEL: 'warn',
      ...process.env,
      ...env,
      ALLOWED_ACCOUNTS: '@example.com',
      DATA_DIR: dataDir,
      REDIS_URL: undefined,
      HEROKU_API_URL: sandbox.apiUrl,
      HEROKU_ID_URL: sandbox.idUrl,
      HEROKU_OAUTH_ID: sandbox.oauth.clientId,
      HEROKU_OAUTH_SECRET: sandbox.oauth.clientSecret,
    });
    const backend = await startBackend({ ...config, webRoot });
    closeOnSignal(() => backend.close().finally(cleanUp));
    const url = config.publicUrl ?? backend.url;
    sandbox.oauth.configure({ redirectUri: url + BROWSER_CALLBACK_PATH });
    return { url, sandbox };
  } catch (error) {
    await cleanUp();
    if (error instanceof ConfigError) stopWith(error.message);
    throw error;
  }
}

/** What a person needs to sign in. */
export function describeAccounts({ accounts, idUrl }: Sandbox): string {
  const { twoFactor, noTwoFactor, browserOnly, noApps, suspended, expiredPassword, colleague } = accounts;
  const rows = [
    [twoFactor, 'asks for a two-factor code'],
    [noTwoFactor, 'password only'],
    [browserOnly, 'two-factor through "Continue in browser" only'],
    [colleague, 'shares two of the apps'],
    [noApps, 'has no apps'],
    [suspended, 'is suspended'],
    [expiredPassword, 'its password has expired'],
  ] as const;
  const row = (email: string, password: string, note = ''): string =>
    `  ${email.padEnd(23)}${password.padEnd(18)}${note}`.trimEnd();

  return [
    row('Email', 'Password'),
    ...rows.map(([{ email, password }, note]) => row(email, password, note)),
    '',
    '  The current two-factor code is shown at:',
    ...[twoFactor, browserOnly].map(({ email }) => `    ${idUrl}/code/${email}`),
    `  For ${twoFactor.email} you can also use:`,
    `    Recovery code  ${twoFactor.recoveryCodes[0]}`,
    `    API key        ${twoFactor.apiKey}`,
  ].join('\n');
}
