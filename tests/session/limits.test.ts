import { expect, test } from 'vitest';
import { failedWith, passwordOf, testStack } from '../backend/fixtures.ts';
import { challenged, oauthStack, skipAhead } from './fixtures.ts';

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

test('a right password costs no try, with or without a code after it, and nor does an outage', async () => {
  const { sandbox, backend } = await testStack({ tuning: { passwordTries: 1 } });
  const tryPassword = () => backend.client.post('/session', passwordOf(sandbox.accounts.twoFactor));
  sandbox.faults.add({ kind: 'html' });
  expect(await tryPassword()).toMatchObject(failedWith('platform_unavailable'));
  for (let n = 0; n < 11; n++) expect((await tryPassword()).body.twoFactorRequired).toBe(true);
});

test.each([
  ['platform_unavailable', { kind: 'html' }],
  ['platform_unavailable', { kind: 'reset' }],
  ['rate_limited', { kind: 'error', status: 429, body: { id: 'rate_limit', message: 'Wait' } }],
])('a code that meets %s costs no try', async (kind, fault) => {
  const { sandbox, account, submit } = await challenged({ tuning: { codeTries: 2 } });
  sandbox.faults.add({ ...fault, times: 6 });
  for (let n = 0; n < 6; n++) expect(await submit(account.currentCode())).toMatchObject(failedWith(kind));
  expect((await submit(account.wrongCode())).body.error.triesLeft).toBe(4);
  expect((await submit(account.currentCode())).status).toBe(200);
});

test('outages among parallel codes let no sixth wrong code be judged', async () => {
  const { sandbox, account, submit } = await challenged();
  sandbox.faults.add({ kind: 'html', times: 7 });
  for (let wave = 0; wave < 4; wave++)
    await Promise.all(Array.from({ length: 10 }, () => submit(account.wrongCode())));
  expect(sandbox.journal.list().filter(({ status }) => status === 401)).toHaveLength(5);
});

test('new challenges allow twenty wrong codes for an account, and then it must wait', async () => {
  const { backend, account, codesAtHeroku } = await challenged();
  async function guess(code) {
    const { challenge } = (await backend.client.post('/session', passwordOf(account))).body;
    return backend.client.post('/session/2fa', { challenge, code });
  }
  for (let n = 0; n < 20; n++) await guess(account.wrongCode());
  expect(await guess(account.currentCode())).toMatchObject(
    failedWith('rate_limited', /wrong codes.*15 minutes/),
  );
  expect(codesAtHeroku()).toBe(20);
  skipAhead(16 * 60_000);
  expect((await guess(account.currentCode())).status).toBe(200);
});

test('after the clock is set back an hour, each limit lasts no longer than it says', async () => {
  const { sandbox, backend } = await testStack({ tuning: { signInCallsPerMinute: 1, passwordTries: 1 } });
  const login = passwordOf(sandbox.accounts.noTwoFactor);
  const send = (password = login.password) => backend.client.post('/session', { ...login, password });
  await send('wrong');
  skipAhead(-3_600_000);
  expect(await send()).toMatchObject(failedWith('rate_limited', /Try again in 60 s/));
  skipAhead(61_000);
  expect(await send()).toMatchObject(failedWith('rate_limited', /15 minutes/));
  skipAhead(15 * 60_000);
  expect((await send()).status).toBe(200);
});

test('every step of sign-in counts against the address', async () => {
  const { client, logIn, finish } = await oauthStack({ tuning: { signInCallsPerMinute: 2 } });
  expect(await finish(await logIn())).toMatchObject(failedWith('rate_limited'));
  expect(await client.get('/session/browser/callback')).toMatchObject(failedWith('rate_limited'));
});
