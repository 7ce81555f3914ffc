import { BROWSER_RETURN_LINK } from '@heroku-management/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import { pathOf } from './links';

export const returnAddress: string = BROWSER_RETURN_LINK;

/**
 * Gives the path that the browser came back with. Android may say that the browser was dismissed just before it
 * delivers the link, or may have killed the app meanwhile, so the same path also arrives as an ordinary link.
 */
export async function openLoginPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, returnAddress);
  return result.type === 'success' ? pathOf(result.url) : undefined;
}
