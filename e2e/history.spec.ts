import { appCard, button, expect, test } from './support/fixtures.ts';

test('the browser’s Back leads from an app, and from Settings, to the list', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  const { main, crashing } = sandbox.apps;
  await openSignedIn();
  await appCard(page, main).click();
  await button(page, /^Releases/).click();
  await expect(page).toHaveURL(`/app/${main}/releases`);
  await page.goBack();
  await expect(button(page, 'Restart')).toBeVisible();
  await page.goBack();
  await expect(appCard(page, crashing)).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Restart')).toBeVisible();

  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(appCard(page, crashing)).toBeVisible();
});
