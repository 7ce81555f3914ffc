// What matters in an incident stays readable, in reach and in its place.
import { logList, logStatus } from './logsPage.ts';
import { answerSheet, appCard, button, expect, sizes, test, toast } from './support/fixtures.ts';

test('no toast covers a question, whether it came before or comes after', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.setTimings({ releasePhaseMs: Infinity });
  await openSignedIn('/app/orders-api/releases');
  await button(page, /^v63,/).click();
  await answerSheet(page, 'Roll back to v63');
  await expect(toast(page)).toContainText('pending');

  await button(page, /^v62,/).click();
  const question = page.getByRole('dialog');
  await question.waitFor();
  await expect(toast(page)).toHaveCount(0, { timeout: 1000 });

  sandbox.finishTransitions();
  await expect(toast(page)).toContainText('is released');
  const [said, asked] = await Promise.all([toast(page).boundingBox(), question.boundingBox()]);
  expect(said.y + said.height).toBeLessThan(asked.y);
});

test('a question goes with its screen, and sends nothing', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await button(page, 'Releases').click();
  await button(page, /^v9,/).click();
  await expect(button(page, 'Roll back to v9')).toBeEnabled();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Restart').click();
  await expect(page.getByRole('dialog', { name: 'Restart storefront?' })).toBeVisible();
  expect(sandbox.journal.count({ method: 'POST', path: /^\/apps/ })).toBe(0);
});

test('the list tells which apps were released in the last day', async ({ page, openSignedIn }) => {
  await openSignedIn();
  await expect(appCard(page, 'orders-api')).toContainText('Released 6 h ago');
  await expect(appCard(page, 'finance-reports')).not.toContainText('Released');
});

test('an old App Detail claims no health until it is read again', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await expect(page.getByText('Dynos up')).toBeVisible();
  await button(page, 'Back').click();

  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  sandbox.faults.add({ path: '/apps/*/dynos', kind: 'hold' });
  await appCard(page, 'storefront').click();
  await expect(page.getByTestId('app-summary')).toContainText('Checking dynos');
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  sandbox.faults.clear();
  await expect(page.getByText('Dynos up')).toBeVisible();
});

test('a large app with long names keeps its controls in view on the smallest phone', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  const name = 'acme-checkout-service-prod-eu1';
  const types = ['web', 'worker', 'clock', 'sidekiq_critical_notifications'];
  sandbox.addApp({ name, maintenance: true, formation: types.map((type) => ({ type, quantity: 8 })) });
  await page.setViewportSize(sizes.smallPhone);
  await openSignedIn();

  sandbox.faults.add({ path: '/apps/*/dynos', kind: 'hold' });
  await appCard(page, name).click();
  const restartWhileLoading = await button(page, 'Restart').boundingBox();
  sandbox.faults.clear();
  await expect(page.getByText('Dynos up')).toBeVisible();
  expect(await button(page, 'Restart').boundingBox()).toEqual(restartWhileLoading);
  await expect(page.getByRole('switch', { name: 'Maintenance mode' })).toBeInViewport({ ratio: 1 });

  await button(page, 'Scale').click();
  await expect(button(page, 'Apply')).toBeInViewport({ ratio: 1 });
  expect(
    await page
      .getByText(/^Now 8/)
      .evaluateAll((pills) => pills.filter((pill) => pill.getBoundingClientRect().right > 320).length),
  ).toBe(0);
  await button(page, 'Back').click();

  await button(page, 'Logs').click();
  await expect(page.getByRole('heading', { name }).getByText(/eu1$/)).toBeInViewport({ ratio: 1 });
  const linesWhileLive = await logList(page).boundingBox();
  await button(page, 'Pause').click();
  await expect(logStatus(page)).toContainText('new');
  expect(await logList(page).boundingBox()).toEqual(linesWhileLive);
});

test('Apply and its result stay above the keyboard', async ({ page, openSignedIn }) => {
  const keyboardTop = 500;
  await openSignedIn('/app/storefront/scale');
  await page.getByRole('textbox', { name: 'Number of web dynos' }).fill('2');
  await page.evaluate((value) => {
    Object.defineProperty(visualViewport, 'height', { value });
    visualViewport.dispatchEvent(new Event('resize'));
  }, keyboardTop);
  const footOf = (locator) => locator.boundingBox().then(({ y, height }) => y + height);

  await expect.poll(() => footOf(button(page, 'Apply'))).toBeLessThan(keyboardTop);
  await button(page, 'Apply').click();
  await expect.poll(() => footOf(toast(page))).toBeLessThan(keyboardTop);
});
