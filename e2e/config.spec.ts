import {
  answerSheet,
  button,
  expect,
  setInForeground,
  test,
  toast,
  whilePolling,
  writes,
} from './support/fixtures.ts';
import { keyboardModes, openKeyboard } from './support/keyboard.ts';

const field = (page, name) => page.getByRole('textbox', { name });

test('values are hidden until revealed, and hide again in the background', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  const secret = sandbox.app('storefront').config.SECRET_KEY_BASE;
  await openSignedIn('/app/storefront/config');
  await page.getByRole('searchbox', { name: 'Search config vars' }).fill(' key secret');
  await expect(button(page, /^Reveal/)).toHaveCount(1);
  expect(await page.content()).not.toContain(secret);

  await button(page, 'Reveal SECRET_KEY_BASE').click();
  await expect(page.getByText(secret)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(secret);
  await setInForeground(page, false);
  await expect(page.getByText(secret)).toHaveCount(0);

  await setInForeground(page, true);
  await button(page, 'SECRET_KEY_BASE').click();
  await expect(field(page, 'Value')).toHaveValue(secret);
  await setInForeground(page, false);
  await expect(field(page, 'Value')).toHaveValue('');
});

test('several edits make one release, and only they are sent', async ({ page, sandbox, openSignedIn }) => {
  await page.clock.install();
  await openSignedIn('/app/storefront/config');
  await button(page, 'RAILS_ENV').click();
  await expect(field(page, 'Value')).toHaveValue('production');
  await button(page, 'Done').click();

  await button(page, 'RAILS_MAX_THREADS').click();
  await expect(field(page, 'Value')).toHaveValue('5');
  await field(page, 'Value').fill(' 8\n');
  await expect(page.getByText('The value begins with a space and ends with a line break.')).toBeVisible();
  await button(page, 'Trim').click();
  await button(page, 'Done').click();

  await button(page, 'LANG').click();
  await button(page, 'Remove').click();
  sandbox.addReleases('storefront', 1, {
    description: 'Set LANG config vars',
    userEmail: 'colleague@example.com',
  });
  await whilePolling(
    page,
    page.waitForResponse(/\/apps\/[^/]+$/).then((answer) => answer.finished()),
  );

  await button(page, 'Add a config var').click();
  await field(page, 'Name').fill('two words');
  await button(page, 'Done').click();
  await expect(page.getByText('A name cannot hold a space')).toBeVisible();
  await field(page, 'Name').fill(' export FLAGS=a=');
  await field(page, 'Value').press('End');
  // A phone's keyboard curls each quote as it is typed.
  for (const character of '“b” ') await page.keyboard.insertText(character);
  await button(page, 'Done').click();

  await button(page, 'Back').click();
  await answerSheet(page, 'Keep editing');
  await button(page, 'Apply').click();
  await expect(page.getByRole('dialog', { name: 'Change 3 config vars of storefront?' })).toContainText(
    /Change RAILS_MAX_THREADS.*Remove LANG.*Add FLAGS.*FLAGS ends with a space.*colleague@example.com made v11: Set LANG/,
  );
  await answerSheet(page, 'Apply and restart');
  await expect(page.getByText('No changes')).toBeVisible();
  expect(writes(sandbox).map(({ body }) => body)).toEqual([
    { RAILS_MAX_THREADS: '8', LANG: null, FLAGS: 'a="b" ' },
  ]);
  expect(sandbox.app('storefront').releases).toHaveLength(12);
  await expect(button(page, 'LANG')).toHaveCount(0);
});

test('line breaks arrive intact, and edits outlast a wrong 404', async ({ page, sandbox, openSignedIn }) => {
  const key = '-----BEGIN KEY-----\nQUJD\n-----END KEY-----';
  sandbox.addReleases('storefront', 1, { sets: { BANNER: 'one\r\ntwo' } });
  await page.clock.install();
  await openSignedIn('/app/storefront/config');
  await button(page, 'BANNER').click();
  await expect(field(page, 'Value')).toHaveValue('one\ntwo');
  await field(page, 'Value').fill('one\ntwo!');
  await button(page, 'Done').click();
  for (const enter of [() => page.keyboard.insertText(`PEM=${key}`), () => page.keyboard.type('POOL=25')]) {
    await button(page, 'Add a config var').click();
    await expect(field(page, 'Name')).toBeFocused();
    await enter();
    await button(page, 'Done').click();
  }

  sandbox.faults.add({
    path: '/apps/storefront',
    kind: 'error',
    status: 404,
    times: Infinity,
    body: { id: 'not_found', message: 'Gone.' },
  });
  await whilePolling(page, expect(button(page, 'Apply')).toBeHidden());
  sandbox.faults.clear();
  await whilePolling(page, button(page, 'Apply').click());
  await answerSheet(page, 'Apply and restart');
  await expect.poll(() => writes(sandbox)[0]?.body).toEqual({ BANNER: 'one\r\ntwo!', PEM: key, POOL: '25' });
});

test('an old release of the same var is not taken for a write whose answer was lost', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  await page.clock.install();
  sandbox.faults.add({ path: '/apps/*/releases', kind: 'html', times: Infinity });
  sandbox.faults.add({ method: 'PATCH', kind: 'html' });
  await openSignedIn('/app/storefront');
  await expect(button(page, /^Releases, Could not be read/)).toBeVisible();
  await button(page, 'Config vars').click();
  await button(page, 'RAILS_MAX_THREADS').click();
  await button(page, 'Remove').click();
  await button(page, 'Apply').click();
  await answerSheet(page, 'Apply and restart');
  await expect(page.getByText('Outcome unknown on storefront')).toBeVisible();

  sandbox.faults.clear();
  await whilePolling(page, expect(toast(page)).toContainText('shows no sign of your request'));
  await expect(page.getByText('1 change, not applied yet')).toBeVisible();
});

test('an edit whose answer is lost is found in the releases, and its failed release is told', async ({
  page,
  sandbox,
  openSignedIn,
}) => {
  sandbox.setTimings({ releasePhaseMs: Infinity });
  sandbox.updateApp('orders-api', { releasePhase: 'fails' });
  sandbox.faults.add({ method: 'PATCH', kind: 'reset', afterApplying: true });
  await openSignedIn('/app/orders-api/config');
  await button(page, 'LANG').click();
  await button(page, 'Remove').click();
  await button(page, 'Apply').click();
  await answerSheet(page, 'Apply and restart');
  await expect(toast(page)).toContainText('orders-api: v65 is pending, to change LANG');
  await expect(page.getByText('No changes')).toBeVisible();

  sandbox.finishTransitions();
  await expect(toast(page)).toContainText('v65 of orders-api failed. v64 is running.');
});

test('the list and the editor stay usable above a keyboard', async ({ page, openSignedIn }) => {
  await openSignedIn('/app/storefront/config');
  const search = page.getByRole('searchbox', { name: 'Search config vars' });
  for (const mode of keyboardModes) {
    await search.fill('lang');
    let keyboard = await openKeyboard(page, mode);
    await keyboard.expectAbove(search, button(page, 'LANG'));
    await keyboard.close();

    await button(page, 'Add a config var').click();
    await field(page, 'Value').focus();
    keyboard = await openKeyboard(page, mode);
    await keyboard.expectAbove(field(page, 'Name'), field(page, 'Value'), button(page, 'Done'));
    await keyboard.close();
    await button(page, 'Back').click();
  }
});
