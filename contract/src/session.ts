import * as z from 'zod';

export const MAX_CODE_TRIES = 5;

export const PasswordCredentials = z.strictObject({
  email: z.string().trim().min(1, 'Enter your email').max(320, 'That email is too long'),
  password: z.string().min(1, 'Enter your password').max(1024, 'That password is too long'),
});
export type PasswordCredentials = z.infer<typeof PasswordCredentials>;

export const KeyCredentials = z.strictObject({
  apiKey: z.string().trim().min(1, 'Enter your API key').max(4096, 'That is too long to be an API key'),
});
export type KeyCredentials = z.infer<typeof KeyCredentials>;

export const Credentials = z.union([PasswordCredentials, KeyCredentials]);
export type Credentials = z.infer<typeof Credentials>;

export const CodeAnswer = z.strictObject({ challenge: z.string().max(256), code: z.string().max(128) });
export type CodeAnswer = z.infer<typeof CodeAnswer>;

export const Session = z.object({
  token: z.string(),
  accountEmail: z.string(),
  tokenKind: z.enum(['oauth', 'apiKey']),
  expiresAt: z.string().nullable(),
});
export type Session = z.infer<typeof Session>;

export const TwoFactorChallenge = z.object({ twoFactorRequired: z.literal(true), challenge: z.string() });
export type TwoFactorChallenge = z.infer<typeof TwoFactorChallenge>;

export const Health = z.object({ ok: z.boolean(), version: z.string(), browserSignIn: z.boolean() });
export type Health = z.infer<typeof Health>;
