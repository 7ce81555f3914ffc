import type { IBuffer } from '@xterm/xterm';

/** How many rows hold text or the cursor. The rest of the remote screen is blank. */
export function usedRows(buffer: IBuffer): number {
  const cursorRow = buffer.baseY + buffer.cursorY;
  let row = buffer.length - 1;
  while (row > cursorRow && !buffer.getLine(row)?.translateToString(true)) row--;
  return row + 1;
}

export interface Row {
  text: string;
  /** False where the text only ran on to the next row for want of width. */
  endsLine: boolean;
}

export function readRows(buffer: IBuffer, from: number, to: number): Row[] {
  return Array.from({ length: Math.max(0, to - from) }, (_, index) => ({
    text: buffer.getLine(from + index)?.translateToString(true) ?? '',
    endsLine: !buffer.getLine(from + index + 1)?.isWrapped,
  }));
}

export function transcript(buffer: IBuffer): string {
  return readRows(buffer, 0, usedRows(buffer))
    .map(({ text, endsLine }) => (endsLine ? `${text.trimEnd()}\n` : text))
    .join('');
}
