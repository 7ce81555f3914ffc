import { readFileSync } from 'node:fs';
import path from 'node:path';
import { webRoot } from '../../scripts/lib/webBuild.ts';
import { listOfflineFiles } from '../../scripts/lib/webFiles.ts';
import { button, expect, test, toast } from '../support/fixtures.ts';
import { listLoadedFiles, sizeOf } from './loadSize.ts';

const BUDGET_KB = 700;

test('the first load is within its budget, and so is all that is kept for offline use', async ({ page }) => {
  const script = page.waitForResponse(/index-\w+\.js/);
  await page.goto('/');
  await button(page, 'Sign in').waitFor();
  const loaded = await listLoadedFiles(page);

  expect(await (await script).headerValue('content-encoding')).toBe('br');
  expect(loaded.filter((file) => file.endsWith('.ttf'))).toHaveLength(2);
  expect(loaded.join()).not.toMatch(/sentry|terminal|Console|Logs|Sheet/);
  expect(sizeOf(loaded, 'gz')).toBeLessThanOrEqual(BUDGET_KB);
  const scripts = loaded
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(path.join(webRoot, file)));
  expect(scripts.join().includes('[Reanimated]'), 'Reanimated belongs in the lazy chunk of the sheet').toBe(
    false,
  );

  // Service workers need a secure context, where browsers also accept brotli.
  const everything = new Set([...loaded, ...listOfflineFiles(webRoot), 'sw.js']);
  expect(sizeOf([...everything], 'br')).toBeLessThanOrEqual(BUDGET_KB);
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
