import { SIGN_IN_STEP_MS } from '@heroku-management/contract';

const MINUTE_MS = 60_000;

export const sessionTuning = {
  sessionIdleMs: 30 * 24 * 60 * MINUTE_MS,
  /** How often a session with an open socket or console is looked up again. */
  sessionCheckMs: 30_000,
  /** How often, at most, the time of a session's last use is stored. */
  lastUsedMs: MINUTE_MS,
  /** How long a caller with no session may take to send a body. */
  openBodyMs: 5_000,
  challengeMs: SIGN_IN_STEP_MS,
  /** How many passwords, and how many codes, may be wrong for one account name within `triesWindowMs`. */
  passwordTries: 10,
  codeTries: 20,
  triesWindowMs: 15 * MINUTE_MS,
  /** The pause before a failed revocation is tried again. It doubles each time, up to a minute. */
  revokeRetryMs: 2_000,
};
