import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { listOfflineFiles } from '../../scripts/lib/webFiles.ts';
import { turnOnOAuth } from '../../tests/support/oauth.ts';
import { signInThroughBrowser } from '../support/signInSteps.ts';
import { appCard, button, expect, listCachedPaths, shownText, test, waitUntilInstalled } from './deploys.ts';

test('the app opens with no network, on any of its paths', async ({ page, sandbox, link, openSignedIn }) => {
  const app = `/app/${sandbox.apps.main}`;
  await openSignedIn();
  await appCard(page, sandbox.apps.main).click();
  await expect(button(page, 'Restart')).toBeEnabled();
  await waitUntilInstalled(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('formation');
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  link.refuse();

  await page.goto('/');
  await expect(appCard(page, sandbox.apps.main)).toBeVisible();
  await page.goto(`${app}?from=pager`);
  await expect(shownText(page, /Last updated/)).toBeVisible();
  for (const screen of ['logs', 'console']) {
    await page.goto(`${app}/${screen}`);
    await expect(button(page, 'Back')).toBeVisible();
  }
  await page.goto('/settings');
  await expect(shownText(page, sandbox.accounts.twoFactor.email)).toBeVisible();
  await expect(page.goto('/health')).rejects.toThrow('net::ERR');
});

test('the API and the OAuth callback pass the service worker by', async ({
  page,
  stack,
  sandbox,
  servedFolder,
}) => {
  await turnOnOAuth(stack);
  await page.goto(stack.url);
  await waitUntilInstalled(page);
  const answers: [string, boolean][] = [];
  page.on('response', (answer) => answers.push([new URL(answer.url()).pathname, answer.fromServiceWorker()]));

  await signInThroughBrowser(page, sandbox.accounts.noTwoFactor);
  await expect(appCard(page, sandbox.apps.main)).toBeVisible();
  expect(answers).toEqual(
    expect.arrayContaining([
      ['/session/browser/callback', false],
      ['/sign-in', true],
      ['/apps', false],
    ]),
  );

  writeFileSync(path.join(servedFolder, `_expo/static/js/web/sentry-${'0'.repeat(32)}.js`), '');
  const cached = (await listCachedPaths(page)).sort();
  expect(cached).toEqual(listOfflineFiles(servedFolder).map((file) => `/${file}`));
  expect(cached.join()).not.toMatch(/sentry|terminal|^\/(apps|session|health)/);
});

test('the browser finds the app installable, with icons of the stated sizes', async ({ page }) => {
  await page.goto('/settings');
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, start_url, icons } = JSON.parse(data!);
  expect([display, start_url]).toEqual(['standalone', '/']);

  const apple = {
    src: await page.locator('link[rel=apple-touch-icon]').getAttribute('href'),
    sizes: '180x180',
  };
  for (const { src, sizes } of [...icons, apple]) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test("the page has the theme's colour before its script runs", async ({ page }) => {
  const readColours = () =>
    page.evaluate(() => {
      const metas = [...document.querySelectorAll<HTMLMetaElement>('meta[name=theme-color]')];
      const bar = metas.find(({ media }) => matchMedia(media).matches)!.content;
      return [getComputedStyle(document.documentElement).backgroundColor, bar];
    });
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'serviceWorker'));

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');
    await expect(page.locator('#root')).toBeEmpty();
    const before = await readColours();
    await page.unrouteAll();
    await page.reload();
    await button(page, 'Sign in').waitFor();
    expect(await readColours()).toEqual(before);
  }
});
