import { turnOnOAuth } from '../tests/support/oauth.ts';
import { appCard, button, enterApiKey, expect, expectAccessible, sizes, test } from './support/fixtures.ts';
import { keyboardModes, openKeyboard } from './support/keyboard.ts';
import { enterPassword, field, readSecrets, readWebStorage } from './support/signInSteps.ts';

const codesSent = (sandbox) =>
  sandbox.journal.list().flatMap(({ headers }) => headers['heroku-two-factor-code'] ?? []);

test('acceptance 1: a password and a code lead to the apps', async ({ page, stack, sandbox }) => {
  const account = sandbox.accounts.twoFactor;
  await page.goto('/');
  await enterPassword(page, { ...account, email: ` ${account.email.toUpperCase()} ` });
  await field(page, 'Code').pressSequentially(account.currentCode().replace(/^.../, '$& '));
  await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
  expect(codesSent(sandbox)).toHaveLength(1);

  const { session, ...others } = await readSecrets(page);
  const { token } = JSON.parse(session.text);
  expect((await stack.backend.client.get('/apps', { authorization: `Bearer ${token}` })).status).toBe(200);
  expect([session.extractable, others]).toEqual([false, {}]);
  expect(session.raw + (await readWebStorage(page))).not.toContain(token);

  await stack.restartBackend();
  const listed = page.waitForResponse('**/apps');
  await page.reload();
  await button(page, 'Refresh apps').click();
  expect((await listed).status()).toBe(200);
  await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
});

test('acceptance 2: an account with no apps says so', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn('/', sandbox.accounts.noApps);
  await expect(page.getByText('No apps on this account yet')).toBeVisible();

  sandbox.addApp({ name: 'first-app', access: { [sandbox.accounts.noApps.email]: 'write' } });
  await button(page, 'Refresh').click();
  await expect(appCard(page, 'first-app')).toBeVisible();
});

