import {
  answerSheet,
  appCard,
  button,
  expect,
  onBothIrbs,
  setInForeground,
  shownText,
  sizes,
  test,
} from './consolePage.ts';

const count = (text: string, part: string): number => text.split(part).length - 1;

onBothIrbs(
  'after a dropped link, Reattach shows missed output once and types nothing',
  async ({ terminal, link }) => {
    const { page, sandbox } = terminal;
    await terminal.start();
    await terminal.run('x = 41', '=> 41');
    // The job ends, and irb asks where the cursor is, while no terminal can answer.
    await terminal.send(
      'trap("USR1") { $go = true }; puts "pid #$$."; sleep 0.02 until $go; puts "missed".upcase',
    );
    await expect.poll(() => terminal.text()).toMatch(/pid \d+\./);
    link.refuse();
    await terminal.expectStatus('Closed');
    process.kill(Number(/pid (\d+)\./.exec(await terminal.text())![1]), 'SIGUSR1');

    const typed = terminal.typed();
    await terminal.send('x + 1');
    await expect(terminal.input).toHaveValue('x + 1');
    link.restore();
    await terminal.tap('Reattach');
    await terminal.expectPrompt('MISSED\n=> nil');
    expect(terminal.typed()).toBe(typed);
    await terminal.tap('Send');
    await terminal.expectPrompt('=> 42');
    expect(count(await terminal.text(), 'MISSED')).toBe(1);

    // A killed app replays everything, old cursor queries included, into a program that is reading a line.
    await terminal.send('print "name? ".upcase; gets');
    await terminal.expectText('NAME?');
    const input = terminal.dyno.input;
    await page.goto(`/app/${sandbox.apps.main}`);
    await expect(shownText(page, 'A console is running a command')).toBeVisible();
    await terminal.tap('Resume');
    await terminal.expectText('NAME?');
    expect(terminal.dyno.input).toBe(input);
    await terminal.run('Ada', '=> "Ada\\n"');
    expect(sandbox.oneOffs.list()).toHaveLength(1);
  },
);

