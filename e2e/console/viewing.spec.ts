import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { keyboardModes, openKeyboard } from '../support/keyboard.ts';
import { button, expect, expectAccessible, sizes, test, toast, type ConsolePage } from './consolePage.ts';

const rows = (from: number, to: number): string =>
  Array.from({ length: to - from }, (_, index) => `row ${from + index} of the report\r\n`).join('');

async function swipe(page: Page, x: number, y: number, xDistance: number, yDistance: number): Promise<void> {
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const share of [0.1, 0.3, 0.5, 0.7, 0.9, 1]) {
    const touchPoints = [{ x: x + xDistance * share, y: y + yDistance * share }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  // Resting before lifting leaves no fling.
  await page.waitForTimeout(150);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function sharedText(terminal: ConsolePage): Promise<string> {
  const download = terminal.page.waitForEvent('download');
  await terminal.tap('Console options');
  await expect(button(terminal.page, 'Share')).toBeInViewport({ ratio: 1 });
  await terminal.tap('Share');
  return readFile(await (await download).path(), 'utf8');
}

/** The text that xterm.js draws at a height in the view. */
const drawnAt = ({ screen }: ConsolePage, y: number): Promise<string | undefined> =>
  screen.evaluate(
    (element, top) =>
      [...element.children].find((row) => row.getBoundingClientRect().bottom > top)?.textContent,
    y,
  );

test('turning the phone or changing the type keeps the columns, and a long line is edited cleanly', async ({
  page,
  terminal,
}) => {
  await terminal.start();
  const columns = Number(terminal.dyno.env.COLUMNS);
  expect(columns).toBeGreaterThan(40);
  const overflow = () => terminal.scroller.evaluate((view) => view.scrollWidth - view.clientWidth);
  expect(await overflow()).toBe(0);

  const words = 'abcdefghi '.repeat(12);
  await terminal.input.fill(`"${words}🎉".size`);
  await terminal.tap('Left');
  await page.setViewportSize(sizes.phoneLandscape);
  await terminal.tap('Left', 'Left', 'Left', 'Left', 'Left', 'Left');
  await page.setViewportSize(sizes.smallPhone);
  await expect.poll(overflow).toBe(0);

  await terminal.tap('Console options', 'Larger type', 'Larger type', 'Larger type', 'Close');
  await expect.poll(overflow).toBeGreaterThan(30);
  await terminal.run('XYZ', '=> 124');
  expect((await terminal.text()).replaceAll(/\s/g, '')).toBe(
    `irb(main):001>"${words}XYZ🎉".size=>124irb(main):002>`.replaceAll(' ', ''),
  );
  await swipe(page, 250, 150, -150, 0);
  await expect.poll(() => terminal.scroller.evaluate((view) => view.scrollLeft)).toBeGreaterThan(30);
});

test.describe('with scripted dynos', () => {
  test.use({ stackOptions: { sandbox: { oneOffs: { program: 'echo' } } } });

  test('a finger on the text scrolls, and the view then holds still while old rows drop', async ({
    page,
    sandbox,
    terminal,
  }) => {
    await terminal.start();
    sandbox.oneOffs.print(terminal.dyno.name, rows(0, 50_000));
    await terminal.expectText('row 49999 ');
    const atEnd = await drawnAt(terminal, 200);
    await swipe(page, 60, 150, 0, 400);
    await expect(button(page, 'Jump to the prompt')).toBeVisible();
    await expect.poll(() => drawnAt(terminal, 200)).not.toBe(atEnd);
    await page.waitForTimeout(300);

    const reading = await drawnAt(terminal, 200);
    const scrollTop = () => terminal.scroller.evaluate((view) => view.scrollTop);
    const top = await scrollTop();
    sandbox.oneOffs.print(terminal.dyno.name, rows(50_000, 50_500));
    await expect.poll(scrollTop).toBeLessThan(top - 500 * 15);
    await expect.poll(() => drawnAt(terminal, 200)).toBe(reading);
    await terminal.tap('Jump to the prompt');
    await expect(terminal.screen).toContainText('row 50499 ');

    expect(await sharedText(terminal)).toMatch(/^\[Earlier output is missing here]\nrow \d+ /);
    await terminal.scroller.evaluate((view) => view.scrollTo(0, 0));
    await expect(terminal.frame.getByText('Earlier output is missing here')).toBeInViewport();
  });

  test('all the output that the backend holds can be shared after a reload and a `clear`', async ({
    page,
    sandbox,
    terminal,
  }) => {
    await terminal.start();
    const lines = Array.from({ length: 10_000 }, (_, index) => `${index} `.padEnd(100, 'x'));
    sandbox.oneOffs.print(terminal.dyno.name, `\r\n${lines.join('\r\n')}\x1b[H\x1b[2J\x1b[3Jcleared`);
    await page.reload();
    await terminal.expectText('cleared');
    expect((await sharedText(terminal)) === `irb(main):001>\n${lines.join('\n')}\ncleared\n`).toBe(true);
  });

  test('output can be selected and copied, and the transcript shared, with wrapped lines whole', async ({
    page,
    context,
    sandbox,
    terminal,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await terminal.start();
    const long = `token ${'0123456789 '.repeat(12)}end`;
    sandbox.oneOffs.print(terminal.dyno.name, `\r\n${long}\r\nsecond`);
    await terminal.expectText('second');
    const row = (text: string) => terminal.frame.locator('#text span', { hasText: text });
    const drawn = (await terminal.screen.locator('> div', { hasText: 'second' }).boundingBox())!;
    expect(Math.abs((await row('second').boundingBox())!.y - drawn.y)).toBeLessThan(1);

    await row('token').click({ position: { x: 1, y: 5 } });
    // A person takes longer over the second click than the selectable text takes to refresh.
    await page.waitForTimeout(400);
    await row('second').click({ modifiers: ['Shift'], position: { x: 200, y: 5 } });
    await page.keyboard.press('Control+c');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`${long}\nsecond`);

    expect(await sharedText(terminal)).toBe(`irb(main):001>\n${long}\nsecond\n`);

    await terminal.tap('Console options', 'Copy all');
    await expect(toast(page)).toContainText('Copied');
    const [note, key] = [await toast(page).boundingBox(), await button(page, 'Ctrl-C').boundingBox()];
    expect(note!.y + note!.height).toBeLessThan(key!.y);
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^irb[^]*second\n$/);
  });

  test('output stays text: it runs nothing, opens nothing, loads nothing and leaves the clipboard alone', async ({
    page,
    context,
    sandbox,
    terminal,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate(() => navigator.clipboard.writeText('untouched'));
    await terminal.start();
    const requests: string[] = [];
    page.on('request', (request) => request.frame() !== page.mainFrame() && requests.push(request.url()));
    const here = new URL('/health', page.url()).href;
    const markup = `<img src="${here}"></script>`;
    const link = `\x1b]8;;${here}\x07a link\x1b]8;;\x07`;
    sandbox.oneOffs.print(
      terminal.dyno.name,
      `\r\n${link}\r\n${markup}\x1b]52;c;Y2hhbmdlZA==\x07\x1b]0;title\x07\x1b[21t done`,
    );
    await terminal.expectText(`${markup} done`);
    await terminal.frame.locator('#text span', { hasText: 'a link' }).tap({ position: { x: 10, y: 5 } });

    expect(await terminal.scroller.evaluate(() => document.activeElement?.tagName)).not.toBe('TEXTAREA');
    await terminal.input.focus();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('untouched');
    expect([requests, context.pages().length, terminal.dyno.input]).toEqual([[], 1, '']);
  });

  for (const mode of keyboardModes) {
    test(`every field and its buttons stay in view where the keyboard ${mode}`, async ({
      page,
      terminal,
    }) => {
      async function typeIn(field: Locator, buttons: string[], heightLeft?: number) {
        await field.focus();
        const keyboard = await openKeyboard(page, mode, heightLeft);
        await keyboard.expectAbove(field, ...buttons.map((name) => button(page, name)));
        return keyboard;
      }
      const heightOf = async (element: Locator) => (await element.boundingBox())!.height;

      await (await typeIn(page.getByRole('textbox', { name: 'Command' }), ['Start console'])).close();
      await terminal.start();
      const keyboard = await typeIn(terminal.input, ['Back', 'End console', 'Ctrl-C', '.', 'Send']);
      expect((await terminal.input.boundingBox())!.width).toBeGreaterThan(280);
      await terminal.send('sleep');
      await expect(page.getByText('· Running')).toBeVisible();
      expect(await heightOf(terminal.scroller)).toBeGreaterThan(175);

      // Safari lacks `field-sizing` before 26.2.
      await terminal.input.evaluate((field) => field.style.setProperty('field-sizing', 'fixed', 'important'));
      await terminal.input.fill('Order.where(state: "pending").count');
      await expect.poll(() => heightOf(terminal.input)).toBe(66);
      await terminal.tap('Ctrl-C');
      await expect.poll(() => heightOf(terminal.input)).toBe(44);

      await terminal.paste('1\n2');
      await terminal.script.focus();
      await keyboard.expectAbove(terminal.script, button(page, 'Run'));
      await keyboard.close();
      await terminal.tap('Save script');
      await (await typeIn(page.getByRole('textbox', { name: 'Name' }), ['Save'])).close();
      await terminal.tap('Close', 'Cancel');

      await page.setViewportSize(sizes.phoneLandscape);
      await typeIn(terminal.input, ['Ctrl-C'], 220);
      await expect(page.getByRole('heading', { name: 'storefront', level: 1 })).toBeInViewport();
      expect(await heightOf(terminal.scroller)).toBeGreaterThan(120);
    });
  }

  test('the type has the same size after a resume as before it', async ({ page, terminal }) => {
    const typeSize = () => terminal.screen.evaluate((element) => getComputedStyle(element).fontSize);
    await terminal.start();
    const larger = `${parseFloat(await typeSize()) + 2}px`;
    await terminal.tap('Console options', 'Larger type', 'Larger type', 'Close');
    await expect.poll(typeSize).toBe(larger);
    await page.reload();
    await terminal.expectPrompt();
    expect(await typeSize()).toBe(larger);
  });

  test('every state is accessible in both themes', async ({ page, sandbox, terminal, link }) => {
    sandbox.setTimings({ oneOffBootMs: Infinity });
    await expect(button(page, 'Start console')).toBeEnabled();
    await expectAccessible(page);
    await terminal.request('irb');
    await expect(page.getByText('Starting the dyno…')).toBeVisible();
    await expectAccessible(page);
    sandbox.finishTransitions();
    await terminal.expectPrompt();
    link.cut();
    await terminal.expectStatus('Closed');
    await expectAccessible(page);
    await terminal.paste('1\n2');
    await expect(button(page, 'Run, Not connected')).toBeVisible();
    await expectAccessible(page);
    await terminal.tap('Cancel', 'End console');
    await terminal.answerEnd('End session');
    await expect(button(page, 'Dismiss')).toBeEnabled();
    await expectAccessible(page);
  });
});
