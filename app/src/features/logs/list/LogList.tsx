import { memo, useEffect, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import type { LogEntry, LogLine } from '../lines/entry';
import type { HoldReason, Holds } from '../stream/useHeldBuffer';
import { EndScroller } from './EndScroller';
import { LogRow } from './LogRow';
import { Measured } from './Measured';
import { columnsIn, rowsToFill } from './metrics';
import { PAGE_ROWS } from './pages';
import { createFormatter, type Formatter } from './pieces';
import type { Scroller } from './scrollerProps';
import { usePages } from './usePages';

/** Below this many columns, rows leave out their routine parts. */
const ROOMY_COLUMNS = 120;
/** Long enough for a lifted finger to become a tap or a glide, each of which holds the view itself. */
const AFTER_TOUCH_MS = 200;
const AT_END = 2;

interface LogListProps {
  label: string;
  entries: readonly LogEntry[];
  terms: readonly string[];
  /** Stands above the oldest entry. */
  startNote: string | undefined;
  width: number;
  paused: boolean;
  covered?: boolean;
  holds: Holds;
  scrollReason: HoldReason;
  onOpen: (line: LogLine) => void;
}

/**
 * Following, it is one screenful of rows whose text changes. Held, the same rows stay where they are and older
 * ones are added above, so a drag begins on the list that it ends on.
 */
export const LogList = memo(function LogList(props: LogListProps): ReactNode {
  const {
    label,
    entries,
    terms,
    startNote,
    width,
    paused,
    covered = false,
    holds,
    scrollReason,
    onOpen,
  } = props;
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const columns = columnsIn(width, fontScale);
  const narrow = columns < ROOMY_COLUMNS;
  const format = useMemo(() => createFormatter(terms, narrow), [terms, narrow]);

  const content = paused ? entries : undefined;
  const tailRows = rowsToFill(entries, format, { height, columns, fontScale });
  const { window, onScroll, onPageLayout } = usePages(content, tailRows, height);
  const rows = Math.min(entries.length, Math.max(tailRows, (window?.last ?? 0) * PAGE_ROWS));

  const scroller = useRef<Scroller>(null);
  const shownContent = useRef(content);
  useLayoutEffect(() => {
    if (shownContent.current && shownContent.current !== content) {
      holds.keepIfScrolled();
      scroller.current?.scrollToEnd();
      onScroll(0);
    }
    shownContent.current = content;
  }, [content, holds, onScroll]);

  const afterTouch = useRef<ReturnType<typeof setTimeout>>(undefined);
  function onTouch(down: boolean): void {
    clearTimeout(afterTouch.current);
    if (down) holds.set('touch', true);
    else afterTouch.current = setTimeout(() => holds.set('touch', false), AFTER_TOUCH_MS);
  }
  useEffect(() => () => holds.set('touch', false), [holds]);

  const pages: ReactNode[] = [];
  for (let page = Math.ceil(rows / PAGE_ROWS) - 1; page >= (window?.first ?? 0); page--) {
    const count = Math.min(PAGE_ROWS, rows - page * PAGE_ROWS);
    pages.push(<Page key={page} {...{ page, count, paused, entries, format, onOpen, onPageLayout }} />);
  }

  return (
    <EndScroller
      ref={scroller}
      label={label}
      covered={covered}
      onTouch={onTouch}
      onScroll={(distance) => {
        holds.set(scrollReason, distance > AT_END);
        onScroll(distance);
      }}
    >
      <View style={{ paddingTop: window?.above, paddingBottom: (window?.below ?? 0) + bottom + space.xs }}>
        {rows === entries.length && startNote !== undefined && (
          <Text variant="caption" color="muted" style={styles.note}>
            {startNote}
          </Text>
        )}
        {pages}
      </View>
    </EndScroller>
  );
});

interface PageProps extends Pick<LogListProps, 'entries' | 'paused' | 'onOpen'> {
  page: number;
  count: number;
  format: Formatter;
  onPageLayout: (page: number, height: number) => void;
}

/** Rows are keyed by their distance from the end, so new lines reuse their views. */
const Page = memo(function Page({
  page,
  count,
  paused,
  entries,
  format,
  onOpen,
  onPageLayout,
}: PageProps): ReactNode {
  const end = entries.length - page * PAGE_ROWS;
  return (
    <Measured needed={paused} onHeight={(height) => onPageLayout(page, height)}>
      {entries.slice(end - count, end).map((entry, index) => (
        <LogRow key={count - index} entry={entry} format={format} onOpen={onOpen} />
      ))}
    </Measured>
  );
});

const styles = StyleSheet.create({ note: { padding: space.md, textAlign: 'center' } });
