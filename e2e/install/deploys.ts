import { createHash } from 'node:crypto';
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { webRoot } from '../../scripts/lib/webBuild.ts';
import { writeServiceWorker } from '../../scripts/lib/webFiles.ts';
import { scratchFolder } from '../../tests/support/scratch.ts';
import { test as base, expect } from '../support/fixtures.ts';

export * from '../support/actions.ts';
export { expect };

/** Turns the build into a later one: its page is marked, every script has a new name, and the old ones are gone. */
function deployInto(folder: string): void {
  const rename = (text: string): string =>
    text.replace(/(?<=-)[0-9a-f]{32}(?=\.js)/g, (hash) => createHash('md5').update(hash).digest('hex'));
  for (const name of globSync(['index.html', '_expo/**/*.js'], { cwd: folder })) {
    const text = readFileSync(path.join(folder, name), 'utf8');
    rmSync(path.join(folder, name));
    const marked = name === 'index.html' ? text.replace('<html', '<html data-build="next"') : text;
    writeFileSync(path.join(folder, rename(name)), rename(marked));
  }
  writeServiceWorker(folder);
}

export const test = base.extend<{ servedFolder: string; deploy: () => void }>({
  // The headless shell cannot install a web app, so it would find no fault with one.
  launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async servedFolder({}, use) {
    const folder = scratchFolder();
    cpSync(webRoot, folder.path, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await use(folder.path);
    folder.remove();
  },
  stackOptions: ({ servedFolder }, use) => use({ webRoot: servedFolder }),
  deploy: ({ servedFolder }, use) => use(() => deployInto(servedFolder)),
});

export async function waitUntilInstalled(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

export const hasUpdateWaiting = (page: Page): Promise<boolean> =>
  page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

export const nextBuild = (page: Page) => page.locator('html[data-build=next]');

export const listCachedPaths = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
