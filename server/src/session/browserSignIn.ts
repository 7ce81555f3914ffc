import {
  BROWSER_CALLBACK_PATH,
  BROWSER_RETURN_LINK,
  BROWSER_RETURN_PATH,
  BrowserStart,
  type BrowserFinish,
  type LoginPage,
  type Session,
} from '@heroku-management/contract';
import * as z from 'zod';
import type { Backend } from '../backend.ts';
import type { Config } from '../config.ts';
import { ApiError } from '../errors.ts';
import type { Tokens } from '../heroku/auth/authorizations.ts';
import { authorizeCode, loginPageUrl } from '../heroku/auth/oauth.ts';
import { ownOrigins } from '../http/ownAddress.ts';
import { newSecret, SealedRecord } from '../store/sealed.ts';
import { DENIED_PAGE, EXPIRED_PAGE } from './callbackPages.ts';
import { sha256 } from './record.ts';
import { signInExpired } from './signIn.ts';

const TICKET_MS = 5 * 60_000;

const stateKind = { name: 'oauth-state', schema: BrowserStart };
const ticketKind = { name: 'oauth-ticket', schema: z.object({ code: z.string() }) };

const CallbackQuery = z.object({
  state: z.string().max(256).catch(''),
  code: z.string().max(1024).catch(''),
  error: z.string().catch(''),
});

export function describeOAuthSetup(backendUrl: string): string {
  return [
    '',
    'Most Heroku accounts need "Continue in browser" or an API key. To turn the first on, run',
    `  heroku clients:create "Heroku Management" ${backendUrl}${BROWSER_CALLBACK_PATH}`,
    'and start again with the HEROKU_OAUTH_ID and HEROKU_OAUTH_SECRET that it prints.',
  ].join('\n');
}

function oauthClient({ oauth }: Config): NonNullable<Config['oauth']> {
  if (!oauth) throw new ApiError('refused', 'Sign-in through the browser is not set up on this backend.');
  return oauth;
}

/** It takes both halves to find the code: the ticket from the browser, and the verifier from the device. */
function ticketRecord(
  { store }: Backend,
  ticket: string,
  verifierHash: string,
): SealedRecord<{ code: string }> {
  return new SealedRecord(store, ticketKind, `${verifierHash} ${ticket}`);
}

export async function startBrowserSignIn(
  backend: Backend,
  start: BrowserStart,
  host: string,
): Promise<LoginPage> {
  const { config, store, tuning } = backend;
  const { id } = oauthClient(config);
  const origins = [...ownOrigins(config, host), ...config.corsOrigins];
  const returnAddresses = [BROWSER_RETURN_LINK, ...origins.map((origin) => origin + BROWSER_RETURN_PATH)];
  if (!returnAddresses.includes(start.returnTo)) {
    throw new ApiError('invalid', `Sign-in through the browser works only in the app, or at ${origins[0]}.`);
  }
  const state = newSecret();
  await new SealedRecord(store, stateKind, state).add(start, tuning.challengeMs);
  return { url: loginPageUrl(config.herokuIdUrl, id, state) };
}

/**
 * Gives the address that the browser goes on to, or a page for it when the `state` is missing, used or too old.
 * The code is only kept here, so a sign-in that no device finishes gives the backend no token.
 */
export async function answerCallback(
  backend: Backend,
  query: unknown,
): Promise<{ address: string } | { page: string }> {
  const { state, code, error } = CallbackQuery.parse(query);
  const isDenied = error === 'access_denied';
  const start = await new SealedRecord(backend.store, stateKind, state).take();
  // Heroku may leave the state out when the user presses Deny.
  if (!start) return { page: isDenied ? DENIED_PAGE : EXPIRED_PAGE };
  if (!code) return { address: `${start.returnTo}?error=${isDenied ? 'denied' : 'failed'}` };

  const ticket = newSecret();
  await ticketRecord(backend, ticket, start.verifierHash).add({ code }, TICKET_MS);
  return { address: `${start.returnTo}?ticket=${ticket}` };
}

export async function finishBrowserSignIn(
  backend: Backend,
  { ticket, verifier }: BrowserFinish,
  deviceName: string,
): Promise<Session> {
  const { sessions, transport } = backend;
  const { secret } = oauthClient(backend.config);
  const kept = await ticketRecord(backend, ticket, sha256(verifier)).take();
  if (!kept) throw signInExpired();
  const discard = (accountId: string, tokens: Tokens): void =>
    void sessions.revoker.revokeOwn(accountId, tokens);
  return sessions.create(await authorizeCode(transport, secret, kept.code, discard), deviceName);
}
