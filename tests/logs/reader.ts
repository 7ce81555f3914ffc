import type { AnyFrame } from '../support/frameClient.ts';

export const GAP = '<gap>';
export const SKIPPED = '<skipped>';

/** Gives what a phone would show for these frames. A counted gap stands as one `SKIPPED` for each of its lines. */
export function shown(frames: AnyFrame[]): string[] {
  const gapLines = ({ dropped }: AnyFrame): string[] => (dropped ? Array(dropped).fill(SKIPPED) : [GAP]);
  const linesOf = (type: string): string[] =>
    frames.flatMap((frame) =>
      frame.type === type ? frame.lines : frame.type === 'gap' && type === 'lines' ? gapLines(frame) : [],
    );
  return [...linesOf('earlier'), ...linesOf('lines')];
}

export function lastCursor(frames: AnyFrame[]): string | undefined {
  return frames.findLast(({ cursor }) => cursor)?.cursor;
}

export function numbered(from: number, count: number, padding = ''): string[] {
  return Array.from(
    { length: count },
    (_, index) => `2026-03-14T03:07:01+00:00 app[web.1]: #${from + index}${padding}`,
  );
}
