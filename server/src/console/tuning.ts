const MINUTE_MS = 60_000;

export const consoleTuning = {
  consoleConnectMs: 15_000,
  /** As long as Heroku's own clients wait for a one-off dyno. */
  consoleBootMs: 2 * MINUTE_MS,
  consoleStallMs: 10_000,
  consoleStopRetryMs: 500,
};
