/** Rows are mounted in pages of this many, counted from the newest. */
export const PAGE_ROWS = 10;

const SCREENS_AHEAD = 2.5;
const SCREENS_BEHIND = 1;

export interface PageWindow {
  /** The pages from `first` up to, and not including, `last` have their rows. */
  first: number;
  last: number;
  /** The height that stands in for the pages before `first`. */
  below: number;
  /** The same for the pages from `last` on that have been measured. */
  above: number;
}

/** No page that was never measured is skipped, so every height that stands in for one is exact. */
export function pageWindow(heights: readonly number[], offset: number, screen: number): PageWindow {
  const window = { first: 0, last: 0, below: 0, above: 0 };
  const farEnd = offset + SCREENS_AHEAD * screen;
  let top = 0;
  let page = 0;
  for (let height; (height = heights[page]) !== undefined; page++) {
    if (top >= farEnd) {
      window.above += height;
      continue;
    }
    top += height;
    window.last = page + 1;
    if (top < offset - SCREENS_BEHIND * screen) [window.first, window.below] = [page + 1, top];
  }
  if (top < farEnd) window.last++;
  return window;
}
