import {
  appCard,
  button,
  enterApiKey,
  expect,
  expectAccessible,
  setInForeground,
  test,
} from './support/fixtures.ts';
import { ConsolePage } from './console/consolePage.ts';
import { addAuthenticator, readSecrets } from './support/signInSteps.ts';

const lockScreen = (page) => page.getByRole('dialog', { name: 'App lock' });

/** Signs in by a host name, which WebAuthn needs, and takes the offer with Chromium's virtual authenticator. */
async function turnOnLock({ page, link, sandbox }, path) {
  const { cdp, authenticatorId } = await addAuthenticator(page);
  await page.goto(link.url.replace('127.0.0.1', 'localhost') + path);
  await enterApiKey(page, sandbox.accounts.twoFactor.apiKey);
  await button(page, 'Turn on').click();
  await expect.poll(() => readSecrets(page)).toHaveProperty('appLock');
  return (command, parameters = {}) => cdp.send(`WebAuthn.${command}`, { authenticatorId, ...parameters });
}

test('the lock asks at launch, and signing in again is the way back when its passkey is gone', async ({
  page,
  link,
  sandbox,
}) => {
  await page.clock.install();
  const authenticator = await turnOnLock({ page, link, sandbox }, '/');
  await page.reload();
  await appCard(page, sandbox.apps.crashing).first().click();

  await authenticator('setResponseOverrideBits', { isBadUV: true });
  await page
    .getByRole('button', { name: /^Restart/ })
    .first()
    .click();
  await button(page, 'Confirm restart').waitFor();
  await setInForeground(page, false);
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await setInForeground(page, true);
  await button(page, 'Unlock').press('Escape');
  await authenticator('setResponseOverrideBits');
  await button(page, 'Unlock').click();
  // Escape did not reach the question beneath the lock, so it is still there to cancel.
  await button(page, 'Cancel').click();

  await authenticator('setResponseOverrideBits', { isBadUV: true });
  await page.reload();
  await button(page, 'Unlock').click();
  await expect(lockScreen(page)).toContainText('did not confirm that it is you');
  await expectAccessible(page);

  await authenticator('setResponseOverrideBits');
  await authenticator('clearCredentials');
  await button(page, 'Unlock').click();
  await button(page, 'Sign in again').click();
  await button(page, 'Sign out').click();
  await enterApiKey(page, sandbox.accounts.twoFactor.apiKey);
  await expect(page.getByText('Lock this app?')).toBeVisible();
  expect(new URL(page.url()).pathname).toBe(`/app/${sandbox.apps.crashing}`);
});

test('after five minutes away the lock covers a console, takes no typing for it, and does not end it', async ({
  page,
  link,
  sandbox,
}) => {
  await page.clock.install();
  const authenticator = await turnOnLock({ page, link, sandbox }, `/app/${sandbox.apps.main}/console`);
  const terminal = new ConsolePage(page, sandbox);
  await terminal.start();
  await terminal.run('answer = 41', '41');

  await authenticator('setAutomaticPresenceSimulation', { enabled: false });
  await setInForeground(page, false);
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await setInForeground(page, true);
  await expect(lockScreen(page)).toBeVisible();
  await page.locator('[aria-label="Console input"]').focus();
  await page.keyboard.type('exit');
  await expect(page.locator('[aria-label="Console input"]')).toHaveValue('');

  // The prompt that opened by itself is still pending, and the button must replace it.
  await authenticator('setAutomaticPresenceSimulation', { enabled: true });
  await button(page, 'Unlock').click();
  await expect(lockScreen(page)).toBeHidden();
  await terminal.expectStatus('Connected');
  await terminal.run('answer + 1', '42');
  expect(sandbox.oneOffs.list()).toHaveLength(1);
});
