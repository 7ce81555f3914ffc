import type { ConsoleSession } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { OneLine } from '../../components/OneLine';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StagePill } from '../../components/StagePill';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { useNow } from '../../services/time';
import { makeStyles, space, type Tone } from '../../theme';
import { useOpenApp } from '../apps/OpenApp';
import { formatElapsed, mayHaveDyno, type ConsoleState, type Phase } from './consoleState';

/** This leaves time to finish a thought, or to move a job to a new console. */
const WARN_BEFORE_LIMIT_MS = 10 * 60_000;

const STATUSES: Record<Phase, { label: string; tone?: Tone }> = {
  idle: { label: 'Console' },
  requesting: { label: 'Connecting', tone: 'caution' },
  booting: { label: 'Connecting', tone: 'caution' },
  reattaching: { label: 'Connecting', tone: 'caution' },
  connected: { label: 'Connected', tone: 'healthy' },
  disconnected: { label: 'Closed', tone: 'danger' },
  stopping: { label: 'Ending', tone: 'caution' },
  ended: { label: 'Closed' },
};

interface ConsoleHeaderProps {
  state: ConsoleState;
  /** Draws one line and no buttons, for a phone on its side with the keyboard open. */
  slim: boolean;
  /** The button is left out where this is absent. */
  onOptions: (() => void) | undefined;
  onEnd(): void;
}

export function ConsoleHeader({ state, slim, onOptions, onEnd }: ConsoleHeaderProps): ReactNode {
  const styles = useStyles();
  const { name: appName, stage } = useOpenApp();
  const status = state.phase === 'idle' ? undefined : <Status state={state} />;
  return (
    <>
      {slim ? (
        <View style={[styles.row, styles.slim]}>
          <OneLine role="heading" aria-level={1} variant="label" style={styles.shrinks}>
            {appName}
          </OneLine>
          {stage && <StagePill stage={stage} />}
          {status}
        </View>
      ) : (
        <ScreenHeader title={appName} subtitle={status ?? STATUSES.idle.label}>
          {onOptions && <IconButton icon="more-horizontal" label="Console options" onPress={onOptions} />}
          {mayHaveDyno(state) && <IconButton icon="power" label="End console" onPress={onEnd} />}
        </ScreenHeader>
      )}
      {state.session && mayHaveDyno(state) && (
        <TimeLimitWarning session={state.session} startedAt={state.startedAt} />
      )}
    </>
  );
}

function Status({ state }: { state: ConsoleState }): ReactNode {
  const { phase, session, startedAt, busy, isReplaying, failure } = state;
  const styles = useStyles();
  const now = useNow(1000);
  const { label, tone } = STATUSES[phase];
  const elapsed = session?.endedAt
    ? formatElapsed(Date.parse(session.endedAt) - Date.parse(session.startedAt))
    : phase !== 'ended' && formatElapsed(now - startedAt);
  const activity = isReplaying && !failure ? 'Loading' : phase === 'connected' && busy && 'Running';
  // Only one of the two fits beside the stage, and a header that wrapped would move the terminal at every command.
  const detail = activity || elapsed;
  return (
    <View style={styles.row}>
      <StatusDot tone={tone} />
      <Text role="status" aria-live="polite" variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} style={[styles.shrinks, styles.figures]}>
        {detail && `· ${detail}`}
      </Text>
    </View>
  );
}

function TimeLimitWarning({ session, startedAt }: { session: ConsoleSession; startedAt: number }): ReactNode {
  const styles = useStyles();
  // Only the limit's length comes from the backend, whose clock may differ from the device's.
  const leftMs = Date.parse(session.expiresAt) - Date.parse(session.startedAt) - (useNow(1000) - startedAt);
  if (leftMs > WARN_BEFORE_LIMIT_MS) return null;
  return (
    <Text role="timer" variant="caption" color="caution" style={[styles.warning, styles.figures]}>
      {`The time limit stops this dyno in ${formatElapsed(leftMs)}`}
    </Text>
  );
}

const useStyles = makeStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  slim: { columnGap: space.md, paddingHorizontal: space.sm, paddingVertical: 2 },
  shrinks: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  warning: {
    padding: space.xs,
    textAlign: 'center',
    fontWeight: '600',
    backgroundColor: palette.tones.caution.fill,
  },
}));
