import type { App } from '@heroku-management/contract';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { NothingLoaded, ReadProblem, RefreshButton, usePullToRefresh } from '../../account/ReadStatus';
import { useAccountDispatch, useAccountSelector } from '../../account/store';
import { useRead, type Read } from '../../account/useRead';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCell, RowButton } from '../../components/ListCell';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useHeldUnderFinger } from '../../components/useHeldUnderFinger';
import { useNow } from '../../services/time';
import { counted } from '../../services/words';
import { MissingAppsHint } from '../../session/MissingAppsHint';
import { space, useLayout } from '../../theme';
import { appList, useStages } from '../apps/api';
import { listScrolled, reviewAppsToggled, searchChanged } from './appListSlice';
import { AppRow } from './AppRow';
import { listRows, troubledIds, type ListRow } from './listRows';
import { useChecks } from './useChecks';

const ROW_HEIGHT = 56;
const HEADING_HEIGHT = 30;
const NO_APPS: App[] = [];
const NO_STAGES: Record<string, string> = {};

/** The list has come to rest after this long. Rows that only pass by are not checked. */
const REST_MS = 150;

interface AppListProps {
  chosenApp: string | undefined;
  onOpen: (app: App) => void;
}

export function AppList({ chosenApp, onOpen }: AppListProps): ReactNode {
  const dispatch = useAccountDispatch();
  const list = useRef<FlatList>(null);
  const { fontScale, width, height } = useWindowDimensions();
  const isNarrow = useLayout().regular || width < 360;
  const search = useAccountSelector((state) => state.appList.search);
  const showsReviewApps = useAccountSelector((state) => state.appList.showsReviewApps);
  const topRow = useAccountSelector((state) => state.appList.topRow);
  const [firstTopRow] = useState(topRow);
  const pins = useAccountSelector((state) => state.pins);

  const listRead = useRead(appList, undefined, { everyMs: 60_000, reuseMs: 60_000 });
  const apps = listRead.value ?? NO_APPS;
  const stagesRead = useStages();
  const settledStages = stagesRead.value ?? (stagesRead.failure && NO_STAGES);
  const stages = settledStages ?? NO_STAGES;

  const troubled = useAccountSelector((state) => troubledIds(state.checks, stages), shallowEqual);
  const [rows, touchProps] = useHeldUnderFinger(
    useMemo(
      () => listRows(apps, { search, troubled, pins, stages, showsReviewApps }),
      [apps, search, troubled, pins, stages, showsReviewApps],
    ),
  );
  const tops = useMemo(() => {
    const sums = [0];
    for (const { kind } of rows)
      sums.push(sums.at(-1)! + (kind === 'heading' ? HEADING_HEIGHT : ROW_HEIGHT) * Math.max(1, fontScale));
    return sums;
  }, [rows, fontScale]);

  const visibleIds = useMemo(
    () =>
      rows
        .slice(topRow, topRow + Math.floor(height / ROW_HEIGHT))
        .flatMap((row) => (row.kind === 'app' ? row.key : [])),
    [rows, topRow, height],
  );
  const { checkAgain, failedCount } = useChecks({
    apps,
    stages: settledStages,
    pins,
    visibleIds,
    now: useNow(10_000),
  });
  const refreshes = [listRead.refresh, stagesRead.refresh, checkAgain];
  const read = { ...listRead, refresh: () => refreshes.forEach((refresh) => refresh()) };
  const refreshControl = usePullToRefresh(read);
  const unread = [
    failedCount > 0 && `the health of ${counted(failedCount, 'app')}`,
    stagesRead.failure && 'the pipeline stages',
  ]
    .filter(Boolean)
    .join(' or ');

  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  function noteScroll(offset: number): void {
    clearTimeout(resting.current);
    const row = tops.findIndex((top) => top > offset - ROW_HEIGHT / 2);
    resting.current = setTimeout(() => dispatch(listScrolled(Math.max(0, row))), REST_MS);
  }

  const renderRow = useCallback(
    ({ item, index }: { item: ListRow; index: number }) => {
      const size = { height: tops[index + 1]! - tops[index]! };
      if (item.kind === 'heading') {
        return (
          <View style={[styles.heading, size]}>
            <Text role="heading" aria-level={2} variant="caption" color="muted">
              {item.title}
            </Text>
          </View>
        );
      }
      const isEdge = (neighbour: number): boolean => (rows[neighbour]?.kind ?? 'heading') === 'heading';
      return (
        <ListCell isFirst={isEdge(index - 1)} isLast={isEdge(index + 1)} style={size}>
          {item.kind === 'app' ? (
            <AppRow
              app={item.app}
              stage={stages[item.key]}
              chosen={item.key === chosenApp}
              isNarrow={isNarrow}
              onOpen={onOpen}
            />
          ) : (
            <RowButton
              title={counted(item.count, 'review app')}
              icon={showsReviewApps ? 'chevron-up' : 'chevron-down'}
              aria-expanded={showsReviewApps}
              onPress={() => dispatch(reviewAppsToggled())}
            />
          )}
        </ListCell>
      );
    },
    [tops, rows, stages, chosenApp, isNarrow, onOpen, showsReviewApps, dispatch],
  );

  if (!read.value) return <NothingLoaded read={read} subject="your apps" />;
  return (
    <>
      <View style={styles.top}>
        <ReadProblem read={read} />
        {apps.length > 0 && (
          <View style={styles.searchRow}>
            <SearchField
              label="Search apps"
              value={search}
              onChangeText={(text) => {
                dispatch(searchChanged(text));
                list.current?.scrollToOffset({ offset: 0, animated: false });
              }}
              boxStyle={styles.fills}
            />
            <RefreshButton read={read} label="Refresh apps" />
          </View>
        )}
      </View>
      <View style={styles.fills} {...touchProps}>
        <FlatList
          ref={list}
          testID="app-list"
          data={rows}
          renderItem={renderRow}
          getItemLayout={(_, index) => ({
            index,
            offset: tops[index]!,
            length: tops[index + 1]! - tops[index]!,
          })}
          initialScrollIndex={firstTopRow < rows.length ? firstTopRow : undefined}
          onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
            // A browser reports a list that another screen hides as scrolled to its top.
            if (layoutMeasurement.height > 0) noteScroll(contentOffset.y);
          }}
          scrollEventThrottle={50}
          initialNumToRender={14}
          // Small batches of new rows each fit in a frame.
          maxToRenderPerBatch={2}
          updateCellsBatchingPeriod={16}
          strictMode
          windowSize={4}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.rows}
          ListFooterComponent={MissingAppsHint}
          ListEmptyComponent={<NoApps read={read} isSearching={apps.length > 0} />}
        />
      </View>
      {unread && listRead.isCurrent && (
        <Banner
          tone="caution"
          message={`Could not read ${unread}.`}
          action={{ label: 'Retry', onPress: read.refresh }}
          style={styles.notice}
        />
      )}
    </>
  );
}

function NoApps({ read, isSearching }: { read: Read; isSearching: boolean }): ReactNode {
  return isSearching ? (
    <EmptyState
      icon="search"
      title="No app has that in its name"
      message="Check the spelling, or clear the search."
    />
  ) : (
    <EmptyState
      icon="inbox"
      title="No apps on this account yet"
      message="Apps that you own or collaborate on show here."
    >
      <Button
        label="Refresh"
        icon="refresh-cw"
        busy={read.isRefreshing}
        disabled={read.isResting}
        onPress={read.refresh}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.sm },
  notice: { marginHorizontal: space.lg, marginVertical: space.xs },
  fills: { flex: 1 },
  rows: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { justifyContent: 'flex-end', paddingBottom: space.xs, paddingLeft: space.xs },
});
