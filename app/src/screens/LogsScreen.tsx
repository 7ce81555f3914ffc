import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DynoSheet } from '../features/apps/DynoSheet';
import { EndedBanner } from '../features/logs/bar/EndedBanner';
import { LogBar } from '../features/logs/bar/LogBar';
import { ViewControls } from '../features/logs/bar/ViewControls';
import { FilterSheet } from '../features/logs/filter/FilterSheet';
import { LineSheet } from '../features/logs/LineSheet';
import { LogLines } from '../features/logs/LogLines';
import { useLogStream } from '../features/logs/stream/useLog';
import { SummarySheet } from '../features/logs/summary/SummarySheet';
import { useLogView } from '../features/logs/useLogView';
import type { ScreenProps } from '../navigation/routes';

export function LogsScreen({ route, navigation }: ScreenProps<'Logs'>): ReactNode {
  const stream = useLogStream();
  const view = useLogView();
  const { paused, filter, query, overlays, sheet, actions } = view;
  const { buffer } = overlays.at(-1) ?? view;

  const { dyno, finding: findingKey } = route.params;
  useLayoutEffect(() => {
    if (!dyno && !findingKey) return;
    const finding = stream.summarise().findings.find(({ key }) => key === findingKey);
    if (dyno) actions.followDyno(dyno);
    if (finding) actions.openFocus({ kind: 'finding', finding });
    // The params are cleared, so that asking for the same dyno again narrows the list again.
    navigation.setParams({ dyno: undefined, finding: undefined });
  }, [dyno, findingKey, stream, actions, navigation]);

  return (
    <>
      <LogBar
        pausedAt={paused ? buffer.received : undefined}
        searching={query !== undefined && overlays.length === 0}
        actions={actions}
      />
      <EndedBanner />
      <View style={styles.lines}>
        <ViewControls view={view} />
        <LogLines view={view} />
      </View>
      {sheet?.kind === 'filter' && <FilterSheet filter={filter} actions={actions} />}
      {sheet?.kind === 'summary' && <SummarySheet actions={actions} />}
      {sheet?.kind === 'dyno' && <DynoSheet name={sheet.name} onClose={actions.closeSheet} />}
      {sheet?.kind === 'line' && <LineSheet key={sheet.id} line={sheet} actions={actions} />}
    </>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 } });
