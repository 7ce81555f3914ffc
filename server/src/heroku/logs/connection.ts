/** How many lines Heroku keeps, for the apps that have a history. */
export const HISTORY_LINES = 1500;

/** Takes whole lines, as `LineDecoder` gives them. None is a sign of life. Reading waits for a promise that it returns. */
export type LinesListener = (lines: string[]) => Promise<void> | void;

/** One connection to an app's log: its history, if it has any, and then the live lines, with no mark between. */
export interface LogConnection {
  history: boolean;
  /** Settles when the connection ends or breaks. */
  read(listener: LinesListener): Promise<void>;
}

/** Connects to one app's log, asking for so many lines of history. The signal closes the connection. */
export type OpenLog = (historyLines: number, signal: AbortSignal) => Promise<LogConnection>;
