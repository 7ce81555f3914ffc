import { BROWSER_CALLBACK_PATH } from '../../contract/src/index.ts';
import type { Stack } from './stack.ts';

/** Restarts the stack's backend as the sandbox's OAuth client, and gives the settings that make it one. */
export async function turnOnOAuth(stack: Stack): Promise<Record<string, string>> {
  const { oauth } = stack.sandbox;
  const env = { HEROKU_OAUTH_ID: oauth.clientId, HEROKU_OAUTH_SECRET: oauth.clientSecret };
  oauth.configure({ redirectUri: stack.url + BROWSER_CALLBACK_PATH });
  await stack.restartBackend({ env });
  return env;
}
