import { SIGN_IN_STEP_MS } from '@heroku-management/contract';

const MINUTE_MS = 60_000;

export const sessionTuning = {
  sessionIdleMs: 30 * 24 * 60 * MINUTE_MS,
  /** How often a session with an open socket or console is looked up again. */
  sessionCheckMs: 30_000,
  /** How long a caller with no session may take to send a body. */
  openBodyMs: 5_000,
  challengeMs: SIGN_IN_STEP_MS,
  /** How many passwords may fail for one account name within `passwordWindowMs`. */
  passwordTries: 10,
  passwordWindowMs: 15 * MINUTE_MS,
};
