import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, expect } from './support/fixtures.ts';

const test = base.extend({
  /** Plays Sentry. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async collector({}, use) {
    const reports = [];
    const server = createServer(async (request, response) => {
      reports.push(`${JSON.stringify(request.headers)}\n${await text(request)}`);
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use({ reports, dsn: `http://key@127.0.0.1:${server.address().port}/1` });
    server.close().closeAllConnections();
  },
  stackOptions: ({ collector }, use) => use({ env: { SENTRY_DSN: collector.dsn } }),
});

/** What the browser does with an uncaught error, without failing the test for it. */
const crash = (page, name, message) =>
  page.evaluate(
    ([name, message]) => {
      console.log(message);
      const error = Object.assign(new Error(message), { name });
      error.stack = `${name}: ${message}\n    at drawRow (${document.querySelector('script[src*="/index-"]').src}:7:42)`;
      window.onerror?.(message, location.href, 1, 1, error);
    },
    [name, message],
  );

/** Leaves time for a reporter to load, if one were going to. */
async function reloadAndSettle(page) {
  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await page.waitForTimeout(1500);
}

const sentryStarted = (page) => page.waitForFunction(() => window.onerror !== null);

test('a crash is reported with its place in the code and no text of the user', async ({
  page,
  sandbox,
  collector,
  openSignedIn,
}) => {
  const issued = page.waitForResponse((response) => response.url().endsWith('/session'));
  await openSignedIn('/app/storefront');
  const { token } = await (await issued).json();
  await sentryStarted(page);

  const logLine =
    'card=4242 failed\n    at chargeCard (/app/billing.js:18:3)\napp/models/order.rb:57:in `charge!';
  await crash(page, 'TypeError', `${token} ${sandbox.accounts.twoFactor.apiKey} User.destroy_all ${logLine}`);

  await expect.poll(() => collector.reports).toHaveLength(1);
  expect(collector.reports[0]).toMatch(/"type":"TypeError".*"function":"drawRow","lineno":7/);
  for (const secret of [
    token,
    sandbox.accounts.twoFactor.apiKey,
    'destroy_all',
    'card=4242',
    'chargeCard',
    'order.rb',
    'storefront',
    'oncall',
  ]) {
    expect(collector.reports[0]).not.toContain(secret);
  }
});

test('opting out stops reports at once, and the reporter is then not even loaded', async ({
  page,
  collector,
  openSignedIn,
}) => {
  const optOut = page.getByRole('switch', { name: 'Opt out of analytics' });
  await openSignedIn('/settings');
  await sentryStarted(page);
  await optOut.click();
  await crash(page, 'RangeError', 'after opting out');

  await reloadAndSettle(page);
  await expect(optOut).toBeChecked();
  expect(await page.evaluate(() => window.onerror)).toBeNull();

  await optOut.click();
  await sentryStarted(page);
  await crash(page, 'SyntaxError', 'after opting in');
  await expect.poll(() => collector.reports).toEqual([expect.stringContaining('SyntaxError')]);
});

base('with no DSN the reporter is never loaded', async ({ page, openSignedIn }) => {
  await openSignedIn();
  await reloadAndSettle(page);
  await expect(page.getByRole('searchbox')).toBeVisible();
  expect(await page.evaluate(() => window.onerror)).toBeNull();
});
