import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

/** Rows are mounted in pages of this many. Pages and offsets are counted away from where the list opened. */
export const PAGE_ROWS = 10;

const SCREENS_AHEAD = 2.5;
const SCREENS_BEHIND = 1;
/** This many pages are added at once when a fling has outrun the measured ones. */
const CATCH_UP_PAGES = 4;

export interface PageWindow {
  /** The pages from `first` up to, and not including, `last` are mounted. */
  first: number;
  last: number;
  /** The height of the pages before `first`. */
  before: number;
  /** The height of the pages from `last` on that have been measured. */
  after: number;
  measuredPages: number;
  measuredHeight: number;
}

const UNMEASURED: PageWindow = {
  first: 0,
  last: 0,
  before: 0,
  after: 0,
  measuredPages: 0,
  measuredHeight: 0,
};

/** A page is never skipped before it has been measured, so the space that replaces it is exact. */
export function pageWindow(heights: readonly number[], offset: number, screen: number): PageWindow {
  const window = { ...UNMEASURED };
  const farEnd = offset + SCREENS_AHEAD * screen;
  for (let height; (height = heights[window.measuredPages]) !== undefined;) {
    const start = window.measuredHeight;
    const [pages, end] = [++window.measuredPages, (window.measuredHeight += height)];
    if (start >= farEnd) window.after += height;
    else window.last = pages;
    if (end < offset - SCREENS_BEHIND * screen) [window.first, window.before] = [pages, end];
  }
  if (window.measuredHeight < farEnd) window.last += window.measuredHeight < offset ? CATCH_UP_PAGES : 1;
  return window;
}

export interface Pages {
  window: PageWindow;
  onScroll(offset: number): void;
  onPageLayout(page: number, height: number): void;
  /** Estimates how many rows lie before an offset. */
  rowsBefore(offset: number): number;
}

/**
 * Tracks which pages of a paused list are near the screen. `content` changes when the rows do, and is undefined
 * while the list follows the log. The first `openingRows` stay mounted through such a change.
 */
export function usePages(content: string | undefined, openingRows: number, screen: number): Pages {
  const [shown, setShown] = useState({ content, window: UNMEASURED });
  const heights = useRef<number[]>([]);
  const offset = useRef(0);
  const update = useRef(() => {});

  const forgetUnmounted = useEffectEvent(() => heights.current.splice(Math.ceil(openingRows / PAGE_ROWS)));
  useLayoutEffect(() => void forgetUnmounted(), [content]);

  useEffect(() => {
    update.current = () => {
      const window = content ? pageWindow(heights.current, offset.current, screen) : UNMEASURED;
      setShown((before) =>
        before.content === content && shallowEqual(before.window, window) ? before : { content, window },
      );
    };
    update.current();
  }, [content, screen]);

  return {
    window: shown.content === content ? shown.window : UNMEASURED,
    onScroll: useCallback((distance) => {
      offset.current = distance;
      update.current();
    }, []),
    onPageLayout: useCallback((page, height) => {
      heights.current[page] = height;
      update.current();
    }, []),
    rowsBefore(distance) {
      let page = 0;
      while (distance > (heights.current[page] ?? Infinity)) distance -= heights.current[page++]!;
      return Math.round(PAGE_ROWS * (page + distance / (heights.current[page] ?? Infinity)));
    },
  };
}
