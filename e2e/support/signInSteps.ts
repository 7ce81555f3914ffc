import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Account } from '../../sandbox/src/index.ts';
import { button } from './actions.ts';

export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });

export async function enterPassword(
  page: Page,
  { email, password }: Pick<Account, 'email' | 'password'>,
): Promise<void> {
  await page.getByRole('tab', { name: 'Password' }).click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** From the sign-in card, through the sandbox's login page and back. */
export async function signInThroughBrowser(page: Page, account: Account): Promise<void> {
  await button(page, 'Continue in browser').click();
  await page.getByLabel('Email address').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await button(page, 'Log In').click();
  if (!account.twoFactor) return;
  await page.getByLabel('Verification code').fill(account.currentCode());
  await button(page, 'Verify').click();
}

export async function signOut(page: Page): Promise<void> {
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('tab', { name: 'API key' }).waitFor();
}

/** Gives the page Chromium's virtual authenticator, which passes every check until told otherwise. */
export async function addAuthenticator(page: Page): Promise<{ cdp: CDPSession; authenticatorId: string }> {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  return { cdp, authenticatorId };
}

/** What the secure store holds, decrypted as only the page's own scripts can, and as it lies on disk. */
export function readSecrets(
  page: Page,
): Promise<Record<string, { text: string; raw: string; extractable: boolean }>> {
  return page.evaluate(async () => {
    const done = <T>(request: IDBRequest<T>): Promise<T> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await done(indexedDB.open('heroku-management')))
      .transaction('secrets')
      .objectStore('secrets');
    const [names, sealed] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
    const entries = sealed.map(async ({ key, iv, ciphertext }, index) => [
      names[index],
      {
        text: new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext)),
        raw: new TextDecoder().decode(ciphertext) + JSON.stringify(sealed[index]),
        extractable: key.extractable,
      },
    ]);
    return Object.fromEntries(await Promise.all(entries));
  });
}

export const readWebStorage = (page: Page): Promise<string> =>
  page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie, history.state]),
  );
