// Makes the README's pictures from the real app on the sandbox: npm run screenshots
import { chromium } from '@playwright/test';
import { webRoot } from '../scripts/lib/webBuild.ts';
import { startStack } from '../tests/support/stack.ts';
import { ConsolePage } from './console/consolePage.ts';
import { appCard, button, enterApiKey, sizes } from './support/actions.ts';

const { url, sandbox, close } = await startStack({ webRoot, sandbox: { liveTraffic: true } });
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
  // The page's own scale does not reach the terminal's frame, which would come out blurred.
  args: ['--force-device-scale-factor=2'],
});
const page = await browser.newPage({ viewport: sizes.phone, deviceScaleFactor: 2, locale: 'en-GB' });

async function capture(name: string, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(1200);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await page.goto(url);
await enterApiKey(page, sandbox.accounts.twoFactor.apiKey);
await capture('list', 'light');
await appCard(page, sandbox.apps.crashing).click();
await capture('detail', 'light');

await page.setViewportSize(sizes.tablet);
await appCard(page, sandbox.apps.timingOut).click();
await capture('tablet', 'light');
await appCard(page, sandbox.apps.main).click();
await page.setViewportSize(sizes.phone);
await button(page, 'Logs').click();
await capture('logs', 'dark');
await button(page, 'Back').click();

await button(page, 'Console').click();
const terminal = new ConsolePage(page, sandbox);
await terminal.start('rails console');
await terminal.run('totals = [1999, 4500, 250]', '=> [1999, 4500, 250]');
await terminal.run('totals.sum / 100.0', '=> 67.49');
await terminal.input.fill('totals.max');
await capture('console', 'dark');

await browser.close();
await close();
