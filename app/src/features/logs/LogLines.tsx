import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { counted } from '../../services/words';
import { useAccountSelector } from '../../account/store';
import { makeStyles, radius, space } from '../../theme';
import { countLines } from './filter/filter';
import { BUFFER_LINES, hasDroppedOldest } from './lines/buffer';
import { LogList } from './list/LogList';
import { selectLogs } from './stream/followLogs';
import type { LogView } from './useLogView';

const NO_TERMS: string[] = [];
const NO_HISTORY = 'Heroku keeps no log history for Fir apps, so lines start from when you connect.';

/** The filtered lines, or one request's or code's over them, or why there are none. */
export function LogLines({ appName, view }: { appName: string; view: LogView }): ReactNode {
  const { buffer, paused, holds, terms, filtered, focused, actions } = view;
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const history = useAccountSelector((state) => selectLogs(state, appName).history);

  const fullNote = `Only the last ${BUFFER_LINES} lines are kept.`;
  const startNote = hasDroppedOldest(buffer) ? fullNote : history ? undefined : NO_HISTORY;
  const shared = { startNote, width, paused, holds, onOpen: actions.openLine };

  return (
    <View style={styles.lines} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {filtered.entries.length > 0 ? (
        <LogList
          {...shared}
          label="Log lines"
          entries={filtered.entries}
          terms={terms}
          covered={focused !== undefined}
          scrollReason="scroll"
        />
      ) : (
        !focused && <NoLines appName={appName} view={view} history={history} />
      )}
      {focused && (
        <View style={StyleSheet.absoluteFill}>
          <LogList
            {...shared}
            label="Chosen lines"
            entries={focused.entries}
            terms={NO_TERMS}
            scrollReason="focusScroll"
          />
        </View>
      )}
      {view.scrolledUp && (
        <IconButton
          active
          icon="arrow-down"
          label="Jump to newest"
          onPress={actions.resume}
          style={[styles.jump, { bottom: bottom + space.lg }]}
        />
      )}
    </View>
  );
}

function NoLines({
  appName,
  view,
  history,
}: {
  appName: string;
  view: LogView;
  history: boolean;
}): ReactNode {
  const status = useAccountSelector((state) => selectLogs(state, appName).status);
  const hidden = countLines(view.buffer.entries);
  if (hidden > 0) {
    return (
      <EmptyState icon="search" title="No lines match" message={`${counted(hidden, 'line')} hidden.`}>
        <Button look="plain" label="Show all lines" onPress={view.actions.showEverything} />
      </EmptyState>
    );
  }
  if (status === 'ended') return null;
  if (status === 'connecting') return <EmptyState title="Opening the log" />;
  const message = history ? 'Lines appear here as the app writes them.' : NO_HISTORY;
  return <EmptyState icon="align-left" title="No lines yet" message={message} />;
}

const useStyles = makeStyles((palette) => ({
  lines: { flex: 1, borderTopWidth: 1, borderTopColor: palette.divider },
  jump: {
    position: 'absolute',
    right: space.lg,
    borderRadius: radius.pill,
    boxShadow: `0 2px 8px ${palette.scrim}`,
  },
}));
