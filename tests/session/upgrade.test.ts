import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client.ts';
import { scratchFolder } from '../support/scratch.ts';
import { oauthStack, origins, skipAhead } from './fixtures.ts';
import world from './release-0.1/world.json' with { type: 'json' };

/** Today's backend on the store that release 0.1 wrote, a moment later, with Heroku as it was then. */
async function upgraded() {
  const folder = scratchFolder();
  onTestFinished(folder.remove);
  copyFileSync(
    path.join(import.meta.dirname, 'release-0.1/store.sqlite'),
    path.join(folder.path, 'store.sqlite'),
  );
  skipAhead(Date.parse(world.writtenAt) - Date.now());

  const { stack, sandbox } = await oauthStack({ env: { DATA_DIR: folder.path } });
  const account = sandbox.addAccount(world.account);
  for (const each of structuredClone(world.authorizations))
    Object.assign(sandbox.authorizations.grant(account, each), each);
  const [key, password, browser] = Object.values(world.tokens).map((token) => new Client(stack.url, token));
  return { stack, sandbox, account, key, password, browser };
}

const statusOf = async (client) => (await client.get('/apps')).status;

test('the sessions of release 0.1 work, refresh, join the list of devices, and sign out', async () => {
  const { stack, sandbox, account, key, password, browser } = await upgraded();
  const newcomer = await stack.signIn(account);
  for (const client of [key, password, browser]) expect(await statusOf(client)).toBe(200);
  expect((await newcomer.get('/session/devices')).body).toHaveLength(4);

  await password.delete('/session');
  sandbox.authorizations.expire(account.email);
  expect(await statusOf(browser)).toBe(200);
  await browser.delete('/session');
  expect(origins(sandbox, account)).toEqual(['apiKey']);
});

test('a sign-in that waited for its code during the upgrade can finish', async () => {
  const { stack, account } = await upgraded();
  const answer = { challenge: world.challenge, code: account.currentCode() };
  expect((await stack.backend.client.post('/session/2fa', answer)).body.accountEmail).toBe(account.email);
});

test('signing out the other devices also ends those of release 0.1 that the list has never seen', async () => {
  const { sandbox, account, key, password, browser } = await upgraded();
  await password.delete('/session/devices');
  expect(await Promise.all([key, key, browser, password].map(statusOf))).toEqual([401, 401, 401, 200]);
  expect(origins(sandbox, account)).toEqual(['apiKey', 'password']);
});
