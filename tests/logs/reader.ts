import type { AnyFrame } from '../support/frameClient.ts';

export const GAP = '<gap>';

/** What a phone would show for these frames. */
export function shown(frames: AnyFrame[]): string[] {
  return frames.flatMap((frame) => (frame.type === 'gap' ? [GAP] : (frame.lines ?? [])));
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
