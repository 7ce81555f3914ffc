import { BROWSER_RETURN_PATH } from '@heroku-management/contract';

export const returnAddress: string = location.origin + BROWSER_RETURN_PATH;

/** Leaves the page. The way back starts the app afresh, at the return address. */
export async function openLoginPage(url: string): Promise<string | undefined> {
  location.assign(url);
  return undefined;
}
