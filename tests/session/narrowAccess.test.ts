import { describe, expect, test } from 'vitest';
import { failedWith, testStack } from '../backend/fixtures.ts';
import { oauthStack } from './fixtures.ts';

const hintOf = async (reply) => (await reply).body.error.hint;

describe('a key with a narrow scope', () => {
  async function withKey(scope) {
    const stack = await testStack();
    const { authorizations, accounts } = stack.sandbox;
    return { ...stack, apiKey: authorizations.createKey(accounts.twoFactor, scope) };
  }

  test('that cannot read the account is refused, with the cause and the way on', async () => {
    const { backend, apiKey } = await withKey(['read']);
    expect(await backend.client.post('/session', { apiKey })).toMatchObject(
      failedWith('forbidden', /scope does not let it read the account.*global scope/),
    );
  });

  test('shows an app without its releases, and is blamed only for what its scope refuses', async () => {
    const { sandbox, signIn, apiKey } = await withKey(['identity', 'read']);
    const client = await signIn({ apiKey });
    expect((await client.get('/apps/storefront')).body).toMatchObject({
      releasesError: { kind: 'forbidden' },
    });
    expect(await hintOf(client.get('/apps/storefront/releases'))).toMatch(/key’s scope.*global scope/);
    expect(await hintOf(client.post('/apps/storefront/restart'))).toMatch(/key’s scope/);

    sandbox.addApp({ name: 'not-mine', access: { [sandbox.accounts.noApps.email]: 'write' } });
    expect(await hintOf(client.get('/apps/not-mine/formation'))).toBeUndefined();
  });

  test('is recognised by Heroku’s message when the answer names no scopes', async () => {
    const { sandbox, signIn } = await testStack();
    const client = await signIn();
    sandbox.faults.add({
      kind: 'error',
      status: 403,
      body: { id: 'forbidden', message: 'Scope too narrow.' },
    });
    expect(await hintOf(client.post('/apps/storefront/restart'))).toMatch(/key’s scope/);
  });
});

test.each([
  ['missing', 'not_found'],
  ['refused', 'forbidden'],
])('a team whose apps are %s for OAuth clients leads to an API key, which works', async (bar, kind) => {
  const { stack, sandbox, account, signInByBrowser } = await oauthStack();
  sandbox.addApp({ name: 'ledger', team: 'strict', access: { [account.email]: 'write' } });
  sandbox.authorizations.settings.barringTeams.strict = bar;
  const [byBrowser, byKey] = [await signInByBrowser(), await stack.signIn(account)];

  expect((await byBrowser.get('/apps/ledger')).body.error).toMatchObject({
    kind,
    hint: expect.stringMatching(/team bars OAuth clients.*API key/),
  });
  expect((await byKey.get('/apps/ledger')).status).toBe(200);
  expect(await hintOf(byKey.get('/apps/no-such-app'))).toBeUndefined();
});
