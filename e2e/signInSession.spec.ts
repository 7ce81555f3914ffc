import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { turnOnOAuth } from '../tests/support/oauth.ts';
import { appCard, button, enterApiKey, expect, shownText, test } from './support/fixtures.ts';
import {
  addAuthenticator,
  enterPassword,
  field,
  readSecrets,
  readWebStorage,
  signInThroughBrowser,
  signOut,
} from './support/signInSteps.ts';

const RELEASES = '/app/storefront/releases';
const origins = (sandbox, { email }) => sandbox.authorizations.list(email).map(({ origin }) => origin);
const address = (page) => expect.poll(() => page.url().replace(/^http:..[^/]+/, ''));

/** Revokes an account's browser sessions, and has the page find out. */
async function expire(page, sandbox, { email }, findOut = () => page.reload()) {
  for (const { id, origin } of sandbox.authorizations.list(email))
    if (origin === 'oauth') sandbox.authorizations.revoke(id);
  await findOut();
  await expect(page.getByText('Session expired')).toBeVisible();
}

test('a link, a Deny with no state and an expired session lead through Heroku’s page to the same screen', async ({
  page,
  stack,
  sandbox,
  link,
}) => {
  const account = sandbox.accounts.browserOnly;
  await turnOnOAuth(stack);
  sandbox.oauth.configure({ redirectUri: `${link.url}/session/browser/callback` });
  await page.goto(RELEASES);
  await enterPassword(page, account);
  await expect(page.getByText('Continue in the browser instead')).toBeVisible();

  await button(page, 'Continue in browser').click();
  await page.getByRole('link', { name: 'Cancel' }).click();
  await page.getByRole('link', { name: 'Back to sign-in' }).click();
  await expect(page.getByText(/Sign-in was cancelled.*or use an API key/)).toBeVisible();
  await signInThroughBrowser(page, account);
  await expect(shownText(page, 'v10')).not.toHaveCount(0);
  await address(page).toBe(RELEASES);

  sandbox.authorizations.expire(account.email);
  const listed = page.waitForResponse('**/apps/*/releases*');
  await page.reload();
  expect((await listed).status()).toBe(200);

  await expire(page, sandbox, account);
  await expect.poll(() => readSecrets(page)).not.toHaveProperty('session');
  await page.goto('/');
  await expect(page.getByText('Session expired')).toBeVisible();
  await signInThroughBrowser(page, account);
  await expect(shownText(page, 'v10')).not.toHaveCount(0);
  await address(page).toBe(RELEASES);
});

for (const way of ['at once', 'through the browser', 'after a reload']) {
  test(`another account that signs in ${way} inherits nothing`, async ({ page, stack, sandbox }) => {
    const { noTwoFactor: first, noApps: second } = sandbox.accounts;
    await turnOnOAuth(stack);
    await page.goto('/');
    await signInThroughBrowser(page, first);
    await appCard(page, sandbox.apps.main).click();
    await expect.poll(() => readWebStorage(page)).toContain('formation');
    await expire(page, sandbox, first);

    sandbox.faults.add({ path: '/apps', kind: 'hold' });
    // Sign-in shows a moment before the dead token is deleted.
    await expect.poll(() => readSecrets(page)).not.toHaveProperty('session');
    if (way === 'after a reload') {
      await page.reload();
      await expect(page.getByText('Session expired')).toBeVisible();
    }
    await (way === 'through the browser'
      ? signInThroughBrowser(page, second)
      : enterApiKey(page, second.apiKey));
    await expect(page.getByText('Loading your apps')).toBeVisible();
    await address(page).toBe('/');
    expect((await page.content()) + (await readWebStorage(page))).not.toMatch(/storefront/);
  });
}

test('signing out offline clears the device at once, and the backend once it is reached', async ({
  page,
  context,
  sandbox,
}) => {
  const account = sandbox.accounts.noTwoFactor;
  await page.goto('/');
  await enterPassword(page, account);
  await expect.poll(() => readWebStorage(page)).toContain('storefront');
  await page.goto('/settings');
  await button(page, 'Sign out').waitFor();
  const { token } = JSON.parse((await readSecrets(page)).session.text);

  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(page.getByText('Signed out on this device')).toBeVisible();
  const left = JSON.stringify(await readSecrets(page)) + (await readWebStorage(page));
  for (const text of [token, 'storefront', account.email]) expect(left).not.toContain(text);
  expect(origins(sandbox, account)).toEqual(['apiKey', 'password']);

  await context.setOffline(false);
  await expect.poll(() => origins(sandbox, account)).toEqual(['apiKey']);
  await expect(page.getByText('Signed out on this device')).toBeHidden();
  // Only the authorization's id stays, in case the backend had forgotten the session.
  expect(Object.keys(await readSecrets(page))).toEqual(['orphans']);
});

test('a backend whose disk was wiped leaves no authorization behind', async ({ page, stack, sandbox }) => {
  const account = sandbox.accounts.noTwoFactor;
  await page.goto('/');
  await enterPassword(page, account);
  await button(page, 'Refresh apps').waitFor();
  await stack.restartBackend({ env: { DATA_DIR: path.join(stack.dataDir, 'empty') } });
  await page.reload();
  await expect(field(page, 'Email')).toHaveValue(account.email);
  expect(origins(sandbox, account)).toEqual(['apiKey', 'password']);

  await enterApiKey(page, account.apiKey);
  await expect.poll(() => origins(sandbox, account)).toEqual(['apiKey']);
});

