import { cpSync, existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import type { Sandbox } from '../../sandbox/src/index.ts';
import { root } from '../../scripts/lib/bootstrap.js';
import type { Client } from '../support/client.ts';
import { run } from './processes.ts';

export const INSTALL_MS = 600_000;
export const LISTENING = /(http:\S+:\d+)\)?\n/;

/** Copies what a clone would hold, with the changes that are not yet committed. */
export async function copySources(folder: string): Promise<void> {
  const { stdout } = await run('git', ['ls-files', '-zco', '--exclude-standard'], { cwd: root });
  const files = stdout.split('\0').filter((file) => file && existsSync(path.join(root, file)));
  for (const file of files) cpSync(path.join(root, file), path.join(folder, file));
}

/** Signs in to an installed backend, follows logs, opens a console over SSH, and fetches every file that the web app needs. */
export async function expectWholeProduct(visitor: Client, sandbox: Sandbox): Promise<void> {
  const client = await visitor.signIn({ apiKey: sandbox.accounts.twoFactor.apiKey });
  expect((await client.get('/apps')).body.map(({ name }) => name)).toContain(sandbox.apps.main);
  const logs = await client.socket(`/apps/${sandbox.apps.main}/logs`);
  expect((await logs.frame('lines')).lines).not.toEqual([]);

  const body = { command: 'bash', cols: 80, rows: 24, allowSshKey: true };
  const { attachUrl } = (await client.post(`/apps/${sandbox.apps.sshConsole}/console`, body)).body;
  const terminal = await client.socket(attachUrl);
  await terminal.frame('output');
  terminal.send({ type: 'input', data: 'echo answer-$((6 * 7))\r' });
  await terminal.until(() =>
    terminal.frames
      .map(({ data }) => data)
      .join('')
      .includes('answer-42'),
  );

  const page = (await client.get('/app/storefront/logs')).body;
  const scripts = [...page.matchAll(/<script src="(.+?)"/g)].map(([, file]) => file);
  expect(scripts).not.toEqual([]);
  const worker = (await client.get('/sw.js')).body;
  const offlineFiles = [...worker.matchAll(/url:"(\/.+?)"/g)].map(([, file]) => file);
  expect(offlineFiles).toEqual(expect.arrayContaining(scripts));
  for (const file of [...offlineFiles, '/terminal.html', '/icons/icon-512.png']) {
    expect((await fetch(client.url + file, { method: 'HEAD' })).status, file).toBe(200);
  }
}

/** `npm test -- installs` sets this, for the tests that download every package into a clean copy. */
export const CLEAN_INSTALLS = Boolean(process.env.CLEAN_INSTALLS);
