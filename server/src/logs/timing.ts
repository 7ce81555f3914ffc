export interface LogTiming {
  /** Lines are gathered for this long into one frame. */
  batchMs: number;
  /** The backend lets about this much of its data queue in the link to the phone. */
  linkQueueMs: number;
  /** While that link is full, an ordinary line that has waited this long and a round trip is skipped. */
  patienceMs: number;
  /** After this long with no frame, a ping tells the phone that it has missed nothing. */
  idleMs: number;
  /** Heroku stops a stream's lines at about 15 minutes, and may not close it. */
  renewMs: number;
  /** The old and the new connection of a renewal are both read for at most this long. */
  overlapMs: number;
  /** A stream that has shown a heartbeat is dead after this much silence. */
  stallMs: number;
  /** A Fir stream that has sent no headers counts as open this long after the request. */
  firSetupMs: number;
  /** After this long with no line, a connection has sent all of its history. */
  settleMs: number;
  /** The same, for a socket's first lines. A wrong guess there only shows more than 100 of them, so it is shorter. */
  openingMs: number;
  /** The wait before the second try at reconnecting. It doubles for each try after that. */
  retryMs: number;
  /** A connection that lasts this long clears the count of tries. */
  steadyMs: number;
  /** The phone is told of a break that lasts this long. */
  outageMs: number;
}

export const defaultLogTiming: LogTiming = {
  batchMs: 50,
  linkQueueMs: 500,
  patienceMs: 1_000,
  idleMs: 1_500,
  renewMs: 13 * 60_000,
  overlapMs: 30_000,
  stallMs: 30_000,
  firSetupMs: 2_000,
  settleMs: 1_500,
  openingMs: 150,
  retryMs: 250,
  steadyMs: 5_000,
  outageMs: 2_000,
};
