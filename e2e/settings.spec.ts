import { turnOnOAuth } from '../tests/support/oauth.ts';
import { answerSheet, button, expect, setInForeground, test, toast } from './support/fixtures.ts';

test('a theme that is chosen stays chosen, even when it is the system’s own', async ({
  page,
  openSignedIn,
}) => {
  const expectText = (color) =>
    expect(page.getByRole('heading', { name: 'Theme' })).toHaveCSS('color', color);
  const [ON_DARK, ON_LIGHT] = ['rgb(255, 255, 255)', 'rgb(17, 24, 39)'];
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSignedIn('/settings');
  await expect(page.getByRole('tab', { name: 'System', selected: true })).toBeVisible();
  await expectText(ON_DARK);

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.emulateMedia({ colorScheme: 'light' });
  await page.reload();
  await expectText(ON_DARK);
  await page.getByRole('tab', { name: 'System' }).click();
  await expectText(ON_LIGHT);
});

test('a lost phone that holds an API key is listed and signed out', async ({
  page,
  stack,
  sandbox,
  openSignedIn,
}) => {
  const { client } = stack.backend;
  const { apiKey } = sandbox.accounts.twoFactor;
  const { token } = (await client.post('/session', { apiKey }, { 'user-agent': 'okhttp/4.12.0' })).body;
  await openSignedIn('/settings');
  await expect(page.getByText('Android app')).toBeVisible();

  await button(page, 'Sign out other devices').click();
  await answerSheet(page, 'Sign them out');
  await expect(page.getByText('Android app')).toBeHidden();
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  expect((await client.get('/apps', { authorization: `Bearer ${token}` })).status).toBe(401);
});

test('the steps to Continue in browser give the callback address, until it is on', async ({
  page,
  context,
  stack,
  link,
  openSignedIn,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSignedIn('/settings');
  await expect(page.getByText('by a host name, not an IP address')).toBeVisible();
  await button(page, 'How to turn it on').click();
  await button(page, 'Copy the callback address').click();
  await expect(toast(page)).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${link.url}/session/browser/callback`,
  );

  await setInForeground(page, false);
  await turnOnOAuth(stack);
  await setInForeground(page, true);
  await expect(page.getByText('Continue in browser')).toHaveCount(0);
});
