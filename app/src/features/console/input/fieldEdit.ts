import type { TerminalModes } from '../../../../terminal/messages';
import type { Key } from './keys';

export const MAX_INPUT_LENGTH = 100_000;
export const TOO_LONG = `That is too long to send. The limit is ${MAX_INPUT_LENGTH.toLocaleString('en')} characters.`;

/** What a change to the input field means. */
export type FieldEdit =
  /** `caret` is given where the text is not what the field reported, which makes the field lose its place. */
  | { kind: 'text'; text: string; caret?: number }
  /** A keyboard put its Return or Tab into the text instead of reporting the key. */
  | { kind: 'key'; key: Key }
  | { kind: 'lines'; text: string }
  | { kind: 'tooLong' };

interface Change {
  before: string;
  removed: string;
  inserted: string;
  after: string;
}

function findChange(old: string, next: string): Change {
  const shorter = Math.min(old.length, next.length);
  let start = 0;
  while (start < shorter && old[start] === next[start]) start++;
  let tail = 0;
  while (tail < shorter - start && old[old.length - 1 - tail] === next[next.length - 1 - tail]) tail++;
  return {
    before: old.slice(0, start),
    removed: old.slice(start, old.length - tail),
    inserted: next.slice(start, next.length - tail),
    after: old.slice(old.length - tail),
  };
}

/** Undoes iOS's smart punctuation, which no prop turns off. It changes one character a key; a paste is longer. */
function asTyped({ removed, inserted }: Change): string {
  // The marks are those of the keyboard's language, and French ones come with a space that does not break.
  if (/^(?:[“”„]|«[\u00a0\u202f]?|[\u00a0\u202f]?»)$/.test(inserted)) return '"';
  if (/^[‘’‚]$/.test(inserted)) return "'";
  if (/^[—–]$/.test(inserted) && /^--?$/.test(removed)) return '--';
  if (inserted === '…' && /^\.{2,3}$/.test(removed)) return '...';
  return inserted;
}

/** Makes the text that is shown the same as the text that a line editor will take. */
export function sendable(text: string, { bracketedPaste }: TerminalModes): string {
  // A control character is invisible in the preview, but the program takes it as a key that could end the paste.
  const visible = text.replace(/\r\n?/g, '\n').replace(/(?![\t\n])\p{Cc}/gu, '');
  // Outside a bracketed paste, a tab would complete the code before it.
  return bracketedPaste ? visible : visible.replaceAll('\t', '  ');
}

/** Without the look-behind, a long run of blank lines would take quadratic time. */
export const withoutFinalBreaks = (text: string): string => text.replace(/(?<!\n)\n+$/, '');

export function interpretEdit(old: string, next: string, modes: TerminalModes): FieldEdit {
  if (next.length > MAX_INPUT_LENGTH) return { kind: 'tooLong' };
  const change = findChange(old, next);
  if (change.removed === '' && change.inserted === '\n') return { kind: 'key', key: 'return' };
  if (change.removed === '' && change.inserted === '\t') return { kind: 'key', key: 'tab' };

  const text = withoutFinalBreaks(sendable(change.before + asTyped(change) + change.after, modes));
  if (text.includes('\n')) return { kind: 'lines', text };
  return text === next
    ? { kind: 'text', text }
    : { kind: 'text', text, caret: Math.max(0, text.length - change.after.length) };
}

const sizeOf = ({ removed, inserted }: Change): number => removed.length + inserted.length;

/**
 * A native field refuses the text that JavaScript `wrote` if the user has typed meanwhile, and goes on from what it
 * `held`. Where `next` is nearer to that, its edit is made to the written text instead.
 */
export function rebaseEdit(held: string, wrote: string, next: string): string {
  const edit = findChange(held, next);
  if (sizeOf(findChange(wrote, next)) <= Math.max(1, sizeOf(edit))) return next;
  const after = wrote.endsWith(edit.after) ? edit.after : '';
  return (
    wrote.slice(0, Math.max(0, wrote.length - after.length - edit.removed.length)) + edit.inserted + after
  );
}

/** Undoes smart punctuation in an ordinary field, and says where the caret then belongs. */
export function straightenEdit(old: string, next: string): { text: string; caret: number } {
  const change = findChange(old, next);
  const upToCaret = change.before + asTyped(change);
  return { text: upToCaret + change.after, caret: upToCaret.length };
}
