import {
  appCard,
  button,
  dynoUp,
  expect,
  expectAccessible,
  shownText,
  sizes,
  test,
} from './support/fixtures.ts';

const search = (page) => page.getByRole('searchbox', { name: 'Search apps' });

test('acceptance 12: from half a tablet to a third, the screen and its form stay', async ({
  page,
  openSignedIn,
}) => {
  await page.setViewportSize({ width: 683, height: 1024 });
  await openSignedIn();
  await appCard(page, 'storefront').click();
  await button(page, 'Scale').click();
  const web = page.getByRole('textbox', { name: 'Number of web dynos' });
  await web.fill('7');
  await expect(search(page)).toBeVisible();

  await page.setViewportSize({ width: 341, height: 1366 });
  await expect(search(page)).toBeHidden();
  await expect(web).toHaveValue('7');

  await page.setViewportSize(sizes.phoneLandscape);
  await expect(search(page)).toBeVisible();
  await expect(web).toHaveValue('7');
});

test('on a tablet, the list leads to any app and the tabs to Settings', async ({ page, openSignedIn }) => {
  await page.setViewportSize(sizes.tablet);
  await openSignedIn('/app/storefront/releases');
  await appCard(page, 'orders-api').click();
  await expect(page.getByRole('heading', { name: 'orders-api' })).toBeVisible();
  await expect(page).toHaveURL('/app/orders-api');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('oncall@example.com')).toBeVisible();
  await expect(appCard(page, 'orders-api')).toBeVisible();
});

test('a link opens its screen after sign-in and starts nothing, and Back walks down from it', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await openSignedIn('/app/StoreFront/console?command=rails+db:drop&start=1');
  await expect(page).toHaveURL('/app/storefront/console');
  await button(page, 'Back').click();
  await expect(dynoUp(page)).toBeVisible();
  expect(sandbox.oneOffs.list()).toEqual([]);

  await button(page, /^Releases/).click();
  await expect(page).toHaveURL('/app/storefront/releases');
  await page.goBack();
  await expect(button(page, 'Restart')).toBeVisible();

  await page.goto('/app/no-such-app');
  await expect(shownText(page, "Couldn't find that app.")).toBeVisible();
});

test('each plain screen passes axe in both themes, and fits the smallest phone', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  test.slow();
  const name = 'a-very-long-name-for-an-app-eu';
  sandbox.addApp({ name, maintenance: true, releases: 4 });
  async function check(landmark) {
    await expect(landmark).toBeVisible();
    await expectAccessible(page);
    const pastTheEdge = await page.evaluate(() =>
      [...document.querySelectorAll('[dir=auto], button')]
        .filter((node) => node.getBoundingClientRect().right > 320.5)
        .map((node) => node.textContent),
    );
    expect(pastTheEdge).toEqual([]);
  }

  await page.setViewportSize(sizes.smallPhone);
  await openSignedIn();
  await check(appCard(page, name));
  await appCard(page, name).click();
  await check(dynoUp(page));
  await button(page, 'Restart').click();
  await expect(button(page, 'Confirm restart')).toBeEnabled();
  await check(page.getByRole('dialog'));
  await page.keyboard.press('Escape');
  await button(page, 'Scale').click();
  await check(page.getByRole('combobox'));
  await page.goto(`/app/${name}/config`);
  await check(button(page, 'LANG'));
  await page.goto(`/app/${name}/releases`);
  await check(page.getByTestId('release-v3'));
  await page.goto('/settings');
  await check(button(page, 'Sign out'));
});
