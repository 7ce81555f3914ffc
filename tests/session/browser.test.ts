import { describe, expect, test } from 'vitest';
import { failedWith, newKey, testStack } from '../backend/fixtures.ts';
import { HEROKU_HOST, throughHerokuRouter } from '../support/herokuRouter.ts';
import { Client } from '../support/client.ts';
import { oauthStack, origins, sha256, skipAhead } from './fixtures.ts';

test('the browser flow lets in an account whose password Heroku refuses, and sign-out revokes it', async () => {
  const { sandbox, stack, client, account, logIn, finish } = await oauthStack();
  expect((await client.get('/health')).body.browserSignIn).toBe(true);
  const halves = await logIn();
  expect(origins(sandbox, account)).toEqual(['apiKey']);

  const { body } = await finish(halves);
  expect(body).toMatchObject({ accountEmail: account.email, tokenKind: 'oauth', expiresAt: null });
  const signedIn = new Client(stack.url, body.token);
  expect((await signedIn.get('/apps')).status).toBe(200);
  expect(origins(sandbox, account)).toEqual(['apiKey', 'oauth']);

  await signedIn.delete('/session');
  expect(origins(sandbox, account)).toEqual(['apiKey']);
});

test('without OAuth the backend says so, and prints the line that sets it up', async () => {
  const backend = await (await testStack()).spawnBackend();
  const start = { verifierHash: sha256(''), returnTo: `${backend.url}/sign-in` };
  expect(await backend.client.post('/session/browser', start)).toMatchObject(
    failedWith('refused', /not set up/),
  );
  await expect
    .poll(backend.output)
    .toContain(`heroku clients:create "Heroku Management" ${backend.url}/session/browser/callback\n`);
});

describe('the way back', () => {
  test('leads only to the app’s own addresses', async () => {
    const { stack, start } = await oauthStack({ env: { CORS_ORIGINS: 'http://localhost:8081' } });
    for (const own of [
      'heroku-management://sign-in',
      `${stack.url}/sign-in`,
      'http://localhost:8081/sign-in',
    ]) {
      expect((await start(own)).reply.status).toBe(200);
    }
    for (const other of [
      'https://example.com/sign-in',
      'http://127.0.0.1:1/sign-in',
      `${stack.url}@example.com/sign-in`,
      `${stack.url}/sign-in/../elsewhere`,
      'heroku-management://sign-in.example.com',
      'other-app://sign-in',
    ]) {
      expect((await start(other)).reply).toMatchObject(failedWith('invalid'));
    }
  });

  test('of a public backend does not follow the Host header', async () => {
    const { stack, start } = await oauthStack({
      env: { PUBLIC_URL: 'https://manager.example.com', ALLOWED_ACCOUNTS: '*' },
    });
    expect((await start('https://manager.example.com/sign-in')).reply.status).toBe(200);
    expect((await start(`${stack.url}/sign-in`)).reply.status).toBe(400);
  });

  test('behind Heroku’s router is the app’s own name, with no PUBLIC_URL', async () => {
    const { url } = await testStack({
      env: {
        HEROKU_ROUTER: 'on',
        HOST: '127.0.0.1',
        ALLOWED_ACCOUNTS: '*',
        HEROKU_OAUTH_ID: 'id',
        HEROKU_OAUTH_SECRET: 'secret',
      },
    });
    const client = await throughHerokuRouter(url);
    const start = (origin) =>
      client.post('/session/browser', { verifierHash: '0'.repeat(64), returnTo: `${origin}/sign-in` });
    expect((await start(`https://${HEROKU_HOST}`)).status).toBe(200);
    for (const other of [`http://${HEROKU_HOST}`, 'https://other.herokuapp.com', url])
      expect((await start(other)).status).toBe(400);
  });

  test('needs a state that is known, unused and fresh', async () => {
    const { sandbox, account, start, visit } = await oauthStack();
    const callback = async () => sandbox.oauth.approve((await start()).loginUrl, account.email);
    const [used, stale] = [await callback(), await callback()];
    expect((await visit(used)).status).toBe(303);
    const refusals = [
      await visit(used),
      await visit(stale.replace('state=', 'state=x')),
      await visit(stale.split('&')[0]),
    ];
    skipAhead(11 * 60_000);
    for (const { status, body, headers } of [...refusals, await visit(stale)]) {
      expect([status, headers.get('location')]).toEqual([400, null]);
      expect(body).toContain('That sign-in has expired');
    }
  });

  test('tells the app of a refusal, in words of its own', async () => {
    const { sandbox, start, visit } = await oauthStack();
    sandbox.oauth.configure({ denyKeepsState: true });
    const back = async (error) =>
      (await visit(sandbox.oauth.deny((await start()).loginUrl).replace('access_denied', error))).headers.get(
        'location',
      );
    expect(await back('access_denied')).toBe('heroku-management://sign-in?error=denied');
    expect(await back('%3Cb%3E')).toBe('heroku-management://sign-in?error=failed');
  });

  test('after a Deny with no state is a page that says so, with a link to each app', async () => {
    const { sandbox, start, visit } = await oauthStack();
    const callback = sandbox.oauth.deny((await start()).loginUrl);
    expect(callback).not.toContain('state');
    const { body } = await visit(callback);
    expect(body).toContain('Sign-in was cancelled');
    expect(body.match(/(?<=href=").*(?=")/g)).toEqual([
      '/sign-in?error=denied',
      'heroku-management://sign-in?error=denied',
    ]);
  });
});

