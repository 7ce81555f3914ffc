import {
  appCard,
  appState,
  restartAll,
  button,
  dynoUp,
  expect,
  shownText,
  test,
  toast,
} from './support/fixtures.ts';

const restartCall = { method: 'DELETE', path: '/apps/*/dynos' };

test.use({ stackOptions: { sandbox: { timings: { dynoBootMs: Infinity } } } });

test('a user who may only view has the controls disabled, with the reason', async ({
  page,
  openSignedIn,
}) => {
  await openSignedIn('/app/finance-reports');
  for (const action of ['Restart', 'Console', 'Config vars'])
    await expect(button(page, `${action}, View only`)).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Maintenance mode' })).toBeDisabled();
  await expect(button(page, 'Logs')).toBeEnabled();
});

test('where permissions cannot be read, a 403 says that one is missing', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.faults.add({ path: '/apps/*/collaborators', kind: 'html', times: Infinity });
  await openSignedIn('/app/finance-reports');
  await restartAll(page);
  await expect(toast(page)).toHaveText(/You don't have permission for this action on this app$/);
});

test('a 429 disables the action for ten seconds', async ({ page, sandbox, openSignedIn }) => {
  await page.clock.install();
  await openSignedIn('/app/storefront');
  sandbox.faults.add({ ...restartCall, kind: 'hold' });
  await restartAll(page);
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  sandbox.rateLimits.set(sandbox.accounts.twoFactor.email, 0);
  sandbox.faults.release();

  await expect(toast(page)).toContainText('Rate limited, try again shortly');
  await page.clock.runFor(9900);
  await expect(button(page, 'Restart, Rate limited')).toBeDisabled();
  await page.clock.runFor(200);
  await expect(button(page, 'Restart')).toBeEnabled();
  expect(sandbox.journal.count(restartCall)).toBe(1);
});

test('a write whose answer is cut off reaches Heroku once', async ({ page, sandbox, link, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await expect(dynoUp(page)).toBeVisible();
  sandbox.faults.add({ ...restartCall, kind: 'hold', afterApplying: true });
  await restartAll(page);
  await expect.poll(() => sandbox.faults.held()).toBe(1);
  link.cut();
  sandbox.faults.release();

  // The browser may resend by itself. Either way the state is read again.
  await expect(appState(page)).toHaveText('Starting');
  expect(sandbox.journal.count(restartCall)).toBe(1);
});

test('a write with no answer gives up, and finds out by reading', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await page.route('**/restart', (route) => route.fetch());
  await restartAll(page);

  await expect(toast(page)).toContainText('storefront: Restarted all dynos', { timeout: 25_000 });
  await expect(appState(page)).toHaveText('Starting');
  expect(sandbox.journal.count(restartCall)).toBe(1);
});

test('a failed refresh keeps the data, dates it, and can be retried', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await openSignedIn();
  await expect(appCard(page, 'orders-api')).toBeVisible();
  sandbox.faults.add({ path: '/apps', kind: 'html', times: Infinity });
  await button(page, 'Refresh apps').click();
  await expect(page.getByRole('alert')).toContainText(/Heroku.*Last updated \d\d:\d\d/);
  await expect(appCard(page, 'orders-api')).toBeVisible();

  sandbox.faults.clear();
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('acceptance 10: offline, cached screens are dated and actions are disabled', async ({
  page,
  context,
  openSignedIn,
}) => {
  await openSignedIn('/app/storefront/releases');
  await expect(page.getByTestId('release-v9')).toBeVisible();
  await button(page, 'Back').click();
  await expect(dynoUp(page)).toBeVisible();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await expect(shownText(page, /^Last updated \d\d:\d\d$/)).toBeVisible();
  await expect(appCard(page, 'storefront')).toContainText('2 dynos');
  await appCard(page, 'storefront').click();
  await expect(shownText(page, /^Last updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByTestId('formation-web')).toContainText('1 × Standard-1X');
  for (const action of ['Restart', 'Scale', 'Logs', 'Console'])
    await expect(button(page, `${action}, Offline`)).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Maintenance mode' })).toBeDisabled();

  await button(page, /^Releases/).click();
  await expect(page.getByTestId('release-v9')).toBeVisible();
  await expect(button(page, /^v9,/)).toHaveCount(0);

  await context.setOffline(false);
  await expect(button(page, /^v9,/)).toBeVisible();
  await expect(shownText(page, /^Last updated/)).toHaveCount(0);
});

test('with a network but no backend, it says that, and dates yesterday in full', async ({
  page,
  link,
  openSignedIn,
}) => {
  await page.clock.setSystemTime(new Date(2027, 2, 14, 3, 7));
  await openSignedIn('/app/storefront');
  await expect(dynoUp(page)).toBeVisible();

  await page.clock.setSystemTime(new Date(2027, 2, 15, 9, 0));
  link.refuse();
  await button(page, 'Refresh app').click();
  await expect(button(page, 'Restart, Backend unreachable')).toBeDisabled();
  await expect(shownText(page, /^Last updated Mar 14, 03:0\d$/)).toBeVisible();

  link.restore();
  await expect(button(page, 'Restart')).toBeEnabled();
});

test('a false "offline" blocks nothing, and nothing but the backend is called', async ({
  page,
  baseURL,
  openSignedIn,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openSignedIn('/app/storefront');
  await restartAll(page);
  await expect(toast(page)).toContainText('storefront: Restarted');
  expect([...origins]).toEqual([baseURL]);
});

test('a damaged cache is dropped', async ({ page, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await expect(dynoUp(page)).toBeVisible();
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => (localStorage[key] = localStorage[key].slice(0, 40))),
  );
  await page.reload();
  await expect(dynoUp(page)).toBeVisible();
});

test('a screen that fails to load leaves a way out', async ({ page, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await page.route('**/ConsoleScreen-*.js', (route) => route.abort());
  await page.goto('/app/storefront/console');
  await expect(page.getByText("This screen couldn't be shown")).toBeVisible();
  await button(page, 'Back').click();
  await expect(dynoUp(page)).toBeVisible();
});
