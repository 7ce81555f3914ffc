/** What the app and the terminal page say to each other. */

export interface TerminalSize {
  cols: number;
  rows: number;
  /** The type size that the columns were counted for. Another client of the backend may not have given one. */
  fontSize?: number | undefined;
}

export interface TerminalLook {
  fontSize: number;
  colors: {
    background: string;
    foreground: string;
    cursor: string;
    selection: string;
    /** Black, red, green, yellow, blue, magenta, cyan and white. */
    ansi: string[];
  };
}

/** What the remote program has switched on, which changes the bytes that a paste or an arrow key sends. */
export interface TerminalModes {
  bracketedPaste: boolean;
  applicationCursor: boolean;
}

export type ToPage =
  | { type: 'look'; look: TerminalLook }
  | { type: 'open'; size: TerminalSize }
  /** With `replay`, the terminal does not answer the queries in `data`. */
  | { type: 'write'; data: string; offset?: number; replay: boolean }
  | { type: 'follow' }
  | { type: 'transcript' };

export type FromPage =
  | { type: 'loaded' }
  /** The size that a dyno started now should get. */
  | { type: 'measured'; size: TerminalSize }
  | { type: 'drawn'; offset: number }
  | { type: 'reply'; data: string }
  | { type: 'modes'; modes: TerminalModes }
  | { type: 'following'; following: boolean }
  | { type: 'transcript'; text: string };
