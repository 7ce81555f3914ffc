import { useImperativeHandle, useRef, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { useScheme } from '../../../theme';
import type { EndScrollerProps } from './scrollerProps';

/** A reversed column scrolls from its end with no transform, so the wheel, the keys and selection work as ever. */
export function EndScroller({
  ref,
  label,
  covered,
  onScroll,
  onTouch,
  children,
}: EndScrollerProps): ReactNode {
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => view.current?.scrollTo({ top: 0 }) }), []);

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
