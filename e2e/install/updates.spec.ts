import type { Page } from '@playwright/test';
import { MAY_RELOAD } from '../../app/src/features/updates/messages.ts';
import { ConsolePage } from '../console/consolePage.ts';
import { field } from '../support/signInSteps.ts';
import {
  answerSheet,
  appCard,
  button,
  expect,
  hasUpdateWaiting,
  listCachedPaths,
  nextBuild,
  setInForeground,
  test,
  waitUntilInstalled,
} from './deploys.ts';

async function findUpdate(page: Page) {
  await setInForeground(page, true);
  await expect.poll(() => hasUpdateWaiting(page)).toBe(true);
}

/** Puts the page in the background, where it would update, and asks it what a new worker asks. */
async function expectToHoldOn(page: Page) {
  await setInForeground(page, false);
  const answer = await page.evaluate((data) => {
    const { port1, port2 } = new MessageChannel();
    navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data, ports: [port2] }));
    return new Promise((resolve) => (port1.onmessage = (event) => resolve(event.data)));
  }, MAY_RELOAD);
  expect(answer).toBe(false);
  expect(await hasUpdateWaiting(page)).toBe(true);
  await expect(nextBuild(page)).toHaveCount(0);
  await setInForeground(page, true);
}

test('opening the app after a deploy brings the new build, still signed in', async ({
  page,
  sandbox,
  deploy,
  openSignedIn,
}) => {
  await openSignedIn();
  await waitUntilInstalled(page);
  const oldScripts = (await listCachedPaths(page)).filter((path) => path.endsWith('.js'));

  deploy();
  await page.goto(`/app/${sandbox.apps.main}`, { waitUntil: 'commit' });
  await expect(nextBuild(page)).toBeAttached({ timeout: 30_000 });
  await expect(button(page, 'Restart')).toBeVisible();
  expect((await listCachedPaths(page)).filter((path) => oldScripts.includes(path))).toEqual([]);
});

test('an update waits for a form, a question and a console, whose old chunk still loads', async ({
  page,
  sandbox,
  deploy,
  openSignedIn,
}) => {
  await openSignedIn();
  await waitUntilInstalled(page);
  deploy();
  await findUpdate(page);

  await appCard(page, sandbox.apps.main).click();
  await button(page, 'Restart').click();
  await page.getByRole('dialog').waitFor();
  await expectToHoldOn(page);
  await answerSheet(page, 'Cancel');

  await button(page, 'Scale').click();
  await expectToHoldOn(page);
  await button(page, 'Back').click();

  const terminal = new ConsolePage(page, sandbox);
  await button(page, 'Console').click();
  await terminal.start('irb');
  await terminal.expectStatus('Connected');
  await expectToHoldOn(page);
  await terminal.expectStatus('Connected');
  await terminal.run('6*7', '=> 42');
  await button(page, 'Back').click();
  await terminal.answerEnd('End session');
  await expect(button(page, 'Restart')).toBeVisible();
  await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);

  await expect(async () => {
    await setInForeground(page, false);
    await expect(nextBuild(page)).toBeAttached({ timeout: 2000 });
  }).toPass();
  await expect(button(page, 'Restart')).toBeVisible();
});

test('a half-typed sign-in in one tab holds the update back for every tab', async ({
  page,
  context,
  deploy,
}) => {
  await page.goto('/');
  await waitUntilInstalled(page);
  // A tab that is not the app has no say. It is opened early: Chromium puts a takeover off when a request, such as
  // this tab's for its icon, wakes the old worker just as it stops.
  await (await context.newPage()).goto('/health');
  await field(page, 'Email').fill('oncall@exa');
  deploy();
  await findUpdate(page);
  await expectToHoldOn(page);

  const wasAsked = page.evaluate(
    () => new Promise((resolve) => navigator.serviceWorker.addEventListener('message', () => resolve(true))),
  );
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await wasAsked;
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  expect(await hasUpdateWaiting(otherTab)).toBe(true);
  await expect(field(page, 'Email')).toHaveValue('oncall@exa');

  await page.close();
  await setInForeground(otherTab, false);
  await expect(nextBuild(otherTab)).toBeAttached();
});
