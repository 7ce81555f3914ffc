import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import type { Sandbox } from '../../sandbox/src/index.ts';

export const sizes = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  phoneLandscape: { width: 932, height: 430 },
  tablet: { width: 1180, height: 820 },
};

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const appCard = (page: Page, appName: string): Locator => button(page, new RegExp(`^${appName},`));

/** The headline of App Detail. */
export const appState = (page: Page): Locator => page.getByTestId('app-summary').getByRole('heading');

/** App Detail's row for a dyno, once it is known to be up. */
export const dynoUp = (page: Page, name = 'web.1'): Locator => button(page, new RegExp(`^${name}, up`));

export const quantity = (page: Page, type: string): Locator =>
  page.getByRole('textbox', { name: `Number of ${type} dynos` });

/** The calls that have changed an app. */
export const writes = (sandbox: Sandbox) =>
  sandbox.journal.list({ path: /^\/apps\/(?!.*log-sessions)/ }).filter(({ method }) => method !== 'GET');

export const toast = (page: Page): Locator => page.getByTestId('toast');

/** Screens beneath the top one stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

/** Signs in on the API key tab of a page that shows Sign-in. */
export async function enterApiKey(page: Page, apiKey: string): Promise<void> {
  await page.getByRole('tab', { name: 'API key' }).click();
  await page.getByRole('textbox', { name: 'API key' }).fill(apiKey);
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'API key' }).waitFor({ state: 'detached' });
}

/** Presses a button in the open sheet, and waits for the sheet to go. */
export async function answerSheet(page: Page, label: string): Promise<void> {
  await button(page.getByRole('dialog'), label).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function restartAll(page: Page): Promise<void> {
  await button(page, 'Restart').click();
  await answerSheet(page, 'Confirm restart');
}

/** Moves the page's installed clock on, one poll at a time, until the expectation has ended. */
export async function whilePolling(page: Page, expectation: Promise<unknown>): Promise<void> {
  const hasEnded = Promise.allSettled([expectation]);
  do await page.clock.fastForward(15_000);
  while (!(await Promise.race([hasEnded, sleep(3000)])));
  await expectation;
}

/** Sends the app to the background or brings it back, as the system would. */
export async function setInForeground(page: Page, inForeground: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inForeground ? 'visible' : 'hidden',
  );
}
