import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { EndScrollerProps } from './scrollerProps';

/** The view is turned over, and its content turned back as one piece, which keeps the rows in reading order. */
export function EndScroller({
  ref,
  label,
  covered,
  onScroll,
  onTouch,
  children,
}: EndScrollerProps): ReactNode {
  const view = useRef<ScrollViewInstance>(null);
  const dragging = useRef(false);
  useImperativeHandle(
    ref,
    () => ({ scrollToEnd: () => view.current?.scrollTo({ y: 0, animated: false }) }),
    [],
  );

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

// As FlatList's `inverted` does it: a flip of one axis can hang Android 13, so both are flipped there.
const scrollBarOnTheRight = { isInvertedVirtualizedList: true };

const styles = StyleSheet.create({
  flipped: { transform: Platform.OS === 'android' ? [{ scale: -1 }] : [{ scaleY: -1 }] },
  fill: { flexGrow: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
