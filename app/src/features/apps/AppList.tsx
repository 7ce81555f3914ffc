import type { App } from '@heroku-management/contract';
import { useCallback, useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useNow } from '../../services/time';
import { space, useLayout } from '../../theme';
import { NothingLoaded, ReadProblem, RefreshButton, usePullToRefresh } from '../../account/ReadStatus';
import { useAccountDispatch, useAccountSelector } from '../../account/store';
import { useRead } from '../../account/useRead';
import { appList } from './api';
import { AccountFigures } from './AccountFigures';
import { AppCard } from './AppCard';
import { searchChanged } from './appListSlice';
import { searchApps } from './searchApps';

interface AppListProps {
  chosenApp: string | undefined;
  onOpen: (app: App) => void;
}

export function AppList({ chosenApp, onOpen }: AppListProps): ReactNode {
  const dispatch = useAccountDispatch();
  const { short } = useLayout();
  const now = useNow();
  const search = useAccountSelector((state) => state.appList.search);
  const read = useRead(appList, undefined, { everyMs: 60_000, reuseMs: 60_000 });
  const list = read.value;
  const refreshControl = usePullToRefresh(read);
  const found = useMemo(() => searchApps(list ?? [], search), [list, search]);
  const renderApp = useCallback(
    ({ item }: { item: App }) => (
      <AppCard app={item} chosen={item.id === chosenApp} now={now} onOpen={onOpen} />
    ),
    [chosenApp, now, onOpen],
  );

  if (!list) return <NothingLoaded read={read} subject="your apps" />;
  const hasApps = list.length > 0;

  return (
    <>
      <View style={styles.top}>
        <ReadProblem read={read} />
        {hasApps && (
          <View style={styles.searchRow}>
            <SearchField
              label="Search apps"
              value={search}
              onChangeText={(text) => dispatch(searchChanged(text))}
              boxStyle={styles.search}
            />
            <RefreshButton read={read} label="Refresh apps" />
          </View>
        )}
      </View>
      <FlatList
        testID="app-list"
        data={found}
        renderItem={renderApp}
        // Small batches of new cards each fit in a frame.
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        strictMode
        windowSize={5}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.cards}
        ListHeaderComponent={
          hasApps && search === '' && !short ? <AccountFigures apps={list} now={now} /> : undefined
        }
        ListEmptyComponent={
          hasApps ? (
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
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.sm },
  search: { flex: 1 },
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
