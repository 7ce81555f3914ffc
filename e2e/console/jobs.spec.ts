import { answerSheet, button, expect, shownText, test } from './consolePage.ts';

test.use({ stackOptions: { tuning: { consoleRetryMs: 20 } } });

test('a silent job is left running, and its output and exit status wait on App Detail until dismissed', async ({
  page,
  sandbox,
  stack,
  terminal,
}) => {
  await terminal.request(`rails runner 'gets; 1.upto(8) { puts "line #{_1}" }; abort "no such order"'`);
  await expect(shownText(page, 'has printed nothing yet')).toBeVisible();
  await terminal.tap('Back');
  await terminal.answerEnd('Leave it running');
  await expect(shownText(page, 'A console is running a command')).toBeVisible();

  const tablet = await stack.signIn();
  const socket = await tablet.socket((await tablet.get('/apps/storefront/console')).body.attachUrl);
  socket.send({ type: 'input', data: '\r' });
  await socket.frame('end');
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'A console ended just now' })).toContainText(
    'failed with exit status 1',
  );
  await terminal.tap('View');
  await terminal.expectText('line 8\nno such order');
  await expect(page.getByRole('alert')).toContainText(/ended at \d\d:\d\d.*exit status 1/i);

  await terminal.tap('New console', 'View');
  await terminal.expectText('line 1\n');
  await terminal.tap('Dismiss');
  await expect.poll(async () => (await tablet.get('/apps/storefront/console/all')).body).toEqual([]);
  await expect(button(page, 'View')).toHaveCount(0);
  expect(sandbox.oneOffs.list()).toHaveLength(1);
});

test('a link that is cut just after Start leaves the outcome open, and the command runs once', async ({
  page,
  sandbox,
  terminal,
  link,
}) => {
  await page.route('**/apps/*/console', async (route) => {
    await route.fetch();
    link.refuse();
    await route.abort();
  });
  await terminal.request('irb');
  await expect(shownText(page, 'The command may have started')).toBeVisible();
  await expect(button(page, /^Start console/)).toBeDisabled();
  link.restore();
  await terminal.expectPrompt();
  expect(sandbox.oneOffs.list()).toHaveLength(1);
});

test('a stop that Heroku refuses is told, and can be tried again', async ({
  page,
  sandbox,
  stack,
  terminal,
}) => {
  await terminal.start('trap "" HUP; printf "irb(main):001> "; while :; do sleep 0.1; done');
  sandbox.faults.add({
    method: 'POST',
    path: '/apps/*/dynos/*/actions/stop',
    kind: 'error',
    status: 403,
    body: { id: 'forbidden', message: 'No.' },
    times: Infinity,
  });
  await terminal.tap('Back');
  await terminal.answerEnd('End session');
  await expect(shownText(page, 'Its dyno may still be running')).toBeVisible();
  await terminal.tap('View');
  await expect(shownText(page, `${terminal.dyno.name} may still be running`)).toBeVisible();
  const tablet = await stack.signIn();
  await expect
    .poll(async () => (await tablet.get('/apps/storefront/console/all')).body[0].ending.final)
    .toBe(true);
  sandbox.faults.clear();
  await terminal.tap('Stop it');
  await expect(button(page, 'Stop it')).toHaveCount(0);
  await expect.poll(() => sandbox.oneOffs.running()).toEqual([]);
});

test('a backend restart is named as the cause, and the output on screen stays', async ({
  page,
  stack,
  terminal,
}) => {
  await terminal.start();
  await terminal.run('6 * 7', '=> 42');
  await stack.restartBackend();
  await expect(page.getByRole('alert')).toContainText('The backend was shut down');
  await terminal.expectText('=> 42');
});

test('a console over SSH asks before it adds a key, and leaves none', async ({ page, sandbox, terminal }) => {
  await page.goto(`/app/${sandbox.apps.sshConsole}/console`);
  await terminal.tap('Start console', 'Start');
  await expect(page.getByRole('dialog', { name: 'Add a temporary SSH key?' })).toBeVisible();
  await answerSheet(page, 'Cancel');
  expect(sandbox.oneOffs.list()).toEqual([]);

  await terminal.tap('Start console', 'Allow');
  await terminal.expectPrompt();
  await expect.poll(() => sandbox.oneOffs.keys.of(sandbox.accounts.twoFactor.email)).toEqual([]);
  await terminal.send('Kernel.exit! 3');
  await expect(page.getByRole('alert')).toContainText('failed with exit status 3');
});

test('a detached run has the chosen size, and opens its log through to the exit status', async ({
  page,
  terminal,
}) => {
  await page.getByRole('combobox', { name: 'Dyno size' }).selectOption('Performance-M');
  await terminal.request(`rails runner 'puts "closed".upcase; exit 3'`, 'Run detached');
  await expect(page).toHaveURL(/logs$/);
  await expect(shownText(page, 'CLOSED').first()).toBeVisible();
  await expect(shownText(page, 'Process exited with status 3').first()).toBeVisible();
  expect(terminal.dyno).toMatchObject({ attached: false, size: 'Performance-M' });
});
