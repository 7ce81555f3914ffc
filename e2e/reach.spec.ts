// What matters in an incident stays readable, in reach and in its place.
import { logList, logStatus } from './logsPage.ts';
import {
  answerSheet,
  appCard,
  button,
  dynoUp,
  expect,
  shownText,
  sizes,
  test,
  toast,
  writes,
} from './support/fixtures.ts';

test('no toast covers a question, whether it came before or comes after', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.setTimings({ releasePhaseMs: Infinity });
  await openSignedIn('/app/orders-api/releases');
  await button(page, /^v63,/).click();
  await answerSheet(page, 'Roll back to v63');
  await expect(toast(page)).toContainText('v65 is pending');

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
  await button(page, /^Releases/).click();
  await button(page, /^v9,/).click();
  await expect(button(page, 'Roll back to v9')).toBeEnabled();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Restart').click();
  await expect(page.getByRole('dialog', { name: 'Restart storefront?' })).toBeVisible();
  expect(writes(sandbox)).toEqual([]);
});

test('an old App Detail claims no health until it is read again', async ({ page, sandbox, openSignedIn }) => {
  await openSignedIn('/app/storefront');
  await expect(dynoUp(page)).toBeVisible();
  await button(page, 'Back').click();

  await page.clock.setSystemTime(Date.now() + 10 * 60_000);
  sandbox.faults.add({ path: '/apps/*/dynos', kind: 'hold', times: Infinity });
  await appCard(page, 'storefront').click();
  await expect(page.getByTestId('app-summary')).toContainText('Checking');
  await expect(shownText(page, /^Last updated/)).toBeVisible();
  sandbox.faults.clear();
  await expect(dynoUp(page)).toBeVisible();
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

  sandbox.faults.add({ path: '/apps/*/dynos', kind: 'hold', times: Infinity });
  await appCard(page, name).click();
  const restartWhileLoading = await button(page, 'Restart').boundingBox();
  sandbox.faults.clear();
  await expect(dynoUp(page)).toBeVisible();
  expect(await button(page, 'Restart').boundingBox()).toEqual(restartWhileLoading);
  await expect(button(page, 'Restart')).toBeInViewport({ ratio: 1 });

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
