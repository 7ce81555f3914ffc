import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { logList, logRows, logStatus, rowsOnScreen, touchDown } from './logsPage.ts';
import { answerSheet, appCard, button, expect, expectAccessible, sizes, test } from './support/fixtures.ts';
import { keyboardModes, openKeyboard } from './support/keyboard.ts';

const APP = 'storefront';
const LOGS = `/app/${APP}/logs`;
const sampleLines = readFileSync('loglines/testing/herokuLogLines.txt', 'utf8').split('\n').filter(Boolean);

const numbered = (from: number, count: number): string[] =>
  Array.from(
    { length: count },
    (_, index) =>
      `${new Date().toISOString()} app[web.1]: #${from + index} ${'word '.repeat((from + index) % 23)}`,
  );
const numberOf = ({ text }: { text: string }): number => Number(/#(\d+)/.exec(text)?.[1]);
const newestRow = (page: Page) => logRows(page).last();

test('acceptance 8: paused and scrolled up, new lines do not move the view', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.logs.setRate(APP, 50);
  await openSignedIn(`/app/${APP}`);
  await button(page, 'Logs').click();
  await expect(logStatus(page)).toHaveText('Live');
  await expect(logRows(page).first()).toBeAttached();

  await button(page, 'Pause').click();
  const finger = await touchDown(page);
  await finger.moveDown(400);
  await finger.lift();
  await expect(button(page, 'Jump to newest')).toBeVisible();
  const before = await rowsOnScreen(page);
  expect(before.length).toBeGreaterThan(8);

  // More than the buffer holds, so that every line on screen has left it.
  sandbox.logs.setRate(APP, 0);
  sandbox.logs.emit(APP, numbered(1, 12_000));
  await expect(logStatus(page)).toHaveText(/^Paused · 1\dk new$/);
  expect(await rowsOnScreen(page)).toEqual(before);

  await button(page, 'Resume').click();
  await expect(newestRow(page)).toContainText('#12000');
  await expect(newestRow(page)).toBeInViewport({ ratio: 1 });
  await expect(logStatus(page)).toHaveText('Live');
});

test('one drag leaves a flood, with no blank frame, and scrolling back rejoins it', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await openSignedIn(LOGS);
  await expect(logStatus(page)).toHaveText('Live');
  sandbox.logs.setRate(APP, 500);
  await expect(logRows(page).first()).toBeAttached();
  const blankFrames = await logList(page).evaluateHandle((list) => {
    const count = { blank: 0, all: 0 };
    (function look() {
      const rows = list.querySelectorAll('[data-testid=log-line]');
      const frame = list.getBoundingClientRect();
      const covers =
        rows[0]!.getBoundingClientRect().top <= frame.top &&
        rows[rows.length - 1]!.getBoundingClientRect().bottom >= frame.bottom - 8;
      count.all++;
      if (!covers) count.blank++;
      requestAnimationFrame(look);
    })();
    return count;
  });

  const finger = await touchDown(page);
  await expect(logStatus(page)).toContainText('Paused');
  const [touched] = await rowsOnScreen(page);
  await finger.moveDown(300);
  await finger.lift();
  const moved = (await rowsOnScreen(page)).findLast(({ text }) => text === touched!.text);
  expect(moved!.top - touched!.top).toBeGreaterThan(250);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(logStatus(page)).toHaveText(/Paused · (\d{3,}|\d+k) new/);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await expect(logStatus(page)).toHaveText('Live');
  const { blank, all } = await blankFrames.jsonValue();
  expect(all).toBeGreaterThan(5);
  expect(blank).toBe(0);
});

