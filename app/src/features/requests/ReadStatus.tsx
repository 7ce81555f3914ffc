import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { describeFailure } from '../../services/api/describeFailure';
import { formatMoment } from '../../services/time';
import { useOfflineLabel } from '../connectivity/useOfflineLabel';
import type { Read } from './useRead';

/** Past this age, data that is still being fetched again says how old it is. */
const NOTICEABLY_OLD_MS = 60_000;

export const isOld = (cachedAt: number | undefined): boolean =>
  cachedAt === undefined || Math.abs(Date.now() - cachedAt) > NOTICEABLY_OLD_MS;

const lastUpdated = (cachedAt: number): string => `Last updated ${formatMoment(cachedAt)}`;

/** Says how old the data on screen is while it is fetched again, in words for a place where they move no button. */
export const updatingNote = (read: Read, cachedAt: number | undefined): string | undefined =>
  read.loading && cachedAt !== undefined && isOld(cachedAt) ? lastUpdated(cachedAt) : undefined;

/** Stands above cached data whenever it may be out of date. */
export function StaleBanner({ read, cachedAt }: { read: Read; cachedAt: number }): ReactNode {
  const offlineLabel = useOfflineLabel();
  const message = lastUpdated(cachedAt);
  if (offlineLabel) return <Banner tone="caution" icon="cloud-off" title={offlineLabel} message={message} />;
  if (!read.failure) return null;
  const retry = { label: 'Retry', onPress: read.refresh, disabled: read.loading || read.rateLimited };
  return <Banner tone="danger" title={describeFailure(read.failure)} message={message} action={retry} />;
}

/** Stands in for data that is neither cached nor loaded. `subject` is as in "your apps". */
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
      <Button label="Try again" busy={read.loading} disabled={read.rateLimited} onPress={read.refresh} />
    </EmptyState>
  );
}

/** Does what a pull does, for the web and for screen readers. */
export function RefreshButton({ read, label }: { read: Read; label: string }): ReactNode {
  return (
    <IconButton
      icon="refresh-cw"
      label={label}
      busy={read.loading}
      disabled={read.rateLimited}
      onPress={read.refresh}
    />
  );
}
