import { expect, test } from 'vitest';
import { failedWith, passwordOf, testStack } from '../backend/fixtures.ts';
import { oauthStack, skipAhead } from './fixtures.ts';

test('of thirty guesses from many addresses ten reach Heroku, and the other ways in stay open', async () => {
  const { sandbox, client, logIn, finish } = await oauthStack({ env: { TRUST_PROXY: 'on' } });
  const account = sandbox.accounts.noTwoFactor;
  const guess = (_, n) =>
    client.post(
      '/session',
      { email: n % 2 ? ` ${account.email.toUpperCase()}` : account.email, password: `guess ${n}` },
      { 'x-forwarded-for': `203.0.113.${n}` },
    );
  await Promise.all(Array.from({ length: 30 }, guess));
  expect(sandbox.journal.count()).toBe(10);
  expect(await client.post('/session', passwordOf(account))).toMatchObject(
    failedWith('rate_limited', /15 minutes/),
  );

  expect((await client.post('/session', { apiKey: account.apiKey })).status).toBe(200);
  expect((await finish(await logIn(account.email))).status).toBe(200);
  expect((await client.post('/session', passwordOf(sandbox.accounts.twoFactor))).status).toBe(200);
  skipAhead(16 * 60_000);
  expect((await client.post('/session', passwordOf(account))).status).toBe(200);
});

test('only a wrong password or an unfinished challenge uses a try', async () => {
  const { sandbox, backend } = await testStack({ tuning: { passwordTries: 1 } });
  const account = sandbox.accounts.twoFactor;
  const tryPassword = () => backend.client.post('/session', passwordOf(account));

  sandbox.faults.add({ kind: 'html' });
  expect(await tryPassword()).toMatchObject(failedWith('platform_unavailable'));
  const { challenge } = (await tryPassword()).body;
  expect(await tryPassword()).toMatchObject(failedWith('rate_limited'));
  await backend.client.post('/session/2fa', { challenge, code: account.currentCode() });

  sandbox.updateAccount(account.email, { twoFactor: false });
  expect([(await tryPassword()).status, (await tryPassword()).status]).toEqual([200, 200]);
});

test('every step of sign-in counts against the address', async () => {
  const { client, logIn, finish } = await oauthStack({ tuning: { signInCallsPerMinute: 2 } });
  expect(await finish(await logIn())).toMatchObject(failedWith('rate_limited'));
  expect(await client.get('/session/browser/callback')).toMatchObject(failedWith('rate_limited'));
});
