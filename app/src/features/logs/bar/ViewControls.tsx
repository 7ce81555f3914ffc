import { plainText } from '@heroku-management/loglines';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { shareText } from '../../../services/share';
import { toastFailure } from '../../../services/toast';
import { counted } from '../../../services/words';
import { makeStyles, radius, space, usePalette } from '../../../theme';
import { useOpenApp } from '../../apps/OpenApp';
import { isFiltering, sourceNames, type LogFilter } from '../filter/filter';
import { useLog } from '../stream/useLog';
import type { LogActions, LogView } from '../useLogView';
import { Chip } from './Chip';
import { useReadable } from './useReadable';

const LONGEST_QUERY = 500;

/** Names whatever narrows the list, and offers to share the lines once they are narrowed or paused. */
export function ViewControls({ view }: { view: LogView }): ReactNode {
  const { buffer, filter, query, filtered, overlays, actions } = view;
  const styles = useStyles();
  const { name } = useOpenApp();
  const overlay = overlays.at(-1);
  // The lines are read at the tap, so that a flood does not redraw the button.
  const inView = useRef(filtered.entries);
  useEffect(() => void (inView.current = (overlay ?? filtered).entries));
  const share = useCallback(() => {
    const text = inView.current.map((entry) => `${plainText(entry)}\n`).join('');
    if (text === '') return toastFailure('There are no lines to share');
    shareText(`${name}-logs.txt`, text).catch(() => toastFailure('The lines could not be shared'));
  }, [name]);

  const isKeptStill = view.pausedByButton || view.scrolledUp;
  const searching = query !== undefined && !overlay;
  const chips = isFiltering(filter) && <FilterChips filter={filter} actions={actions} />;
  if (!overlay && !searching && !chips) {
    // A pause must not move the lines, so the button floats over them.
    return (
      isKeptStill && (
        <View style={styles.floating}>
          <ShareButton onPress={share} />
        </View>
      )
    );
  }

  return (
    <View style={styles.controls}>
      <View style={styles.first}>
        <View style={styles.subject}>
          {overlay ? (
            <Row>
              <Removable label={overlay.title} onPress={() => actions.closeOverlay(overlay.layer)} />
            </Row>
          ) : searching ? (
            <Search query={query} matches={filtered.matches} onChange={actions.setQuery} />
          ) : (
            chips
          )}
        </View>
        {overlay?.amount !== undefined && (
          <Text variant="caption" color="muted">
            {overlay.amount}
          </Text>
        )}
        <ShareButton onPress={share} />
      </View>
      {searching && <Unsearched pausedAt={isKeptStill ? buffer.received : undefined} />}
      {searching && chips}
    </View>
  );
}

const ShareButton = memo(function ShareButton({ onPress }: { onPress: () => void }): ReactNode {
  return <IconButton icon="share" label="Share the lines in view" onPress={onPress} />;
});

interface SearchProps {
  query: string;
  matches: number | undefined;
  onChange: (query: string) => void;
}

const Search = memo(function Search({ query, matches, onChange }: SearchProps): ReactNode {
  const color = usePalette().mutedOnField;
  return (
    <SearchField
      label="Search logs"
      placeholder="Search, or -word to hide"
      autoFocus={query === ''}
      maxLength={LONGEST_QUERY}
      value={query}
      onChangeText={onChange}
      trailing={
        query.trim() !== '' &&
        matches !== undefined && (
          <Text testID="search-count" variant="caption" style={{ color }}>
            {counted(matches, 'line')}
          </Text>
        )
      }
    />
  );
});

/** Names the lines that a search does not cover, so that no match is not taken for no such line. */
function Unsearched({ pausedAt }: { pausedAt: number | undefined }): ReactNode {
  const styles = useStyles();
  const newer = useReadable(useLog(({ buffer }) => buffer.received - (pausedAt ?? buffer.received)));
  const awaitsEarlier = useLog((log) => log.history && log.awaitsEarlier);
  const missesNewer = pausedAt !== undefined && newer > 0;
  if (!missesNewer && !awaitsEarlier) return null;
  return (
    <Text variant="caption" color="caution" style={styles.unsearched}>
      {missesNewer
        ? `Resume to search ${counted(newer, 'newer line')}.`
        : 'Earlier lines have not arrived yet.'}
    </Text>
  );
}

/** The source filter is remembered, so whatever hides lines is always named on screen. */
const FilterChips = memo(function FilterChips(props: { filter: LogFilter; actions: LogActions }): ReactNode {
  const { source, errorsOnly, process } = props.filter;
  const change = props.actions.changeFilter;
  return (
    <Row style={useStyles().chips}>
      {source !== 'all' && (
        <Removable label={sourceNames[source]} onPress={() => change({ source: 'all' })} />
      )}
      {errorsOnly && <Removable label="Errors only" onPress={() => change({ errorsOnly: false })} />}
      {process !== undefined && <Removable label={process} onPress={() => change({ process: undefined })} />}
    </Row>
  );
});

function Removable({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Chip chosen label={label} icon="x" aria-label={`Remove filter: ${label}`} onPress={onPress} />;
}

const useStyles = makeStyles((palette) => ({
  floating: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    zIndex: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.field,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  controls: { paddingLeft: space.sm, paddingRight: space.xs, paddingBottom: space.xs },
  first: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  subject: { flex: 1 },
  chips: { rowGap: 0 },
  unsearched: { paddingTop: space.xs },
}));
