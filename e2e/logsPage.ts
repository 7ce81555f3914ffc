import type { Locator, Page } from '@playwright/test';

export const logList = (page: Page): Locator => page.getByRole('log');
export const logRows = (page: Page): Locator => logList(page).getByTestId('log-line');
export const logStatus = (page: Page): Locator => page.getByTestId('log-status');

export interface RowOnScreen {
  text: string;
  top: number;
}

/** The rows that are at least partly in view, top to bottom. */
export function rowsOnScreen(page: Page): Promise<RowOnScreen[]> {
  return logList(page).evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=log-line]')]
      .map((row) => ({ text: row.textContent, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .map(({ text, box }) => ({ text, top: box.top }));
  });
}

export interface Finger {
  /** Towards the bottom of the screen, which brings older lines into view. */
  moveDown(pixels: number): Promise<void>;
  /** After a rest, so that the list does not glide on. */
  lift(): Promise<void>;
}

/** A real touch, which the browser's own gesture handling turns into a scroll. */
export async function touchDown(page: Page, y = 250): Promise<Finger> {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd'): Promise<unknown> =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: 200, y }],
    });
  await send('touchStart');
  return {
    async moveDown(pixels) {
      for (const end = y + pixels; y < end;) {
        y = Math.min(end, y + 20);
        await send('touchMove');
      }
    },
    async lift() {
      await page.waitForTimeout(150);
      await send('touchEnd');
    },
  };
}
