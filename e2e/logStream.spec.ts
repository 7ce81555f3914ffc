import type { Page } from '@playwright/test';
import { logRows, logStatus } from './logsPage.ts';
import { button, expect, setInForeground, test } from './support/fixtures.ts';

const APP = 'storefront';
const LOGS = `/app/${APP}/logs`;

test.use({ stackOptions: { sandbox: { logs: { historyLines: 0, announceSessions: false } } } });

const stamped = (text: string): string => `${new Date().toISOString()} app[web.1]: ${text}`;
/** The lines differ in their letters, so the list does not fold them as repeats. */
const distinct = (count: number): string[] =>
  Array.from({ length: count }, (_, index) =>
    stamped(`filler ${String(index).replace(/\d/g, (digit) => 'ghijklmnop'[+digit]!)} ${'word '.repeat(20)}`),
  );

async function search(page: Page, query: string): Promise<void> {
  await button(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search logs' }).fill(query);
}

test('all 1,500 lines of history can be searched, each once', async ({ page, sandbox, openSignedIn }) => {
  sandbox.logs.emit(APP, [stamped('filler that is oldest'), ...distinct(1499)]);
  await openSignedIn(LOGS);
  await expect(logRows(page).first()).toBeAttached();
  await search(page, 'filler');
  await expect(page.getByTestId('search-count')).toContainText(/^1,?500\b/);
  await page.getByRole('searchbox', { name: 'Search logs' }).fill('oldest');
  await expect(logRows(page)).toHaveText([/filler that is oldest/]);
});

test('the background and a dropped link lose nothing, until the history runs out', async ({
  page,
  sandbox,
  link,
  openSignedIn,
}) => {
  sandbox.logs.say(APP, 'first');
  await openSignedIn(LOGS);
  await expect(logRows(page)).toHaveText([/first/]);

  await setInForeground(page, false);
  await expect.poll(() => sandbox.logs.openStreams()).toBe(0);
  sandbox.logs.say(APP, 'in the background');
  await setInForeground(page, true);
  await expect(logRows(page)).toHaveCount(2);

  link.refuse();
  await expect(logStatus(page)).toHaveText('Reconnecting');
  sandbox.logs.say(APP, 'during the drop');
  await page.waitForTimeout(2000);
  link.restore();
  await expect(logRows(page)).toHaveText([/first/, /in the background/, /during the drop/]);
  await expect(logStatus(page)).toHaveText('Live');
  await expect(page.getByTestId('log-gap')).toHaveCount(0);

  await setInForeground(page, false);
  await expect.poll(() => sandbox.logs.openStreams()).toBe(0);
  sandbox.logs.emit(APP, [...distinct(1600), stamped('last')]);
  await setInForeground(page, true);
  await expect(logRows(page).last()).toContainText('last');
  await search(page, 'no-such-word');
  await expect(page.getByTestId('log-gap')).toContainText('Lines may be missing here');
});

test('a dead link stops reading Live, and is replaced', async ({ page, sandbox, link, openSignedIn }) => {
  await page.clock.install();
  sandbox.logs.say(APP, 'first');
  await openSignedIn(LOGS);
  await expect(logRows(page)).toHaveCount(1);
  link.blackhole();
  await page.clock.runFor(3000);
  await expect(logStatus(page)).toContainText('Behind');
  sandbox.logs.say(APP, 'second');
  link.restore();
  await page.clock.runFor(7000);
  await expect(logRows(page)).toHaveText([/first/, /second/]);
});

test('a flood on a slow link keeps its errors, and counts the rest', async ({
  page,
  sandbox,
  link,
  openSignedIn,
}) => {
  sandbox.logs.say(APP, 'first');
  await openSignedIn(LOGS);
  await expect(logRows(page)).toHaveCount(1);
  link.limit(400);
  const noise = (): string[] => Array.from({ length: 10_000 }, () => stamped(crypto.randomUUID()));
  sandbox.logs.emit(APP, [...noise(), stamped('KeyError (key not found)'), ...noise(), stamped('last')]);
  await expect(logRows(page).last()).toContainText('last');
  await expect(logStatus(page)).toHaveText('Live');
  await search(page, 'KeyError');
  await expect(logRows(page)).toHaveCount(1);
  await expect(page.getByTestId('log-gap').first()).toContainText(/\d lines skipped, errors kept/);
});
