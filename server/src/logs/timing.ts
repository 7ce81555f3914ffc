export interface LogTiming {
  /** Lines are gathered for this long into one frame. */
  batchMs: number;
  /** A phone that takes longer than this over one backlog is too slow to wait for. */
  patienceMs: number;
  /** Heroku stops a stream's lines at about 15 minutes, and may not close it. */
  renewMs: number;
  /** A stream with no byte for this long, not even a heartbeat, is dead. */
  stallMs: number;
  /** After this long with no line, a connection has sent all that it had. */
  settleMs: number;
  /** The wait before the second try at reconnecting. It doubles for each one after. */
  retryMs: number;
  /** A connection that lasts this long clears the count of tries. */
  steadyMs: number;
  /** The phone is told of a break that lasts this long. */
  outageMs: number;
}

export const defaultLogTiming: LogTiming = {
  batchMs: 50,
  patienceMs: 2_000,
  renewMs: 13 * 60_000,
  stallMs: 30_000,
  settleMs: 1_500,
  retryMs: 250,
  steadyMs: 5_000,
  outageMs: 2_000,
};
