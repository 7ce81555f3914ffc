import { expect, type Locator, type Page } from '@playwright/test';

/** Chrome shortens the page for its keyboard. Safari before iOS 27.3 lays the keyboard over the page. */
export const keyboardModes = ['shortens the page', 'covers the page'] as const;

export interface OpenKeyboard {
  /** Waits until each element lies whole above the keyboard, and is not clipped by a view that scrolls. */
  expectAbove(...elements: Locator[]): Promise<void>;
  close(): Promise<void>;
}

/** Acts as an on-screen keyboard that leaves `heightLeft` pixels of the page. Focus a field first. */
export async function openKeyboard(
  page: Page,
  mode: (typeof keyboardModes)[number],
  heightLeft = 380,
): Promise<OpenKeyboard> {
  const size = page.viewportSize()!;

  async function leave(height: number | undefined): Promise<void> {
    if (mode === 'covers the page') {
      await overrideHeight(page, 'visualViewport', height);
      await page.evaluate(() => visualViewport!.dispatchEvent(new Event('resize')));
    } else {
      // Playwright shrinks the screen with the viewport, which a keyboard does not do.
      await overrideHeight(page, 'screen', size.height);
      await page.setViewportSize({ ...size, height: height ?? size.height });
      if (height === undefined) await overrideHeight(page, 'screen', undefined);
    }
  }

  await leave(heightLeft);
  return {
    async expectAbove(...elements) {
      for (const element of elements) {
        const foot = (): Promise<number> => element.evaluate((node) => node.getBoundingClientRect().bottom);
        await expect.poll(foot, `the foot of ${element}`).toBeLessThanOrEqual(heightLeft + 0.5);
        await expect(element).toBeInViewport({ ratio: 0.98 });
      }
    },
    close: () => leave(undefined),
  };
}

function overrideHeight(page: Page, owner: 'screen' | 'visualViewport', value?: number): Promise<void> {
  return page.evaluate(
    ({ owner, value }) => {
      if (value === undefined) Reflect.deleteProperty(window[owner]!, 'height');
      else Object.defineProperty(window[owner], 'height', { value, configurable: true });
    },
    { owner, value },
  );
}
