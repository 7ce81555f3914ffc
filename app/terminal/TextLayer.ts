import type { Terminal } from '@xterm/xterm';
import { readRows, usedRows } from './bufferText';

const QUIET_MS = 150;

/** Rows kept above and below the view, so that a selection can be dragged past its edge. */
const MARGIN_ROWS = 150;

/**
 * Invisible plain text that lies over the drawn rows. xterm.js has no selection by touch; this layer gives the
 * system's own handles and Copy menu something to hold, and a screen reader something to read.
 */
export class TextLayer {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private touched = false;
  private shown = '';

  constructor(
    private readonly element: HTMLElement,
    private readonly terminal: Terminal,
    private readonly firstVisibleRow: () => number,
  ) {
    document.addEventListener('selectionchange', () => this.refreshWhenQuiet());
    for (const type of ['touchstart', 'touchend', 'touchcancel'] as const) {
      document.addEventListener(type, ({ touches }) => (this.touched = touches.length > 0), {
        passive: true,
      });
    }
  }

  refreshWhenQuiet(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.refresh(), QUIET_MS);
  }

  clear(): void {
    this.shown = '';
    this.element.replaceChildren();
  }

  private refresh(): void {
    // Replacing the rows would end a selection, or the gesture of a finger that rests on one.
    if (this.touched) return this.refreshWhenQuiet();
    if (getSelection()?.toString()) return;

    const buffer = this.terminal.buffer.active;
    const from = Math.max(0, this.firstVisibleRow() - MARGIN_ROWS);
    const to = Math.min(usedRows(buffer), this.firstVisibleRow() + this.terminal.rows + MARGIN_ROWS);
    const rows = readRows(buffer, from, to);
    this.element.style.setProperty('--first-row', String(from));

    // New nodes would also lose a clicked place that a selection is about to start from, and a screen reader's.
    const wanted = JSON.stringify(rows);
    if (wanted === this.shown) return;
    this.shown = wanted;

    const nodes = rows.flatMap(({ text, endsLine }) => {
      // Inline blocks fill a row each, yet are copied with no line break between them.
      const row = document.createElement('span');
      row.textContent = endsLine ? text.trimEnd() : text;
      return endsLine ? [row, '\n'] : [row];
    });
    this.element.replaceChildren(...nodes);
  }
}
