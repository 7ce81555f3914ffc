import { useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useColumnStyle } from '../components/useColumnStyle';
import { ReleaseRow } from '../features/releases/ReleaseRow';
import { loadNewestReleases } from '../features/releases/releaseThunks';
import { useOlderReleases } from '../features/releases/useOlderReleases';
import { usePendingRelease } from '../features/releases/usePendingRelease';
import { useRollback } from '../features/releases/useRollback';
import { NothingLoaded, RefreshButton, StaleBanner, updatingNote } from '../features/requests/ReadStatus';
import { usePullToRefresh } from '../features/requests/usePullToRefresh';
import { useRead } from '../features/requests/useRead';
import type { ScreenProps } from '../navigation/routes';
import { entryFor } from '../store/cache';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

export function ReleasesScreen({ route }: ScreenProps<'Releases'>): ReactNode {
  const { appName } = route.params;
  const list = useRef<FlatList>(null);
  const history = useAppSelector((state) => entryFor(state.releases, appName));
  const read = useRead(`releases:${appName}`, loadNewestReleases(appName), () => true);
  const [{ busy, blockedBy }, rollBack] = useRollback(appName, () =>
    list.current?.scrollToOffset({ offset: 0 }),
  );
  const older = useOlderReleases(appName, history);
  usePendingRelease(appName);

  return (
    <>
      <ScreenHeader title="Releases" subtitle={appName}>
        <RefreshButton read={read} label="Refresh releases" />
      </ScreenHeader>
      <FlatList
        ref={list}
        data={history?.releases ?? []}
        keyExtractor={(release) => release.id}
        renderItem={({ item }) => (
          <ReleaseRow release={item} onRollBack={busy || blockedBy ? undefined : rollBack} />
        )}
        refreshControl={usePullToRefresh(read)}
        contentContainerStyle={useColumnStyle()}
        onEndReached={older.onEndReached}
        ListHeaderComponentStyle={{ gap: space.md }}
        ListHeaderComponent={
          history && (
            <>
              <StaleBanner read={read} cachedAt={history.cachedAt} />
              {busy ? (
                <Banner tone="neutral" message="Sending the rollback" />
              ) : (
                <Text variant="caption" color="muted">
                  {blockedBy
                    ? `Rollback is unavailable: ${blockedBy}`
                    : (updatingNote(read, history.cachedAt) ?? 'Tap an earlier release to roll back to it.')}
                </Text>
              )}
            </>
          )
        }
        ListFooterComponent={<>{older.footer}</>}
        ListEmptyComponent={
          history ? (
            <EmptyState icon="git-commit" title="No releases yet" message="A deploy makes the first one." />
          ) : (
            <NothingLoaded read={read} subject="the releases" />
          )
        }
      />
    </>
  );
}
