import type { Locator, Page } from '@playwright/test';

export const sizes = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 320, height: 568 },
  phoneLandscape: { width: 932, height: 430 },
  tablet: { width: 1180, height: 820 },
};

export const button = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

export const appCard = (page: Page, appName: string): Locator => button(page, new RegExp(`^${appName},`));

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
