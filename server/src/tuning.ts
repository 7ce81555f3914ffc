import { DEAD_LINK_MS, PING_INTERVAL_MS, REQUEST_TIMEOUT_MS } from '@heroku-management/contract';
import { consoleTuning } from './console/tuning.ts';
import type { LogTiming } from './logs/timing.ts';
import { sessionTuning } from './session/tuning.ts';

/** Timings and limits that are not settings. Tests and benchmarks pass their own to `startBackend`. */
export const defaultTuning = {
  /** For all the calls to Heroku that one request makes, bodies included. */
  herokuDeadlineMs: REQUEST_TIMEOUT_MS - 3_000,
  pingIntervalMs: PING_INTERVAL_MS,
  deadLinkMs: DEAD_LINK_MS,
  idempotencyMs: 5 * 60_000,
  /** How long sign-out and shutdown wait for their hooks. */
  hooksMs: 6_000,
  socketsPerSession: 32,
  signInCallsPerMinute: 30,
  callsPerMinute: 600,
  ...sessionTuning,
  ...consoleTuning,
  logs: {} as Partial<LogTiming>,
};

export type Tuning = typeof defaultTuning;
