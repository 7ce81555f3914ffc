/* eslint-disable no-control-regex -- This file reads terminal escapes. */
const SCROLL_UP = /\x1b\[(\d{0,3})S/g;
const UNFINISHED = /\x1b(\[\d{0,3})?$/;

/**
 * irb 1.4 scrolls with the Scroll Up sequence, for which xterm.js deletes the top rows. This rewrites it as line feeds
 * on the bottom row, which move those rows into the scrollback.
 */
export class ScrollUpRewriter {
  /** The start of a sequence whose end has not arrived. */
  private held = '';

  rewrite(output: string): string {
    const text = this.held + output;
    this.held = UNFINISHED.exec(text.slice(-5))?.[0] ?? '';
    return text
      .slice(0, text.length - this.held.length)
      .replace(SCROLL_UP, (_, count: string) => `\x1b7\x1b[1000B${'\n'.repeat(Number(count) || 1)}\x1b8`);
  }
}
