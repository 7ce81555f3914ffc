const MINUTE_MS = 60_000;

export const consoleTuning = {
  consoleConnectMs: 15_000,
  /** Heroku's own clients wait this long for a one-off dyno. */
  consoleBootMs: 2 * MINUTE_MS,
  /** A Private Space starts a machine for each dyno. */
  consoleSpaceBootMs: 10 * MINUTE_MS,
  consoleStallMs: 10_000,
  /** The first wait before Heroku is asked again about a dyno. Later waits are multiples of it. */
  consoleRetryMs: 500,
  /** How long a job may be silent before the backend sends a byte. Heroku hangs up after an hour. */
  consoleKeepActiveMs: 50 * MINUTE_MS,
  /** How long an ended console is kept for its user. */
  consoleResultMs: 24 * 60 * MINUTE_MS,
};
