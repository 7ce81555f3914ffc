import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { NothingLoaded, RefreshButton, usePullToRefresh } from '../account/ReadStatus';
import { useAccountDispatch, useAccountSelector } from '../account/store';
import { useRead } from '../account/useRead';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EvenRow } from '../components/EvenRow';
import { IconButton } from '../components/IconButton';
import { ScreenHeader } from '../components/ScreenHeader';
import { useColumnStyle } from '../components/useColumnStyle';
import { useHeldUnderFinger } from '../components/useHeldUnderFinger';
import { AppLinks } from '../features/appDetail/AppLinks';
import { DynosCard } from '../features/appDetail/DynosCard';
import { HandOverSheet } from '../features/appDetail/HandOverSheet';
import { StateCard } from '../features/appDetail/StateCard';
import { pinToggled } from '../features/appList/appListSlice';
import { appList, useDetail } from '../features/apps/api';
import { selectApp, useOpenApp } from '../features/apps/OpenApp';
import { OpenConsoleNotice } from '../features/console/OpenConsoleNotice';
import { LiveLines } from '../features/logs/LogLines';
import { StreamStatus } from '../features/logs/bar/StreamStatus';
import { useLogStream } from '../features/logs/stream/useLog';
import { useOfflineLabel } from '../session/store';
import { space, useLayout } from '../theme';

const COLUMN_WIDTH = 380;
/** The live lines get what a large tablet has left: a second column, or else the space beneath. */
const WIDTH_FOR_LINES = 760;
const HEIGHT_FOR_LINES = 1050;
const LINES_HEIGHT = 300;

export function AppDetailScreen(): ReactNode {
  // This screen lies beneath the app's others, so holding the stream here keeps the log between them.
  useLogStream();
  const { id, name, open, viewOnlyLabel } = useOpenApp();
  const dispatch = useAccountDispatch();
  const offlineLabel = useOfflineLabel();
  const detailRead = useDetail(id);
  // Until the app has been read by itself, its facts are as old as the list that they came from.
  const listedAt = useRead(appList, undefined, { skip: true }).readAt;
  const read = { ...detailRead, readAt: detailRead.readAt ?? listedAt };
  const [heldRead, touchProps] = useHeldUnderFinger(read);
  const app = useAccountSelector((state) => selectApp(state, (each) => each.id === id));
  const isPinned = useAccountSelector((state) => state.pins.includes(id));
  const column = useColumnStyle();
  const [isHandingOver, setHandingOver] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const linesAt =
    width >= WIDTH_FOR_LINES && height > LINES_HEIGHT * 2
      ? 'beside'
      : height >= HEIGHT_FOR_LINES && 'beneath';

  return (
    <>
      <ScreenHeader
        title={name}
        subtitle={app && `${app.region} · ${app.stack}`}
        hideBack={useLayout().regular}
      >
        <IconButton
          icon="star"
          label={isPinned ? 'Unpin' : 'Pin'}
          active={isPinned}
          onPress={() => dispatch(pinToggled(id))}
        />
        <RefreshButton read={read} label="Refresh app" />
      </ScreenHeader>
      <View
        style={[styles.fills, linesAt === 'beside' && styles.row]}
        {...touchProps}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <ScrollView
          refreshControl={usePullToRefresh(read)}
          style={linesAt && styles[linesAt]}
          contentContainerStyle={column}
        >
          {app ? (
            <>
              <StateCard app={app} read={read} />
              <EvenRow>
                <Button
                  label="Logs"
                  icon="align-left"
                  look="plain"
                  blockedBy={offlineLabel}
                  onPress={() => open('Logs')}
                />
                <Button
                  label="Console"
                  icon="terminal"
                  look="plain"
                  blockedBy={offlineLabel ?? viewOnlyLabel}
                  onPress={() => open('Console')}
                />
              </EvenRow>
              <OpenConsoleNotice />
              <DynosCard read={heldRead} />
              {/* These wait for the dynos, whose rows would push them from under a finger. */}
              {(heldRead.value ?? heldRead.failure ?? offlineLabel) !== undefined && (
                <AppLinks app={app} read={read} onHandOver={() => setHandingOver(true)} />
              )}
            </>
          ) : (
            <NothingLoaded read={read} subject="this app" />
          )}
        </ScrollView>
        {linesAt && !offlineLabel && (
          <Card
            title="Logs"
            accessory={<StreamStatus pausedAt={undefined} />}
            style={[
              styles.lines,
              { marginBottom: column.paddingBottom },
              linesAt === 'beside' && styles.linesBeside,
            ]}
          >
            <LiveLines />
          </Card>
        )}
      </View>
      {isHandingOver && <HandOverSheet read={read} onClose={() => setHandingOver(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  beside: { flexGrow: 0, width: COLUMN_WIDTH },
  beneath: { flexGrow: 0 },
  lines: {
    flex: 1,
    minHeight: LINES_HEIGHT,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    gap: space.sm,
    padding: space.md,
  },
  linesBeside: { marginLeft: 0, marginTop: space.xs },
});
