import { ConsolePage } from './console/consolePage.ts';
import { logList, logRows } from './logsPage.ts';
import { appCard, button, expect, test } from './support/fixtures.ts';
import { enterPassword, field } from './support/signInSteps.ts';

test('the whole path: password, code, an app, live logs, and 2 from irb', async ({ page, sandbox }) => {
  const account = sandbox.accounts.twoFactor;
  await page.goto('/');
  await enterPassword(page, account);
  await field(page, 'Code').fill(account.currentCode());
  await appCard(page, sandbox.apps.main).click();

  await button(page, 'Logs').click();
  await expect(logRows(page).last()).toBeVisible();
  sandbox.logs.say(sandbox.apps.main, 'A line written just now');
  await expect(logList(page)).toContainText('A line written just now');
  await button(page, 'Back').click();

  await button(page, 'Console').click();
  const terminal = new ConsolePage(page, sandbox);
  await terminal.start('irb');
  await terminal.run('1+1', '=> 2');
});
