import type { LogLevel } from '@heroku-management/loglines';
import { space, type Palette } from '../../../theme';
import type { Span } from './rowText';

export const ROW = { fontSize: 12, lineHeight: 16, padding: space.xs, inset: space.sm, stripe: 3 } as const;

/** JetBrains Mono's characters are this share of its size wide. */
const CHARACTER_WIDTH = 0.6;

export function columnsIn(width: number, fontScale: number): number {
  return Math.max(1, Math.floor((width - 2 * ROW.inset) / (ROW.fontSize * CHARACTER_WIDTH * fontScale)));
}

export const rowHeight = (lines: number, fontScale: number): number =>
  lines * ROW.lineHeight * fontScale + 2 * ROW.padding;

export interface LineRowProps {
  spans: Span[];
  level: LogLevel;
  /** This is the line whose context the user asked for. */
  marked: boolean;
  /** A screen reader says this where the text alone does not give the level. */
  label: string | undefined;
  onPress(): void;
}

/** Only an error has a ground. That sets it apart from a warning without colour, and from its own backtrace. */
export function rowColours(
  { log, tones, accentText }: Palette,
  level: LogLevel,
  marked: boolean,
): { borderLeftColor: string; backgroundColor: string; boxShadow?: string } {
  const stripes = {
    error: tones.danger.dot,
    trace: tones.danger.dot,
    warning: tones.caution.dot,
    info: 'transparent',
  };
  return {
    borderLeftColor: stripes[level],
    backgroundColor: level === 'error' ? log.errorGround : 'transparent',
    ...(marked && { boxShadow: `inset 0 0 0 2px ${accentText}` }),
  };
}

export function inkColours({ log }: Palette, ink: Span['ink']): { color: string; backgroundColor?: string } {
  return ink === 'hit' ? { color: log.onHit, backgroundColor: log.hit } : { color: log.inks[ink] };
}
