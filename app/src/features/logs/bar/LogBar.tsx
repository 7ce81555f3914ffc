import { memo, useMemo, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAccountSelector } from '../../../account/store';
import { countErrors, type LogBuffer } from '../lines/entry';
import { selectLogs } from '../stream/followLogs';
import type { LogActions } from '../useLogView';
import { ErrorCount } from './ErrorCount';
import { StreamStatus } from './StreamStatus';
import { useReadable } from './useReadable';

interface LogBarProps {
  appName: string;
  /** The buffer on screen, while paused. */
  held: LogBuffer | undefined;
  searching: boolean;
  actions: LogActions;
}

export const LogBar = memo(function LogBar({ appName, held, searching, actions }: LogBarProps): ReactNode {
  return (
    <ScreenHeader title={appName} subtitle={<StreamStatus appName={appName} pausedAt={held?.received} />}>
      <ShownErrors appName={appName} held={held} actions={actions} />
      <IconButton
        icon="search"
        label={searching ? 'Close search' : 'Search'}
        active={searching}
        onPress={searching ? actions.closeSearch : actions.openSearch}
      />
      <IconButton icon="filter" label="Filter" onPress={actions.openFilter} />
      <IconButton
        icon={held ? 'play' : 'pause'}
        label={held ? 'Resume' : 'Pause'}
        onPress={held ? actions.resume : actions.pause}
      />
    </ScreenHeader>
  );
});

/** Reads the live buffer itself, so that a flood does not redraw the whole bar. */
function ShownErrors({
  appName,
  held,
  actions,
}: Pick<LogBarProps, 'appName' | 'held' | 'actions'>): ReactNode {
  const shown = useAccountSelector((state) => held ?? selectLogs(state, appName).buffer);
  const recent = useReadable(shown);
  const { entries } = held ?? recent;
  const count = useMemo(() => countErrors(entries), [entries]);
  return <ErrorCount count={count} onPress={actions.openSummary} />;
}