test('every line of a long scroll is in its place, there and back', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await openSignedIn(LOGS);
  await expect(logStatus(page)).toHaveText('Live');
  sandbox.logs.emit(APP, numbered(1, 6000));
  await expect(newestRow(page)).toContainText('#6000');
  await button(page, 'Pause').click();

  const scrollTo = async (distance: number) => {
    await expect
      .poll(() => logList(page).evaluate((list, top) => ((list.scrollTop = top), list.scrollTop), -distance))
      .toBe(-distance);
    await expect.poll(async () => (await rowsOnScreen(page))[0]?.top).toBeLessThan(110);
    await expect.poll(async () => (await rowsOnScreen(page)).at(-1)?.top).toBeGreaterThan(740);
    return rowsOnScreen(page);
  };
  const near = await scrollTo(2000);
  for (const distance of [4000, 6000, 8000, 10_000]) {
    const numbers = (await scrollTo(distance)).map(numberOf);
    expect(numbers).toEqual(numbers.map((_, index) => numbers[0]! + index));
  }
  expect(await logRows(page).count()).toBeLessThan(120);
  expect(await scrollTo(2000)).toEqual(near);

  const middle = numberOf((await scrollTo(8000)).findLast(({ top }) => top < 420)!);
  await page.setViewportSize(sizes.phoneLandscape);
  await expect.poll(async () => (await rowsOnScreen(page)).map(numberOf)).toContain(middle);
});

test('a line of the earlier history opens in context, which survives a rotation and leads on to the end', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.logs.configure({ announceSessions: false });
  sandbox.logs.emit(APP, numbered(1, 1500));
  await openSignedIn(LOGS);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('#1350');
  await logRows(page).filter({ hasText: '#1350' }).click();
  await answerSheet(page, 'Show in context');

  const numbersInView = async () => (await rowsOnScreen(page)).map(numberOf);
  await expect.poll(numbersInView).toEqual(expect.arrayContaining([1347, 1350, 1353]));
  await expect(logList(page).locator('[aria-current]')).toContainText('#1350');
  for (const size of [sizes.phoneLandscape, sizes.phone]) {
    const before = await logList(page).elementHandle();
    await page.setViewportSize(size);
    await before!.waitForElementState('hidden');
    await expect.poll(numbersInView).toContain(1350);
  }

  // Each step is shorter than the screen, so a jump in either direction would skip or repeat lines.
  const seen = [1350];
  await expect
    .poll(
      async () => {
        const numbers = await numbersInView();
        if (numbers.includes(seen.at(-1)!)) seen.push(...numbers.filter((number) => number > seen.at(-1)!));
        const isFull = (await rowsOnScreen(page)).at(-1)!.top > 740;
        if (isFull) await logList(page).evaluate((list) => list.scrollBy(0, 500));
        return seen.at(-1);
      },
      { intervals: [20], timeout: 30_000 },
    )
    .toBe(1500);
  expect(seen).toHaveLength(151);
  await logList(page).evaluate((list) => list.scrollBy(0, 500));
  await expect.poll(() => logList(page).evaluate((list) => Math.abs(list.scrollTop))).toBe(0);

  await button(page, 'Remove filter: In context').click();
  await expect(logRows(page)).toHaveText([/#1350/]);
});

test('another app’s logs leave one stream and none of the first app’s lines', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  const { fir, noLogStream } = sandbox.apps;
  const openLogsOf = async (app: string) => {
    await appCard(page, app).click();
    await button(page, 'Logs').click();
  };
  await page.setViewportSize(sizes.tablet);
  sandbox.faults.add({ path: `/apps/${APP}/log-sessions`, kind: 'hold' });
  await openSignedIn(LOGS);
  await expect(logStatus(page)).toHaveText('Connecting');
  await expect.poll(() => sandbox.faults.held()).toBeTruthy();

  await openLogsOf(fir);
  await expect(page.getByText('Heroku keeps no log history for Fir apps')).toBeVisible();
  sandbox.faults.release();
  sandbox.logs.say(APP, 'from the first app');
  sandbox.logs.say(fir, 'from the second app');
  await expect(logRows(page)).toHaveText([/from the second app$/]);
  expect(sandbox.logs.openStreams()).toBe(1);

  await openLogsOf(noLogStream);
  await expect(page.getByText('Private Space Logging')).toBeVisible();
  await expect.poll(() => sandbox.logs.openStreams()).toBe(0);
});

