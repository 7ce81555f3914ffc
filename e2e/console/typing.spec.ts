import { existsSync } from 'node:fs';
import { answerSheet, button, expect, onBothIrbs, test } from './consolePage.ts';

onBothIrbs(
  'Tab completes, the arrows recall and edit, and Ctrl-C interrupts',
  async ({ terminal, isOld }) => {
    await terminal.start();
    await terminal.run('customer_count = 40', '=> 40');

    await terminal.input.fill('customer_co');
    await terminal.tap('Tab');
    await expect(terminal.input).toHaveValue('');
    await terminal.expectText(`${isOld ? '002:0' : '002'}> customer_count`);
    await terminal.run(' + 1', '=> 41');

    await terminal.tap('Up', 'Up', 'Down', 'Backspace');
    await terminal.run('2', '=> 42');

    await terminal.input.fill('13');
    await terminal.tap('Left');
    await terminal.run('2', '=> 123');

    await terminal.send('puts :asleep.upcase; sleep');
    await terminal.expectText('ASLEEP');
    await terminal.input.fill('never sent');
    await terminal.tap('Ctrl-C');
    await expect(terminal.input).toHaveValue('');
    await terminal.expectPrompt();
    expect(terminal.typed()).not.toContain('never');

    await terminal.tap('Ctrl-D');
    await terminal.expectStatus('Closed');
    await expect(button(terminal.page, 'New console')).toBeVisible();
  },
);

test('what is typed arrives once and as shown, from glass or from a hardware keyboard', async ({
  page,
  terminal,
}) => {
  await terminal.start();
  await terminal.input.focus();
  await expect(terminal.input).toHaveAttribute('autocapitalize', 'none');
  await expect(terminal.input).toHaveAttribute('autocorrect', 'off');

  // As iOS types it: curled quotes, and a second hyphen that replaces the first with a dash.
  for (const character of 'puts “a-') await page.keyboard.insertText(character);
  await page.keyboard.press('Shift+ArrowLeft');
  for (const character of '—b”') await page.keyboard.insertText(character);
  await expect(terminal.input).toHaveValue('puts "a--b"');
  await terminal.tap('Send');
  await terminal.expectPrompt('a--b\n=> nil');

  await terminal.paste('"“é—日本語🎉”".size');
  await page.keyboard.press('Enter');
  await terminal.expectPrompt('=> 8');

  // Symbols go in at the caret, and leave the keyboard open.
  await page.keyboard.type('7');
  await page.keyboard.press('ArrowLeft');
  await terminal.tap('[', '(', 'Backspace');
  await page.keyboard.press('End');
  await terminal.tap(']');
  await expect(terminal.input).toBeFocused();
  await page.keyboard.press('Enter');
  await terminal.expectPrompt('=> [7]');

  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(', 8].su');
  await page.keyboard.press('Control+c');
  await expect.poll(() => terminal.typed()).toBe('puts "a--b"\r"“é—日本語🎉”".size\r[7]\r\x1b[A\x7f\x03');

  const stored = await page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  expect(stored).toContain('irb');
  expect(stored).not.toContain('a--b');
});

test('a prompt that reads a line, and one that reads single keys, can be answered', async ({ terminal }) => {
  await terminal.start();
  await terminal.send('print "sure? ".upcase; gets');
  await terminal.expectText('SURE?');
  await terminal.run('y', '=> "y\\n"');

  await terminal.send('STDIN.raw { print "more".upcase; STDIN.read(2) }');
  await terminal.expectText('MORE');
  await terminal.input.fill('q');
  await terminal.tap('Send with no Return', 'Esc');
  await terminal.expectPrompt('=> "q\\e"');
});

