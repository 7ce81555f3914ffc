/** How many lines Heroku keeps, for the apps that have a history. */
export const HISTORY_LINES = 1500;

/** One connection to an app's log: its history, if it has any, and then the live lines, with no mark between. */
export interface LogConnection {
  history: boolean;
  /** Whole lines, as `LineDecoder` gives them. An empty batch is a sign of life. */
  batches: AsyncIterable<string[]>;
}

/** Connects to one app's log, asking for so many lines of history. The signal closes the connection. */
export type OpenLog = (historyLines: number, signal: AbortSignal) => Promise<LogConnection>;
