import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { counted } from '../../../services/words';
import { space, usePalette } from '../../../theme';
import { isFiltering, sourceNames, type Focus, type LogFilter } from '../filter/filter';
import { explainCode } from '../lines/errorCodes';
import type { LogActions } from '../useLogView';
import { Chip } from './Chip';

const LONGEST_QUERY = 500;

interface SearchRowProps {
  query: string;
  matches: number | undefined;
  onChange: (query: string) => void;
}

export const SearchRow = memo(function SearchRow({ query, matches, onChange }: SearchRowProps): ReactNode {
  const color = usePalette().mutedOnField;
  return (
    <View style={styles.search}>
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
    </View>
  );
});

/** The source filter is remembered, so whatever hides lines is always named on screen. */
export const FilterChips = memo(function FilterChips(props: {
  filter: LogFilter;
  actions: LogActions;
}): ReactNode {
  const { source, errorsOnly, process } = props.filter;
  const change = props.actions.changeFilter;
  if (!isFiltering(props.filter)) return null;
  return (
    <Row style={styles.chips}>
      {source !== 'all' && (
        <Removable label={sourceNames[source]} onPress={() => change({ source: 'all' })} />
      )}
      {errorsOnly && <Removable label="Errors only" onPress={() => change({ errorsOnly: false })} />}
      {process !== undefined && <Removable label={process} onPress={() => change({ process: undefined })} />}
    </Row>
  );
});

function nameOf(focus: Focus): string {
  if ('requestId' in focus) return `Request ${focus.requestId.slice(0, 8)}`;
  return focus.code ? `${focus.code} ${explainCode(focus.code).title}` : 'Errors with no code';
}

export function FocusChip({
  focus,
  matches,
  onClose,
}: {
  focus: Focus;
  matches: number;
  onClose: () => void;
}): ReactNode {
  return (
    <Row spread style={styles.chips}>
      <Removable label={nameOf(focus)} onPress={onClose} />
      <Text variant="caption" color="muted">
        {counted(matches, 'line')}
      </Text>
    </Row>
  );
}

function Removable({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Chip chosen label={label} icon="x" aria-label={`Remove filter: ${label}`} onPress={onPress} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  chips: { rowGap: 0, paddingHorizontal: space.sm },
});