test('acceptance 11: a revoked token leads back to Sign-in', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn();
  await expect(appCard(page, sandbox.apps.crashing)).toContainText(/production.*crashed/);

  sandbox.authorizations.revoke(sandbox.accounts.twoFactor.email);
  await button(page, 'Refresh apps').click();
  await expect(page.getByText('Session expired')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('wrong codes count down, outlast a reload, and the fifth leads back to Sign-in', async ({
  page,
  sandbox,
}) => {
  const account = sandbox.accounts.twoFactor;
  await page.goto('/');
  await enterPassword(page, account);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await field(page, 'Code').fill(account.wrongCode());
    await expect(page.getByRole('alert')).toHaveText(`That code is not right. ${left} left.`);
    await expect(field(page, 'Code')).toBeFocused();
    if (left === '3 tries') await page.reload();
  }
  await field(page, 'Code').fill(account.wrongCode());
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(account.email);
  expect(codesSent(sandbox)).toHaveLength(5);

  await enterPassword(page, account);
  await button(page, 'Cancel').click();
  await expect.poll(() => readSecrets(page)).toEqual({});
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('no part of a recovery code is sent, however it is entered', async ({ page, sandbox }) => {
  const account = sandbox.accounts.twoFactor;
  account.recoveryCodes.push('1234567890abcdef');
  await page.clock.install();
  await page.goto('/');
  await enterPassword(page, account);
  await expect(field(page, 'Code')).toBeFocused();
  await page.clock.pauseAt(Date.now() + 120_000);

  for (const character of '1234 5678') {
    await page.keyboard.type(character);
    await page.clock.runFor(2000);
  }
  await field(page, 'Recovery code').clear();
  for (const character of '12345678') {
    await page.keyboard.type(character);
    await page.clock.runFor(300);
  }
  await expect(field(page, 'Recovery code')).toBeFocused();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.clock.runFor(2000);

  await button(page, 'Use a recovery code').click();
  await field(page, 'Recovery code').fill('123456');
  await page.clock.runFor(2000);
  await page.clock.resume();
  await field(page, 'Recovery code').fill(' 1234 5678 90ab cdef ');
  await page.keyboard.press('Enter');
  await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
  expect(codesSent(sandbox)).toEqual(['1234567890abcdef']);
});

test.describe('each cause', () => {
  test.use({
    stackOptions: { env: { ALLOWED_ACCOUNTS: '@example.com' }, tuning: { herokuDeadlineMs: 3000 } },
  });

  test('has its own message, and nothing typed is lost', async ({ page, context, sandbox, link }) => {
    const { noTwoFactor, suspended, expiredPassword, browserOnly } = sandbox.accounts;
    async function expectRefusal(account, words) {
      await enterPassword(page, account);
      await expect(page.getByText(words)).toBeVisible();
      await expect(field(page, 'Password')).toHaveValue(account.password);
    }
    await page.goto('/');
    await expectRefusal({ email: 'oncall', password: 'x' }, 'Enter an email address');
    await expectRefusal({ ...noTwoFactor, password: 'wrong' }, 'Wrong email or password.');
    await expectRefusal(suspended, 'Your account has been suspended');
    await expectRefusal(expiredPassword, 'Your password has expired');
    await expectRefusal({ email: 'oncall@example.org', password: 'x' }, 'does not let that account in');
    sandbox.faults.add({ kind: 'html' });
    await expectRefusal(noTwoFactor, 'Heroku answered with an error');
    sandbox.faults.add({ kind: 'hang' });
    await expectRefusal(noTwoFactor, 'Heroku did not answer in time');
    link.refuse();
    await expectRefusal(noTwoFactor, "Can't reach the backend");
    link.restore();
    await context.setOffline(true);
    await expectRefusal(noTwoFactor, 'No network');
    await context.setOffline(false);
    await expect(page.getByRole('alert')).toBeHidden();

    await expectRefusal(browserOnly, 'second factor or SSO');
    await button(page, 'Use an API key').click();
    await field(page, 'API key').fill(` “${browserOnly.apiKey}” `);
    await page.keyboard.press('Enter');
    await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
  });
});

test.describe('too many tries', () => {
  test.use({ stackOptions: { tuning: { passwordTries: 0 } } });

  test('rest the password for ten seconds, and not the key', async ({ page, sandbox }) => {
    const account = sandbox.accounts.noTwoFactor;
    await page.clock.install();
    await page.goto('/');
    await field(page, 'Email').waitFor();
    await page.clock.pauseAt(Date.now() + 120_000);
    await enterPassword(page, account);
    await expect(page.getByRole('alert')).toContainText(
      /Rate limited, try again shortly.*Too many wrong passwords/,
    );
    await page.clock.runFor(9000);
    await expect(button(page, 'Sign in, Rate limited')).toBeDisabled();
    await page.clock.runFor(1100);
    await button(page, 'Sign in').click();
    await expect(button(page, 'Sign in, Rate limited')).toBeDisabled();
    await page.clock.resume();
    await enterApiKey(page, account.apiKey);
    await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
  });
});

test('a page over plain http from another host says why it cannot sign in', async ({ page, stack }) => {
  // Every request is answered here, from the loopback backend.
  await page.route('**/*', async (route) => {
    const response = await fetch(stack.url + new URL(route.request().url()).pathname);
    const contentType = response.headers.get('content-type');
    await route.fulfill({
      status: response.status,
      contentType,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.goto('http://manager.invalid/');
  await expect(page.getByRole('alert')).toContainText('plain http');
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('both screens have one main button, are accessible, and fit a small phone and one on its side', async ({
  page,
  stack,
  sandbox,
}) => {
  async function expectToFit(...names) {
    for (const size of [{ width: 667, height: 375 }, sizes.smallPhone]) {
      await page.setViewportSize(size);
      for (const name of names) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
  }
  const account = sandbox.accounts.twoFactor;
  await turnOnOAuth(stack);
  await page.goto('/');
  const ACCENT = 'rgb(5, 230, 242)';
  await expect(button(page, 'Continue in browser')).toHaveCSS('background-color', ACCENT);
  await expect(page.getByRole('button')).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Password' }).click();
  await expect(button(page, 'Sign in')).toHaveCSS('background-color', ACCENT);
  await expect(button(page, 'Continue in browser')).not.toHaveCSS('background-color', ACCENT);
  await expectToFit('Continue in browser', 'Sign in');
  await expect(field(page, 'Email')).toHaveAttribute('autocomplete', 'username');
  await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'current-password');

  await enterPassword(page, { ...account, password: 'wrong' });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await enterPassword(page, account);
  await field(page, 'Code').fill(account.wrongCode());
  await expect(page.getByText('4 tries left')).toBeVisible();
  await expectToFit('Verify', 'Cancel');
  await expectAccessible(page);
});

for (const mode of keyboardModes) {
  test(`each field and its button stay in view when the keyboard ${mode}`, async ({
    page,
    stack,
    sandbox,
  }) => {
    async function typeAbove(name, text, ...others) {
      await field(page, name).fill(text);
      const keyboard = await openKeyboard(page, mode);
      await keyboard.expectAbove(field(page, name), ...others);
      return keyboard;
    }
    const account = sandbox.accounts.twoFactor;
    await turnOnOAuth(stack);
    await page.goto('/');
    await page.getByRole('tab', { name: 'API key' }).click();
    await (await typeAbove('API key', 'HRKU-', button(page, 'Sign in'))).close();

    await page.getByRole('tab', { name: 'Password' }).click();
    let keyboard = await typeAbove('Email', account.email);
    await page.keyboard.press('Enter');
    await expect(field(page, 'Password')).toBeFocused();
    await keyboard.expectAbove(field(page, 'Password'), button(page, 'Sign in'));
    await page.keyboard.insertText(account.password);
    await page.keyboard.press('Enter');
    await keyboard.close();

    keyboard = await typeAbove('Code', '1', button(page, 'Verify'));
    await field(page, 'Code').fill(account.wrongCode());
    await keyboard.expectAbove(page.getByText('4 tries left'), field(page, 'Code'), button(page, 'Verify'));
    await button(page, 'Use a recovery code').click();
    await keyboard.expectAbove(field(page, 'Recovery code'), button(page, 'Verify'));
  });
}
