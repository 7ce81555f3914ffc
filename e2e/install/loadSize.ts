import { statSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { isWebAppPath } from '../../contract/src/index.ts';
import { webRoot } from '../../scripts/lib/webBuild.ts';

/** The build's files that the page has fetched so far, itself included. */
export async function listLoadedFiles(page: Page): Promise<string[]> {
  await page.evaluate(() => document.fonts.ready.then(() => {}));
  const urls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  const paths = urls.map((url) => decodeURIComponent(new URL(url).pathname));
  const files = paths.filter((file) => !isWebAppPath(file) && path.extname(file) !== '');
  return ['index.html', ...new Set(files.map((file) => file.slice(1)))];
}

/** In kB, as the backend sends them. */
export function sizeOf(files: string[], encoding: 'gz' | 'br'): number {
  const sizes = files.map((name) => {
    const file = path.join(webRoot, name);
    return (statSync(`${file}.${encoding}`, { throwIfNoEntry: false }) ?? statSync(file)).size;
  });
  return Math.ceil(sizes.reduce((sum, size) => sum + size, 0) / 1000);
}