test.describe('with a log of known lines', () => {
  test.use({ timezoneId: 'Asia/Tokyo', permissions: ['clipboard-read', 'clipboard-write'] });
  test.beforeEach(async ({ page, sandbox, openSignedIn }) => {
    sandbox.logs.configure({ announceSessions: false });
    sandbox.logs.clearHistory(APP);
    sandbox.logs.emit(APP, sampleLines);
    await openSignedIn(LOGS);
    await expect(newestRow(page)).toContainText('Heroku dropped 640 lines (L11)');
  });

  test('filters, searches and shares', async ({ page }) => {
    await button(page, 'Filter').click();
    await page.getByRole('tab', { name: 'Router' }).click();
    await page.getByRole('switch', { name: 'Errors only' }).click();
    await expectAccessible(page);
    await answerSheet(page, 'Close');
    const download = page.waitForEvent('download');
    await button(page, 'Share the lines in view').click();
    expect(readFileSync(await (await download).path(), 'utf8')).toBe(
      `${[...sampleLines.slice(1, 5), '--- Lines may be missing here ---'].join('\n')}\n`,
    );
    await expect(logRows(page)).toHaveText([/^Mar 14 12:07:03 router .*status=500/, /H12/, /H10/, /H14/]);

    await page.reload();
    await button(page, 'Remove filter: Router').click();
    await button(page, 'Search').click();
    await page.getByRole('searchbox').fill('ORDER -“Started POST” -router');
    await expect(page.getByTestId('search-count')).toHaveText('6 lines');
    await expect(page.getByTestId('search-hit').first()).toHaveText('Order');
    await expectAccessible(page);

    await page.getByRole('searchbox').fill('heroku[web.1]');
    for (const mode of keyboardModes) {
      const keyboard = await openKeyboard(page, mode);
      await keyboard.expectAbove(page.getByTestId('search-hit').last());
      await keyboard.close();
    }
  });

  test('goes from the summary to a code, and from a line to its request', async ({ page }) => {
    await button(page, /^Summary, \d+ errors/).click();
    await expect(page.getByText('Has a gap')).toBeVisible();
    await expectAccessible(page);
    await button(page, /^Show all \d+ findings/).click();
    await button(page, /^H12 Request timeout/).click();
    await logRows(page).filter({ hasText: 'H12' }).click();
    await expect(page.getByText('The app took more than 30 seconds')).toBeVisible();
    await expect(page.getByTestId('line-field').filter({ hasText: /^desc/ })).toHaveText(
      'descRequest timeout',
    );
    await expectAccessible(page);
    await button(page, 'Copy').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(sampleLines[2]);
    await answerSheet(page, 'Close');
    await button(page, /^Remove filter: H12/).click();

    await button(page, 'Pause').click();
    const failed = logRows(page).filter({ hasText: 'NoMethodError' });
    await logList(page).evaluate((list) => list.scrollBy(0, -1000));
    await failed.scrollIntoViewIfNeeded();
    await expect(button(page, 'Jump to newest')).toBeVisible();
    const before = await rowsOnScreen(page);
    await failed.click();
    await answerSheet(page, 'Show this request');
    await expect(logRows(page)).toHaveCount(10);
    await expect(logRows(page).last()).toContainText('app/models/order.rb:57');
    await expect(logRows(page).first()).toContainText('status=500');
    await button(page, /^Remove filter: Request/).click();
    expect(await rowsOnScreen(page)).toEqual(before);
  });

  test('cuts short a long line until it is tapped, and keeps markup as text', async ({ page, sandbox }) => {
    const text = `<img src=x onerror=alert(1)> ${'x'.repeat(9950)} the end`;
    sandbox.logs.say(APP, text);
    await expect(newestRow(page)).toContainText('<img src=x onerror=alert(1)>');
    expect((await newestRow(page).boundingBox())!.height).toBeLessThan(200);
    await newestRow(page).tap();
    await expect(page.getByTestId('line-text')).toContainText(text);
  });
});