test('a real pager is paged, searched and left from the key row and the input line', async ({ terminal }) => {
  test.skip(!existsSync('/usr/bin/less'), 'The sandbox’s dynos have no less');
  const topRow = terminal.screen.locator('> div').first();
  const expectTop = (row: number) => expect(topRow).toHaveText(new RegExp(`^row\\s${row}\\s*$`));
  await terminal.start();
  await terminal.send('system "seq -f \'row %g\' 500 | less"');
  await expectTop(1);

  await terminal.tap('Down', 'Down', 'Up');
  await expectTop(2);
  await terminal.input.fill(' ');
  await terminal.tap('Send with no Return');
  await expectTop(1 + Number(terminal.dyno.env.LINES));
  await terminal.tap('/');
  await terminal.input.pressSequentially('row 321');
  await terminal.tap('Send');
  await expectTop(321);
  await expect(terminal.screen.getByText(':', { exact: true })).toBeInViewport();

  await terminal.input.fill('q');
  await terminal.tap('Send with no Return');
  await terminal.expectPrompt('=> true');
  await terminal.run('1+1', '=> 2');
});

onBothIrbs(
  'a long paste is previewed, and what the preview shows is sent once',
  async ({ terminal, isOld }) => {
    const { page } = terminal;
    await terminal.start();
    const steps = Array.from({ length: 27 }, (_, index) => `\ttotal += ${index + 1}`);
    const method = ['def total_of(total = "a\tb".size)', ...steps, '\ttotal', 'end'].join('\n');

    await terminal.paste(`${method}\n`);
    await terminal.tap('Run');
    await terminal.expectPrompt('=> :total_of');
    const shown = isOld ? method.replaceAll('\t', '  ') : method;
    const lines = shown.replaceAll('\n', '\r');
    expect(terminal.typed()).toBe(isOld ? `${lines}\r` : `\x1b[200~${lines}\x1b[201~\r`);
    await terminal.run('total_of', `=> ${378 + (isOld ? 4 : 3)}`);

    // Each Return on the bottom row pushes a row into the scrollback, and none may be lost or overwritten.
    await terminal.run('puts [*101..170]', '170\n=> nil');
    await terminal.run('6 * 7', '=> 42');
    const numbers = Array.from({ length: 70 }, (_, index) => 101 + index).join('\n');
    expect(await terminal.text()).toMatch(new RegExp(`${numbers}\n=> nil\nirb\\S+ 6 \\* 7\n=> 42\n`));

    await terminal.paste(method);
    await expect(terminal.script).toHaveValue(shown);
    await expect(page.getByRole('heading', { name: 'Run 30 lines on storefront?' })).toBeVisible();
    await terminal.tap('Cancel');
    await expect(terminal.input).toHaveValue('');

    const ids = Array.from({ length: 850 }, (_, index) => 1000 + index);
    await terminal.paste(`[${ids.join(', ')}].sum`);
    await terminal.tap('Send');
    await terminal.expectPrompt(`=> ${ids.reduce((sum, id) => sum + id)}`);
    expect(terminal.typed().match(/def total_of/g)).toHaveLength(1);
  },
);

test('a paste is edited and saved, opens in the preview later, and is never joined to a recalled line', async ({
  page,
  terminal,
}) => {
  await terminal.start();
  await terminal.paste('total = 4\ntotal + ');
  await terminal.script.press('Control+End');
  for (const character of '“ab”.size') await page.keyboard.insertText(character);
  await terminal.tap('Back');
  await answerSheet(page, 'Cancel');
  await terminal.tap('Save script');
  await page.getByRole('textbox', { name: 'Name' }).fill('Month end');
  await answerSheet(page, 'Save');
  await terminal.tap('Run');
  await terminal.expectPrompt('=> 6');

  // After the reload, only the backend knows that Up has put text on the line.
  await terminal.tap('Up');
  await expect.poll(() => terminal.typed()).toContain('\x1b[A');
  await page.reload();
  await terminal.tap('Console options', 'Month end 2 lines');
  await expect(terminal.script).toHaveValue('total = 4\ntotal + "ab".size');
  await terminal.script.fill('total = 40\ntotal + 2');
  await terminal.tap('Clear the line', 'Run');
  await terminal.expectPrompt('=> 42');
});
