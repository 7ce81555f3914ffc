import { webRoot } from '../../scripts/lib/webBuild.ts';
import { listOfflineFiles } from '../../scripts/lib/webFiles.ts';
import { appCard, button, expect, test, toast } from '../support/fixtures.ts';
import { listLoadedFiles, sizeOf } from './loadSize.ts';

const FIRST_SCREEN_GZIP_KB = 420;
const OFFLINE_BROTLI_KB = 800;

test('the first load is within its budget, and so is all that is kept for offline use', async ({ page }) => {
  const script = page.waitForResponse(/index-\w+\.js/);
  await page.goto('/');
  await button(page, 'Sign in').waitFor();
  await expect.poll(() => listLoadedFiles(page)).toContainEqual(expect.stringMatching(/Feather.*\.ttf$/));
  const loaded = await listLoadedFiles(page);

  expect(await (await script).headerValue('content-encoding')).toBe('br');
  expect(sizeOf(loaded, 'gz')).toBeLessThanOrEqual(FIRST_SCREEN_GZIP_KB);

  // A part that the first screen imports has no script of its own, so each of these must exist.
  const leftForLater = listOfflineFiles(webRoot).filter((file) => !loaded.includes(file));
  for (const part of [
    'SignedInApp',
    'AppDetailScreen',
    'LogsScreen',
    'ConsoleScreen',
    'ScaleScreen',
    'SheetLayer',
  ])
    expect(leftForLater).toContainEqual(expect.stringContaining(`/${part}-`));

  // Service workers need a secure context, where browsers also accept brotli.
  expect(sizeOf([...loaded, ...leftForLater, 'sw.js'], 'br')).toBeLessThanOrEqual(OFFLINE_BROTLI_KB);
});

test('a screen whose script cannot load says so, and opens on the next try', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await page.route('**/AppDetailScreen-*.js', (route) => route.abort());
  await openSignedIn();
  await appCard(page, sandbox.apps.main).click();
  await expect(page.getByText("This screen couldn't be shown")).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Back').click();
  await appCard(page, sandbox.apps.main).click();
  await expect(button(page, 'Logs')).toBeVisible();
});

test('a sheet whose chunk cannot load says so, does nothing, and opens on the next try', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await page.route('**/SheetLayer-*.js', (route) => route.abort());
  await openSignedIn(`/app/${sandbox.apps.main}`);
  await button(page, 'Restart').click();
  await expect(toast(page)).toContainText('did not load');

  await page.unrouteAll();
  await button(page, 'Restart').click();
  await expect(page.getByRole('dialog')).toContainText(sandbox.apps.main);
  expect(sandbox.journal.count({ method: 'DELETE' })).toBe(0);
});
