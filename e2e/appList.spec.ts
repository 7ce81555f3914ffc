import { appCard, button, dynoUp, expect, setInForeground, test } from './support/fixtures.ts';

const rows = (page) => page.getByTestId('app-list').getByRole('button');
const search = (page) => page.getByRole('searchbox', { name: 'Search apps' });
const checked = (sandbox) =>
  sandbox.journal.list({ path: '/apps/*/dynos' }).map(({ path }) => path.split('/')[2]);

test.beforeEach(({ page }) => page.clock.install());

test('trouble comes first and then pins, review apps fold, and a search takes words in any case', async ({
  page,
  openSignedIn,
}) => {
  await openSignedIn('/app/storefront');
  await button(page, 'Pin').click();
  await page.goto('/');
  await expect(rows(page).nth(0)).toContainText('payment-webhooks');
  await expect(rows(page).nth(1)).toHaveAccessibleName('storefront, production, Up, 2 dynos, us, heroku-24');
  await expect(appCard(page, 'legacy-admin')).toContainText('Maintenance');

  await expect(appCard(page, 'checkout-pr-412')).toHaveCount(0);
  await search(page).fill('418');
  await expect(rows(page)).toHaveText([/^checkout-pr-418/]);
  await search(page).fill(' STAGING Store');
  await expect(rows(page)).toHaveText([/^storefront-staging/]);
  await search(page).fill('.*');
  await expect(page.getByText('No app has that in its name')).toBeVisible();
  await button(page, 'Clear search').click();
  await button(page, '2 review apps').click();
  await expect(appCard(page, 'checkout-pr-412')).toBeVisible();
});

test('of 500 apps, a hundred are checked with production first, and then only the visible rows', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.addApps(500, { name: 'api' });
  await openSignedIn();
  await expect(rows(page).first()).toContainText('payment-webhooks');
  await expect.poll(() => checked(sandbox).length).toBe(100);

  sandbox.journal.clear();
  sandbox.crashDyno('api-0003', 'web.1');
  await expect(async () => {
    await page.clock.fastForward(14_000);
    await expect(rows(page).first()).toContainText(/api-0003.*web crashed/, { timeout: 500 });
  }).toPass();
  expect(new Set(checked(sandbox)).size).toBeLessThan(16);

  sandbox.faults.add({ path: '/apps/*/dynos', kind: 'hold' });
  await search(page).fill('0499');
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  await expect(rows(page)).toHaveAccessibleName('api-0499, us, heroku-24');
  sandbox.faults.release();
  await expect(rows(page)).toContainText('Up');
});

test('a failed check shows until it succeeds, also out of view, and so does a failed read of the stages', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.addApps(17, { name: 'api' });
  for (const path of ['/apps/payment-webhooks/dynos', '/apps/api-0001/dynos', '/teams'])
    sandbox.faults.add({ path, kind: 'html' });
  await openSignedIn();
  await expect(page.getByText('Could not read the health of 2 apps or the pipeline stages.')).toBeVisible();
  await expect(appCard(page, 'api-0001')).toHaveAccessibleName('api-0001, Check failed, us, heroku-24');

  await page.clock.fastForward(70_000);
  await expect(rows(page).first()).toHaveAccessibleName(/^payment-webhooks, production, web crashed/);
  await expect(page.getByText(/^Could not read/)).toHaveCount(0);
});

test('coming back to the app checks every app again, and rows hold still under a finger', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.addApps(10);
  await openSignedIn();
  await expect(rows(page).first()).toContainText(/production.*crashed/);
  await setInForeground(page, false);
  for (const name of ['checkout', 'storefront']) sandbox.crashDyno(name, 'web.1');
  await page.clock.fastForward(20_000);

  const before = await appCard(page, 'checkout').boundingBox();
  const touches = [{ identifier: 0, clientX: 200, clientY: 120 }];
  await page.getByText('Needs attention').dispatchEvent('touchstart', { touches, changedTouches: touches });
  await setInForeground(page, true);
  await expect(appCard(page, 'checkout')).toContainText('web crashed');
  expect(await appCard(page, 'checkout').boundingBox()).toEqual(before);

  await page.getByText('Needs attention').dispatchEvent('touchend', { changedTouches: touches });
  await expect(rows(page).nth(2)).toContainText(/storefront.*web crashed/);
});

test('background reads stop while the account has few calls left', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.rateLimits.set(sandbox.accounts.twoFactor.email, 800);
  await openSignedIn();
  await appCard(page, 'storefront').click();
  await expect(dynoUp(page)).toBeVisible();
  expect(checked(sandbox)).toEqual(['storefront']);

  await page.clock.fastForward(120_000);
  await expect(page.getByTestId('app-summary')).toContainText(
    /paused to spare your Heroku rate limit.*Last updated/,
  );
  expect(checked(sandbox)).toEqual(['storefront']);
  await button(page, 'Update').click();
  await expect(dynoUp(page)).toBeVisible();
});
