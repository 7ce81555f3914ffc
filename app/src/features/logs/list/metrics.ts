import { space } from '../../../theme';
import { marksGap, type LogEntry } from '../lines/entry';
import type { Formatter } from './pieces';

export const ROW = { fontSize: 12, lineHeight: 16, padding: space.xs, inset: space.sm, stripe: 3 } as const;

/** JetBrains Mono's advance, as a share of its size. */
const CHARACTER_WIDTH = 0.6;

export function columnsIn(width: number, fontScale: number): number {
  return Math.max(1, Math.floor((width - 2 * ROW.inset) / (ROW.fontSize * CHARACTER_WIDTH * fontScale)));
}

/** How many of the last entries are sure to fill a height. Wrapping at words only makes rows taller. */
export function rowsToFill(
  entries: readonly LogEntry[],
  format: Formatter,
  { height, columns, fontScale }: { height: number; columns: number; fontScale: number },
): number {
  let count = 0;
  for (let filled = 0; filled < height && count < entries.length;) {
    const entry = entries[entries.length - ++count]!;
    const pieces = entry.kind === 'gap' || marksGap(entry) ? [] : format(entry);
    const length = pieces.reduce((sum, { text }) => sum + text.trim().length, 0);
    filled += Math.max(1, Math.ceil(length / columns)) * ROW.lineHeight * fontScale + 2 * ROW.padding;
  }
  return count;
}
