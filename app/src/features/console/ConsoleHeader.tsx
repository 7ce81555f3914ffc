import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { OneLine } from '../../components/OneLine';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { useNow } from '../../services/time';
import { space } from '../../theme';
import { mayHaveDyno, type ConsoleState } from './consoleState';
import { formatElapsed, statusOf } from './statusWords';

interface ConsoleHeaderProps {
  appName: string;
  state: ConsoleState;
  /** One line and no buttons, for a phone on its side with the keyboard open. */
  slim: boolean;
  onOptions(): void;
  onEnd(): void;
}

export function ConsoleHeader({ appName, state, slim, onOptions, onEnd }: ConsoleHeaderProps): ReactNode {
  const status = state.phase === 'idle' ? undefined : <Status state={state} />;
  if (slim) {
    return (
      <View style={[styles.row, styles.slim]}>
        <OneLine role="heading" aria-level={1} variant="label" style={styles.shrinks}>
          {appName}
        </OneLine>
        {status}
      </View>
    );
  }
  return (
    <ScreenHeader title={appName} subtitle={status ?? 'Console'}>
      <IconButton icon="more-horizontal" label="Console options" onPress={onOptions} />
      {mayHaveDyno(state) && <IconButton icon="power" label="End console" onPress={onEnd} />}
    </ScreenHeader>
  );
}

function Status({ state }: { state: ConsoleState }): ReactNode {
  const now = useNow(1000);
  const { label, tone } = statusOf(state);
  const isRunning = state.phase === 'connected' && state.busy && state.hasOutput;
  return (
    <View style={styles.row}>
      <StatusDot tone={tone} />
      <Text role="status" aria-live="polite" variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} style={[styles.shrinks, styles.figures]}>
        {`· ${formatElapsed((state.endedAt ?? now) - state.startedAt)}${isRunning ? ' · Running' : ''}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  slim: { columnGap: space.md, paddingHorizontal: space.sm, paddingVertical: 2 },
  shrinks: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
