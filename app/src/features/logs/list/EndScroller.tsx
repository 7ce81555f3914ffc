import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { EndScrollerProps, MeasuredProps } from './scrollerProps';

/** The view is flipped and its whole content is flipped back, which keeps the rows in reading order. */
export function EndScroller({
  ref,
  label,
  startAt,
  covered,
  onScroll,
  onTouch,
  children,
}: EndScrollerProps): ReactNode {
  const view = useRef<ScrollViewInstance>(null);
  const [contentOffset] = useState({ x: 0, y: startAt });
  const dragging = useRef(false);
  useImperativeHandle(ref, () => ({ scrollTo: (y) => view.current?.scrollTo({ y, animated: false }) }), []);

  function setDragging(down: boolean): void {
    dragging.current = down;
    onTouch(down);
  }
  // The touch is cancelled when the drag takes it over, with the finger still down.
  const lift = (): void => onTouch(dragging.current);

  return (
    <ScrollView
      ref={view}
      testID="log-list"
      aria-label={label}
      aria-hidden={covered}
      style={[styles.flipped, covered && styles.covered]}
      contentContainerStyle={styles.fill}
      contentOffset={contentOffset}
      {...scrollBarOnTheRight}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onTouchStart={() => onTouch(true)}
      onTouchEnd={lift}
      onTouchCancel={lift}
      onScrollBeginDrag={() => setDragging(true)}
      onScrollEndDrag={() => setDragging(false)}
    >
      <View style={[styles.fill, styles.flipped]}>{children}</View>
    </ScrollView>
  );
}

/** It reports even while that is not needed, because a native view reports only when its layout changes. */
export function Measured({ onHeight, children }: MeasuredProps): ReactNode {
  return <View onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>{children}</View>;
}

// Flipping one axis can hang Android 13. FlatList's `inverted` flips both there and moves the scroll bar back.
const scrollBarOnTheRight = { isInvertedVirtualizedList: true };

const styles = StyleSheet.create({
  flipped: { transform: Platform.OS === 'android' ? [{ scale: -1 }] : [{ scaleY: -1 }] },
  fill: { flexGrow: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
