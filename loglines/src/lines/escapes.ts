/* eslint-disable no-control-regex -- This file removes control characters. */

/** Every control character but the tab, and the marks that reverse text, with which a line can pose as another. */
const CONTROL = /[\x00-\x08\x0a-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/;
const ESCAPE_OR_CONTROL = new RegExp(
  [
    /(\x1b\[[\d;]{0,64}m)/,
    // Titles, links and other strings run to their terminator or to the end of the line.
    /\x1b[\]P^_X][^\x07\x1b]*(?:\x07|\x1b\\)?/,
    // Heroku's limit on a line's length can cut a cursor move short.
    /(?:\x1b\[|\x9b)[0-?]*[ -/]*[@-~]?/,
    /\x1b[ -/]*[0-~]?/,
    /\r+/,
    CONTROL,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

/**
 * Removes escapes and control characters. `colours` holds the colour escapes with the length of the text between
 * them in place of that text, so that a long coloured line is not kept twice.
 */
export function removeEscapes(raw: string): { text: string; colours?: string } {
  if (!CONTROL.test(raw)) return { text: raw };
  const colours: (string | number)[] = [];
  let [removed, runStart] = [0, 0];
  const text = raw.replace(ESCAPE_OR_CONTROL, (match, colour: string | undefined, index: number) => {
    if (colour) {
      colours.push(index - removed - runStart, colour);
      runStart = index - removed;
    }
    // A progress bar redraws itself after a carriage return, and its states would otherwise run together.
    const kept = match.startsWith('\r') && index + match.length < raw.length ? ' ' : '';
    removed += match.length - kept.length;
    return kept;
  });
  return colours.length > 0 ? { text, colours: [...colours, text.length - runStart].join('') } : { text };
}