test('a saved session that cannot be decrypted leads to Sign-in', async ({ page, openSignedIn }) => {
  await openSignedIn();
  await page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('heroku-management'));
    const store = database.transaction('secrets', 'readwrite').objectStore('secrets');
    await done(store.put({ ...(await done(store.get('session'))), iv: new Uint8Array(12) }, 'session'));
    await new Promise((resolve) => (store.transaction.oncomplete = resolve));
  });
  await page.reload();
  await expect(page.getByText('The saved session could not be read')).toBeVisible();
});

test.describe('a planted password, key and token', () => {
  test.use({ stackOptions: { env: { LOG_LEVEL: 'debug' } } });

  test('are found nowhere after every flow', async ({ page, stack, sandbox }) => {
    const account = sandbox.addAccount({
      email: 'planted@example.com',
      password: 'planted-password-4711',
      apiKey: 'HRKU-planted-key-4711',
      twoFactor: true,
    });
    await turnOnOAuth(stack);
    const secrets = new Set([
      account.password,
      account.apiKey,
      sandbox.oauth.clientSecret,
      btoa(`${account.email}:${account.password}`),
    ]);
    const seen = [];
    page.on('console', (message) => seen.push(message.text()));
    page.on('request', (request) => seen.push(request.url()));
    page.on('response', (response) => response.status() >= 400 && seen.push(response.text().catch(() => '')));

    /** Looks at each stage, since a later one may wipe what an earlier one left. */
    async function look(words) {
      await expect(page.getByText(words)).toBeVisible();
      for (const [name, { text, raw }] of Object.entries(await readSecrets(page))) {
        // Even decrypted, only these two records may hold a secret, and a late Cancel only its challenge.
        const rest = name === 'lateCancels' ? text.replace(/"challenge":"[^"]*"/, '') : text;
        if (name !== 'session' && name !== 'pendingSignIn') seen.push(`${name} ${rest}`);
        const { token, step } = JSON.parse(text);
        for (const secret of [token, step?.challenge, step?.verifier]) if (secret) secrets.add(secret);
        expect(text).not.toMatch(/planted-(password|key)/);
        seen.push(raw);
      }
      for (const { accessToken, refreshToken } of sandbox.authorizations.list(account.email)) {
        for (const secret of [accessToken?.token, refreshToken]) if (secret) secrets.add(secret);
      }
      seen.push(await readWebStorage(page), await page.locator('body').innerText());
      for (const name of readdirSync(stack.dataDir))
        seen.push(readFileSync(path.join(stack.dataDir, name), 'latin1'));
    }
    const SIGNED_IN = 'No apps on this account yet';

    await page.goto('/');
    await enterPassword(page, { ...account, password: `${account.password}x` });
    await look('Wrong email or password');
    sandbox.faults.add({ kind: 'reset' });
    await enterPassword(page, account);
    await look('The connection to Heroku broke');
    await enterPassword(page, account);
    await field(page, 'Code').fill(account.wrongCode());
    await look('4 tries left');
    await page.route('**/session/2fa/cancel', (route) => route.abort(), { times: 1 });
    await button(page, 'Cancel').click();
    await expect.poll(() => readSecrets(page)).toHaveProperty('lateCancels');
    await look('Sign in with your Heroku account');
    await enterPassword(page, account);
    await look('Two-factor check');
    await field(page, 'Code').fill(account.currentCode());
    await look(SIGNED_IN);
    await signOut(page);

    await page.getByRole('tab', { name: 'API key' }).click();
    await field(page, 'API key').fill(`${account.apiKey}x`);
    await button(page, 'Sign in').click();
    await look('does not know that API key');
    await enterApiKey(page, account.apiKey);
    await look(SIGNED_IN);
    await signOut(page);

    await signInThroughBrowser(page, account);
    await look(SIGNED_IN);
    sandbox.authorizations.expire(account.email);
    await Promise.all([page.waitForResponse('**/apps'), button(page, 'Refresh').click()]);
    await look(SIGNED_IN);
    await expire(page, sandbox, account, () => button(page, 'Refresh').click());
    await expect.poll(() => readSecrets(page)).not.toHaveProperty('session');
    await look('Session expired');

    // WebAuthn needs a host name.
    await addAuthenticator(page);
    await page.goto(page.url().replace('127.0.0.1', 'localhost'));
    await enterApiKey(page, account.apiKey);
    await button(page, 'Turn on').click();
    await expect.poll(() => readSecrets(page)).toHaveProperty('appLock');
    await look(SIGNED_IN);

    const everything = [...(await Promise.all(seen)), stack.backend.output()].join('\n');
    // Four planted, two challenges, four session tokens, and four of Heroku's.
    expect(secrets.size).toBe(14);
    for (const proof of [
      'session:',
      'wrong_credentials',
      '"route":"/session/2fa"',
      'appList',
      'devices:',
      'interruptedSession {',
      'orphans {',
      'lateCancels {',
      'appLock {',
    ])
      expect(everything).toContain(proof);
    for (const secret of secrets) expect(everything.includes(secret), secret).toBe(false);
  });
});
