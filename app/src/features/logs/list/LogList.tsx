import { marksGap, startOfDay, type LogLine } from '@heroku-management/loglines';
import {
  memo,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../../components/Text';
import { useNow } from '../../../services/time';
import { space } from '../../../theme';
import type { PauseReason, Pauses } from '../usePause';
import { EndScroller, Measured } from './EndScroller';
import { LogRow } from './LogRow';
import type { ListRow, Repeats } from './repeats';
import { columnsIn, rowHeight } from './rowLook';
import { createFormatter, LONGEST_ROW, type Formatter } from './rowText';
import type { Scroller } from './scrollerProps';
import { PAGE_ROWS, usePages, type Pages } from './usePages';

/** Below this many columns, rows leave out their routine parts. */
const ROOMY_COLUMNS = 120;
/** A lifted finger becomes a tap or a glide within this time, and each of those pauses the list itself. */
const AFTER_TOUCH_MS = 200;
const AT_END = 2;
/** This much empty space stands for rows that are not drawn yet, so that the hardest fling has room to run. */
const LONGEST_FLING = 12_000;
/** A row's date, time and process take about this many characters at most. */
const HEADER_LENGTH = 40;
const NO_TERMS: string[] = [];

interface LogListProps {
  label: string;
  rows: readonly ListRow[];
  /** This names the filter and search that chose the rows. When it changes, the list returns to its end. */
  chosenBy?: string;
  terms?: readonly string[];
  /** The list opens with this line in the middle, and outlines it. */
  marked?: LogLine | undefined;
  /** This note stands above the oldest row. */
  startNote?: string | undefined;
  width: number;
  paused: boolean;
  covered?: boolean;
  pauses: Pauses;
  scrollReason: PauseReason;
  onOpen: (row: LogLine | Repeats) => void;
}

/** A new width changes the height of every row, so a scrolled list then opens again at the row that was in view. */
export const LogList = memo(function LogList(props: LogListProps): ReactNode {
  const { rows, marked, width } = props;
  const { fontScale } = useWindowDimensions();
  const [opening, setOpening] = useState(() => ({
    key: 0,
    newerRows: marked ? rows.length - 1 - rows.indexOf(marked) : 0,
  }));
  const rowsBelowMiddle = useRef(0);
  useLayoutEffect(() => {
    const newerRows = rowsBelowMiddle.current;
    if (newerRows > 0) setOpening(({ key }) => ({ key: key + 1, newerRows }));
  }, [width, fontScale]);

  return (
    <PagedList
      {...props}
      key={opening.key}
      newerRows={opening.newerRows}
      onMove={(count) => (rowsBelowMiddle.current = count)}
    />
  );
});

interface PagedListProps extends LogListProps {
  /** The list opens with this many rows below its middle, or at its end if there are none. */
  newerRows: number;
  onMove: (rowsBelowMiddle: number) => void;
}

/**
 * While it follows the log, the list is one screenful of rows whose text changes. While it is paused, those rows
 * stay where they are, and pages are added outwards from them: older ones upwards and newer ones downwards.
 */
function PagedList(props: PagedListProps): ReactNode {
  const { rows, terms = NO_TERMS, marked, startNote, paused, pauses, onOpen } = props;
  const { height, fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const columns = columnsIn(props.width, fontScale);
  const narrow = columns < ROOMY_COLUMNS;
  const today = startOfDay(useNow());
  const format = useMemo(() => createFormatter({ terms, narrow, today }), [terms, narrow, today]);

  // The earlier history is added above the oldest row and moves nothing, so it is not a change of content.
  const newest = rows.at(-1);
  const content = paused
    ? `${props.chosenBy} ${(newest?.kind === 'repeats' ? newest.lines.at(-1) : newest)?.id}`
    : undefined;
  const [opened, setOpened] = useState(() => ({
    content,
    newerRows: props.newerRows,
    room: mostHeight(rows.slice(rows.length - props.newerRows), columns, fontScale),
  }));
  if (opened.newerRows > 0 && opened.content !== content) setOpened({ content, newerRows: 0, room: 0 });
  const { newerRows } = opened;
  const olderRows = rows.length - newerRows;

  let openingRows = 0;
  for (let filled = 0; filled < height && openingRows < olderRows;) {
    filled += rowHeight(fewestLines(rows[olderRows - ++openingRows]!, format, columns), fontScale);
  }
  const older = usePages(content, openingRows, height);
  const newer = usePages(content, 0, height);

  // The newer rows fill a box that is sure to be tall enough, so drawing them moves nothing. It shrinks to fit once.
  const isNewerMeasured = newer.window.measuredPages * PAGE_ROWS >= newerRows;
  const room = isNewerMeasured ? newer.window.measuredHeight : opened.room;
  const startAt = Math.max(0, room - height / 2);

  const scroller = useRef<Scroller>(null);
  const position = useRef({ content, room, distance: startAt });
  function onScroll(distance: number): void {
    position.current.distance = distance;
    pauses.set(props.scrollReason, distance > AT_END);
    older.onScroll(distance - room);
    newer.onScroll(room - distance - height);
    const middle = distance - room + height / 2;
    const moved = middle >= 0 ? older.rowsBefore(middle) : -newer.rowsBefore(-middle);
    props.onMove(distance > AT_END ? Math.min(rows.length - 1, newerRows + moved) : 0);
  }
  const keepPosition = useEffectEvent(() => {
    const before = position.current;
    position.current = { ...before, content, room };
    const isReplaced = before.content !== undefined && before.content !== content;
    if (!isReplaced && before.room === room) return;
    if (isReplaced) pauses.keepIfScrolled();
    const distance = isReplaced ? 0 : Math.max(0, before.distance + room - before.room);
    scroller.current?.scrollTo(distance);
    onScroll(distance);
  });
  useLayoutEffect(() => keepPosition(), [content, room]);
  // A native view sends no scroll event for the position that it opens at.
  const reportStart = useEffectEvent(() => startAt > 0 && onScroll(position.current.distance));
  useEffect(() => void reportStart(), []);

  const afterTouch = useRef<ReturnType<typeof setTimeout>>(undefined);
  function onTouch(down: boolean): void {
    clearTimeout(afterTouch.current);
    if (down) pauses.set('touch', true);
    else afterTouch.current = setTimeout(() => pauses.set('touch', false), AFTER_TOUCH_MS);
  }
  useEffect(() => () => pauses.set('touch', false), [pauses]);

  function drawPages(side: Pages, count: number): ReactNode[] {
    const pages: ReactNode[] = [];
    for (let page = side.window.first; page * PAGE_ROWS < count; page++) {
      const [near, far] = [page * PAGE_ROWS, Math.min(count, (page + 1) * PAGE_ROWS)];
      const [from, to] =
        side === older ? [olderRows - far, olderRows - near] : [olderRows + near, olderRows + far];
      const shared = { page, rows, from, to, marked, paused, format, onOpen };
      pages.push(<Page key={page} {...shared} onLayout={side.onPageLayout} />);
    }
    return pages;
  }
  const olderDrawn = Math.min(olderRows, Math.max(openingRows, older.window.last * PAGE_ROWS));
  const newerDrawn = Math.min(newerRows, Math.max(2, newer.window.last) * PAGE_ROWS);
  const neverDrawn = Math.max(0, olderRows - Math.max(olderDrawn, older.window.measuredPages * PAGE_ROWS));
  const above = older.window.after + Math.min(LONGEST_FLING, neverDrawn * rowHeight(1, fontScale));

  return (
    <EndScroller
      ref={scroller}
      label={props.label}
      startAt={startAt}
      covered={props.covered ?? false}
      onTouch={onTouch}
      onScroll={onScroll}
    >
      <View testID="log-rows" style={{ paddingTop: above, paddingBottom: bottom + space.xs }}>
        {olderDrawn === olderRows && startNote !== undefined && (
          <Text variant="caption" color="muted" style={styles.note}>
            {startNote}
          </Text>
        )}
        {drawPages(older, olderDrawn).reverse()}
        <View style={{ marginTop: older.window.before, height: room, paddingTop: newer.window.before }}>
          {drawPages(newer, newerDrawn)}
        </View>
      </View>
    </EndScroller>
  );
}

/** Wrapping at words can only add lines to this. */
function fewestLines(row: ListRow, format: Formatter, columns: number): number {
  if (row.kind !== 'line' || marksGap(row)) return 1;
  const length = format(row).reduce((sum, { text }) => sum + text.trim().length, 0);
  return Math.max(1, Math.ceil(length / columns));
}

/** Wrapping at words, or characters of double width, can at most double a row's lines. */
function mostHeight(rows: readonly ListRow[], columns: number, fontScale: number): number {
  return rows.reduce((sum, row) => {
    const length = HEADER_LENGTH + (row.kind === 'line' ? Math.min(row.text.length, LONGEST_ROW) : 0);
    return sum + 2 * rowHeight(Math.ceil(length / columns), fontScale);
  }, 0);
}

interface PageProps extends Pick<LogListProps, 'rows' | 'marked' | 'paused' | 'onOpen'> {
  page: number;
  from: number;
  to: number;
  format: Formatter;
  onLayout: (page: number, height: number) => void;
}

/** Rows are keyed by their distance from the page's end, so new lines reuse their views. */
const Page = memo(function Page(props: PageProps): ReactNode {
  const { page, rows, from, to, marked, paused, format, onOpen, onLayout } = props;
  return (
    <Measured needed={paused} onHeight={(height) => onLayout(page, height)}>
      {rows.slice(from, to).map((row, index) => (
        <LogRow
          key={to - from - index}
          row={row}
          level={row.kind === 'line' ? row.level : 'info'}
          marked={row === marked}
          format={format}
          onOpen={onOpen}
        />
      ))}
    </Measured>
  );
});

const styles = StyleSheet.create({ note: { padding: space.md, textAlign: 'center' } });
