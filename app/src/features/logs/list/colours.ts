import Anser from 'anser';
import type { LogInk } from '../../../theme';

export interface ColourRun {
  length: number;
  /** It is absent where the app asked for no colour. */
  ink: LogInk | undefined;
}

/** Reads a line's `colours`, in which a length stands for each stretch of text between two escapes. */
export function colourRuns(colours: string): ColourRun[] {
  return Anser.ansiToJson(colours).map(({ content, fg, bg, decorations }) => ({
    length: Number(content),
    ink:
      hueOf(bg) ??
      hueOf(fg) ??
      (decorations.includes('dim') ? 'faint' : decorations.includes('bold') ? 'strong' : undefined),
  }));
}

const HUE_BY_CHANNELS = [undefined, 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow'] as const;

/** A terminal's colours suit a black screen. Only the hue is kept, and the theme gives it a shade that can be read. */
function hueOf(rgb: string | null): LogInk | undefined {
  if (!rgb) return undefined;
  const channels = rgb.split(',').map(Number);
  const [least, most] = [Math.min(...channels), Math.max(...channels)];
  if (most - least < 40) return most > 60 && most < 180 ? 'faint' : undefined;
  return HUE_BY_CHANNELS[
    channels.reduce((bits, channel) => bits * 2 + Number(channel * 2 > least + most), 0)
  ];
}
