import { appCard, button, expect, sizes, test } from './support/fixtures.ts';
import { keyboardModes, openKeyboard } from './support/keyboard.ts';

for (const mode of keyboardModes) {
  test(`the app ends at a keyboard that ${mode}, and keeps its layout`, async ({ page, openSignedIn }) => {
    await openSignedIn();
    const search = page.getByRole('searchbox');
    await search.fill('storefront');
    let keyboard = await openKeyboard(page, mode);
    await expect(page.getByRole('tablist')).toBeHidden();
    await keyboard.expectAbove(search, appCard(page, 'storefront'));
    await keyboard.close();
    await expect(page.getByRole('tablist')).toBeInViewport();

    await page.goto('/app/storefront/scale');
    const lowestField = page.getByRole('textbox', { name: /^Number of/ }).last();
    await lowestField.fill('2');
    keyboard = await openKeyboard(page, mode, 300);
    await keyboard.expectAbove(button(page, 'Back'), lowestField, button(page, 'Apply'));
    await keyboard.close();

    // On a phone on its side, Logs would hide the app list.
    await page.setViewportSize(sizes.tablet);
    await page.goto('/app/storefront/logs');
    await search.focus();
    keyboard = await openKeyboard(page, mode);
    await expect(page.getByRole('tablist', { name: 'Sections' })).toBeHidden();
    await keyboard.expectAbove(search);
  });
}
