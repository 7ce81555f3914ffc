import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Pill } from '../../../components/Pill';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Touchable } from '../../../components/Touchable';
import { counted } from '../../../services/words';
import { space, TOUCH_TARGET } from '../../../theme';
import { useLayout } from '../../../theme/layout';
import { useOpenApp } from '../../apps/OpenApp';
import { useLogSummary } from '../summary/useLogSummary';
import type { LogActions } from '../useLogView';
import { StreamStatus } from './StreamStatus';

interface LogBarProps {
  /** How many lines had arrived when the view was paused. */
  pausedAt: number | undefined;
  searching: boolean;
  actions: LogActions;
}

export const LogBar = memo(function LogBar({ pausedAt, searching, actions }: LogBarProps): ReactNode {
  const { name, stage } = useOpenApp();
  const { short } = useLayout();
  const paused = pausedAt !== undefined;
  return (
    <ScreenHeader
      title={name}
      wideSubtitle={stage !== undefined && !short}
      subtitle={<StreamStatus pausedAt={pausedAt} />}
    >
      <ErrorCount onPress={() => actions.openSheet({ kind: 'summary' })} />
      <IconButton
        icon="search"
        label={searching ? 'Close search' : 'Search'}
        active={searching}
        onPress={searching ? actions.closeSearch : actions.openSearch}
      />
      <IconButton icon="filter" label="Filter" onPress={() => actions.openSheet({ kind: 'filter' })} />
      <IconButton
        icon={paused ? 'play' : 'pause'}
        label={paused ? 'Resume' : 'Pause'}
        onPress={paused ? actions.resume : actions.pause}
      />
    </ScreenHeader>
  );
});

function ErrorCount({ onPress }: { onPress: () => void }): ReactNode {
  const { errors } = useLogSummary();
  return (
    <Touchable aria-label={`Summary, ${counted(errors, 'error')}`} onPress={onPress} style={styles.count}>
      <Pill
        label={errors < 1000 ? `${errors}` : `${Math.floor(errors / 1000)}k`}
        icon="alert-circle"
        tone={errors > 0 ? 'danger' : undefined}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.xs,
  },
});
