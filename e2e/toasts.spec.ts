import { button, expect, test, toast } from './console/consolePage.ts';
import { openKeyboard } from './support/keyboard.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test("a copy's toast is truthful, takes no tap, and stays off the console's keys", async ({
  page,
  terminal,
}) => {
  async function copyAll() {
    await button(page, /options/i).click();
    await button(page, 'Copy all').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await terminal.start();
  await copyAll();
  await expect(toast(page)).toHaveText(/Copied$/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('irb(main)');

  await page.evaluate(() => {
    const refuse = () => Promise.reject(new DOMException('Refused', 'NotAllowedError'));
    Object.assign(navigator.clipboard, { write: refuse, writeText: refuse });
  });
  await copyAll();
  await expect(toast(page)).toContainText('Not copied');

  await terminal.input.focus();
  const keyboard = await openKeyboard(page, 'covers the page');
  const interrupt = button(page, /^(Ctrl|Control)-C/);
  await keyboard.expectAbove(interrupt, toast(page));
  const { x, y, width, height } = await toast(page).boundingBox();
  expect(y + height).toBeLessThan((await interrupt.boundingBox()).y);
  const tapped = await page.evaluate(
    ([x, y]) => document.elementFromPoint(x, y).title,
    [x + width / 2, y + height / 2],
  );
  expect(tapped).toBe('Terminal');
});
