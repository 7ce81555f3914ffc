import {
  MAX_CODE_TRIES,
  type BrowserFinish,
  type BrowserStart,
  type Credentials,
  type Health,
  type LoginPage,
  type Session,
  type TwoFactorChallenge,
} from '@heroku-management/contract';
import { account, refuse, type Handlers } from './inMemoryData';
import { sha256 } from './sha256';

/** The sign-in half of the in-memory backend. */
export class InMemorySignIns {
  browserSignIn = false;
  readonly tokens = new Set<string>();

  newestToken = '';

  private issued = 0;
  private triesLeft = 0;
  private started: BrowserStart | undefined;

  readonly handlers: Handlers = {
    health: () => this.health(),
    signIn: ({ body }) => this.begin(body),
    submitCode: ({ body }) => this.submitCode(body.code),
    startBrowserSignIn: ({ body }) => this.startInBrowser(body),
    finishBrowserSignIn: ({ body }) => this.finishInBrowser(body),
    signOut: (_, { token }) => void this.tokens.delete(token),
    signOutLate: ({ body }) => this.endByHash(body.tokenHash),
  };

  health(): Health {
    return { ok: true, version: '0.1.0', browserSignIn: this.browserSignIn };
  }

  begin(credentials: Credentials): Session | TwoFactorChallenge {
    if ('apiKey' in credentials) {
      return credentials.apiKey === account.apiKey
        ? this.issue('apiKey')
        : refuse('wrong_credentials', 'Wrong key.');
    }
    if (credentials.email !== account.email || credentials.password !== account.password) {
      refuse('wrong_credentials', 'Wrong email or password.');
    }
    this.triesLeft = MAX_CODE_TRIES;
    return { twoFactorRequired: true, challenge: 'challenge' };
  }

  submitCode(code: string): Session {
    if (this.triesLeft <= 0) refuse('too_many_attempts', 'Too many wrong codes. Start again.');
    if (code === account.code) return this.issue('oauth');
    refuse('wrong_code', 'That code is not right.', { triesLeft: --this.triesLeft });
  }

  startInBrowser(start: BrowserStart): LoginPage {
    if (!this.browserSignIn) refuse('refused', 'Sign-in through the browser is not set up on this backend.');
    this.started = start;
    return { url: 'https://id.example.com/oauth/authorize' };
  }

  /** Where the browser would end once the user has logged in. */
  get returnUrl(): string {
    return `${this.started?.returnTo}?ticket=ticket`;
  }

  finishInBrowser({ ticket, verifier }: BrowserFinish): Session {
    if (ticket !== 'ticket' || sha256(verifier) !== this.started?.verifierHash) {
      refuse('too_many_attempts', 'That sign-in has expired. Start again.');
    }
    this.started = undefined;
    return this.issue('oauth');
  }

  endByHash(tokenHash: string): void {
    for (const token of this.tokens) if (sha256(token) === tokenHash) this.tokens.delete(token);
  }

  private issue(tokenKind: Session['tokenKind']): Session {
    const token = (this.newestToken = `token-${++this.issued}`);
    this.tokens.add(token);
    return { token, accountEmail: account.email, tokenKind, expiresAt: null };
  }
}
