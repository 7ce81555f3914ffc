import {
  DEAD_LINK_MS,
  PING_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
  SIGN_IN_STEP_MS,
} from '@heroku-management/contract';
import type { LogTiming } from './logs/timing.ts';

const MINUTE_MS = 60_000;

/** Timings and limits that are not settings. Tests and benchmarks pass their own to `startBackend`. */
export const defaultTuning = {
  /** For all the calls to Heroku that one request makes, bodies included. */
  herokuDeadlineMs: REQUEST_TIMEOUT_MS - 3_000,
  pingIntervalMs: PING_INTERVAL_MS,
  deadLinkMs: DEAD_LINK_MS,
  sessionIdleMs: 30 * 24 * 60 * MINUTE_MS,
  /** How often a session with an open socket or console is looked up again. */
  sessionCheckMs: 30_000,
  challengeMs: SIGN_IN_STEP_MS,
  /** How many passwords may fail for one account name within `passwordWindowMs`. */
  passwordTries: 10,
  passwordWindowMs: 15 * MINUTE_MS,
  idempotencyMs: 5 * MINUTE_MS,
  /** How long sign-out and shutdown wait for their hooks. */
  hooksMs: 6_000,
  consoleConnectMs: 15_000,
  /** As long as Heroku's own clients wait for a one-off dyno. */
  consoleBootMs: 2 * MINUTE_MS,
  consoleStallMs: 10_000,
  consoleStopRetryMs: 500,
  socketsPerSession: 32,
  signInCallsPerMinute: 30,
  callsPerMinute: 600,
  logs: {} as Partial<LogTiming>,
};

export type Tuning = typeof defaultTuning;
