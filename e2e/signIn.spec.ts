import { appCard, button, expect, test } from './support/fixtures.ts';

test('acceptance 1: a password and a code lead to the apps', async ({ page, sandbox }) => {
  const account = sandbox.accounts.twoFactor;
  await page.goto('/');
  await page.getByLabel('Email').fill(account.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await button(page, 'Sign in').click();
  await page.getByLabel('Code').fill(account.currentCode());
  await button(page, 'Verify').click();

  await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();
  await page.reload();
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
  await expect(appCard(page, sandbox.apps.crashing)).toBeVisible();

  sandbox.authorizations.revoke(sandbox.accounts.twoFactor.email);
  await button(page, 'Refresh apps').click();
  await expect(page.getByText('Session expired')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
});
