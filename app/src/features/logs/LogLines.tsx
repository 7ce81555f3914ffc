import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { counted } from '../../services/words';
import { makeStyles, radius, space } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';
import { isFiltering } from './filter/filter';
import { LogList } from './list/LogList';
import { collapseRepeats } from './list/repeats';
import type { LogBuffer } from './stream/buffer';
import { useLog } from './stream/useLog';
import type { LogView, Overlay } from './useLogView';
import { usePause } from './usePause';

const NO_HISTORY = 'Heroku keeps no log history for Fir apps, so lines start from when you connect.';

/** Shows the filtered lines with any focus over them, or says why there are none. */
export function LogLines({ view }: { view: LogView }): ReactNode {
  const { buffer, paused, pauses, filter, query, terms, filtered, overlays, actions } = view;
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const startNote = useStartNote(buffer);
  // A search shows every line that it counts.
  const rows = useMemo(
    () => (terms.length > 0 ? filtered.entries : collapseRepeats(filtered.entries)),
    [terms, filtered],
  );

  return (
    <View style={[styles.lines, styles.underBar]} onLayout={onLayout}>
      {rows.length > 0 ? (
        <LogList
          {...{ rows, terms, startNote, width, paused, pauses }}
          label="Log lines"
          chosenBy={JSON.stringify([filter, query?.trim() ?? ''])}
          covered={overlays.length > 0}
          scrollReason="scroll"
          onOpen={actions.openRow}
        />
      ) : (
        overlays.length === 0 && (buffer.entries.length > 0 ? <NoMatches view={view} /> : <NoLines />)
      )}
      {overlays.map((overlay) => (
        <OverlayLines
          key={`${overlay.layer} ${overlay.title} ${overlay.marked?.id}`}
          {...{ overlay, view, width }}
        />
      ))}
      {view.scrolledUp && <JumpButton onPress={actions.resume} />}
    </View>
  );
}

function OverlayLines({
  overlay,
  view,
  width,
}: {
  overlay: Overlay;
  view: LogView;
  width: number;
}): ReactNode {
  const { layer, entries, marked, buffer } = overlay;
  const { paused, pauses, overlays, actions } = view;
  const startNote = useStartNote(buffer);
  return (
    <View style={StyleSheet.absoluteFill}>
      <LogList
        {...{ startNote, width, paused, pauses }}
        label="Chosen lines"
        rows={entries}
        marked={marked}
        covered={overlay !== overlays.at(-1)}
        scrollReason={`${layer}Scroll`}
        onOpen={actions.openRow}
      />
    </View>
  );
}

/** Follows the open app's log with no controls, and fills its parent. A tap on a line opens Logs. */
export function LiveLines(): ReactNode {
  const styles = useStyles();
  const { open } = useOpenApp();
  const { buffer, reasons, pauses } = usePause();
  const [width, onLayout] = useWidth();
  const startNote = useStartNote(buffer);
  const rows = useMemo(() => collapseRepeats(buffer.entries), [buffer]);
  const onOpen = useCallback(() => open('Logs'), [open]);
  // Drawing a flood under another screen would slow that screen.
  const isFocused = useIsFocused();
  useEffect(() => pauses.set('covered', !isFocused), [pauses, isFocused]);

  return (
    <View style={styles.lines} onLayout={onLayout}>
      {rows.length > 0 ? (
        <LogList
          {...{ rows, startNote, width, pauses, onOpen }}
          label="Live lines"
          paused={reasons.length > 0}
          scrollReason="scroll"
        />
      ) : (
        <NoLines />
      )}
      {reasons.includes('scroll') && <JumpButton onPress={pauses.clear} />}
    </View>
  );
}

function JumpButton({ onPress }: { onPress: () => void }): ReactNode {
  const style = [useStyles().jump, { bottom: useSafeAreaInsets().bottom + space.lg }];
  return <IconButton active icon="arrow-down" label="Jump to newest" onPress={onPress} style={style} />;
}

function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(useWindowDimensions().width);
  // On the web, a screen that lies beneath another has no width.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}

function useStartNote(buffer: LogBuffer): string | undefined {
  const history = useLog((log) => log.history);
  const awaitsEarlier = useLog((log) => log.awaitsEarlier);
  if (buffer.hasDroppedOldest) return `Only the last ${buffer.entries.length} lines are kept.`;
  if (!history) return NO_HISTORY;
  return awaitsEarlier ? 'Earlier lines have not arrived yet.' : undefined;
}

function NoMatches({ view: { buffer, filter, query, actions } }: { view: LogView }): ReactNode {
  const hidden = counted(buffer.entries.filter(({ kind }) => kind === 'line').length, 'line');
  const isOnlyByProcess = !query && !isFiltering({ ...filter, process: undefined });
  return (
    <EmptyState
      icon="search"
      title={isOnlyByProcess ? `Waiting for lines from ${filter.process}` : 'No lines match'}
      message={`${hidden} hidden.`}
    >
      <Button look="plain" label="Show all lines" onPress={actions.showEverything} />
    </EmptyState>
  );
}

function NoLines(): ReactNode {
  const status = useLog((log) => log.status);
  const history = useLog((log) => log.history);
  if (status === 'ended') return null;
  if (status !== 'live') return <EmptyState title="Opening the log" />;
  const message = history ? 'Lines appear here as the app writes them.' : NO_HISTORY;
  return <EmptyState icon="align-left" title="No lines yet" message={message} />;
}

const useStyles = makeStyles((palette) => ({
  lines: { flex: 1 },
  underBar: { borderTopWidth: 1, borderTopColor: palette.divider },
  jump: {
    position: 'absolute',
    right: space.lg,
    borderRadius: radius.pill,
    boxShadow: `0 2px 8px ${palette.scrim}`,
  },
}));
