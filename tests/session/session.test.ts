import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import * as z from 'zod';
import { routes } from '../../contract/src/index.ts';
import { createLog } from '../../server/src/log.ts';
import { sessionRecord } from '../../server/src/session/record.ts';
import { SealedRecord } from '../../server/src/store/sealed.ts';
import { openSqliteStore } from '../../server/src/store/sqlite.ts';
import { Client } from '../support/client.ts';
import { ECHO, failedWith, newKey, passwordOf, testStack } from '../backend/fixtures.ts';
import { challenged, DAY_MS, origins, sha256, skipAhead } from './fixtures.ts';

describe('signing in', () => {
  test('a pasted key is trimmed, and the token is not Heroku’s', async () => {
    const { backend, sandbox } = await testStack();
    const { apiKey, email } = sandbox.accounts.browserOnly;
    expect((await backend.client.post('/session', { apiKey: ` ${apiKey}\n` })).body).toEqual({
      token: expect.stringMatching(/^[\w-]{43}$/),
      accountEmail: email,
      tokenKind: 'apiKey',
      expiresAt: null,
    });
  });

  test('each refusal has its own kind', async () => {
    const { backend, sandbox } = await testStack();
    const { noTwoFactor, suspended, expiredPassword, browserOnly } = sandbox.accounts;
    for (const [credentials, kind, message] of [
      [{ email: noTwoFactor.email, password: 'wröng' }, 'wrong_credentials'],
      [{ apiKey: 'wrong' }, 'wrong_credentials'],
      [{ apiKey: '“curly”\r\nx: y' }, 'wrong_credentials', /Copy it again/],
      [passwordOf(suspended), 'account_locked', /suspended/],
      [{ apiKey: suspended.apiKey }, 'account_locked'],
      [passwordOf(expiredPassword), 'account_locked'],
      [passwordOf(browserOnly), 'browser_required'],
      [{ apiKey: ' ' }, 'invalid', /Enter your API key/],
      [{ email: noTwoFactor.email }, 'invalid', /^password/],
    ]) {
      expect(await backend.client.post('/session', credentials)).toMatchObject(failedWith(kind, message));
    }
  });

  test('an expired password comes with the page that resets it', async () => {
    const { backend, sandbox } = await testStack();
    const errorOf = async (account) =>
      (await backend.client.post('/session', passwordOf(account))).body.error;
    expect((await errorOf(sandbox.accounts.expiredPassword)).resetUrl).toBe(
      `${sandbox.idUrl}/account/password/reset`,
    );
    expect((await errorOf(sandbox.accounts.suspended)).resetUrl).toBeUndefined();
  });

  test.each([
    [403, 'mfa_required', 'No.', 'browser_required'],
    [412, 'device_trust_required', 'No.', 'browser_required'],
    [403, 'forbidden', 'This account must log in via SSO.', 'browser_required'],
    [429, 'rate_limit', 'No.', 'rate_limited'],
  ])('a password that gets %i %s leads to no code screen', async (status, id, message, kind) => {
    const { backend, sandbox } = await testStack();
    sandbox.faults.add({ kind: 'error', status, body: { id, message } });
    expect(await backend.client.post('/session', passwordOf(sandbox.accounts.twoFactor))).toMatchObject(
      failedWith(kind),
    );
  });

  test('a spaced code after a wrong one opens a session, once', async () => {
    const { account, submit, url } = await challenged();
    expect((await submit(account.wrongCode())).body.error).toMatchObject({
      kind: 'wrong_code',
      triesLeft: 4,
    });
    const { body } = await submit(account.currentCode().replace(/^.../, '$& '));
    expect(body).toMatchObject({
      accountEmail: account.email,
      tokenKind: 'oauth',
      expiresAt: expect.any(String),
    });
    expect((await new Client(url, body.token).get('/apps')).status).toBe(200);
    expect(await submit(account.recoveryCodes[0])).toMatchObject(failedWith('too_many_attempts'));
  });

  test('a recovery code works, and a slip of the thumb costs no try', async () => {
    const { account, submit, codesAtHeroku } = await challenged();
    expect(await submit('12345')).toMatchObject(failedWith('invalid'));
    expect(codesAtHeroku()).toBe(0);
    expect((await submit(account.recoveryCodes[0].replace(/..../g, '$& '))).status).toBe(200);
  });

  test('of twenty codes at once, five reach Heroku', async () => {
    const { account, submit, codesAtHeroku } = await challenged();
    const replies = await Promise.all(Array.from({ length: 20 }, () => submit(account.wrongCode())));
    expect(replies.flatMap(({ body }) => body.error.triesLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
    expect(await submit(account.currentCode())).toMatchObject(failedWith('too_many_attempts'));
    expect(codesAtHeroku()).toBe(5);
  });

  test('a code that the phone resends gets the same session', async () => {
    const { account, submit, codesAtHeroku } = await challenged();
    const [code, key] = [account.currentCode(), newKey()];
    const { body } = await submit(code, key);
    expect((await submit(code, key)).body.token).toBe(body.token);
    expect((await submit('000000', key)).body.token).toBeUndefined();
    expect(codesAtHeroku()).toBe(1);
  });

  test('a challenge expires', async () => {
    const { account, submit } = await challenged();
    skipAhead(11 * 60_000);
    expect(await submit(account.currentCode())).toMatchObject(failedWith('too_many_attempts', /expired/));
  });
});

describe('ALLOWED_ACCOUNTS', () => {
  test('keeps a stranger’s password from Heroku, and refuses a stranger’s key', async () => {
    const { backend, sandbox, signIn } = await testStack({
      env: { ALLOWED_ACCOUNTS: 'ONCALL@example.com,@ample.com' },
    });
    const stranger = sandbox.accounts.noTwoFactor;
    expect(await backend.client.post('/session', passwordOf(stranger))).toMatchObject(
      failedWith('forbidden'),
    );
    expect(sandbox.journal.count()).toBe(0);
    await expect(signIn(stranger)).rejects.toThrow('forbidden');
    expect((await signIn()).token).toBeDefined();
  });

  test('ends the session of an account that is taken off it', async () => {
    const stack = await testStack({ env: { ALLOWED_ACCOUNTS: '@example.com' } });
    const client = await stack.signIn();
    const stricter = await stack.addBackend({ env: { ALLOWED_ACCOUNTS: '@example.org' } });
    expect(await client.at(stricter.url).get('/apps')).toMatchObject(failedWith('session_expired'));
  });
});

describe('a session', () => {
  test('is needed for every call but the open ones', async () => {
    const { url, sandbox } = await testStack();
    for (const route of Object.values(routes).filter(({ open }) => !open)) {
      for (const token of [undefined, 'x'.repeat(43), sandbox.accounts.twoFactor.apiKey]) {
        const reply = await new Client(url, token).call(
          route.method,
          route.path.replace(':id', 'storefront'),
        );
        expect(reply).toMatchObject(failedWith('session_expired'));
      }
    }
    expect(sandbox.journal.count()).toBe(0);
  });

  test('survives a restart of the backend', async () => {
    const stack = await testStack();
    const client = await stack.signIn();
    await stack.restartBackend();
    expect((await client.get('/apps')).status).toBe(200);
  });

  test('lasts while it is used, and ends after 30 idle days', async () => {
    const client = await (await testStack()).signIn();
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      skipAhead(days * DAY_MS);
      expect((await client.get('/apps')).status).toBe(status);
    }
  });

  test('ends, with its sockets, when Heroku calls its credential unauthorized', async () => {
    const { sandbox, signIn } = await testStack();
    const client = await signIn();
    const socket = await client.socket(ECHO);
    await socket.frame('ready');
    sandbox.faults.add({
      kind: 'error',
      status: 401,
      body: { id: 'unauthorized', message: 'Invalid credentials provided.' },
    });
    expect(await client.get('/apps')).toMatchObject(failedWith('session_expired'));
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
    expect(await client.get('/apps')).toMatchObject(failedWith('session_expired'));
  });
});

describe('signing out', () => {
  test('runs the hooks while the credential works, even if repeated, then revokes what the backend made', async () => {
    const seen = [];
    const hook = (backend) =>
      backend.route({ method: 'POST', path: '/hook' }, ({ session }) => {
        session.onEnd(() => Promise.reject(new Error('a hook that fails')));
        session.onEnd(async (reason) => {
          await repeat();
          await session.heroku.perform({ method: 'GET', path: '/account' });
          seen.push(reason);
        });
      });
    const { backend, sandbox } = await testStack({ extraFeatures: [hook] });
    const account = sandbox.accounts.noTwoFactor;
    const client = await backend.client.signIn(passwordOf(account));
    const repeat = () => client.post('/session/end', { tokenHash: sha256(client.token) });
    await client.post('/hook');
    expect(origins(sandbox, account)).toEqual(['apiKey', 'password']);

    expect((await client.delete('/session', newKey())).status).toBe(204);
    expect(seen).toEqual(['signed_out']);
    expect(origins(sandbox, account)).toEqual(['apiKey']);
    expect(await client.get('/apps')).toMatchObject(failedWith('session_expired'));
  });

  test('leaves a pasted key and other sessions alone', async () => {
    const { sandbox, signIn } = await testStack();
    const [leaving, staying] = [await signIn(), await signIn()];
    await leaving.delete('/session');
    expect(sandbox.journal.count({ method: 'DELETE' })).toBe(0);
    expect((await staying.get('/apps')).status).toBe(200);
  });

  test('later, by the token’s hash, does the same, and the hash opens nothing', async () => {
    const { backend, sandbox, url } = await testStack();
    const account = sandbox.accounts.noTwoFactor;
    const client = await backend.client.signIn(passwordOf(account));
    const socket = await client.socket(ECHO);
    await socket.frame('ready');
    const tokenHash = sha256(client.token);
    expect((await new Client(url, tokenHash).get('/apps')).status).toBe(401);

    expect((await backend.client.post('/session/end', { tokenHash })).status).toBe(204);
    expect((await socket.frame('end')).error.kind).toBe('session_expired');
    expect(origins(sandbox, account)).toEqual(['apiKey']);
    expect((await client.get('/apps')).status).toBe(401);
    expect((await backend.client.post('/session/end', { tokenHash })).status).toBe(204);
  });
});

test('neither the store nor the log holds a secret, a query or a user’s text', async () => {
  const { backend, sandbox, dataDir, signIn } = await testStack({ env: { LOG_LEVEL: 'debug' } });
  const account = sandbox.accounts.twoFactor;
  const { challenge } = (await backend.client.post('/session', passwordOf(account), newKey())).body;
  const submit = (code) =>
    backend.client.post('/session/2fa', { challenge, code }, { ...newKey(), 'user-agent': 'okhttp/planted' });
  await submit(account.wrongCode());
  sandbox.faults.add({ kind: 'reset', afterApplying: true });
  await submit(account.currentCode());
  // The authorization of that lost answer stays an orphan.
  sandbox.faults.add({ method: 'DELETE', kind: 'html', times: Infinity });
  const { token } = (await submit(account.currentCode())).body;
  await expect.poll(backend.output).toContain('an authorization was not revoked');
  const client = await signIn();
  await client.get('/apps/storefront/releases?before=planted');
  await client.get('/planted?planted');
  const updates = [{ name: 'planted_name', value: 'planted value' }];
  expect((await client.patch('/apps/storefront/config-vars', { updates }, newKey())).status).toBe(204);
  const { body } = await client.get('/apps/storefront/config-vars/value?name=planted_name');
  expect(body).toEqual({ value: 'planted value' });
  const socket = await client.socket(`${ECHO}?q=planted`, { asBrowser: true });
  socket.send({ type: 'throw', text: 'planted\n    at planted' });
  expect((await socket.frame('end')).error).toEqual({
    kind: 'internal',
    message: expect.not.stringContaining('planted'),
  });

  const stored = readdirSync(dataDir)
    .map((name) => readFileSync(path.join(dataDir, name), 'latin1'))
    .join();
  const herokuSecrets = sandbox.authorizations
    .list(account.email)
    .flatMap(({ id, accessToken, description }) => [id, accessToken.token, description]);
  for (const kind of ['session', 'challenge', 'wrong-code', 'devices', 'lost-answers', 'write'])
    expect(stored).toContain(`${kind}:`);
  expect(backend.output()).toContain('unexpected fault');
  for (const secret of [
    'planted',
    account.email,
    account.password,
    challenge,
    token,
    client.token,
    sha256(token),
    account.id,
    'Android app',
    ...herokuSecrets,
  ]) {
    expect(stored + backend.output()).not.toContain(secret);
  }
});

test('a copy of the store opens no session, even for a colleague who knows the account’s id and email', async () => {
  const { sandbox, backend, dataDir, url } = await testStack();
  const account = sandbox.accounts.noTwoFactor;
  const { token } = await backend.client.signIn(passwordOf(account));
  const copy = openSqliteStore(dataDir, createLog('silent'));
  onTestFinished(copy.close);

  const list = await new SealedRecord(copy, { name: 'devices', schema: z.unknown() }, account.id).get();
  const { id: authorizationId } = sandbox.authorizations.list(account.email)[1];
  const sessionId = sessionRecord(copy, sha256(token)).id;
  expect(list).toEqual({
    devices: [{ sessionId, authorizationId, name: 'Unknown device', lastUsedAt: expect.any(Number) }],
    orphans: [],
    refusesUnlisted: false,
  });
  for (const known of [account.id, account.email, authorizationId, sessionId.replace('session:', '')]) {
    expect(await sessionRecord(copy, known).get()).toBeUndefined();
    expect((await new Client(url, known).get('/apps')).status).toBe(401);
  }
});
