import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { PAGE_ROWS, pageWindow, type PageWindow } from './pages';

interface Pages {
  /** Undefined until the list has been scrolled or held, and only its tail is drawn. */
  window: PageWindow | undefined;
  onScroll(offset: number): void;
  onPageLayout(page: number, height: number): void;
}

/** Tracks which pages of a list that stands still are near the screen. `content` changes when its rows do. */
export function usePages(content: object | undefined, tailRows: number, screen: number): Pages {
  const [shown, setShown] = useState<{ content: object; window: PageWindow }>();
  const heights = useRef<number[]>([]);
  const offset = useRef(0);
  const update = useRef(() => {});

  const forgetUnmounted = useEffectEvent(() => heights.current.splice(Math.ceil(tailRows / PAGE_ROWS)));
  useEffect(() => void forgetUnmounted(), [content]);

  useEffect(() => {
    update.current = () => {
      if (!content) return;
      const window = pageWindow(heights.current, offset.current, screen);
      setShown((before) =>
        before?.content === content && shallowEqual(before.window, window) ? before : { content, window },
      );
    };
    update.current();
  }, [content, screen]);

  return {
    window: shown?.content === content ? shown?.window : undefined,
    onScroll: useCallback((distance) => {
      offset.current = distance;
      update.current();
    }, []),
    onPageLayout: useCallback((page, height) => {
      heights.current[page] = height;
      update.current();
    }, []),
  };
}
