import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ageOf, NothingLoaded, ReadProblem, RefreshButton, usePullToRefresh } from '../account/ReadStatus';
import { POLL_MS, useRead } from '../account/useRead';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ListCell } from '../components/ListCell';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useColumnStyle } from '../components/useColumnStyle';
import { useDetail } from '../features/apps/api';
import { useOpenApp } from '../features/apps/OpenApp';
import { describeIntent } from '../features/changes/intents';
import { pendingSince, releaseHistory } from '../features/releases/api';
import { rolledBackVersions } from '../features/releases/history';
import { OlderReleases, useOlderReleases } from '../features/releases/OlderReleases';
import { OutputSheet } from '../features/releases/OutputSheet';
import { ReleaseRow } from '../features/releases/ReleaseRow';
import { useRollback } from '../features/releases/useRollback';

/** Rows that only pass by cost no call for their commit. */
const VIEWABILITY = { itemVisiblePercentThreshold: 1, minimumViewTime: 200 };

export function ReleasesScreen(): ReactNode {
  const app = useOpenApp();
  useDetail(app.id);
  const read = useRead(releaseHistory, { app: app.id }, { everyMs: POLL_MS, changingSince: pendingSince });
  const releases = read.value;
  const list = useRef<FlatList>(null);
  const rollback = useRollback(releases ?? []);
  const older = useOlderReleases(app.id, releases);
  const column = useColumnStyle();
  const rolledBack = useMemo(() => rolledBackVersions(releases ?? []), [releases]);
  const [outputVersion, setOutputVersion] = useState<number>();
  const [idsInView, setIdsInView] = useState<string[]>([]);
  const noteInView = useCallback(
    ({ viewableItems }: { viewableItems: { key: string }[] }) =>
      setIdsInView(viewableItems.map(({ key }) => key)),
    [],
  );

  const { busy, blockedBy } = rollback.state;
  const underWay = rollback.unsettled?.outcome === 'unknown' ? undefined : rollback.unsettled;
  const isOffered = read.isCurrent && !busy && !blockedBy;

  return (
    <>
      <ScreenHeader title="Releases" subtitle={app.name}>
        <RefreshButton read={read} label="Refresh releases" />
      </ScreenHeader>
      {releases && (
        <View style={[column, { flexGrow: 0, paddingBottom: column.paddingTop }]}>
          <ReadProblem read={read} />
          {underWay ? (
            <Banner
              tone="neutral"
              message={`Your request to ${describeIntent(underWay.intent).toDo} is under way.`}
            />
          ) : (
            <Text variant="caption" color="muted">
              {blockedBy
                ? `Rollback is unavailable: ${blockedBy}`
                : read.failure
                  ? 'Rollback is unavailable until the releases can be read.'
                  : (ageOf(read) ?? 'Tap an earlier release to roll back to it.')}
            </Text>
          )}
        </View>
      )}
      <FlatList
        ref={list}
        data={releases ?? []}
        keyExtractor={(release) => release.id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={item === releases?.at(-1)}>
            <ReleaseRow
              release={item}
              isInView={idsInView.includes(item.id)}
              rolledBackTo={rolledBack.get(item.version)}
              onShowOutput={() => setOutputVersion(item.version)}
              isCurrentKnown={read.isCurrent && rollback.unsettled?.outcome !== 'unknown'}
              onRollBack={
                isOffered
                  ? async () =>
                      (await rollback.rollBackTo(item)) && list.current?.scrollToOffset({ offset: 0 })
                  : undefined
              }
            />
          </ListCell>
        )}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={noteInView}
        windowSize={5}
        refreshControl={usePullToRefresh(read)}
        contentContainerStyle={[column, { gap: 0 }]}
        onEndReached={older.loadUnlessFailed}
        ListFooterComponent={<OlderReleases older={older} />}
        ListEmptyComponent={
          releases ? (
            <EmptyState icon="git-commit" title="No releases yet" message="A deploy makes the first one." />
          ) : (
            <NothingLoaded read={read} subject="the releases" />
          )
        }
      />
      {outputVersion && <OutputSheet version={outputVersion} onClose={() => setOutputVersion(undefined)} />}
    </>
  );
}
