import { hash, randomBytes } from 'node:crypto';
import { afterEach, expect, vi } from 'vitest';
import { BROWSER_RETURN_LINK } from '../../contract/src/index.ts';
import { passwordOf, testStack } from '../backend/fixtures.ts';
import { Client } from '../support/client.ts';
import { turnOnOAuth } from '../support/oauth.ts';
import type { StackOptions } from '../support/stack.ts';

export const DAY_MS = 86_400_000;
export const REVOCATIONS = { method: 'DELETE', path: '/oauth/authorizations/*' };

export const sha256 = (text: string) => hash('sha256', text);

export const origins = (sandbox, { email }) => sandbox.authorizations.list(email).map(({ origin }) => origin);

export function skipAhead(ms: number) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms, shouldAdvanceTime: true });
}
afterEach(() => void vi.useRealTimers());

/** A stack in which the right password has been sent, and a code is awaited. */
export async function challenged(options: StackOptions = {}) {
  const stack = await testStack(options);
  const { client } = stack.backend;
  const account = stack.sandbox.accounts.twoFactor;
  const { body } = await client.post('/session', passwordOf(account));
  expect(body).toEqual({ twoFactorRequired: true, challenge: expect.any(String) });
  const { challenge } = body;
  const submit = (code, headers?) => client.post('/session/2fa', { challenge, code }, headers);
  const cancel = () => client.post('/session/2fa/cancel', { challenge });
  const codesAtHeroku = () =>
    stack.sandbox.journal.list().filter(({ headers }) => headers['heroku-two-factor-code']).length;
  return { ...stack, account, submit, cancel, codesAtHeroku };
}

/** A stack with OAuth set up, and the steps of the browser flow as a device takes them. */
export async function oauthStack(options: StackOptions = {}) {
  const stack = await testStack(options);
  const env = await turnOnOAuth(stack);
  const { sandbox } = stack;
  const client = new Client(stack.url);
  const account = sandbox.accounts.browserOnly;

  async function start(returnTo = BROWSER_RETURN_LINK) {
    const verifier = randomBytes(32).toString('hex');
    const reply = await client.post('/session/browser', { verifierHash: sha256(verifier), returnTo });
    return { verifier, reply, loginUrl: reply.body.url };
  }
  const visit = (url: string) => client.get(url.slice(stack.url.length));
  async function logIn(email = account.email) {
    const { verifier, loginUrl } = await start();
    const { headers } = await visit(sandbox.oauth.approve(loginUrl, email));
    return { verifier, ticket: new URL(headers.get('location')).searchParams.get('ticket') };
  }
  const finish = (body, headers?) => client.post('/session/browser/finish', body, headers);
  const signInByBrowser = async () => new Client(stack.url, (await finish(await logIn())).body.token);
  const refreshes = () =>
    sandbox.journal.list({ path: '/oauth/tokens' }).filter(({ body }) => body.grant.type === 'refresh_token')
      .length;

  return { stack, sandbox, env, client, account, start, visit, logIn, finish, signInByBrowser, refreshes };
}
