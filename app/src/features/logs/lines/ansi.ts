/* eslint-disable no-control-regex -- control characters are what this file is about */
import Anser from 'anser';

export type Hue = 'red' | 'green' | 'yellow' | 'blue' | 'magenta' | 'cyan' | 'faint';

export interface AnsiRun {
  text: string;
  hue?: Hue;
  bold?: boolean;
}

/** All but the tab, and the marks that reverse the text after them, with which one line can pose as another. */
const CONTROL = /[\x00-\x08\x0a-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/;
const COLOUR = /\x1b\[[\d;]*m/g;
const ESCAPE_OR_CONTROL = new RegExp(
  [
    `(${COLOUR.source})`,
    // Titles, links and other strings, to their terminator or the end of the line.
    /\x1b[\]P^_X][^\x07\x1b]*(?:\x07|\x1b\\)?/.source,
    // Cursor moves and the like, whole or cut off by Heroku's limit on a line.
    /(?:\x1b\[|\x9b)[0-?]*[ -/]*(?:[@-~]|$)/.source,
    /\x1b[ -/]*[0-~]/.source,
    /(\r+)(?!\r|$)/.source,
    CONTROL.source,
  ].join('|'),
  'g',
);

/** `coloured` keeps the colour escapes, and is given only where there are some. */
export function cleanText(raw: string): { text: string; coloured?: string } {
  if (!CONTROL.test(raw)) return { text: raw };
  const kept = raw.replace(
    ESCAPE_OR_CONTROL,
    (_, colour?: string, returns?: string) => colour ?? (returns ? ' ' : ''),
  );
  const text = kept.replace(COLOUR, '');
  return text === kept ? { text } : { text, coloured: kept };
}

export function ansiRuns(coloured: string): AnsiRun[] {
  return Anser.ansiToJson(coloured, { remove_empty: true }).map(({ content, fg, bg, decorations }) => ({
    text: content,
    hue: hueOf(bg) ?? hueOf(fg) ?? (decorations.includes('dim') ? 'faint' : undefined),
    bold: decorations.includes('bold'),
  }));
}

const HUE_BY_CHANNELS = [undefined, 'blue', 'green', 'cyan', 'red', 'magenta', 'yellow'] as const;

/** A terminal's colours suit a black screen. Only the hue is kept, and the theme gives it a shade that can be read. */
function hueOf(rgb: string | null): Hue | undefined {
  if (!rgb) return undefined;
  const channels = rgb.split(',').map(Number);
  const [least, most] = [Math.min(...channels), Math.max(...channels)];
  if (most - least < 40) return most > 60 && most < 180 ? 'faint' : undefined;
  return HUE_BY_CHANNELS[
    channels.reduce((bits, channel) => bits * 2 + Number(channel * 2 > least + most), 0)
  ];
}
