import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { MeasuredProps } from './scrollerProps';

/** react-native-web's `onLayout` rounds to whole pixels, and cannot be switched off during a flood. */
export function Measured({ needed, onHeight, children }: MeasuredProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  const report = useEffectEvent(onHeight);
  useEffect(() => {
    if (!needed) return undefined;
    // A screen beneath another has no size, which says nothing of its rows.
    const observer = new ResizeObserver(
      ([entry]) => entry!.contentRect.width && report(entry!.contentRect.height),
    );
    observer.observe(element.current!);
    return () => observer.disconnect();
  }, [needed]);
  return <div ref={element}>{children}</div>;
}
