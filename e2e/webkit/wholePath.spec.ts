import { expect, test } from './webKitPage.ts';

const LOG = '[role=log]';
const SHEET = '[role=dialog]';

const requestLines = (from: number, count: number): string[] =>
  Array.from(
    { length: count },
    (_, index) =>
      `${new Date().toISOString()} app[web.1]: Completed 200 OK in 12ms (Views: 8.1ms | ActiveRecord: 2.4ms) #${from + index}`,
  );

function readRowsOnScreen(list) {
  const frame = list.getBoundingClientRect();
  return [...list.querySelectorAll('[data-testid=log-line]')]
    .map((row) => ({ text: row.textContent, top: row.getBoundingClientRect().top }))
    .filter(({ top }) => top > frame.top && top < frame.bottom);
}

test('the whole path in WebKit, the engine of Safari', async ({ webKit, sandbox, link }) => {
  test.setTimeout(180_000);
  const { driver } = webKit;
  const app = sandbox.apps.main;
  const account = sandbox.accounts.twoFactor;

  await test.step('sign in with a password and a code, and stay signed in after a reload', async () => {
    await driver.get(link.url);
    await (await webKit.find('[role=tab]', /^Password$/)).click();
    await webKit.type(/^Email$/, account.email);
    await webKit.type(/^Password$/, account.password);
    await webKit.press(/^Sign in$/);
    await webKit.type(/^Code$/, account.currentCode());
    await webKit.find('[role=button]', new RegExp(`^${app},`));
    await driver.navigate().refresh();
    await webKit.press(new RegExp(`^${app},`));
  });

  await test.step('logs arrive compressed', async () => {
    await webKit.press(/^Logs$/);
    await webKit.find('[data-testid=log-line]');
    const lines = requestLines(1, 2000);
    const bytesBefore = link.bytesReceived();
    sandbox.logs.emit(app, lines);
    await webKit.expectText(LOG, /#2000/);
    expect(link.bytesReceived() - bytesBefore).toBeLessThan(lines.join().length / 4);
  });

  await test.step('logs hold still once they are scrolled up', async () => {
    const list = await webKit.find(LOG);
    await webKit.scroll(list, -600);
    await webKit.expectText('[data-testid=log-status]', /Paused/);
    let rows;
    const hasRested = async () =>
      rows === (rows = JSON.stringify(await driver.executeScript(readRowsOnScreen, list)));
    await expect.poll(hasRested, { intervals: [300] }).toBe(true);
    expect(JSON.parse(rows).length).toBeGreaterThan(3);

    sandbox.logs.emit(app, requestLines(2001, 500));
    await webKit.expectText('[data-testid=log-status]', /500 new/);
    expect(await driver.executeScript(readRowsOnScreen, list)).toEqual(JSON.parse(rows));
    await webKit.press(/^Back$/);
  });

  await test.step('a restart waits for its confirmation', async () => {
    const countRestarts = () => sandbox.journal.count({ method: 'DELETE' });
    await webKit.press(/^Restart$/);
    await webKit.expectText(SHEET, new RegExp(app));
    expect(countRestarts()).toBe(0);
    await webKit.press(/^(Confirm|Restart)/, SHEET);
    await expect.poll(countRestarts).toBe(1);
  });

  await test.step('a console runs Ruby', async () => {
    await webKit.press(/^Console$/);
    await webKit.type(/^Command$/, 'irb');
    await webKit.press(/^Start console$/);
    await webKit.press(/^Start$/, SHEET);
    await webKit.expectInTerminal(/irb\(main\).*>\s*$/);
    await webKit.type(/^Console input$/, '6*7');
    await webKit.pressEnter();
    await webKit.expectInTerminal(/=> 42/);
  });
});
