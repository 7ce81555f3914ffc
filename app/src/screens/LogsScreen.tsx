import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from '../components/keyboard';
import { EndedBanner } from '../features/logs/bar/EndedBanner';
import { LogBar } from '../features/logs/bar/LogBar';
import { FilterChips, FocusChip, SearchRow } from '../features/logs/bar/Narrowing';
import { LogLines } from '../features/logs/LogLines';
import { LogSheets } from '../features/logs/sheets/LogSheets';
import { useLogStream } from '../features/logs/stream/useLogStream';
import { useLogView } from '../features/logs/useLogView';
import type { ScreenProps } from '../navigation/routes';

export function LogsScreen({ route }: ScreenProps<'Logs'>): ReactNode {
  const { appName } = route.params;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
      <AppLogs key={appName} appName={appName} />
    </KeyboardAvoidingView>
  );
}

function AppLogs({ appName }: { appName: string }): ReactNode {
  const reconnect = useLogStream(appName);
  const view = useLogView(appName);
  const { buffer, paused, filter, query, filtered, focused, actions } = view;
  const searching = query !== undefined && !focused;

  return (
    <>
      <LogBar appName={appName} held={paused ? buffer : undefined} searching={searching} actions={actions} />
      <EndedBanner appName={appName} onReconnect={reconnect} />
      {searching && <SearchRow query={query} matches={filtered.matches} onChange={actions.setQuery} />}
      {focused ? (
        <FocusChip
          focus={focused.focus}
          matches={focused.matches}
          onClose={() => actions.setFocus(undefined)}
        />
      ) : (
        <FilterChips filter={filter} actions={actions} />
      )}
      <LogLines appName={appName} view={view} />
      <LogSheets appName={appName} view={view} />
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
