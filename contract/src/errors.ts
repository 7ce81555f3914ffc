import * as z from 'zod';

/** Every way that the backend can fail a call, with the status that it answers. */
export const errorStatus = {
  invalid: 400,
  wrong_credentials: 400,
  wrong_code: 400,
  too_many_attempts: 400,
  account_locked: 400,
  browser_required: 400,
  session_expired: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  refused: 422,
  rate_limited: 429,
  internal: 500,
  platform_unavailable: 502,
  store_unavailable: 503,
  timeout: 504,
} as const;

export type ErrorKind = keyof typeof errorStatus;

export const ErrorDetail = z.object({
  kind: z.enum(Object.keys(errorStatus) as ErrorKind[]),
  message: z.string(),
  /** With `wrong_code`: how many more codes this challenge takes. */
  triesLeft: z.int().optional(),
  /** A sentence or two on the likely cause and the way on, to be shown after the usual words for the kind. */
  hint: z.string().optional(),
  /** With `refused`: `ssh_key` says that the call works once the user allows a temporary SSH key. */
  needs: z.string().optional(),
  /** With `account_locked`, when the cause is an expired password: the page that resets it. */
  resetUrl: z
    .string()
    .regex(/^https?:\/\//)
    .optional(),
  /**
   * With a write: `unknown` when it left for Heroku and no clear answer came, and `done` when Heroku made the change
   * and a later step failed. When it is absent, nothing was changed.
   */
  outcome: z.enum(['done', 'unknown']).optional(),
});
export type ErrorDetail = z.infer<typeof ErrorDetail>;

export const ErrorBody = z.object({ error: ErrorDetail });
export type ErrorBody = z.infer<typeof ErrorBody>;
