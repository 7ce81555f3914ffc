import {
  MAX_CODE_TRIES,
  type BrowserFinish,
  type BrowserStart,
  type Credentials,
  type Health,
  type LoginPage,
  type Session,
  type SignedInDevice,
  type TwoFactorChallenge,
} from '@heroku-management/contract';
import { account, refuse, type Handlers } from './inMemoryData';
import { sha256 } from './sha256';

/** The sign-in half of the in-memory backend. */
export class InMemorySignIns {
  browserSignIn = false;
  readonly tokens = new Set<string>();

  newestToken = '';
  /** The account that the next session belongs to. */
  accountEmail = account.email;
  readonly revokedOrphans: string[] = [];

  private issued = 0;
  private triesLeft = 0;
  private started: BrowserStart | undefined;

  readonly handlers: Handlers = {
    health: () => this.health(),
    signIn: ({ body }) => this.begin(body),
    submitCode: ({ body }) => this.submitCode(body.code),
    cancelChallenge: () => void (this.triesLeft = 0),
    startBrowserSignIn: ({ body }) => this.startInBrowser(body),
    finishBrowserSignIn: ({ body }) => this.finishInBrowser(body),
    signOut: (_, { token }) => void this.tokens.delete(token),
    signOutLate: ({ body }) => this.endByHash(body.tokenHash),
    listDevices: (_, { token }) => this.listDevices(token),
    signOutOtherDevices: (_, { token }) => {
      this.tokens.clear();
      this.tokens.add(token);
    },
    revokeOrphan: ({ body }) => void this.revokedOrphans.push(body.authorizationId),
  };

  listDevices(ownToken: string): SignedInDevice[] {
    return [...new Set([ownToken, ...this.tokens])].map((token) => ({
      name: 'iOS app',
      lastUsedAt: new Date(Date.now() - (token === ownToken ? 0 : 3.5 * 3_600_000)).toISOString(),
      current: token === ownToken,
    }));
  }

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
    if (code === account.code) return this.issue('oauth', '2099-01-01T00:00:00Z');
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

  private issue(tokenKind: Session['tokenKind'], expiresAt: string | null = null): Session {
    const token = (this.newestToken = `token-${++this.issued}`);
    this.tokens.add(token);
    const authorizationId = tokenKind === 'oauth' ? `authorization-${this.issued}` : undefined;
    return { token, accountEmail: this.accountEmail, tokenKind, expiresAt, authorizationId };
  }
}
