import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { useScheme } from '../../../theme';
import type { EndScrollerProps, MeasuredProps } from './scrollerProps';

/** A reversed column scrolls from its end with no transform, so the wheel, the keys and selection work as usual. */
export function EndScroller({
  ref,
  label,
  startAt,
  covered,
  onScroll,
  onTouch,
  children,
}: EndScrollerProps): ReactNode {
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({ scrollTo: (distance) => view.current?.scrollTo({ top: -distance }) }),
    [],
  );
  const [firstDistance] = useState(startAt);
  useLayoutEffect(() => void view.current?.scrollTo({ top: -firstDistance }), [firstDistance]);

  const onMouse = (down: boolean) => (event: PointerEvent) => event.pointerType !== 'touch' && onTouch(down);
  const lift = (): void => onTouch(false);

  return (
    <div
      ref={view}
      data-testid="log-list"
      role="log"
      aria-live="off"
      aria-label={label}
      tabIndex={0}
      style={{ ...scroller, colorScheme: useScheme(), visibility: covered ? 'hidden' : 'visible' }}
      onScroll={({ currentTarget }) => onScroll(-currentTarget.scrollTop)}
      onTouchStart={() => onTouch(true)}
      onTouchEnd={lift}
      onTouchCancel={lift}
      onPointerDown={onMouse(true)}
      onPointerUp={onMouse(false)}
      onPointerLeave={onMouse(false)}
    >
      <div style={content}>{children}</div>
    </div>
  );
}

/** react-native-web's `onLayout` rounds to whole pixels, and cannot be switched off during a flood. */
export function Measured({ needed, onHeight, children }: MeasuredProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onHeight);
  useEffect(() => {
    if (!needed) return undefined;
    // A screen that lies beneath another has no size, and its rows keep their last heights.
    const observer = new ResizeObserver(
      ([entry]) => entry!.contentRect.width && report(entry!.contentRect.height),
    );
    observer.observe(element.current!);
    return () => observer.disconnect();
  }, [needed]);
  return <div ref={element}>{children}</div>;
}

const scroller: CSSProperties = {
  flex: '1 1 0',
  display: 'flex',
  flexDirection: 'column-reverse',
  overflow: 'hidden auto',
  overflowAnchor: 'none',
  overscrollBehavior: 'contain',
  contain: 'strict',
  outlineOffset: -2,
};

const content: CSSProperties = { flex: '1 0 auto' };
