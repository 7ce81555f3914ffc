import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { describeFailure } from '../services/api/failure';
import { formatMoment } from '../services/time';
import { useOfflineLabel } from '../session/store';
import { usePalette } from '../theme';
import type { Read } from './useRead';

/** Says how old a value is unless it is current. A screen shows this in a place where it moves no button. */
export const ageOf = ({ isCurrent, readAt }: Read): string | undefined =>
  isCurrent || readAt === undefined ? undefined : `Last updated ${formatMoment(readAt)}`;

/** Stands above a value that cannot be brought up to date, and says why. */
export function ReadProblem({ read }: { read: Read }): ReactNode {
  const offlineLabel = useOfflineLabel();
  const message = ageOf(read);
  if (!message) return null;
  if (offlineLabel) return <Banner tone="caution" icon="cloud-off" title={offlineLabel} message={message} />;

  const retry = { label: 'Retry', onPress: read.refresh, disabled: read.isRefreshing || read.isResting };
  if (read.failure) {
    return <Banner tone="danger" title={describeFailure(read.failure)} message={message} action={retry} />;
  }
  if (!read.isPaused) return null;
  return (
    <Banner
      tone="caution"
      title="Updates are paused to spare your Heroku rate limit"
      message={message}
      action={{ ...retry, label: 'Update' }}
    />
  );
}

/** Stands in for a value that has never been read. `subject` is as in "your apps". */
export function NothingLoaded({ read, subject }: { read: Read; subject: string }): ReactNode {
  const offlineLabel = useOfflineLabel();
  if (offlineLabel) {
    return (
      <EmptyState
        icon="cloud-off"
        title={offlineLabel}
        message={`There is no saved copy of ${subject}. It will load when the connection is back.`}
      />
    );
  }
  if (!read.failure) return <EmptyState title={`Loading ${subject}`} />;
  return (
    <EmptyState
      icon="alert-circle"
      title={`Couldn't load ${subject}`}
      message={describeFailure(read.failure)}
    >
      <Button label="Try again" busy={read.isRefreshing} disabled={read.isResting} onPress={read.refresh} />
    </EmptyState>
  );
}

/** Does what a pull does, for the web and for screen readers. */
export function RefreshButton({ read, label }: { read: Read; label: string }): ReactNode {
  return (
    <IconButton
      icon="refresh-cw"
      label={label}
      busy={read.isRefreshing}
      disabled={read.isResting}
      onPress={read.refresh}
    />
  );
}

export function usePullToRefresh(read: Read): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  return (
    <RefreshControl
      refreshing={read.isRefreshing}
      onRefresh={read.isResting ? undefined : read.refresh}
      tintColor={palette.muted}
      colors={[palette.accentText]}
      progressBackgroundColor={palette.card}
    />
  );
}
