import { randomBytes, randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { HerokuError, unauthorized } from '../http/errors.ts';

const passwordRefusals = {
  vaas_enrolled:
    'Your account has MFA enabled; API requests using basic authentication with email and password are not supported. Please generate an authorization token for API access.',
  mfa_required: 'Multi-Factor Authentication is required for your account.',
  device_trust_required: 'This device must be verified in a browser before you can log in.',
  password_expired:
    'Your password has expired. Please reset it at https://id.heroku.com/account/password/reset',
};

export interface AccountSpec {
  email: string;
  /** This and `apiKey` are random unless they are given. */
  password?: string;
  apiKey?: string;
  twoFactor?: boolean;
  /** How the API answers this account's right password. */
  passwordRefusal?: keyof typeof passwordRefusals;
  suspended?: boolean;
}

export interface Account extends AccountSpec {
  id: string;
  password: string;
  apiKey: string;
  /** The recovery codes that have not been used yet. */
  recoveryCodes: string[];
  /** An authenticator app can be set up with this. */
  totpUri: string;
  currentCode: () => string;
  /** Six digits that are not accepted now, nor in the next minutes. */
  wrongCode: () => string;
  /** Takes a TOTP code, or uses up a recovery code. */
  acceptsCode: (code: string) => boolean;
}

export const newToken = (): string => `HRKU-${randomBytes(45).toString('base64url')}`;

export function createAccount(spec: AccountSpec): Account {
  const totp = new TOTP({ issuer: 'Heroku sandbox', label: spec.email, secret: new Secret() });
  const recoveryCodes = Array.from({ length: 10 }, () => randomBytes(8).toString('hex'));
  return {
    id: randomUUID(),
    password: randomBytes(8).toString('hex'),
    apiKey: newToken(),
    ...spec,
    recoveryCodes,
    totpUri: totp.toString(),
    currentCode: () => totp.generate(),
    wrongCode: () =>
      ['000000', '111111', '222222'].find((token) => totp.validate({ token, window: 10 }) === null)!,
    acceptsCode(code) {
      const index = recoveryCodes.indexOf(code);
      if (index >= 0) recoveryCodes.splice(index, 1);
      return index >= 0 || (/^\d{6}$/.test(code) && totp.validate({ token: code, window: 1 }) !== null);
    },
  };
}

export function assertActive(account: Account): void {
  if (account.suspended) {
    throw new HerokuError(
      403,
      'suspended',
      'Your account has been suspended. Please contact Heroku Support.',
    );
  }
}

export class Accounts {
  readonly #byEmail = new Map<string, Account>();

  add(account: Account): void {
    this.#byEmail.set(account.email.toLowerCase(), account);
  }

  find(email: string): Account | undefined {
    return this.#byEmail.get(email.toLowerCase());
  }

  get(email: string): Account {
    const account = this.find(email);
    if (!account) throw new Error(`The sandbox has no account ${email}`);
    return account;
  }

  /** The login page, which can do any kind of second factor, passes `inBrowser`. */
  checkPassword(email: string, password: string, { inBrowser = false } = {}): Account {
    const account = this.find(email);
    if (account?.password !== password) throw unauthorized();
    assertActive(account);
    const refusal = account.passwordRefusal;
    if (refusal && (!inBrowser || refusal === 'password_expired')) {
      throw new HerokuError(403, refusal, passwordRefusals[refusal]);
    }
    return account;
  }
}