describe('a ticket', () => {
  test('is useless without its verifier, and works once', async () => {
    const { logIn, finish } = await oauthStack();
    const [own, other] = [await logIn(), await logIn()];
    for (const verifier of [other.verifier, sha256(own.verifier)]) {
      expect(await finish({ ticket: own.ticket, verifier })).toMatchObject(failedWith('too_many_attempts'));
    }
    const replies = await Promise.all([finish(own), finish(own), finish(own)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('that the phone resends gets the same session', async () => {
    const { logIn, finish } = await oauthStack();
    const [halves, key] = [await logIn(), newKey()];
    const { body } = await finish(halves, key);
    expect((await finish(halves, key)).body).toMatchObject({ token: body.token, tokenKind: 'oauth' });
  });

  test('works on another instance, but not after five minutes', async () => {
    const { stack, env, logIn, finish } = await oauthStack();
    const [prompt, late] = [await logIn(), await logIn()];
    const other = await stack.addBackend({ env });
    expect((await other.client.post('/session/browser/finish', prompt)).status).toBe(200);
    skipAhead(6 * 60_000);
    expect(await finish(late)).toMatchObject(failedWith('too_many_attempts', /expired/));
  });
});

describe('a sign-in that fails at the end', () => {
  test('because the account is not allowed leaves nothing on Heroku', async () => {
    const { sandbox, account, logIn, finish } = await oauthStack({
      env: { ALLOWED_ACCOUNTS: '@example.org' },
    });
    expect(await finish(await logIn())).toMatchObject(failedWith('forbidden', /ALLOWED_ACCOUNTS/));
    expect(origins(sandbox, account)).toEqual(['apiKey']);
  });

  test('because Heroku does not name the account leaves nothing either', async () => {
    const { sandbox, account, logIn, finish } = await oauthStack();
    sandbox.faults.add({ path: '/account', kind: 'html' });
    expect(await finish(await logIn())).toMatchObject(failedWith('platform_unavailable'));
    await expect.poll(() => origins(sandbox, account)).toEqual(['apiKey']);
  });

  test('because of the client secret names the setting', async () => {
    const { stack, env, logIn, finish } = await oauthStack();
    await stack.restartBackend({ env: { ...env, HEROKU_OAUTH_SECRET: 'mistyped' } });
    expect(await finish(await logIn())).toMatchObject(failedWith('refused', /HEROKU_OAUTH_SECRET/));
  });
});
