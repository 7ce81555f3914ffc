import type { TerminalModes } from '../../../../terminal/messages';

const PLAIN_KEYS = {
  return: '\r',
  tab: '\t',
  interrupt: '\x03',
  endOfFile: '\x04',
  escape: '\x1b',
  backspace: '\x7f',
  /** Hands over what was typed and nothing else, for a pager or a prompt that reads one key. */
  none: '',
};

const ARROW_KEYS = { up: 'A', down: 'B', right: 'C', left: 'D' };

export type Key = keyof typeof PLAIN_KEYS | keyof typeof ARROW_KEYS;

const isArrow = (key: Key): key is keyof typeof ARROW_KEYS => key in ARROW_KEYS;

export function encodeKey(key: Key, { applicationCursor }: TerminalModes): string {
  return isArrow(key) ? `\x1b${applicationCursor ? 'O' : '['}${ARROW_KEYS[key]}` : PLAIN_KEYS[key];
}

/** From this length on, a line editor that redraws for each character is slow to take a line. */
const LONG_TEXT = 200;

export function encodeText(text: string, { bracketedPaste }: TerminalModes): string {
  const typed = text.replaceAll('\n', '\r');
  // Short lines go bare: the mode may be a moment out of date, and `gets` would read the brackets.
  const isPaste = /[\t\n]/.test(text) || text.length >= LONG_TEXT;
  return isPaste && bracketedPaste ? `\x1b[200~${typed}\x1b[201~` : typed;
}
