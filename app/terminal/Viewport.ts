import type { IMarker, Terminal } from '@xterm/xterm';
import { usedRows } from './bufferText';

export const PADDING = 8;

interface Elements {
  scroller: HTMLElement;
  content: HTMLElement;
  screen: HTMLElement;
}

/**
 * Shows a terminal of fixed columns and rows in a view of any size. The browser scrolls a box as large as the whole
 * scrollback, with its own momentum and in both directions, and the terminal's screen is moved under the view.
 */
export class Viewport {
  private following = true;
  private frame: number | undefined;
  private rowHeight = 1;
  /** The top row while the user reads back. It moves up as the scrollback drops old rows. */
  private anchor: { marker: IMarker; row: number } | undefined;
  private lastScrollTop = 0;
  private cursorMoved = false;

  constructor(
    private readonly elements: Elements,
    private readonly terminal: Terminal,
    private readonly events: { moved(): void; followingChanged(following: boolean): void },
  ) {
    elements.scroller.addEventListener('scroll', () => this.scrolled(), { passive: true });
    terminal.onWriteParsed(() => {
      this.cursorMoved = true;
      this.update();
    });
  }

  get firstVisibleRow(): number {
    return Math.max(0, Math.floor((this.elements.scroller.scrollTop - PADDING) / this.rowHeight));
  }

  follow(): void {
    this.setFollowing(true);
    this.cursorMoved = true;
    this.update();
  }

  update(): void {
    this.frame ??= requestAnimationFrame(() => {
      this.frame = undefined;
      this.layOut();
    });
  }

  private layOut(): void {
    const { scroller, content, screen } = this.elements;
    const buffer = this.terminal.buffer.active;
    const topRow = (scroller.scrollTop - PADDING) / this.rowHeight;
    const oldRowHeight = this.rowHeight;
    this.rowHeight = screen.offsetHeight / this.terminal.rows || 1;

    content.style.setProperty('--row-height', `${this.rowHeight}px`);
    content.style.width = `${screen.offsetWidth}px`;
    content.style.height = `${usedRows(buffer) * this.rowHeight}px`;

    if (this.following) {
      scroller.scrollTop = scroller.scrollHeight;
      if (this.cursorMoved) this.panTo((buffer.cursorX * screen.offsetWidth) / this.terminal.cols);
    } else {
      const dropped = this.anchor ? this.anchor.row - this.anchor.marker.line : 0;
      if (dropped !== 0 || oldRowHeight !== this.rowHeight) {
        scroller.scrollTop = (topRow - dropped) * this.rowHeight + PADDING;
        this.dropAnchor();
      }
    }
    this.cursorMoved = false;
    this.lastScrollTop = scroller.scrollTop;
    this.placeScreen();
  }

  private scrolled(): void {
    const { scrollTop, scrollHeight, clientHeight } = this.elements.scroller;
    if (scrollTop === this.lastScrollTop) return;
    const atEnd = scrollHeight - clientHeight - scrollTop < this.rowHeight;
    if (atEnd || scrollTop < this.lastScrollTop) this.setFollowing(atEnd);
    this.lastScrollTop = scrollTop;
    if (!this.following) this.dropAnchor();
    this.placeScreen();
  }

  /** Spare rows are split above and below the view, so that a fling shows text before script catches up. */
  private placeScreen(): void {
    const buffer = this.terminal.buffer.active;
    const spareRows = this.terminal.rows - this.elements.scroller.clientHeight / this.rowHeight;
    const wanted = this.firstVisibleRow - Math.max(0, Math.floor(spareRows / 2));
    const row = this.following ? buffer.baseY : Math.max(0, Math.min(wanted, buffer.baseY));
    if (row !== buffer.viewportY) this.terminal.scrollToLine(row);
    this.elements.screen.style.top = `${buffer.viewportY * this.rowHeight}px`;
    this.events.moved();
  }

  private panTo(cursorLeft: number): void {
    const { scroller } = this.elements;
    const margin = 4 * PADDING;
    if (
      cursorLeft < scroller.scrollLeft ||
      cursorLeft + margin > scroller.scrollLeft + scroller.clientWidth
    ) {
      scroller.scrollLeft =
        cursorLeft + margin > scroller.clientWidth ? cursorLeft - scroller.clientWidth / 2 : 0;
    }
  }

  private dropAnchor(): void {
    const buffer = this.terminal.buffer.active;
    const row = this.firstVisibleRow;
    this.anchor?.marker.dispose();
    this.anchor = { row, marker: this.terminal.registerMarker(row - buffer.baseY - buffer.cursorY) };
  }

  private setFollowing(following: boolean): void {
    if (following === this.following) return;
    this.following = following;
    this.events.followingChanged(following);
  }
}
