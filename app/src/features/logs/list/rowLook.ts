import type { Palette } from '../../../theme';
import { isFailure, type LogLevel } from '../lines/entry';
import type { Piece } from './pieces';

export interface LineRowProps {
  pieces: Piece[];
  level: LogLevel;
  /** For a screen reader, where the text alone does not say the level. */
  label: string | undefined;
  onPress(): void;
}

/** An error has a stripe and a ground, and a warning a stripe alone, so that neither rests on its colour. */
export function levelColours(
  { log, tones }: Palette,
  level: LogLevel,
): { borderLeftColor: string; backgroundColor: string } {
  const stripes = {
    error: tones.danger.dot,
    warning: tones.caution.dot,
    info: 'transparent',
    trace: 'transparent',
  };
  return {
    borderLeftColor: stripes[level],
    backgroundColor: isFailure(level) ? log.errorGround : 'transparent',
  };
}

export function inkColours({ log }: Palette, ink: Piece['ink']): { color: string; backgroundColor?: string } {
  return ink === 'hit' ? { color: log.onHit, backgroundColor: log.hit } : { color: log.inks[ink] };
}
