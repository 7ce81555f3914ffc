import type { HerokuRefusal } from '../errors.ts';
import type { HerokuCall } from '../transport.ts';
import { USE_GLOBAL_KEY, type Tokens } from './authorizations.ts';

/** Heroku's answer names the token's scopes, and those of which the call needs one. */
function lacksScope({ headers, message }: HerokuRefusal): boolean {
  const scopesIn = (name: string): string[] => String(headers[name] ?? '').match(/[\w-]+/g) ?? [];
  const [held, accepted] = [scopesIn('oauth-scope'), scopesIn('oauth-scope-accepted')];
  if (held.length === 0) return /\bscope\b/i.test(message);
  return !held.some((scope) => scope === 'global' || accepted.includes(scope));
}

/** Names a cause that lies in how the user signed in, where a refusal could have one. */
export function hintForRefusal(
  tokens: Tokens,
  refusal: HerokuRefusal,
  { path }: HerokuCall,
): string | undefined {
  const { kind } = refusal.detail;
  const isPastedKey = !tokens.authorizationId;
  if (isPastedKey && kind === 'forbidden' && lacksScope(refusal)) {
    return `This key’s scope does not allow it. ${USE_GLOBAL_KEY}`;
  }

  // Heroku gives no sign that a team bars OAuth clients: it refuses the team's apps, or cannot find them.
  const isBrowserSignIn = tokens.refreshToken !== undefined;
  const isAppWithheld = kind === 'forbidden' || (kind === 'not_found' && /\bapp\b/.test(refusal.message));
  if (isBrowserSignIn && isAppWithheld && path.startsWith('/apps/')) {
    return 'If this app’s team bars OAuth clients, sign in with an API key instead.';
  }
  return undefined;
}
