import { appCard, button, ConsolePage, expect, test } from './consolePage.ts';

test('acceptance 9: irb answers 1+1 with 2, and leaving asks to end the session', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  const terminal = new ConsolePage(page, sandbox);
  await openSignedIn();
  await appCard(page, sandbox.apps.main).click();
  await button(page, 'Console').click();
  await expect(page.getByRole('textbox', { name: 'Command' })).toHaveValue('rails console');

  await terminal.start('irb');
  await terminal.expectStatus('Connected');
  await terminal.input.pressSequentially('1+1');
  await terminal.tap('Send');
  await expect(terminal.screen).toContainText('=> 2');
  await expect(terminal.input).toBeFocused();

  await button(page, 'Back').click();
  await terminal.answerEnd('Cancel');
  await terminal.run('2+2', '=> 4');

  await button(page, 'Back').click();
  await terminal.answerEnd('End session');
  await expect(button(page, 'Restart')).toBeVisible();
  await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);
  await expect(button(page, 'Resume')).toHaveCount(0);
});