test('a line that is sent into a dead link is shown, and can be taken back and sent once', async ({
  page,
  terminal,
  link,
}) => {
  await terminal.start();
  link.blackhole();
  await terminal.send('6 * 7');
  await expect(page.getByRole('alert')).toContainText(/Not confirmed.*6 \* 7/);
  link.restore();
  link.cut();
  await terminal.tap('Reattach');
  await expect(page.getByRole('alert')).toContainText('Never reached the dyno');
  await terminal.tap('Take back');
  await expect(terminal.input).toHaveValue('6 * 7');
  await terminal.tap('Send');
  await terminal.expectPrompt('=> 42');
  expect(terminal.typed()).toBe('6 * 7\r');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('on a link so slow that irb stops waiting for the cursor, the late answer spoils no line', async ({
  terminal,
  link,
}) => {
  await terminal.start();
  link.delay(400);
  await terminal.run('x = 41', '=> 41');
  await terminal.run('x + 1', '=> 42');
});

test.describe('with scripted dynos', () => {
  test.use({ stackOptions: { sandbox: { oneOffs: { program: 'echo' } }, tuning: { pingIntervalMs: 100 } } });

  test('a link that falls silent is marked closed, and 30 seconds later the console is still there', async ({
    page,
    terminal,
    link,
  }) => {
    await terminal.start();
    await page.clock.install();
    await page.reload();
    await terminal.expectPrompt();
    link.blackhole();
    await page.clock.runFor(10_000);
    await expect(button(page, 'Reattach')).toBeVisible({ timeout: 1000 });
    await page.clock.runFor(20_000);
    link.restore();
    await terminal.tap('Reattach');
    await terminal.expectStatus('Connected');
    await terminal.run('41+1', '=> 42');
  });

  test('coming back from the background, and a killed terminal, reattach unasked', async ({
    page,
    sandbox,
    terminal,
  }) => {
    await terminal.start();
    await terminal.run('1+1', '=> 2');
    await setInForeground(page, false);
    await terminal.expectStatus('Closed');
    sandbox.oneOffs.print(terminal.dyno.name, 'while away');
    await setInForeground(page, true);
    await terminal.expectText('while away');

    const before = await terminal.text();
    await page.frame({ url: /terminal\.html/ })!.goto(new URL('/terminal.html', page.url()).href);
    await expect.poll(() => terminal.text()).toBe(before);
    await terminal.run('2+2', '=> 4');
  });

  test('the boot shows its stage and time, outlasts the 15-second timeout, and can be cancelled', async ({
    page,
    sandbox,
    terminal,
  }) => {
    sandbox.setTimings({ oneOffBootMs: Infinity });
    await page.clock.install();
    await page.reload();
    const opened = page.waitForEvent('websocket');
    await terminal.request('irb');
    const socket = await opened;
    for (let step = 0; step < 5; step++) {
      await socket.waitForEvent('framereceived');
      await page.clock.runFor(4000);
    }
    await expect(shownText(page, 'Starting the dyno…')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/^0:[2-5]\d$/);
    await terminal.tap('Cancel');
    await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);

    // The cost notice was accepted, so a second start goes straight ahead, and once.
    await button(page, 'Start console').dblclick();
    await expect(shownText(page, 'Starting the dyno…')).toBeVisible();
    sandbox.finishTransitions();
    await terminal.expectPrompt();
    expect(sandbox.oneOffs.list()).toHaveLength(2);

    await page.clock.setSystemTime(Date.now() + 86_400_000 - 5 * 60_000);
    await expect(shownText(page, /^The time limit stops this dyno in [4-6]:\d\d$/)).toBeVisible();
  });

  test('every way of leaving asks first, and says when a command is running', async ({
    page,
    sandbox,
    terminal,
  }) => {
    await page.setViewportSize(sizes.tablet);
    await terminal.tap('Back');
    await terminal.tap('Console');
    await terminal.start();
    await page.evaluate(() => history.back());
    await terminal.answerEnd('Cancel');
    await expect(page).toHaveURL(/console$/);

    await terminal.send('sleep');
    await expect(shownText(page, /Running$/)).toBeVisible();
    await appCard(page, sandbox.apps.eco).click();
    await expect(page.getByRole('dialog')).toContainText('A command is still running');
    await terminal.answerEnd('Cancel');

    await page.getByRole('tab', { name: 'Settings' }).click();
    await terminal.answerEnd('Leave it running');
    await terminal.tap('Sign out');
    await expect(page.getByRole('dialog')).toContainText('A command is still running on storefront');
    expect(sandbox.oneOffs.running()).toHaveLength(1);
    await answerSheet(page, 'Sign out');
    await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);
  });

  test('a takeover is told, and is not fought over', async ({ page, stack, terminal }) => {
    await terminal.start();
    const tablet = await stack.signIn();
    const socket = await tablet.socket((await tablet.get('/apps/storefront/console')).body.attachUrl);
    await expect(shownText(page, 'opened on another device')).toBeVisible();
    await setInForeground(page, false);
    await setInForeground(page, true);
    await terminal.expectStatus('Closed');
    expect(socket.ofType('end')).toEqual([]);
    await terminal.tap('Reattach');
    await socket.frame('end');
    await terminal.run('1+1', '=> 2');
  });
});

test('each failure names its cause', async ({ page, sandbox, terminal }) => {
  await terminal.request('rails consoel');
  await terminal.expectStatus('Closed');
  await expect(terminal.screen).toContainText('Unrecognized command "consoel"');
  await terminal.tap('New console');
  await expect(button(page, /^rails consoel/)).toBeVisible();

  sandbox.oneOffs.configure({ rendezvousFault: 'reset' });
  await terminal.tap('Start console');
  await expect(page.getByRole('alert')).toContainText('must allow outgoing connections');

  sandbox.oneOffs.addRunning(sandbox.apps.eco, { command: 'rake db:backfill', ageSeconds: 600 });
  await page.goto(`/app/${sandbox.apps.eco}/console`);
  await terminal.request('irb');
  await expect(page.getByRole('alert')).toContainText(
    /Cannot run more than 1 Eco size dynos\.[^]*rake db:backfill \(10 min\)/,
  );
  await expect(button(page, /^rails consoel/)).toHaveCount(0);
});
