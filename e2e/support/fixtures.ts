import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type { Sandbox } from '../../sandbox/src/index.ts';
import { webRoot } from '../../scripts/lib/webBuild.ts';
import { startProxy, type LinkProxy } from '../../tests/support/proxy.ts';
import { startStack, type Stack, type StackOptions } from '../../tests/support/stack.ts';
import { enterApiKey } from './actions.ts';

export * from './actions.ts';
export { expect };

interface Fixtures {
  /** Set with `test.use`. */
  stackOptions: StackOptions;
  /** Each test has a sandbox and a backend of its own. */
  stack: Stack;
  sandbox: Sandbox;
  /** The phone's link to the backend. The page always goes through it. */
  link: LinkProxy;
  /** Opens a path and signs in by API key, as the account with two-factor unless told. */
  openSignedIn: (path?: string, account?: { apiKey: string }) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  stackOptions: [{}, { option: true }],

  async stack({ stackOptions }, use) {
    const stack = await startStack({ webRoot, ...stackOptions });
    await use(stack);
    await stack.close();
  },

  sandbox: ({ stack }, use) => use(stack.sandbox),

  async link({ stack }, use) {
    const link = await startProxy(stack.url);
    await use(link);
    await link.close();
  },

  baseURL: ({ link }, use) => use(link.url),

  async page({ page }, use) {
    // The headless shell does not report going offline through this API. Without it, the app listens as in Safari.
    await page.addInitScript('delete Navigator.prototype.connection');
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on(
      'console',
      (message) => message.text().includes('Content Security Policy') && faults.push(message.text()),
    );
    await use(page);
    expect(faults, 'uncaught errors and policy violations').toEqual([]);
  },

  openSignedIn: ({ page, sandbox }, use) =>
    use(async (path = '/', { apiKey } = sandbox.accounts.twoFactor) => {
      await page.goto(path);
      await enterApiKey(page, apiKey);
    }),
});

/** Checks what is on screen with axe, in both themes. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`)),
    ).toEqual([]);
  }
}
