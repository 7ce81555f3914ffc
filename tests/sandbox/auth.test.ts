import { URI } from 'otpauth';
import { describe, expect } from 'vitest';
import { startSandbox } from '../../sandbox/src/index.ts';
import { basic, refusal, test } from './fixtures.ts';

const signIn = (call, account, code?) =>
  call('POST /oauth/authorizations', {
    body: { expires_in: 3600 },
    headers: { authorization: basic(account), ...(code && { 'heroku-two-factor-code': code }) },
  });

describe('password sign-in', () => {
  test('asks for a second factor, and checks real TOTP codes', async ({ sandbox, call }) => {
    const account = sandbox.accounts.twoFactor;
    const challenge = await signIn(call, account);
    expect(challenge).toMatchObject(refusal(403, 'two_factor'));
    expect(challenge.headers.get('heroku-two-factor-required')).toBe('true');

    const authenticator = URI.parse(account.totpUri);
    for (const code of [account.wrongCode(), authenticator.generate({ timestamp: Date.now() - 120_000 })]) {
      expect(await signIn(call, account, code)).toMatchObject(refusal(401, 'invalid_two_factor_code'));
    }
    const { status, body } = await signIn(call, account, authenticator.generate());
    expect(status).toBe(201);
    expect((await call('GET /account', { token: body.access_token.token })).body.email).toBe(account.email);
  });

  test('takes a recovery code once, and only with the right password', async ({ sandbox, call }) => {
    const account = sandbox.accounts.twoFactor;
    const [code] = account.recoveryCodes;
    expect(await signIn(call, { ...account, password: 'no' }, code)).toMatchObject(
      refusal(401, 'unauthorized'),
    );
    expect((await signIn(call, account, code)).status).toBe(201);
    expect((await signIn(call, account, code)).status).toBe(401);
  });

  test.for([
    ['browserOnly', 'vaas_enrolled'],
    ['suspended', 'suspended'],
    ['expiredPassword', 'password_expired'],
  ])('refuses the %s account with %s', async ([kind, id], { sandbox, call }) => {
    const account = sandbox.accounts[kind];
    expect(await signIn(call, account, account.currentCode())).toMatchObject(refusal(403, id));
  });

  test('takes an API key as the password, with no second factor', async ({ sandbox, call }) => {
    const { email, apiKey } = sandbox.accounts.browserOnly;
    expect((await signIn(call, { email, password: apiKey })).body.user.email).toBe(email);
  });
});

test('tokens expire and can be revoked, and "~" is the API key', async ({ sandbox, call }) => {
  const account = sandbox.accounts.noTwoFactor;
  const newToken = async () => (await signIn(call, account)).body.access_token.token;
  const statusWith = async (token) => (await call('GET /apps', { token })).status;

  const first = await newToken();
  sandbox.authorizations.expire(account.email);
  expect([await statusWith(first), await statusWith(account.apiKey)]).toEqual([401, 200]);

  const second = await newToken();
  await call('DELETE /oauth/authorizations/~', { token: second });
  expect([await statusWith(second), await statusWith(account.apiKey)]).toEqual([200, 401]);

  sandbox.authorizations.revoke(account.email);
  expect(await statusWith(second)).toBe(401);
});

describe('a key with a narrow scope', () => {
  const CALLS = [
    'GET /account',
    'GET /apps',
    'GET /apps/storefront/releases',
    'POST /apps/storefront/log-sessions',
    'DELETE /apps/storefront/dynos',
    'GET /oauth/authorizations',
    'POST /oauth/authorizations',
  ];
  const lenient = { readCoversReleases: true, readCoversLogs: true };

  test.for([
    ['identity', {}, [0]],
    ['read', {}, [1]],
    ['read', lenient, [1, 2, 3]],
    ['read-protected', {}, [1, 2]],
    ['write', {}, [1, 3, 4]],
    ['write-protected', {}, [1, 2, 3, 4]],
    ['global', {}, [0, 1, 2, 3, 4, 5, 6]],
  ])('of %s, with %j, may make the calls %j', async ([scope, settings, allowed], { sandbox, call }) => {
    sandbox.authorizations.configure(settings);
    const token = sandbox.authorizations.createKey(sandbox.accounts.twoFactor, [scope]);
    const replies = await Promise.all(CALLS.map((request) => call(request, { token })));
    expect(replies.map(({ status }) => (status < 300 ? 'ok' : status))).toEqual(
      CALLS.map((_, index) => (allowed.includes(index) ? 'ok' : 403)),
    );
  });
});

test('a request with no token matches no authorization', async ({ call }) => {
  expect(await call('GET /apps', { headers: { authorization: '' } })).toMatchObject(
    refusal(401, 'unauthorized'),
  );
});

test('secrets differ in each run', async ({ sandbox }) => {
  const other = await startSandbox();
  await other.close();
  for (const secret of ['password', 'apiKey', 'totpUri', 'recoveryCodes']) {
    expect(other.accounts.twoFactor[secret]).not.toEqual(sandbox.accounts.twoFactor[secret]);
  }
  expect(other.oauth.clientSecret).not.toBe(sandbox.oauth.clientSecret);
});

describe('the OAuth web flow', () => {
  const post = (url, form) =>
    fetch(url, { method: 'POST', body: new URLSearchParams(form), redirect: 'manual' });
  function authorizeUrl({ oauth, idUrl }) {
    oauth.configure({ redirectUri: 'http://127.0.0.1/callback' });
    return `${idUrl}/oauth/authorize?client_id=${oauth.clientId}&response_type=code&scope=global&state=a%26b`;
  }

  test('logs in with a second factor, gives a code for one use, and refreshes', async ({ sandbox, call }) => {
    const { email, password } = sandbox.accounts.browserOnly;
    const url = authorizeUrl(sandbox);
    const [, login] = /name="login" value="(.*?)"/.exec(await (await post(url, { email, password })).text());
    expect(await (await post(url, { login, code: 'x' })).text()).toContain('That code is not valid');

    const shownCode = await (await fetch(`${sandbox.idUrl}/code/${email}`)).text();
    const callback = new URL((await post(url, { login, code: shownCode })).headers.get('location'));
    expect(callback.searchParams.get('state')).toBe('a&b');

    const exchange = (form) =>
      post(`${sandbox.idUrl}/oauth/token`, { client_secret: sandbox.oauth.clientSecret, ...form });
    const grant = { grant_type: 'authorization_code', code: callback.searchParams.get('code') };
    expect((await exchange({ ...grant, client_secret: 'no' })).status).toBe(401);
    const { access_token, refresh_token, expires_in } = await (await exchange(grant)).json();
    expect(expires_in).toBeCloseTo(28_800, -1);
    expect((await exchange(grant)).status).toBe(401);

    const refreshed = await (await exchange({ grant_type: 'refresh_token', refresh_token })).json();
    expect((await call('GET /account', { token: refreshed.access_token })).body.email).toBe(email);
    expect((await call('GET /account', { token: access_token })).status).toBe(401);
  });

  test('shows what was typed as text', async ({ sandbox }) => {
    const page = await (await post(authorizeUrl(sandbox), { email: '"><b>', password: 'no' })).text();
    expect(page).toContain('Invalid credentials provided.');
    expect(page).not.toContain('<b>');
  });
});
